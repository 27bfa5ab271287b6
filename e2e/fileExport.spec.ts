import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { clickControl, launchApp } from './launchApp';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await clickControl(page, buttonName);
  return (await download).path();
}

test('the share image is 1080 by 1350 pixels', async ({ page }) => {
  await launchApp(page);
  await clickControl(page, 'Share');

  const image = await readFile(await downloadFile(page, 'Share image'));

  expect([image.readUInt32BE(PNG_WIDTH_OFFSET), image.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([
    1080, 1350,
  ]);
});

test('a backup of a year of use restores its streak after an erase', async ({ page }) => {
  await launchApp(page);
  await clickControl(page, 'Developer panel');
  await clickControl(page, 'Seed a year of use');
  await page.getByRole('button', { name: '365-day streak' }).waitFor();
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, 'Back up and restore');
  const backupPath = await downloadFile(page, 'Export a backup');
  for (const name of ['Back', 'Erase all data', 'Erase everything']) await clickControl(page, name);

  const fileChooser = page.waitForEvent('filechooser');
  await clickControl(page, 'Restore a backup');
  await (await fileChooser).setFiles(backupPath);
  await clickControl(page, 'Continue');

  await expect(page.getByRole('button', { name: '365-day streak' })).toBeVisible();
});
