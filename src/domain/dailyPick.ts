import type { AnyFact, FactSources } from './fact';
import { pickWeighted, type RandomGenerator, sampleValues } from './random';
import { getTopicWeight, getVisibleTopicIds, TOPIC_IDS, type TopicId, type Topics } from './topics';
import type { UserFact } from './userFact';

export const DAILY_SET_SIZE = 5;
const TOPIC_CAP = 2;
const USER_FACT_WEIGHT = 1.5;

export interface PoolState extends FactSources {
  readonly topics: Topics;
  readonly readFactIds: ReadonlySet<string>;
}

/** Unread facts that share a topic and a weight. */
interface CandidateGroup {
  readonly topicId: TopicId;
  readonly factWeight: number;
  readonly facts: AnyFact[];
}

/** Oldest first. */
function getUnreadUserFacts(state: PoolState): UserFact[] {
  return [...state.userFacts.values()].filter((fact) => !state.readFactIds.has(fact.id));
}

function groupCandidates(state: PoolState, userFacts: readonly UserFact[]): CandidateGroup[] {
  const { catalogue, readFactIds, topics } = state;
  return getVisibleTopicIds(topics).flatMap((topicId) => [
    {
      topicId,
      factWeight: getTopicWeight(topics[topicId]),
      facts: catalogue.activeFactsByTopic[topicId].filter((fact) => !readFactIds.has(fact.id)),
    },
    {
      topicId,
      factWeight: USER_FACT_WEIGHT,
      facts: userFacts.filter((fact) => fact.topicId === topicId),
    },
  ]);
}

/**
 * Draws up to five unread facts from the visible topics. The oldest unread user fact has a reserved
 * slot, because by weight alone it would wait for months.
 */
export function pickDailyFactIds(state: PoolState, random: RandomGenerator): string[] {
  const userFacts = getUnreadUserFacts(state).filter((fact) => !state.topics[fact.topicId].hidden);
  const picked: AnyFact[] = userFacts.slice(0, 1);
  const groups = groupCandidates(state, userFacts.slice(1));
  let topicCap = TOPIC_CAP;

  const isAvailable = ({ topicId, facts }: CandidateGroup): boolean =>
    facts.length > 0 && picked.filter((fact) => fact.topicId === topicId).length < topicCap;

  while (picked.length < DAILY_SET_SIZE && topicCap <= DAILY_SET_SIZE) {
    const group = pickWeighted(
      groups.filter(isAvailable),
      ({ factWeight, facts }) => factWeight * facts.length,
      random,
    );
    if (group) {
      picked.push(...group.facts.splice(Math.floor(random() * group.facts.length), 1));
    } else {
      topicCap += 1;
    }
  }
  return sampleValues(picked, picked.length, random).map((fact) => fact.id);
}

export function getHiddenTopicIdsWithUnreadFacts(state: PoolState): TopicId[] {
  const userFacts = getUnreadUserFacts(state);
  const hasUnreadFacts = (topicId: TopicId): boolean =>
    userFacts.some((fact) => fact.topicId === topicId) ||
    state.catalogue.activeFactsByTopic[topicId].some((fact) => !state.readFactIds.has(fact.id));
  return TOPIC_IDS.filter((topicId) => state.topics[topicId].hidden && hasUnreadFacts(topicId));
}
