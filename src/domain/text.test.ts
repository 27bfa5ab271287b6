import { cleanInput, getTextDirection, needsSystemFont } from './text';

it.each([
  ['scenario mixed direction: an English fact is ltr', '90% of it is ice (by volume).', 'ltr'],
  ['an English fact that quotes Arabic is ltr', 'The word قمر means moon.', 'ltr'],
  ['an Arabic fact that starts with a number is rtl', '90% منه جليد', 'rtl'],
  ['an Arabic fact that quotes English is rtl', 'وكالة NASA', 'rtl'],
  ['a Hebrew fact is rtl', 'הירח', 'rtl'],
  ['a Hindi fact is ltr', 'चाँद', 'ltr'],
  ['a text without letters is ltr', '1969', 'ltr'],
])('%s', (_, text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

describe('cleanInput', () => {
  it.each([
    ['trims whitespace', ' \tIce floats.\n', 'Ice floats.'],
    ['collapses spaces and line breaks', 'Ice  floats\r\n\non water.', 'Ice floats on water.'],
    ['trims zero-width spaces and direction marks', '\u200b \u200eIce\u200f', 'Ice'],
    ['keeps the zero-width joiner of an emoji', '👩\u200d🚀', '👩\u200d🚀'],
    ['returns an empty string for invisible input', ' \u200b\n', ''],
  ])('%s', (_, text, expectedText) => {
    expect(cleanInput(text)).toBe(expectedText);
  });
});

describe('needsSystemFont', () => {
  it.each(['قمر', 'הירח', 'चाँद', 'ดวงจันทร์', '月', 'つき', '달', 'The word 月 means moon.'])(
    'returns true for %j',
    (text) => {
      expect(needsSystemFont(text)).toBe(true);
    },
  );

  it.each(['', 'Moon', 'Größe, ışık, Québec', 'CO₂ – “dry ice”', 'Saturn 🪐'])(
    'returns false for %j',
    (text) => {
      expect(needsSystemFont(text)).toBe(false);
    },
  );
});
