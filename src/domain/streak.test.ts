import { createCompletedDays, indexDays } from '../../test/domainState';
import { createDay, TODAY, YESTERDAY } from '../../test/factories';
import { computeStreak, findMilestone } from './streak';

function createDays(dates) {
  return indexDays(dates.flatMap((date) => createCompletedDays(date)));
}

describe('computeStreak', () => {
  it.each([
    ['is 0 without a completed day', [], 0, 0],
    ['is 1 after the first completed day', [TODAY], 1, 1],
    ['increments on consecutive days', [YESTERDAY, TODAY], 2, 2],
    ['is unchanged while today is unfinished', ['2027-01-08', YESTERDAY], 2, 2],
    ['resets to 1 after a gap and keeps the best', ['2027-01-07', '2027-01-08', TODAY], 1, 2],
    ['does not depend on insertion order', [TODAY, '2027-01-08', YESTERDAY], 3, 3],
    ['scenario travel west: counts a day dated tomorrow', [TODAY, '2027-01-11'], 2, 2],
    ['ignores a day dated after tomorrow', [TODAY, '2027-01-11', '2027-01-12'], 2, 2],
    ['scenario future clock: ignores a day dated 2030', [YESTERDAY, '2030-06-01', TODAY], 2, 2],
  ])('%s', (_, dates, current, best) => {
    expect(computeStreak(createDays(dates), TODAY)).toEqual({ current, best });
  });

  it.each([
    ['scenario daylight saving: continues in March', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['scenario daylight saving: continues in November', ['2027-11-06', '2027-11-07', '2027-11-08']],
    ['continues into a new year', ['2026-12-31', '2027-01-01', '2027-01-02']],
    ['continues across a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('%s', (_, dates) => {
    expect(computeStreak(createDays(dates), dates[2])).toEqual({ current: 3, best: 3 });
  });

  it('does not count a day with an unread card', () => {
    const days = indexDays([createDay(TODAY, ['space-1', 'space-2'], { readCount: 1 })]);

    expect(computeStreak(days, TODAY)).toEqual({ current: 0, best: 0 });
  });

  it('scenario one topic: counts a day completed with an exhausted pool', () => {
    const days = indexDays([...createCompletedDays(YESTERDAY, 3), createDay(TODAY, [])]);

    expect(computeStreak(days, TODAY)).toEqual({ current: 4, best: 4 });
  });

  it.each([
    [0, 'before', 0],
    [1, 'after', 1],
  ])('scenario broken streak: is %i %s finishing, with best 7', (current, _, readCount) => {
    const days = indexDays([
      ...createCompletedDays('2027-01-10', 7),
      createDay('2027-01-12', ['space-1'], { readCount }),
    ]);

    expect(computeStreak(days, '2027-01-12')).toEqual({ current, best: 7 });
  });

  it.each([
    ['opened', 0],
    ['completed', 1],
  ])('scenario wrong clock: reaches 31 after a set was %s in 2020', (_, readCount) => {
    const days = indexDays([
      ...createCompletedDays('2027-01-10', 30),
      createDay('2020-01-01', ['space-1'], { readCount }),
      ...createCompletedDays('2027-01-11'),
    ]);

    expect(computeStreak(days, '2027-01-11')).toEqual({ current: 31, best: 31 });
  });
});

describe('findMilestone', () => {
  it.each([7, 30, 100, 365])('marks a current streak of %i', (current) => {
    expect(findMilestone({ current, best: 400 })).toBe(current);
  });

  it.each([0, 6, 8, 364])('does not mark a current streak of %i', (current) => {
    expect(findMilestone({ current, best: 365 })).toBeUndefined();
  });
});
