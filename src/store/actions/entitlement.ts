import { type Entitlement, hasProAccess, isInGracePeriod } from '../../domain/entitlement';
import type { PlanId } from '../../domain/products';
import { isTrialEnding } from '../../domain/reminders';
import type { AppStore } from '../appStore';
import { saveFact } from './saves';

export type BillingError = 'cancelled' | 'timedOut' | 'failed' | 'nothingToRestore';

/** Sets `entitlement` and what it allows at the current time. */
export function updateProAccess(store: AppStore, entitlement: Entitlement): void {
  const now = store.services.clock.getNow();
  store.setState({
    entitlement,
    isPro: hasProAccess(entitlement, now),
    isTrialEnding: isTrialEnding(entitlement, now),
  });
}

/** Applies and caches an answer from the app store. */
export function applyEntitlement(store: AppStore, entitlement: Entitlement): void {
  updateProAccess(store, entitlement);
  store.repository.saveEntitlement(entitlement);
  const { isPro, pendingSaveFactId } = store.getState();
  if (isPro && pendingSaveFactId !== null) saveFact(store, pendingSaveFactId);
}

export async function refreshEntitlement(store: AppStore): Promise<void> {
  const previousEntitlement = store.getState().entitlement;
  try {
    const entitlement = await store.services.billing.getEntitlement();
    // A purchase or an `onChange` event during the request is more recent.
    if (store.getState().entitlement === previousEntitlement) applyEntitlement(store, entitlement);
  } catch (error) {
    store.services.logError('Refreshing the entitlement failed', error);
    // The app store is unreachable, so the cached entitlement applies, with its grace period.
    updateProAccess(store, store.getState().entitlement);
  }
}

/** Evaluates the cached entitlement at the current time, and asks billing once it has expired. */
export function checkProExpiry(store: AppStore): void {
  const { entitlement } = store.getState();
  updateProAccess(store, entitlement);
  if (isInGracePeriod(entitlement, store.services.clock.getNow())) void refreshEntitlement(store);
}

/** Resolves to null on success. After an error the state is unchanged. */
export async function purchasePlan(store: AppStore, planId: PlanId): Promise<BillingError | null> {
  try {
    const result = await store.services.billing.purchase(planId);
    if (result.status !== 'purchased') return result.status;
    applyEntitlement(store, result.entitlement);
    return null;
  } catch (error) {
    store.services.logError('The purchase failed', error);
    return 'failed';
  }
}

/** Resolves to null if a subscription was restored. */
export async function restorePurchases(store: AppStore): Promise<BillingError | null> {
  try {
    applyEntitlement(store, await store.services.billing.restore());
    return store.getState().isPro ? null : 'nothingToRestore';
  } catch (error) {
    store.services.logError('Restoring purchases failed', error);
    return 'failed';
  }
}
