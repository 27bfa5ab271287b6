import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import { launchStore, restartStore } from '../../../test/launchStore';
import { getHistoryIdsByDate, getUnreadCardIds, stubPickedFile } from '../../../test/storeFlows';
import { loadCatalogue } from '../../catalogue/loadCatalogue';
import { serializeUserData } from '../../domain/userData';
import { pickBackup } from '../actions/backup';
import { restoreUserData } from '../actions/userData';

// Both fixtures hold the same user data. Every later version must open them: add a fixture for a
// new format, and never edit these. The storage fixture lists each key with its parsed JSON value.
const USER_FACT_ID = '0b7c1f4e-5a52-4c1d-9e63-2f8a7d1c9b01';

/** Offline, so that only the cache can grant Pro. */
function launchOfflineStore(entries) {
  const services = { ...createFakeServices(), storage: createFakeStorage(entries) };
  services.network.isOnline.mockResolvedValue(false);
  services.notifier.permission = 'granted';
  return launchStore({ services, catalogue: loadCatalogue() });
}

function openStorageFixture() {
  return launchOfflineStore(
    Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

async function openBackupFixture() {
  const store = await launchOfflineStore([]);
  stubPickedFile(store, JSON.stringify(backupV1));
  const { backup } = await pickBackup(store);
  await restoreUserData(store, backup.data);
  return restartStore(store);
}

describe.each([
  ['storage-v1.json', openStorageFixture],
  ['backup-v1.json', openBackupFixture],
])('%s', (_, openFixture) => {
  it('opens with every record and field', async () => {
    const store = await openFixture();

    expect(store.getState().status).toBe('ready');
    expect(serializeUserData(store.getState())).toMatchObject(backupV1.data);
  });

  it('resolves every fact id in the bundled catalogue or the user facts', async () => {
    const store = await openFixture();

    expect(getHistoryIdsByDate(store)).toEqual({
      '2026-12-31': ['mon-0001', 'spc-0001'],
      '2027-01-01': ['ocn-0002', 'ocn-0001', 'ani-0001', USER_FACT_ID],
      '2027-01-02': ['art-0001'],
      '2027-01-10': ['his-0001'],
    });
    expect(getUnreadCardIds(store)).toEqual(['sci-0001', 'foo-0001', 'ear-0001', 'law-0001']);
  });

  it('derives the streak and the review items', async () => {
    const { streak, reviewItems } = (await openFixture()).getState();

    expect(streak).toEqual({ current: 0, best: 2 });
    expect([...reviewItems.values()]).toEqual([
      { factId: 'spc-0001', box: 1, dueDate: '2027-01-03', lastResult: 'correct' },
      { factId: 'mon-0001', box: 1, dueDate: '2027-01-04', lastResult: 'correct' },
      { factId: USER_FACT_ID, box: 0, dueDate: '2027-01-02', lastResult: 'wrong' },
      { factId: 'ani-0001', box: 1, dueDate: '2027-01-04', lastResult: 'correct' },
      { factId: 'ocn-0001', box: 0, dueDate: '2027-01-02', lastResult: 'none' },
      { factId: 'art-0001', box: 0, dueDate: '2027-01-03', lastResult: 'none' },
      { factId: 'his-0001', box: 0, dueDate: '2027-01-11', lastResult: 'none' },
    ]);
  });
});

describe('storage-v1.json keys outside the active generation', () => {
  it('loads the cached entitlement', async () => {
    const store = await openStorageFixture();

    expect(store.getState().entitlement).toMatchObject(storageV1['handful/entitlement']);
    expect(store.getState().isPro).toBe(true);
  });

  it('keeps the retained generation', async () => {
    const { services } = await openStorageFixture();

    expect(services.storage.values.get('handful/1/days/2026-11')).toBe('[{"date":"invalid"}]');
  });
});
