import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { ILLUSTRATION_SOURCES } from '../catalogue/illustrationIndex';

export interface IllustrationProps {
  readonly emoji: string;
  readonly size: number;
  /** Called when the picture is on screen, or has failed to load. */
  readonly onSettled?: () => void;
}

/** Decorative, so screen readers skip it. */
export function Illustration({ emoji, size, onSettled }: IllustrationProps): ReactNode {
  return (
    <Image
      source={ILLUSTRATION_SOURCES[emoji]}
      recyclingKey={emoji}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
      style={{ width: size, height: size }}
      onDisplay={onSettled}
      onError={onSettled}
    />
  );
}
