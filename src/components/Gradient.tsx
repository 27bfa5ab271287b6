import { type ReactNode, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { GradientColors } from '../theme/gradients';

interface GradientProps extends ViewProps {
  readonly colors: GradientColors;
  /** Decoration between the gradient and `children`. */
  readonly backdrop?: ReactNode;
}

export function Gradient({
  colors,
  backdrop,
  style,
  children,
  ...props
}: GradientProps): ReactNode {
  const gradientId = useId();
  const [topColor, bottomColor] = colors;
  return (
    <View style={[styles.container, style]} {...props}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: bottomColor }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.35" y1="0" x2="0.65" y2="1">
              <Stop offset="0" stopColor={topColor} />
              <Stop offset="1" stopColor={bottomColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
        {backdrop}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
