import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { GLOW_COLORS } from '../theme/gradients';
import { Illustration } from './Illustration';
import { layout, useIsCompact } from './layout';

const GLOW_TO_PICTURE_RATIO = 1.6;

export interface HeroIllustrationProps {
  readonly emoji: string;
  readonly glow?: keyof typeof GLOW_COLORS;
  readonly size?: number;
}

/** A large illustration on a halo. It scales in when it appears. */
export function HeroIllustration({
  emoji,
  glow = 'gold',
  size = 108,
}: HeroIllustrationProps): ReactNode {
  const gradientId = useId();
  const pictureSize = useIsCompact() ? size * 0.56 : size;
  const glowSize = pictureSize * GLOW_TO_PICTURE_RATIO;
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 })), [scale]);

  return (
    <View
      aria-hidden
      style={[layout.center, styles.container, { width: glowSize, height: glowSize }]}
    >
      <Svg width={glowSize} height={glowSize} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={GLOW_COLORS[glow]} stopOpacity={0.4} />
            <Stop offset="0.6" stopColor={GLOW_COLORS[glow]} stopOpacity={0.14} />
            <Stop offset="1" stopColor={GLOW_COLORS[glow]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
      </Svg>
      <Animated.View style={scaleStyle}>
        <Illustration emoji={emoji} size={pictureSize} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
});
