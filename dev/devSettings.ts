import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { BillingOutcome } from './fakeBilling';

interface DevSettings {
  /** Added to the real date. */
  readonly dayOffset: number;
  readonly billingOutcome: BillingOutcome;
  readonly isOffline: boolean;
  readonly isMailAppMissing: boolean;
  readonly areNotificationsDenied: boolean;
  readonly areWritesFailing: boolean;
}

const DEFAULT_SETTINGS: DevSettings = {
  dayOffset: 0,
  billingOutcome: 'success',
  isOffline: false,
  isMailAppMissing: false,
  areNotificationsDenied: false,
  areWritesFailing: false,
};

/** The developer panel's state. It survives a reload and "Erase all data". */
export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'dev/settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
