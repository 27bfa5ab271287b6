import type { Fact } from '../../src/domain/fact';
import { createViolation, type Violation } from '../shared/violation';
import { splitWords } from '../shared/words';

const SIMILARITY_THRESHOLD = 0.4;
const MIN_KEYWORD_LENGTH = 4;

interface Posting {
  readonly factId: string;
  readonly factIndex: number;
  readonly keywordCount: number;
}

type InvertedIndex = Map<string, Posting[]>;

function getKeywords(text: string): Set<string> {
  return new Set(splitWords(text).filter((word) => word.length >= MIN_KEYWORD_LENGTH));
}

/** An indexed fact whose Jaccard similarity to `keywords` reaches the threshold. */
function findSimilarFactId(
  index: InvertedIndex,
  factCount: number,
  keywords: ReadonlySet<string>,
): string | undefined {
  // A typed array, because a large catalogue needs tens of millions of increments.
  const sharedCounts = new Uint8Array(factCount);
  for (const keyword of keywords) {
    for (const { factId, factIndex, keywordCount } of index.get(keyword) ?? []) {
      const sharedCount = (sharedCounts[factIndex] ?? 0) + 1;
      sharedCounts[factIndex] = sharedCount;
      const unionCount = keywords.size + keywordCount - sharedCount;
      if (sharedCount / unionCount >= SIMILARITY_THRESHOLD) return factId;
    }
  }
  return undefined;
}

/** Reports a fact at most once, against an earlier fact that it resembles. */
export function checkNearDuplicates(facts: readonly Fact[]): Violation[] {
  const index: InvertedIndex = new Map();
  const violations: Violation[] = [];
  facts.forEach((fact, factIndex) => {
    const keywords = getKeywords(fact.text);
    const similarFactId = findSimilarFactId(index, factIndex, keywords);
    if (similarFactId) {
      violations.push(createViolation(fact, 'text', `Near-duplicate of ${similarFactId}`));
    }
    const posting = { factId: fact.id, factIndex, keywordCount: keywords.size };
    for (const keyword of keywords) {
      const postings = index.get(keyword) ?? [];
      postings.push(posting);
      index.set(keyword, postings);
    }
  });
  return violations;
}
