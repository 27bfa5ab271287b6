import { foldText } from './text';
import { findRanges, findWholeWords, type TextRange } from './textRanges';

const MAX_ASCII_CHARACTER = '\x7f';

export interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const matchedOffsets = new Set<number>();
  for (const { start, end } of ranges) {
    for (let offset = start; offset < end; offset += 1) matchedOffsets.add(offset);
  }

  const segments: { text: string; isMatch: boolean }[] = [];
  let foldedOffset = 0;
  for (const character of text) {
    // Folding changes lengths: "ß" becomes two characters, and a combining accent none.
    const foldedLength = character <= MAX_ASCII_CHARACTER ? 1 : foldText(character).length;
    const isMatch = matchedOffsets.has(foldedOffset);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment && (lastSegment.isMatch === isMatch || foldedLength === 0)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    foldedOffset += foldedLength;
  }
  return segments;
}

/** Marks every occurrence of the search `terms`, which are already folded. */
export function highlightTerms(text: string, terms: readonly string[]): TextSegment[] {
  const foldedText = foldText(text);
  const ranges = terms.flatMap((term) => findRanges(foldedText, term));
  return ranges.length > 0 ? splitByRanges(text, ranges) : [{ text, isMatch: false }];
}

/** Marks the first occurrence of `answer` as whole words. */
export function highlightAnswer(text: string, answer: string): TextSegment[] {
  const answerRange = findWholeWords(foldText(text), foldText(answer));
  return splitByRanges(text, answerRange ? [answerRange] : []);
}
