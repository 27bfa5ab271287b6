import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '../src/screens/root/AppProvider';
import { createAppStore } from '../src/store/appStore';
import { createTestCatalogue } from './factories';
import { createFakeServices } from './fakes/fakeServices';

/** Longer than the double-tap guard, a sheet's animation and the screen reader's focus delay. */
const SETTLE_MS = 400;

// The Reanimated mock that expo-router installs lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

export function advanceTimers(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the promises, renders and timers that it causes finish. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await advanceTimers();
}

/**
 * Launches the app through its real routes. `data` is the stored data of an onboarded user; pass
 * `services` instead to configure the fakes first.
 */
export async function renderApp({
  data = {},
  services = createFakeServices(data),
  catalogue = createTestCatalogue(),
  url = '/',
} = {}) {
  const store = createAppStore(services, catalogue);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider store={store}>{children}</AppProvider>,
  });
  await advanceTimers(0);
  await advanceTimers();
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

export function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(input, text));
}
