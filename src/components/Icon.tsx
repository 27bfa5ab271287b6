import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../i18n/LanguageProvider';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { DIRECTIONAL_ICONS, type IconName, ICONS } from './icons';

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: number;
  readonly isFilled?: boolean;
}

export function Icon({ name, color = 'text', size = 22, isFilled = false }: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
