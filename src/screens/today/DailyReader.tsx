import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { useToast } from '../../components/overlay/ToastProvider';
import { ProgressDots } from '../../components/ProgressDots';
import { StepBar } from '../../components/StepBar';
import { Touchable } from '../../components/Touchable';
import type { DailyCards } from '../../domain/dailySet';
import { getQuizStatus } from '../../domain/quizSession';
import { readFact, refreshDate } from '../../store/actions/day';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';
import { FactReader } from '../fact/FactReader';
import { getNextButton } from '../fact/getNextButton';

function QuizShortcut(): ReactNode {
  const { t } = useTranslation();
  const status = useAppState(getQuizStatus);
  if (status === 'unavailable' || status === 'finished') return null;
  return (
    <Touchable
      label={t('quiz.title')}
      onPress={() => router.navigate('/quiz')}
      style={[layout.center, styles.shortcut]}
    >
      <Chip label={t('quiz.title')} fill="primaryTint" color="primary" />
    </Touchable>
  );
}

export function DailyReader({ cards }: { readonly cards: DailyCards }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  /** How many cards the user has gone back from the first unread one. */
  const [backOffset, setBackOffset] = useState(0);
  const facts = [...cards.read, ...cards.unread];
  const index = Math.max(0, cards.read.length - backOffset);
  const isLastCard = index === facts.length - 1;

  function finishSet(): void {
    const setDate = store.getState().today;
    refreshDate(store);
    if (store.getState().today !== setDate) {
      showToast({ message: t('today.finishedAfterMidnight') });
    }
  }

  function showNextCard(): void {
    store.services.haptics.play(isLastCard ? 'success' : 'light');
    if (index < cards.read.length) setBackOffset(cards.read.length - index - 1);
    else if (cards.unread[0]) readCard(cards.unread[0].id);
  }

  function readCard(factId: string): void {
    setBackOffset(0);
    readFact(store, factId, 'daily');
    if (isLastCard) finishSet();
  }

  const showPreviousCard = index > 0 ? () => setBackOffset(backOffset + 1) : undefined;
  return (
    <>
      <StepBar
        previousLabel={t('fact.previous')}
        onPrevious={showPreviousCard}
        action={<QuizShortcut />}
        style={styles.stepBar}
      >
        <ProgressDots
          label={t('fact.position', { value: index + 1, total: facts.length })}
          count={facts.length}
          currentIndex={index}
        />
      </StepBar>

      <FactReader
        facts={facts}
        index={index}
        mainButton={getNextButton(isLastCard, showNextCard, t)}
        onNext={showNextCard}
        onPrevious={showPreviousCard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepBar: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
  shortcut: { paddingHorizontal: SPACING.lg },
});
