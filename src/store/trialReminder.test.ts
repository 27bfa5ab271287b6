import { createFakeServices } from '../../test/fakes/fakeServices';
import { advanceTimers, launchStore, pollStore, resumeStore } from '../../test/launchStore';
import { runPurchase } from '../../test/storeFlows';
import germanMessages from '../i18n/locales/de.json';
import englishMessages from '../i18n/locales/en.json';
import { requestNotificationPermission, updateSettings } from './actions/settings';
import { DAILY_REMINDER_ID, TRIAL_REMINDER_ID } from './reminderSync';

const getTrialNotification = (store) => store.services.notifier.scheduled.get(TRIAL_REMINDER_ID);

/** The weekly plan's trial ends at 08:00 on 13 January. */
async function launchSubscribedStore({ planId = 'weekly', promptAnswer = 'granted' } = {}) {
  const store = await launchStore();
  store.services.notifier.promptAnswer = promptAnswer;
  await runPurchase(store, planId);
  await requestNotificationPermission(store);
  await advanceTimers();
  return store;
}

describe('trial reminder', () => {
  it('is scheduled 24 hours before trialEndsAt with the daily reminder off', async () => {
    const store = await launchSubscribedStore();

    expect(Object.fromEntries(store.services.notifier.scheduled)).toEqual({
      [TRIAL_REMINDER_ID]: {
        date: new Date('2027-01-12T08:00Z'),
        title: englishMessages.notifications.trialTitle,
        body: englishMessages.notifications.trialBody,
        repeat: false,
      },
    });
  });

  it.each([
    ['a plan without a trial', { planId: 'yearly' }],
    ['denied notifications', { promptAnswer: 'denied' }],
  ])('is not scheduled with %s', async (_, options) => {
    const store = await launchSubscribedStore(options);

    expect(getTrialNotification(store)).toBeUndefined();
  });

  it.each(['cancelSubscription', 'expireSubscription', 'renewSubscription'])(
    'is cancelled after %s',
    async (methodName) => {
      const store = await launchSubscribedStore();

      await store.services.billing[methodName]();
      await advanceTimers();

      expect(getTrialNotification(store)).toBeUndefined();
    },
  );

  it('is scheduled although scheduling the daily reminder fails', async () => {
    const services = createFakeServices({ settings: { reminderOn: true } });
    const { schedule } = services.notifier;
    services.notifier.permission = 'granted';
    services.notifier.schedule = (id, ...args) =>
      id === DAILY_REMINDER_ID
        ? Promise.reject(new Error('Scheduling failed'))
        : schedule(id, ...args);
    const store = await launchStore({ services });

    await runPurchase(store, 'weekly');
    await advanceTimers();

    expect(store.getState().hasReminderError).toBe(true);
    expect(getTrialNotification(store)).toMatchObject({ date: new Date('2027-01-12T08:00Z') });
  });

  it('is not scheduled again after its delivery', async () => {
    const store = await launchSubscribedStore();

    store.services.notifier.fireNotification(TRIAL_REMINDER_ID);
    await resumeStore(store, '2027-01-12T08:00');

    expect(getTrialNotification(store)).toBeUndefined();
  });

  it('follows a change of locale', async () => {
    const store = await launchSubscribedStore();

    updateSettings(store, { locale: 'de' });
    await advanceTimers();

    expect(getTrialNotification(store).title).toBe(germanMessages.notifications.trialTitle);
  });
});

describe('isTrialEnding', () => {
  it.each([
    [false, '2027-01-12T07:59'],
    [true, '2027-01-12T08:00'],
    [true, '2027-01-13T07:59'],
    [false, '2027-01-13T08:00'],
  ])('is %s at %s', async (expectedValue, dateTime) => {
    const store = await launchSubscribedStore({ promptAnswer: 'denied' });

    await pollStore(store, dateTime);

    expect(store.getState().isTrialEnding).toBe(expectedValue);
  });
});
