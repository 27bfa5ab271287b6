import * as v from 'valibot';

export const TOPIC_IDS = [
  'space',
  'animals',
  'body',
  'history',
  'science',
  'earth',
  'ocean',
  'food',
  'language',
  'mind',
  'technology',
  'art',
  'sport',
  'money',
  'laws',
  'records',
] as const;

const REDUCTION_FACTOR = 0.7;
const MIN_TOPIC_WEIGHT = 0.2;

export const topicIdSchema = v.picklist(TOPIC_IDS);

const topicSchema = v.object({
  hidden: v.boolean(),
  /** The facts marked "Fewer like this". Each one reduces the topic's weight once. */
  reducedFactIds: v.array(v.string()),
});

export const topicsSchema = v.object(v.entriesFromList(TOPIC_IDS, topicSchema));

export type TopicId = (typeof TOPIC_IDS)[number];
export type Topic = Readonly<v.InferOutput<typeof topicSchema>>;
export type Topics = Readonly<Record<TopicId, Topic>>;

export function isTopicId(value: unknown): value is TopicId {
  return v.is(topicIdSchema, value);
}

export function mapTopics<V>(getValue: (topicId: TopicId) => V): Record<TopicId, V> {
  const entries = TOPIC_IDS.map((topicId) => [topicId, getValue(topicId)]);
  return Object.fromEntries(entries) as Record<TopicId, V>;
}

export function createDefaultTopics(): Topics {
  return mapTopics(() => ({ hidden: false, reducedFactIds: [] }));
}

export function getVisibleTopicIds(topics: Topics): TopicId[] {
  return TOPIC_IDS.filter((topicId) => !topics[topicId].hidden);
}

export function getTopicWeight(topic: Topic): number {
  return Math.max(MIN_TOPIC_WEIGHT, REDUCTION_FACTOR ** topic.reducedFactIds.length);
}
