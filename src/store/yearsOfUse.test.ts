import * as fc from 'fast-check';

import { createFacts } from '../../test/factories';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { createSeededRandom } from '../../test/fakes/seededRandom';
import { launchStore, restartStore, resumeStore, stopStore } from '../../test/launchStore';
import { readCards, takeQuiz } from '../../test/storeFlows';
import { addUtcDays, createUsageModel } from '../../test/usageModel';
import { createCatalogue } from '../domain/fact';
import { serializeUserData } from '../domain/userData';
import { setTopicHidden } from './actions/topics';

/** The simulated years include 29 February 2028. */
const START_DATE = '2027-10-01';
const SESSION_COUNT = 120;

/** Unequal sizes, so that topics are exhausted one by one and the cap has to rise. */
const FACT_COUNT_BY_TOPIC = { space: 200, ocean: 120, food: 60, art: 30, laws: 8 };
const FACTS = Object.entries(FACT_COUNT_BY_TOPIC).flatMap(([topicId, factCount]) =>
  createFacts(factCount, [topicId]),
);
const catalogue = createCatalogue(FACTS);

/** Generates `usualValue` `weight` times as often as a value of `otherArbitrary`. */
function createBiasedArbitrary(usualValue, weight, otherArbitrary) {
  return fc.oneof({ weight, arbitrary: fc.constant(usualValue) }, otherArbitrary);
}

/** One day of use, and how the next one starts. */
const sessionArbitrary = fc.record({
  cardCount: createBiasedArbitrary(5, 5, fc.nat(4)),
  quizzes: fc.array(createBiasedArbitrary([], 2, fc.subarray([0, 1, 2])), { maxLength: 3 }),
  hiddenTopicIds: createBiasedArbitrary([], 2, fc.subarray(Object.keys(FACT_COUNT_BY_TOPIC))),
  skippedDayCount: createBiasedArbitrary(0, 3, fc.oneof(fc.constant(1), fc.nat(90))),
  // No time is within 30 minutes after 23:59, when an unfinished set would keep its date active.
  nextTime: fc.constantFrom('00:30', '03:30', '12:00', '23:59'),
  isRestarted: createBiasedArbitrary(false, 7, fc.constant(true)),
});

/** The smallest cap of at least 2 at which `pool` fills a set. */
function getExpectedTopicCap(pool) {
  const factCounts = Object.keys(FACT_COUNT_BY_TOPIC).map((topicId) =>
    countTopicFacts(pool, topicId),
  );
  const countDrawable = (cap) => factCounts.reduce((sum, count) => sum + Math.min(count, cap), 0);
  return [2, 3, 4, 5].find((cap) => countDrawable(cap) >= Math.min(5, pool.length));
}

function countTopicFacts(facts, topicId) {
  return facts.filter((fact) => fact.topicId === topicId).length;
}

/** The pool holds only unread facts of visible topics, so this also excludes repeats. */
function expectValidDailySet(factIds, pool) {
  const drawnFacts = pool.filter((fact) => factIds.includes(fact.id));
  const topicCounts = drawnFacts.map((fact) => countTopicFacts(drawnFacts, fact.topicId));

  expect(factIds).toHaveLength(Math.min(5, pool.length));
  expect(factIds.toSorted()).toEqual(drawnFacts.map((fact) => fact.id).sort());
  expect(Math.max(0, ...topicCounts)).toBeLessThanOrEqual(getExpectedTopicCap(pool));
}

function simulateReading(store, model, date, cardCount) {
  const { factIds } = store.getState().days.get(date).dailySet;
  expectValidDailySet(factIds, model.getPool());
  if (factIds.length === 0) model.completeDay(date);
  expect(store.getState().streak).toEqual(model.getStreak(date));

  readCards(store, cardCount);
  factIds.slice(0, cardCount).forEach((factId) => model.readFact(factId, date));
  if (cardCount >= factIds.length) model.completeDay(date);
  expect(store.getState().streak).toEqual(model.getStreak(date));
}

function simulateQuiz(store, model, date, wrongIndexes) {
  const eligibleFactIds = model.getEligibleFactIds(date);

  const factIds = takeQuiz(store, wrongIndexes);
  factIds.forEach((factId, index) => model.gradeFact(factId, !wrongIndexes.includes(index), date));

  const getItems = ({ reviewItems }) => factIds.map((factId) => reviewItems.get(factId));
  expect(new Set(factIds).size).toBe(Math.min(3, eligibleFactIds.length));
  expect(factIds.filter((factId) => !eligibleFactIds.includes(factId))).toEqual([]);
  expect(getItems(store.getState())).toEqual(getItems(model));
}

function hideTopics(store, model, hiddenTopicIds) {
  model.hiddenTopicIds.forEach((topicId) => setTopicHidden(store, topicId, false));
  model.hiddenTopicIds.clear();
  for (const topicId of hiddenTopicIds) {
    setTopicHidden(store, topicId, true);
    model.hiddenTopicIds.add(topicId);
  }
}

/** Unlike `toEqual` on maps and sets, comparing this text also compares their iteration order. */
function serializeState(state) {
  return JSON.stringify(
    {
      ...state,
      ...serializeUserData(state),
      catalogue: null,
      readFactIds: [...state.readFactIds],
      reviewItems: [...state.reviewItems.values()],
    },
    null,
    1,
  );
}

async function restartAndCompareState(store) {
  const restartedStore = await restartStore(store);
  expect(serializeState(restartedStore.getState())).toBe(serializeState(store.getState()));
  return restartedStore;
}

async function simulateSessions(timeZone, drawSeed, sessions) {
  const services = { ...createFakeServices({}), random: createSeededRandom(drawSeed) };
  services.clock.setLocalTime(`${START_DATE}T08:00`, timeZone);
  const model = createUsageModel(FACTS);
  let store = await launchStore({ services, catalogue });
  let date = START_DATE;

  for (const session of sessions) {
    expect(store.getState().today).toBe(date);
    simulateReading(store, model, date, session.cardCount);
    for (const wrongIndexes of session.quizzes) simulateQuiz(store, model, date, wrongIndexes);
    if (session.isRestarted) store = await restartAndCompareState(store);
    hideTopics(store, model, session.hiddenTopicIds);
    date = addUtcDays(date, 1 + session.skippedDayCount);
    await resumeStore(store, `${date}T${session.nextTime}`);
  }

  store = await restartAndCompareState(store);
  expect([...store.getState().reviewItems.values()]).toEqual([...model.reviewItems.values()]);
  stopStore(store);
}

describe('years of use with skipped days, restarts and hidden topics', () => {
  it.each([
    ['Europe/London', 1],
    ['America/Los_Angeles', 2],
    ['America/Santiago', 3], // Daylight saving skips midnight.
    ['Asia/Kathmandu', 4], // UTC+05:45.
    ['Australia/Lord_Howe', 5], // Daylight saving shifts by 30 minutes.
    ['Pacific/Kiritimati', 6], // UTC+14:00.
  ])('matches the model for sets, streak and due dates in %s', async (timeZone, seed) => {
    const sessionsArbitrary = fc.array(sessionArbitrary, {
      minLength: SESSION_COUNT,
      maxLength: SESSION_COUNT,
    });
    const property = fc.asyncProperty(fc.nat(), sessionsArbitrary, (drawSeed, sessions) =>
      simulateSessions(timeZone, drawSeed, sessions),
    );

    // One run spans about two years. Shrinking would replay it thousands of times.
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
  });
});
