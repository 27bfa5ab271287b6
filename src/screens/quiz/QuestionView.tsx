import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FactText } from '../../components/FactText';
import { Gradient } from '../../components/Gradient';
import { useIsCompact } from '../../components/layout';
import { ScreenBody } from '../../components/Screen';
import { TapGuard } from '../../components/TapGuard';
import { useFactLanguage } from '../../components/useFactLanguage';
import { useScreenReaderFocus } from '../../components/useScreenReaderFocus';
import {
  type Choice,
  CORRECT_CHOICE,
  isAnswered,
  isAnsweredCorrectly,
} from '../../domain/dayRecord';
import { getChoiceText, type QuizQuestion } from '../../domain/quizSession';
import { TOPIC_GRADIENTS } from '../../theme/gradients';
import { RADII, SPACING } from '../../theme/tokens';
import { type AnswerResult, QuizChoice } from './QuizChoice';
import { QuizFeedback } from './QuizFeedback';

function getChoiceResult(question: QuizQuestion, choice: Choice): AnswerResult | undefined {
  if (isAnswered(question) && choice === CORRECT_CHOICE) return 'correct';
  return choice === question.selectedChoice ? 'wrong' : undefined;
}

interface QuestionViewProps {
  readonly question: QuizQuestion;
  readonly wrongAnswerMessage: string;
  readonly onSelect: (choice: Choice) => void;
}

/** The illustration appears only in the feedback, because it can give the answer away. */
export function QuestionView({
  question,
  wrongAnswerMessage,
  onSelect,
}: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const { fact } = question;
  const isCompact = useIsCompact();
  const factLanguage = useFactLanguage(fact);
  const scrollRef = useRef<ScrollView>(null);
  const questionRef = useScreenReaderFocus(fact.id);

  function revealFeedback({ nativeEvent }: LayoutChangeEvent): void {
    if (isAnswered(question)) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <ScreenBody ref={scrollRef}>
      <Gradient colors={TOPIC_GRADIENTS[fact.topicId]} style={styles.card}>
        <Chip label={t(`topics.${fact.topicId}`)} />
        <FactText
          ref={questionRef}
          accessibilityLanguage={factLanguage}
          role="heading"
          text={fact.question}
          variant={isCompact ? 'compactFact' : 'longFact'}
          color="onGradient"
          isCentered
          style={styles.question}
        />
      </Gradient>
      <TapGuard style={styles.choices}>
        {question.choiceOrder.map((choice, index) => (
          <QuizChoice
            key={choice}
            index={index}
            language={factLanguage}
            text={getChoiceText(fact, choice)}
            result={getChoiceResult(question, choice)}
            isSelected={choice === question.selectedChoice}
            isDisabled={isAnswered(question)}
            onPress={() => onSelect(choice)}
          />
        ))}
      </TapGuard>
      {/* The key remounts the view after the answer, so that `onLayout` is called again. */}
      <View
        key={question.selectedChoice}
        style={!isCompact && styles.feedbackArea}
        onLayout={revealFeedback}
      >
        {isAnswered(question) && (
          <QuizFeedback
            fact={fact}
            isCorrect={isAnsweredCorrectly(question)}
            wrongAnswerMessage={wrongAnswerMessage}
          />
        )}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  question: { alignSelf: 'stretch' },
  choices: { gap: SPACING.sm },
  // Reserved, so that the choices do not move when the feedback appears.
  feedbackArea: { minHeight: 176 },
});
