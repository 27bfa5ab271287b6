import * as v from 'valibot';

import { indexBy } from './collections';
import { type DayRecords, dayRecordSchema } from './dayRecord';
import { type FlagReport, flagReportSchema } from './flags';
import { type Saved, savedSchema } from './saves';
import { createDefaultSettings, type Settings, settingsSchema } from './settings';
import { createDefaultTopics, type Topics, topicsSchema } from './topics';
import { type UserFact, userFactSchema } from './userFact';

export const serializedUserDataSchema = v.object({
  settings: settingsSchema,
  topics: topicsSchema,
  days: v.array(dayRecordSchema),
  saved: v.array(savedSchema),
  userFacts: v.array(userFactSchema),
  flags: v.array(flagReportSchema),
});

/** The JSON form of `UserData`, shared by storage and the backup file. */
export type SerializedUserData = v.InferOutput<typeof serializedUserDataSchema>;

/** Everything that the user creates. Each map iterates in insertion order. */
export interface UserData {
  readonly settings: Settings;
  readonly topics: Topics;
  readonly days: DayRecords;
  /** By fact id. */
  readonly saved: ReadonlyMap<string, Saved>;
  readonly userFacts: ReadonlyMap<string, UserFact>;
  readonly flags: ReadonlyMap<string, FlagReport>;
}

export function createDefaultUserData(languageCodes: readonly (string | null)[]): UserData {
  return {
    settings: createDefaultSettings(languageCodes),
    topics: createDefaultTopics(),
    days: new Map(),
    saved: new Map(),
    userFacts: new Map(),
    flags: new Map(),
  };
}

export function serializeUserData(data: UserData): SerializedUserData {
  return {
    settings: data.settings,
    topics: data.topics,
    days: [...data.days.values()],
    saved: [...data.saved.values()],
    userFacts: [...data.userFacts.values()],
    flags: [...data.flags.values()],
  };
}

export function deserializeUserData(data: SerializedUserData): UserData {
  return {
    settings: data.settings,
    topics: data.topics,
    days: indexBy(data.days, (day) => day.date),
    saved: indexBy(data.saved, (saved) => saved.factId),
    userFacts: indexBy(data.userFacts, (fact) => fact.id),
    flags: indexBy(data.flags, (report) => report.id),
  };
}
