import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { findFact } from '../../domain/fact';
import { goBack } from '../../hooks/navigation';
import { saveFact } from '../../store/actions/saves';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Paywall } from './Paywall';

/** `saveFactId` names a save that the free limit refused. A purchase completes it. */
export function PaywallScreen(): ReactNode {
  const store = useAppStore();
  const { saveFactId = '' } = useLocalSearchParams<{ saveFactId?: string }>();
  const factToSave = useAppState((state) => findFact(state, saveFactId));
  const isPro = useAppState((state) => state.isPro);

  useEffect(() => {
    if (isPro && factToSave) saveFact(store, factToSave.id);
  }, [factToSave, isPro, store]);

  return <Paywall reason={factToSave ? 'saves' : 'general'} onContinue={goBack} />;
}
