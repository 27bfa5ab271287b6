import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8081;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  expect: { timeout: 30_000 },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    env: { EXPO_OFFLINE: '1' },
    reuseExistingServer: !process.env.CI,
  },
});
