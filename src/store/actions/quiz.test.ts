import { createTestCatalogue, TODAY } from '../../../test/factories';
import {
  launchStore,
  launchStoreAt,
  pollStore,
  restartStore,
  resumeStore,
} from '../../../test/launchStore';
import {
  completeDay,
  getUnreadCardIds,
  openQuiz,
  readCards,
  takeQuiz,
  WRONG_CHOICE,
} from '../../../test/storeFlows';
import { CORRECT_CHOICE } from '../../domain/dayRecord';
import { addLocalDays } from '../../domain/localDate';
import { countNextQuizItems } from '../../domain/quizSelection';
import { findUnfinishedSession } from '../../domain/quizSession';
import { answerQuizItem } from './quiz';

describe('startQuiz', () => {
  it('stores no session while no fact is read', async () => {
    const store = await launchStore();

    openQuiz(store);

    expect(store.getState().days.get(TODAY).quizSessions).toEqual([]);
  });

  it('stores one session when the quiz is opened twice', async () => {
    const store = await launchStore();
    readCards(store);

    const session = openQuiz(store);
    openQuiz(store);

    expect(store.getState().days.get(TODAY).quizSessions).toEqual([session]);
  });

  it('extends an unfinished one-question session to three questions and stores it', async () => {
    const store = await launchStore();
    readCards(store, 1);
    const [firstItem] = openQuiz(store);
    readCards(store);

    const session = openQuiz(store);
    const restartedStore = await restartStore(store);

    expect(session).toHaveLength(3);
    expect(session[0]).toEqual(firstItem);
    expect(restartedStore.getState().days.get(TODAY).quizSessions).toEqual([session]);
  });

  it('resumes after a restart with the same answers and choice order', async () => {
    const store = await launchStore();
    readCards(store);
    const [firstItem, secondItem, thirdItem] = openQuiz(store);
    answerQuizItem(store, firstItem, 2);

    const session = openQuiz(await restartStore(store));

    expect(session).toEqual([{ ...firstItem, selectedChoice: 2 }, secondItem, thirdItem]);
  });

  it('asks each fact at most once a day across sessions', async () => {
    const store = await launchStore();
    const factIds = readCards(store);

    const sessions = [takeQuiz(store, [0, 1, 2]), takeQuiz(store), takeQuiz(store)];

    expect(sessions).toEqual([factIds.slice(0, 3), factIds.slice(3), []]);
  });
});

describe('answerQuizItem', () => {
  it.each([
    { choice: CORRECT_CHOICE, lastResult: 'correct', box: 1, dueDate: '2027-01-14' },
    { choice: WRONG_CHOICE, lastResult: 'wrong', box: 0, dueDate: '2027-01-12' },
  ])('sets dueDate to $dueDate after a $lastResult answer', async ({ choice, ...expectedItem }) => {
    const store = await launchStore();
    readCards(store);
    await resumeStore(store, '2027-01-11T08:00');
    const [item] = openQuiz(store);

    answerQuizItem(store, item, choice);

    expect(store.getState().reviewItems.get(item.factId)).toMatchObject(expectedItem);
  });

  it('ignores a second answer to the same question', async () => {
    const store = await launchStore();
    readCards(store);
    const [item] = openQuiz(store);
    answerQuizItem(store, item, WRONG_CHOICE);
    const state = store.getState();

    answerQuizItem(store, item, CORRECT_CHOICE);

    expect(store.getState()).toEqual(state);
  });

  it('grades and stores an answer given after midnight on the new date', async () => {
    const store = await launchStoreAt('2027-01-31T23:58');
    readCards(store);
    const [item] = openQuiz(store);

    await pollStore(store, '2027-02-01T00:01');
    answerQuizItem(store, item, CORRECT_CHOICE);
    const restartedStore = await restartStore(store);

    expect(store.getState().reviewItems.get(item.factId).dueDate).toBe('2027-02-04');
    expect(restartedStore.getState().reviewItems).toEqual(store.getState().reviewItems);
  });

  it('scenario travel west: finishes a session whose facts were graded on the later date', async () => {
    const store = await launchStoreAt('2027-01-10T08:00', { timeZone: 'Asia/Tokyo' });
    readCards(store);
    openQuiz(store);
    await completeDay(store, '2027-01-11');
    takeQuiz(store);

    await resumeStore(store, '2027-01-10T18:00', 'America/Los_Angeles');
    takeQuiz(store);

    expect(findUnfinishedSession(store.getState())).toBeUndefined();
  });
});

describe('review schedule', () => {
  it('scenario review backlog: asks on day 31 the fact missed on day 30', async () => {
    const store = await launchStoreAt('2027-01-01T08:00', { catalogue: createTestCatalogue(10) });
    for (let dayIndex = 0; dayIndex < 29; dayIndex += 1) {
      await completeDay(store, addLocalDays('2027-01-01', dayIndex));
      takeQuiz(store);
    }
    await completeDay(store, '2027-01-30');
    const missedFactId = takeQuiz(store, [2])[2];

    await completeDay(store, '2027-01-31');

    expect(takeQuiz(store)).toEqual([missedFactId, expect.any(String), expect.any(String)]);
  });

  it('scenario long break: offers five cards and three questions after 60 days', async () => {
    const store = await launchStore();
    for (const date of ['2027-01-10', '2027-01-11', '2027-01-12']) {
      await completeDay(store, date);
      takeQuiz(store, [0]);
    }

    const restartedStore = await restartStore(store, { dateTime: '2027-03-13T08:00' });

    expect(getUnreadCardIds(restartedStore)).toHaveLength(5);
    expect(countNextQuizItems(restartedStore.getState())).toBe(3);
    expect(takeQuiz(restartedStore)).toHaveLength(3);
  });
});
