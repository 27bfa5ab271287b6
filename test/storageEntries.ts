import { createManifest } from '../src/store/persistence/manifest';
import { getAllPartitions } from '../src/store/persistence/partitions';
import { getDataKey, MANIFEST_KEY } from '../src/store/persistence/storageKeys';

/** The key-value pairs of a storage whose generation 1 holds `userData`. */
export function createStorageEntries(userData) {
  return [
    [MANIFEST_KEY, JSON.stringify(createManifest(1, []))],
    ...getAllPartitions(userData).map(({ path, value }) => [
      getDataKey(1, path),
      JSON.stringify(value),
    ]),
  ];
}
