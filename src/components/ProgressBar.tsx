import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/tokens';

interface ProgressBarProps {
  readonly value: number;
  readonly maxValue: number;
  readonly fillColor: string;
  readonly trackColor: string;
}

/** Decorative: the text beside it gives the same figures. */
export function ProgressBar({
  value,
  maxValue,
  fillColor,
  trackColor,
}: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      {value > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${(100 * value) / maxValue}%`, backgroundColor: fillColor },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', minWidth: 6, height: 6, borderRadius: RADII.pill },
});
