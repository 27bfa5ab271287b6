import { formatISO } from 'date-fns/formatISO';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getCalendars } from 'expo-localization';

import type { Clock } from '../types';

const supportByTimeZone = new Map<string, boolean>();

function isSupportedTimeZone(timeZone: string): boolean {
  if (!supportByTimeZone.has(timeZone)) {
    // Hermes on iOS rejects a name that NSTimeZone does not list, such as Asia/Kolkata, until a
    // formatter without a `timeZone` option has registered it as the default.
    new Intl.DateTimeFormat();
    supportByTimeZone.set(timeZone, !Number.isNaN(getTimezoneOffset(timeZone)));
  }
  return supportByTimeZone.get(timeZone) === true;
}

/** `+05:30` or `Z`, which date-fns-tz accepts as a time zone. */
function getUtcOffset(): string {
  return formatISO(new Date(), { representation: 'time' }).slice('HH:mm:ss'.length);
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone() {
    // Hermes can keep its launch-time zone after the phone's changes; this call is always current.
    const { timeZone } = getCalendars()[0];
    return timeZone && isSupportedTimeZone(timeZone) ? timeZone : getUtcOffset();
  },
};
