import {
  LATE_SUCCESS_DELAY_MS,
  PURCHASE_DELAY_MS,
  PURCHASE_TIMEOUT_MS,
} from '../../../dev/fakeBilling';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  advanceTimers,
  launchStore,
  pollStore,
  restartStore,
  resumeStore,
} from '../../../test/launchStore';
import { runPurchase } from '../../../test/storeFlows';
import { restorePurchases } from './entitlement';

/** The trial expires at 08:00 on 13 January, and then renews. */
async function launchTrialStore() {
  const store = await launchStore();
  await runPurchase(store, 'weekly');
  return store;
}

function setOnline(store, isOnline) {
  store.services.network.isOnline.mockResolvedValue(isOnline);
}

async function runRestore(store) {
  const result = restorePurchases(store);
  await advanceTimers(PURCHASE_DELAY_MS);
  return result;
}

describe('purchasePlan', () => {
  it.each(['weekly', 'yearly'])('grants Pro with the %s plan', async (plan) => {
    const store = await launchStore();

    const error = await runPurchase(store, plan);

    expect(error).toBeNull();
    expect(store.getState()).toMatchObject({ isPro: true, entitlement: { plan } });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['failed', 'networkError'],
    ['timedOut', 'timeout'],
  ])('returns %s and changes nothing on the outcome %s', async (expectedError, outcome) => {
    const store = await launchStore();
    const state = store.getState();
    store.services.billing.getOutcome.mockReturnValue(outcome);

    const error = await runPurchase(store, 'weekly', PURCHASE_TIMEOUT_MS);

    expect(error).toBe(expectedError);
    expect(store.getState()).toEqual(state);
  });

  it('grants Pro for a success that arrives after the timeout', async () => {
    const store = await launchStore();
    store.services.billing.getOutcome.mockReturnValue('lateSuccess');

    const error = await runPurchase(store, 'weekly', PURCHASE_TIMEOUT_MS);
    await advanceTimers(LATE_SUCCESS_DELAY_MS);

    expect(error).toBe('timedOut');
    expect(store.getState().isPro).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('grants Pro on an install without a cached entitlement', async () => {
    const { services } = await launchTrialStore();
    setOnline({ services }, false);
    const store = await launchStore({ services: { ...services, storage: createFakeStorage() } });
    const wasPro = store.getState().isPro;
    setOnline(store, true);

    const error = await runRestore(store);

    expect(wasPro).toBe(false);
    expect(error).toBeNull();
    expect(store.getState().isPro).toBe(true);
  });

  it('returns nothingToRestore without a subscription', async () => {
    expect(await runRestore(await launchStore())).toBe('nothingToRestore');
  });

  it('returns failed and keeps Pro while offline', async () => {
    const store = await launchTrialStore();
    setOnline(store, false);

    expect(await runRestore(store)).toBe('failed');
    expect(store.getState().isPro).toBe(true);
  });
});

describe('entitlement refresh', () => {
  const RENEWED_ENTITLEMENT = { pro: true, inTrial: false, expiresAt: '2027-01-20T08:00:00.000Z' };

  it('runs on launch', async () => {
    const store = await restartStore(await launchTrialStore(), { dateTime: '2027-01-18T08:00' });

    expect(store.getState()).toMatchObject({ isPro: true, entitlement: RENEWED_ENTITLEMENT });
  });

  it.each([
    ['on resume', resumeStore, '2027-01-18T08:00'],
    ['at expiresAt with the app open', pollStore, '2027-01-13T08:00'],
  ])('runs %s', async (_, moveClock, dateTime) => {
    const store = await launchTrialStore();

    await moveClock(store, dateTime);

    expect(store.getState()).toMatchObject({ isPro: true, entitlement: RENEWED_ENTITLEMENT });
  });

  it('applies and caches an onChange event', async () => {
    const store = await launchTrialStore();
    setOnline(store, false);

    await store.services.billing.expireSubscription();
    const restartedStore = await restartStore(store);

    expect(store.getState().isPro).toBe(false);
    expect(restartedStore.getState().isPro).toBe(false);
  });

  it('ignores a stale response that arrives after a purchase', async () => {
    const store = await launchStore();
    const staleEntitlement = store.getState().entitlement;
    const response = new Promise((resolve) => setTimeout(resolve, 2000, staleEntitlement));
    jest.spyOn(store.services.billing, 'getEntitlement').mockReturnValueOnce(response);

    await resumeStore(store, '2027-01-10T08:01');
    await runPurchase(store, 'yearly');
    await advanceTimers(2000);

    expect(store.getState().isPro).toBe(true);
  });
});

describe('grace period', () => {
  describe.each([
    ['2027-01-13T07:59:59.999', true],
    ['2027-01-13T08:00:00.000', true],
    ['2027-01-16T07:59:59.999', true],
    ['2027-01-16T08:00:00.000', false],
  ])('offline at %s', (dateTime, expectedIsPro) => {
    it(`sets isPro to ${expectedIsPro} from the cache on launch`, async () => {
      const store = await launchTrialStore();
      setOnline(store, false);

      const restartedStore = await restartStore(store, { dateTime });

      expect(restartedStore.getState().isPro).toBe(expectedIsPro);
    });

    it(`sets isPro to ${expectedIsPro} with the app open`, async () => {
      const store = await launchTrialStore();
      setOnline(store, false);

      await pollStore(store, dateTime);

      expect(store.getState().isPro).toBe(expectedIsPro);
    });
  });

  it.each([
    [true, '2027-01-13T07:59:59.999'],
    [false, '2027-01-13T08:00:00.000'],
  ])('sets isPro to %s for a cancelled plan online at %s', async (expectedIsPro, dateTime) => {
    const store = await launchTrialStore();
    await store.services.billing.cancelSubscription();

    await pollStore(store, dateTime);

    expect(store.getState().isPro).toBe(expectedIsPro);
  });

  it('does not apply offline once billing has reported the expiry', async () => {
    const store = await launchTrialStore();
    await store.services.billing.cancelSubscription();
    await resumeStore(store, '2027-01-13T09:00');

    setOnline(store, false);
    const restartedStore = await restartStore(store, { dateTime: '2027-01-14T08:00' });

    expect(restartedStore.getState().isPro).toBe(false);
  });
});
