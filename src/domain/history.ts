import { type DayRecords, sortDays } from './dayRecord';
import { type AnyFact, type FactSources, findFact } from './fact';
import type { LocalDate } from './localDate';
import { createMatcher } from './search';

export interface HistoryGroup {
  readonly date: LocalDate;
  readonly facts: readonly AnyFact[];
}

/** Every read fact under its stored date, most recent first. */
export function groupHistory(sources: FactSources, days: DayRecords): HistoryGroup[] {
  const groups: HistoryGroup[] = [];
  sortDays(days).forEach(({ date, readEvents }) => {
    // One loop: map, filter and reverse take over a frame after ten years of use.
    const facts: AnyFact[] = [];
    for (let index = readEvents.length - 1; index >= 0; index -= 1) {
      const event = readEvents[index];
      const fact = event && findFact(sources, event.factId);
      if (fact) facts.push(fact);
    }
    if (facts.length > 0) groups.push({ date, facts });
  });
  return groups.reverse();
}

/** The facts that match `terms` as one flat list, in which each group precedes its matches. */
export function searchHistory(
  groups: readonly HistoryGroup[],
  terms: readonly string[],
): (HistoryGroup | AnyFact)[] {
  const isMatch = createMatcher(terms);
  const rows: (HistoryGroup | AnyFact)[] = [];
  groups.forEach((group) => {
    const matches = group.facts.filter(isMatch);
    if (matches.length > 0) rows.push(group, ...matches);
  });
  return rows;
}
