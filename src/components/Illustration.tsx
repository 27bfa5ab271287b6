import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { ILLUSTRATION_SOURCES } from '../catalogue/illustrationIndex';

export interface IllustrationProps {
  readonly emoji: string;
  readonly size: number;
  /** Called when the picture is on screen. */
  readonly onDisplay?: () => void;
}

/** Decorative, so screen readers skip it. */
export function Illustration({ emoji, size, onDisplay }: IllustrationProps): ReactNode {
  return (
    <Image
      source={ILLUSTRATION_SOURCES[emoji]}
      recyclingKey={emoji}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
      style={{ width: size, height: size }}
      onDisplay={onDisplay}
    />
  );
}
