import { clickControl } from '../launchApp';

/** The steps that scenes use. Controls are named by translation key, so any locale can run. */
export function createSceneDriver(page, t) {
  const pressControl = (key, values = {}) => clickControl(page, t(key, values));
  const selectFirstChoice = () => page.getByText('A', { exact: true }).click();
  return {
    pressControl,
    selectFirstChoice,
    /** Presses the control whose label contains the text of `key`. */
    pressRow: (key, role = 'button') =>
      page
        .getByRole(role, { name: t(key) })
        .first()
        .click(),
    fillField: (key, text) =>
      page.getByLabel(t(key), { exact: true }).and(page.locator('input, textarea')).fill(text),
    openSource: () => page.getByRole('link').click(),
    waitForText: (key) => page.getByText(t(key)).waitFor(),
    async answerQuestions(count) {
      for (let index = 0; index < count; index += 1) {
        await selectFirstChoice();
        await pressControl('common.continue');
      }
    },
    async pickBackupFile(text) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressControl('backup.restore');
      await (
        await fileChooser
      ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    },
  };
}
