export { ExploreScreen as default } from '../../src/screens/explore/ExploreScreen';
