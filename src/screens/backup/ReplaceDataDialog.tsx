import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Dialog } from '../../components/overlay/Dialog';
import { useAsyncTask } from '../../hooks/useAsyncTask';

interface ReplaceDataDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  /** Must change nothing if it rejects. */
  readonly replaceData: () => Promise<void>;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** Confirms a restore, a recovery or an erase, and stays open with a notice if it fails. */
export function ReplaceDataDialog({
  confirmLabel,
  isDestructive = true,
  replaceData,
  children,
  ...props
}: ReplaceDataDialogProps): ReactNode {
  const { t } = useTranslation();

  const task = useAsyncTask(replaceData);
  return (
    <Dialog
      {...props}
      confirmButton={{
        variant: isDestructive ? 'destructive' : 'primary',
        label: confirmLabel,
        isBusy: task.isRunning,
        onPress: task.run,
      }}
    >
      {children}
      {task.hasFailed && <Notice tone="error" message={t('errors.replaceFailed')} />}
    </Dialog>
  );
}
