import { foldText } from '../../src/domain/text';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Applies `foldText` and collapses whitespace. */
export function normalizeText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** The folded runs of letters and digits. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export function containsWholeWords(text: string, phrase: string): boolean {
  const normalizedText = normalizeText(text);
  const normalizedPhrase = normalizeText(phrase);
  if (normalizedPhrase === '') return false;

  let startIndex = normalizedText.indexOf(normalizedPhrase);
  while (startIndex !== -1) {
    const previousCharacter = normalizedText.charAt(startIndex - 1);
    const nextCharacter = normalizedText.charAt(startIndex + normalizedPhrase.length);
    if (!WORD_CHARACTER_PATTERN.test(previousCharacter + nextCharacter)) return true;
    startIndex = normalizedText.indexOf(normalizedPhrase, startIndex + 1);
  }
  return false;
}
