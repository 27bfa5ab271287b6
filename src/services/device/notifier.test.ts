import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createDeviceNotifier } from './notifier';

const mockRequests = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockRequests.set(request.identifier, request),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let clock;
let notifier;

function scheduleDaily(timestamp) {
  return notifier.schedule('daily', new Date(timestamp), 'Title', 'Body', true);
}

function getTriggers() {
  return [...mockRequests.values()].map((request) => request.trigger);
}

function mockPermission(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRequests.clear();
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  clock = createFakeClock();
  notifier = createDeviceNotifier(clock);
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps the response %j to %s', async (response, expected) => {
    mockPermission(response);

    expect(await notifier.getPermission()).toBe(expected);
  });

  it('is denied after a refusal, although Android can ask again', async () => {
    mockPermission({ granted: false, canAskAgain: true });

    expect(await notifier.requestPermission()).toBe('denied');
    expect(await notifier.getPermission()).toBe('denied');
  });

  it.each(['getPermission', 'requestPermission'])(
    '%s treats a blocked channel as denied on Android only',
    async (methodName) => {
      mockPermission({ granted: true, canAskAgain: true });
      Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

      const permission = await notifier[methodName]();

      expect(permission).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
    },
  );
});

describe('setChannelName', () => {
  it('creates the channel on Android only', async () => {
    await notifier.setChannelName('Reminders');

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', { name: 'Reminders', importance: 5 }]], ios: [] }),
    );
  });
});

describe('schedule, at 08:00 on Sunday 10 January', () => {
  it('uses one dated trigger without repeat', async () => {
    await notifier.schedule('trial', new Date('2027-01-12T08:00Z'), 'Title', 'Body');

    expect([...mockRequests.values()]).toMatchObject([
      {
        content: { title: 'Title', body: 'Body' },
        trigger: { type: 'date', date: new Date('2027-01-12T08:00Z'), channelId: 'reminders' },
      },
    ]);
  });

  it.each(['2027-01-10T07:59Z', '2027-01-10T08:00Z'])('drops the past date %s', async (date) => {
    await notifier.schedule('trial', new Date(date), 'Title', 'Body');

    expect(getTriggers()).toEqual([]);
  });

  it.each([
    ['2027-01-10T09:30Z', 9],
    ['2027-01-11T07:30Z', 7],
  ])('uses one daily trigger if %s is the next occurrence', async (timestamp, hour) => {
    await scheduleDaily(timestamp);

    expect(getTriggers()).toEqual([{ type: 'daily', hour, minute: 30, channelId: 'reminders' }]);
  });

  it('skips today with six weekly triggers and a dated trigger a week ahead', async () => {
    await scheduleDaily('2027-01-11T09:30Z');

    expect(getTriggers()).toMatchObject([
      ...[2, 3, 4, 5, 6, 7].map((weekday) => ({ type: 'weekly', weekday, hour: 9, minute: 30 })),
      { type: 'date', date: new Date('2027-01-17T09:30Z') },
    ]);
  });

  it('takes the hour and minute from the clock’s time zone', async () => {
    clock.setLocalTime('2027-01-10T08:00', 'Asia/Kolkata');

    await scheduleDaily('2027-01-10T03:30Z');

    expect(getTriggers()).toMatchObject([{ type: 'daily', hour: 9, minute: 0 }]);
  });

  it('replaces every trigger of the same id', async () => {
    await scheduleDaily('2027-01-11T09:30Z');

    await scheduleDaily('2027-01-10T20:00Z');

    expect(getTriggers()).toMatchObject([{ type: 'daily', hour: 20, minute: 0 }]);
  });
});

describe('schedule, on the day before daylight saving starts', () => {
  it('keeps the wall-clock time of the dated trigger', async () => {
    clock.setLocalTime('2027-03-27T08:00');

    await scheduleDaily('2027-03-28T09:30+01:00');

    expect(getTriggers().at(-1).date).toEqual(new Date('2027-04-03T09:30+01:00'));
  });
});

describe('cancel', () => {
  it('removes every trigger of the id, and no other', async () => {
    await scheduleDaily('2027-01-11T09:30Z');
    await notifier.schedule('trial', new Date('2027-01-12T08:00Z'), 'Title', 'Body');

    await notifier.cancel('daily');

    expect([...mockRequests.keys()]).toEqual(['trial-0']);
  });
});

describe('delivery', () => {
  it('shows a notification that is due while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('calls the onOpen listener for a tapped notification', () => {
    const listener = jest.fn();
    notifier.onOpen(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
