import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/ToastProvider';
import { putSave, removeSave, saveFact } from '../store/actions/saves';
import { useAppState, useAppStore } from '../store/StoreContext';

interface SaveToggle {
  readonly isSaved: boolean;
  readonly toggleSave: () => void;
}

/** At the free limit, saving opens the paywall, and a purchase then completes the save. */
export function useSaveToggle(factId: string): SaveToggle {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const record = useAppState((state) => state.saved.get(factId));

  function toggleSave(): void {
    if (record) {
      removeSave(store, factId);
      showToast({
        message: t('fact.unsavedToast'),
        action: { label: t('common.undo'), onPress: () => putSave(store, record) },
      });
    } else if (saveFact(store, factId) === 'saved') {
      store.services.haptics.play('medium');
      store.services.screenReader.announce(t('fact.saved'));
      // Hides a pending Undo, which could otherwise exceed the free limit.
      showToast(null);
    } else {
      router.navigate({ pathname: '/paywall', params: { reason: 'saves' } });
    }
  }

  return { isSaved: record !== undefined, toggleSave };
}
