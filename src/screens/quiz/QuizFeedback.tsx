import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFactEmoji } from '../../catalogue/getFactEmoji';
import { Card } from '../../components/Card';
import { FactText, Highlights } from '../../components/FactText';
import { getPublisherName } from '../../components/getPublisherName';
import { layout, useHasLargeText } from '../../components/layout';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFactLanguage } from '../../components/useFactLanguage';
import type { QuizFact } from '../../domain/fact';
import { highlightAnswer } from '../../domain/highlight';
import { SPACING } from '../../theme/tokens';

interface QuizFeedbackProps {
  readonly fact: QuizFact;
  readonly isCorrect: boolean;
  readonly wrongAnswerMessage: string;
}

export function QuizFeedback({
  fact,
  isCorrect,
  wrongAnswerMessage,
}: QuizFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const factLanguage = useFactLanguage(fact);
  const message = isCorrect ? t('quiz.correct') : wrongAnswerMessage;
  useAnnouncement(`${message} ${t('quiz.choiceLabels.correct', { choice: fact.answer })}`);
  return (
    <Card style={styles.card}>
      <Text variant="strong" color={isCorrect ? 'success' : 'error'}>
        {message}
      </Text>
      <View style={styles.fact}>
        {!hasLargeText && <Thumbnail topicId={fact.topicId} emoji={getFactEmoji(fact)} />}
        <View style={[layout.fill, styles.texts]}>
          <FactText text={fact.text} variant="note" accessibilityLanguage={factLanguage}>
            <Highlights segments={highlightAnswer(fact.text, fact.answer)} tone="success" />
          </FactText>
          <Text variant="footnote" color="secondaryText">
            {getPublisherName(fact, t)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  fact: { flexDirection: 'row', gap: SPACING.md },
  texts: { gap: SPACING.xs },
});
