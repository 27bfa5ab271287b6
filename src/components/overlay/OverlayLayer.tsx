import { type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeContext';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../theme/tokens';
import { TapGuard } from '../TapGuard';
import { useBackPress } from '../useBackPress';

export interface OverlayProps {
  readonly placement: 'sheet' | 'dialog';
  /** Called for a tap on the scrim and for Android's back button. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

interface OverlayLayerProps extends OverlayProps {
  readonly isOpen: boolean;
  readonly isTopLayer: boolean;
  /** Called when the closing animation has ended. */
  readonly onClosed: () => void;
}

export function OverlayLayer({
  placement,
  onDismiss,
  isOpen,
  isTopLayer,
  onClosed,
  children,
}: OverlayLayerProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isSheet = placement === 'sheet';
  const slideDistance = isSheet ? height / 3 : SPACING.lg;
  const translationDistance = useReducedMotion() ? 0 : slideDistance;
  const progress = useSharedValue(0);
  const handleClosed = useEffectEvent(onClosed);

  useBackPress(isOpen, onDismiss);
  useEffect(() => {
    const duration = DURATIONS_MS[placement];
    Keyboard.dismiss();
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (isOpen) return undefined;
    const timer = setTimeout(() => handleClosed(), duration);
    return () => clearTimeout(timer);
  }, [isOpen, placement, progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * translationDistance }],
  }));

  return (
    <TapGuard
      aria-hidden={!isTopLayer}
      style={[StyleSheet.absoluteFill, styles.layer, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { justifyContent: isSheet ? 'flex-end' : 'center' }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onDismiss}
          style={[
            styles[placement],
            {
              backgroundColor: colors.card,
              borderColor: colors.border,
              marginTop: insets.top + SPACING.lg,
            },
            isSheet
              ? { paddingBottom: insets.bottom }
              : { marginBottom: insets.bottom + SPACING.lg },
            slideStyle,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  frame: { flex: 1, alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  dialog: {
    flexShrink: 1,
    width: '88%',
    borderWidth: 1,
    maxWidth: SIZES.maxDialogWidth,
    borderRadius: RADII.card,
  },
});
