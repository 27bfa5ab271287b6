import { screen } from '@testing-library/react-native';

import { generateDays } from '../../dev/generateDays';
import { loadCatalogue } from '../../src/catalogue/loadCatalogue';
import { TAB_ROLE } from '../../src/components/Touchable';
import arabic from '../../src/i18n/locales/ar.json';
import {
  createDay,
  createFacts,
  createSaved,
  createTestCatalogue,
  TODAY,
  YESTERDAY,
} from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import { createSeededRandom } from '../fakes/seededRandom';
import { getControl, pressControl, queryControl, renderApp, resumeApp } from '../renderApp';
import {
  answerQuestion,
  fillForm,
  getCardFactId,
  getTexts,
  openReminderStep,
  pressControls,
  readDisplayedCards,
} from '../userFlows';

/** Answers questions from `catalogue` until `question` is asked or the quiz ends. */
async function answerUntilQuestion(question, catalogue) {
  while (screen.queryByText(/^Question \d of \d$/) && !screen.queryByText(question)) {
    const texts = getTexts(/./);
    const { answer } = catalogue.activeFacts.find((fact) => texts.includes(fact.question));
    await pressControls(answer, 'Continue');
  }
}

it('acceptance check 1: a fresh install shows five cards offline', async () => {
  const services = createFakeServices();
  services.network.isOnline.mockResolvedValue(false);
  await renderApp({ services });

  await openReminderStep();
  await pressControl('Skip');

  expect(new Set(await readDisplayedCards()).size).toBe(5);
});

