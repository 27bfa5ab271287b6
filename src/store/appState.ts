import { getActiveDate } from '../domain/dailySet';
import { collectReadFactIds, type DayRecords } from '../domain/dayRecord';
import { createFreeEntitlement, type Entitlement } from '../domain/entitlement';
import type { Catalogue } from '../domain/fact';
import type { LocalDate } from '../domain/localDate';
import { buildReviewItems, type ReviewItems } from '../domain/review';
import { computeStreak, type Streak } from '../domain/streak';
import { createDefaultUserData, type UserData } from '../domain/userData';
import type { Clock, NotificationPermission, Services } from '../services/types';

export type LoadError = 'readFailed' | 'corrupt' | 'newerVersion';

/** Rebuilt from the day records at launch and on a date change, and updated by each action. */
interface DerivedState {
  readonly today: LocalDate;
  readonly readFactIds: ReadonlySet<string>;
  readonly reviewItems: ReviewItems;
  readonly streak: Streak;
}

export interface AppState extends UserData, DerivedState {
  readonly status: 'loading' | 'ready' | LoadError;
  readonly catalogue: Catalogue;
  readonly timeZone: string;
  readonly entitlement: Entitlement;
  readonly isPro: boolean;
  readonly isTrialEnding: boolean;
  /** The save that the free limit last refused. Gaining Pro completes it. */
  readonly pendingSaveFactId: string | null;
  /** Null until the system has answered. */
  readonly notificationPermission: NotificationPermission | null;
  readonly hasWriteError: boolean;
  readonly hasReminderError: boolean;
}

export function deriveState(days: DayRecords, clock: Clock): DerivedState {
  const today = getActiveDate(days, clock.getNow(), clock.getTimeZone());
  return {
    today,
    readFactIds: collectReadFactIds(days),
    reviewItems: buildReviewItems(days, today),
    streak: computeStreak(days, today),
  };
}

export function createInitialState({ clock, system }: Services, catalogue: Catalogue): AppState {
  const data = createDefaultUserData(system.getLanguageCodes());
  return {
    ...data,
    ...deriveState(data.days, clock),
    status: 'loading',
    catalogue,
    timeZone: clock.getTimeZone(),
    entitlement: createFreeEntitlement(clock.getNow()),
    isPro: false,
    isTrialEnding: false,
    pendingSaveFactId: null,
    notificationPermission: null,
    hasWriteError: false,
    hasReminderError: false,
  };
}
