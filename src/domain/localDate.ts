import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import * as v from 'valibot';

/** A Gregorian calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = `${number}-${number}-${number}`;

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate, 'Expected a date that exists'),
  v.transform((date) => date as LocalDate),
);

/** An instant, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = v.custom<string>(
  (value) =>
    typeof value === 'string' &&
    value.length === 'YYYY-MM-DDTHH:mm:ss.sssZ'.length &&
    value.endsWith('Z') &&
    !Number.isNaN(Date.parse(value)),
  'Expected an ISO timestamp',
);

/** Noon exists on daylight-saving days, whereas some time zones skip midnight. */
function toNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' }) as LocalDate;
}

function isExistingDate(date: string): boolean {
  const noon = toNoon(date);
  return !Number.isNaN(noon.getTime()) && toLocalDate(noon) === date;
}

/** The hours and minutes of `date` in the JavaScript runtime's time zone. */
export function toLocalTime(date: Date): LocalTime {
  return formatISO(date, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return toLocalDate(toZonedTime(instant, timeZone));
}

/** A `time` that daylight saving skips resolves to one hour later. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const dateTime = `${date}T${time}:00`;
  const instant = fromZonedTime(dateTime, timeZone);
  return toZonedTime(instant, timeZone) < new Date(dateTime) ? addHours(instant, 1) : instant;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toNoon(date), dayCount));
}

/** Days since 1970-01-01. A date-only string parses as UTC, so the result is an integer. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return toNoon(date).getDay();
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return toNoon(first).getFullYear() === toNoon(second).getFullYear();
}
