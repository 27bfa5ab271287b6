import {
  type DayRecords,
  getElapsedDays,
  isAnswered,
  isAnsweredCorrectly,
  type ReadEvent,
} from './dayRecord';
import { addLocalDays, type LocalDate } from './localDate';

const INTERVAL_DAYS_BY_BOX = [1, 3, 7, 21, 60, 120] as const;
const MAX_BOX = 5;
export const MASTERED_BOX = 3;

type ReviewBox = 0 | 1 | 2 | 3 | 4 | 5;

export interface ReviewItem {
  readonly factId: string;
  readonly box: ReviewBox;
  readonly dueDate: LocalDate;
  readonly lastResult: 'correct' | 'wrong' | 'none';
}

/** By fact id, in the order in which the facts were read. */
export type ReviewItems = ReadonlyMap<string, ReviewItem>;

/** The items that `events` add to the schedule. A fact read in a practice quiz adds none. */
export function createReviewItems(events: readonly ReadEvent[], readDate: LocalDate): ReviewItem[] {
  const dueDate = addLocalDays(readDate, INTERVAL_DAYS_BY_BOX[0]);
  return events
    .filter((event) => event.via !== 'practice')
    .map((event) => ({ factId: event.factId, box: 0, dueDate, lastResult: 'none' }));
}

export function gradeReviewItem(
  item: ReviewItem,
  isCorrect: boolean,
  answerDate: LocalDate,
): ReviewItem {
  const box = isCorrect ? (Math.min(item.box + 1, MAX_BOX) as ReviewBox) : 0;
  const dueDate = addLocalDays(answerDate, INTERVAL_DAYS_BY_BOX[box]);
  return { factId: item.factId, box, dueDate, lastResult: isCorrect ? 'correct' : 'wrong' };
}

/** Replays the stored read events and quiz answers in date order. */
export function buildReviewItems(days: DayRecords, today: LocalDate): ReviewItems {
  const items = new Map<string, ReviewItem>();
  for (const { date, readEvents, quizSessions } of getElapsedDays(days, today)) {
    createReviewItems(readEvents, date).forEach((item) => items.set(item.factId, item));
    for (const quizItem of quizSessions.flat()) {
      const item = items.get(quizItem.factId);
      if (item && isAnswered(quizItem)) {
        items.set(item.factId, gradeReviewItem(item, isAnsweredCorrectly(quizItem), date));
      }
    }
  }
  return items;
}
