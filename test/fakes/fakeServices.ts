import { createEmitter } from '../../dev/createEmitter';
import { createListenerStack } from '../../dev/createListenerStack';
import { type BillingOutcome, createFakeBilling } from '../../dev/fakeBilling';
import { createUserData } from '../factories';
import { createStorageEntries } from '../storageEntries';
import { createFakeClock } from './fakeClock';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';
import { createSeededRandom } from './seededRandom';

function createFakeSystem() {
  const resumes = createEmitter();
  const backPresses = createListenerStack();
  return {
    getLanguageCodes: jest.fn(() => ['en']),
    uses24HourClock: jest.fn(() => true),
    openAppSettings: jest.fn(async () => undefined),
    openSubscriptionSettings: jest.fn(async () => undefined),
    onResume: resumes.subscribe,
    onBackPress: backPresses.subscribe,
    emitResume: resumes.emit,
    emitBackPress: backPresses.emit,
  };
}

/** An utterance lasts until `stop`. */
function createFakeSpeech() {
  let resolveUtterance: (() => void) | undefined;
  return {
    speak: jest.fn(() => new Promise<void>((resolve) => (resolveUtterance = resolve))),
    stop: jest.fn(() => resolveUtterance?.()),
  };
}

/** Storage holds `data`, as `createUserData` takes it. Without `data` it is a fresh install. */
export function createFakeServices(data?) {
  const clock = createFakeClock();
  const network = { isOnline: jest.fn(async () => true) };
  const getOutcome = jest.fn((): BillingOutcome => 'success');
  let uuidCount = 0;
  return {
    billing: {
      ...createFakeBilling({ clock, network, storage: createFakeStorage(), getOutcome }),
      getOutcome,
    },
    browser: { openPage: jest.fn(async () => undefined) },
    buildInfo: { appVersion: '1.0.0', flagEmail: 'flags@example.com' },
    clipboard: { copyText: jest.fn(async () => undefined) },
    clock,
    createUuid: () => `uuid-${(uuidCount += 1)}`,
    files: {
      shareJsonFile: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
      deleteCachedFiles: jest.fn(),
    },
    haptics: { play: jest.fn() },
    logError: jest.fn(),
    mail: { compose: jest.fn(async () => 'composed') },
    network,
    notifier: createFakeNotifier(),
    random: createSeededRandom(),
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    sharing: { shareImage: jest.fn(async () => undefined) },
    speech: createFakeSpeech(),
    storage: createFakeStorage(data ? createStorageEntries(createUserData(data)) : []),
    system: createFakeSystem(),
    timePicker: { kind: 'dialog', pickTime: jest.fn(async () => null) },
  };
}
