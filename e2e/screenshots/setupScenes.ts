import { serializeBackup } from '../../src/domain/backup';
import { createDefaultTopics } from '../../src/domain/topics';
import { createFlagReport, createUserData } from '../../test/factories';
import { createLongTermUserData, createTrialValues, SHORTEST_FACT_ID } from './sampleData';

const newUser = { settings: { onboarded: false } };
const backupText = serializeBackup(
  createUserData(createLongTermUserData()),
  new Date('2027-01-03'),
);
const corruptValues = { 'handful/1/days/2026-12': '[{"date":"2026-' };

async function openThemeStep({ pressControl }) {
  await pressControl('onboarding.start');
  await pressControl('onboarding.continueWithTopics', { count: 16 });
}

async function openReminderStep(app) {
  await openThemeStep(app);
  await app.pressControl('common.continue');
}

/** Onboarding, Settings and the error screens. */
export const SETUP_SCENES = {
  'onboarding-welcome': { data: newUser },
  'onboarding-topics': {
    data: newUser,
    async run({ pressControl, pressRow }) {
      await pressControl('onboarding.start');
      await pressRow('topics.body', 'checkbox');
    },
  },
  'onboarding-theme': { data: newUser, run: openThemeStep },
  'onboarding-reminder': { data: newUser, run: openReminderStep },
  'onboarding-time': {
    data: newUser,
    async run(app) {
      await openReminderStep(app);
      await app.pressRow('reminder.time');
    },
  },
  settings: {
    url: '/settings',
    storedValues: createTrialValues(),
    run: ({ pressRow }) => pressRow('reminder.title', 'switch'),
  },
  'settings-denied': { url: '/settings', devSettings: { areNotificationsDenied: true } },
  'settings-theme': { url: '/settings', run: ({ pressRow }) => pressRow('themes.system') },
  'settings-language': { url: '/settings', run: ({ pressRow }) => pressRow('settings.language') },
  'settings-speech': { url: '/settings', run: ({ pressRow }) => pressRow('speech.title') },
  'settings-erase': { url: '/settings', run: ({ pressControl }) => pressControl('erase.title') },
  'settings-topics': {
    url: '/topics',
    data: {
      topics: {
        ...createDefaultTopics(),
        animals: { hidden: false, reducedFactIds: ['ani-0001'] },
        history: { hidden: true, reducedFactIds: [] },
      },
    },
  },
  'flags-queued': {
    url: '/flags',
    data: {
      flags: [
        createFlagReport({
          factId: SHORTEST_FACT_ID,
          reason: 'brokenLink',
          note: 'The page has moved.',
        }),
      ],
    },
    devSettings: { isMailAppMissing: true },
  },
  'flags-delete': {
    url: '/flags',
    data: { flags: [createFlagReport({ factId: SHORTEST_FACT_ID })] },
    devSettings: { isMailAppMissing: true },
    run: ({ pressControl }) => pressControl('flagQueue.delete'),
  },
  'flags-empty': { url: '/flags' },
  backup: { url: '/backup' },
  'backup-confirm': { url: '/backup', run: ({ pickBackupFile }) => pickBackupFile(backupText) },
  'backup-refused': {
    url: '/backup',
    run: ({ pickBackupFile }) => pickBackupFile(backupText.slice(0, 500)),
  },
  about: { url: '/about' },
  'about-privacy': { url: '/privacy' },
  'about-terms': { url: '/terms' },
  'about-licences': { url: '/licences' },
  'error-not-found': { url: '/unknown' },
  'error-corrupt': { storedValues: corruptValues },
  'error-corrupt-confirm': {
    storedValues: corruptValues,
    run: ({ pressControl }) => pressControl('recovery.continue'),
  },
  'error-newer-version': { storedValues: { 'handful/manifest': '{"version":2}' } },
  'error-write': {
    devSettings: { areWritesFailing: true },
    run: ({ pressControl }) => pressControl('fact.next'),
  },
};
