import { withEntry } from '../../domain/collections';
import { type Choice, CORRECT_CHOICE, getDayRecord, type QuizItem } from '../../domain/dayRecord';
import { createEligibilityPredicate } from '../../domain/quizSelection';
import { findUnfinishedSession, recordAnswer } from '../../domain/quizSession';
import { gradeReviewItem } from '../../domain/review';
import type { AppStore } from '../appStore';
import { commitDay } from './day';

/** Stores `session` from `getNextSession`, in place of the unfinished session that it extends. */
export function startQuiz(store: AppStore, session: QuizItem[]): void {
  const state = store.getState();
  const unfinishedSession = findUnfinishedSession(state) ?? [];
  if (session.length === unfinishedSession.length) return;
  const day = getDayRecord(state.days, state.today);
  const otherSessions = day.quizSessions.filter((other) => other !== unfinishedSession);
  commitDay(store, { ...day, quizSessions: [...otherSessions, session] });
}

/** Stores the answer and reschedules the fact. A second answer on the same day has no effect. */
export function answerQuizItem(store: AppStore, item: QuizItem, choice: Choice): void {
  const state = store.getState();
  const reviewItem = state.reviewItems.get(item.factId);
  const isEligible = createEligibilityPredicate(state);
  if (!reviewItem || !isEligible(reviewItem)) return;

  const gradedItem = gradeReviewItem(reviewItem, choice === CORRECT_CHOICE, state.today);
  commitDay(store, recordAnswer(getDayRecord(state.days, state.today), item, choice), {
    reviewItems: withEntry(state.reviewItems, item.factId, gradedItem),
  });
}
