import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isTopicId, type TopicId } from '../../domain/topics';
import type { PaywallReason } from '../paywall/PaywallPitch';
import { ProGate } from '../paywall/ProGate';
import { NotFoundScreen } from '../recovery/NotFoundScreen';

interface TopicRouteProps {
  readonly reason: PaywallReason;
  readonly children: (topicId: TopicId) => ReactNode;
}

/** Validates the route's `topicId`, and requires Pro. */
export function TopicRoute({ reason, children }: TopicRouteProps): ReactNode {
  const { topicId } = useLocalSearchParams();
  if (!isTopicId(topicId)) return <NotFoundScreen />;
  return <ProGate reason={reason}>{children(topicId)}</ProGate>;
}
