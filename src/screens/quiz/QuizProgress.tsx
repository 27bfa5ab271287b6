import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { isAnswered, isAnsweredCorrectly, type QuizItem } from '../../domain/dayRecord';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

function getSegmentColor(item: QuizItem, isCurrent: boolean): ColorName {
  if (isAnswered(item)) return isAnsweredCorrectly(item) ? 'success' : 'error';
  return isCurrent ? 'primary' : 'border';
}

interface QuizProgressProps {
  readonly items: readonly QuizItem[];
  readonly currentIndex: number;
}

/** Decorative: the header gives the position, and the feedback and results give each outcome. */
export function QuizProgress({ items, currentIndex }: QuizProgressProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[layout.column, styles.bar]}>
      {items.map((item, index) => (
        <View
          key={item.factId}
          style={[
            styles.segment,
            { backgroundColor: colors[getSegmentColor(item, index === currentIndex)] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, marginBottom: SPACING.md },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});
