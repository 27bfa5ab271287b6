import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { layout } from '../../components/layout';
import { OverlayProvider } from '../../components/overlay/OverlayProvider';
import { ToastProvider } from '../../components/overlay/ToastProvider';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useAppState } from '../../store/StoreContext';
import { FONT_SOURCES } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeContext';
import { ErrorBoundary } from '../recovery/ErrorBoundary';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { WriteErrorBanner } from './WriteErrorBanner';

/** Holds the splash screen until the fonts and the stored theme are loaded. */
export function AppFrame({ children }: { readonly children: ReactNode }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { direction } = useLanguage();
  const status = useAppState((state) => state.status);
  // After a font error, text is drawn in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoaded = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isLoaded) return;
    void setBackgroundColorAsync(colors.background);
    hideSplashScreen();
  }, [colors, isLoaded]);

  if (!isLoaded) return null;
  return (
    <View
      testID="app-frame"
      style={[layout.fill, { direction, backgroundColor: colors.background }]}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        <ErrorBoundary>
          <OverlayProvider>
            {status === 'ready' ? children : <RecoveryScreen error={status} />}
            <WriteErrorBanner />
          </OverlayProvider>
        </ErrorBoundary>
      </ToastProvider>
    </View>
  );
}
