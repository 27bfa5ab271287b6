import { createDefaultTopics, getTopicWeight, getVisibleTopicIds, isTopicId } from './topics';

it('shows all sixteen topics by default', () => {
  expect(new Set(getVisibleTopicIds(createDefaultTopics())).size).toBe(16);
});

it.each([
  [1, 0],
  [0.7, 1],
  [0.49, 2],
  [0.2401, 4],
  [0.2, 5],
  [0.2, 50],
])('gives a topic the weight %d after %i reductions', (expectedWeight, reductionCount) => {
  const reducedFactIds = Array.from({ length: reductionCount }, (_, index) => `space-${index}`);

  expect(getTopicWeight({ hidden: false, reducedFactIds })).toBeCloseTo(expectedWeight, 10);
});

it.each([
  [true, 'space'],
  [false, 'Space'],
  [false, 'constructor'],
  [false, undefined],
])('isTopicId returns %s for %p', (expected, value) => {
  expect(isTopicId(value)).toBe(expected);
});
