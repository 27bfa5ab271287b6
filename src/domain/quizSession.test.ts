import { createDomainState } from '../../test/domainState';
import { createDay, createFact, createQuizItem, createUserFact, TODAY } from '../../test/factories';
import { createSeededRandom } from '../../test/fakes/seededRandom';
import {
  createQuizItems,
  findUnfinishedSession,
  getChoiceText,
  getNextSession,
  getQuizQuestions,
  getQuizStatus,
  recordAnswer,
} from './quizSession';

const FACT_IDS = ['space-1', 'space-2', 'space-3', 'space-4'];

function createQuizDay(...quizSessions) {
  return createDay(TODAY, FACT_IDS, { quizSessions });
}

function getFactIds(items) {
  return items.map((item) => item.factId);
}

describe('createQuizItems', () => {
  it('creates one unanswered item for each fact, in order', () => {
    expect(createQuizItems(['space-2', 'space-1'], createSeededRandom())).toMatchObject([
      { factId: 'space-2', selectedChoice: null },
      { factId: 'space-1', selectedChoice: null },
    ]);
  });

  it('produces exactly the 24 permutations of the four choices', () => {
    const items = createQuizItems(Array(500).fill('space-1'), createSeededRandom());

    const orders = items.map((item) => item.choiceOrder);
    expect(new Set(orders.map((order) => order.join())).size).toBe(24);
    expect(new Set(orders.map((order) => [...order].sort().join()))).toEqual(new Set(['0,1,2,3']));
  });
});

describe('getChoiceText', () => {
  it.each([
    [0, 'Alpha'],
    [1, 'Bravo'],
    [2, 'Charlie'],
    [3, 'Delta'],
  ])('maps choice %i to %s', (choice, expectedText) => {
    expect(getChoiceText(createFact(), choice)).toBe(expectedText);
  });
});

describe('getQuizQuestions', () => {
  it('omits retired facts, deleted facts and user facts without a question', () => {
    const facts = [createFact(), createFact({ id: 'retired', retired: true })];
    const state = createDomainState({ facts, userFacts: [createUserFact()] });
    const items = ['retired', 'deleted', 'user-1', 'space-1'].map((id) => createQuizItem(id));

    expect(getQuizQuestions(state, items)).toEqual([{ ...items[3], fact: facts[0] }]);
  });
});

describe('findUnfinishedSession', () => {
  it.each([
    ['no session was started', createQuizDay(), TODAY],
    ['every question is answered', createQuizDay([createQuizItem('space-1', 0)]), TODAY],
    ['the unanswered fact was deleted', createQuizDay([createQuizItem('deleted')]), TODAY],
    ['the session is from yesterday', createQuizDay([createQuizItem('space-1')]), '2027-01-11'],
  ])('returns undefined if %s', (_, day, today) => {
    expect(findUnfinishedSession(createDomainState({ days: [day], today }))).toBeUndefined();
  });
});

describe('getQuizStatus', () => {
  it.each([
    ['available', 'one answer from a quiz that crossed midnight', 1],
    ['repeatable', 'three answers, with an eligible item left', 3],
    ['finished', 'an answer to every eligible item', 4],
  ])('returns %s after %s', (expectedStatus, _, answerCount) => {
    const sessions = FACT_IDS.slice(0, answerCount).map((factId) => [createQuizItem(factId, 0)]);
    const state = createDomainState({ days: [createQuizDay(...sessions)] });

    expect(getQuizStatus(state)).toBe(expectedStatus);
  });
});

describe('getNextSession', () => {
  const getSession = (...days) => getNextSession(createDomainState({ days }), createSeededRandom());

  it('starts a session of three questions', () => {
    expect(getFactIds(getSession(createQuizDay()))).toEqual(['space-1', 'space-2', 'space-3']);
  });

  it('resumes an unfinished session with its answers and choice order', () => {
    const session = [
      createQuizItem('space-4', 2),
      { ...createQuizItem('space-2'), choiceOrder: [3, 1, 0, 2] },
      createQuizItem('space-3'),
    ];

    expect(getSession(createQuizDay(session))).toEqual(session);
  });

  it('continues with the remaining items after a finished session', () => {
    const session = FACT_IDS.slice(0, 3).map((factId) => createQuizItem(factId, 1));

    expect(getFactIds(getSession(createQuizDay(session)))).toEqual(['space-4']);
  });

  it('is empty once every item is graded', () => {
    const session = FACT_IDS.map((factId) => createQuizItem(factId, 1));

    expect(getSession(createQuizDay(session))).toEqual([]);
  });

  it('scenario travel west: does not resume a question that was graded on the later date', () => {
    const laterDay = createDay('2027-01-11', [], {
      quizSessions: [[createQuizItem('space-1', 0)]],
    });

    const session = getSession(createQuizDay([createQuizItem('space-1')]), laterDay);

    expect(getFactIds(session)).toEqual(['space-2', 'space-3', 'space-4']);
  });
});

describe('recordAnswer', () => {
  it('stores the choice on its item in the last session', () => {
    const finishedSession = [createQuizItem('space-1', 0)];
    const day = createQuizDay(finishedSession, [
      createQuizItem('space-2'),
      createQuizItem('space-3'),
    ]);

    const { quizSessions } = recordAnswer(day, createQuizItem('space-2'), 3);

    expect(quizSessions).toEqual([
      finishedSession,
      [createQuizItem('space-2', 3), createQuizItem('space-3')],
    ]);
  });

  it.each([0, 2])('scenario double tap: keeps the first choice %i', (firstChoice) => {
    const day = createQuizDay([createQuizItem('space-1', firstChoice)]);

    const { quizSessions } = recordAnswer(day, createQuizItem('space-1'), 1);

    expect(quizSessions).toEqual([[createQuizItem('space-1', firstChoice)]]);
  });

  it('starts a session for a question that was shown before midnight', () => {
    const item = { ...createQuizItem('space-1'), choiceOrder: [3, 1, 0, 2] };

    const { quizSessions } = recordAnswer(createQuizDay(), item, 0);

    expect(quizSessions).toEqual([[{ ...item, selectedChoice: 0 }]]);
  });
});
