import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 7000;

export interface Toast {
  readonly message: string;
  readonly detail?: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const ToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

/** Returns a function that shows a toast, or hides the current one if given null. */
export function useToast(): (toast: Toast | null) => void {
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
    <View style={[layout.column, styles.frame, { top: insets.top + SPACING.sm }]}>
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

/** Shows and announces one toast at a time, over the header and clear of the keyboard. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { screenReader } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;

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
    pointerEvents: 'box-none',
  },
  texts: { flexGrow: 1, flexBasis: '50%', paddingVertical: SPACING.lg, pointerEvents: 'none' },
});
