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

/** Chains the tests once, whereas `terms.every` would allocate a closure for each text. */
function createTextMatcher([term, ...otherTerms]: readonly string[]): (text: string) => boolean {
  if (term === undefined) return () => true;
  const hasOtherTerms = createTextMatcher(otherTerms);
  return (text) => text.includes(term) && hasOtherTerms(text);
}

/** A test for the facts that hold every term in their text, publisher or source title. */
export function createMatcher(terms: readonly string[]): (fact: AnyFact) => boolean {
  const [firstTerm, ...otherTerms] = terms;
  if (firstTerm === undefined) return () => true;
  const hasOtherTerms = createTextMatcher(otherTerms);
  return (fact) => {
    const text = searchTextByFact.get(fact) ?? indexFact(fact);
    return text.includes(firstTerm) && hasOtherTerms(text);
  };
}

export function searchFacts<F extends AnyFact>(facts: readonly F[], terms: readonly string[]): F[] {
  return facts.filter(createMatcher(terms));
}
