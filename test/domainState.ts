import { collectReadFactIds } from '../src/domain/dayRecord';
import { createCatalogue } from '../src/domain/fact';
import { addLocalDays } from '../src/domain/localDate';
import { buildReviewItems } from '../src/domain/review';
import { createDay, createFacts, createUserData, createUserFact, TODAY } from './factories';

/** The state that domain functions take, derived as at launch. Collections are given as arrays. */
export function createDomainState({ today = TODAY, facts = createFacts(), ...overrides } = {}) {
  const data = createUserData(overrides);
  return {
    ...data,
    today,
    catalogue: createCatalogue(facts),
    readFactIds: collectReadFactIds(data.days),
    reviewItems: buildReviewItems(data.days, today),
  };
}

export function indexDays(days) {
  return new Map(days.map((day) => [day.date, day]));
}

/** `dayCount` consecutive completed days that end on `lastDate`, oldest first. */
export function createCompletedDays(lastDate, dayCount = 1) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addLocalDays(lastDate, index + 1 - dayCount);
    return createDay(date, [`fact-${date}`]);
  });
}

export function createUserFactWithQuestion(overrides = {}) {
  return createUserFact({
    question: 'What is the user fact about?',
    answer: 'Otters',
    distractors: ['Owls', 'Oxen', 'Orcas'],
    ...overrides,
  });
}

export function getIds(records) {
  return records.map((record) => record.id);
}
