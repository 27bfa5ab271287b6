import type { Catalogue, Fact } from '../../src/domain/fact';
import type { FactFilter } from './options';

/** The active facts that match a topic or an id of `filter`, or all of them if it is empty. */
export function selectFacts(catalogue: Catalogue, filter: FactFilter): readonly Fact[] {
  const { topicIds, factIds } = filter;
  for (const factId of factIds) {
    const fact = catalogue.factsById.get(factId);
    if (!fact) throw new Error(`--id: no fact has the id "${factId}"`);
    if (fact.retired) throw new Error(`--id: the fact "${factId}" is retired`);
  }
  if (topicIds.length === 0 && factIds.length === 0) return catalogue.activeFacts;
  return catalogue.activeFacts.filter(
    (fact) => topicIds.includes(fact.topicId) || factIds.includes(fact.id),
  );
}
