export { TopicSettingsScreen as default } from '../src/screens/settings/TopicSettingsScreen';
