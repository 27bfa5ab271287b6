import { createUserData } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { advanceTimers, launchStore, restartStore } from '../../../test/launchStore';
import { BACKUP_DATA, STORED_DATA } from '../../../test/sampleUserData';
import { createStorageEntries } from '../../../test/storageEntries';
import { getUnreadCardIds, getUserData, readCards, runPurchase } from '../../../test/storeFlows';
import { createDefaultUserData } from '../../domain/userData';
import { MANIFEST_KEY } from '../persistence/storageKeys';
import { TRIAL_REMINDER_ID } from '../reminderSync';
import { enableReminder } from './settings';
import { eraseUserData, restoreUserData } from './userData';

const storedData = createUserData(STORED_DATA);
const backupData = createUserData(BACKUP_DATA);

describe('loadUserData', () => {
  it.each([
    ['de', ['nl', 'de']],
    ['en', ['nl', null]],
  ])('starts a fresh install in locale %s for the languages %j', async (locale, languageCodes) => {
    const services = createFakeServices();
    services.system.getLanguageCodes.mockReturnValue(languageCodes);

    const store = await restartStore(await launchStore({ services }));

    expect(store.getState()).toMatchObject({
      status: 'ready',
      settings: { locale, onboarded: false },
    });
  });
});

describe('restoreUserData', () => {
  it('skips onboarding and draws a set on a fresh install', async () => {
    const store = await launchStore({ services: createFakeServices() });

    await restoreUserData(store, createUserData({ settings: { onboarded: false } }));

    expect(store.getState().settings.onboarded).toBe(true);
    expect(getUnreadCardIds(store)).toHaveLength(5);
  });

  it('turns a restored reminder off without notification permission', async () => {
    const store = await launchStore();

    await restoreUserData(store, createUserData({ settings: { reminderOn: true } }));
    await advanceTimers();

    expect(store.getState().settings.reminderOn).toBe(false);
  });

  it('keeps the stored data if a written value cannot be read back', async () => {
    const store = await launchStore({ data: STORED_DATA });
    store.services.storage.failsReads = true;

    await expect(restoreUserData(store, backupData)).rejects.toThrow('Read failed');
    store.services.storage.failsReads = false;

    expect(getUserData(await restartStore(store))).toEqual(storedData);
  });

  it('keeps the stored data if the manifest write is applied but rejects', async () => {
    const store = await launchStore({ data: STORED_DATA });
    const { storage } = store.services;
    const { setItem } = storage;
    // iOS keeps a small value in memory when its write fails, and persists it with the next write.
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (key !== MANIFEST_KEY) return;
      storage.setItem = setItem;
      throw new Error(`Write failed: ${key}`);
    };

    await expect(restoreUserData(store, backupData)).rejects.toThrow('Write failed');

    expect(getUserData(await restartStore(store))).toEqual(storedData);
  });

  const writeIndexes = [...createStorageEntries(backupData).keys()];

  describe.each(writeIndexes)('when storage fails from write index %i', (failingIndex) => {
    async function launchStoreWithFailedRestore() {
      const store = await launchStore({ data: STORED_DATA });
      const { storage } = store.services;
      const { setItem } = storage;
      const startIndex = storage.writeLog.length;
      storage.setItem = (key, value) => {
        storage.failsWrites = storage.writeLog.length - startIndex >= failingIndex;
        return setItem(key, value);
      };
      await expect(restoreUserData(store, backupData)).rejects.toThrow('Write failed');
      await advanceTimers();
      Object.assign(storage, { setItem, failsWrites: false });
      return store;
    }

    it('changes nothing, and persists later actions', async () => {
      const store = await launchStoreWithFailedRestore();
      const dataAfterFailure = getUserData(store);

      readCards(store);

      expect(dataAfterFailure).toEqual(storedData);
      expect(getUserData(await restartStore(store))).toEqual(getUserData(store));
    });

    it('restores another backup without records of the failed one', async () => {
      const store = await launchStoreWithFailedRestore();
      const otherData = createUserData({ days: STORED_DATA.days });

      await restoreUserData(store, otherData);

      expect(getUserData(await restartStore(store))).toEqual(otherData);
    });
  });
});

describe('eraseUserData', () => {
  async function launchErasedTrialStore() {
    const store = await launchStore({ data: STORED_DATA });
    await enableReminder(store);
    await runPurchase(store, 'weekly');
    readCards(store);
    await eraseUserData(store);
    await advanceTimers();
    return store;
  }

  it('returns to onboarding with default data and no derived state', async () => {
    const store = await launchErasedTrialStore();

    expect(getUserData(store)).toEqual(createDefaultUserData(['en']));
    expect(store.getState().streak).toEqual({ current: 0, best: 0 });
    expect(store.getState().readFactIds.size).toBe(0);
    expect(store.getState().reviewItems.size).toBe(0);
  });

  it('removes every record from storage, and the cached files', async () => {
    const { services } = await launchErasedTrialStore();

    expect([...services.storage.values.keys()].sort()).toEqual([
      'handful/2/settings',
      'handful/2/topics',
      'handful/entitlement',
      'handful/manifest',
    ]);
    expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('keeps the cached entitlement while offline', async () => {
    const store = await launchStore();
    await runPurchase(store, 'yearly');
    store.services.network.isOnline.mockResolvedValue(false);

    await eraseUserData(store);

    expect((await restartStore(store)).getState().isPro).toBe(true);
  });

  it('cancels the daily reminder and keeps the trial reminder', async () => {
    const { services } = await launchErasedTrialStore();

    expect([...services.notifier.scheduled.keys()]).toEqual([TRIAL_REMINDER_ID]);
  });

  it('rejects and changes nothing if storage fails', async () => {
    const store = await launchStore({ data: STORED_DATA });
    store.services.storage.failsWrites = true;

    await expect(eraseUserData(store)).rejects.toThrow('Write failed');

    expect(getUserData(store)).toEqual(storedData);
    expect(getUserData(await restartStore(store))).toEqual(storedData);
  });
});
