import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { layout } from '../../src/components/layout';
import { INK_COLORS } from '../../src/theme/colors';
import { RADII, SPACING } from '../../src/theme/tokens';
import { getFontStyle } from '../../src/theme/typography';

interface PanelSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={layout.wrappingRow}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  readonly label: string;
  readonly isActive?: boolean;
  readonly onPress: () => void;
}

export function PanelButton({ label, isActive = false, onPress }: PanelButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Text style={[styles.label, isActive && styles.activeLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { ...getFontStyle('chip', true), color: INK_COLORS.secondaryText },
  button: {
    padding: SPACING.md,
    borderRadius: RADII.thumbnail,
    backgroundColor: INK_COLORS.primaryTint,
  },
  activeButton: { backgroundColor: INK_COLORS.primary },
  label: { ...getFontStyle('row', true), color: INK_COLORS.text },
  activeLabel: { color: INK_COLORS.onPrimary },
});
