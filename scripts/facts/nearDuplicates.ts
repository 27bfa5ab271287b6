import type { Fact } from '../../src/domain/fact';
import { createViolation, type Violation } from './violation';
import { splitWords } from './words';

const SIMILARITY_THRESHOLD = 0.4;
const MIN_KEYWORD_LENGTH = 4;

interface IndexEntry {
  readonly factId: string;
  readonly keywords: ReadonlySet<string>;
}

type InvertedIndex = Map<string, IndexEntry[]>;

function getKeywords(text: string): Set<string> {
  return new Set(splitWords(text).filter((word) => word.length >= MIN_KEYWORD_LENGTH));
}

function getJaccardSimilarity(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const keyword of first) {
    if (second.has(keyword)) sharedCount += 1;
  }
  return sharedCount / (first.size + second.size - sharedCount);
}

/**
 * A near-duplicate is in at least `minSharedCount` of the posting lists of `keywords`, so the
 * longest `minSharedCount - 1` lists can be skipped without missing it.
 */
function findCandidates(index: InvertedIndex, keywords: ReadonlySet<string>): Set<IndexEntry> {
  const minSharedCount = Math.ceil(SIMILARITY_THRESHOLD * keywords.size);
  const postingLists = [...keywords]
    .map((keyword) => index.get(keyword) ?? [])
    .sort((first, second) => first.length - second.length);
  return new Set(postingLists.slice(0, keywords.size - minSharedCount + 1).flat());
}

function addEntry(index: InvertedIndex, entry: IndexEntry): void {
  for (const keyword of entry.keywords) {
    const postingList = index.get(keyword) ?? [];
    postingList.push(entry);
    index.set(keyword, postingList);
  }
}

/** Reports a fact at most once, against an earlier fact that it resembles. */
export function checkNearDuplicates(facts: readonly Fact[]): Violation[] {
  const index: InvertedIndex = new Map();
  const violations: Violation[] = [];
  for (const fact of facts) {
    const keywords = getKeywords(fact.text);
    for (const candidate of findCandidates(index, keywords)) {
      const similarity = getJaccardSimilarity(keywords, candidate.keywords);
      if (similarity >= SIMILARITY_THRESHOLD) {
        const message = `Near-duplicate of ${candidate.factId} (similarity ${similarity.toFixed(2)})`;
        violations.push(createViolation(fact, 'text', message));
        break;
      }
    }
    addEntry(index, { factId: fact.id, keywords });
  }
  return violations;
}
