export { RootStack as default } from '../src/screens/root/RootStack';

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
