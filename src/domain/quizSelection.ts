import { compareStrings, takeMatching } from './collections';
import type { ReadingState } from './dailySet';
import { type FactSources, findFact, isQuizFact } from './fact';
import { addLocalDays, type LocalDate } from './localDate';
import { type RandomGenerator, sampleValues } from './random';
import { filterReadAheadFacts } from './readAhead';
import type { ReviewItem, ReviewItems } from './review';
import type { TopicId } from './topics';

export const QUIZ_LENGTH = 3;
const PRACTICE_QUIZ_LENGTH = 10;

export interface ReviewState extends FactSources {
  readonly today: LocalDate;
  readonly reviewItems: ReviewItems;
}

/**
 * An item is eligible if it is due, or was read today and never asked. Grading moves `dueDate` past
 * today, so an item is graded at most once a day.
 */
export function createEligibilityPredicate(state: ReviewState): (item: ReviewItem) => boolean {
  const tomorrow = addLocalDays(state.today, 1);
  return (item) =>
    item.dueDate <= (item.lastResult === 'none' ? tomorrow : state.today) &&
    isQuizFact(findFact(state, item.factId));
}

/** The length of the next quiz: 0 to `QUIZ_LENGTH`. */
export function countNextQuizItems(state: ReviewState): number {
  return takeMatching(state.reviewItems.values(), QUIZ_LENGTH, createEligibilityPredicate(state))
    .length;
}

function sortByDueDate(items: ReviewItem[]): ReviewItem[] {
  return items.sort((first, second) => compareStrings(first.dueDate, second.dueDate));
}

/**
 * Five facts enter review each day and three are asked, so due-date order alone would return a miss
 * months late. Misses therefore come first, then one new fact, then the backlog.
 */
export function selectQuizFactIds(state: ReviewState): string[] {
  const { today, userFacts } = state;
  const isEligible = createEligibilityPredicate(state);
  const takeEligible = (items: ReviewItem[]): ReviewItem[] =>
    takeMatching(items, QUIZ_LENGTH, isEligible);
  const isDue = (item: ReviewItem): boolean => item.dueDate <= today && isEligible(item);

  const itemsByResult: Record<ReviewItem['lastResult'], ReviewItem[]> = {
    wrong: [],
    correct: [],
    none: [],
  };
  state.reviewItems.forEach((item) => itemsByResult[item.lastResult].push(item));

  // Reading order is due-date order for these, and it ends with the facts read today.
  const unaskedItems = itemsByResult.none;
  const newItem =
    unaskedItems.find((item) => userFacts.has(item.factId) && isDue(item)) ??
    unaskedItems.findLast(isDue);

  const orderedItems = new Set([
    ...takeEligible(sortByDueDate(itemsByResult.wrong)),
    ...(newItem ? [newItem] : []),
    ...takeEligible(sortByDueDate(itemsByResult.correct)),
    ...takeEligible(unaskedItems),
  ]);
  return [...orderedItems].slice(0, QUIZ_LENGTH).map((item) => item.factId);
}

/** A random selection from one topic: read facts, then unread ones, then `askedFactIds`. */
export function selectPracticeFactIds(
  state: ReadingState,
  topicId: TopicId,
  random: RandomGenerator,
  askedFactIds: readonly string[] = [],
): string[] {
  const facts = state.catalogue.activeFactsByTopic[topicId];
  const readFacts = facts.filter((fact) => state.readFactIds.has(fact.id));
  return [
    readFacts.filter((fact) => !askedFactIds.includes(fact.id)),
    filterReadAheadFacts(state, facts),
    readFacts.filter((fact) => askedFactIds.includes(fact.id)),
  ]
    .flatMap((group) => sampleValues(group, PRACTICE_QUIZ_LENGTH, random))
    .slice(0, PRACTICE_QUIZ_LENGTH)
    .map((fact) => fact.id);
}
