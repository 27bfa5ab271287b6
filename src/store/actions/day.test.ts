import { createTestCatalogue, createTopics, TODAY } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { launchStore, restartStore, resumeStore } from '../../../test/launchStore';
import {
  completeDay,
  getCompletedDates,
  getUnreadCardIds,
  readCards,
  takeQuiz,
} from '../../../test/storeFlows';
import { selectPracticeFactIds } from '../../domain/quizSelection';
import { filterReadAheadFacts } from '../../domain/readAhead';
import { readFact, refreshDailySet } from './day';
import { completeOnboarding } from './settings';
import { setTopicHidden } from './topics';

function getReadAheadIds(store) {
  const state = store.getState();
  return filterReadAheadFacts(state, state.catalogue.activeFacts).map((fact) => fact.id);
}

describe('daily set', () => {
  it('draws the first set from the topics chosen during onboarding', async () => {
    const catalogue = createTestCatalogue(3, ['space', 'ocean']);
    const store = await launchStore({ services: createFakeServices(), catalogue });

    setTopicHidden(store, 'space', true);
    completeOnboarding(store);

    expect(getUnreadCardIds(store).sort()).toEqual(['ocean-1', 'ocean-2', 'ocean-3']);
  });

  it('resumes at the first unread card after a restart', async () => {
    const store = await launchStore();
    const factIds = getUnreadCardIds(store);
    readCards(store, 2);

    const restartedStore = await restartStore(store, { dateTime: '2027-01-10T22:00' });

    expect(getUnreadCardIds(restartedStore)).toEqual(factIds.slice(2));
  });

  it('returns unread cards to the pool on the next day', async () => {
    const store = await launchStore({ catalogue: createTestCatalogue(5, ['space']) });
    readCards(store, 3);
    const unreadFactIds = getUnreadCardIds(store);

    await resumeStore(store, '2027-01-11T08:00');

    expect(store.getState().today).toBe('2027-01-11');
    expect(getUnreadCardIds(store).sort()).toEqual(unreadFactIds.sort());
  });

  it('does not complete the day while every topic is hidden', async () => {
    const store = await launchStore({ data: { topics: createTopics([]) } });

    expect(getUnreadCardIds(store)).toEqual([]);
    expect(getCompletedDates(store)).toEqual([]);
  });

  it.each([
    ['every topic was hidden', [], []],
    ['the visible topics were exhausted', ['ocean'], [TODAY]],
  ])('draws from a re-enabled topic at once if %s', async (_, topicIds, expectedCompletedDates) => {
    const catalogue = createTestCatalogue(5, ['space']);
    const store = await launchStore({ data: { topics: createTopics(topicIds) }, catalogue });

    setTopicHidden(store, 'space', false);
    refreshDailySet(store);

    expect(getUnreadCardIds(store)).toHaveLength(5);
    expect(getCompletedDates(store)).toEqual(expectedCompletedDates);
  });
});

describe('readFact', () => {
  it.each([
    [4, 0],
    [5, 1],
  ])('after %i cards the streak is %i', async (cardCount, expectedStreak) => {
    const store = await launchStore();

    readCards(store, cardCount);

    expect(store.getState().streak.current).toBe(expectedStreak);
  });

  it('records only the first reading of a fact', async () => {
    const store = await launchStore();
    const [factId] = readCards(store, 1);

    readFact(store, factId, 'explore');

    expect(store.getState().days.get(TODAY).readEvents).toEqual([
      { factId, readAt: '2027-01-10T08:00:00.000Z', via: 'daily' },
    ]);
  });

  it('does not count a fact read ahead as the last card', async () => {
    const store = await launchStore();
    readCards(store, 4);

    readFact(store, getReadAheadIds(store)[0], 'explore');

    expect(getCompletedDates(store)).toEqual([]);
  });

  it('puts a fact read ahead in box 0, due the next day', async () => {
    const store = await launchStore();
    const [factId] = getReadAheadIds(store);

    readFact(store, factId, 'explore');

    expect([...store.getState().reviewItems.values()]).toEqual([
      { factId, box: 0, dueDate: '2027-01-11', lastResult: 'none' },
    ]);
  });

  it.each(['explore', 'practice'])('never draws a fact read via %s', async (via) => {
    const store = await launchStore({ catalogue: createTestCatalogue(10, ['space']) });
    readCards(store);
    const [unreadFactId, ...readAheadIds] = getReadAheadIds(store);

    readAheadIds.forEach((factId) => readFact(store, factId, via));
    await completeDay(store, '2027-01-11');
    const restartedStore = await restartStore(store, { dateTime: '2027-01-12T08:00' });

    const { days } = restartedStore.getState();
    expect(days.get('2027-01-11').dailySet.factIds).toEqual([unreadFactId]);
    expect(days.get('2027-01-12').dailySet.factIds).toEqual([]);
  });

  it('leaves every review item unchanged by a practice quiz, also after a restart', async () => {
    const store = await launchStore({ catalogue: createTestCatalogue(12, ['space']) });
    readCards(store);
    takeQuiz(store, [0]);
    const { reviewItems } = store.getState();

    const factIds = selectPracticeFactIds(store.getState(), 'space', store.services.random);
    factIds.forEach((factId) => readFact(store, factId, 'practice'));
    const restartedStore = await restartStore(store);

    expect(store.getState().readFactIds.size).toBe(10);
    expect(store.getState().reviewItems).toEqual(reviewItems);
    expect(restartedStore.getState().reviewItems).toEqual(reviewItems);
  });
});
