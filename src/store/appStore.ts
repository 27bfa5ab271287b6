import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catalogue } from '../domain/fact';
import type { Services } from '../services/types';
import { type AppState, createInitialState } from './appState';
import {
  type CollectionName,
  type CollectionRecord,
  getRecordPartition,
} from './persistence/partitions';
import { createRepository, type Repository } from './persistence/repository';

/** The first parameter of every action. */
export interface AppStore extends StoreApi<AppState> {
  readonly services: Services;
  readonly repository: Repository;
}

export function createAppStore(services: Services, catalogue: Catalogue): AppStore {
  const store = createStore<AppState>(() => createInitialState(services, catalogue));
  const repository = createRepository(services.storage, (writeErrors) => {
    writeErrors.forEach((error) => services.logError('A storage write failed', error));
    const hasWriteError = writeErrors.length > 0;
    if (hasWriteError !== store.getState().hasWriteError) store.setState({ hasWriteError });
  });
  return { ...store, services, repository };
}

/** Writes the partition of `record`, after an action has added, changed or removed it. */
export function persistRecord(
  store: AppStore,
  name: CollectionName,
  record: CollectionRecord,
): void {
  store.repository.savePartition(getRecordPartition(store.getState(), name, record));
}
