import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { useToast } from '../../components/overlay/ToastProvider';
import type { BackupParseResult } from '../../domain/backup';
import type { UserData } from '../../domain/userData';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { pickBackup } from '../../store/actions/backup';
import { restoreUserData } from '../../store/actions/userData';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { DataSummary } from './DataSummary';
import { ReplaceDataDialog } from './ReplaceDataDialog';

/** Picks a backup file, shows what it holds or why it is refused, and restores it once confirmed. */
export function RestoreButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const formatTimestamp = useFormatTimestamp();
  const hasData = useAppState((state) => state.settings.onboarded || state.status !== 'ready');
  const [result, setResult] = useState<BackupParseResult | null>(null);
  const closeDialog = (): void => setResult(null);
  const pickTask = useAsyncTask(async () => {
    closeDialog();
    setResult(await pickBackup(store));
  });

  async function restoreData(data: UserData): Promise<void> {
    await restoreUserData(store, data);
    closeDialog();
    const isReminderBlocked =
      data.settings.reminderOn && store.getState().notificationPermission !== 'granted';
    showToast({
      message: t('backup.restored'),
      detail: isReminderBlocked ? t('backup.checkReminder') : undefined,
    });
  }

  return (
    <>
      <Button
        variant={variant}
        label={t('backup.restore')}
        isBusy={pickTask.isRunning}
        onPress={pickTask.run}
      />
      {result && 'error' in result && (
        <Dialog
          title={t('backup.refusedTitle')}
          message={t(`backup.errors.${result.error}`)}
          confirmButton={{ label: t('backup.pickAnother'), onPress: pickTask.run }}
          onCancel={closeDialog}
        />
      )}
      {result && 'backup' in result && (
        <ReplaceDataDialog
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage', { date: formatTimestamp(result.backup.exportedAt) })}
          confirmLabel={t(hasData ? 'backup.confirm' : 'common.continue')}
          isDestructive={hasData}
          replaceData={() => restoreData(result.backup.data)}
          onCancel={closeDialog}
        >
          <DataSummary data={result.backup.data} />
        </ReplaceDataDialog>
      )}
    </>
  );
}
