import {
  type BackupParseResult,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../domain/backup';
import type { AppStore } from '../appStore';

/** Rejects if the file cannot be written or shared. */
export function exportBackup(store: AppStore): Promise<void> {
  const { clock, files } = store.services;
  const state = store.getState();
  return files.shareJsonFile(
    `handful-backup-${state.today}.json`,
    serializeBackup(state, clock.getNow()),
  );
}

/** Resolves to null if the user cancels. */
export async function pickBackup(store: AppStore): Promise<BackupParseResult | null> {
  try {
    const file = await store.services.files.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_BYTES) return { error: 'tooLarge' };
    return parseBackup(await file.readText());
  } catch (error) {
    store.services.logError('Reading the backup file failed', error);
    return { error: 'unreadable' };
  }
}
