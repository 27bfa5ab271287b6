import { type ReactNode, useRef } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useLanguage } from '../i18n/LanguageProvider';
import { DURATIONS_MS, SIZES } from '../theme/tokens';

/** VoiceOver has no trait for a tab, and would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What a screen reader says. */
  readonly label: string;
  readonly onPress: () => void;
  /** Lets each tap of a quick series count, as on a stepper. */
  readonly isRepeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: labelled, large enough for a thumb, and safe from a double tap. */
export function Touchable({
  label,
  onPress,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { tag } = useLanguage();
  const isThrottledRef = useRef(false);

  function handlePress(): void {
    if (isThrottledRef.current && !isRepeatable) return;
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, DURATIONS_MS.doubleTap);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityLanguage={tag}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
