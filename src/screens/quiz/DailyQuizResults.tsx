import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { isAnsweredCorrectly } from '../../domain/dayRecord';
import { addLocalDays } from '../../domain/localDate';
import { countNextQuizItems, QUIZ_LENGTH } from '../../domain/quizSelection';
import type { QuizQuestion } from '../../domain/quizSession';
import { openToday } from '../../hooks/navigation';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useAppState, useStateSlice } from '../../store/StoreContext';
import { QuizResults } from './QuizResults';

interface DailyQuizResultsProps {
  readonly questions: readonly QuizQuestion[];
  readonly onRestart: () => void;
}

export function DailyQuizResults({ questions, onRestart }: DailyQuizResultsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { reviewItems, today } = useStateSlice('reviewItems', 'today');
  const nextItemCount = useAppState(countNextQuizItems);
  const missCount = questions.filter((question) => !isAnsweredCorrectly(question)).length;

  // A correctly answered item can be asked after its due date, so its date is given as "From".
  function formatNextReview({ factId }: QuizQuestion): string {
    const dueDate = reviewItems.get(factId)?.dueDate ?? today;
    if (dueDate === addLocalDays(today, 1)) return t('common.tomorrow');
    return t('quiz.dueFrom', { date: formatDate(dueDate, 'weekday') });
  }

  return (
    <QuizResults
      questions={questions}
      message={missCount > 0 ? t('quiz.missed', { count: missCount }) : t('quiz.noneMissed')}
      listTitle={t('quiz.nextReviews')}
      getCaption={formatNextReview}
    >
      <Button label={t('common.backToToday')} onPress={openToday} />
      {nextItemCount > 0 && (
        <Button
          variant="plain"
          label={t(nextItemCount === QUIZ_LENGTH ? 'quiz.reviewThreeMore' : 'quiz.reviewRemaining')}
          onPress={onRestart}
        />
      )}
    </QuizResults>
  );
}
