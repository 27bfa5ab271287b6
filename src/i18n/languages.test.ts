import { LANGUAGES } from './languages';

/** The CLDR cardinal categories of each language. */
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  de: ['one', 'other'],
  es: ['one', 'many', 'other'],
  fr: ['one', 'many', 'other'],
  hi: ['one', 'other'],
  it: ['one', 'many', 'other'],
  ja: ['other'],
  ko: ['other'],
  pt: ['one', 'many', 'other'],
  tr: ['one', 'other'],
  zh: ['other'],
};
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** The leaves of `messages`, as pairs of a dot-separated key and its message. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'object'
      ? flattenMessages(value, `${prefix}${key}.`)
      : [[prefix + key, value]],
  );
}

/** Arabic expresses 0, 1 and 2 through the noun, so `count` is optional in those forms. */
function getRequiredPlaceholders(message, key, locale) {
  const placeholders = new Set(message.match(/{+[^{}]*}*|}+/g));
  if (locale === 'ar' && /_(zero|one|two)$/.test(key)) placeholders.delete('{{count, number}}');
  return [...placeholders].sort();
}

const englishMessages = Object.fromEntries(flattenMessages(LANGUAGES.en.loadMessages()));

it('offers the twelve interface languages', () => {
  expect(Object.keys(LANGUAGES)).toEqual(Object.keys(PLURAL_CATEGORIES));
});

it('lays out only Arabic right to left', () => {
  const locales = Object.keys(LANGUAGES).filter((locale) => LANGUAGES[locale].direction === 'rtl');

  expect(locales).toEqual(['ar']);
});

it('marks Arabic, Devanagari and CJK as non-Latin scripts', () => {
  const locales = Object.keys(LANGUAGES).filter((locale) => !LANGUAGES[locale].isLatinScript);

  expect(locales).toEqual(['ar', 'hi', 'ja', 'ko', 'zh']);
});

describe.each(Object.entries(PLURAL_CATEGORIES))('locale %s', (locale, categories) => {
  const entries = flattenMessages(LANGUAGES[locale].loadMessages());

  it(`has exactly the English keys, with the plural forms ${categories.join(', ')}`, () => {
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      categories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders and their formats in each message', () => {
    const mismatchedEntries = entries.filter(([key, message]) => {
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';
      const expectedPlaceholders = getRequiredPlaceholders(englishMessage, key, locale);
      return getRequiredPlaceholders(message, key, locale).join() !== expectedPlaceholders.join();
    });

    expect(mismatchedEntries).toEqual([]);
  });

  it('has no blank message', () => {
    expect(entries.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
