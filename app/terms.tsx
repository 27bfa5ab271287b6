export { TermsScreen as default } from '../src/screens/about/TermsScreen';