it('acceptance check 2: the next day has five new cards and a streak of 2', async () => {
  const { services } = await renderApp();
  const firstFactIds = await readDisplayedCards();

  await resumeApp(services, '2027-01-11T08:00');
  const secondFactIds = await readDisplayedCards();

  expect(new Set([...firstFactIds, ...secondFactIds]).size).toBe(10);
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

it('acceptance check 3: a skipped day resets the streak to 1 and keeps the best', async () => {
  const days = [createDay(YESTERDAY, ['space-1']), createDay(TODAY, ['space-2'])];
  const { services } = await renderApp({ data: { days } });

  await resumeApp(services, '2027-01-12T08:00');
  await readDisplayedCards();

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Best 2')).toBeOnTheScreen();
});

it('acceptance check 4: on day 2, a wrong answer is due on day 3 and a correct one on day 5', async () => {
  const { services } = await renderApp();
  await readDisplayedCards();
  await resumeApp(services, '2027-01-11T08:00');

  await pressControl('Quiz');
  const wrongFactId = await answerQuestion({ isCorrect: false });
  const correctFactId = await answerQuestion({ isCorrect: true });
  await answerQuestion({ isCorrect: true });

  expect(getControl(new RegExp(wrongFactId))).toHaveTextContent(/Tomorrow$/);
  expect(getControl(new RegExp(correctFactId))).toHaveTextContent(/From Thu 14 Jan$/);
});

it('acceptance check 5: Save with 25 saves shows the paywall and keeps the count', async () => {
  const saved = createFacts()
    .slice(-25)
    .map((fact) => createSaved(fact.id));
  await renderApp({ data: { saved, days: [createDay(TODAY, ['space-1'], { readCount: 0 })] } });

  await pressControl('Save');
  expect(screen.getByText('You’ve used all 25 free saves')).toBeOnTheScreen();

  await pressControl('Close');
  await pressControl('Library', TAB_ROLE);
  expect(screen.getByText('25 of 25 saved')).toBeOnTheScreen();
});

it('acceptance check 6: after Space is hidden, the next set has no Space card', async () => {
  // With two topics, the cap per topic puts Space in every set while it is visible.
  const catalogue = createTestCatalogue(10, ['space', 'ocean']);
  const { services } = await renderApp({ catalogue, url: '/topics' });

  await pressControl('Space', 'switch');
  await pressControl('Back');
  await resumeApp(services, '2027-01-11T08:00');

  expect(await readDisplayedCards()).toEqual(Array(5).fill(expect.stringMatching(/^ocean-/)));
});

it('acceptance check 7: a user fact joins a later set and the quiz, until it is deleted', async () => {
  const text = 'My otter keeps a pebble in her pocket.';
  const question = 'What does my otter keep?';
  const catalogue = loadCatalogue();
  const days = generateDays({
    catalogue,
    lastDate: TODAY,
    dayCount: 30,
    random: createSeededRandom(),
  });
  const { services } = await renderApp({
    catalogue,
    data: { days: [...days.values()] },
    url: '/editor',
  });

  await fillForm({
    'Your fact': text,
    Question: question,
    Answer: 'A pebble',
    'Wrong choice 1': 'A shell',
    'Wrong choice 2': 'A coin',
    'Wrong choice 3': 'A key',
  });
  await pressControl('Save fact');
  await resumeApp(services, '2027-01-11T08:00');
  await pressControls('Next', 'Next', 'Next', 'Next', 'Finish');
  expect(getControl(text)).toBeOnTheScreen();

  await resumeApp(services, '2027-01-12T08:00');
  await pressControl('Quiz');
  await answerUntilQuestion(question, catalogue);
  expect(screen.getByText(question)).toBeOnTheScreen();

  await pressControl('Close');
  await pressControl('Library', TAB_ROLE);
  await pressControl('My facts', TAB_ROLE);
  await pressControls(text, 'Edit', 'Delete fact', 'Delete');
  await pressControl('Today', TAB_ROLE);
  await pressControl('Quiz');
  await answerUntilQuestion(question, catalogue);
  expect(screen.getByLabelText('2 of 2 correct')).toBeOnTheScreen();
  expect(screen.queryByText(text)).not.toBeOnTheScreen();

  // A date reuses its stored set, so this shows the set that held the user fact.
  await pressControl('Back to Today');
  await resumeApp(services, '2027-01-11T20:00');
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  expect(queryControl(text)).not.toBeOnTheScreen();
});

it('acceptance check 8: a History search lists yesterday’s fact under its date', async () => {
  const days = [
    createDay('2027-01-08', ['space-1']),
    createDay(YESTERDAY, ['ocean-1', 'food-1']),
    createDay(TODAY, ['sport-1']),
  ];
  await renderApp({ data: { days }, url: '/library' });

  await pressControl('History', TAB_ROLE);
  await fillForm({ 'Search what you’ve read': 'ocean' });

  expect(getTexts(/^YESTERDAY$|JANUARY|^The answer/)).toEqual([
    'YESTERDAY',
    'The answer to ocean-1 is alpha.',
  ]);
});

it('acceptance check 9: offline, a source tap shows a notice and copies the link', async () => {
  const { services } = await renderApp();
  services.network.isOnline.mockResolvedValue(false);

  await pressControl(/^Open source/, 'link');

  expect(screen.getByText('Source opens when you’re online')).toBeOnTheScreen();
  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    `https://example.com/${getCardFactId()}`,
  );
});

it('acceptance check 10: the trial unlocks Explore and schedules a reminder 24 h before its end', async () => {
  const { services } = await renderApp({ url: '/explore' });

  await pressControls('Space, 0 of 4 read, needs Pro', 'Start 3-day free trial', 'Continue');

  expect(getControl('Read ahead')).toBeOnTheScreen();
  expect([...services.notifier.scheduled.values()]).toMatchObject([
    { title: 'Your free trial ends tomorrow', date: new Date('2027-01-12T08:00Z'), repeat: false },
  ]);
});

it('acceptance check 11: in Arabic the interface is right to left and facts stay in English', async () => {
  const days = [createDay(TODAY, ['space-1', 'space-2'], { readCount: 0 })];
  await renderApp({ data: { days }, url: '/settings' });

  await pressControl('Language');
  await pressControl('العربية', 'radio');
  await pressControl(arabic.today.title, TAB_ROLE);

  expect(screen.getByTestId('app-frame')).toHaveStyle({ direction: 'rtl' });
  expect(screen.getByText(arabic.fact.next)).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('The answer to space-1 is alpha.')).toBeOnTheScreen();
});

it('acceptance check 12: without a mail app, a flag shows as queued in Settings', async () => {
  const { services } = await renderApp();
  services.mail.compose.mockResolvedValue('unavailable');
  const factId = getCardFactId();

  await pressControls('More actions', 'Flag', 'Send report');
  await pressControl('Settings', TAB_ROLE);
  await pressControl('Queued flags, 1');

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText(`The answer to ${factId} is alpha.`)).toBeOnTheScreen();
});
