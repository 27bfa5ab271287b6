import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ONBOARDING_ROUTE, PAGE_ROUTES, TABS_ROUTE, TASK_ROUTES } from '../../config/routes';
import { openToday } from '../../hooks/navigation';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeContext';

export function RootStack(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { direction } = useLanguage();
  const { notifier } = useServices();
  const isOnboarded = useAppState((state) => state.settings.onboarded);
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => (isOnboarded ? notifier.onOpen(openToday) : undefined), [isOnboarded, notifier]);

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={navigationTheme}>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name={TABS_ROUTE} options={{ animation: 'fade' }} />
            {PAGE_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
            {TASK_ROUTES.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                options={{
                  animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
                  gestureEnabled: false,
                }}
              />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name={ONBOARDING_ROUTE} options={{ animation: 'fade' }} />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
    </LocaleProvider>
  );
}
