export { TabNavigator as default } from '../../src/screens/tabs/TabNavigator';
