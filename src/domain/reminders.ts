import { subHours } from 'date-fns/subHours';

import { type DayRecords, isDayCompleted } from './dayRecord';
import type { Entitlement } from './entitlement';
import { addLocalDays, getInstant, getLocalDate, type LocalTime } from './localDate';

const TRIAL_NOTICE_HOURS = 24;

/** The first occurrence of `time` after `now` on a date that is not completed. */
export function getNextDailyReminderTime(
  time: LocalTime,
  days: DayRecords,
  now: Date,
  timeZone: string,
): Date {
  let date = getLocalDate(now, timeZone);
  while (isDayCompleted(days, date) || getInstant(date, time, timeZone) <= now) {
    date = addLocalDays(date, 1);
  }
  return getInstant(date, time, timeZone);
}

/** When the trial converts to a paid plan; null without a trial, or once it is cancelled. */
export function getTrialConversionTime({
  inTrial,
  willRenew,
  trialEndsAt,
}: Entitlement): Date | null {
  return inTrial && willRenew && trialEndsAt !== null ? new Date(trialEndsAt) : null;
}

export function getTrialReminderTime(trialEnd: Date): Date {
  return subHours(trialEnd, TRIAL_NOTICE_HOURS);
}

export function isTrialEnding(entitlement: Entitlement, now: Date): boolean {
  const conversion = getTrialConversionTime(entitlement);
  return conversion !== null && getTrialReminderTime(conversion) <= now && now < conversion;
}
