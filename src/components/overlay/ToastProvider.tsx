import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeContext';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../theme/tokens';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 7000;
/** Clears the tab bar and the buttons above it. */
const BOTTOM_OFFSET = 144;

export interface Toast {
  readonly message: string;
  readonly detail?: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

interface ToastViewProps extends Toast {
  readonly onDismiss: () => void;
}

function ToastView({ message, detail, action, onDismiss }: ToastViewProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      opacity.set(withTiming(1, { duration: DURATIONS_MS.fade, reduceMotion: ReduceMotion.Never })),
    [opacity],
  );

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[layout.column, styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="alert"
        style={[styles.toast, { backgroundColor: colors.toast }, fadeStyle]}
      >
        <View style={styles.texts}>
          <Text variant="row" color="onToast">
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="onToast">
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Touchable label={action.label} onPress={handleAction} style={layout.center}>
            <Text variant="strong" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

/** Shows and announces one toast at a time, above `children`. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { screenReader } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    screenReader.announce([toast.message, toast.detail].filter(Boolean).join('. '));
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [screenReader, toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
  },
  texts: { flexGrow: 1, flexBasis: '50%', paddingVertical: 14 },
});
