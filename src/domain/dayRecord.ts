import * as v from 'valibot';

import { compareStrings } from './collections';
import { addLocalDays, type LocalDate, localDateSchema, timestampSchema } from './localDate';

/** Choice 0 is a fact's answer; choices 1 to 3 are its distractors. */
export const CHOICES = [0, 1, 2, 3] as const;
export const CORRECT_CHOICE = 0;

function isChoiceOrder(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length === CHOICES.length &&
    CHOICES.every((choice) => value.includes(choice))
  );
}

const dailySetSchema = v.object({
  factIds: v.array(v.string()),
  drawnAt: timestampSchema,
  completed: v.boolean(),
});

const readEventSchema = v.object({
  factId: v.string(),
  readAt: timestampSchema,
  via: v.picklist(['daily', 'explore', 'practice']),
});

const quizItemSchema = v.object({
  factId: v.string(),
  choiceOrder: v.custom<Choice[]>(isChoiceOrder, 'Expected each choice exactly once'),
  selectedChoice: v.nullable(v.picklist(CHOICES)),
});

/** Everything that happened on one local date. Streak and review items are derived from it. */
export const dayRecordSchema = v.object({
  date: localDateSchema,
  dailySet: v.nullable(dailySetSchema),
  readEvents: v.array(readEventSchema),
  quizSessions: v.array(v.array(quizItemSchema)),
});

export type Choice = (typeof CHOICES)[number];
export type DailySet = Readonly<v.InferOutput<typeof dailySetSchema>>;
export type ReadEvent = Readonly<v.InferOutput<typeof readEventSchema>>;
export type QuizItem = Readonly<v.InferOutput<typeof quizItemSchema>>;
export type DayRecord = Readonly<v.InferOutput<typeof dayRecordSchema>>;
export type DayRecords = ReadonlyMap<LocalDate, DayRecord>;

export function getDayRecord(days: DayRecords, date: LocalDate): DayRecord {
  return days.get(date) ?? { date, dailySet: null, readEvents: [], quizSessions: [] };
}

export function isDayCompleted(days: DayRecords, date: LocalDate): boolean {
  return days.get(date)?.dailySet?.completed ?? false;
}

export function isAnswered(item: QuizItem): boolean {
  return item.selectedChoice !== null;
}

export function isAnsweredCorrectly(item: QuizItem): boolean {
  return item.selectedChoice === CORRECT_CHOICE;
}

/** Oldest first. */
export function sortDays(days: DayRecords): DayRecord[] {
  return [...days.values()].sort((first, second) => compareStrings(first.date, second.date));
}

/**
 * The days up to tomorrow, oldest first. Travel west can leave a record dated tomorrow; any later
 * record comes from a wrong clock.
 */
export function getElapsedDays(days: DayRecords, today: LocalDate): DayRecord[] {
  const tomorrow = addLocalDays(today, 1);
  return sortDays(days).filter((day) => day.date <= tomorrow);
}

export function collectReadFactIds(days: DayRecords): ReadonlySet<string> {
  const factIds = new Set<string>();
  days.forEach((day) => day.readEvents.forEach((event) => factIds.add(event.factId)));
  return factIds;
}
