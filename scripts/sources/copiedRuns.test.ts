import { createCopiedRunFinder } from './copiedRuns';

const NAME = 'Royal Society for the Prevention of Cruelty to Animals';
const findCopiedRun = createCopiedRunFinder([
  'Count one two three four five six seven eight nine.',
  `In 1824 the ${NAME} first met in a small coffee shop.`,
]);

it('finds eight shared words, ignoring case and punctuation', () => {
  expect(findCopiedRun('Say: One, two, three, four, five, six, seven, eight.')).toBe(
    'one two three four five six seven eight',
  );
});

it('accepts seven shared words', () => {
  expect(findCopiedRun('Say one two three four five six seven twice.')).toBeUndefined();
});

it('does not match part of a word', () => {
  expect(findCopiedRun('wo three four five six seven eight nin')).toBeUndefined();
});

it('counts a long proper name as one word', () => {
  expect(findCopiedRun(`A café hosted the ${NAME} at first.`)).toBeUndefined();
});

it('finds a copied run that contains a long proper name', () => {
  expect(findCopiedRun(`The ${NAME} first met in a small coffee shop.`)).toContain('coffee shop');
});
