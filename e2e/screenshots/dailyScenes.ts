import { createDay, createTopics, TODAY } from '../../test/factories';
import {
  createLongTermUserData,
  createSpaceHistory,
  createTrialValues,
  LONGEST_FACT_ID,
  SPACE_FACT_IDS,
} from './sampleData';

const onlySpace = createTopics(['space']);

/** Today, its card actions, the quiz and Progress. */
export const DAILY_SCENES = {
  today: {},
  'today-longest': {
    data: {
      days: [createDay(TODAY, [LONGEST_FACT_ID, ...SPACE_FACT_IDS.slice(0, 4)], { readCount: 0 })],
    },
  },
  'today-menu': { run: ({ pressControl }) => pressControl('fact.moreActions') },
  'today-undo': {
    async run({ pressControl, pressRow }) {
      await pressControl('fact.moreActions');
      await pressRow('menu.reduce');
    },
  },
  'today-flag': {
    async run({ pressControl, pressRow }) {
      await pressControl('fact.moreActions');
      await pressRow('menu.flagCaption');
    },
  },
  'today-offline': { devSettings: { isOffline: true }, run: ({ openSource }) => openSource() },
  'today-share': { run: ({ pressControl }) => pressControl('fact.share') },
  'today-trial-ending': { storedValues: createTrialValues('2027-01-10T20:00:00.000Z') },
  'today-done': { data: createLongTermUserData({ readCount: 5 }) },
  'today-milestone': { data: createLongTermUserData({ readCount: 5, dayCount: 6 }) },
  'today-short-set': { data: { ...createSpaceHistory(3), topics: onlySpace } },
  'today-exhausted': { data: { ...createSpaceHistory(0), topics: onlySpace } },
  'today-all-hidden': { data: { topics: createTopics([]) } },
  'quiz-question': { url: '/quiz' },
  'quiz-feedback': { url: '/quiz', run: ({ selectFirstChoice }) => selectFirstChoice() },
  'quiz-results': { url: '/quiz', run: ({ answerQuestions }) => answerQuestions(3) },
  'quiz-empty': { url: '/quiz', data: {} },
  progress: { url: '/progress' },
  'progress-first-day': { url: '/progress', data: {} },
};
