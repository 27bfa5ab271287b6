import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Dialog } from '../../components/overlay/Dialog';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useAppState } from '../../store/StoreContext';

interface ReplaceDataDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** Must change nothing if it rejects. */
  readonly replaceData: () => Promise<void>;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** Confirms a restore, a recovery or an erase, and stays open with a notice if it fails. */
export function ReplaceDataDialog({
  confirmLabel,
  replaceData,
  children,
  ...props
}: ReplaceDataDialogProps): ReactNode {
  const { t } = useTranslation();
  const hasData = useAppState((state) => state.settings.onboarded || state.status !== 'ready');
  const task = useAsyncTask(replaceData);
  return (
    <Dialog
      {...props}
      confirmButton={{
        variant: hasData ? 'destructive' : 'primary',
        label: hasData ? confirmLabel : t('common.continue'),
        isBusy: task.isRunning,
        onPress: task.run,
      }}
    >
      {children}
      {task.hasFailed && <Notice tone="error" message={t('errors.replaceFailed')} />}
    </Dialog>
  );
}
