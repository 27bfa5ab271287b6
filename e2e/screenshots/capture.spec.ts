import { expect, test } from '@playwright/test';

import { createI18n } from '../../src/i18n/createI18n';
import { collectPageErrors, launchApp } from '../launchApp';
import { DAILY_SCENES } from './dailyScenes';
import { LIBRARY_SCENES } from './libraryScenes';
import { PRO_SCENES } from './proScenes';
import { createLongTermUserData } from './sampleData';
import { createSceneDriver } from './sceneDriver';
import { SETUP_SCENES } from './setupScenes';

const SCENES = { ...SETUP_SCENES, ...DAILY_SCENES, ...LIBRARY_SCENES, ...PRO_SCENES };
const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};
const COLOR_SCHEMES = { paper: 'light', ink: 'dark' };
const ANIMATION_TIMEOUT_MS = 900;
const THEME_CHANGE_TIMEOUT_MS = 300;

const locales = process.env.LOCALES?.split(',') ?? ['en'];
const deviceNames = process.env.DEVICES?.split(',') ?? Object.keys(DEVICES);

async function captureScene(page, { sceneName, locale, deviceName }) {
  const { data = createLongTermUserData(), run, ...launchOptions } = SCENES[sceneName];
  const { insets, ...viewport } = DEVICES[deviceName];
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await launchApp(page, {
    ...launchOptions,
    data: { ...data, settings: { ...data.settings, locale } },
  });
  await page.addStyleTag({
    content: '[aria-label="Developer panel"], .__expo_fast_refresh { display: none !important }',
  });
  await run?.(createSceneDriver(page, createI18n(locale).t));
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);

  for (const [theme, colorScheme] of Object.entries(COLOR_SCHEMES)) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_TIMEOUT_MS);
    await page.screenshot({
      path: `screenshots/${locale}-${deviceName}-${theme}/${sceneName}.png`,
    });
  }
}

for (const locale of locales) {
  for (const deviceName of deviceNames) {
    for (const sceneName of Object.keys(SCENES)) {
      test(`${locale} ${deviceName} ${sceneName}`, async ({ page }) => {
        const pageErrors = collectPageErrors(page);

        await captureScene(page, { sceneName, locale, deviceName });

        expect(pageErrors).toEqual([]);
      });
    }
  }
}
