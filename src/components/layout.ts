import { StyleSheet, useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '../theme/tokens';

const COMPACT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  grow: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  center: { alignItems: 'center', justifyContent: 'center' },
  /** The screen margins, and the width limit on a tablet. */
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

/** True on a short phone, where illustrations and fact text are smaller. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width > SIZES.maxContentWidth;
}

/** True at a large system text size, where side-by-side content stacks. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
