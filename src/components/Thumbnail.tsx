import type { ReactNode } from 'react';

import { TOPIC_EMOJI } from '../catalogue/interfaceEmoji';
import type { TopicId } from '../domain/topics';
import { TOPIC_GRADIENTS } from '../theme/gradients';
import { RADII } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Illustration } from './Illustration';
import { layout } from './layout';

interface ThumbnailProps {
  readonly topicId: TopicId;
  /** Defaults to the topic's own picture. */
  readonly emoji?: string;
  readonly size?: number;
}

export function Thumbnail({
  topicId,
  emoji = TOPIC_EMOJI[topicId],
  size = 56,
}: ThumbnailProps): ReactNode {
  const borderRadius = Math.min(RADII.thumbnail, size * 0.3);
  return (
    <Gradient
      colors={TOPIC_GRADIENTS[topicId]}
      style={[layout.center, { width: size, height: size, borderRadius }]}
    >
      <Illustration emoji={emoji} size={size * 0.72} />
    </Gradient>
  );
}
