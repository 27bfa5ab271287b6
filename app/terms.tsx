export { TermsScreen as default } from '../src/screens/about/LegalPage';
