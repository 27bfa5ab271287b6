import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { deviceBrowser } from './browser';
import { getBuildInfo } from './buildInfo';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceMail } from './mail';
import { deviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { deviceScreenReader } from './screenReader';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';
import { deviceSystem } from './system';
import { deviceTimePicker } from './timePicker';
import { createUnavailableBilling } from './unavailableBilling';

export function createDeviceServices(): Services {
  return {
    billing: createUnavailableBilling(deviceClock),
    browser: deviceBrowser,
    buildInfo: getBuildInfo(),
    clipboard: deviceClipboard,
    clock: deviceClock,
    createUuid: randomUUID,
    files: deviceFiles,
    haptics: deviceHaptics,
    logError: console.warn,
    mail: deviceMail,
    network: deviceNetwork,
    notifier: createDeviceNotifier(deviceClock),
    random: Math.random,
    screenReader: deviceScreenReader,
    sharing: deviceSharing,
    speech: deviceSpeech,
    storage: AsyncStorage,
    system: deviceSystem,
    timePicker: deviceTimePicker,
  };
}
