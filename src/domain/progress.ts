import type { ReadingState } from './dailySet';
import {
  collectReadFactIds,
  type DayRecords,
  isAnswered,
  isAnsweredCorrectly,
  isDayCompleted,
  type QuizItem,
} from './dayRecord';
import { type Catalogue, findFact, findFacts, isQuizFact } from './fact';
import { addLocalDays, getWeekdayIndex, type LocalDate } from './localDate';
import type { ReviewState } from './quizSelection';
import { MASTERED_BOX } from './review';
import { mapTopics, type TopicId } from './topics';
import type { UserData } from './userData';

const DAYS_PER_WEEK = 7;
const HEATMAP_WEEK_COUNT = 16;

export interface ProgressTotals {
  readonly readCount: number;
  /** 0 to 1; null before the first answer. */
  readonly quizAccuracy: number | null;
  readonly masteredCount: number;
  readonly progressByTopic: ProgressByTopic;
}

interface UserDataSummary {
  readonly completedDayCount: number;
  readonly readCount: number;
  readonly savedCount: number;
  readonly userFactCount: number;
}

interface TopicProgress {
  readonly readCount: number;
  readonly factCount: number;
}

export type ProgressByTopic = Readonly<Record<TopicId, TopicProgress>>;

export type ActivityLevel = 'none' | 'partial' | 'completed';

interface DayActivity {
  readonly date: LocalDate;
  readonly level: ActivityLevel;
}

function computeQuizAccuracy(days: DayRecords): number | null {
  let answerCount = 0;
  let correctCount = 0;
  const countAnswer = (item: QuizItem): void => {
    if (isAnswered(item)) answerCount += 1;
    if (isAnsweredCorrectly(item)) correctCount += 1;
  };
  days.forEach((day) => day.quizSessions.forEach((session) => session.forEach(countAnswer)));
  return answerCount > 0 ? correctCount / answerCount : null;
}

export function computeProgressTotals(state: ReadingState & ReviewState): ProgressTotals {
  const masteredItems = [...state.reviewItems.values()].filter(
    (item) => item.box >= MASTERED_BOX && isQuizFact(findFact(state, item.factId)),
  );
  const progressByTopic = computeProgressByTopic(state);
  const activeReadCount = Object.values(progressByTopic).reduce(
    (sum, topic) => sum + topic.readCount,
    0,
  );
  const otherFactIds = [...state.catalogue.retiredFactIds, ...state.userFacts.keys()];
  return {
    progressByTopic,
    readCount: activeReadCount + otherFactIds.filter((id) => state.readFactIds.has(id)).length,
    quizAccuracy: computeQuizAccuracy(state.days),
    masteredCount: masteredItems.length,
  };
}

export function summarizeUserData(
  { days, saved, userFacts }: Pick<UserData, 'days' | 'saved' | 'userFacts'>,
  catalogue: Catalogue,
): UserDataSummary {
  const sources = { catalogue, userFacts };
  return {
    completedDayCount: [...days.values()].filter((day) => day.dailySet?.completed).length,
    readCount: findFacts(sources, [...collectReadFactIds(days)]).length,
    savedCount: findFacts(sources, [...saved.keys()]).length,
    userFactCount: userFacts.size,
  };
}

export function computeProgressByTopic({ catalogue, readFactIds }: ReadingState): ProgressByTopic {
  return mapTopics((topicId) => {
    const facts = catalogue.activeFactsByTopic[topicId];
    const readCount = facts.filter((fact) => readFactIds.has(fact.id)).length;
    return { readCount, factCount: facts.length };
  });
}

function getActivityLevel(days: DayRecords, date: LocalDate): ActivityLevel {
  if (isDayCompleted(days, date)) return 'completed';
  const day = days.get(date);
  const hasActivity =
    day && (day.readEvents.length > 0 || day.quizSessions.flat().some(isAnswered));
  return hasActivity ? 'partial' : 'none';
}

function getWeekActivity(days: DayRecords, firstDate: LocalDate): DayActivity[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addLocalDays(firstDate, dayIndex);
    return { date, level: getActivityLevel(days, date) };
  });
}

/** The seven days that end with `today`. */
export function getRecentActivity(days: DayRecords, today: LocalDate): DayActivity[] {
  return getWeekActivity(days, addLocalDays(today, 1 - DAYS_PER_WEEK));
}

/** Sixteen calendar weeks, oldest first, ending with `today`. `firstWeekdayIndex` 0 is Sunday. */
export function buildHeatmap(
  days: DayRecords,
  today: LocalDate,
  firstWeekdayIndex: number,
): DayActivity[][] {
  const daysIntoWeek = (getWeekdayIndex(today) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: HEATMAP_WEEK_COUNT }, (_, weekIndex) => {
    const weeksAgo = HEATMAP_WEEK_COUNT - 1 - weekIndex;
    const firstDate = addLocalDays(today, -daysIntoWeek - weeksAgo * DAYS_PER_WEEK);
    return getWeekActivity(days, firstDate).filter((day) => day.date <= today);
  });
}
