import * as v from 'valibot';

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

/** Hebrew to the Indic and South-East Asian scripts, then CJK and Hangul. */
const SYSTEM_SCRIPT_PATTERN = /[\u0590-\u1cff\u2e80-\ud7ff]/;
/** Whitespace, and the zero-width spaces and direction marks that surround pasted text. */
const PADDING_PATTERN = /^[\s\u200b\u200e\u200f]+|[\s\u200b\u200e\u200f]+$/g;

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

/** Trims typed or pasted `text`, and replaces each run of spaces or line breaks with one space. */
export function cleanInput(text: string): string {
  return text.replace(/\s+/g, ' ').replace(PADDING_PATTERN, '');
}

export function needsSystemFont(text: string): boolean {
  return SYSTEM_SCRIPT_PATTERN.test(text);
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => countCodePoints(text) <= maxLength,
      `Expected at most ${maxLength} code points`,
    ),
  );
}

/** `rtl` if a Hebrew or Arabic letter precedes every Latin letter, as it can in a user fact. */
export function getTextDirection(text: string): TextDirection {
  return RTL_START_PATTERN.test(text) ? 'rtl' : 'ltr';
}
