import { foldText } from './text';

const WORD_CHARACTER_PATTERN = /[a-z0-9]/;
const NUMBER_SEPARATOR_PATTERN = /\d[.,]\d/;
const MAX_ASCII_CHARACTER = '\x7f';

export interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** Offsets into folded text; `end` is exclusive. */
interface Range {
  readonly start: number;
  readonly end: number;
}

function findRanges(foldedText: string, term: string): Range[] {
  const ranges: Range[] = [];
  let start = term === '' ? -1 : foldedText.indexOf(term);
  while (start !== -1) {
    ranges.push({ start, end: start + term.length });
    start = foldedText.indexOf(term, start + term.length);
  }
  return ranges;
}

function splitByRanges(text: string, ranges: readonly Range[]): TextSegment[] {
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

/** False if `range` is part of a longer word or number, as "3" is in "3,000". */
function isWholeWord(foldedText: string, { start, end }: Range): boolean {
  const adjacentCharacters = foldedText.charAt(start - 1) + foldedText.charAt(end);
  const boundaries = [
    foldedText.substring(start - 2, start + 1),
    foldedText.substring(end - 1, end + 2),
  ];
  return (
    !WORD_CHARACTER_PATTERN.test(adjacentCharacters) &&
    !boundaries.some((boundary) => NUMBER_SEPARATOR_PATTERN.test(boundary))
  );
}

/** Marks the first occurrence of `answer` as whole words. */
export function highlightAnswer(text: string, answer: string): TextSegment[] {
  const foldedText = foldText(text);
  const answerRange = findRanges(foldedText, foldText(answer)).find((range) =>
    isWholeWord(foldedText, range),
  );
  return splitByRanges(text, answerRange ? [answerRange] : []);
}
