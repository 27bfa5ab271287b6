import * as v from 'valibot';

import { timestampSchema } from './localDate';
import {
  deserializeUserData,
  serializedUserDataSchema,
  serializeUserData,
  type UserData,
} from './userData';

export const MAX_BACKUP_BYTES = 20_000_000;
const BACKUP_FORMAT = 'handful-backup';
const BACKUP_VERSION = 1;

const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());
const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });
const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  data: serializedUserDataSchema,
});

interface Backup {
  readonly exportedAt: string;
  readonly data: UserData;
}

type BackupError =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'truncated'
  | 'unknownFormat'
  | 'newerVersion'
  | 'invalidUrl'
  | 'invalidData';

export type BackupParseResult = { readonly backup: Backup } | { readonly error: BackupError };

export function serializeBackup(data: UserData, now: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    data: serializeUserData(data),
  });
}

/** Properties outside the schema, such as an added entitlement, are dropped. */
export function parseBackup(text: string): BackupParseResult {
  if (text.trim() === '') return { error: 'empty' };
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) return { error: text.includes(BACKUP_FORMAT) ? 'truncated' : 'unknownFormat' };

  if (!v.is(headerSchema, json.output)) return { error: 'unknownFormat' };
  if (json.output.version > BACKUP_VERSION) return { error: 'newerVersion' };

  const result = v.safeParse(backupSchema, json.output, { abortEarly: true });
  if (!result.success) {
    const invalidField = result.issues[0].path?.at(-1)?.key;
    return { error: invalidField === 'sourceUrl' ? 'invalidUrl' : 'invalidData' };
  }
  const { exportedAt, data } = result.output;
  return { backup: { exportedAt, data: deserializeUserData(data) } };
}
