import { millisecondsInMinute } from 'date-fns/constants';

import { pickDailyFactIds, type PoolState } from './dailyPick';
import type { DailySet, DayRecord, DayRecords } from './dayRecord';
import {
  type AnyFact,
  type Fact,
  type FactSources,
  findFacts,
  isRetired,
  isUserFact,
} from './fact';
import { addLocalDays, getLocalDate, type LocalDate } from './localDate';
import type { RandomGenerator } from './random';
import { getVisibleTopicIds } from './topics';

/** How long after its last activity an unfinished set still counts as being read. */
const READING_TIMEOUT_MS = 30 * millisecondsInMinute;

export interface ReadingState extends FactSources {
  readonly today: LocalDate;
  readonly days: DayRecords;
  readonly readFactIds: ReadonlySet<string>;
}

export interface DailyCards {
  readonly read: readonly AnyFact[];
  readonly unread: readonly AnyFact[];
}

function isSetInProgress({ dailySet, readEvents }: DayRecord, now: Date): boolean {
  if (!dailySet || dailySet.completed) return false;
  const lastReadAt = readEvents.findLast((event) => event.via === 'daily')?.readAt;
  return now.getTime() - Date.parse(lastReadAt ?? dailySet.drawnAt) < READING_TIMEOUT_MS;
}

/** The local date, except that a set being read across midnight keeps its own date active. */
export function getActiveDate(days: DayRecords, now: Date, timeZone: string): LocalDate {
  const date = getLocalDate(now, timeZone);
  const previousDay = days.get(addLocalDays(date, -1));
  return previousDay && !days.has(date) && isSetInProgress(previousDay, now)
    ? previousDay.date
    : date;
}

/** Today's cards. A deleted fact, or one retired before it was read, is left out. */
export function getDailyCards(state: ReadingState): DailyCards {
  const facts = findFacts(state, state.days.get(state.today)?.dailySet?.factIds ?? []);
  return {
    read: facts.filter((fact) => state.readFactIds.has(fact.id)),
    unread: facts.filter((fact) => !state.readFactIds.has(fact.id) && !isRetired(fact)),
  };
}

/**
 * Today's set as it should be stored: drawn if it has no cards, and completed once none is unread.
 * Returns the stored value itself if nothing changes.
 */
export function resolveDailySet(
  state: ReadingState & PoolState,
  now: Date,
  random: RandomGenerator,
): DailySet | null {
  const storedSet = state.days.get(state.today)?.dailySet ?? null;
  const wasCompleted = storedSet?.completed ?? false;
  const { read, unread } = getDailyCards(state);
  if (unread.length > 0) return storedSet;
  if (storedSet && read.length > 0) {
    return wasCompleted ? storedSet : { ...storedSet, completed: true };
  }
  if (getVisibleTopicIds(state.topics).length === 0) return storedSet;

  const factIds = pickDailyFactIds(state, random);
  const isPoolExhausted = factIds.length === 0;
  if (isPoolExhausted && wasCompleted) return storedSet;
  return { factIds, drawnAt: now.toISOString(), completed: wasCompleted || isPoolExhausted };
}

/** The `facts` that Pro can read ahead: unread, and not among today's cards. */
export function filterReadAheadFacts(state: ReadingState, facts: readonly Fact[]): Fact[] {
  const { readFactIds } = state;
  const dailyFactIds = state.days.get(state.today)?.dailySet?.factIds ?? [];
  return facts.filter((fact) => !readFactIds.has(fact.id) && !dailyFactIds.includes(fact.id));
}

export function isReadAheadFact(state: ReadingState, fact: AnyFact): boolean {
  return !isUserFact(fact) && filterReadAheadFacts(state, [fact]).length > 0;
}

/** What a search of the whole catalogue covers: every active fact but today's unread cards. */
export function getSearchableFacts(state: ReadingState): Fact[] {
  const { unread } = getDailyCards(state);
  return state.catalogue.activeFacts.filter((fact) => !unread.includes(fact));
}
