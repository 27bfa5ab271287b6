import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface ChipProps {
  readonly label: string;
  readonly fill?: ColorName;
  readonly color?: ColorName;
}

/** A small label. The default colours are for a topic's gradient. */
export function Chip({
  label,
  fill = 'gradientShade',
  color = 'onGradient',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Text variant="chip" color={color} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    borderRadius: RADII.row,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
  },
});
