import { createDay, TODAY } from '../../test/factories';
import {
  launchStore,
  launchStoreAt,
  pollStore,
  restartStore,
  resumeStore,
} from '../../test/launchStore';
import {
  completeDay,
  getCompletedDates,
  getHistoryIdsByDate,
  getUnreadCardIds,
  readCards,
  takeQuiz,
} from '../../test/storeFlows';
import { addLocalDays } from '../domain/localDate';

/** `dayCount` consecutive completed days that end on 10 January. */
function createStreakDays(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => createDay(addLocalDays(TODAY, -index), []));
}

function expectFiveNewCards(store, readFactIds) {
  expect(getUnreadCardIds(store).filter((id) => !readFactIds.includes(id))).toHaveLength(5);
}

describe('date change', () => {
  it.each([
    ['on resume', resumeStore],
    ['with the app open', pollStore],
  ])('scenario stale day: draws five new cards %s', async (_, moveClock) => {
    const store = await launchStore();
    const readFactIds = readCards(store);

    await moveClock(store, '2027-01-11T00:00');

    expect(store.getState().today).toBe('2027-01-11');
    expectFiveNewCards(store, readFactIds);
  });

  it.each([
    ['2027-01-10', '2027-01-11'],
    ['2027-01-31', '2027-02-01'],
    ['2027-12-31', '2028-01-01'],
  ])(
    'scenario midnight: card 5 at 00:01 completes %s, and %s gets its own set',
    async (date, nextDate) => {
      const store = await launchStoreAt(`${date}T23:58`);
      const readFactIds = readCards(store, 4);

      await pollStore(store, `${nextDate}T00:01`);
      readFactIds.push(...readCards(store, 1));
      await pollStore(store);
      const restartedStore = await restartStore(store);

      expect(getCompletedDates(store)).toEqual([date]);
      expect(getHistoryIdsByDate(store)).toEqual({ [date]: readFactIds.toReversed() });
      expect(store.getState()).toMatchObject({ today: nextDate, streak: { current: 1 } });
      expectFiveNewCards(store, readFactIds);
      expect(restartedStore.getState().days).toEqual(store.getState().days);
    },
  );

  it('scenario midnight: a restart at 00:01 keeps the unfinished set', async () => {
    const store = await launchStoreAt('2027-01-10T23:58');
    readCards(store, 4);

    const restartedStore = await restartStore(store, { dateTime: '2027-01-11T00:01' });

    expect(restartedStore.getState().today).toBe('2027-01-10');
    expect(getUnreadCardIds(restartedStore)).toEqual(getUnreadCardIds(store));
  });

  it('scenario midnight: a set left unfinished overnight is not completed', async () => {
    const store = await launchStoreAt('2027-01-10T23:58');
    readCards(store, 4);

    await completeDay(store, '2027-01-11');

    expect(getCompletedDates(store)).toEqual(['2027-01-11']);
  });

  it('scenario utc day: keeps the set across UTC midnight in Los Angeles', async () => {
    const store = await launchStoreAt('2027-01-10T15:59', { timeZone: 'America/Los_Angeles' });
    readCards(store);
    const { days } = store.getState();

    await resumeStore(store, '2027-01-10T16:01');

    expect(store.getState().today).toBe('2027-01-10');
    expect(store.getState().days).toEqual(days);
  });
});

describe('streak', () => {
  it.each([
    ['2027-03-13', '2027-03-14', '2027-03-15'],
    ['2027-11-06', '2027-11-07', '2027-11-08'],
  ])('scenario daylight saving: counts %s, %s and %s in New York', async (...dates) => {
    const store = await launchStoreAt(`${dates[0]}T08:00`, { timeZone: 'America/New_York' });

    for (const date of dates) await completeDay(store, date);

    expect(store.getState().streak).toEqual({ current: 3, best: 3 });
  });

  it('scenario travel west: keeps both days, the streak and History', async () => {
    const store = await launchStoreAt('2027-01-10T08:00', { timeZone: 'Asia/Tokyo' });
    readCards(store);
    await completeDay(store, '2027-01-11');
    const history = getHistoryIdsByDate(store);

    await resumeStore(store, '2027-01-10T18:00', 'America/Los_Angeles');

    expect(store.getState()).toMatchObject({ today: '2027-01-10', streak: { current: 2 } });
    expect(getCompletedDates(store)).toEqual(['2027-01-10', '2027-01-11']);
    expect(getUnreadCardIds(store)).toEqual([]);
    expect(getHistoryIdsByDate(store)).toEqual(history);
  });

  it('scenario wrong clock: a launch in 2020 does not break a streak of 30', async () => {
    const store = await launchStore({ data: { days: createStreakDays(30) } });

    const restartedStore = await restartStore(store, { dateTime: '2020-06-01T08:00' });
    await completeDay(restartedStore, '2027-01-11');

    expect(restartedStore.getState().streak).toEqual({ current: 31, best: 31 });
  });

  it('scenario future clock: a day completed in 2030 leaves sets, streak and quiz intact', async () => {
    const store = await launchStore();
    const firstFactIds = readCards(store);
    const { reviewItems } = store.getState();
    await completeDay(store, '2030-06-01');
    takeQuiz(store);

    await resumeStore(store, '2027-01-11T08:00');

    expect(store.getState().reviewItems).toEqual(reviewItems);
    expect(readCards(store)).toHaveLength(5);
    expect(store.getState().streak).toEqual({ current: 2, best: 2 });
    expect(takeQuiz(store).filter((id) => firstFactIds.includes(id))).toHaveLength(3);
  });

  it('scenario broken streak: shows 0, then 1, and keeps the best streak of 7', async () => {
    const store = await launchStore({ data: { days: createStreakDays(7) } });

    await resumeStore(store, '2027-01-12T08:00');
    const streakBeforeReading = store.getState().streak;
    readCards(store);

    expect(streakBeforeReading).toEqual({ current: 0, best: 7 });
    expect(store.getState().streak).toEqual({ current: 1, best: 7 });
  });
});
