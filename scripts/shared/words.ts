import { foldText } from '../../src/domain/text';
import { findWholeWords } from '../../src/domain/textRanges';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Applies `foldText` and collapses whitespace. */
export function normalizeText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** The folded runs of letters and digits. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export function containsWholeWords(text: string, phrase: string): boolean {
  return findWholeWords(normalizeText(text), normalizeText(phrase)) !== undefined;
}
