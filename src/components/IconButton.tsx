import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { DISABLED_OPACITY, RADII } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends TouchableProps {
  /** Leaves out the circle around the icon. */
  readonly isPlain?: boolean;
}

export function RoundButton({ isPlain = false, style, ...props }: RoundButtonProps): ReactNode {
  const { colors } = useTheme();
  const circleStyle = { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
  return (
    <Touchable
      style={[styles.button, !isPlain && circleStyle, props.disabled && styles.disabled, style]}
      {...props}
    />
  );
}

interface IconButtonProps extends Omit<RoundButtonProps, 'children'> {
  readonly icon: IconName;
  readonly color?: ColorName;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactNode {
  return (
    <RoundButton {...props}>
      <Icon name={icon} color={color} />
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
