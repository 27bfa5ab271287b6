import { createFakeClock } from '../test/fakes/fakeClock';
import { createFakeStorage } from '../test/fakes/fakeStorage';
import { createFakeBilling, LATE_SUCCESS_DELAY_MS } from './fakeBilling';

/** The clock starts at 08:00 UTC on 10 January 2027. */
function createBillingFixture({
  outcome = 'success',
  isOnline = true,
  storage = createFakeStorage(),
} = {}) {
  const clock = createFakeClock();
  const network = { isOnline: async () => isOnline };
  const billing = createFakeBilling({ clock, network, storage, getOutcome: () => outcome });
  const listener = jest.fn();
  const unsubscribe = billing.onChange(listener);
  return { billing, clock, storage, listener, unsubscribe };
}

/** Runs every timer, and settles as `promise` does. */
async function waitForResult(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

async function createTrialFixture() {
  const fixture = createBillingFixture();
  await waitForResult(fixture.billing.purchase('weekly'));
  return fixture;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('getProducts', () => {
  it('offers a 3-day trial with the weekly plan only', async () => {
    const { billing } = createBillingFixture();

    expect(await billing.getProducts()).toEqual([
      { planId: 'weekly', price: 1.99, currencyCode: 'USD', trialDays: 3 },
      { planId: 'yearly', price: 24.99, currencyCode: 'USD', trialDays: 0 },
    ]);
  });

  it('offers no second trial', async () => {
    const { billing } = await createTrialFixture();

    await billing.expireSubscription();

    expect(await billing.getProducts()).toMatchObject([{ trialDays: 0 }, { trialDays: 0 }]);
  });
});

describe('purchase', () => {
  it.each([
    ['weekly', true, '2027-01-13T08:00:00.000Z', '2027-01-13T08:00:00.000Z'],
    ['yearly', false, null, '2028-01-10T08:00:00.000Z'],
  ])('starts the %s plan with inTrial %s', async (plan, inTrial, trialEndsAt, expiresAt) => {
    const { billing, listener } = createBillingFixture();

    const result = await waitForResult(billing.purchase(plan));

    expect(result).toMatchObject({
      status: 'purchased',
      entitlement: { pro: true, willRenew: true, plan, inTrial, trialEndsAt, expiresAt },
    });
    expect(listener.mock.calls).toEqual([[result.entitlement]]);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['timedOut', 'timeout'],
  ])('returns status %s and grants nothing on the outcome %s', async (status, outcome) => {
    const { billing } = createBillingFixture({ outcome });

    expect(await waitForResult(billing.purchase('weekly'))).toEqual({ status });
    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  it('rejects and grants nothing on the outcome networkError', async () => {
    const { billing } = createBillingFixture({ outcome: 'networkError' });

    await expect(waitForResult(billing.purchase('weekly'))).rejects.toThrow('networkError');
    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  it.each([
    [9999, []],
    [10_000, [{ status: 'timedOut' }]],
  ])('after %i ms of a timeout has the results %j', async (elapsedMs, expectedResults) => {
    const { billing } = createBillingFixture({ outcome: 'timeout' });
    const results = [];

    billing.purchase('weekly').then((result) => results.push(result));
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(results).toEqual(expectedResults);
  });

  it('calls onChange after the timeout on the outcome lateSuccess', async () => {
    const { billing, listener } = createBillingFixture({ outcome: 'lateSuccess' });
    const result = billing.purchase('weekly');
    await jest.advanceTimersByTimeAsync(10_000);
    const callCountAtTimeout = listener.mock.calls.length;

    await jest.advanceTimersByTimeAsync(LATE_SUCCESS_DELAY_MS);

    expect(await result).toEqual({ status: 'timedOut' });
    expect(callCountAtTimeout).toBe(0);
    expect(listener.mock.calls).toMatchObject([[{ pro: true }]]);
  });
});

describe('subscription', () => {
  it('is restored by a new instance with the same storage', async () => {
    const { storage } = await createTrialFixture();

    const { billing } = createBillingFixture({ storage });

    expect(await waitForResult(billing.restore())).toMatchObject({ pro: true, plan: 'weekly' });
  });

  it.each([
    ['2027-01-13T07:59', true, '2027-01-13T08:00:00.000Z'],
    ['2027-01-13T08:00', false, '2027-01-20T08:00:00.000Z'],
    ['2027-02-01T08:00', false, '2027-02-03T08:00:00.000Z'],
  ])('at %s has inTrial %s and expiresAt %s', async (dateTime, inTrial, expiresAt) => {
    const { billing, clock } = await createTrialFixture();

    clock.setLocalTime(dateTime);

    expect(await billing.getEntitlement()).toMatchObject({ pro: true, inTrial, expiresAt });
  });

  it.each([
    ['renewSubscription', { pro: true, inTrial: false, expiresAt: '2027-01-17T08:00:00.000Z' }],
    ['cancelSubscription', { pro: true, willRenew: false, expiresAt: '2027-01-13T08:00:00.000Z' }],
    ['expireSubscription', { pro: false, plan: 'none' }],
  ])('reports %s through onChange and getEntitlement', async (methodName, expectedEntitlement) => {
    const { billing, listener } = await createTrialFixture();

    await billing[methodName]();

    expect(listener.mock.lastCall).toMatchObject([expectedEntitlement]);
    expect(await billing.getEntitlement()).toMatchObject(expectedEntitlement);
  });

  it('ends at expiresAt once cancelled', async () => {
    const { billing, clock } = await createTrialFixture();
    await billing.cancelSubscription();

    clock.setLocalTime('2027-01-13T08:00');

    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  it('is not created by renewSubscription', async () => {
    const { billing } = createBillingFixture();

    await billing.renewSubscription();

    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  it('does not call an unsubscribed listener', async () => {
    const { billing, listener, unsubscribe } = createBillingFixture();

    unsubscribe();
    await waitForResult(billing.purchase('weekly'));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('offline', () => {
  it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])('rejects %s', async (name) => {
    const { billing } = createBillingFixture({ isOnline: false });

    await expect(waitForResult(billing[name]('weekly'))).rejects.toThrow('unreachable');
  });
});
