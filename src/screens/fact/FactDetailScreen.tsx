import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { type AnyFact, findFact, isUserFact } from '../../domain/fact';
import { isReadAheadFact } from '../../domain/readAhead';
import { goBack, openEditor } from '../../hooks/navigation';
import { readFact } from '../../store/actions/day';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { ProGate } from '../paywall/ProGate';
import { NotFoundScreen } from '../recovery/NotFoundScreen';
import { FactReader } from './FactReader';
import { useOpenSource } from './useOpenSource';

function FactDetail({ fact }: { readonly fact: AnyFact }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const openSource = useOpenSource();
  const mainButton: ButtonProps = isUserFact(fact)
    ? { label: t('fact.edit'), endIcon: 'pencil', onPress: () => openEditor(fact.id) }
    : { label: t('fact.source'), endIcon: 'arrowOut', onPress: () => openSource(fact.sourceUrl) };

  useEffect(() => {
    if (isReadAheadFact(store.getState(), fact)) readFact(store, fact.id, 'explore');
  }, [fact, store]);

  return (
    <Screen>
      <NavigationHeader title={t('fact.title')} onBack={goBack} />
      <FactReader facts={[fact]} index={0} mainButton={mainButton} />
    </Screen>
  );
}

export function FactDetailScreen(): ReactNode {
  const { factId } = useLocalSearchParams<{ factId: string }>();
  const fact = useAppState((state) => findFact(state, factId));
  const isProOnly = useAppState(
    (state) => fact !== undefined && isReadAheadFact(state, fact) && !state.saved.has(factId),
  );
  if (!fact) return <NotFoundScreen />;
  return (
    <ProGate reason="explore" isRequired={isProOnly}>
      <FactDetail fact={fact} />
    </ProGate>
  );
}
