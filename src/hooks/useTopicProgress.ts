import { useMemo } from 'react';

import { computeTopicProgress, type TopicProgress } from '../domain/progress';
import { mapTopics, type TopicId } from '../domain/topics';
import { useReadingState } from './useReadingState';

export function useTopicProgress(): Readonly<Record<TopicId, TopicProgress>> {
  const { catalogue, readFactIds } = useReadingState();
  return useMemo(
    () => mapTopics((topicId) => computeTopicProgress(catalogue, readFactIds, topicId)),
    [catalogue, readFactIds],
  );
}
