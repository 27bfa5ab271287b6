import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useHasLargeText, useIsCompact } from '../../components/layout';
import { ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getQuizStatus } from '../../domain/quizSession';
import { useAppState } from '../../store/StoreContext';

export function QuizFooter(): ReactNode {
  const { t } = useTranslation();
  const status = useAppState(getQuizStatus);
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  if (status === 'unavailable') return null;

  const hasButton = status !== 'finished';
  const hasSpaceForHint = !hasButton || !(isCompact || hasLargeText);
  return (
    <ScreenFooter>
      {hasSpaceForHint && (
        <Text variant="caption" color="secondaryText" isCentered>
          {t(`today.quizHints.${status}`)}
        </Text>
      )}
      {hasButton && (
        <Button
          variant={status === 'repeatable' ? 'secondary' : 'primary'}
          label={t(`today.quizButtons.${status}`)}
          onPress={() => router.navigate('/quiz')}
        />
      )}
    </ScreenFooter>
  );
}
