export { TopicReaderScreen as default } from '../../../src/screens/explore/TopicReaderScreen';
