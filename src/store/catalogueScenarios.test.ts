import {
  createDay,
  createFact,
  createFacts,
  createSaved,
  createTestCatalogue,
  createTopics,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import { launchStore, restartStore, resumeStore } from '../../test/launchStore';
import {
  completeDay,
  getCompletedDates,
  getHistoryIdsByDate,
  getUnreadCardIds,
  readCards,
  takeQuiz,
} from '../../test/storeFlows';
import { getHiddenTopicIdsWithUnreadFacts } from '../domain/dailyPick';
import { getDailyCards } from '../domain/dailySet';
import { createCatalogue } from '../domain/fact';
import { getSavedFacts } from '../domain/saves';
import { removeSave } from './actions/saves';

describe('exhausted pool', () => {
  it('scenario one topic: opening Today with nothing unread keeps the streak', async () => {
    const store = await launchStore({
      data: { topics: createTopics(['space']) },
      catalogue: createTestCatalogue(7, ['space', 'ocean']),
    });
    const dailySets = [readCards(store), await completeDay(store, '2027-01-11')];

    await resumeStore(store, '2027-01-12T08:00');

    expect(dailySets.map((factIds) => factIds.length)).toEqual([5, 2]);
    expect(getDailyCards(store.getState())).toEqual({ read: [], unread: [] });
    expect(getHiddenTopicIdsWithUnreadFacts(store.getState())).toEqual(['ocean']);
    expect(store.getState().streak.current).toBe(3);
  });

  it('scenario repeats: draws each fact once across restarts and a reordered pack', async () => {
    const facts = createFacts(6, ['space', 'ocean', 'food']);
    let store = await launchStore({ catalogue: createCatalogue(facts) });
    const drawnFactIds = [];

    for (const date of ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14']) {
      const { days, today } = store.getState();
      drawnFactIds.push(...days.get(today).dailySet.factIds);
      readCards(store, 2);
      store = await restartStore(store, { catalogue: createCatalogue(facts.reverse()) });
      readCards(store);
      store = await restartStore(store, { dateTime: `${date}T08:00` });
    }

    expect(drawnFactIds.sort()).toEqual(facts.map((fact) => fact.id).sort());
    expect(getDailyCards(store.getState())).toEqual({ read: [], unread: [] });
  });
});

describe('pack update', () => {
  const FACT_IDS = ['edited', 'retired', 'unknown'];
  const otherFacts = createFacts(3, ['ocean']);
  const oldCatalogue = createCatalogue([
    ...FACT_IDS.map((id) => createFact({ id })),
    ...otherFacts,
  ]);
  const catalogue = createCatalogue([
    createFact({ id: 'edited', text: 'The corrected text.', packVersion: 2 }),
    createFact({ id: 'retired', retired: true, packVersion: 2 }),
    ...otherFacts,
  ]);
  const data = { days: [createDay(YESTERDAY, FACT_IDS)], saved: FACT_IDS.map(createSaved) };

  it('scenario pack update: Saved and History keep the edited and the retired fact', async () => {
    const store = await launchStore({ data, catalogue });

    expect(getSavedFacts(store.getState())).toMatchObject([
      { id: 'retired', retired: true },
      { id: 'edited', text: 'The corrected text.' },
    ]);
    expect(getHistoryIdsByDate(store)).toEqual({ [YESTERDAY]: ['retired', 'edited'] });
  });

  it('scenario pack update: records with an unknown id survive later writes', async () => {
    const store = await launchStore({ data, catalogue });

    readCards(store);
    removeSave(store, 'edited');
    const restartedStore = await restartStore(store, { catalogue: oldCatalogue });

    expect([...restartedStore.getState().saved.keys()]).toEqual(['retired', 'unknown']);
    expect(getHistoryIdsByDate(restartedStore)[YESTERDAY]).toEqual([
      'unknown',
      'retired',
      'edited',
    ]);
  });

  it('scenario pack update: the quiz omits the retired and the unknown fact', async () => {
    const store = await launchStore({ data, catalogue });

    expect(takeQuiz(store)).toEqual(['edited']);
  });

  it('removes a retired unread card from the set without replacement', async () => {
    const days = [createDay(TODAY, ['retired', 'edited'], { readCount: 0 })];

    const store = await launchStore({ data: { days }, catalogue });

    expect(getUnreadCardIds(store)).toEqual(['edited']);
  });

  it('completes the day when its last unread card is retired', async () => {
    const days = [createDay(TODAY, ['edited', 'retired'], { readCount: 1 })];

    const store = await launchStore({ data: { days }, catalogue });

    expect(getCompletedDates(store)).toEqual([TODAY]);
  });
});
