import { useEffect } from 'react';

import { buildSearchIndex } from '../domain/search';
import { TOPIC_IDS } from '../domain/topics';
import { useAppState } from '../store/StoreContext';

const TOPIC_INTERVAL_MS = 30;

/** Builds the search index after the first render, one topic at a time so that taps get through. */
export function useSearchIndex(): void {
  const catalogue = useAppState((state) => state.catalogue);
  useEffect(() => {
    const timers = TOPIC_IDS.map((topicId, index) =>
      setTimeout(
        () => buildSearchIndex(catalogue.activeFactsByTopic[topicId]),
        (index + 1) * TOPIC_INTERVAL_MS,
      ),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [catalogue]);
}
