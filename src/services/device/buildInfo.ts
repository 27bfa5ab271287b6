import Constants from 'expo-constants';

import type { BuildInfo } from '../types';

export function getBuildInfo(): BuildInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    flagEmail: Constants.expoConfig?.extra?.flagEmail ?? null,
  };
}
