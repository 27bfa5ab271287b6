import { DURATIONS_MS } from '../src/theme/tokens';
import { createUserData } from '../test/factories';
import { createStorageEntries } from '../test/storageEntries';

/**
 * Opens the browser preview at 08:00 on 10 January 2027. `data` is the stored data of an onboarded
 * user, or null for a fresh install; `storedValues` adds or replaces raw storage values.
 */
export async function launchApp(
  page,
  { url = '/', data = {}, devSettings = {}, storedValues = {} } = {},
) {
  const entries = [
    ...(data ? createStorageEntries(createUserData(data)) : []),
    ['dev/settings', JSON.stringify({ state: devSettings, version: 0 })],
    ...Object.entries(storedValues),
  ];
  await page.clock.setSystemTime('2027-01-10T08:00:00Z');
  await page.addInitScript((initialEntries) => {
    if (localStorage.length > 0) return;
    initialEntries.forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
  await page.goto(url);
  await page.getByTestId('app-frame').waitFor();
}

/** Waits after the click, so that a following click does not count as a double tap. */
export async function clickControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
  await page.waitForTimeout(2 * DURATIONS_MS.doubleTap);
}

/** Returns an array that collects the page's console warnings, console errors and exceptions. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) errors.push(message.text());
  });
  return errors;
}
