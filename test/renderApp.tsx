import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { PURCHASE_DELAY_MS } from '../dev/fakeBilling';
import { AppProvider } from '../src/screens/root/AppProvider';
import { createAppStore } from '../src/store/appStore';
import { ENTITLEMENT_KEY } from '../src/store/persistence/storageKeys';
import { createTestCatalogue } from './factories';
import { createFakeServices } from './fakes/fakeServices';

/** Longer than the double-tap guard, a sheet's animation, the focus delay and a fake purchase. */
const SETTLE_MS = 700;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// The Reanimated mock that expo-router installs lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

export function advanceTimersAndRender(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the promises, renders and timers that it causes finish. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  // `act` renders when it ends, so the timers of a state shown after a delay need a second round.
  await advanceTimersAndRender();
  await advanceTimersAndRender();
}

/** The fakes of a user who has just bought `planId`, with the entitlement cached in storage. */
export async function createProServices(data = {}, planId = 'yearly') {
  jest.useFakeTimers();
  const services = createFakeServices(data);
  const purchase = services.billing.purchase(planId);
  await jest.advanceTimersByTimeAsync(PURCHASE_DELAY_MS);
  services.storage.values.set(ENTITLEMENT_KEY, JSON.stringify((await purchase).entitlement));
  return services;
}

/**
 * Launches the app through its real routes. `data` is the stored data of an onboarded user; pass
 * `services` instead to configure the fakes first. `window` overrides values of `PHONE_WINDOW`.
 */
export async function renderApp({
  data = {},
  services = createFakeServices(data),
  catalogue = createTestCatalogue(),
  url = '/',
  window = {},
} = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const store = createAppStore(services, catalogue);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider store={store}>{children}</AppProvider>,
  });
  await advanceTimersAndRender(0);
  await advanceTimersAndRender();
  return { services, catalogue, store };
}

/** Closes `app` and launches it again with the same storage. */
export function restartApp({ services, catalogue }, overrides = {}) {
  screen.unmount();
  return renderApp({ services, catalogue, ...overrides });
}

/** Brings the app to the foreground at the wall-clock `dateTime`. */
export function resumeApp({ clock, system }, dateTime, timeZone?) {
  clock.setLocalTime(dateTime, timeZone);
  return runAndSettle(system.emitResume);
}

export const getControl = (name, role = 'button') => screen.getByRole(role, { name });
export const queryControl = (name, role = 'button') => screen.queryByRole(role, { name });

export function pressControl(name, role = 'button') {
  const control = getControl(name, role);
  return runAndSettle(() => fireEvent.press(control));
}
