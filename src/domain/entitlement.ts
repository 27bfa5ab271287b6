import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { timestampSchema } from './localDate';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export const entitlementSchema = v.object({
  pro: v.boolean(),
  plan: v.picklist(['weekly', 'yearly', 'none']),
  inTrial: v.boolean(),
  /** False once the user has cancelled in the app store. */
  willRenew: v.boolean(),
  trialEndsAt: v.nullable(timestampSchema),
  expiresAt: v.nullable(timestampSchema),
  lastVerifiedAt: timestampSchema,
});

export type Entitlement = Readonly<v.InferOutput<typeof entitlementSchema>>;

export function createFreeEntitlement(now: Date): Entitlement {
  return {
    pro: false,
    plan: 'none',
    inTrial: false,
    willRenew: false,
    trialEndsAt: null,
    expiresAt: null,
    lastVerifiedAt: now.toISOString(),
  };
}

/** True for three days after `expiresAt`, unless the app store has answered since `expiresAt`. */
export function isInGracePeriod(
  { pro, expiresAt, lastVerifiedAt }: Entitlement,
  now: Date,
): boolean {
  if (!pro || expiresAt === null) return false;
  const expiryTime = Date.parse(expiresAt);
  const elapsedMs = now.getTime() - expiryTime;
  return Date.parse(lastVerifiedAt) < expiryTime && elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS;
}

export function hasProAccess(entitlement: Entitlement, now: Date): boolean {
  if (!entitlement.pro || entitlement.expiresAt === null) return false;
  return now.getTime() < Date.parse(entitlement.expiresAt) || isInGracePeriod(entitlement, now);
}
