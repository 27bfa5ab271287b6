import { createFact, createFlagReport, createQuizItem } from '../../../test/factories';
import {
  advanceTimers,
  launchStore,
  pollStore,
  restartStore,
  resumeStore,
} from '../../../test/launchStore';
import { STORED_DATA } from '../../../test/sampleUserData';
import { getUserData, openQuiz, readCards, recordWrites } from '../../../test/storeFlows';
import { deleteFlag, queueFlag } from '../actions/flags';
import { answerQuizItem } from '../actions/quiz';
import { removeSave, saveFact } from '../actions/saves';
import { updateSettings } from '../actions/settings';
import { setFactReduced, setTopicHidden } from '../actions/topics';
import { deleteUserFact, putUserFact } from '../actions/userFacts';

const FACT_CONTENT = { topicId: 'food', text: 'A user fact about honey.' };
const FLAG_CONTENT = { factId: 'ocean-1', reason: 'other', note: '' };

describe('a tap', () => {
  it.each([
    ['Next', 'days/2027-01', (store) => readCards(store, 1)],
    ['starting the quiz', 'days/2027-01', openQuiz],
    ['an answer', 'days/2027-01', (store) => answerQuizItem(store, createQuizItem('space-2'), 0)],
    ['a save', 'saved/2027-01', (store) => saveFact(store, 'ocean-1')],
    ['removing a save', 'saved/2027-01', (store) => removeSave(store, 'space-1')],
    ['a new user fact', 'userFacts/2027-01', (store) => putUserFact(store, 'new', FACT_CONTENT)],
    ['deleting a user fact', 'userFacts/2027-01', (store) => deleteUserFact(store, 'user-1')],
    ['a flag', 'flags/2027-01', (store) => queueFlag(store, FLAG_CONTENT)],
    ['deleting a flag', 'flags/2027-01', (store) => deleteFlag(store, createFlagReport())],
    ['hiding a topic', 'topics', (store) => setTopicHidden(store, 'space', true)],
    ['Fewer like this', 'topics', (store) => setFactReduced(store, createFact(), true)],
    ['a setting', 'settings', (store) => updateSettings(store, { theme: 'paper' })],
  ])('persists %s with one write to %s', async (_, expectedPath, runAction) => {
    const store = await launchStore({ data: STORED_DATA });

    const writes = await recordWrites(store, () => runAction(store));
    const restartedStore = await restartStore(store);

    expect(writes.map((write) => write.key)).toEqual([`handful/1/${expectedPath}`]);
    expect(restartedStore.getState()).toEqual(store.getState());
  });

  it('writes the last card and the completion together, without other months', async () => {
    const store = await launchStore({ data: STORED_DATA });
    readCards(store, 1);

    const writes = await recordWrites(store, () => readCards(store, 1));

    expect(writes.map((write) => JSON.parse(write.value))).toMatchObject([
      [{ date: '2027-01-10', dailySet: { completed: true }, readEvents: { length: 3 } }],
    ]);
  });
});

describe('an idle poll', () => {
  it('writes nothing', async () => {
    const store = await launchStore();

    expect(await recordWrites(store, () => pollStore(store))).toEqual([]);
  });
});

describe('slow storage', () => {
  it('serializes writes, and keeps a value queued during a write of the same key', async () => {
    const store = await launchStore();
    const { storage } = store.services;
    const { setItem } = storage;
    const setItemSpy = jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await setItem(key, value);
    });

    readCards(store, 1);
    await advanceTimers();
    readCards(store);
    saveFact(store, 'space-1');
    await advanceTimers(99);
    const concurrentWriteCount = setItemSpy.mock.calls.length;
    await advanceTimers(1);

    expect(concurrentWriteCount).toBe(1);
    expect(getUserData(await restartStore(store))).toEqual(getUserData(store));
  });
});

describe('a failed write', () => {
  async function launchStoreWithFailedWrites() {
    const store = await launchStore();
    store.services.storage.failsWrites = true;
    readCards(store);
    saveFact(store, 'space-1');
    await advanceTimers();
    return store;
  }

  it('is passed to logError', async () => {
    const store = await launchStoreWithFailedWrites();

    expect(store.services.logError).toHaveBeenCalledWith(
      'A storage write failed',
      new Error('Write failed: handful/1/saved/2027-01'),
    );
  });

  it('sets hasWriteError and keeps the changes in memory while retries fail', async () => {
    const store = await launchStoreWithFailedWrites();

    await pollStore(store);

    expect(store.getState()).toMatchObject({ hasWriteError: true, streak: { current: 1 } });
    expect([...store.getState().saved.keys()]).toEqual(['space-1']);
  });

  it.each([
    ['Retry', (store) => store.repository.flush()],
    ['the next poll', pollStore],
    ['resume', resumeStore],
    ['a write to another key', (store) => updateSettings(store, { theme: 'ink' })],
  ])('is retried on %s', async (_, triggerRetry) => {
    const store = await launchStoreWithFailedWrites();
    store.services.storage.failsWrites = false;

    await triggerRetry(store);
    const restartedStore = await restartStore(store);

    expect(store.getState().hasWriteError).toBe(false);
    expect(getUserData(restartedStore)).toEqual(getUserData(store));
  });

  it('does not block the writes of other keys', async () => {
    const store = await launchStore();
    const { storage } = store.services;
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      key.includes('/days/')
        ? Promise.reject(new Error(`Write failed: ${key}`))
        : setItem(key, value);

    readCards(store, 1);
    putUserFact(store, 'user-1', FACT_CONTENT);
    const restartedStore = await restartStore(store);

    expect(store.getState().hasWriteError).toBe(true);
    expect([...restartedStore.getState().userFacts.keys()]).toEqual(['user-1']);
  });
});
