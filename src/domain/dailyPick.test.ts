import { createDomainState, getIds } from '../../test/domainState';
import {
  createDay,
  createFact,
  createFacts,
  createTopics,
  createUserFact,
  YESTERDAY,
} from '../../test/factories';
import { createSeededRandom } from '../../test/fakes/seededRandom';
import { getHiddenTopicIdsWithUnreadFacts, pickDailyFactIds } from './dailyPick';
import { mapTopics, TOPIC_IDS } from './topics';

function drawSets(state, setCount = 50) {
  const random = createSeededRandom();
  return Array.from({ length: setCount }, () => pickDailyFactIds(state, random));
}

function countByPrefix(factIds, prefix) {
  return factIds.filter((factId) => factId.startsWith(`${prefix}-`)).length;
}

/** `user-1`, `user-2` and so on, oldest first. */
function createUserFacts(topicIds) {
  return topicIds.map((topicId, index) =>
    createUserFact({
      id: `user-${index + 1}`,
      topicId,
      createdAt: `2027-01-0${index + 1}T10:00:00.000Z`,
    }),
  );
}

describe('pool', () => {
  it('draws five distinct facts', () => {
    const sets = drawSets(createDomainState());

    expect(new Set(sets.map((factIds) => factIds.length))).toEqual(new Set([5]));
    expect(new Set(sets.map((factIds) => new Set(factIds).size))).toEqual(new Set([5]));
  });

  it('can draw each of the 64 facts in the pool', () => {
    expect(new Set(drawSets(createDomainState(), 200).flat()).size).toBe(64);
  });

  it('draws the same sets from the same state and seed', () => {
    const state = createDomainState();

    expect(drawSets(state, 3)).toEqual(drawSets(state, 3));
  });

  it.each([
    ['a read fact', {}, { days: [createDay(YESTERDAY, ['ocean-1'])] }],
    ['a retired fact', { retired: true }, {}],
    ['a fact of a hidden topic', {}, { topics: createTopics(['space']) }],
  ])('excludes %s', (_, factOverrides, stateOverrides) => {
    const facts = [createFact(), createFact({ id: 'ocean-1', topicId: 'ocean', ...factOverrides })];
    const state = createDomainState({ facts, ...stateOverrides });

    expect(pickDailyFactIds(state, createSeededRandom())).toEqual(['space-1']);
  });

  it('includes the unread cards of an earlier set', () => {
    const days = [createDay(YESTERDAY, ['space-1', 'space-2'], { readCount: 1 })];
    const state = createDomainState({ facts: createFacts(2, ['space']), days });

    expect(pickDailyFactIds(state, createSeededRandom())).toEqual(['space-2']);
  });

  it.each([0, 1, 4])('draws every fact of a pool of %i', (factCount) => {
    const state = createDomainState({ facts: createFacts(factCount, ['space']) });

    expect(pickDailyFactIds(state, createSeededRandom())).toHaveLength(factCount);
  });

  it.each([0, 1 - 2 ** -53])('draws five facts if the generator always returns %d', (value) => {
    expect(new Set(pickDailyFactIds(createDomainState(), () => value)).size).toBe(5);
  });
});

describe('topic cap', () => {
  it.each([
    { poolSizes: { space: 50, ocean: 2, food: 1 }, expectedCounts: '2,2,1' },
    { poolSizes: { space: 9, ocean: 9, food: 9 }, expectedCounts: '2,2,1' },
    { poolSizes: { space: 50, ocean: 1, food: 1 }, expectedCounts: '3,1,1' },
    { poolSizes: { space: 50, ocean: 9 }, expectedCounts: '3,2' },
    { poolSizes: { space: 50, ocean: 1 }, expectedCounts: '4,1' },
    { poolSizes: { space: 50 }, expectedCounts: '5' },
  ])('splits each set $expectedCounts for the pool $poolSizes', ({ poolSizes, expectedCounts }) => {
    const topicIds = Object.keys(poolSizes);
    const facts = topicIds.flatMap((topicId) => createFacts(poolSizes[topicId], [topicId]));

    const topicCounts = drawSets(createDomainState({ facts })).map((factIds) =>
      topicIds
        .map((topicId) => countByPrefix(factIds, topicId))
        .sort()
        .reverse()
        .join(),
    );

    expect(new Set(topicCounts)).toEqual(new Set([expectedCounts]));
  });

  it('counts the reserved user fact towards the cap of its topic', () => {
    const facts = [...createFacts(50, ['space']), ...createFacts(1, ['ocean', 'food', 'art'])];

    const sets = drawSets(createDomainState({ facts, userFacts: createUserFacts(['space']) }));

    expect(new Set(sets.map((factIds) => countByPrefix(factIds, 'space')))).toEqual(new Set([1]));
  });
});

