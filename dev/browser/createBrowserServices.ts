import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { deviceBrowser } from '../../src/services/device/browser';
import { getBuildInfo } from '../../src/services/device/buildInfo';
import { deviceClipboard } from '../../src/services/device/clipboard';
import { deviceClock } from '../../src/services/device/clock';
import { deviceNetwork } from '../../src/services/device/network';
import { deviceSpeech } from '../../src/services/device/speech';
import { deviceSystem } from '../../src/services/device/system';
import type { NotificationPermission, Notifier, Services } from '../../src/services/types';
import { createListenerStack } from '../createListenerStack';
import { createBrowserSpeech } from './createBrowserSpeech';
import { browserFiles, browserSharing } from './fileTransfer';
import { TimeInput } from './TimeInput';

const PERMISSION_KEY = 'dev/notificationPermission';

/** Remembers a permission request, and logs what a phone would schedule. */
const browserNotifier: Notifier = {
  setChannelName: async () => undefined,
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined'),
  async requestPermission(): Promise<NotificationPermission> {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  schedule: async (id, date, title) =>
    console.info(`Scheduled ${id} for ${date.toISOString()}: ${title}`),
  cancel: async () => undefined,
  onOpen: () => () => undefined,
};

/** Device adapters, with fakes for what a browser lacks. Escape acts as Android's back button. */
export function createBrowserServices(): Omit<Services, 'billing'> {
  const backPresses = createListenerStack();
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backPresses.emit();
  });

  return {
    browser: deviceBrowser,
    buildInfo: getBuildInfo(),
    clipboard: deviceClipboard,
    clock: deviceClock,
    createUuid: randomUUID,
    files: browserFiles,
    haptics: { play: () => undefined },
    logError: console.info,
    mail: {
      async compose({ recipient, subject, body }) {
        console.info(`To: ${recipient}\nSubject: ${subject}\n\n${body}`);
        return 'composed';
      },
    },
    network: deviceNetwork,
    notifier: browserNotifier,
    random: Math.random,
    screenReader: { announce: () => undefined, focus: () => undefined },
    sharing: browserSharing,
    speech: createBrowserSpeech(deviceSpeech),
    storage: AsyncStorage,
    system: {
      ...deviceSystem,
      openAppSettings: async () => console.info('A phone opens its settings for the app here'),
      openSubscriptionSettings: async () =>
        console.info('A phone opens the store’s subscription page here'),
      onBackPress: backPresses.subscribe,
    },
    timePicker: { kind: 'inline', Picker: TimeInput },
  };
}
