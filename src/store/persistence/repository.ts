import type { Entitlement } from '../../domain/entitlement';
import type { UserData } from '../../domain/userData';
import type { KeyValueStorage } from '../../services/types';
import { createManifest, type Manifest } from './manifest';
import { getAllPartitions, type Partition } from './partitions';
import { readSnapshot, type StorageSnapshot } from './readSnapshot';
import {
  ENTITLEMENT_KEY,
  getDataKey,
  getKeyGeneration,
  listGenerations,
  MANIFEST_KEY,
} from './storageKeys';
import { createWriteQueue } from './writeQueue';

export interface Repository {
  /** Rejects if storage fails. */
  load(defaults: UserData): Promise<StorageSnapshot>;
  savePartition(partition: Partition): void;
  saveEntitlement(entitlement: Entitlement): void;
  /**
   * Replaces all user data, or rejects and changes nothing. Unreadable generations stay in storage
   * if `retainUnreadable` is true.
   */
  replaceData(data: UserData, options: { readonly retainUnreadable: boolean }): Promise<void>;
  /** Retries failed writes, and resolves when every queued write has been attempted. */
  flush(): Promise<void>;
}

export function createRepository(
  storage: KeyValueStorage,
  onFlushed: (writeErrors: readonly unknown[]) => void,
): Repository {
  const queue = createWriteQueue(storage, onFlushed);
  /** Undefined until valid data is loaded, which keeps unreadable data from being overwritten. */
  let activeManifest: Manifest | undefined;

  /** Directs later writes to `manifest`, and removes the keys of the generations outside it. */
  function activateManifest(manifest: Manifest, storedKeys: readonly string[]): void {
    activeManifest = manifest;
    const liveGenerations = [manifest.generation, ...manifest.retainedGenerations];
    for (const key of [...storedKeys, ...queue.getPendingKeys()]) {
      const generation = getKeyGeneration(key);
      if (generation !== undefined && !liveGenerations.includes(generation)) {
        queue.enqueue(key, null);
      }
    }
  }

  /** Until a manifest names `generation`, a restart ignores these keys. */
  async function writeGeneration(generation: number, data: UserData): Promise<void> {
    const writtenKeys: string[] = [];
    try {
      for (const { path, value } of getAllPartitions(data)) {
        const key = getDataKey(generation, path);
        await storage.setItem(key, JSON.stringify(value));
        writtenKeys.push(key);
      }
      // Android accepts a value over about 2 MB, but throws on reading it.
      await storage.multiGet(writtenKeys);
    } catch (error) {
      writtenKeys.forEach((key) => queue.enqueue(key, null));
      throw error;
    }
  }

  async function writeManifest(manifest: Manifest): Promise<void> {
    try {
      await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    } catch (error) {
      // iOS can persist a rejected value with its next write, so the active one is written back.
      if (activeManifest) queue.enqueue(MANIFEST_KEY, JSON.stringify(activeManifest));
      throw error;
    }
    const hasPendingRollback = queue.getPendingKeys().includes(MANIFEST_KEY);
    if (hasPendingRollback) queue.enqueue(MANIFEST_KEY, JSON.stringify(manifest));
  }

  return {
    async load(defaults) {
      const snapshot = await readSnapshot(storage, defaults);
      const manifest = snapshot.manifest ?? createManifest(1, []);
      if (snapshot.status === 'empty') await writeManifest(manifest);
      if (snapshot.status === 'empty' || snapshot.status === 'valid') {
        activateManifest(manifest, snapshot.keys);
      }
      return snapshot;
    },
    savePartition({ path, value }) {
      if (!activeManifest) throw new Error(`Cannot save ${path} before valid data is loaded`);
      queue.enqueue(getDataKey(activeManifest.generation, path), JSON.stringify(value));
    },
    saveEntitlement(entitlement) {
      queue.enqueue(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    },
    async replaceData(data, { retainUnreadable }) {
      await queue.flush();
      const storedKeys = await storage.getAllKeys();
      const generations = listGenerations(storedKeys);
      const unreadableGenerations = activeManifest?.retainedGenerations ?? generations;
      const manifest = createManifest(
        Math.max(activeManifest?.generation ?? 0, ...generations) + 1,
        retainUnreadable ? unreadableGenerations : [],
      );
      await writeGeneration(manifest.generation, data);
      await writeManifest(manifest);
      activateManifest(manifest, storedKeys);
    },
    flush: queue.flush,
  };
}
