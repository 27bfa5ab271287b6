/** Characters that Unicode decomposition leaves alone, with what people type for them. */
const CHARACTER_FOLDS: Readonly<Record<string, string>> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  ʻ: "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  '−': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Latin accents and Arabic vowel marks. */
const COMBINING_MARKS = '\\u0300-\\u036f\\u064b-\\u0655';
const FOLD_PATTERN = new RegExp(
  `[${COMBINING_MARKS}${Object.keys(CHARACTER_FOLDS).join('')}]`,
  'g',
);
const RTL_START_PATTERN = /^[^A-Za-z]*[\u0590-\u08ff]/;

export type TextDirection = 'ltr' | 'rtl';

/** Removes differences of case, accents, subscripts and the kind of apostrophe, quote or dash. */
export function foldText(text: string): string {
  // The acute accent is a common apostrophe on European keyboards, and would decompose to a space.
  return text
    .replace(/´/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLD_PATTERN, (character) => CHARACTER_FOLDS[character] ?? '');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** `rtl` if a Hebrew or Arabic letter precedes every Latin letter, as it can in a user fact. */
export function getTextDirection(text: string): TextDirection {
  return RTL_START_PATTERN.test(text) ? 'rtl' : 'ltr';
}
