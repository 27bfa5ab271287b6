import * as v from 'valibot';

import { type Entitlement, entitlementSchema } from '../../domain/entitlement';
import {
  deserializeUserData,
  serializedUserDataSchema,
  type UserData,
} from '../../domain/userData';
import type { KeyValueStorage } from '../../services/types';
import { type Manifest, manifestSchema, STORAGE_VERSION, versionSchema } from './manifest';
import {
  ENTITLEMENT_KEY,
  findLargestGeneration,
  getDataKey,
  getKeyGeneration,
  KEY_PREFIX,
  MANIFEST_KEY,
} from './storageKeys';

type StoredValues = ReadonlyMap<string, string | null>;

export interface StorageSnapshot {
  readonly status: 'empty' | 'valid' | 'corrupt' | 'newerVersion';
  readonly keys: readonly string[];
  readonly manifest: Manifest | undefined;
  /** With status `corrupt`, the values that passed validation. */
  readonly data: UserData;
  /** Only a cache of the app store's answer, so an invalid value counts as absent. */
  readonly entitlement: Entitlement | undefined;
}

function parseValue<T>(schema: v.GenericSchema<unknown, T>, text: unknown): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}

function parseGeneration(
  values: StoredValues,
  generation: number,
  defaults: UserData,
): { data: UserData; isValid: boolean } {
  const keys = [...values.keys()].sort();
  let isValid = true;

  function parseSection<T>(section: string, schema: v.GenericSchema<unknown, T>): T[] {
    const keyPrefix = getDataKey(generation, section);
    const results = keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => parseValue(schema, values.get(key)));
    if (results.includes(undefined)) isValid = false;
    return results.filter((result) => result !== undefined);
  }

  const schemas = serializedUserDataSchema.entries;
  const data = deserializeUserData({
    settings: parseSection('settings', schemas.settings)[0] ?? defaults.settings,
    topics: parseSection('topics', schemas.topics)[0] ?? defaults.topics,
    days: parseSection('days', schemas.days).flat(),
    saved: parseSection('saved', schemas.saved).flat(),
    userFacts: parseSection('userFacts', schemas.userFacts).flat(),
    flags: parseSection('flags', schemas.flags).flat(),
  });
  return { data, isValid };
}

function getStatus(values: StoredValues, isValid: boolean): StorageSnapshot['status'] {
  if (values.size === 0) return 'empty';
  const version = parseValue(versionSchema, values.get(MANIFEST_KEY))?.version;
  if (version !== undefined && version > STORAGE_VERSION) return 'newerVersion';
  return isValid ? 'valid' : 'corrupt';
}

/** One unreadable key fails a whole `multiGet`, so the others are then read one at a time. */
async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<StoredValues> {
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    const reads = keys.map((key) => storage.multiGet([key]).catch(() => [[key, null] as const]));
    return new Map((await Promise.all(reads)).flat());
  }
}

/** Reads and validates the stored data, and writes nothing. Rejects if the manifest read fails. */
export async function readSnapshot(
  storage: KeyValueStorage,
  defaults: UserData,
): Promise<StorageSnapshot> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const [manifestEntry] = await storage.multiGet([MANIFEST_KEY]);
  const manifest = parseValue(manifestSchema, manifestEntry?.[1]);
  const generation = manifest?.generation ?? findLargestGeneration(keys);

  const activeKeys = keys.filter((key) => (getKeyGeneration(key) ?? generation) === generation);
  const values = await readValues(storage, activeKeys);
  const { data, isValid } = parseGeneration(values, generation, defaults);
  return {
    status: getStatus(values, isValid && manifest !== undefined),
    keys,
    manifest,
    data,
    entitlement: parseValue(entitlementSchema, values.get(ENTITLEMENT_KEY)),
  };
}
