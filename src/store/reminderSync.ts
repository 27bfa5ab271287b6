import type { TFunction } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import { isDayCompleted } from '../domain/dayRecord';
import {
  getNextDailyReminderTime,
  getTrialConversionTime,
  getTrialReminderTime,
} from '../domain/reminders';
import { getI18n } from '../i18n/createI18n';
import type { Unsubscribe } from '../services/types';
import { updateSettings } from './actions/settings';
import type { AppState } from './appState';
import type { AppStore } from './appStore';

export const DAILY_REMINDER_ID = 'daily-reminder';
export const TRIAL_REMINDER_ID = 'trial-reminder';

function syncDailyReminder({ getState, services }: AppStore, t: TFunction): Promise<void> {
  const { clock, notifier } = services;
  const { days, settings } = getState();
  if (!settings.reminderOn) return notifier.cancel(DAILY_REMINDER_ID);
  const date = getNextDailyReminderTime(
    settings.reminderTime,
    days,
    clock.getNow(),
    clock.getTimeZone(),
  );
  const title = t('notifications.dailyTitle');
  return notifier.schedule(DAILY_REMINDER_ID, date, title, t('notifications.dailyBody'), true);
}

function syncTrialReminder({ getState, services }: AppStore, t: TFunction): Promise<void> {
  const { clock, notifier } = services;
  const { entitlement, notificationPermission } = getState();
  const conversion = getTrialConversionTime(entitlement);
  const date = conversion && getTrialReminderTime(conversion);
  if (notificationPermission !== 'granted' || !date || date <= clock.getNow()) {
    return notifier.cancel(TRIAL_REMINDER_ID);
  }
  const title = t('notifications.trialTitle');
  return notifier.schedule(TRIAL_REMINDER_ID, date, title, t('notifications.trialBody'));
}

/** Makes the scheduled notifications match the state. Nothing else schedules or cancels one. */
async function syncReminders(store: AppStore): Promise<void> {
  const { notifier } = store.services;
  const notificationPermission = await notifier.getPermission();
  const { locale, reminderOn } = store.getState().settings;
  const { t } = getI18n(locale);
  store.setState({ notificationPermission });
  if (notificationPermission === 'granted') {
    await notifier.setChannelName(t('notifications.channel'));
  } else if (reminderOn) {
    updateSettings(store, { reminderOn: false });
  }
  // A failure of the daily reminder must not cost the user the trial reminder.
  await syncDailyReminder(store, t).finally(() => syncTrialReminder(store, t));
}

function getReminderInputs(state: AppState): unknown[] {
  return [
    state.status,
    state.notificationPermission,
    state.today,
    state.timeZone,
    isDayCompleted(state.days, state.today),
    state.settings.reminderOn,
    state.settings.reminderTime,
    state.settings.locale,
    getTrialConversionTime(state.entitlement)?.getTime(),
  ];
}

/** Syncs when an input changes, and on resume, when the permission or time zone may have changed. */
export function startReminderSync(store: AppStore): Unsubscribe {
  let lastSync = Promise.resolve();

  function enqueueSync(): void {
    if (store.getState().status !== 'ready') return;
    lastSync = lastSync
      .then(() => syncReminders(store))
      .then(
        () => store.setState({ hasReminderError: false }),
        (error) => {
          store.services.logError('Scheduling reminders failed', error);
          store.setState({ hasReminderError: true });
        },
      );
  }

  const unsubscribeFromResume = store.services.system.onResume(enqueueSync);
  const unsubscribeFromState = store.subscribe((state, previousState) => {
    if (!shallow(getReminderInputs(state), getReminderInputs(previousState))) enqueueSync();
  });
  return () => {
    unsubscribeFromResume();
    unsubscribeFromState();
  };
}
