import {
  advanceTimers,
  launchStore,
  pollStore,
  restartStore,
  resumeStore,
} from '../../test/launchStore';
import { readCards } from '../../test/storeFlows';
import germanMessages from '../i18n/locales/de.json';
import englishMessages from '../i18n/locales/en.json';
import { enableReminder, updateSettings } from './actions/settings';
import { DAILY_REMINDER_ID } from './reminderSync';

const getDailyReminder = (store) => store.services.notifier.scheduled.get(DAILY_REMINDER_ID);

/** The reminder is set for 09:00, at 08:00 on 10 January in London. */
async function launchStoreWithReminder() {
  const store = await launchStore();
  await enableReminder(store);
  await advanceTimers();
  return store;
}

describe('daily reminder', () => {
  it('repeats from the next occurrence of reminderTime', async () => {
    const store = await launchStoreWithReminder();

    expect(getDailyReminder(store)).toEqual({
      date: new Date('2027-01-10T09:00Z'),
      title: englishMessages.notifications.dailyTitle,
      body: englishMessages.notifications.dailyBody,
      repeat: true,
    });
  });

  it.each([
    [4, '2027-01-10T09:00Z'],
    [5, '2027-01-11T09:00Z'],
  ])('scenario needless reminder: after %i cards it repeats from %s', async (cardCount, start) => {
    const store = await launchStoreWithReminder();

    readCards(store, cardCount);
    await advanceTimers();

    expect(getDailyReminder(store)).toMatchObject({ date: new Date(start), repeat: true });
  });

  it.each([
    ['on resume', resumeStore],
    ['with the app open', pollStore],
  ])("scenario reminder's zone: moves to 09:00 in New York %s", async (_, moveClock) => {
    const store = await launchStoreWithReminder();

    await moveClock(store, '2027-01-10T07:00', 'America/New_York');

    expect(getDailyReminder(store).date).toEqual(new Date('2027-01-10T09:00-05:00'));
  });

  it('keeps its wall-clock time across a daylight-saving change', async () => {
    const store = await launchStoreWithReminder();

    await resumeStore(store, '2027-03-13T12:00', 'America/New_York');

    expect(getDailyReminder(store).date).toEqual(new Date('2027-03-14T09:00-04:00'));
  });

  it.each([
    ['20:30', '2027-01-10T20:30Z'],
    ['07:15', '2027-01-11T07:15Z'],
  ])('follows a change of reminderTime to %s', async (reminderTime, expectedStart) => {
    const store = await launchStoreWithReminder();

    updateSettings(store, { reminderTime });
    await advanceTimers();

    expect(getDailyReminder(store).date).toEqual(new Date(expectedStart));
  });

  it('follows a change of locale', async () => {
    const store = await launchStoreWithReminder();

    updateSettings(store, { locale: 'de' });
    await advanceTimers();

    expect(getDailyReminder(store)).toMatchObject({
      title: germanMessages.notifications.dailyTitle,
      body: germanMessages.notifications.dailyBody,
    });
  });

  it('is cancelled when turned off while a schedule call is pending', async () => {
    const store = await launchStore();
    const { notifier } = store.services;
    const { schedule } = notifier;
    notifier.schedule = async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await schedule(...parameters);
    };
    await enableReminder(store);
    await advanceTimers();

    updateSettings(store, { reminderOn: false });
    await advanceTimers(1000);

    expect(getDailyReminder(store)).toBeUndefined();
  });

  it('reports a failed schedule call, and retries it on resume', async () => {
    const store = await launchStoreWithReminder();
    jest.spyOn(store.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Failed'));

    updateSettings(store, { reminderTime: '20:30' });
    await advanceTimers();
    const hadReminderError = store.getState().hasReminderError;
    await resumeStore(store);

    expect(hadReminderError).toBe(true);
    expect(store.getState().hasReminderError).toBe(false);
    expect(getDailyReminder(store).date).toEqual(new Date('2027-01-10T20:30Z'));
  });
});

describe('notification permission', () => {
  it('is not requested on launch or resume', async () => {
    const store = await launchStore();

    await resumeStore(store);

    expect(store.services.notifier.requestCount).toBe(0);
  });

  it('keeps the reminder off when denied', async () => {
    const store = await launchStore();
    store.services.notifier.promptAnswer = 'denied';

    const isEnabled = await enableReminder(store);
    await advanceTimers();

    expect(isEnabled).toBe(false);
    expect(store.getState().settings.reminderOn).toBe(false);
    expect(getDailyReminder(store)).toBeUndefined();
  });

  it('turns the reminder off on resume once revoked', async () => {
    const store = await launchStoreWithReminder();

    store.services.notifier.permission = 'denied';
    await resumeStore(store);

    expect(store.getState().notificationPermission).toBe('denied');
    expect(store.getState().settings.reminderOn).toBe(false);
    expect(getDailyReminder(store)).toBeUndefined();
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('sets reminderOn to %s on launch when %s', async (expectedReminderOn, permission) => {
    const store = await launchStoreWithReminder();

    store.services.notifier.permission = permission;
    const restartedStore = await restartStore(store);

    expect(restartedStore.getState().settings.reminderOn).toBe(expectedReminderOn);
    expect(store.services.notifier.scheduled.has(DAILY_REMINDER_ID)).toBe(expectedReminderOn);
  });
});
