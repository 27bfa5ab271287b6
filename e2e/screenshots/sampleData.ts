import { generateDays } from '../../dev/generateDays';
import { loadCatalogue } from '../../src/catalogue/loadCatalogue';
import { createDay, createSaved, createUserFact, TODAY, YESTERDAY } from '../../test/factories';
import { createSeededRandom } from '../../test/fakes/seededRandom';

const catalogue = loadCatalogue();
const factsByLength = catalogue.activeFacts.toSorted(
  (first, second) => first.text.length - second.text.length,
);

export const SHORTEST_FACT_ID = factsByLength[0].id;
export const LONGEST_FACT_ID = factsByLength.at(-1).id;
export const SPACE_FACT_IDS = catalogue.activeFactsByTopic.space.map((fact) => fact.id);

const allDays = [
  ...generateDays({
    catalogue,
    lastDate: TODAY,
    dayCount: 100,
    random: createSeededRandom(4),
  }).values(),
];
const todayFactIds = allDays.at(-1).dailySet.factIds;
const SKIPPED_DAY_INDEXES = [6, 7, 19, 31, 32, 33, 65, 71, 87];
const pastDays = allDays.slice(0, -1).filter((_, index) => !SKIPPED_DAY_INDEXES.includes(index));

export const USER_FACT = createUserFact({
  text: 'Our cat can open the fridge, but only when nobody is watching.',
  question: 'What can our cat open?',
  answer: 'The fridge',
  distractors: ['The oven', 'The back door', 'The bin'],
});

/** A user of 100 days, with `readCount` of today's cards read. */
export function createLongTermUserData({
  readCount = 1,
  saveCount = 12,
  dayCount = pastDays.length,
} = {}) {
  return {
    days: [...pastDays.slice(-dayCount), createDay(TODAY, todayFactIds, { readCount })],
    saved: pastDays.slice(0, saveCount).map((day) => createSaved(day.dailySet.factIds[0])),
    userFacts: [USER_FACT],
  };
}

export function createSpaceHistory(unreadCount) {
  return { days: [createDay(YESTERDAY, SPACE_FACT_IDS.slice(unreadCount))] };
}

export function createTrialValues(expiresAt = '2027-01-13T08:00:00.000Z') {
  const subscription = { plan: 'weekly', inTrial: true, willRenew: true, expiresAt };
  const entitlement = {
    ...subscription,
    pro: true,
    trialEndsAt: expiresAt,
    lastVerifiedAt: '2027-01-10T07:00:00.000Z',
  };
  return {
    'dev/subscription': JSON.stringify(subscription),
    'handful/entitlement': JSON.stringify(entitlement),
  };
}
