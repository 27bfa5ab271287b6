import { createCatalogue } from '../src/domain/fact';
import { createDefaultSettings } from '../src/domain/settings';
import { createDefaultTopics, mapTopics, TOPIC_IDS } from '../src/domain/topics';
import { deserializeUserData } from '../src/domain/userData';

/** The fake clock's initial date. */
export const TODAY = '2027-01-10';
export const YESTERDAY = '2027-01-09';

/** The text and the question contain the id, so that tests can find the fact on screen. */
export function createFact({ id = 'space-1', ...overrides } = {}) {
  return {
    id,
    topicId: 'space',
    text: `The answer to ${id} is alpha.`,
    publisher: 'Example Press',
    sourceTitle: `Page ${id}`,
    sourceUrl: `https://example.com/${id}`,
    checkedAt: '2027-01-02',
    question: `What is the answer to ${id}?`,
    answer: 'Alpha',
    distractors: ['Bravo', 'Charlie', 'Delta'],
    evidenceTerms: [id, 'alpha'],
    illustrationEmoji: '🪐',
    packVersion: 1,
    retired: false,
    ...overrides,
  };
}

/** Facts with the ids `space-1`, `space-2` and so on, for each of `topicIds`. */
export function createFacts(countPerTopic = 4, topicIds = TOPIC_IDS) {
  return topicIds.flatMap((topicId) =>
    Array.from({ length: countPerTopic }, (_, index) =>
      createFact({ id: `${topicId}-${index + 1}`, topicId }),
    ),
  );
}

export function createTestCatalogue(countPerTopic = 4, topicIds = TOPIC_IDS) {
  return createCatalogue(createFacts(countPerTopic, topicIds));
}

export function createUserFact(overrides = {}) {
  return {
    id: 'user-1',
    topicId: 'animals',
    text: 'A user fact about otters.',
    createdAt: '2027-01-05T10:00:00.000Z',
    updatedAt: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}

/** A day whose set is `factIds`, of which the first `readCount` are read. */
export function createDay(date, factIds, { readCount = factIds.length, quizSessions = [] } = {}) {
  const readAt = `${date}T07:00:00.000Z`;
  return {
    date,
    dailySet: { factIds, drawnAt: readAt, completed: readCount === factIds.length },
    readEvents: factIds.slice(0, readCount).map((factId) => ({ factId, readAt, via: 'daily' })),
    quizSessions,
  };
}

/** `selectedChoice` is 0 for a correct answer, 1 to 3 for a wrong one, and null for none. */
export function createQuizItem(factId, selectedChoice = null) {
  return { factId, choiceOrder: [0, 1, 2, 3], selectedChoice };
}

export function createSaved(factId) {
  return { factId, savedAt: '2027-01-05T10:00:00.000Z' };
}

export function createFlagReport(overrides = {}) {
  return {
    id: 'flag-1',
    factId: 'space-1',
    reason: 'wrongFact',
    note: '',
    createdAt: '2027-01-05T10:00:00.000Z',
    status: 'queued',
    ...overrides,
  };
}

export function createTopics(visibleTopicIds) {
  return mapTopics((topicId) => ({
    hidden: !visibleTopicIds.includes(topicId),
    reducedFactIds: [],
  }));
}

/** The data of an onboarded user. Collections are given as arrays. */
export function createUserData({ settings = {}, ...overrides } = {}) {
  return deserializeUserData({
    settings: { ...createDefaultSettings(['en']), onboarded: true, ...settings },
    topics: createDefaultTopics(),
    days: [],
    saved: [],
    userFacts: [],
    flags: [],
    ...overrides,
  });
}
