import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { TopicId } from '../domain/topics';
import { TOPIC_GRADIENTS } from '../theme/gradients';
import { RADII } from '../theme/tokens';
import { TopicBackdrop } from './backdrops/TopicBackdrop';
import { Gradient } from './Gradient';

interface TopicSurfaceProps extends ViewProps {
  readonly topicId: TopicId;
}

/** A card with the topic's gradient and backdrop. */
export function TopicSurface({ topicId, style, ...props }: TopicSurfaceProps): ReactNode {
  return (
    <Gradient
      colors={TOPIC_GRADIENTS[topicId]}
      backdrop={<TopicBackdrop topicId={topicId} />}
      style={[{ borderRadius: RADII.card }, style]}
      {...props}
    />
  );
}
