export { TopicScreen as default } from '../../../src/screens/explore/TopicScreen';
