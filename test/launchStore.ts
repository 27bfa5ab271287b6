import { createAppStore } from '../src/store/appStore';
import { POLL_INTERVAL_MS, startStore } from '../src/store/startStore';
import { createTestCatalogue } from './factories';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeStorage } from './fakes/fakeStorage';

const stopFunctionsByStore = new Map();

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => [...stopFunctionsByStore.keys()].forEach(stopStore));

export function stopStore(store) {
  stopFunctionsByStore.get(store)?.();
  stopFunctionsByStore.delete(store);
}

/** Runs pending promises and the timers due within `durationMs`. `services.clock` is unchanged. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Starts a store without rendering; `store.services` holds the fakes. `data` is the stored data of
 * an onboarded user; pass `services` instead to configure the fakes first.
 */
export async function launchStore({
  data = {},
  services = createFakeServices(data),
  catalogue = createTestCatalogue(),
} = {}) {
  const store = createAppStore(services, catalogue);
  stopFunctionsByStore.set(store, startStore(store));
  await advanceTimers();
  return store;
}

/** Starts a store at the wall-clock `dateTime` in `timeZone`. */
export function launchStoreAt(dateTime, { timeZone, data = {}, catalogue } = {}) {
  const services = createFakeServices(data);
  services.clock.setLocalTime(dateTime, timeZone);
  return launchStore({ services, catalogue });
}

/** Starts a store whose storage holds exactly the key-value pairs in `entries`. */
export function launchStoreWithEntries(entries, { catalogue } = {}) {
  const services = { ...createFakeServices(), storage: createFakeStorage(entries) };
  return launchStore({ services, catalogue });
}

/** Lets the queued writes finish, stops `store`, and starts a new one with the same services. */
export async function restartStore(
  store,
  { dateTime, catalogue = store.getState().catalogue } = {},
) {
  await advanceTimers();
  stopStore(store);
  if (dateTime) store.services.clock.setLocalTime(dateTime);
  return launchStore({ services: store.services, catalogue });
}

/** Brings the app to the foreground, at the wall-clock `dateTime` if one is given. */
export function resumeStore({ services }, dateTime?, timeZone?) {
  if (dateTime) services.clock.setLocalTime(dateTime, timeZone);
  services.system.emitResume();
  return advanceTimers();
}

/** Runs the next poll of the open app, at the wall-clock `dateTime` if one is given. */
export function pollStore({ services }, dateTime?, timeZone?) {
  if (dateTime) services.clock.setLocalTime(dateTime, timeZone);
  return advanceTimers(POLL_INTERVAL_MS);
}
