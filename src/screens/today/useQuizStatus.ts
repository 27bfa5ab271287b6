import { countNextQuizItems } from '../../domain/quizSelection';
import { findUnfinishedSession } from '../../domain/quizSession';
import type { AppState } from '../../store/appState';
import { useAppState } from '../../store/StoreContext';

/** `repeatable` means that today's quiz is finished and more items are eligible. */
type QuizStatus = 'unavailable' | 'available' | 'unfinished' | 'repeatable' | 'finished';

function getQuizStatus(state: AppState): QuizStatus {
  if (findUnfinishedSession(state)) return 'unfinished';
  const hasEligibleItems = countNextQuizItems(state) > 0;
  if (state.days.get(state.today)?.quizSessions.length)
    return hasEligibleItems ? 'repeatable' : 'finished';
  return hasEligibleItems ? 'available' : 'unavailable';
}

export function useQuizStatus(): QuizStatus {
  return useAppState(getQuizStatus);
}
