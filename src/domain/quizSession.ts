import {
  type Choice,
  CHOICES,
  type DayRecord,
  type DayRecords,
  isAnswered,
  type QuizItem,
} from './dayRecord';
import { type FactQuestion, type FactSources, findFact, isQuizFact, type QuizFact } from './fact';
import {
  countNextQuizItems,
  createEligibilityPredicate,
  QUIZ_LENGTH,
  type ReviewState,
  selectQuizFactIds,
} from './quizSelection';
import { type RandomGenerator, sampleValues } from './random';

export interface QuizQuestion extends QuizItem {
  readonly fact: QuizFact;
}

/** `repeatable` means that today's quiz is finished and more items are eligible. */
type QuizStatus = 'unavailable' | 'available' | 'unfinished' | 'repeatable' | 'finished';

interface QuizSessionState extends ReviewState {
  readonly days: DayRecords;
}

export function createQuizItems(factIds: readonly string[], random: RandomGenerator): QuizItem[] {
  return factIds.map((factId) => ({
    factId,
    choiceOrder: sampleValues(CHOICES, CHOICES.length, random),
    selectedChoice: null,
  }));
}

/** Joins `items` to their facts, without those deleted, retired or left with no question. */
export function getQuizQuestions(sources: FactSources, items: readonly QuizItem[]): QuizQuestion[] {
  return items.flatMap((item) => {
    const fact = findFact(sources, item.factId);
    return isQuizFact(fact) ? [{ ...item, fact }] : [];
  });
}

export function getChoiceText(fact: FactQuestion, choice: Choice): string {
  return [fact.answer, ...fact.distractors][choice] ?? '';
}

/**
 * Today's last session, if it has an unanswered item that is still eligible. After travel west, an
 * item can have been graded on the later date.
 */
export function findUnfinishedSession(state: QuizSessionState): QuizItem[] | undefined {
  const session = state.days.get(state.today)?.quizSessions.at(-1) ?? [];
  const isEligible = createEligibilityPredicate(state);
  const hasPendingItem = session.some((item) => {
    const reviewItem = state.reviewItems.get(item.factId);
    return !isAnswered(item) && reviewItem !== undefined && isEligible(reviewItem);
  });
  return hasPendingItem ? session : undefined;
}

export function getQuizStatus(state: QuizSessionState): QuizStatus {
  if (findUnfinishedSession(state)) return 'unfinished';
  const sessions = state.days.get(state.today)?.quizSessions ?? [];
  const answerCount = sessions.flat().filter(isAnswered).length;
  if (countNextQuizItems(state) === 0) return answerCount > 0 ? 'finished' : 'unavailable';
  return answerCount >= QUIZ_LENGTH ? 'repeatable' : 'available';
}

/** The unfinished session or a new one, topped up with eligible items. Empty if there are none. */
export function getNextSession(state: QuizSessionState, random: RandomGenerator): QuizItem[] {
  const storedItems = findUnfinishedSession(state) ?? [];
  if (storedItems.length === QUIZ_LENGTH) return storedItems;
  const newFactIds = selectQuizFactIds(state).filter(
    (factId) => !storedItems.some((item) => item.factId === factId),
  );
  return [...storedItems, ...createQuizItems(newFactIds, random)].slice(0, QUIZ_LENGTH);
}

/** Sets `selectedChoice` on the item for `factId`. The first answer stands. */
export function selectChoice(
  items: readonly QuizItem[],
  factId: string,
  choice: Choice,
): QuizItem[] {
  return items.map((item) =>
    item.factId === factId && !isAnswered(item) ? { ...item, selectedChoice: choice } : item,
  );
}

/** A question shown before midnight and answered after it starts a session on the new `day`. */
export function recordAnswer(
  day: DayRecord,
  { factId, choiceOrder }: QuizItem,
  choice: Choice,
): DayRecord {
  const session = day.quizSessions.at(-1);
  const quizSessions = session?.some((item) => item.factId === factId)
    ? [...day.quizSessions.slice(0, -1), selectChoice(session, factId, choice)]
    : [...day.quizSessions, [{ factId, choiceOrder, selectedChoice: choice }]];
  return { ...day, quizSessions };
}
