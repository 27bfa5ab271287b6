import { expect, test } from '@playwright/test';

import { clickControl, collectPageErrors, launchApp } from './launchApp';

async function readDailySet(page) {
  for (const name of ['Next', 'Next', 'Next', 'Next', 'Finish']) await clickControl(page, name);
}

async function takeQuiz(page) {
  await clickControl(page, 'Start the quiz');
  for (const questionNumber of [1, 2, 3]) {
    await page.getByText(`Question ${questionNumber} of 3`).waitFor();
    await page.getByText('A', { exact: true }).click();
    await clickControl(page, 'Continue');
  }
  await clickControl(page, 'Back to Today');
}

async function dragCard(page, startX, endX) {
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 10 });
  await page.mouse.up();
}

test('two days of reading, with a reload between them, give ten facts and a streak of 2', async ({
  page,
}) => {
  const pageErrors = collectPageErrors(page);
  await launchApp(page, { data: null });
  for (const name of ['Get started', 'Continue with 16 topics', 'Continue', 'Skip']) {
    await clickControl(page, name);
  }
  await readDailySet(page);
  await takeQuiz(page);

  await clickControl(page, 'Developer panel');
  await clickControl(page, 'Advance a day');
  await page.reload();
  await readDailySet(page);
  await clickControl(page, '2-day streak');

  await expect(page.getByLabel('Facts read: 10')).toBeVisible();
  expect(pageErrors).toEqual([]);
});

test('a swipe to the left shows the next card', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('progressbar').waitFor();

  await dragCard(page, 320, 60);

  await expect(page.getByRole('progressbar')).toHaveAccessibleName('Fact 2 of 5');
});

test('in Arabic, a swipe to the right shows the next card', async ({ page }) => {
  await launchApp(page, { data: { settings: { locale: 'ar' } } });
  await page.getByRole('progressbar').waitFor();

  await dragCard(page, 60, 320);

  await expect(page.getByRole('progressbar')).toHaveAccessibleName(/٢/);
});
