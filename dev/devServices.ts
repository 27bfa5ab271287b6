import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';

import type { Clock, Network, Notifier, Services } from '../src/services/types';
import { createBrowserServices } from './browser/createBrowserServices';
import { useDevSettings } from './devSettings';
import { createFakeBilling } from './fakeBilling';

function createPlatformServices(): Omit<Services, 'billing'> {
  if (Platform.OS === 'web') return createBrowserServices();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications warns when a browser loads it.
  return require('../src/services/device/createDeviceServices').createDeviceServices();
}

const base = createPlatformServices();
const getSettings = useDevSettings.getState;

const clock: Clock = {
  ...base.clock,
  getNow: () => addDays(base.clock.getNow(), getSettings().dayOffset),
};

const network: Network = {
  isOnline: async () => !getSettings().isOffline && (await base.network.isOnline()),
};

const notifier: Notifier = {
  ...base.notifier,
  getPermission: async () =>
    getSettings().areNotificationsDenied ? 'denied' : base.notifier.getPermission(),
  requestPermission: async () =>
    getSettings().areNotificationsDenied ? 'denied' : base.notifier.requestPermission(),
  // The system schedules by the real date.
  schedule: (id, date, ...rest) =>
    base.notifier.schedule(id, addDays(date, -getSettings().dayOffset), ...rest),
};

export const fakeBilling = createFakeBilling({
  clock,
  network,
  storage: base.storage,
  getOutcome: () => getSettings().billingOutcome,
});

/** The platform's services, with fake billing and the developer panel's overrides. */
export const devServices: Services = {
  ...base,
  billing: fakeBilling,
  clock,
  network,
  notifier,
  mail: {
    compose: async (message) =>
      getSettings().isMailAppMissing ? 'unavailable' : base.mail.compose(message),
  },
  storage: {
    ...base.storage,
    async setItem(key, value) {
      if (getSettings().areWritesFailing) throw new Error(`Cannot write ${key}: areWritesFailing`);
      await base.storage.setItem(key, value);
    },
  },
  system: {
    ...base.system,
    // On a phone these conditions change while the app is in the background.
    onResume(listener) {
      const subscriptions = [
        base.system.onResume(listener),
        useDevSettings.subscribe(() => listener()),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  },
};
