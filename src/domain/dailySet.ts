import { millisecondsInMinute } from 'date-fns/constants';

import { pickDailyFactIds, type PoolState } from './dailyPick';
import {
  type DailySet,
  type DayRecord,
  type DayRecords,
  getDayRecord,
  type ReadEvent,
} from './dayRecord';
import { type AnyFact, type FactSources, findFacts, isRetired } from './fact';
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

/** Today's record with `event` appended. Reading the last unread card completes the day. */
export function recordReadEvent(state: ReadingState, event: ReadEvent): DayRecord {
  const day = getDayRecord(state.days, state.today);
  const { unread } = getDailyCards(state);
  const isLastCard = unread.length === 1 && unread[0]?.id === event.factId;
  const dailySet = day.dailySet && isLastCard ? { ...day.dailySet, completed: true } : day.dailySet;
  return { ...day, dailySet, readEvents: [...day.readEvents, event] };
}
