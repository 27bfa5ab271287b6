import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isAnsweredCorrectly } from '../../domain/dayRecord';
import type { QuizQuestion } from '../../domain/quizSession';
import { openFact } from '../../hooks/navigation';
import { SPACING } from '../../theme/tokens';
import { RESULT_STYLES } from './QuizChoice';
import { ScoreRing } from './ScoreRing';

function getScoreLevel(score: number, total: number): 'perfect' | 'high' | 'low' {
  if (score === total) return 'perfect';
  return score >= total / 2 ? 'high' : 'low';
}

function ResultIcon({ question }: { readonly question: QuizQuestion }): ReactNode {
  const { t } = useTranslation();
  const result = isAnsweredCorrectly(question) ? 'correct' : 'wrong';
  return (
    <View accessible role="img" aria-label={t(`quiz.resultLabels.${result}`)}>
      <Icon name={RESULT_STYLES[result].outlineIcon} color={RESULT_STYLES[result].color} />
    </View>
  );
}

interface QuizResultsProps {
  readonly questions: readonly QuizQuestion[];
  readonly message: string;
  readonly listTitle: string;
  readonly getCaption: (question: QuizQuestion) => string;
  /** The footer's buttons. */
  readonly children: ReactNode;
}

export function QuizResults({
  questions,
  message,
  listTitle,
  getCaption,
  children,
}: QuizResultsProps): ReactNode {
  const { t } = useTranslation();
  const score = questions.filter(isAnsweredCorrectly).length;
  useAnnouncement(t('quiz.score', { value: score, total: questions.length }));
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.summary}>
          <ScoreRing score={score} total={questions.length} />
          <Heading variant="headline" isCentered style={styles.heading}>
            {t(`quiz.headings.${getScoreLevel(score, questions.length)}`)}
          </Heading>
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        </View>
        <SectionLabel>{listTitle}</SectionLabel>
        {questions.map((question) => (
          <FactRow
            key={question.factId}
            fact={question.fact}
            caption={getCaption(question)}
            accessory={<ResultIcon question={question} />}
            onPress={() => openFact(question.factId)}
          />
        ))}
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 0.6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  heading: { marginTop: SPACING.md },
});
