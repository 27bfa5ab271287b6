import {
  createDay,
  createQuizItem,
  createSaved,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import { launchStore, restartStore, resumeStore } from '../../../test/launchStore';
import {
  completeDay,
  getCompletedDates,
  getHistoryIdsByDate,
  getUnreadCardIds,
  takeQuiz,
} from '../../../test/storeFlows';
import { findUnfinishedSession } from '../../domain/quizSession';
import { refreshDailySet } from './day';
import { deleteUserFact, putUserFact } from './userFacts';

const CONTENT = { topicId: 'animals', text: 'Sea otters wrap themselves in kelp.' };
const QUESTION = {
  question: 'What do sea otters wrap themselves in?',
  answer: 'Kelp',
  distractors: ['Sand', 'Moss', 'Mud'],
};

describe('putUserFact', () => {
  it("adds the fact to the next day's set and not to today's", async () => {
    const store = await launchStore();

    putUserFact(store, 'user-1', CONTENT);
    refreshDailySet(store);

    expect(getUnreadCardIds(store)).not.toContain('user-1');
    expect(await completeDay(store, '2027-01-11')).toContain('user-1');
  });

  it('asks a fact with a question on the day after it is read', async () => {
    const store = await launchStore();
    putUserFact(store, 'user-1', { ...CONTENT, ...QUESTION });

    await completeDay(store, '2027-01-11');
    await resumeStore(store, '2027-01-12T08:00');

    expect(takeQuiz(store)[0]).toBe('user-1');
  });

  it('makes a read fact eligible for the quiz once it has a question', async () => {
    const data = { userFacts: [createUserFact()], days: [createDay(YESTERDAY, ['user-1'])] };
    const store = await launchStore({ data });
    const factIdsBeforeEdit = takeQuiz(store);

    putUserFact(store, 'user-1', { ...CONTENT, ...QUESTION });

    expect(factIdsBeforeEdit).toEqual([]);
    expect(takeQuiz(store)).toEqual(['user-1']);
  });

  it('replaces the content and keeps createdAt on an edit in a later month', async () => {
    const store = await launchStore({ data: { userFacts: [createUserFact(QUESTION)] } });
    await resumeStore(store, '2027-02-03T12:00');

    putUserFact(store, 'user-1', CONTENT);
    const restartedStore = await restartStore(store);

    expect([...restartedStore.getState().userFacts.values()]).toEqual([
      {
        ...CONTENT,
        id: 'user-1',
        createdAt: '2027-01-05T10:00:00.000Z',
        updatedAt: '2027-02-03T12:00:00.000Z',
      },
    ]);
  });
});

describe('deleteUserFact', () => {
  function launchStoreWithDay(day) {
    const userFacts = [createUserFact(QUESTION)];
    return launchStore({ data: { userFacts, saved: [createSaved('user-1')], days: [day] } });
  }

  it('removes the fact from storage, Saved, History and the quiz', async () => {
    const store = await launchStoreWithDay(createDay(YESTERDAY, ['user-1', 'space-1']));

    deleteUserFact(store, 'user-1');
    const restartedStore = await restartStore(store);

    expect(restartedStore.getState().userFacts.size).toBe(0);
    expect(restartedStore.getState().saved.size).toBe(0);
    expect(getHistoryIdsByDate(restartedStore)).toEqual({ [YESTERDAY]: ['space-1'] });
    expect(takeQuiz(restartedStore)).toEqual(['space-1']);
  });

  it("removes an unread card from today's set without replacement", async () => {
    const store = await launchStoreWithDay(createDay(TODAY, ['user-1', 'art-1'], { readCount: 0 }));

    deleteUserFact(store, 'user-1');

    expect(getUnreadCardIds(store)).toEqual(['art-1']);
  });

  it.each([
    ['the last unread card', 1],
    ['a card of a completed set', 2],
  ])('leaves the day completed after deleting %s', async (_, readCount) => {
    const store = await launchStoreWithDay(createDay(TODAY, ['art-1', 'user-1'], { readCount }));

    deleteUserFact(store, 'user-1');

    expect(getCompletedDates(store)).toEqual([TODAY]);
    expect(store.getState().streak.current).toBe(1);
  });

  it('finishes a session whose last open question was about the fact', async () => {
    const quizSessions = [[createQuizItem('art-1', 0), createQuizItem('user-1')]];
    const store = await launchStoreWithDay(createDay(TODAY, ['art-1', 'user-1'], { quizSessions }));

    deleteUserFact(store, 'user-1');

    expect(findUnfinishedSession(store.getState())).toBeUndefined();
  });
});
