import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { layout } from './layout';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly getLabel: (value: Value) => string;
  readonly onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.segmentTrack }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            label={getLabel(value)}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View
              style={[
                layout.center,
                styles.pill,
                isSelected && { backgroundColor: colors.selectedSegment },
              ]}
            >
              <Text variant="row" color={isSelected ? 'text' : 'secondaryText'} isCentered>
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.card },
  segment: { flexGrow: 1, padding: 3 },
  pill: {
    flexGrow: 1,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.xs,
    overflow: 'hidden',
  },
});
