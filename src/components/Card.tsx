import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';

/** The fill, border and corners that cards, rows and fields share. */
export function useSurfaceStyle(): Pick<
  ViewStyle,
  'backgroundColor' | 'borderColor' | 'borderWidth' | 'borderRadius'
> {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.row,
  };
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useSurfaceStyle(), styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md },
});
