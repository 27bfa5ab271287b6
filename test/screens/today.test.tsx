import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/Touchable';
import { DAILY_REMINDER_ID } from '../../src/store/reminderSync';
import {
  createDay,
  createQuizItem,
  createTestCatalogue,
  createTopics,
  TODAY,
  YESTERDAY,
} from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import {
  advanceTimersAndRender,
  createProServices,
  getControl,
  pressControl,
  queryControl,
  renderApp,
  runAndSettle,
} from '../renderApp';
import {
  DOUBLE_TAP_INTERVAL_MS,
  fillForm,
  getCardFactId,
  getTexts,
  readDisplayedCards,
} from '../userFlows';

describe('the daily cards', () => {
  const factIds = ['space-1', 'ocean-1', 'food-1', 'sport-1', 'money-1'];
  const data = { days: [createDay(TODAY, factIds, { readCount: 1 })] };

  it('resumes at the first unread card, with its topic, source and checked date', async () => {
    await renderApp({ data });

    expect(getCardFactId()).toBe('ocean-1');
    expect(screen.getByLabelText('Fact 2 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Ocean')).toBeOnTheScreen();
    expect(screen.getByRole('link')).toHaveTextContent(/Example Press.*Checked 2 Jan 2027/);
  });

  it('goes back with Previous, and forward again without skipping the unread card', async () => {
    await renderApp({ data });

    await pressControl('Previous fact');
    expect(getCardFactId()).toBe('space-1');
    expect(queryControl('Previous fact')).not.toBeOnTheScreen();

    await pressControl('Next');
    expect(getCardFactId()).toBe('ocean-1');
  });

  it('scenario double tap: Next advances one card', async () => {
    await renderApp({ data });

    fireEvent.press(getControl('Next'));
    await advanceTimersAndRender(DOUBLE_TAP_INTERVAL_MS);
    await pressControl('Next');

    expect(getCardFactId()).toBe('food-1');
  });

  it('marks the seventh day in a row as a milestone', async () => {
    const days = [4, 5, 6, 7, 8, 9].map((day) => createDay(`2027-01-0${day}`, []));
    await renderApp({ data: { days: [...days, createDay(TODAY, factIds, { readCount: 4 })] } });

    await pressControl('Finish');

    expect(screen.getByText('7-day streak')).toBeOnTheScreen();
    expect(screen.getByText('A whole week in a row')).toBeOnTheScreen();
  });
});

describe('with fewer than five unread facts', () => {
  const catalogue = createTestCatalogue(2, ['space', 'ocean']);
  const topics = createTopics(['space']);

  it('shows the remaining facts with a note about updates', async () => {
    await renderApp({ catalogue, data: { topics } });

    expect(screen.getByText(/New ones arrive with updates/)).toBeOnTheScreen();
    expect((await readDisplayedCards()).sort()).toEqual(['space-1', 'space-2']);
  });

  it('counts an exhausted day for the streak, and names hidden topics with unread facts', async () => {
    const days = [createDay(YESTERDAY, ['space-1', 'space-2'])];

    await renderApp({ catalogue, data: { topics, days } });

    expect(screen.getByText('You’ve read them all')).toBeOnTheScreen();
    expect(screen.getByText('Hidden topics with unread facts: Ocean')).toBeOnTheScreen();
    expect(getControl('2-day streak')).toBeOnTheScreen();
    expect(getControl('Start the quiz')).toBeOnTheScreen();
  });

  it('asks for a topic when all are hidden, and draws a set once one is enabled', async () => {
    await renderApp({ catalogue, data: { topics: createTopics([]) } });
    expect(screen.getByText('Every topic is hidden')).toBeOnTheScreen();

    await pressControl('Choose topics');
    await pressControl('Ocean', 'switch');
    await pressControl('Back');

    expect(getCardFactId()).toMatch(/^ocean-/);
    expect(getControl('0-day streak')).toBeOnTheScreen();
  });
});