describe('weights', () => {
  const testTopicIds = TOPIC_IDS.slice(0, 8);
  const controlFacts = createFacts(4, TOPIC_IDS.slice(8));
  const controlIds = new Set(getIds(controlFacts));
  const userFacts = [
    createUserFact({ id: 'reserved' }),
    ...createFacts(4, testTopicIds).map(({ id, topicId }) => createUserFact({ id, topicId })),
  ];
  const createReducedTopics = (reductionCount) =>
    mapTopics((topicId) => ({
      hidden: false,
      reducedFactIds: testTopicIds.includes(topicId)
        ? getIds(createFacts(reductionCount, [topicId]))
        : [],
    }));

  // The tolerance covers sampling error and the bias of drawing without replacement.
  it.each([
    ['topics at the default weight', 1, {}],
    ['topics reduced once', 0.7, { topics: createReducedTopics(1) }],
    ['topics at the minimum weight', 0.2, { topics: createReducedTopics(9) }],
    ['topics of half the size', 0.5, { facts: [...createFacts(2, testTopicIds), ...controlFacts] }],
    ['unreserved user facts', 1.5, { facts: controlFacts, userFacts }],
  ])('draws %s at %d times the rate of the control topics', (_, expectedRatio, overrides) => {
    const factIds = drawSets(createDomainState(overrides), 500)
      .flat()
      .filter((factId) => factId !== 'reserved');

    const controlCount = factIds.filter((factId) => controlIds.has(factId)).length;
    const ratio = (factIds.length - controlCount) / controlCount;

    expect(ratio).toBeGreaterThan(expectedRatio * 0.85);
    expect(ratio).toBeLessThan(expectedRatio * 1.15);
  });
});

describe('reserved user fact slot', () => {
  const userFacts = createUserFacts(['animals', 'food', 'food']);

  it.each([
    ['the oldest user fact', {}, 'user-1'],
    ['the next one if the oldest is read', { days: [createDay(YESTERDAY, ['user-1'])] }, 'user-2'],
    [
      'the next one if the topic of the oldest is hidden',
      { topics: createTopics(['space', 'ocean', 'food']) },
      'user-2',
    ],
  ])('holds %s', (_, overrides, expectedId) => {
    const sets = drawSets(createDomainState({ userFacts, ...overrides }));

    const idsInEverySet = sets[0].filter((factId) => sets.every((set) => set.includes(factId)));

    expect(idsInEverySet).toEqual([expectedId]);
  });

  it('can be at any of the five indexes', () => {
    const sets = drawSets(createDomainState({ userFacts }));

    expect(new Set(sets.map((set) => set.indexOf('user-1')))).toEqual(new Set([0, 1, 2, 3, 4]));
  });
});

describe('getHiddenTopicIdsWithUnreadFacts', () => {
  it.each([
    [['space'], 'an unread fact', { facts: [createFact()] }],
    [['animals'], 'an unread user fact', { userFacts: [createUserFact()] }],
    [[], 'a read fact', { facts: [createFact()], days: [createDay(YESTERDAY, ['space-1'])] }],
    [[], 'a retired fact', { facts: [createFact({ retired: true })] }],
    [[], 'a fact of a visible topic', { facts: createFacts(1, ['ocean']) }],
  ])('returns %j for %s', (expectedTopicIds, _, overrides) => {
    const state = createDomainState({ facts: [], topics: createTopics(['ocean']), ...overrides });

    expect(getHiddenTopicIdsWithUnreadFacts(state)).toEqual(expectedTopicIds);
  });
});
