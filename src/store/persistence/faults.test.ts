import { createDay, createUserData, TODAY, YESTERDAY } from '../../../test/factories';
import {
  advanceTimers,
  launchStore,
  launchStoreWithEntries,
  restartStore,
} from '../../../test/launchStore';
import { BACKUP_DATA, STORED_DATA } from '../../../test/sampleUserData';
import { createStorageEntries } from '../../../test/storageEntries';
import {
  getUnreadCardIds,
  getUserData,
  openQuiz,
  readCards,
  recordWrites,
} from '../../../test/storeFlows';
import { getSavedFacts } from '../../domain/saves';
import { createDefaultUserData } from '../../domain/userData';
import { queueFlag } from '../actions/flags';
import { answerQuizItem } from '../actions/quiz';
import { removeSave, saveFact } from '../actions/saves';
import { completeOnboarding, updateSettings } from '../actions/settings';
import { setTopicHidden } from '../actions/topics';
import { eraseUserData, recoverUserData, restoreUserData } from '../actions/userData';
import { deleteUserFact, putUserFact } from '../actions/userFacts';
import { listGenerations, MANIFEST_KEY } from './storageKeys';

const readNextCard = (store) => readCards(store, 1);

const DAY_ACTIONS = [
  readNextCard,
  (store) => saveFact(store, getUnreadCardIds(store)[0]),
  readNextCard,
  (store) => putUserFact(store, 'user-2', { topicId: 'food', text: 'A user fact about honey.' }),
  readNextCard,
  (store) => queueFlag(store, { factId: 'space-2', reason: 'other', note: 'Unclear.' }),
  readNextCard,
  (store) => setTopicHidden(store, 'ocean', true),
  readNextCard,
  openQuiz,
  (store) => answerQuizItem(store, openQuiz(store)[0], 0),
  (store) => answerQuizItem(store, openQuiz(store)[1], 2),
  (store) => answerQuizItem(store, openQuiz(store)[2], 0),
  (store) => removeSave(store, 'space-1'),
  (store) => updateSettings(store, { theme: 'paper' }),
];

/**
 * Runs `action` on `store`, then simulates a crash after each of its writes. Each result has a
 * store launched on that prefix of the writes, and the keys in the prefix.
 */
async function crashAfterEachWrite(store, action) {
  await advanceTimers();
  const values = new Map(store.services.storage.values);
  const writes = await recordWrites(store, () => action(store));
  expect(writes).not.toEqual([]);

  const crashes = [];
  for (const [index, { key, value }] of writes.entries()) {
    if (value === null) values.delete(key);
    else values.set(key, value);
    const restartedStore = await launchStoreWithEntries(values);
    crashes.push({
      restartedStore,
      writtenKeys: writes.slice(0, index + 1).map((write) => write.key),
    });
  }
  return crashes;
}

describe('a crash after each write', () => {
  it("scenario storage fault: a day's use resumes from the last finished write", async () => {
    const days = [createDay(YESTERDAY, ['space-1', 'space-2'])];
    const store = await launchStore({ data: { ...STORED_DATA, days } });

    for (const action of DAY_ACTIONS) {
      for (const { restartedStore } of await crashAfterEachWrite(store, action)) {
        expect(restartedStore.getState()).toEqual(store.getState());
        readCards(restartedStore);
        expect(restartedStore.getState().readFactIds.size).toBe(7);
        expect(restartedStore.getState().streak).toEqual({ current: 2, best: 2 });
      }
    }
  });

  it('scenario storage fault: completing onboarding always leads to five cards', async () => {
    const store = await launchStoreWithEntries([]);

    for (const { restartedStore } of await crashAfterEachWrite(store, completeOnboarding)) {
      expect(restartedStore.getState().settings.onboarded).toBe(true);
      expect(getUnreadCardIds(restartedStore)).toHaveLength(5);
    }
  });

  it('scenario storage fault: a deleted user fact leaves Saved and the set together', async () => {
    const days = [createDay(TODAY, ['space-1', 'user-1'], { readCount: 1 })];
    const store = await launchStore({ data: { ...STORED_DATA, days } });
    saveFact(store, 'user-1');

    const crashes = await crashAfterEachWrite(store, () => deleteUserFact(store, 'user-1'));

    for (const { restartedStore } of crashes) {
      expect(getSavedFacts(restartedStore.getState())).toMatchObject([{ id: 'space-1' }]);
      expect(getUnreadCardIds(restartedStore)).toEqual([]);
      expect(restartedStore.getState().streak.current).toBe(1);
    }
  });

  it.each([
    ['a restore', restoreUserData, createUserData(BACKUP_DATA)],
    ['an erase', eraseUserData, createDefaultUserData(['en'])],
  ])(
    'scenario storage fault: %s is atomic and leaves one generation',
    async (_, replaceData, newData) => {
      const store = await launchStore({ data: STORED_DATA });
      const oldState = store.getState();

      const crashes = await crashAfterEachWrite(store, () => replaceData(store, newData));

      expect(getUserData(crashes.at(-1).restartedStore)).toEqual(newData);
      for (const { restartedStore, writtenKeys } of crashes) {
        const isCommitted = writtenKeys.includes(MANIFEST_KEY);
        expect(restartedStore.getState()).toEqual(isCommitted ? store.getState() : oldState);
        expect(listGenerations(await restartedStore.services.storage.getAllKeys())).toHaveLength(1);
      }
    },
  );

  it('scenario storage fault: an interrupted restore leaks no record into a later erase', async () => {
    const store = await launchStore({ data: STORED_DATA });
    const backupData = createUserData(BACKUP_DATA);

    const crashes = await crashAfterEachWrite(store, () => restoreUserData(store, backupData));

    for (const { restartedStore } of crashes) {
      await eraseUserData(restartedStore);
      expect(getUserData(await restartStore(restartedStore))).toEqual(
        createDefaultUserData(['en']),
      );
    }
  });

  it.each([
    ['partition', 'handful/1/days/2026-10'],
    ['manifest', MANIFEST_KEY],
  ])(
    'scenario storage fault: recovery from a corrupt %s loses no readable record',
    async (_, corruptKey) => {
      const readableData = createUserData(STORED_DATA);
      const store = await launchStoreWithEntries([
        ...createStorageEntries(readableData),
        [corruptKey, '{'],
      ]);

      for (const { restartedStore } of await crashAfterEachWrite(store, recoverUserData)) {
        if (restartedStore.getState().status === 'corrupt') await recoverUserData(restartedStore);
        expect(getUserData(restartedStore)).toEqual(readableData);
      }
    },
  );
});
