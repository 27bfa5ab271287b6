import { highlightAnswer, highlightTerms } from './highlight';
import { parseQuery } from './search';

/** Joins `segments`, with each match in square brackets. */
function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

function removeBrackets(text) {
  return text.replace(/[[\]]/g, '');
}

describe('highlightTerms', () => {
  it.each([
    ['marks nothing for an empty query', '', 'Ice floats.'],
    ['marks nothing for an absent term', 'fire', 'Ice floats.'],
    ['marks every occurrence in its original case', 'ice', '[Ice] melts tw[ice].'],
    ['marks each term', 'floats ice', '[Ice] [floats].'],
    ['merges overlapping terms', 'octo topus', 'An [octopus].'],
    ['keeps offsets after a surrogate pair', 'ink', '🐙 squirts [ink].'],
    ['keeps offsets after characters that expand', 'tea', 'Große… ½ [tea] cup'],
    ['keeps offsets in Hangul', '심장', '문어는 [심장]이 세 개'],
    ['scenario accents: marks an accented word', 'quebec', 'In [Québec] City'],
    ['scenario accents: marks a subscript', 'co2', 'Solid [CO₂] sublimes.'],
    ['scenario accents: keeps a combining mark with its letter', 'cafe', 'A [cafe\u0301] opens.'],
    ['scenario accents: marks a letter that folds to two', 'strasse', 'Die [Straße] ist lang.'],
    ['scenario punctuation: marks another kind of apostrophe', 'Earth’s', "The [Earth's] core"],
    ['scenario punctuation: marks a parenthesis', '(', 'Ice [(]by volume)'],
    ['scenario punctuation: marks plus signs literally', 'C++', 'C and [C++] differ.'],
  ])('%s', (_, query, expectedText) => {
    const segments = highlightTerms(removeBrackets(expectedText), parseQuery(query));

    expect(formatSegments(segments)).toBe(expectedText);
  });
});

describe('highlightAnswer', () => {
  it.each([
    ['marks only the first occurrence', 'Ice', '[Ice] floats on melted ice.'],
    ['marks several words at the end of the text', 'Its year', 'Longer than [its year]'],
    ['ignores accents and the kind of apostrophe', "Quebec's", 'It is [Québec’s] flag.'],
    ['skips an occurrence inside a word', 'Ten', 'It often has tentacles, [ten] in all.'],
    ['skips an occurrence inside an integer', '3', 'It has 300 teeth in [3] rows.'],
    ['skips an occurrence before a group separator', '3', 'It has 3,000 teeth in [3] rows.'],
    ['skips an occurrence after a decimal point', '5', 'It grows 2.5 m in [5] years.'],
    ['marks a number before a full stop', '1969', 'It landed in [1969].'],
    ['marks nothing for a paraphrased answer', 'Frozen water', 'Ice floats.'],
    ['marks nothing for an empty answer', '', 'Ice floats.'],
  ])('%s', (_, answer, expectedText) => {
    const segments = highlightAnswer(removeBrackets(expectedText), answer);

    expect(formatSegments(segments)).toBe(expectedText);
  });
});
