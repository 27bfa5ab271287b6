import { type DayRecords, type ReadEvent, sortDays } from './dayRecord';
import { type AnyFact, type FactSources, findFact } from './fact';
import type { LocalDate } from './localDate';
import { createMatcher } from './search';

/** A date heads the facts that follow it. The list is flat, as a virtualized list needs it. */
export type HistoryRow = LocalDate | AnyFact;

/** Every read fact under its stored date, most recent first. */
export function groupHistory(sources: FactSources, days: DayRecords): HistoryRow[] {
  const rows: HistoryRow[] = [];
  const addFact = ({ factId }: ReadEvent): void => {
    const fact = findFact(sources, factId);
    if (fact) rows.push(fact);
  };
  sortDays(days).forEach(({ date, readEvents }) => {
    const previousRowCount = rows.length;
    readEvents.forEach(addFact);
    if (rows.length > previousRowCount) rows.push(date);
  });
  return rows.reverse();
}

/** The facts that match `terms`, with the dates that have a match. */
export function searchHistory(
  rows: readonly HistoryRow[],
  terms: readonly string[],
): readonly HistoryRow[] {
  if (terms.length === 0) return rows;
  const isMatch = createMatcher(terms);
  const matches: HistoryRow[] = [];
  let pendingDate: LocalDate | null = null;
  rows.forEach((row) => {
    if (typeof row === 'string') {
      pendingDate = row;
    } else if (isMatch(row)) {
      if (pendingDate) matches.push(pendingDate);
      pendingDate = null;
      matches.push(row);
    }
  });
  return matches;
}
