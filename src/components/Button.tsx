import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { DISABLED_OPACITY, SIZES, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'primaryTint', text: 'primary' },
  plain: { fill: 'transparent', text: 'primary' },
  pro: { fill: 'pro', text: 'onPro' },
  destructive: { fill: 'errorTint', text: 'error' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly endIcon?: IconName;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  endIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        variant === 'secondary' && { borderWidth: 1, borderColor: colors.primaryBorder },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      <Text variant="button" color={text} isCentered style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} color={text} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    borderRadius: SIZES.button / 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
