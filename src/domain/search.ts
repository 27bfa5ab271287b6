import { type AnyFact, isUserFact } from './fact';
import { foldText } from './text';

/** The search index. Facts are immutable, so an edited user fact is a new key. */
const searchTextByFact = new WeakMap<AnyFact, string>();

function indexFact(fact: AnyFact): string {
  const publisher = isUserFact(fact) ? '' : fact.publisher;
  const searchText = foldText(`${fact.text}\n${publisher}\n${fact.sourceTitle ?? ''}`);
  searchTextByFact.set(fact, searchText);
  return searchText;
}

/** Indexes `facts` ahead of the first keystroke. A search indexes any other fact on demand. */
export function buildSearchIndex(facts: readonly AnyFact[]): void {
  facts.filter((fact) => !searchTextByFact.has(fact)).forEach(indexFact);
}

/** Splits `query` into folded, literal terms. The longest, which excludes most facts, is first. */
export function parseQuery(query: string): string[] {
  const terms = foldText(query).split(/\s+/);
  return [...new Set(terms)]
    .filter((term) => term !== '')
    .sort((first, second) => second.length - first.length);
}

/** The facts that hold every term in their text, publisher or source title. */
export function searchFacts<F extends AnyFact>(
  facts: readonly F[],
  terms: readonly string[],
): readonly F[] {
  let matches = facts;
  for (const term of terms) {
    matches = matches.filter((fact) =>
      (searchTextByFact.get(fact) ?? indexFact(fact)).includes(term),
    );
  }
  return matches;
}
