import { type DayRecords, sortDays } from './dayRecord';
import { type AnyFact, type FactSources, findFact } from './fact';
import type { LocalDate } from './localDate';
import { searchFacts } from './search';

export interface HistoryGroup {
  readonly date: LocalDate;
  readonly facts: readonly AnyFact[];
}

/** Every read fact under its stored date, most recent first. */
export function groupHistory(sources: FactSources, days: DayRecords): HistoryGroup[] {
  return sortDays(days)
    .reverse()
    .map(({ date, readEvents }) => ({
      date,
      facts: readEvents
        .map((event) => findFact(sources, event.factId))
        .filter((fact) => fact !== undefined)
        .reverse(),
    }))
    .filter((group) => group.facts.length > 0);
}

/** The facts that match `terms` as one flat list, in which each group precedes its matches. */
export function searchHistory(
  groups: readonly HistoryGroup[],
  terms: readonly string[],
): (HistoryGroup | AnyFact)[] {
  const rows: (HistoryGroup | AnyFact)[] = [];
  groups.forEach((group) => {
    const matches = searchFacts(group.facts, terms);
    if (matches.length > 0) rows.push(group, ...matches);
  });
  return rows;
}
