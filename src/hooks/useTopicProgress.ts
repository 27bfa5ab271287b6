import { useMemo } from 'react';

import { computeTopicProgress, type TopicProgress } from '../domain/progress';
import { mapTopics, type TopicId } from '../domain/topics';
import { useStateSlice } from '../store/StoreContext';

export function useTopicProgress(): Readonly<Record<TopicId, TopicProgress>> {
  const { catalogue, readFactIds } = useStateSlice('catalogue', 'readFactIds');
  return useMemo(
    () => mapTopics((topicId) => computeTopicProgress(catalogue, readFactIds, topicId)),
    [catalogue, readFactIds],
  );
}
