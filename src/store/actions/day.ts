import { withEntry } from '../../domain/collections';
import { getActiveDate, recordReadEvent, resolveDailySet } from '../../domain/dailySet';
import {
  type DayRecord,
  getDayRecord,
  isDayCompleted,
  type ReadEvent,
} from '../../domain/dayRecord';
import { createReviewItems } from '../../domain/review';
import { computeStreak } from '../../domain/streak';
import { type AppState, deriveState } from '../appState';
import { type AppStore, persistRecord } from '../appStore';

/** Stores `day` together with the derived `changes` that follow from it. */
export function commitDay(
  store: AppStore,
  day: DayRecord,
  changes: Partial<Pick<AppState, 'readFactIds' | 'reviewItems'>> = {},
): void {
  const state = store.getState();
  const days = withEntry(state.days, day.date, day);
  const isNewlyCompleted = isDayCompleted(days, day.date) && !isDayCompleted(state.days, day.date);
  const streak = isNewlyCompleted ? computeStreak(days, state.today) : state.streak;
  store.setState({ ...changes, days, streak });
  persistRecord(store, 'days', day);
}

/** Draws today's set if it has no cards, and completes it if none is left to read. */
export function refreshDailySet(store: AppStore): void {
  const state = store.getState();
  if (!state.settings.onboarded) return;
  const day = getDayRecord(state.days, state.today);
  const dailySet = resolveDailySet(state, store.services.clock.getNow(), store.services.random);
  if (dailySet !== day.dailySet) commitDay(store, { ...day, dailySet });
}

/** Starts a new day if the clock's date is no longer the active one. */
export function refreshDate(store: AppStore): void {
  const { clock } = store.services;
  const { days, today } = store.getState();
  if (getActiveDate(days, clock.getNow(), clock.getTimeZone()) === today) return;
  store.setState(deriveState(days, clock));
  refreshDailySet(store);
}

/** Records the first reading of a fact. A later reading has no effect. */
export function readFact(store: AppStore, factId: string, via: ReadEvent['via']): void {
  const state = store.getState();
  if (state.readFactIds.has(factId)) return;

  const event = { factId, readAt: store.services.clock.getNow().toISOString(), via };
  const [reviewItem] = createReviewItems([event], state.today);

  commitDay(store, recordReadEvent(state, event), {
    readFactIds: new Set(state.readFactIds).add(factId),
    reviewItems: reviewItem ? withEntry(state.reviewItems, factId, reviewItem) : state.reviewItems,
  });
}
