import { toZonedTime } from 'date-fns-tz/toZonedTime';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  addLocalDays,
  getInstant,
  getLocalDate,
  getWeekdayIndex,
  toLocalTime,
} from '../../domain/localDate';
import type { Clock, Notifier } from '../types';

const CHANNEL_ID = 'reminders';
const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

type Trigger = Notifications.SchedulableNotificationTriggerInput;

/**
 * Repeating triggers have no start date. If a daily trigger would fire before `start`, each weekday
 * gets its own trigger: weekly, or dated for a weekday whose next occurrence must be skipped.
 */
function createRepeatingTriggers(start: Date, clock: Clock): Trigger[] {
  const timeZone = clock.getTimeZone();
  const wallClock = toZonedTime(start, timeZone);
  const time = { hour: wallClock.getHours(), minute: wallClock.getMinutes() };
  const startDate = getLocalDate(start, timeZone);
  const getOccurrence = (dayOffset: number): Date =>
    getInstant(addLocalDays(startDate, dayOffset), toLocalTime(wallClock), timeZone);

  if (getOccurrence(-1) <= clock.getNow()) return [{ type: DAILY, ...time }];
  return DAY_OFFSETS.map((dayOffset) =>
    getOccurrence(dayOffset - DAY_OFFSETS.length) > clock.getNow()
      ? { type: DATE, date: getOccurrence(dayOffset) }
      : { type: WEEKLY, weekday: getWeekdayIndex(addLocalDays(startDate, dayOffset)) + 1, ...time },
  );
}

async function cancelTriggers(id: string): Promise<void> {
  await Promise.all(
    DAY_OFFSETS.map((index) => Notifications.cancelScheduledNotificationAsync(`${id}-${index}`)),
  );
}

/** Android's settings can turn off the channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createDeviceNotifier(clock: Clock): Notifier {
  let hasRequestedPermission = false;

  // Without a handler, a reminder that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    async getPermission() {
      // Android reports the status `denied` before the first request too, so it cannot be used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return (await isChannelBlocked()) ? 'denied' : 'granted';
      return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      hasRequestedPermission = true;
      return granted && !(await isChannelBlocked()) ? 'granted' : 'denied';
    },
    async schedule(id, date, title, body, repeat = false) {
      await cancelTriggers(id);
      if (!repeat && date <= clock.getNow()) return;
      const triggers: Trigger[] = repeat
        ? createRepeatingTriggers(date, clock)
        : [{ type: DATE, date }];
      for (const [index, trigger] of triggers.entries()) {
        await Notifications.scheduleNotificationAsync({
          identifier: `${id}-${index}`,
          content: { title, body, sound: true },
          trigger: { ...trigger, channelId: CHANNEL_ID },
        });
      }
    },
    cancel: cancelTriggers,
    onOpen(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
