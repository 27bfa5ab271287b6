import { createFact, createFacts, createTestCatalogue, TODAY } from '../../../test/factories';
import { launchStore, restartStore, resumeStore } from '../../../test/launchStore';
import { getUnreadCardIds } from '../../../test/storeFlows';
import { addLocalDays } from '../../domain/localDate';
import { getTopicWeight, TOPIC_IDS } from '../../domain/topics';
import { refreshDailySet } from './day';
import { resetTopics, setFactReduced, setTopicHidden } from './topics';

const getSpaceWeight = (store) => getTopicWeight(store.getState().topics.space);

describe('setTopicHidden', () => {
  it('applies from the next day', async () => {
    const store = await launchStore({ catalogue: createTestCatalogue(1, ['ocean', 'space']) });

    setTopicHidden(store, 'space', true);
    refreshDailySet(store);
    const sameDayFactIds = getUnreadCardIds(store);
    await resumeStore(store, '2027-01-11T08:00');

    expect(sameDayFactIds.sort()).toEqual(['ocean-1', 'space-1']);
    expect(getUnreadCardIds(store)).toEqual(['ocean-1']);
  });
});

describe('setFactReduced', () => {
  it.each([
    [1, 0.7],
    [2, 0.49],
    [5, 0.2],
  ])('stores %i reductions as a topic weight of %d', async (factCount, expectedWeight) => {
    const store = await launchStore();

    createFacts(factCount, ['space']).forEach((fact) => setFactReduced(store, fact, true));

    expect(getSpaceWeight(await restartStore(store))).toBeCloseTo(expectedWeight);
  });

  it('applies once per fact', async () => {
    const store = await launchStore();

    setFactReduced(store, createFact(), true);
    setFactReduced(store, createFact(), true);

    expect(getSpaceWeight(store)).toBe(0.7);
  });

  it('undoes only the reduction of the given fact', async () => {
    const store = await launchStore();
    const facts = createFacts(2, ['space']);
    facts.forEach((fact) => setFactReduced(store, fact, true));

    setFactReduced(store, facts[0], false);

    expect(store.getState().topics.space.reducedFactIds).toEqual(['space-2']);
  });

  it('lowers the share of the reduced topics in later sets', async () => {
    const store = await launchStore({ catalogue: createTestCatalogue(5) });
    const reducedFacts = createFacts(5, TOPIC_IDS.slice(0, 8));
    const drawnFactIds = [];

    reducedFacts.forEach((fact) => setFactReduced(store, fact, true));
    for (let dayOffset = 1; dayOffset <= 20; dayOffset += 1) {
      await resumeStore(store, `${addLocalDays(TODAY, dayOffset)}T08:00`);
      drawnFactIds.push(...getUnreadCardIds(store));
    }

    // Of 100 draws, the expected count is 17 at weight 0.2, and 50 at weight 1.
    const reducedDraws = drawnFactIds.filter((id) => reducedFacts.some((fact) => fact.id === id));
    expect(reducedDraws.length).toBeGreaterThan(0);
    expect(reducedDraws.length).toBeLessThan(33);
  });
});

describe('resetTopics', () => {
  it('restores visibility and weight', async () => {
    const store = await launchStore();
    setTopicHidden(store, 'space', true);
    setFactReduced(store, createFact(), true);

    resetTopics(store);
    const restartedStore = await restartStore(store);

    expect(restartedStore.getState().topics.space).toEqual({ hidden: false, reducedFactIds: [] });
  });
});
