import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardDialogProps {
  readonly onDiscard: () => void;
  readonly onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmButton={{ variant: 'destructive', label: t('discard.confirm'), onPress: onDiscard }}
      cancelLabel={t('discard.cancel')}
      onCancel={onCancel}
    />
  );
}