describe('the trial banner', () => {
  it.each([
    { permission: 'denied', dateTime: '2027-01-12T07:59', bannerCount: 0 },
    { permission: 'denied', dateTime: '2027-01-12T08:00', bannerCount: 1 },
    { permission: 'granted', dateTime: '2027-01-12T08:00', bannerCount: 0 },
  ])(
    'appears $bannerCount times at $dateTime with notifications $permission',
    async ({ permission, dateTime, bannerCount }) => {
      const services = await createProServices({}, 'weekly');
      services.notifier.permission = permission;
      services.clock.setLocalTime(dateTime);

      await renderApp({ services });

      expect(getTexts(/^Your free trial ends within a day/)).toHaveLength(bannerCount);
    },
  );
});

describe('a tap on the daily reminder', () => {
  async function renderWithReminder(url) {
    const services = createFakeServices({ settings: { reminderOn: true } });
    services.notifier.permission = 'granted';
    await renderApp({ services, url });
    return () => runAndSettle(() => services.notifier.fireNotification(DAILY_REMINDER_ID));
  }

  it('opens Today from another tab', async () => {
    const tapReminder = await renderWithReminder('/library');

    await tapReminder();

    expect(screen.getByLabelText('Fact 1 of 5')).toBeOnTheScreen();
  });

  it('opens Today from a page above another tab', async () => {
    const tapReminder = await renderWithReminder('/settings');
    await pressControl('About Handful');

    await tapReminder();

    expect(screen).toHavePathname('/');
    expect(screen.getByLabelText('Fact 1 of 5')).toBeOnTheScreen();
  });

  it('closes a page that a deep link opened at launch', async () => {
    const tapReminder = await renderWithReminder('/about');

    await tapReminder();

    expect(screen).toHavePathname('/');
    expect(
      screen.queryByText('About Handful', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('closes the sheet of another tab', async () => {
    const tapReminder = await renderWithReminder('/settings');
    await pressControl('Speech rate');

    await tapReminder();

    expect(queryControl('Play a sample')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Fact 1 of 5')).toBeOnTheScreen();
  });

  it('keeps an unsaved draft if the user declines to discard it', async () => {
    const tapReminder = await renderWithReminder('/library');
    await pressControl('New fact');
    await fillForm({ 'Your fact': 'An unsaved draft' });

    await tapReminder();
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Your fact')).toHaveDisplayValue('An unsaved draft');
  });
});

describe('Progress', () => {
  it('opens from the streak button, in its first-day state', async () => {
    await renderApp();

    await pressControl('0-day streak');

    expect(screen.getByText('It starts with one fact')).toBeOnTheScreen();
  });

  it('derives streaks, totals, the heatmap and topics from the stored days', async () => {
    const correctItem = createQuizItem('ocean-1', 0);
    const days = [
      createDay('2026-12-29', ['ocean-1']),
      createDay('2026-12-30', ['ocean-2'], { quizSessions: [[correctItem]] }),
      createDay('2026-12-31', ['ocean-3']),
      createDay('2027-01-02', ['food-1'], { quizSessions: [[correctItem]] }),
      createDay(YESTERDAY, ['food-2'], {
        quizSessions: [[correctItem, createQuizItem('food-1', 1)]],
      }),
    ];

    await renderApp({ data: { days }, url: '/progress' });

    expect(screen.getByText('1 day')).toBeOnTheScreen();
    expect(screen.getByText('Best streak: 3 days')).toBeOnTheScreen();
    for (const label of ['Facts read: 5', 'Quiz accuracy: 75%', 'Well known: 1', '5 days done']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(getTexts(/^(Ocean|Food|[1-4] of 4)$/)).toEqual(['Ocean', '3 of 4', 'Food', '2 of 4']);
  });
});

it('keeps its card while the other tabs are opened', async () => {
  await renderApp();
  const expectedFactId = getCardFactId();

  for (const name of ['Explore', 'Library', 'Settings', 'Today']) {
    await pressControl(name, TAB_ROLE);
  }

  expect(getCardFactId()).toBe(expectedFactId);
});
