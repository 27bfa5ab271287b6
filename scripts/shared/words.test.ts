import { containsWholeWords, splitWords } from './words';

it.each([
  ['The BLUE whale sings.', 'blue whale', true],
  ['A café in Paris', 'Cafe', true],
  ['Halley’s Comet', "Halley's", true],
  ['Plants feed ants.', 'ants', true],
  ['It is written in C++ now.', 'C++', true],
  ['Plants grow.', 'ants', false],
  ['It lasts over 60 years.', 'over 6', false],
  ['It has 3,000 teeth.', '3', false],
  ['Any text', ' ', false],
])('containsWholeWords(%j, %j) is %j', (text, phrase, expected) => {
  expect(containsWholeWords(text, phrase)).toBe(expected);
});

it('splits text into folded words', () => {
  expect(splitWords('Crème brûlée—2 cups')).toEqual(['creme', 'brulee', '2', 'cups']);
});
