import { isAnswered } from '../../domain/dayRecord';
import { countNextQuizItems, QUIZ_LENGTH } from '../../domain/quizSelection';
import { findUnfinishedSession } from '../../domain/quizSession';
import type { AppState } from '../../store/appState';
import { useAppState } from '../../store/StoreContext';

/** `repeatable` means that today's quiz is finished and more items are eligible. */
type QuizStatus = 'unavailable' | 'available' | 'unfinished' | 'repeatable' | 'finished';

function getQuizStatus(state: AppState): QuizStatus {
  if (findUnfinishedSession(state)) return 'unfinished';
  const sessions = state.days.get(state.today)?.quizSessions ?? [];
  const answerCount = sessions.flat().filter(isAnswered).length;
  if (countNextQuizItems(state) === 0) return answerCount > 0 ? 'finished' : 'unavailable';
  return answerCount >= QUIZ_LENGTH ? 'repeatable' : 'available';
}

export function useQuizStatus(): QuizStatus {
  return useAppState(getQuizStatus);
}
