import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { layout } from './layout';
import { TapGuard } from './TapGuard';

interface ScreenProps {
  /** The tab bar clears the home indicator for a tab's screen. */
  readonly isTab?: boolean;
  readonly children: ReactNode;
}

/** Keeps its content clear of the status bar, the home indicator and the keyboard. */
export function Screen({ isTab = false, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View style={[layout.fill, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  readonly ref?: Ref<ScrollView>;
  readonly children: ReactNode;
}

export function ScreenBody({ ref, children }: ScreenBodyProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      style={layout.fill}
      contentContainerStyle={[layout.column, styles.body]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: { readonly children: ReactNode }): ReactNode {
  return <TapGuard style={[layout.column, styles.footer]}>{children}</TapGuard>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  body: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
