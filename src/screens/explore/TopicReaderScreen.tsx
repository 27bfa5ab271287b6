import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import type { Fact } from '../../domain/fact';
import { sampleValues } from '../../domain/random';
import { filterReadAheadFacts } from '../../domain/readAhead';
import type { TopicId } from '../../domain/topics';
import { goBack } from '../../hooks/navigation';
import { readFact } from '../../store/actions/day';
import type { AppStore } from '../../store/appStore';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { FactReader } from '../fact/FactReader';
import { getNextButton } from '../fact/getNextButton';
import { TopicRoute } from './TopicRoute';

/** Shuffled, because neighbouring facts in a pack often share a subject. */
function drawUnreadFacts(store: AppStore, topicId: TopicId): Fact[] {
  const state = store.getState();
  const facts = filterReadAheadFacts(state, state.catalogue.activeFactsByTopic[topicId]);
  return sampleValues(facts, facts.length, store.services.random);
}

function TopicReader({ topicId }: { readonly topicId: TopicId }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const [facts] = useState(() => drawUnreadFacts(store, topicId));
  const [index, setIndex] = useState(0);
  const fact = facts[index];

  if (!fact) {
    return (
      <Page isTask title={t(`topics.${topicId}`)} onBack={goBack}>
        <EmptyState
          emoji={INTERFACE_EMOJI.partyPopper}
          title={t('explore.endTitle')}
          message={t('explore.endMessage')}
        >
          <Button
            label={t('practice.start')}
            onPress={() => router.replace(`/topic/${topicId}/practice`)}
          />
          <Button variant="plain" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      </Page>
    );
  }

  const showNextCard = (): void => {
    store.services.haptics.play('light');
    readFact(store, fact.id, 'explore');
    setIndex(index + 1);
  };
  const showPreviousCard = index > 0 ? () => setIndex(index - 1) : undefined;

  return (
    <Screen>
      <NavigationHeader
        isTask
        title={t('fact.position', { value: index + 1, total: facts.length })}
        onBack={goBack}
        action={
          showPreviousCard && (
            <IconButton icon="undo" label={t('fact.previous')} onPress={showPreviousCard} />
          )
        }
      />
      <FactReader
        facts={facts}
        index={index}
        mainButton={getNextButton(index === facts.length - 1, showNextCard, t)}
        onNext={showNextCard}
        onPrevious={showPreviousCard}
      />
    </Screen>
  );
}

export function TopicReaderScreen(): ReactNode {
  // A new date restarts the reader, so that it leaves out the new daily set.
  const today = useAppState((state) => state.today);
  return (
    <TopicRoute reason="explore">
      {(topicId) => <TopicReader key={today} topicId={topicId} />}
    </TopicRoute>
  );
}
