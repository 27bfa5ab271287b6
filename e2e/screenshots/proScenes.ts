import { createLongTermUserData, createSpaceHistory, createTrialValues } from './sampleData';

const storedValues = createTrialValues();

function createPurchaseScene(billingOutcome, expectedKey) {
  return {
    url: '/paywall',
    devSettings: { billingOutcome },
    async run({ pressControl, waitForText }) {
      await pressControl('paywall.startTrial', { count: 3 });
      await waitForText(expectedKey);
    },
  };
}

/** The paywall and everything behind it. */
export const PRO_SCENES = {
  paywall: {
    data: createLongTermUserData({ saveCount: 25 }),
    run: ({ pressControl }) => pressControl('fact.save'),
  },
  'paywall-yearly': {
    url: '/topic/space',
    run: ({ pressRow }) => pressRow('paywall.plans.yearly.name', 'radio'),
  },
  'paywall-unavailable': { url: '/paywall', devSettings: { isOffline: true } },
  'paywall-purchasing': createPurchaseScene('timeout', 'paywall.purchasing'),
  'paywall-cancelled': createPurchaseScene('cancelled', 'paywall.errors.cancelled'),
  'paywall-failed': createPurchaseScene('networkError', 'paywall.errors.failed'),
  'paywall-timed-out': createPurchaseScene('timeout', 'paywall.errors.timedOut'),
  'paywall-success': createPurchaseScene('success', 'paywall.successTitle'),
  'paywall-nothing-to-restore': {
    url: '/paywall',
    async run({ pressControl, waitForText }) {
      await pressControl('paywall.restore');
      await waitForText('paywall.errors.nothingToRestore');
    },
  },
  'explore-locked': { url: '/explore' },
  explore: { url: '/explore', storedValues },
  topic: { url: '/topic/ocean', storedValues },
  'topic-unread': { url: '/topic/art', storedValues, data: {} },
  'topic-reader': {
    url: '/topic/ocean/read',
    storedValues,
    run: ({ pressControl }) => pressControl('fact.next'),
  },
  'topic-reader-end': { url: '/topic/space/read', storedValues, data: createSpaceHistory(0) },
  practice: {
    url: '/topic/food/practice',
    storedValues,
    run: ({ answerQuestions }) => answerQuestions(3),
  },
  'practice-results': {
    url: '/topic/food/practice',
    storedValues,
    run: ({ answerQuestions }) => answerQuestions(10),
  },
  search: { url: '/search', storedValues },
  'search-results': { url: '/search?query=octopus', storedValues },
};
