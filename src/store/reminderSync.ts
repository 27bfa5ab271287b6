import { shallow } from 'zustand/vanilla/shallow';

import { isDayCompleted } from '../domain/dayRecord';
import { getNextDailyReminder, getTrialConversion, getTrialReminder } from '../domain/reminders';
import { createI18n } from '../i18n/createI18n';
import type { Unsubscribe } from '../services/types';
import { updateSettings } from './actions/settings';
import type { AppState } from './appState';
import type { AppStore } from './appStore';

export const DAILY_REMINDER_ID = 'daily-reminder';
export const TRIAL_REMINDER_ID = 'trial-reminder';

/** Makes the scheduled notifications match the state. Nothing else schedules or cancels one. */
async function syncReminders(store: AppStore): Promise<void> {
  const { clock, notifier } = store.services;
  const notificationPermission = await notifier.getPermission();
  const isGranted = notificationPermission === 'granted';
  store.setState({ notificationPermission });
  if (!isGranted && store.getState().settings.reminderOn)
    updateSettings(store, { reminderOn: false });

  const { days, entitlement, settings } = store.getState();
  const { t } = createI18n(settings.locale);
  const now = clock.getNow();
  if (isGranted) await notifier.setChannelName(t('notifications.channel'));

  if (settings.reminderOn) {
    const date = getNextDailyReminder(settings.reminderTime, days, now, clock.getTimeZone());
    await notifier.schedule(
      DAILY_REMINDER_ID,
      date,
      t('notifications.dailyTitle'),
      t('notifications.dailyBody'),
      true,
    );
  } else {
    await notifier.cancel(DAILY_REMINDER_ID);
  }

  const conversion = getTrialConversion(entitlement);
  const trialReminder = conversion && getTrialReminder(conversion);
  if (isGranted && trialReminder && trialReminder > now) {
    await notifier.schedule(
      TRIAL_REMINDER_ID,
      trialReminder,
      t('notifications.trialTitle'),
      t('notifications.trialBody'),
    );
  } else {
    await notifier.cancel(TRIAL_REMINDER_ID);
  }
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
    getTrialConversion(state.entitlement)?.getTime(),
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
        () => store.setState({ hasReminderError: true }),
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
