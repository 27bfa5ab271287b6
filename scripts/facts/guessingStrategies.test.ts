import { createCatalogue } from '../../src/domain/fact';
import { createPackFacts } from '../shared/testFixtures';
import { formatViolation } from '../shared/violation';
import { checkGuessingStrategies, parseNumericValue } from './guessingStrategies';

const CHOICES_BY_LENGTH = ['aaaa', 'bbb', 'cc', 'd'];
const EQUAL_LENGTH_CHOICES = ['a', 'b', 'c', 'd'];
const CHOICES_BY_VALUE = ['40', '30', '20', '10'];

/** `answerCounts[index]` facts have `choices[index]` as their answer. */
function createQuestions(choices, answerCounts, overrides = {}) {
  return choices.flatMap((answer, index) => {
    const distractors = choices.filter((choice) => choice !== answer);
    return createPackFacts(answerCounts[index], () => ({ answer, distractors, ...overrides }));
  });
}

function checkFacts(...factLists) {
  return checkGuessingStrategies(createCatalogue(factLists.flat())).map(formatViolation);
}

it('accepts a length rank that scores exactly 35%', () => {
  expect(checkFacts(createQuestions(CHOICES_BY_LENGTH, [7, 5, 4, 4]))).toEqual([]);
});

it.each([
  ['longest', [2, 1, 1, 1]],
  ['second longest', [1, 2, 1, 1]],
  ['third longest', [1, 1, 2, 1]],
  ['shortest', [1, 1, 1, 2]],
])('reports a topic where the %s choice scores 40%%', (rankName, answerCounts) => {
  expect(checkFacts(createQuestions(CHOICES_BY_LENGTH, answerCounts))).toEqual([
    expect.stringMatching(`^space.json: distractors: .* the ${rankName} choice scores 40%`),
  ]);
});

it('divides the score equally among tied ranks', () => {
  expect(checkFacts(createQuestions(['aaa', 'bbb', 'cc', 'd'], [4, 0, 0, 0]))).toEqual([
    expect.stringContaining('the longest choice scores 50%'),
    expect.stringContaining('the second longest choice scores 50%'),
  ]);
});

it('scores value ranks over the numeric questions of all topics', () => {
  const factLists = ['space', 'art'].flatMap((topicId) => [
    createQuestions(CHOICES_BY_VALUE, [1, 0, 0, 0], { topicId }),
    createQuestions(EQUAL_LENGTH_CHOICES, [2, 0, 0, 0], { topicId }),
  ]);

  expect(checkFacts(...factLists)).toEqual([
    expect.stringContaining('the largest choice scores 100% over 2 questions'),
  ]);
});

it('reports a topic where more than a third of the answers contain digits', () => {
  const violations = checkFacts(
    createQuestions(CHOICES_BY_VALUE, [1, 1, 1, 1]),
    createQuestions(EQUAL_LENGTH_CHOICES, [7, 0, 0, 0]),
  );

  expect(violations).toEqual([expect.stringContaining('space.json: answer: 4 of 11 answers')]);
});

it('ignores retired facts', () => {
  expect(checkFacts(createQuestions(CHOICES_BY_VALUE, [5, 0, 0, 0], { retired: true }))).toEqual(
    [],
  );
});

it.each([
  ['About 1,200 km', 1200],
  ['£2.5 Million', 2_500_000],
  ['3 to 5 billion', 3e9],
])('parses %j as %d', (choice, expectedValue) => {
  expect(parseNumericValue(choice)).toBe(expectedValue);
});
