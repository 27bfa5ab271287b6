import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

/** Dims the lower part of a backdrop, so that its lines do not compete with a long fact's text. */
export function BackdropFade({ color }: { readonly color: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.2" stopColor={color} stopOpacity={0} />
          <Stop offset="0.55" stopColor={color} stopOpacity={0.5} />
          <Stop offset="1" stopColor={color} stopOpacity={0.7} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
