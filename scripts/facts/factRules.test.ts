import { createPackFact } from '../shared/testFixtures';
import { checkActiveFact } from './factRules';

const TODAY = '2027-01-10';

it.each([
  ['checkedAt', TODAY],
  ['distractors', ['a'.repeat(40), 'Mars', 'Saturn']],
  ['distractors', ['Long', 'Mars', 'Saturn']],
  ['evidenceTerms', ['one two three four', 'b', 'c', 'd']],
])('accepts %s of %j', (field, value) => {
  expect(checkActiveFact(createPackFact({ [field]: value }), TODAY)).toEqual([]);
});

it.each([
  ['text', 'Expected no "!"', 'Venus is slow!'],
  ['text', 'Expected no "Did you know"', 'Did you know that Venus is slow?'],
  ['publisher', 'at most 40 characters', 'a'.repeat(41)],
  ['checkedAt', 'Expected 2027-01-10 or earlier', '2027-01-11'],
  ['question', 'Expected "?"', 'Name the planet.'],
  ['question', 'at most 140 characters', `${'a'.repeat(140)}?`],
  ['answer', 'does not occur in text', 'Venu'],
  ['answer', 'occurs in question', 'Year'],
  ['distractors', '"Its year" occurs in text', ['Its year', 'Mars', 'Saturn']],
  ['distractors', '"VENUS" duplicates', ['VENUS', 'Mars', 'Saturn']],
  ['distractors', '"mars" duplicates', ['Mars', 'mars', 'Saturn']],
  ['distractors', 'at most 40 characters', ['a'.repeat(41), 'Mars', 'Saturn']],
  ['evidenceTerms', 'received 1', ['a']],
  ['evidenceTerms', 'received 5', ['a', 'b', 'c', 'd', 'e']],
  ['evidenceTerms', 'distinct terms', ['Venus', 'venus']],
  ['evidenceTerms', 'at most 4 words', ['one two three four five', 'b']],
])('reports %s: %s', (field, expectedMessage, value) => {
  const violations = checkActiveFact(createPackFact({ [field]: value }), TODAY);

  expect(violations).toEqual([
    {
      fileName: 'space.json',
      factId: 'spc-0001',
      field,
      message: expect.stringContaining(expectedMessage),
    },
  ]);
});
