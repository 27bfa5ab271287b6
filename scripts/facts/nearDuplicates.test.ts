import * as fc from 'fast-check';

import { createPackFacts } from '../shared/testFixtures';
import { checkNearDuplicates } from './nearDuplicates';

function checkTexts(texts) {
  return checkNearDuplicates(createPackFacts(texts.length, (index) => ({ text: texts[index] })));
}

it('reports the later fact at a similarity of exactly 0.4', () => {
  const violations = checkTexts(['Alpha bravo charlie.', 'alpha, BRAVO, delta and echo']);

  expect(violations).toMatchObject([
    { factId: 'spc-0002', field: 'text', message: 'Near-duplicate of spc-0001' },
  ]);
});

it('accepts a similarity below 0.4', () => {
  expect(checkTexts(['alpha bravo charlie golf', 'alpha bravo delta echo'])).toEqual([]);
});

it('ignores words of fewer than four characters', () => {
  expect(checkTexts(['It is on top of the Moon', 'It is on top of the ocean'])).toEqual([]);
});

it('compares facts across topics', () => {
  const facts = createPackFacts(2, (index) => ({ topicId: index === 0 ? 'space' : 'earth' }));

  expect(checkNearDuplicates(facts)).toMatchObject([{ fileName: 'earth.json' }]);
});

it('reports as many facts as a comparison of all pairs', () => {
  const vocabulary = Array.from({ length: 20 }, (_, index) => `word${index}`);
  function isSimilar(first, second) {
    const sharedCount = first.filter((word) => second.includes(word)).length;
    return sharedCount / new Set([...first, ...second]).size >= 0.4;
  }

  fc.assert(
    fc.property(fc.array(fc.subarray(vocabulary)), (wordLists) => {
      const expectedDuplicates = wordLists.filter((words, index) =>
        wordLists.slice(0, index).some((earlierWords) => isSimilar(words, earlierWords)),
      );
      const texts = wordLists.map((words) => words.join(' '));
      expect(checkTexts(texts)).toHaveLength(expectedDuplicates.length);
    }),
  );
});
