import { createFacts, createSaved } from '../../../test/factories';
import { launchStore, restartStore, resumeStore } from '../../../test/launchStore';
import { runPurchase } from '../../../test/storeFlows';
import { putSave, removeSave, saveFact } from './saves';
import { eraseUserData } from './userData';

const UNSAVED_FACT_ID = 'records-4';

function launchStoreWithSaves(saveCount) {
  const facts = createFacts().slice(0, saveCount);
  return launchStore({ data: { saved: facts.map((fact) => createSaved(fact.id)) } });
}

describe('saveFact', () => {
  it.each([
    ['saved', 24],
    ['limitReached', 25],
  ])('returns %s for a free user with %i saves', async (expectedResult, saveCount) => {
    const store = await launchStoreWithSaves(saveCount);

    const result = saveFact(store, UNSAVED_FACT_ID);

    expect(result).toBe(expectedResult);
    expect(store.getState().saved.size).toBe(25);
  });

  it('exceeds the free limit with Pro', async () => {
    const store = await launchStoreWithSaves(25);
    await runPurchase(store, 'yearly');

    saveFact(store, UNSAVED_FACT_ID);

    expect(store.getState().saved.size).toBe(26);
  });

  it('completes a refused save when the user gains Pro', async () => {
    const store = await launchStoreWithSaves(25);
    saveFact(store, UNSAVED_FACT_ID);

    await runPurchase(store, 'yearly');

    expect(store.getState().saved.has(UNSAVED_FACT_ID)).toBe(true);
    expect(store.getState().pendingSaveFactId).toBeNull();
  });

  it('does not complete a refused save after the data is erased', async () => {
    const store = await launchStoreWithSaves(25);
    saveFact(store, UNSAVED_FACT_ID);
    await eraseUserData(store);

    await runPurchase(store, 'yearly');

    expect(store.getState().saved.size).toBe(0);
  });

  it('keeps the record of a fact that is already saved, also at the limit', async () => {
    const store = await launchStoreWithSaves(25);

    const result = saveFact(store, 'space-1');

    expect(result).toBe('saved');
    expect(store.getState().saved.get('space-1')).toEqual(createSaved('space-1'));
  });
});

describe('removeSave', () => {
  it('removes a save of an earlier month from storage', async () => {
    const store = await launchStoreWithSaves(2);
    await resumeStore(store, '2027-02-03T12:00');

    removeSave(store, 'space-1');
    const restartedStore = await restartStore(store);

    expect([...restartedStore.getState().saved.keys()]).toEqual(['space-2']);
  });
});

describe('after Pro lapses with 30 saves', () => {
  async function launchLapsedStore() {
    const store = await launchStoreWithSaves(30);
    await runPurchase(store, 'yearly');
    await store.services.billing.expireSubscription();
    return restartStore(store);
  }

  it('keeps every save and blocks a new one', async () => {
    const store = await launchLapsedStore();

    const result = saveFact(store, UNSAVED_FACT_ID);

    expect(result).toBe('limitReached');
    expect(store.getState().saved.size).toBe(30);
  });

  it('allows removing a save and undoing the removal', async () => {
    const store = await launchLapsedStore();

    removeSave(store, 'space-1');
    const countAfterRemoval = store.getState().saved.size;
    putSave(store, createSaved('space-1'));

    expect(countAfterRemoval).toBe(29);
    expect(store.getState().saved.size).toBe(30);
  });
});
