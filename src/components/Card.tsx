import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useSurfaceStyle } from './useSurfaceStyle';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useSurfaceStyle(), styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md },
});
