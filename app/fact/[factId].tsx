export { FactDetailScreen as default } from '../../src/screens/fact/FactDetailScreen';
