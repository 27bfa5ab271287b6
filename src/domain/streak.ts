import { type DayRecords, getElapsedDays } from './dayRecord';
import { getEpochDay, type LocalDate } from './localDate';

const STREAK_MILESTONES = [7, 30, 100, 365] as const;

type StreakMilestone = (typeof STREAK_MILESTONES)[number];

export interface Streak {
  readonly current: number;
  readonly best: number;
}

/** `current` is the run of completed dates that reaches yesterday or later, else 0. */
export function computeStreak(days: DayRecords, today: LocalDate): Streak {
  let runLength = 0;
  let best = 0;
  let lastEpochDay = -Infinity;
  for (const day of getElapsedDays(days, today)) {
    if (!day.dailySet?.completed) continue;
    const epochDay = getEpochDay(day.date);
    runLength = epochDay === lastEpochDay + 1 ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastEpochDay = epochDay;
  }
  return { current: lastEpochDay >= getEpochDay(today) - 1 ? runLength : 0, best };
}

export function findMilestone(streak: Streak): StreakMilestone | undefined {
  return STREAK_MILESTONES.find((milestone) => milestone === streak.current);
}
