const WORD_CHARACTER_PATTERN = /[a-z0-9]/;
const NUMBER_SEPARATOR_PATTERN = /\d[.,]\d/;

/** Offsets into folded text; `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export function findRanges(foldedText: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = term === '' ? -1 : foldedText.indexOf(term);
  while (start !== -1) {
    ranges.push({ start, end: start + term.length });
    start = foldedText.indexOf(term, start + term.length);
  }
  return ranges;
}

/** False if `range` is part of a longer word or number, as "3" is in "3,000". */
function isWholeWord(foldedText: string, { start, end }: TextRange): boolean {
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

/** The first occurrence of `foldedPhrase` in `foldedText` as whole words. */
export function findWholeWords(foldedText: string, foldedPhrase: string): TextRange | undefined {
  return findRanges(foldedText, foldedPhrase).find((range) => isWholeWord(foldedText, range));
}
