import type { Settings } from '../../domain/settings';
import { getI18n } from '../../i18n/createI18n';
import type { AppStore } from '../appStore';
import { refreshDailySet } from './day';

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  const settings = { ...store.getState().settings, ...changes };
  store.setState({ settings });
  store.repository.savePartition({ path: 'settings', value: settings });
}

export function completeOnboarding(store: AppStore): void {
  updateSettings(store, { onboarded: true });
  refreshDailySet(store);
}

/** Resolves to true if notifications are allowed. */
export async function requestNotificationPermission(store: AppStore): Promise<boolean> {
  const { notifier } = store.services;
  const { t } = getI18n(store.getState().settings.locale);
  try {
    await notifier.setChannelName(t('notifications.channel'));
    const notificationPermission = await notifier.requestPermission();
    store.setState({ notificationPermission });
    return notificationPermission === 'granted';
  } catch (error) {
    store.services.logError('The permission request failed', error);
    store.setState({ hasReminderError: true });
    return false;
  }
}

/** Resolves to false, with the reminder off, if notifications are not allowed. */
export async function enableReminder(store: AppStore): Promise<boolean> {
  const reminderOn = await requestNotificationPermission(store);
  updateSettings(store, { reminderOn });
  return reminderOn;
}
