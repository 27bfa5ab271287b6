import { createUserData } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import {
  launchStore,
  launchStoreWithEntries,
  pollStore,
  restartStore,
  resumeStore,
} from '../../../test/launchStore';
import { BACKUP_DATA, STORED_DATA } from '../../../test/sampleUserData';
import { createStorageEntries } from '../../../test/storageEntries';
import { getUserData, readCards } from '../../../test/storeFlows';
import { updateSettings } from '../actions/settings';
import { eraseUserData, loadUserData, recoverUserData, restoreUserData } from '../actions/userData';

const DAYS_KEY = 'handful/1/days/2027-01';
const TRUNCATED_VALUE = '[{"date":"2027-01-10","dailySet":{"factI';

/** Stores `STORED_DATA` with `value` under `key`. A null `value` removes the key. */
function launchStoreWithValue(key, value) {
  const values = new Map(createStorageEntries(createUserData(STORED_DATA))).set(key, value);
  if (value === null) values.delete(key);
  return launchStoreWithEntries(values);
}

describe('loading', () => {
  it.each([
    ['a truncated value', 'corrupt', DAYS_KEY, TRUNCATED_VALUE],
    ['an empty value', 'corrupt', 'handful/1/settings', ''],
    ['a value of the wrong type', 'corrupt', 'handful/1/topics', 'null'],
    ['a record without a field', 'corrupt', 'handful/1/saved/2027-01', '[{"factId":"space-1"}]'],
    ['a truncated manifest', 'corrupt', 'handful/manifest', '{"version":1,"gen'],
    ['a missing manifest', 'corrupt', 'handful/manifest', null],
    ['a newer manifest', 'newerVersion', 'handful/manifest', '{"version":2}'],
  ])(
    'scenario storage fault: %s sets status %s and is never overwritten',
    async (_, expectedStatus, key, value) => {
      const store = await launchStoreWithValue(key, value);

      await resumeStore(store, '2027-01-11T08:00');
      await pollStore(store);
      const restartedStore = await restartStore(store);

      expect(restartedStore.getState().status).toBe(expectedStatus);
      expect(store.services.storage.writeLog).toEqual([]);
    },
  );

  it('scenario storage fault: a read that throws writes nothing, and a retry loads the data', async () => {
    const services = createFakeServices(STORED_DATA);
    services.storage.failsReads = true;
    const store = await launchStore({ services });
    await resumeStore(store);
    const failedLaunch = {
      status: store.getState().status,
      writes: [...services.storage.writeLog],
    };

    services.storage.failsReads = false;
    await loadUserData(store);

    expect(failedLaunch).toEqual({ status: 'readFailed', writes: [] });
    expect(store.getState().status).toBe('ready');
    expect(getUserData(store)).toEqual(createUserData(STORED_DATA));
  });

  it('refuses a write until valid data is loaded', async () => {
    const store = await launchStoreWithValue('handful/1/settings', '');

    expect(() => updateSettings(store, { theme: 'paper' })).toThrow('before valid data is loaded');
  });

  it.each([
    ['an unreadable entitlement cache', 'handful/entitlement'],
    ['an unreadable key outside its prefix', 'library/state'],
  ])('loads the user data despite %s', async (_, key) => {
    const store = await launchStoreWithValue(key, '{"pro":tr');

    expect(store.getState()).toMatchObject({ status: 'ready', isPro: false });
    expect(getUserData(store)).toEqual(createUserData(STORED_DATA));
  });
});

describe('recovery', () => {
  const restoreBackup = (store) => restoreUserData(store, createUserData(BACKUP_DATA));

  it('continues with every readable partition', async () => {
    const store = await launchStoreWithValue('handful/1/saved/2027-01', '[{"factI');

    await recoverUserData(store);
    const restartedStore = await restartStore(store);

    expect(restartedStore.getState().status).toBe('ready');
    expect(getUserData(restartedStore)).toEqual(createUserData({ ...STORED_DATA, saved: [] }));
  });

  it('keeps all data after a transient read error', async () => {
    const services = createFakeServices(STORED_DATA);
    const { multiGet } = services.storage;
    services.storage.multiGet = (keys) =>
      keys.includes(DAYS_KEY) ? Promise.reject(new Error('Database locked')) : multiGet(keys);
    const store = await launchStore({ services });
    const launchStatus = store.getState().status;
    services.storage.multiGet = multiGet;

    await recoverUserData(store);
    const restartedStore = await restartStore(store);

    expect(launchStatus).toBe('corrupt');
    expect(getUserData(restartedStore)).toEqual(createUserData(STORED_DATA));
  });

  it('does not repeat onboarding when the settings are unreadable', async () => {
    const store = await launchStoreWithValue('handful/1/settings', '');

    await recoverUserData(store);

    expect(getUserData(store)).toEqual(createUserData({ ...STORED_DATA, settings: {} }));
  });

  it.each([
    ['a recovery', recoverUserData],
    ['a restore', restoreBackup],
  ])(
    'keeps the unreadable value through %s, further use and a later restore',
    async (_, replaceData) => {
      const store = await launchStoreWithValue(DAYS_KEY, TRUNCATED_VALUE);

      await replaceData(store);
      readCards(store);
      const restartedStore = await restartStore(store);
      await restoreBackup(restartedStore);
      await restartStore(restartedStore);

      expect(store.services.storage.values.get(DAYS_KEY)).toBe(TRUNCATED_VALUE);
    },
  );

  it('removes the unreadable value on erase', async () => {
    const store = await launchStoreWithValue(DAYS_KEY, TRUNCATED_VALUE);
    await recoverUserData(store);

    await eraseUserData(store);
    await store.repository.flush();

    expect(store.services.storage.values.has(DAYS_KEY)).toBe(false);
  });

  it.each([
    ['a recovery', recoverUserData],
    ['a restore', restoreBackup],
  ])(
    'launches after %s although reading one retained key always throws',
    async (_, replaceData) => {
      const services = createFakeServices(STORED_DATA);
      const { multiGet } = services.storage;
      // Android rejects the whole call if one value exceeds about 2 MB.
      services.storage.multiGet = (keys) =>
        keys.includes(DAYS_KEY) ? Promise.reject(new Error('Row too big')) : multiGet(keys);
      const store = await launchStore({ services });

      await replaceData(store);
      const restartedStore = await restartStore(store);

      expect(restartedStore.getState().status).toBe('ready');
    },
  );
});
