import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useToast } from '../../components/overlay/ToastProvider';
import { Screen, ScreenBody } from '../../components/Screen';
import { loadUserData, recoverUserData } from '../../store/actions/userData';
import type { LoadError } from '../../store/appState';
import { useAppStore } from '../../store/StoreContext';
import { DataSummary } from '../backup/DataSummary';
import { ReplaceDataDialog } from '../backup/ReplaceDataDialog';
import { RestoreButton } from '../backup/RestoreButton';

/** Shown in place of the app while the stored data cannot be loaded. */
export function RecoveryScreen({ error }: { readonly error: LoadError }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function retryLoad(): Promise<void> {
    await loadUserData(store);
    if (store.getState().status !== 'ready') showToast({ message: t('recovery.retryFailed') });
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          emoji={INTERFACE_EMOJI.toolbox}
          title={t(`recovery.${error}.title`)}
          message={t(`recovery.${error}.message`)}
        >
          <Button label={t('common.retry')} onPress={retryLoad} />
          {error !== 'newerVersion' && <RestoreButton variant="secondary" />}
          {error === 'corrupt' && (
            <Button
              variant="plain"
              label={t('recovery.continue')}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </EmptyState>
      </ScreenBody>
      {isConfirming && (
        <ReplaceDataDialog
          title={t('recovery.confirmTitle')}
          message={t('recovery.confirmMessage')}
          confirmLabel={t('common.continue')}
          replaceData={() => recoverUserData(store)}
          onCancel={() => setIsConfirming(false)}
        >
          <DataSummary data={store.getState()} />
        </ReplaceDataDialog>
      )}
    </Screen>
  );
}
