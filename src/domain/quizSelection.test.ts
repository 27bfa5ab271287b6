import { createDomainState, createUserFactWithQuestion, getIds } from '../../test/domainState';
import {
  createDay,
  createFact,
  createFacts,
  createQuizItem,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import { createSeededRandom } from '../../test/fakes/seededRandom';
import { addLocalDays } from './localDate';
import { countNextQuizItems, selectPracticeFactIds, selectQuizFactIds } from './quizSelection';

const CORRECT = 0;
const WRONG = 1;

/** Each entry of `history` is a date, the ids read on it, and its answers by fact id. */
function createQuizState(history, overrides = {}) {
  const days = history.map(([date, factIds, answers = {}]) => {
    const session = Object.entries(answers).map(([id, choice]) => createQuizItem(id, choice));
    return createDay(date, factIds, { quizSessions: [session] });
  });
  return createDomainState({
    facts: [
      ...[...'abcde'].map((id) => createFact({ id })),
      createFact({ id: 'retired', retired: true }),
    ],
    userFacts: [createUserFactWithQuestion({ id: 'user' }), createUserFact({ id: 'no-question' })],
    days,
    ...overrides,
  });
}

describe('daily quiz', () => {
  it.each([
    { title: 'is empty before any fact is read', history: [], expectedIds: [] },
    {
      title: 'orders a miss, then one unasked fact, then a correctly answered item',
      history: [
        ['2027-01-01', ['a', 'b', 'c', 'd'], { a: CORRECT }],
        [YESTERDAY, [], { b: WRONG }],
      ],
      expectedIds: ['b', 'd', 'a'],
    },
    {
      title: 'fills the quiz with misses, by earliest due date',
      history: [
        ['2027-01-01', ['a', 'b', 'c', 'd', 'e'], { d: WRONG }],
        ['2027-01-02', [], { b: WRONG }],
        ['2027-01-03', [], { c: WRONG }],
        ['2027-01-04', [], { a: WRONG }],
      ],
      expectedIds: ['d', 'b', 'c'],
    },
    {
      title: 'orders correctly answered items by earliest due date, up to today',
      history: [
        ['2027-01-01', ['a', 'b', 'c'], { c: CORRECT }],
        ['2027-01-07', [], { b: CORRECT }],
        ['2027-01-08', [], { a: CORRECT }],
      ],
      expectedIds: ['c', 'b'],
    },
    {
      title: 'takes the most recently read unasked fact, then the earliest due',
      history: [
        ['2027-01-01', ['a']],
        ['2027-01-02', ['b']],
        [YESTERDAY, ['c', 'd']],
        [TODAY, ['e']],
      ],
      expectedIds: ['d', 'a', 'b'],
    },
    {
      title: 'prefers a due user fact to the most recently read fact',
      history: [[YESTERDAY, ['a', 'b', 'c', 'user', 'd']]],
      expectedIds: ['user', 'a', 'b'],
    },
    {
      title: 'tops up with facts read today after every due item',
      history: [
        ['2027-01-01', ['a'], { a: CORRECT }],
        [TODAY, ['user', 'b', 'c']],
      ],
      expectedIds: ['a', 'user', 'b'],
    },
    {
      title: 'excludes items that were graded today',
      history: [
        [YESTERDAY, ['a', 'b', 'c']],
        [TODAY, ['d'], { a: WRONG, b: CORRECT, d: WRONG }],
      ],
      expectedIds: ['c'],
    },
    {
      title: 'excludes retired facts, deleted facts and user facts without a question',
      history: [[YESTERDAY, ['a', 'retired', 'deleted', 'no-question'], { retired: WRONG }]],
      expectedIds: ['a'],
    },
    {
      title: 'scenario future clock: ignores reads and answers dated 2030',
      history: [
        [YESTERDAY, ['a']],
        ['2030-06-01', ['b'], { a: CORRECT }],
      ],
      expectedIds: ['a'],
    },
    {
      title: 'scenario long break: asks three questions after 60 days',
      history: [['2026-11-11', ['a', 'b', 'c', 'd', 'e']]],
      expectedIds: ['e', 'a', 'b'],
    },
  ])('$title', ({ history, expectedIds }) => {
    const state = createQuizState(history);

    expect(selectQuizFactIds(state)).toEqual(expectedIds);
    expect(countNextQuizItems(state)).toBe(expectedIds.length);
  });

  it('includes a user fact whose question was added after it was read', () => {
    const userFacts = [createUserFactWithQuestion({ id: 'no-question' })];
    const state = createQuizState([[YESTERDAY, ['no-question']]], { userFacts });

    expect(selectQuizFactIds(state)).toEqual(['no-question']);
  });

  it('scenario review backlog: asks a miss of day 30 on day 31', () => {
    const facts = createFacts(10);
    const history = [];
    for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
      const today = addLocalDays('2027-01-01', dayIndex);
      const answers = {};
      history.push([today, getIds(facts.slice(dayIndex * 5, dayIndex * 5 + 5)), answers]);
      for (const factId of selectQuizFactIds(createQuizState(history, { facts, today }))) {
        answers[factId] = CORRECT;
      }
    }
    const [, , lastAnswers] = history[29];
    const missedId = Object.keys(lastAnswers)[2];
    lastAnswers[missedId] = WRONG;

    const factIds = selectQuizFactIds(createQuizState(history, { facts, today: '2027-01-31' }));

    expect(factIds).toContain(missedId);
  });
});

describe('practice quiz', () => {
  const selectSpaceFactIds = (overrides, seed = 1) =>
    selectPracticeFactIds(createDomainState(overrides), 'space', createSeededRandom(seed));
  const facts = createFacts(30, ['space', 'ocean']);

  it.each([
    [0, 0],
    [3, 3],
    [10, 15],
  ])(
    'starts ten distinct questions with %i read facts if %i are read',
    (expectedCount, readCount) => {
      const readIds = getIds(facts.slice(0, readCount));

      const factIds = selectSpaceFactIds({ facts, days: [createDay(YESTERDAY, readIds)] });

      expect(factIds).toHaveLength(10);
      expect(new Set(factIds).size).toBe(10);
      expect(factIds.filter((id) => readIds.includes(id))).toEqual(factIds.slice(0, expectedCount));
    },
  );

  it("excludes other topics, retired facts and today's unread cards", () => {
    const factIds = selectSpaceFactIds({
      facts: [...createFacts(3), createFact({ id: 'retired', retired: true })],
      days: [createDay(TODAY, ['retired', 'ocean-1', 'space-3', 'space-2'], { readCount: 3 })],
    });

    expect(factIds).toEqual(['space-3', 'space-1']);
  });

  it.each([
    [0, 20, 20],
    [0, 20, 10],
    [6, 14, 10],
  ])(
    'repeats %i facts of the previous round in a topic of %i with %i read',
    (expectedCount, factCount, readCount) => {
      const topicFacts = createFacts(factCount, ['space']);
      const readIds = getIds(topicFacts.slice(0, readCount));
      const askedIds = readIds.slice(0, 10);
      const state = createDomainState({ facts: topicFacts, days: [createDay(YESTERDAY, readIds)] });

      const factIds = selectPracticeFactIds(state, 'space', createSeededRandom(), askedIds);

      expect(factIds).toHaveLength(10);
      expect(factIds.filter((id) => askedIds.includes(id))).toHaveLength(expectedCount);
    },
  );

  it('selects other facts with another seed', () => {
    expect(selectSpaceFactIds({ facts }, 1).sort()).not.toEqual(
      selectSpaceFactIds({ facts }, 2).sort(),
    );
  });
});
