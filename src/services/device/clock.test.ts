import { getCalendars } from 'expo-localization';

import { getLocalDate } from '../../domain/localDate';
import { deviceClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const INSTANT = new Date('2027-01-10T20:00:00Z');

/** As on Hermes for iOS, `timeZone` is invalid until a formatter has used the default time zone. */
function mockUnlistedTimeZone(timeZone) {
  const { DateTimeFormat } = Intl;
  let isRegistered = false;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === undefined) isRegistered = true;
    if (options?.timeZone === timeZone && !isRegistered) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

describe('getTimeZone', () => {
  it('follows a change of the system time zone', () => {
    getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
    deviceClock.getTimeZone();

    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

    expect(deviceClock.getTimeZone()).toBe('Asia/Tokyo');
  });

  it('registers a time zone that Intl accepts only as the default', () => {
    mockUnlistedTimeZone('Asia/Kolkata');
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);

    const timeZone = deviceClock.getTimeZone();

    expect(timeZone).toBe('Asia/Kolkata');
    expect(getLocalDate(INSTANT, timeZone)).toBe('2027-01-11');
  });

  it.each([
    { systemTimeZone: 'GMT+05:30', offsetMinutes: -330, expected: '+05:30', date: '2027-01-11' },
    { systemTimeZone: null, offsetMinutes: 480, expected: '-08:00', date: '2027-01-10' },
    { systemTimeZone: 'Etc/Unknown', offsetMinutes: 0, expected: 'Z', date: '2027-01-10' },
  ])(
    'falls back to the offset $expected for the unsupported time zone $systemTimeZone',
    ({ systemTimeZone, offsetMinutes, expected, date }) => {
      jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
      getCalendars.mockReturnValue([{ timeZone: systemTimeZone }]);

      const timeZone = deviceClock.getTimeZone();

      expect(timeZone).toBe(expected);
      expect(getLocalDate(INSTANT, timeZone)).toBe(date);
    },
  );
});
