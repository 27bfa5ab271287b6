import { getDailyCards, type ReadingState } from './dailySet';
import { type AnyFact, type Fact, isUserFact } from './fact';

/** The `facts` that Pro can read ahead: unread, and not among today's cards. */
export function filterReadAheadFacts(state: ReadingState, facts: readonly Fact[]): Fact[] {
  const { readFactIds } = state;
  const dailyFactIds = state.days.get(state.today)?.dailySet?.factIds ?? [];
  return facts.filter((fact) => !readFactIds.has(fact.id) && !dailyFactIds.includes(fact.id));
}

export function isReadAheadFact(state: ReadingState, fact: AnyFact): boolean {
  return !isUserFact(fact) && filterReadAheadFacts(state, [fact]).length > 0;
}

/** What a search of the whole catalogue covers: every active fact but today's unread cards. */
export function getSearchableFacts(state: ReadingState): Fact[] {
  const { unread } = getDailyCards(state);
  return state.catalogue.activeFacts.filter((fact) => !unread.includes(fact));
}
