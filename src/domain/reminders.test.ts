import { createCompletedDays, indexDays } from '../../test/domainState';
import { createDay, TODAY } from '../../test/factories';
import {
  getNextDailyReminderTime,
  getTrialConversionTime,
  getTrialReminderTime,
  isTrialEnding,
} from './reminders';

const NEW_YORK = 'America/New_York';

describe('getNextDailyReminderTime', () => {
  const unfinishedDay = createDay(TODAY, ['space-1', 'space-2'], { readCount: 1 });

  it.each([
    ['is today before the reminder time', [], '08:59', '2027-01-10'],
    ['is tomorrow at the reminder time', [], '09:00', '2027-01-11'],
    ['is today if the set is unfinished', [unfinishedDay], '08:00', '2027-01-10'],
    [
      'scenario needless reminder: skips a completed day',
      createCompletedDays(TODAY),
      '08:00',
      '2027-01-11',
    ],
    [
      'scenario travel west: also skips a completed day dated tomorrow',
      createCompletedDays('2027-01-11', 2),
      '08:00',
      '2027-01-12',
    ],
  ])('%s', (_, days, currentTime, expectedDate) => {
    const now = new Date(`2027-01-10T${currentTime}Z`);

    const reminder = getNextDailyReminderTime('09:00', indexDays(days), now, 'Europe/London');

    expect(reminder).toEqual(new Date(`${expectedDate}T09:00Z`));
  });

  it.each([
    ['Europe/London', '2027-01-11T09:00Z'],
    [NEW_YORK, '2027-01-10T09:00-05:00'],
    ['Asia/Kolkata', '2027-01-11T09:00+05:30'],
    ['Pacific/Kiritimati', '2027-01-11T09:00+14:00'],
  ])("scenario reminder's zone: is at 09:00 in %s", (timeZone, expectedInstant) => {
    const now = new Date('2027-01-10T12:00Z');

    const reminder = getNextDailyReminderTime('09:00', new Map(), now, timeZone);

    expect(reminder).toEqual(new Date(expectedInstant));
  });

  it.each([
    ['starts', '2027-03-13T10:00-05:00', '2027-03-14T09:00-04:00'],
    ['ends', '2027-11-06T10:00-04:00', '2027-11-07T09:00-05:00'],
  ])('scenario daylight saving: stays at 09:00 when it %s', (_, now, expectedInstant) => {
    const reminder = getNextDailyReminderTime('09:00', new Map(), new Date(now), NEW_YORK);

    expect(reminder).toEqual(new Date(expectedInstant));
  });

  it('scenario daylight saving: occurs once on a date on which the time repeats', () => {
    const now = new Date('2027-11-07T00:00-04:00');

    const firstReminder = getNextDailyReminderTime('01:30', new Map(), now, NEW_YORK);
    const secondReminder = getNextDailyReminderTime('01:30', new Map(), firstReminder, NEW_YORK);

    expect(secondReminder).toEqual(new Date('2027-11-08T01:30-05:00'));
  });

  it.each([
    ['02:30', NEW_YORK, '2027-03-13', '2027-03-14T03:30-04:00'],
    ['00:30', 'Africa/Cairo', '2027-04-29', '2027-04-30T01:30+03:00'],
  ])(
    'scenario daylight saving: moves a skipped %s in %s forward',
    (time, timeZone, completedDate, expectedInstant) => {
      const days = indexDays(createCompletedDays(completedDate));
      const now = new Date(`${completedDate}T15:00Z`);

      expect(getNextDailyReminderTime(time, days, now, timeZone)).toEqual(
        new Date(expectedInstant),
      );
    },
  );
});

describe('trial reminder', () => {
  const trial = { inTrial: true, willRenew: true, trialEndsAt: '2027-01-13T08:00:00.000Z' };

  it.each([
    ['2027-01-13T08:00Z', '2027-01-12T08:00Z'],
    ['2027-03-14T09:00-04:00', '2027-03-13T08:00-05:00'],
  ])('is 24 hours before a trial that ends at %s', (trialEnd, expectedInstant) => {
    expect(getTrialReminderTime(new Date(trialEnd))).toEqual(new Date(expectedInstant));
  });

  it('has a conversion at trialEndsAt', () => {
    expect(getTrialConversionTime(trial)).toEqual(new Date('2027-01-13T08:00Z'));
  });

  it.each([{ willRenew: false }, { inTrial: false }, { trialEndsAt: null }])(
    'does not apply with %j',
    (overrides) => {
      const entitlement = { ...trial, ...overrides };

      expect(getTrialConversionTime(entitlement)).toBeNull();
      expect(isTrialEnding(entitlement, new Date('2027-01-12T12:00Z'))).toBe(false);
    },
  );

  it.each([
    [false, '2027-01-12T07:59:59.999Z'],
    [true, '2027-01-12T08:00:00.000Z'],
    [true, '2027-01-13T07:59:59.999Z'],
    [false, '2027-01-13T08:00:00.000Z'],
  ])('isTrialEnding returns %s at %s', (expected, now) => {
    expect(isTrialEnding(trial, new Date(now))).toBe(expected);
  });
});
