import { addHours } from 'date-fns/addHours';

import { createFreeEntitlement, type Entitlement } from '../src/domain/entitlement';
import type { PlanId, Product } from '../src/domain/products';
import type { Billing, Clock, KeyValueStorage, Network } from '../src/services/types';
import { createEmitter } from './createEmitter';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'networkError',
  'timeout',
  'lateSuccess',
] as const;
export const PURCHASE_DELAY_MS = 600;
export const PURCHASE_TIMEOUT_MS = 10_000;
export const LATE_SUCCESS_DELAY_MS = 5000;

const STORAGE_KEY = 'dev/subscription';
const TRIAL_DAYS = 3;
const PERIOD_DAYS = { weekly: 7, yearly: 365 };

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

interface Subscription {
  readonly plan: PlanId;
  readonly inTrial: boolean;
  readonly willRenew: boolean;
  readonly expiresAt: string;
}

/** Adds the changes that happen in an app store, outside the app. Each one calls `onChange`. */
interface FakeBilling extends Billing {
  /** Ends the trial or the current period now, and starts a paid period. */
  renewSubscription(): Promise<void>;
  cancelSubscription(): Promise<void>;
  expireSubscription(): Promise<void>;
}

interface FakeBillingOptions {
  readonly clock: Clock;
  readonly network: Network;
  /** Holds the subscription across restarts, as an app store account does. */
  readonly storage: KeyValueStorage;
  readonly getOutcome: () => BillingOutcome;
}

function getPeriodEnd(start: Date | string, dayCount: number): string {
  return addHours(start, 24 * dayCount).toISOString();
}

function createPaidPeriod(plan: PlanId, start: Date | string): Subscription {
  return {
    plan,
    inTrial: false,
    willRenew: true,
    expiresAt: getPeriodEnd(start, PERIOD_DAYS[plan]),
  };
}

function toEntitlement(subscription: Subscription | null, now: Date): Entitlement {
  let period = subscription;
  while (period && new Date(period.expiresAt) <= now) {
    period = period.willRenew ? createPaidPeriod(period.plan, period.expiresAt) : null;
  }
  if (!period) return createFreeEntitlement(now);
  const trialEndsAt = period.inTrial ? period.expiresAt : null;
  return { ...period, pro: true, trialEndsAt, lastVerifiedAt: now.toISOString() };
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function createFakeBilling({
  clock,
  network,
  storage,
  getOutcome,
}: FakeBillingOptions): FakeBilling {
  const changes = createEmitter<Entitlement>();

  async function assertOnline(): Promise<void> {
    if (!(await network.isOnline())) throw new Error('The fake store is unreachable: offline');
  }

  async function readSubscription(): Promise<Subscription | null> {
    const [entry] = await storage.multiGet([STORAGE_KEY]);
    return JSON.parse(entry?.[1] ?? 'null');
  }

  async function writeSubscription(subscription: Subscription): Promise<Entitlement> {
    await storage.setItem(STORAGE_KEY, JSON.stringify(subscription));
    const entitlement = toEntitlement(subscription, clock.getNow());
    changes.emit(entitlement);
    return entitlement;
  }

  async function updateSubscription(
    getChanges: (plan: PlanId) => Partial<Subscription>,
  ): Promise<void> {
    const { plan, inTrial, willRenew, expiresAt } = toEntitlement(
      await readSubscription(),
      clock.getNow(),
    );
    if (plan === 'none' || expiresAt === null) return;
    await writeSubscription({ plan, inTrial, willRenew, expiresAt, ...getChanges(plan) });
  }

  /** An app store account gets the trial only with its first subscription. */
  async function getTrialDays(planId: PlanId): Promise<number> {
    return planId === 'weekly' && (await readSubscription()) === null ? TRIAL_DAYS : 0;
  }

  async function startSubscription(planId: PlanId): Promise<Entitlement> {
    const trialDays = await getTrialDays(planId);
    const paidPeriod = createPaidPeriod(planId, clock.getNow());
    const trial = { inTrial: true, expiresAt: getPeriodEnd(clock.getNow(), trialDays) };
    return writeSubscription(trialDays > 0 ? { ...paidPeriod, ...trial } : paidPeriod);
  }

  async function getEntitlement(): Promise<Entitlement> {
    await assertOnline();
    return toEntitlement(await readSubscription(), clock.getNow());
  }

  return {
    async getProducts(): Promise<Product[]> {
      await assertOnline();
      return [
        {
          planId: 'weekly',
          price: 1.99,
          currencyCode: 'USD',
          trialDays: await getTrialDays('weekly'),
        },
        { planId: 'yearly', price: 24.99, currencyCode: 'USD', trialDays: 0 },
      ];
    },
    async purchase(planId) {
      const outcome = getOutcome();
      await assertOnline();
      if (outcome === 'timeout' || outcome === 'lateSuccess') {
        await waitForDelay(PURCHASE_TIMEOUT_MS);
        if (outcome === 'lateSuccess') {
          setTimeout(() => startSubscription(planId), LATE_SUCCESS_DELAY_MS);
        }
        return { status: 'timedOut' };
      }
      await waitForDelay(PURCHASE_DELAY_MS);
      if (outcome === 'networkError') throw new Error('The fake store failed: networkError');
      if (outcome === 'cancelled') return { status: 'cancelled' };
      return { status: 'purchased', entitlement: await startSubscription(planId) };
    },
    async restore() {
      await waitForDelay(PURCHASE_DELAY_MS);
      return getEntitlement();
    },
    getEntitlement,
    onChange: changes.subscribe,
    renewSubscription: () => updateSubscription((plan) => createPaidPeriod(plan, clock.getNow())),
    cancelSubscription: () => updateSubscription(() => ({ willRenew: false })),
    expireSubscription: () =>
      updateSubscription(() => ({ willRenew: false, expiresAt: clock.getNow().toISOString() })),
  };
}
