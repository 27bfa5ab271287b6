import * as v from 'valibot';

import { compareStrings } from './collections';
import { type AnyFact, type FactSources, findFacts } from './fact';
import { timestampSchema } from './localDate';

export const FREE_SAVE_LIMIT = 25;

export const savedSchema = v.object({ factId: v.string(), savedAt: timestampSchema });

export type Saved = Readonly<v.InferOutput<typeof savedSchema>>;

interface SavesState extends FactSources {
  readonly saved: ReadonlyMap<string, Saved>;
}

/** Most recently saved first. */
export function getSavedFacts(state: SavesState): AnyFact[] {
  const records = [...state.saved.values()].sort((first, second) =>
    compareStrings(first.savedAt, second.savedAt),
  );
  return findFacts(
    state,
    records.map((record) => record.factId),
  ).reverse();
}

/** A save with an unknown fact id does not count, because the user cannot see or remove it. */
export function canAddSave(state: SavesState, isPro: boolean): boolean {
  return isPro || getSavedFacts(state).length < FREE_SAVE_LIMIT;
}
