import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Page } from '../../components/Page';
import { Screen, ScreenFooter } from '../../components/Screen';
import { type Choice, CORRECT_CHOICE, isAnswered, type QuizItem } from '../../domain/dayRecord';
import { getQuizQuestions, type QuizQuestion, selectChoice } from '../../domain/quizSession';
import { goBack, openToday } from '../../hooks/navigation';
import { useServices } from '../../services/ServicesContext';
import { useStateSlice } from '../../store/StoreContext';
import { QuestionView } from './QuestionView';
import { QuizProgress } from './QuizProgress';

interface QuizRunnerProps {
  readonly initialItems: readonly QuizItem[];
  readonly wrongAnswerMessage: string;
  readonly onAnswer: (item: QuizItem, choice: Choice) => void;
  readonly renderResults: (questions: readonly QuizQuestion[]) => ReactNode;
}

/** Asks each unanswered item in turn, for the daily quiz and for a practice quiz. */
export function QuizRunner({
  initialItems,
  wrongAnswerMessage,
  onAnswer,
  renderResults,
}: QuizRunnerProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [items, setItems] = useState(initialItems);
  const questions = getQuizQuestions(useStateSlice('catalogue', 'userFacts'), items);
  const [index, setIndex] = useState(() => questions.findIndex((item) => !isAnswered(item)));
  const question = questions[index];

  function answerQuestion(item: QuizItem, choice: Choice): void {
    haptics.play(choice === CORRECT_CHOICE ? 'success' : 'light');
    setItems((current) => selectChoice(current, item.factId, choice));
    onAnswer(item, choice);
  }

  if (questions.length === 0) {
    return (
      <Page isTask title={t('quiz.title')} onBack={goBack}>
        <EmptyState
          emoji={INTERFACE_EMOJI.seedling}
          title={t('quiz.emptyTitle')}
          message={t('quiz.emptyMessage')}
        >
          <Button label={t('common.backToToday')} onPress={openToday} />
        </EmptyState>
      </Page>
    );
  }
  if (!question) return renderResults(questions);

  return (
    <Screen>
      <NavigationHeader
        isTask
        title={t('quiz.position', { value: index + 1, total: questions.length })}
        onBack={goBack}
      />
      <QuizProgress items={questions} currentIndex={index} />
      <QuestionView
        key={question.factId}
        question={question}
        wrongAnswerMessage={wrongAnswerMessage}
        onSelect={(choice) => answerQuestion(question, choice)}
      />
      <ScreenFooter>
        <Button
          isDisabled={!isAnswered(question)}
          label={t('common.continue')}
          onPress={() => setIndex(index + 1)}
        />
      </ScreenFooter>
    </Screen>
  );
}
