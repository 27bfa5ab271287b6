import type { Catalogue, Fact } from '../../src/domain/fact';
import { TOPIC_IDS } from '../../src/domain/topics';
import { groupBy } from '../shared/groupBy';
import {
  ALL_PACKS_FILE_NAME,
  createViolation,
  formatPercentage,
  getPackFileName,
  type Violation,
} from '../shared/violation';
import { splitWords } from '../shared/words';

/** 370 days of five facts. */
const MIN_FACT_COUNT = 1850;
const MIN_TOPIC_FACT_COUNT = 80;
const MAX_FACTS_PER_URL = 3;
const MIN_NON_WIKIPEDIA_RATIO = 0.4;
const MIN_NON_WIKIPEDIA_PUBLISHER_COUNT = 25;

export function checkUniqueIds(facts: readonly Fact[]): Violation[] {
  return [...groupBy(facts, (fact) => fact.id).values()]
    .flatMap((group) => group.slice(1))
    .map((fact) => createViolation(fact, 'id', 'Duplicates the id of an earlier fact'));
}

export function checkCitationCounts(facts: readonly Fact[]): Violation[] {
  return [...groupBy(facts, (fact) => fact.sourceUrl)].flatMap(([url, group]) => {
    const factIds = group.slice(0, MAX_FACTS_PER_URL).map((fact) => fact.id);
    const message = `Expected at most ${MAX_FACTS_PER_URL} facts for ${url}, already cited by ${factIds.join(', ')}`;
    return group
      .slice(MAX_FACTS_PER_URL)
      .map((fact) => createViolation(fact, 'sourceUrl', message));
  });
}

/** Equal for spellings that differ only in case, accents, punctuation, spacing or "the". */
function getPublisherKey(fact: Fact): string {
  return splitWords(fact.publisher)
    .filter((word) => word !== 'the')
    .join('');
}

/** Reports the facts that differ from their publisher's most frequent spelling. */
export function checkPublisherSpellings(facts: readonly Fact[]): Violation[] {
  return [...groupBy(facts, getPublisherKey).values()].flatMap((group) => {
    const [expectedSpelling] = [...groupBy(group, (fact) => fact.publisher)]
      .sort(([, first], [, second]) => second.length - first.length)
      .map(([spelling]) => spelling);
    return group
      .filter((fact) => fact.publisher !== expectedSpelling)
      .map((fact) => {
        const message = `Expected the spelling "${expectedSpelling}", received "${fact.publisher}"`;
        return createViolation(fact, 'publisher', message);
      });
  });
}

export function checkPublisherDiversity(facts: readonly Fact[]): Violation[] {
  const publishers = facts.map((fact) => fact.publisher).filter((name) => name !== 'Wikipedia');
  const ratio = publishers.length / facts.length;
  const publisherCount = new Set(publishers).size;
  const messages: string[] = [];
  if (ratio < MIN_NON_WIKIPEDIA_RATIO) {
    messages.push(
      `Expected at least ${formatPercentage(MIN_NON_WIKIPEDIA_RATIO)} of facts to cite a ` +
        `publisher other than Wikipedia, received ${formatPercentage(ratio)}`,
    );
  }
  if (publisherCount < MIN_NON_WIKIPEDIA_PUBLISHER_COUNT) {
    messages.push(
      `Expected at least ${MIN_NON_WIKIPEDIA_PUBLISHER_COUNT} publishers other than Wikipedia, ` +
        `received ${publisherCount}`,
    );
  }
  return messages.map((message) => ({
    fileName: ALL_PACKS_FILE_NAME,
    field: 'publisher',
    message,
  }));
}

function checkFactCount(facts: readonly Fact[], minCount: number, fileName: string): Violation[] {
  if (facts.length >= minCount) return [];
  const message = `Expected at least ${minCount} active facts, received ${facts.length}`;
  return [{ fileName, message }];
}

export function checkCatalogueSize({ activeFacts, activeFactsByTopic }: Catalogue): Violation[] {
  return [
    ...checkFactCount(activeFacts, MIN_FACT_COUNT, ALL_PACKS_FILE_NAME),
    ...TOPIC_IDS.flatMap((topicId) =>
      checkFactCount(activeFactsByTopic[topicId], MIN_TOPIC_FACT_COUNT, getPackFileName(topicId)),
    ),
  ];
}
