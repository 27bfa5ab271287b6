import { screen } from '@testing-library/react-native';

import { createDay, TODAY, YESTERDAY } from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import { pressControl, renderApp, resumeApp } from '../renderApp';
import { answerQuestion, completeOnboardingSteps, getCardFactId, readDailySet } from '../userFlows';

it('acceptance check 1: a fresh install shows five cards offline', async () => {
  const services = createFakeServices();
  services.network.isOnline.mockResolvedValue(false);
  await renderApp({ services });

  await completeOnboardingSteps();

  expect(new Set(await readDailySet()).size).toBe(5);
});

it('acceptance check 2: the next day has five new cards and a streak of 2', async () => {
  const { services } = await renderApp();
  const firstFactIds = await readDailySet();

  await resumeApp(services, '2027-01-11T08:00');
  const secondFactIds = await readDailySet();

  expect(new Set([...firstFactIds, ...secondFactIds]).size).toBe(10);
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

it('acceptance check 3: a skipped day resets the streak to 1 and keeps the best', async () => {
  const days = [createDay(YESTERDAY, ['space-1']), createDay(TODAY, ['space-2'])];
  const { services } = await renderApp({ data: { days } });

  await resumeApp(services, '2027-01-12T08:00');
  await readDailySet();

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Best 2')).toBeOnTheScreen();
});

it('acceptance check 4: on day 2, a wrong answer is due on day 3 and a correct one on day 5', async () => {
  const { services } = await renderApp();
  await readDailySet();
  await resumeApp(services, '2027-01-11T08:00');

  await pressControl('Quiz');
  const wrongFactId = await answerQuestion({ isCorrect: false });
  const correctFactId = await answerQuestion({ isCorrect: true });
  await answerQuestion({ isCorrect: true });

  expect(screen.getByRole('button', { name: new RegExp(wrongFactId) })).toHaveTextContent(
    /Tomorrow$/,
  );
  expect(screen.getByRole('button', { name: new RegExp(correctFactId) })).toHaveTextContent(
    /From Thu 14 Jan$/,
  );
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
