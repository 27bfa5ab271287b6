import type { Unsubscribe } from '../services/types';
import { refreshDate } from './actions/day';
import { applyEntitlement, checkProExpiry, refreshEntitlement } from './actions/entitlement';
import { loadUserData } from './actions/userData';
import type { AppStore } from './appStore';
import { startReminderSync } from './reminderSync';

/** How often the open app checks for midnight, an expired subscription and a failed write. */
export const POLL_INTERVAL_MS = 10_000;

/** Loads the stored data, and keeps the state current until the returned function is called. */
export function startStore(store: AppStore): Unsubscribe {
  const { billing, clock, system } = store.services;
  const isReady = (): boolean => store.getState().status === 'ready';

  function pollState(): void {
    if (!isReady()) return;
    store.setState({ timeZone: clock.getTimeZone() });
    refreshDate(store);
    checkProExpiry(store);
    if (store.getState().hasWriteError) void store.repository.flush();
  }

  const pollTimer = setInterval(pollState, POLL_INTERVAL_MS);
  const subscriptions = [
    startReminderSync(store),
    system.onResume(() => {
      pollState();
      if (isReady()) void refreshEntitlement(store);
    }),
    billing.onChange((entitlement) => {
      if (isReady()) applyEntitlement(store, entitlement);
    }),
  ];
  void loadUserData(store);

  return () => {
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
