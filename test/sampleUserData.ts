import {
  createDay,
  createFlagReport,
  createQuizItem,
  createSaved,
  createTopics,
  createUserFact,
  TODAY,
} from './factories';

/** Every collection, as `createUserData` takes it. Today has a set, so a launch draws none. */
export const STORED_DATA = {
  settings: { theme: 'ink', speechRate: 1.25 },
  topics: createTopics(['space', 'animals', 'ocean']),
  days: [
    createDay('2026-12-31', ['space-1', 'space-2'], {
      quizSessions: [[createQuizItem('space-1', 0), createQuizItem('space-2', 3)]],
    }),
    createDay(TODAY, ['ocean-1', 'ocean-2', 'animals-1'], { readCount: 1 }),
  ],
  saved: [createSaved('space-1')],
  userFacts: [createUserFact()],
  flags: [createFlagReport()],
};

/** Differs from `STORED_DATA` in every section, so that a partial restore equals neither. */
export const BACKUP_DATA = {
  settings: { theme: 'paper' },
  topics: createTopics(['food', 'art']),
  days: [createDay('2026-11-30', ['food-1']), createDay(TODAY, ['food-2', 'art-1'])],
  saved: [createSaved('food-1')],
  userFacts: [createUserFact({ id: 'user-2' })],
  flags: [createFlagReport({ id: 'flag-2', factId: 'food-1' })],
};
