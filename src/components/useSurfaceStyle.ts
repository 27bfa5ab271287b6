import type { ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';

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
