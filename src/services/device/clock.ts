import { getCalendars } from 'expo-localization';

import type { Clock } from '../types';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  // Hermes can keep its launch-time zone after the phone's changes; this call is always current.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
