import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { INTERFACE_EMOJI } from '../catalogue/interfaceEmoji';
import { useTheme } from '../theme/ThemeContext';
import { Illustration } from './Illustration';
import { LinkRow, type ListRowProps } from './ListRow';
import { useSurfaceStyle } from './useSurfaceStyle';

export function ProBanner(props: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinkRow
      leading={<Illustration emoji={INTERFACE_EMOJI.crown} size={40} />}
      style={[useSurfaceStyle(), styles.banner, { borderColor: colors.proBorder }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 14 },
});
