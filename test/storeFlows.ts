import { PURCHASE_DELAY_MS } from '../dev/fakeBilling';
import { getDailyCards } from '../src/domain/dailySet';
import { CORRECT_CHOICE, isDayCompleted } from '../src/domain/dayRecord';
import { groupHistory } from '../src/domain/history';
import { getNextSession } from '../src/domain/quizSession';
import { readFact } from '../src/store/actions/day';
import { purchasePlan } from '../src/store/actions/entitlement';
import { answerQuizItem, startQuiz } from '../src/store/actions/quiz';
import { advanceTimers, resumeStore } from './launchStore';

export const WRONG_CHOICE = 1;

export function getUserData(store) {
  const { settings, topics, days, saved, userFacts, flags } = store.getState();
  return { settings, topics, days, saved, userFacts, flags };
}

export function getUnreadCardIds(store) {
  return getDailyCards(store.getState()).unread.map((fact) => fact.id);
}

/** The fact ids that History lists under each date, most recent first. */
export function getHistoryIdsByDate(store) {
  const state = store.getState();
  const entries = [];
  for (const row of groupHistory(state, state.days)) {
    if (typeof row === 'string') entries.push([row, []]);
    else entries.at(-1)[1].push(row.id);
  }
  return Object.fromEntries(entries);
}

export function getCompletedDates(store) {
  const { days } = store.getState();
  return [...days.keys()].filter((date) => isDayCompleted(days, date)).sort();
}

/** Reads up to `cardCount` of today's unread cards, and returns their fact ids. */
export function readCards(store, cardCount = Infinity) {
  const factIds = getUnreadCardIds(store).slice(0, cardCount);
  factIds.forEach((factId) => readFact(store, factId, 'daily'));
  return factIds;
}

/** Resumes at 08:00 on `date`, reads the daily set, and returns its fact ids. */
export async function completeDay(store, date) {
  await resumeStore(store, `${date}T08:00`);
  return readCards(store);
}

/** Starts or resumes the quiz as its screen does, and returns the session's items. */
export function openQuiz(store) {
  const session = getNextSession(store.getState(), store.services.random);
  startQuiz(store, session);
  return session;
}

/** Answers a quiz, wrongly at each of `wrongIndexes`, and returns its fact ids. */
export function takeQuiz(store, wrongIndexes = []) {
  const session = openQuiz(store);
  session.forEach((item, index) =>
    answerQuizItem(store, item, wrongIndexes.includes(index) ? WRONG_CHOICE : CORRECT_CHOICE),
  );
  return session.map((item) => item.factId);
}

/** Resolves to the result of `purchasePlan` after the fake billing's `delayMs`. */
export async function runPurchase(store, planId, delayMs = PURCHASE_DELAY_MS) {
  const result = purchasePlan(store, planId);
  await advanceTimers(delayMs);
  return result;
}

/** Runs `action`, and returns the storage writes that it causes. */
export async function recordWrites(store, action) {
  const { writeLog } = store.services.storage;
  await advanceTimers();
  const startIndex = writeLog.length;
  await action();
  await advanceTimers();
  return writeLog.slice(startIndex);
}

/** Makes the file picker return a file with this `text`, and returns the file. */
export function stubPickedFile(store, text, byteCount = text.length) {
  const file = { byteCount, readText: jest.fn(async () => text) };
  store.services.files.pickFile.mockResolvedValue(file);
  return file;
}
