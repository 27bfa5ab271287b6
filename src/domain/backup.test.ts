import { createUserFactWithQuestion } from '../../test/domainState';
import {
  createDay,
  createFlagReport,
  createQuizItem,
  createSaved,
  createTopics,
  createUserData,
  TODAY,
} from '../../test/factories';
import { parseBackup, serializeBackup } from './backup';

const EXPORTED_AT = '2027-01-10T08:00:00.000Z';
const USER_DATA = createUserData({
  settings: { theme: 'ink', locale: 'ar' },
  topics: createTopics(['space', 'animals']),
  days: [createDay(TODAY, ['space-1'], { quizSessions: [[createQuizItem('space-1', 2)]] })],
  saved: [createSaved('space-1')],
  userFacts: [
    createUserFactWithQuestion({
      text: 'Otters 🦦 in "Québec"\r\nثعالب الماء',
      sourceUrl: 'https://example.com/otters',
    }),
  ],
  flags: [createFlagReport()],
});
const BACKUP_TEXT = serializeBackup(USER_DATA, new Date(EXPORTED_AT));
const EXPECTED_RESULT = { backup: { exportedAt: EXPORTED_AT, data: USER_DATA } };

function indentBackup(indentation) {
  return JSON.stringify(JSON.parse(BACKUP_TEXT), null, indentation);
}

/** The backup text with `value` at the dot-separated `path`. `undefined` removes the property. */
function editBackup(path, value) {
  const backup = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], backup);
  parent[keys.at(-1)] = value;
  return JSON.stringify(backup);
}

describe('serializeBackup', () => {
  it('writes the format and the version', () => {
    expect(JSON.parse(BACKUP_TEXT)).toMatchObject({ format: 'handful-backup', version: 1 });
  });

  it('omits the entitlement of the state that it is given', () => {
    const state = { ...USER_DATA, entitlement: { pro: true }, isPro: true };

    expect(serializeBackup(state, new Date(EXPORTED_AT))).toBe(BACKUP_TEXT);
  });
});

describe('parseBackup', () => {
  it.each([
    ['no changes', BACKUP_TEXT],
    ['space indentation', indentBackup(2)],
    ['tab indentation', indentBackup('\t')],
    ['CRLF line endings', `${indentBackup(2)}\n`.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
    ['escaped characters', BACKUP_TEXT.replaceAll('é', '\\u00e9').replaceAll('/', '\\/')],
  ])('restores the same data from a file with %s', (_, text) => {
    expect(parseBackup(text)).toEqual(EXPECTED_RESULT);
  });

  it.each(['entitlement', 'data.entitlement', 'data.settings.entitlement'])(
    'drops an added %s',
    (path) => {
      const text = editBackup(path, { pro: true, expiresAt: '2099-01-01T00:00:00.000Z' });

      expect(parseBackup(text)).toEqual(EXPECTED_RESULT);
    },
  );

  it.each([
    ['empty', 'a file of 0 bytes', ''],
    ['empty', 'a byte order mark and whitespace', '\ufeff \r\n'],
    ['unknownFormat', 'CSV', 'front,back\r\nVenus,Its day'],
    ['unknownFormat', 'an HTML page', '<!doctype html><title>Sign in</title>'],
    ['unknownFormat', 'a JSON array', '[]'],
    ['unknownFormat', 'JSON null', 'null'],
    ['unknownFormat', 'JSON without a format', '{"version":1,"cards":[]}'],
    ['unknownFormat', 'a backup of another app', '{"format":"other-backup","version":7}'],
    ['newerVersion', 'version 2 with the current structure', editBackup('version', 2)],
    ['newerVersion', 'version 2 with another structure', '{"format":"handful-backup","version":2}'],
  ])('returns the error %s for %s', (error, _, text) => {
    expect(parseBackup(text)).toEqual({ error });
  });

  it('returns the error truncated for a file that ends at any offset after the format', () => {
    const errors = new Set();

    for (let offset = BACKUP_TEXT.indexOf(','); offset < BACKUP_TEXT.length; offset += 1) {
      errors.add(parseBackup(BACKUP_TEXT.slice(0, offset)).error);
    }

    expect(errors).toEqual(new Set(['truncated']));
  });

  it.each(['javascript:void(0)', 'file:///notes.txt', 'handful://paywall', 'example.com'])(
    'returns the error invalidUrl for the link %s',
    (url) => {
      const text = editBackup('data.userFacts.0.sourceUrl', url);

      expect(parseBackup(text)).toEqual({ error: 'invalidUrl' });
    },
  );

  it.each([
    ['version', 0],
    ['exportedAt', 'yesterday'],
    ['data', undefined],
    ['data.saved', null],
    ['data.settings.speechRate', 9],
    ['data.topics.space', undefined],
    ['data.days.0.date', '2027-02-30'],
    ['data.days.0.date', '10/01/2027'],
    ['data.days.0.quizSessions.0.0.choiceOrder', [0, 0, 1, 2]],
    ['data.days.0.quizSessions.0.0.selectedChoice', 4],
    ['data.userFacts.0.topicId', 'cars'],
    ['data.userFacts.0.answer', undefined],
    ['data.userFacts.0.distractors', ['Owls', 'Oxen']],
    ['data.flags.0.reason', 'spam'],
  ])('returns the error invalidData if %s is %j', (path, value) => {
    expect(parseBackup(editBackup(path, value))).toEqual({ error: 'invalidData' });
  });
});
