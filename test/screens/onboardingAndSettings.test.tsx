import { screen } from '@testing-library/react-native';
import { TextInput, useColorScheme } from 'react-native';

import { INK_COLORS, PAPER_COLORS } from '../../src/theme/colors';
import { createDay, createSaved, createTopics, YESTERDAY } from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import {
  createProServices,
  getControl,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from '../renderApp';
import {
  createBackupText,
  fillForm,
  getCardFactId,
  getTexts,
  openReminderStep,
  pickBackupFile,
  pressControls,
} from '../userFlows';

const getScheduledDates = ({ notifier }) =>
  [...notifier.scheduled.values()].map(({ date }) => date.toISOString());

describe('onboarding', () => {
  const renderFreshInstall = () => renderApp({ services: createFakeServices() });

  it('requires at least one topic, and draws the first set from it', async () => {
    await renderApp({ data: { settings: { onboarded: false }, topics: createTopics(['space']) } });
    await pressControl('Get started');

    await pressControl('Space', 'checkbox');
    expect(getControl('Pick at least one topic')).toBeDisabled();

    await pressControl('Ocean', 'checkbox');
    await pressControls('Continue with 1 topic', 'Continue', 'Skip');
    expect(getCardFactId()).toMatch(/^ocean-/);
  });

  it('asks for no permission on Skip, and is not shown after a restart', async () => {
    const app = await renderFreshInstall();
    await openReminderStep();

    await pressControl('Skip');
    await restartApp(app);

    expect(app.services.notifier.requestCount).toBe(0);
    expect(screen.getByLabelText('Fact 1 of 5')).toBeOnTheScreen();
  });

  it('schedules the reminder at the picked time, starting from 09:00', async () => {
    const { services } = await renderFreshInstall();
    services.timePicker.pickTime.mockResolvedValue('18:30');
    await openReminderStep();

    await pressControls('Time, 09:00', 'Remind me at 18:30');

    expect(screen).toHavePathname('/');
    expect([...services.notifier.scheduled.values()]).toMatchObject([
      { date: new Date('2027-01-10T18:30Z'), repeat: true },
    ]);
  });

  it('continues to Today without a reminder when permission is denied', async () => {
    const { services } = await renderFreshInstall();
    services.notifier.promptAnswer = 'denied';
    await openReminderStep();

    await pressControl('Remind me at 09:00');

    expect(screen).toHavePathname('/');
    expect(screen.getByText(/^The reminder is off/)).toBeOnTheScreen();
    expect(getScheduledDates(services)).toEqual([]);
  });

  it('returns to the previous step with Android’s back button', async () => {
    const { services } = await renderFreshInstall();
    await pressControl('Get started');

    await runAndSettle(services.system.emitBackPress);

    expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('restores a backup from the welcome step, and opens Today', async () => {
    const { services } = await renderFreshInstall();

    await pickBackupFile(services, createBackupText({ days: [createDay(YESTERDAY, ['space-1'])] }));
    await pressControl('Continue');

    expect(getControl('1-day streak')).toBeOnTheScreen();
  });
});

describe('the reminder setting', () => {
  function renderWithReminder(overrides = {}) {
    const services = { ...createFakeServices({ settings: { reminderOn: true } }), ...overrides };
    services.notifier.permission = 'granted';
    return renderApp({ services, url: '/settings' });
  }

  it('schedules the reminder when switched on, and cancels it when switched off', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await pressControl('Daily reminder', 'switch');
    expect(getScheduledDates(services)).toEqual(['2027-01-10T09:00:00.000Z']);

    await pressControl('Daily reminder', 'switch');
    expect(getScheduledDates(services)).toEqual([]);
  });

  it('stays off when permission is denied, and links to the system settings', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.notifier.promptAnswer = 'denied';

    await pressControl('Daily reminder', 'switch');
    await pressControl('Allow in system settings', 'switch');

    expect(getControl('Daily reminder', 'switch')).not.toBeChecked();
    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('switches off when permission is revoked in the system settings', async () => {
    const { services } = await renderWithReminder();

    services.notifier.permission = 'denied';
    await resumeApp(services, '2027-01-10T08:30');

    expect(getControl('Daily reminder, Allow in system settings', 'switch')).not.toBeChecked();
  });

  it('reschedules at the time from an inline picker, as on iOS', async () => {
    const Picker = ({ onChange }) => <TextInput aria-label="Picker" onChangeText={onChange} />;
    const { services } = await renderWithReminder({ timePicker: { kind: 'inline', Picker } });

    await pressControl('Time, 09:00');
    await fillForm({ Picker: '07:15' });
    await pressControl('Done');

    expect(getScheduledDates(services)).toEqual(['2027-01-11T07:15:00.000Z']);
  });
});

describe('Settings', () => {
  it('resets hidden and reduced topics', async () => {
    const topics = { ...createTopics([]), ocean: { hidden: false, reducedFactIds: ['ocean-1'] } };
    await renderApp({ data: { topics }, url: '/settings' });

    await pressControls('Topics, 1 of 16', 'Reset topics');

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(16);
    expect(getTexts(/less often/)).toEqual([]);
  });

  it('matches a phone in dark mode until a theme is chosen', async () => {
    useColorScheme.mockReturnValue('dark');
    await renderApp({ url: '/settings' });
    expect(screen.getByTestId('app-frame')).toHaveStyle({ backgroundColor: INK_COLORS.background });

    await pressControl('Theme, Match phone');
    await pressControl('Paper', 'radio');

    expect(screen.getByTestId('app-frame')).toHaveStyle({
      backgroundColor: PAPER_COLORS.background,
    });
  });

  it('keeps Ink on a phone in light mode after a restart', async () => {
    useColorScheme.mockReturnValue('light');
    const app = await renderApp({ url: '/settings' });

    await pressControl('Theme');
    await pressControl('Ink', 'radio');
    await restartApp(app);

    expect(screen.getByTestId('app-frame')).toHaveStyle({ backgroundColor: INK_COLORS.background });
  });

  it.each([
    { button: 'Faster', speechRate: 1.4, expectedRate: 1.5 },
    { button: 'Slower', speechRate: 0.6, expectedRate: 0.5 },
  ])(
    'limits the speech rate to $expectedRate, and plays the sample at it',
    async ({ button, speechRate, expectedRate }) => {
      const { services } = await renderApp({
        data: { settings: { speechRate } },
        url: '/settings',
      });

      await pressControls('Speech rate', button, 'Play a sample');

      expect(getControl(button)).toBeDisabled();
      expect(services.speech.speak.mock.lastCall[1]).toEqual({
        language: 'en',
        rate: expectedRate,
      });
    },
  );

  it('erases all data except the subscription and its trial reminder', async () => {
    const data = {
      settings: { reminderOn: true },
      days: [createDay(YESTERDAY, ['space-1'])],
      saved: [createSaved('space-1')],
    };
    const services = await createProServices(data, 'weekly');
    services.notifier.permission = 'granted';
    services.network.isOnline.mockResolvedValue(false);
    await renderApp({ services, url: '/settings' });

    await pressControl('Erase all data');
    expect(screen.getByText(/A subscription continues/)).toBeOnTheScreen();
    await pressControl('Erase everything');

    expect(getControl('Get started')).toBeOnTheScreen();
    expect([...services.storage.values.values()].join()).not.toContain('space-1');
    expect([...services.notifier.scheduled.keys()]).toEqual(['trial-reminder']);
  });

  it('shows the versions and the fact count in About', async () => {
    await renderApp({ url: '/about' });

    expect(screen.getByText('Version 1.0.0 · Fact pack 1')).toBeOnTheScreen();
    expect(screen.getByText('64 facts')).toBeOnTheScreen();
  });
});
