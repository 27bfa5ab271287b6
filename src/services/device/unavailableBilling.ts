import { createFreeEntitlement } from '../../domain/entitlement';
import type { Billing, Clock } from '../types';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('This build has no store billing adapter'));
}

/** Reports billing as unavailable and grants nothing. */
export function createUnavailableBilling(clock: Clock): Billing {
  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: async () => createFreeEntitlement(clock.getNow()),
    onChange: () => () => undefined,
  };
}
