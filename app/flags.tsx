export { FlagQueueScreen as default } from '../src/screens/flags/FlagQueueScreen';
