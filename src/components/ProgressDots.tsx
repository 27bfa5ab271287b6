import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';

interface ProgressDotsProps {
  readonly label: string;
  readonly count: number;
  readonly currentIndex: number;
}

export function ProgressDots({ label, count, currentIndex }: ProgressDotsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === currentIndex && styles.currentDot,
            { backgroundColor: index <= currentIndex ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  currentDot: { width: 28 },
});
