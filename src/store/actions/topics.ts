import type { AnyFact } from '../../domain/fact';
import { createDefaultTopics, type Topic, type TopicId, type Topics } from '../../domain/topics';
import type { AppStore } from '../appStore';

export function setTopics(store: AppStore, topics: Topics): void {
  store.setState({ topics });
  store.repository.savePartition({ path: 'topics', value: topics });
}

function updateTopic(store: AppStore, topicId: TopicId, changes: Partial<Topic>): void {
  const { topics } = store.getState();
  setTopics(store, { ...topics, [topicId]: { ...topics[topicId], ...changes } });
}

export function setTopicHidden(store: AppStore, topicId: TopicId, hidden: boolean): void {
  updateTopic(store, topicId, { hidden });
}

/** Applies or undoes "Fewer like this" for `fact`. */
export function setFactReduced(store: AppStore, fact: AnyFact, isReduced: boolean): void {
  const otherFactIds = store
    .getState()
    .topics[fact.topicId].reducedFactIds.filter((factId) => factId !== fact.id);
  updateTopic(store, fact.topicId, {
    reducedFactIds: isReduced ? [...otherFactIds, fact.id] : otherFactIds,
  });
}

export function resetTopics(store: AppStore): void {
  setTopics(store, createDefaultTopics());
}
