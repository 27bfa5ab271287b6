import type { UserData } from '../src/domain/userData';
import { createManifest } from '../src/store/persistence/manifest';
import { getAllPartitions } from '../src/store/persistence/partitions';
import { getDataKey, MANIFEST_KEY } from '../src/store/persistence/storageKeys';

/** The key-value pairs of a storage whose generation 1 holds `userData`. */
export function createStorageEntries(userData: UserData): [string, string][] {
  return [
    [MANIFEST_KEY, JSON.stringify(createManifest(1, []))],
    ...getAllPartitions(userData).map(({ path, value }): [string, string] => [
      getDataKey(1, path),
      JSON.stringify(value),
    ]),
  ];
}
