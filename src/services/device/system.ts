import { getCalendars, getLocales } from 'expo-localization';
import { AppState, BackHandler, Linking, Platform } from 'react-native';

import type { System } from '../types';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const deviceSystem: System = {
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  openAppSettings: () => Linking.openSettings(),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
