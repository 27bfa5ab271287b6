import { createUserData } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { launchStore, restartStore } from '../../../test/launchStore';
import { STORED_DATA } from '../../../test/sampleUserData';
import {
  getUserData,
  readCards,
  runPurchase,
  stubPickedFile,
  takeQuiz,
} from '../../../test/storeFlows';
import { exportBackup, pickBackup } from './backup';
import { saveFact } from './saves';
import { restoreUserData } from './userData';

async function exportBackupText(store) {
  await exportBackup(store);
  return store.services.files.shareJsonFile.mock.lastCall[1];
}

/** Restores `text` on a fresh offline install, then restarts it. */
async function restoreOnFreshInstall(text) {
  const services = createFakeServices();
  services.network.isOnline.mockResolvedValue(false);
  const store = await launchStore({ services });
  stubPickedFile(store, text);
  const { backup } = await pickBackup(store);
  await restoreUserData(store, backup.data);
  return { store, restartedStore: await restartStore(store) };
}

describe('exportBackup', () => {
  it('names the file after the date', async () => {
    const store = await launchStore();

    await exportBackup(store);

    expect(store.services.files.shareJsonFile).toHaveBeenCalledWith(
      'handful-backup-2027-01-10.json',
      expect.any(String),
    );
  });

  it('omits the entitlement', async () => {
    const store = await launchStore();
    const freeUserText = await exportBackupText(store);

    await runPurchase(store, 'yearly');

    expect(await exportBackupText(store)).toBe(freeUserText);
  });

  it('includes a change whose write has failed', async () => {
    const store = await launchStore();
    store.services.storage.failsWrites = true;
    saveFact(store, 'space-1');

    const { data } = JSON.parse(await exportBackupText(store));

    expect(data.saved).toMatchObject([{ factId: 'space-1' }]);
  });
});

describe('backup round trip', () => {
  it('reproduces the whole state on a fresh install', async () => {
    const store = await launchStore({ data: STORED_DATA });
    readCards(store);
    takeQuiz(store, [1]);

    const { restartedStore } = await restoreOnFreshInstall(await exportBackupText(store));

    expect(restartedStore.getState()).toEqual(store.getState());
  });

  it('accepts a file re-saved with a byte order mark, tabs and CRLF', async () => {
    const text = await exportBackupText(await launchStore({ data: STORED_DATA }));
    const indentedText = JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n');

    const { store } = await restoreOnFreshInstall(`\uFEFF${indentedText}\r\n`);

    expect(getUserData(store)).toEqual(createUserData(STORED_DATA));
  });

  it('does not grant Pro from an edited file', async () => {
    const proStore = await launchStore();
    await runPurchase(proStore, 'yearly');
    const proFields = { entitlement: proStore.getState().entitlement, isPro: true };
    const file = JSON.parse(await exportBackupText(proStore));
    [file, file.data, file.data.settings].forEach((section) => Object.assign(section, proFields));

    const { store, restartedStore } = await restoreOnFreshInstall(JSON.stringify(file));

    expect(store.getState()).toMatchObject({ isPro: false, entitlement: { pro: false } });
    expect(restartedStore.getState().isPro).toBe(false);
  });
});

describe('pickBackup', () => {
  it('returns null if the user cancels', async () => {
    expect(await pickBackup(await launchStore())).toBeNull();
  });

  it('accepts a file of 20 MB, and changes nothing before the restore', async () => {
    const text = await exportBackupText(await launchStore({ data: STORED_DATA }));
    const store = await launchStore();
    const state = store.getState();
    stubPickedFile(store, text, 20_000_000);

    const { backup } = await pickBackup(store);

    expect(backup).toEqual({
      exportedAt: '2027-01-10T08:00:00.000Z',
      data: createUserData(STORED_DATA),
    });
    expect(store.getState()).toBe(state);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const store = await launchStore();
    const file = stubPickedFile(store, await exportBackupText(store), 20_000_001);

    expect(await pickBackup(store)).toEqual({ error: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it.each([
    ['truncated', (text) => text.slice(0, -40)],
    ['unknownFormat', (text) => text.replace('handful-backup', 'other-app')],
    ['newerVersion', (text) => JSON.stringify({ ...JSON.parse(text), version: 999 })],
    ['invalidUrl', (text) => text.replace('"text":', '"sourceUrl":"ftp://example.com/a","text":')],
  ])('refuses an altered file with the error %s', async (expectedError, alterText) => {
    const store = await launchStore({ data: STORED_DATA });
    stubPickedFile(store, alterText(await exportBackupText(store)));

    expect(await pickBackup(store)).toEqual({ error: expectedError });
  });

  it('returns the error unreadable if readText rejects', async () => {
    const store = await launchStore();
    stubPickedFile(store, '').readText.mockRejectedValue(new Error('Read failed'));

    expect(await pickBackup(store)).toEqual({ error: 'unreadable' });
  });
});
