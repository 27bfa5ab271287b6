import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** A stopped clock, at 08:00 on Sunday 10 January 2027 in London until a test moves it. */
export function createFakeClock() {
  let timeZone = 'Europe/London';
  let now = fromZonedTime('2027-01-10T08:00', timeZone);
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    /** `dateTime` is a wall-clock time in `zone`, such as `2027-01-11T08:00`. */
    setLocalTime(dateTime: string, zone = timeZone) {
      timeZone = zone;
      now = fromZonedTime(dateTime, zone);
    },
  };
}
