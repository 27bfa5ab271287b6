import { splitWords } from '../shared/words';

const COPIED_RUN_LENGTH = 8;

const WORD = String.raw`[\p{L}\p{M}\p{N}]+`;
const CAPITALIZED_WORD = String.raw`(?=\p{Lu})${WORD}(?:['’-]${WORD})*`;
const NAME_PARTICLE = '(?:and|de|for|in|of|on|the|to|van|von)';
/** Three or more capitalised words, as in "Society for the Prevention of Cruelty to Animals". */
const LONG_PROPER_NAME = `${CAPITALIZED_WORD}(?:(?: ${NAME_PARTICLE})* ${CAPITALIZED_WORD}){2,}`;
const TOKEN_PATTERN = new RegExp(`${LONG_PROPER_NAME}|${WORD}`, 'gu');

/** A long proper name cannot be reworded, so it is a single token. */
function splitTokens(text: string): string[] {
  return text.normalize('NFKD').match(TOKEN_PATTERN) ?? [];
}

/** The surrounding spaces make a substring search match whole words only. */
function joinWords(parts: readonly string[]): string {
  return ` ${splitWords(parts.join(' ')).join(' ')} `;
}

/** The finder returns the first run that `text` shares with the page, in folded form. */
export function createCopiedRunFinder(
  paragraphs: readonly string[],
): (text: string) => string | undefined {
  const pageWords = joinWords(paragraphs);
  return (text) => {
    const tokens = splitTokens(text);
    for (let index = 0; index + COPIED_RUN_LENGTH <= tokens.length; index += 1) {
      const run = joinWords(tokens.slice(index, index + COPIED_RUN_LENGTH));
      if (pageWords.includes(run)) return run.trim();
    }
    return undefined;
  };
}
