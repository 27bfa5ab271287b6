import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextSession } from '../../domain/quizSession';
import { answerQuizItem, startQuiz } from '../../store/actions/quiz';
import { useAppStore } from '../../store/StoreContext';
import { DailyQuizResults } from './DailyQuizResults';
import { QuizRunner } from './QuizRunner';

function DailyQuiz({ onRestart }: { readonly onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const [session] = useState(() => getNextSession(store.getState(), store.services.random));

  useEffect(() => startQuiz(store, session), [session, store]);

  return (
    <QuizRunner
      initialItems={session}
      wrongAnswerMessage={t('quiz.wrong')}
      onAnswer={(item, choice) => answerQuizItem(store, item, choice)}
      renderResults={(questions) => (
        <DailyQuizResults questions={questions} onRestart={onRestart} />
      )}
    />
  );
}

export function DailyQuizScreen(): ReactNode {
  const [sessionIndex, setSessionIndex] = useState(0);
  return <DailyQuiz key={sessionIndex} onRestart={() => setSessionIndex(sessionIndex + 1)} />;
}
