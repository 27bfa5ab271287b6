import { pickDailyFactIds } from '../src/domain/dailyPick';
import {
  CORRECT_CHOICE,
  type DayRecord,
  type DayRecords,
  isAnsweredCorrectly,
  type QuizItem,
  type ReadEvent,
} from '../src/domain/dayRecord';
import type { Catalogue } from '../src/domain/fact';
import { addLocalDays, type LocalDate } from '../src/domain/localDate';
import { selectQuizFactIds } from '../src/domain/quizSelection';
import { createQuizItems } from '../src/domain/quizSession';
import type { RandomGenerator } from '../src/domain/random';
import { createReviewItems, gradeReviewItem, type ReviewItem } from '../src/domain/review';
import { createDefaultTopics } from '../src/domain/topics';

const ANSWER_ACCURACY = 0.8;

interface UsageOptions {
  readonly catalogue: Catalogue;
  readonly lastDate: LocalDate;
  readonly dayCount: number;
  readonly random: RandomGenerator;
}

/** The records of a user who read the daily set and took the quiz on each of `dayCount` days. */
export function generateDays({ catalogue, lastDate, dayCount, random }: UsageOptions): DayRecords {
  const days = new Map<LocalDate, DayRecord>();
  const readFactIds = new Set<string>();
  const reviewItems = new Map<string, ReviewItem>();
  const state = {
    catalogue,
    userFacts: new Map(),
    topics: createDefaultTopics(),
    readFactIds,
    reviewItems,
  };

  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = addLocalDays(lastDate, -daysAgo);
    const readAt = `${date}T09:00:00.000Z`;
    const factIds = pickDailyFactIds(state, random);
    const readEvents = factIds.map((factId): ReadEvent => ({ factId, readAt, via: 'daily' }));
    factIds.forEach((factId) => readFactIds.add(factId));
    createReviewItems(readEvents, date).forEach((item) => reviewItems.set(item.factId, item));

    const session = createQuizItems(selectQuizFactIds({ ...state, today: date }), random).map(
      (item): QuizItem => ({
        ...item,
        selectedChoice: random() < ANSWER_ACCURACY ? CORRECT_CHOICE : 1,
      }),
    );
    for (const answer of session) {
      const item = reviewItems.get(answer.factId);
      if (item) {
        reviewItems.set(item.factId, gradeReviewItem(item, isAnsweredCorrectly(answer), date));
      }
    }

    const dailySet = { factIds, drawnAt: readAt, completed: true };
    days.set(date, { date, dailySet, readEvents, quizSessions: [session] });
  }
  return days;
}
