import { screen } from '@testing-library/react-native';

import { LATE_SUCCESS_DELAY_MS, PURCHASE_TIMEOUT_MS } from '../../dev/fakeBilling';
import { TAB_ROLE } from '../../src/components/Touchable';
import { ENTITLEMENT_KEY } from '../../src/store/persistence/storageKeys';
import { createDay, createFacts, createSaved, TODAY } from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import {
  advanceTimersAndRender,
  createProServices,
  getControl,
  pressControl,
  renderApp,
  resumeApp,
  runAndSettle,
} from '../renderApp';
import { getTexts, pressControls, pressTwice } from '../userFlows';

const START_TRIAL = 'Start 3-day free trial';
const days = [createDay(TODAY, ['space-1'], { readCount: 0 })];

/** None of the saves is today's card. */
function createSaves(saveCount) {
  return createFacts()
    .slice(-saveCount)
    .map((fact) => createSaved(fact.id));
}

function renderPaywall(services = createFakeServices({ days })) {
  return renderApp({ services, url: '/paywall' });
}

describe('the paywall', () => {
  it('shows a loading state until the store answers', async () => {
    const services = createFakeServices({ days });
    services.billing.getProducts = () => new Promise(() => undefined);

    await renderPaywall(services);

    expect(screen.getByText('Getting prices from the store')).toBeOnTheScreen();
  });

  it('shows that the store is unavailable, and loads the plans on retry', async () => {
    const services = createFakeServices({ days });
    services.network.isOnline.mockResolvedValue(false);
    await renderPaywall(services);
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();

    services.network.isOnline.mockResolvedValue(true);
    await pressControl('Try again');

    expect(getControl(START_TRIAL)).toBeEnabled();
  });

  it('offers both plans, with the trial’s dates and the cancellation note', async () => {
    await renderPaywall();

    expect(getControl('Weekly, $1.99, a week, 3 days free', 'radio')).toBeChecked();
    expect(getControl('Yearly, $24.99, $0.48 a week, Save 75%', 'radio')).not.toBeChecked();
    expect(getTexts(/^\d+ Jan$/)).toEqual(['12 Jan', '13 Jan']);
    expect(screen.getByText(/Cancel in the store at any time/)).toBeOnTheScreen();
  });

  it('links to the Terms and Privacy pages', async () => {
    await renderPaywall();

    await pressControl('Terms', 'link');
    expect(screen.getByText('Using Handful')).toBeOnTheScreen();

    await pressControl('Back');
    await pressControl('Privacy', 'link');
    expect(screen.getByText('Your data stays on your phone')).toBeOnTheScreen();
  });

  it('blocks further requests while a purchase is pending', async () => {
    const { services } = await renderPaywall();
    services.billing.getOutcome.mockReturnValue('timeout');

    await pressControl(START_TRIAL);

    expect(getControl('Waiting for the store')).toBeDisabled();
    expect(getControl('Restore')).toBeDisabled();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['networkError', /^We couldn’t reach the store/],
    ['timeout', /^The store took too long/],
  ])('changes nothing and offers a retry after the outcome %s', async (outcome, message) => {
    const { services } = await renderPaywall();
    const expectedValues = new Map(services.storage.values);
    services.billing.getOutcome.mockReturnValue(outcome);

    await pressControl(START_TRIAL);
    await advanceTimersAndRender(PURCHASE_TIMEOUT_MS);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl(START_TRIAL)).toBeEnabled();
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('honours a success that arrives after the timeout', async () => {
    const { services } = await renderPaywall();
    services.billing.getOutcome.mockReturnValue('lateSuccess');
    await pressControl(START_TRIAL);
    await advanceTimersAndRender(PURCHASE_TIMEOUT_MS);
    expect(screen.getByText(/^The store took too long/)).toBeOnTheScreen();

    await advanceTimersAndRender(LATE_SUCCESS_DELAY_MS);

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('confirms a yearly purchase without asking for notification permission', async () => {
    const { services } = await renderPaywall();

    await pressControl('Yearly', 'radio');
    await pressControl('Subscribe yearly');

    expect(screen.getByText('Yearly · Renews 10 Jan 2028')).toBeOnTheScreen();
    expect(services.notifier.requestCount).toBe(0);
  });

  it('scenario double tap: Buy starts one purchase', async () => {
    const { services } = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressTwice(getControl(START_TRIAL));

    expect(purchase.mock.calls).toEqual([['weekly']]);
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressControl('Restore');

    expect(screen.getByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  it('restores a subscription that is not cached on this phone', async () => {
    const services = await createProServices({ days });
    services.storage.values.delete(ENTITLEMENT_KEY);
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Not signed in'));
    await renderPaywall(services);

    await pressControl('Restore');

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('completes the save that opened it after a purchase', async () => {
    await renderApp({ data: { days, saved: createSaves(25) } });

    await pressControls('Save', START_TRIAL, 'Continue');

    expect(getControl('Remove from Saved')).toBeOnTheScreen();
  });

  it.each([
    ['/topic/ocean', 'Reading ahead is part of Pro'],
    ['/topic/ocean/read', 'Reading ahead is part of Pro'],
    ['/topic/ocean/practice', 'Practice quizzes are part of Pro'],
    ['/search?query=alpha', 'Searching every fact is part of Pro'],
    ['/fact/ocean-1', 'Reading ahead is part of Pro'],
  ])('replaces the deep link %s for a free user', async (url, heading) => {
    await renderApp({ data: { days }, url });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(getTexts(/answer to/)).toEqual([]);
  });
});

describe('a subscription', () => {
  it('shows its plan and end date in Settings, and opens the store’s page', async () => {
    const services = await createProServices({}, 'weekly');
    await renderApp({ services, url: '/settings' });

    await pressControl(/Weekly · Trial ends 13 Jan/);

    expect(services.system.openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps Pro and cancels the trial reminder when the trial is cancelled', async () => {
    const services = await createProServices({}, 'weekly');
    services.notifier.permission = 'granted';
    await renderApp({ services, url: '/settings' });
    expect(services.notifier.scheduled.size).toBe(1);

    await runAndSettle(services.billing.cancelSubscription);

    expect(screen.getByText(/^Weekly · Ends 13 Jan/)).toBeOnTheScreen();
    expect(services.notifier.scheduled.size).toBe(0);
  });

  it('keeps every save after a lapse, and blocks a new one', async () => {
    const services = await createProServices({ days, saved: createSaves(30) });
    await renderApp({ services });

    await runAndSettle(services.billing.expireSubscription);
    await pressControl('Save');
    expect(screen.getByText('You’ve used all 25 free saves')).toBeOnTheScreen();

    await pressControl('Close');
    await pressControl('Library', TAB_ROLE);
    expect(screen.getByText('30 of 25 saved')).toBeOnTheScreen();
  });

  it('asks the user to go online in Settings during the grace period', async () => {
    const services = await createProServices({}, 'weekly');
    services.network.isOnline.mockResolvedValue(false);
    services.clock.setLocalTime('2027-01-14T08:00');

    await renderApp({ services, url: '/settings' });

    expect(screen.getByText(/^Go online to confirm your subscription/)).toBeOnTheScreen();
  });

  it('locks an open Pro screen when the three days of offline grace end', async () => {
    const services = await createProServices({ days }, 'weekly');
    services.network.isOnline.mockResolvedValue(false);
    services.clock.setLocalTime('2027-01-16T07:59');
    await renderApp({ services, url: '/topic/ocean' });
    expect(getControl('Read ahead')).toBeOnTheScreen();

    await resumeApp(services, '2027-01-16T08:00');

    expect(screen.getByText('Go online to confirm your subscription')).toBeOnTheScreen();
  });
});
