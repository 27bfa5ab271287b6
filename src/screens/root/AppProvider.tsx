import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LanguageProvider } from '../../i18n/LanguageProvider';
import { ServicesContext } from '../../services/ServicesContext';
import type { AppStore } from '../../store/appStore';
import { startStore } from '../../store/startStore';
import { StoreContext } from '../../store/StoreContext';
import { ThemeContext, THEMES } from '../../theme/ThemeContext';
import { AppFrame } from './AppFrame';

interface AppProviderProps {
  readonly store: AppStore;
  /** The router. */
  readonly children: ReactNode;
}

/** Starts `store`, and provides it with the services, theme and language. */
export function AppProvider({ store, children }: AppProviderProps): ReactNode {
  const themeSetting = useStore(store, (state) => state.settings.theme);
  const locale = useStore(store, (state) => state.settings.locale);
  const systemThemeName = useColorScheme() === 'dark' ? 'ink' : 'paper';

  useEffect(() => startStore(store), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={store.services}>
          <StoreContext value={store}>
            <ThemeContext
              value={THEMES[themeSetting === 'system' ? systemThemeName : themeSetting]}
            >
              <LanguageProvider
                locale={locale}
                uses24HourClock={store.services.system.uses24HourClock()}
              >
                <AppFrame>{children}</AppFrame>
              </LanguageProvider>
            </ThemeContext>
          </StoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
