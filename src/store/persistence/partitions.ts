import type { SerializedUserData, UserData } from '../../domain/userData';

const COLLECTION_NAMES = ['days', 'saved', 'userFacts', 'flags'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type CollectionRecord = SerializedUserData[CollectionName][number];

/** One stored value, with its key's path inside a generation. */
export interface Partition {
  readonly path: string;
  readonly value: unknown;
}

/** The date or timestamp that assigns `record` to a month. It never changes for a record. */
function getRecordDate(record: CollectionRecord): string {
  if ('date' in record) return record.date;
  return 'savedAt' in record ? record.savedAt : record.createdAt;
}

function getRecordMonth(record: CollectionRecord): string {
  return getRecordDate(record).slice(0, 'YYYY-MM'.length);
}

/** The partition that holds `record`, or held it before its removal from `data`. */
export function getRecordPartition(
  data: UserData,
  name: CollectionName,
  record: CollectionRecord,
): Partition {
  const month = getRecordMonth(record);
  const records = [...data[name].values()];
  return {
    path: `${name}/${month}`,
    value: records.filter((other) => getRecordDate(other).startsWith(month)),
  };
}

export function getAllPartitions(data: UserData): Partition[] {
  const recordsByPath: Record<string, CollectionRecord[]> = {};
  for (const name of COLLECTION_NAMES) {
    for (const record of data[name].values()) {
      const path = `${name}/${getRecordMonth(record)}`;
      recordsByPath[path] ??= [];
      recordsByPath[path].push(record);
    }
  }
  const valuesByPath = { settings: data.settings, topics: data.topics, ...recordsByPath };
  return Object.entries(valuesByPath).map(([path, value]) => ({ path, value }));
}
