import * as v from 'valibot';

import {
  addLocalDays,
  getEpochDay,
  getInstant,
  getLocalDate,
  getWeekdayIndex,
  isSameYear,
  localDateSchema,
  timestampSchema,
  toLocalTime,
} from './localDate';

describe.each([
  ['2027-01-10', '23:59', 'America/Los_Angeles', '2027-01-11T07:59Z'],
  ['2027-01-11', '00:00', 'America/Los_Angeles', '2027-01-11T08:00Z'],
  ['2027-01-11', '00:00', 'Asia/Kathmandu', '2027-01-10T18:15Z'],
  ['2027-01-01', '00:00', 'Pacific/Kiritimati', '2026-12-31T10:00Z'],
  ['2027-03-14', '03:00', 'America/New_York', '2027-03-14T07:00Z'],
  ['2027-03-15', '00:00', 'America/New_York', '2027-03-15T04:00Z'],
  ['2027-11-07', '23:59', 'America/New_York', '2027-11-08T04:59Z'],
])('%s %s in %s', (date, time, timeZone, instant) => {
  it(`is the instant ${instant}`, () => {
    expect(getInstant(date, time, timeZone)).toEqual(new Date(instant));
  });

  it(`has the local date of ${instant}`, () => {
    expect(getLocalDate(new Date(instant), timeZone)).toBe(date);
  });
});

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-08', -2, '2027-11-06'],
])('addLocalDays moves %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addLocalDays(date, dayCount)).toBe(expectedDate);
});

it.each([
  [0, '1970-01-01'],
  [20828, '2027-01-10'],
  [21000, '2027-07-01'],
])('getEpochDay returns %i for %s', (expectedDay, date) => {
  expect(getEpochDay(date)).toBe(expectedDay);
});

it.each([
  [0, '2027-01-10'],
  [6, '2027-01-16'],
])('getWeekdayIndex returns %i for %s', (expectedIndex, date) => {
  expect(getWeekdayIndex(date)).toBe(expectedIndex);
});

it.each([
  [true, '2027-12-31'],
  [false, '2026-12-31'],
])('isSameYear returns %s for 2027-01-01 and %s', (expected, date) => {
  expect(isSameYear('2027-01-01', date)).toBe(expected);
});

it.each([
  ['00:05', 0, 5],
  ['23:59', 23, 59],
])('toLocalTime returns %s for hour %i and minute %i', (expectedTime, hours, minutes) => {
  expect(toLocalTime(new Date(2027, 0, 10, hours, minutes, 30))).toBe(expectedTime);
});

describe('localDateSchema', () => {
  it.each(['2027-01-10', '2028-02-29'])('accepts %s', (date) => {
    expect(v.parse(localDateSchema, date)).toBe(date);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '٢٠٢٧-٠١-١٠', null])(
    'rejects %j without throwing',
    (date) => {
      expect(v.safeParse(localDateSchema, date).success).toBe(false);
    },
  );
});

describe('timestampSchema', () => {
  it('accepts the output of toISOString', () => {
    expect(v.is(timestampSchema, '2027-01-10T08:00:00.000Z')).toBe(true);
  });

  it('rejects an ISO timestamp that Date.parse cannot parse', () => {
    expect(v.is(timestampSchema, '2027-01-10T08:00:00.000+01')).toBe(false);
  });
});
