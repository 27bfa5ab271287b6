import path from 'node:path';

import { LOCALES } from '../domain/settings';

/** Evaluates the module and its imports again, as at launch. */
function loadCreateI18n() {
  jest.resetModules();
  return jest.requireActual('./createI18n').createI18n;
}

it('loads only the active locale file', () => {
  const localeDirectory = path.dirname(require.resolve('./locales/en.json'));

  loadCreateI18n()('de');

  const loadedFiles = Object.keys(require.cache).filter((file) => file.startsWith(localeDirectory));
  expect(loadedFiles.map((file) => path.basename(file))).toEqual(['de.json']);
});

it('does not escape interpolated values', () => {
  const { t } = loadCreateI18n()('en');

  expect(t('fact.sourceLabel', { publisher: "V&A's <blog>" })).toBe("Open source: V&A's <blog>");
});

it('keeps the language of an instance when another is created', () => {
  const createI18n = loadCreateI18n();
  const { t } = createI18n('en');

  createI18n('de');

  expect(t('common.cancel')).toBe('Cancel');
});

describe('without a native Intl.PluralRules, as on Hermes', () => {
  const nativePluralRules = Intl.PluralRules;
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    createI18n = loadCreateI18n();
  });

  afterAll(() => {
    Intl.PluralRules = nativePluralRules;
  });

  it('installs the polyfill', () => {
    expect(Intl.PluralRules.name).toBe('UngroupedPluralRules');
  });

  it.each([
    [0, '0 matches'],
    [1, '1 match'],
    [1850, '1,850 matches'],
  ])('formats the count %i in English as %s', (count, expectedText) => {
    expect(createI18n('en').t('search.matchCount', { count })).toBe(expectedText);
  });

  it.each([
    ['zero', 0, 'ar'],
    ['one', 1, 'ar'],
    ['two', 2, 'ar'],
    ['few', 3, 'ar'],
    ['many', 11, 'ar'],
    ['other', 100, 'ar'],
    ['few', 103, 'ar'],
    ['few', 1003, 'ar'],
    ['one', 0, 'fr'],
    ['one', 0, 'hi'],
    ['other', 1, 'ja'],
  ])('selects the form %s for %i in %s', (category, count, locale) => {
    const details = createI18n(locale).t('search.matchCount', { count, returnDetails: true });

    expect(details.exactUsedKey).toBe(`search.matchCount_${category}`);
  });

  it.each(LOCALES)('has a message for every count in %s', (locale) => {
    const i18n = createI18n(locale);

    const unresolvedCounts = [0, 1, 2, 3, 11, 100, 1850].filter(
      (count) => !i18n.exists('today.streak', { count }),
    );

    expect(unresolvedCounts).toEqual([]);
  });

  it.each([
    ['de', '1.850'],
    ['ar', '١٬٨٥٠'],
  ])('formats an interpolated number in %s as %s', (locale, expectedNumber) => {
    expect(createI18n(locale).t('about.factCount', { count: 1850 })).toContain(expectedNumber);
  });
});
