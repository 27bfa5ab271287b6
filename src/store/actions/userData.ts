import { createDefaultUserData, type UserData } from '../../domain/userData';
import { deriveState } from '../appState';
import type { AppStore } from '../appStore';
import type { StorageSnapshot } from '../persistence/readSnapshot';
import { refreshDailySet } from './day';
import { refreshEntitlement, updateProAccess } from './entitlement';

function createDefaults(store: AppStore): UserData {
  return createDefaultUserData(store.services.system.getLanguageCodes());
}

function activateUserData(store: AppStore, data: UserData): void {
  store.setState({
    ...data,
    ...deriveState(data.days, store.services.clock),
    status: 'ready',
    pendingSaveFactId: null,
  });
  refreshDailySet(store);
  void refreshEntitlement(store);
}

/** Sets `status` to `ready`, or to the reason why the stored data cannot be used. */
export async function loadUserData(store: AppStore): Promise<void> {
  let snapshot: StorageSnapshot;
  try {
    snapshot = await store.repository.load(createDefaults(store));
  } catch (error) {
    store.services.logError('Loading user data failed', error);
    store.setState({ status: 'readFailed' });
    return;
  }

  const { data, entitlement, status } = snapshot;
  if (entitlement) updateProAccess(store, entitlement);
  if (status === 'corrupt' || status === 'newerVersion') {
    store.setState({ ...data, status });
  } else {
    activateUserData(store, data);
  }
}

/** Replaces all user data. Rejects, with nothing changed, if storage fails. */
export async function restoreUserData(store: AppStore, restoredData: UserData): Promise<void> {
  const data = { ...restoredData, settings: { ...restoredData.settings, onboarded: true } };
  await store.repository.replaceData(data, { retainUnreadable: true });
  activateUserData(store, data);
}

/** Continues with the readable part of corrupt data. The corrupt values stay in storage. */
export async function recoverUserData(store: AppStore): Promise<void> {
  // The fault may have been transient, so the data is read again before any of it is left out.
  await loadUserData(store);
  const { status, settings, topics, days, saved, userFacts, flags } = store.getState();
  if (status === 'ready') return;
  if (status !== 'corrupt') throw new Error(`Expected status "corrupt", received "${status}"`);
  await restoreUserData(store, { settings, topics, days, saved, userFacts, flags });
}

/** Keeps only the cached entitlement. Rejects, with the data unchanged, if storage fails. */
export async function eraseUserData(store: AppStore): Promise<void> {
  const data = createDefaults(store);
  store.services.files.deleteCachedFiles();
  await store.repository.replaceData(data, { retainUnreadable: false });
  activateUserData(store, data);
}
