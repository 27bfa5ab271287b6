import { createDomainState, getIds, indexDays } from '../../test/domainState';
import {
  createDay,
  createFact,
  createFacts,
  createTopics,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import { createSeededRandom } from '../../test/fakes/seededRandom';
import { getActiveDate, getDailyCards, recordReadEvent, resolveDailySet } from './dailySet';

const NOW = '2027-01-10T08:00:00.000Z';
const SPACE_IDS = ['space-1', 'space-2', 'space-3', 'space-4'];
const SET_IDS = [...SPACE_IDS, 'ocean-1'];

describe('getActiveDate', () => {
  /** 10 January, with the first `readCount` of five cards read at 23:58 UTC. */
  function createLateDay(readCount) {
    const day = createDay('2027-01-10', SET_IDS, { readCount });
    const readAt = '2027-01-10T23:58:00.000Z';
    return { ...day, readEvents: day.readEvents.map((event) => ({ ...event, readAt })) };
  }

  it.each([
    ['scenario midnight: keeps the date of a set that is being read', 4, '00:01', '2027-01-10'],
    ['scenario midnight: advances once that set is completed', 5, '00:01', '2027-01-11'],
    ['scenario stale day: advances on the morning after a completed set', 5, '08:00', '2027-01-11'],
    ['advances on the morning after an unfinished set', 4, '08:00', '2027-01-11'],
    ['advances at midnight if the set has been idle since the morning', 0, '00:00', '2027-01-11'],
  ])('%s', (_, readCount, time, expectedDate) => {
    const days = indexDays([createLateDay(readCount)]);

    expect(getActiveDate(days, new Date(`2027-01-11T${time}Z`), 'UTC')).toBe(expectedDate);
  });

  it('does not return to an unfinished set once the next date has a record', () => {
    const days = indexDays([createLateDay(4), createDay('2027-01-11', ['food-1'])]);

    expect(getActiveDate(days, new Date('2027-01-11T00:01Z'), 'UTC')).toBe('2027-01-11');
  });

  it.each(['15:59', '16:01'])('scenario utc day: is 10 January at %s in Los Angeles', (time) => {
    const now = new Date(`2027-01-10T${time}-08:00`);

    expect(getActiveDate(new Map(), now, 'America/Los_Angeles')).toBe('2027-01-10');
  });

  it('scenario travel west: returns to the local date', () => {
    const days = indexDays([createLateDay(5), createDay('2027-01-11', ['food-1'])]);
    const now = new Date('2027-01-10T20:00-08:00');

    expect(getActiveDate(days, now, 'America/Los_Angeles')).toBe('2027-01-10');
  });
});

describe('resolveDailySet', () => {
  const resolveSet = (overrides) =>
    resolveDailySet(createDomainState(overrides), new Date(NOW), createSeededRandom());
  const topics = createTopics(['space']);

  it('draws five cards for a date without a set', () => {
    const dailySet = resolveSet({ days: [createDay(YESTERDAY, SET_IDS)] });

    expect(dailySet).toMatchObject({ drawnAt: NOW, completed: false });
    expect(dailySet.factIds).toHaveLength(5);
  });

  it.each([
    ['no card is read', 0, {}],
    ['some cards are read', 2, {}],
    ['every card is read', 5, {}],
    ['one of its topics is hidden', 0, { topics }],
    ['every topic is hidden', 0, { topics: createTopics([]) }],
    ['a user fact is created', 0, { userFacts: [createUserFact()] }],
  ])('keeps the stored set when %s', (_, readCount, overrides) => {
    const day = createDay(TODAY, SET_IDS, { readCount });

    expect(resolveSet({ days: [day], ...overrides })).toBe(day.dailySet);
  });

  it('draws a shorter set from the last unread facts', () => {
    const days = [createDay(YESTERDAY, SPACE_IDS, { readCount: 3 })];

    expect(resolveSet({ days, topics })).toMatchObject({ factIds: ['space-4'], completed: false });
  });

  it('scenario one topic: completes the day when the visible topic is exhausted', () => {
    const days = [createDay(YESTERDAY, SPACE_IDS)];

    expect(resolveSet({ days, topics })).toMatchObject({ factIds: [], completed: true });
  });

  it('keeps the stored empty set while the pool is exhausted', () => {
    const days = [createDay(YESTERDAY, SPACE_IDS), createDay(TODAY, [])];

    expect(resolveSet({ days, topics })).toBe(days[1].dailySet);
  });

  it('replaces an empty set once a topic is re-enabled, and keeps the day completed', () => {
    const dailySet = resolveSet({ days: [createDay(TODAY, [])], topics });

    expect([...dailySet.factIds].sort()).toEqual(SPACE_IDS);
    expect(dailySet.completed).toBe(true);
  });

  it('does not complete the day when every topic is hidden', () => {
    expect(resolveSet({ topics: createTopics([]) })).toBeNull();
  });

  it.each(['deleted', 'retired'])('completes a set whose last unread fact is %s', (factId) => {
    const facts = [...createFacts(), createFact({ id: 'retired', retired: true })];
    const days = [createDay(TODAY, ['space-1', factId], { readCount: 1 })];

    expect(resolveSet({ facts, days })).toEqual({ ...days[0].dailySet, completed: true });
  });

  it('draws again when the only card of a set is deleted unread', () => {
    const dailySet = resolveSet({ days: [createDay(TODAY, ['deleted'], { readCount: 0 })] });

    expect(dailySet.factIds).toHaveLength(5);
    expect(dailySet.completed).toBe(false);
  });
});

describe('getDailyCards', () => {
  const facts = [...createFacts(), createFact({ id: 'retired', retired: true })];

  it.each([
    [
      'keeps the order of the set',
      ['food-1', 'space-1', 'art-1'],
      ['food-1'],
      ['space-1', 'art-1'],
    ],
    ['omits a fact retired before it was read', ['art-1', 'retired'], ['art-1'], []],
    ['keeps a fact retired after it was read', ['retired', 'art-1'], ['retired'], ['art-1']],
    ['omits deleted facts', ['deleted-1', 'deleted-2', 'art-1'], [], ['art-1']],
  ])('%s', (_, factIds, expectedReadIds, expectedUnreadIds) => {
    const state = createDomainState({ facts, days: [createDay(TODAY, factIds, { readCount: 1 })] });

    const { read, unread } = getDailyCards(state);

    expect(getIds(read)).toEqual(expectedReadIds);
    expect(getIds(unread)).toEqual(expectedUnreadIds);
  });
});

describe('recordReadEvent', () => {
  it.each([
    ['completes the day with the last unread card', 4, 'ocean-1', 'daily', true],
    ['does not complete the day while another card is unread', 3, 'space-4', 'daily', false],
    ['does not complete the day with a fact outside the set', 4, 'food-1', 'explore', false],
  ])('%s', (_, readCount, factId, via, expectedCompleted) => {
    const state = createDomainState({ days: [createDay(TODAY, SET_IDS, { readCount })] });
    const event = { factId, readAt: NOW, via };

    const day = recordReadEvent(state, event);

    expect(day.dailySet.completed).toBe(expectedCompleted);
    expect(day.readEvents.slice(readCount)).toEqual([event]);
  });
});
