import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '../../components/overlay/DiscardDialog';
import { Sheet } from '../../components/overlay/Sheet';
import { findQueuedFlag, type FlagReason } from '../../domain/flags';
import { queueFlag } from '../../store/actions/flags';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { FlagForm } from './FlagForm';
import { useSendFlag } from './useSendFlag';

interface FlagSheetProps {
  readonly factId: string;
  readonly onClose: () => void;
}

export function FlagSheet({ factId, onClose }: FlagSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const sendFlag = useSendFlag();
  const queuedReport = useAppState((state) => findQueuedFlag(state.flags, factId));
  const [hasUnsavedNote, setHasUnsavedNote] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitReport(reason: FlagReason, note: string): void {
    onClose();
    // The report is stored first, so that it survives a cancelled or missing composer.
    void sendFlag(queueFlag(store, { factId, reason, note }));
  }

  return (
    <>
      <Sheet
        title={t('flag.title')}
        onClose={hasUnsavedNote ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <FlagForm
          queuedReport={queuedReport}
          onUnsavedNoteChange={setHasUnsavedNote}
          onSubmit={submitReport}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
