import { createDomainState, indexDays } from '../../test/domainState';
import {
  createDay,
  createFact,
  createFacts,
  createQuizItem,
  createSaved,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import {
  buildHeatmap,
  computeProgressByTopic,
  computeProgressTotals,
  getRecentActivity,
  summarizeUserData,
} from './progress';

describe('computeProgressTotals', () => {
  it('has no accuracy on the first day', () => {
    expect(computeProgressTotals(createDomainState())).toMatchObject({
      readCount: 0,
      quizAccuracy: null,
      masteredCount: 0,
    });
  });

  it('counts read facts, without unread cards and deleted facts', () => {
    const days = [createDay(TODAY, ['space-1', 'user-1', 'deleted', 'space-2'], { readCount: 3 })];
    const state = createDomainState({ days, userFacts: [createUserFact()] });

    expect(computeProgressTotals(state).readCount).toBe(2);
  });

  it('computes the accuracy over the answered questions of every session', () => {
    const days = [
      createDay(YESTERDAY, [], {
        quizSessions: [[createQuizItem('space-1', 0)], [createQuizItem('space-2', 3)]],
      }),
      createDay(TODAY, [], {
        quizSessions: [
          [createQuizItem('space-2', 0), createQuizItem('space-3', 0), createQuizItem('space-4')],
        ],
      }),
    ];

    expect(computeProgressTotals(createDomainState({ days })).quizAccuracy).toBe(0.75);
  });

  it.each([
    [0, 'in box 2', [0, 0], false],
    [1, 'in box 3', [0, 0, 0], false],
    [1, 'in box 4', [0, 0, 0, 0], false],
    [0, 'missed in box 3', [0, 0, 0, 1], false],
    [0, 'retired in box 3', [0, 0, 0], true],
  ])('has masteredCount %i for a fact %s', (expectedCount, _, choices, retired) => {
    const answerDates = ['2026-12-02', '2026-12-05', '2026-12-12', '2027-01-02'];
    const quizDays = choices.map((choice, index) =>
      createDay(answerDates[index], [], { quizSessions: [[createQuizItem('space-1', choice)]] }),
    );
    const days = [createDay('2026-12-01', ['space-1']), ...quizDays];
    const state = createDomainState({ facts: [createFact({ retired })], days });

    expect(computeProgressTotals(state).masteredCount).toBe(expectedCount);
  });
});

it('counts only the active facts of a topic in its progress', () => {
  const state = createDomainState({
    facts: [...createFacts(), createFact({ id: 'retired', retired: true })],
    days: [createDay(TODAY, ['space-1', 'retired', 'ocean-1'])],
  });

  expect(computeProgressByTopic(state).space).toEqual({
    readCount: 1,
    factCount: 4,
  });
});

it('summarizes user data without unknown fact ids', () => {
  const state = createDomainState({
    days: [
      createDay(YESTERDAY, ['space-1', 'user-1', 'unknown']),
      createDay(TODAY, ['space-2', 'space-3'], { readCount: 1 }),
    ],
    saved: ['space-1', 'user-1', 'unknown'].map(createSaved),
    userFacts: [createUserFact()],
  });

  expect(summarizeUserData(state, state.catalogue)).toEqual({
    completedDayCount: 1,
    readCount: 3,
    savedCount: 2,
    userFactCount: 1,
  });
});

describe('getRecentActivity', () => {
  it('covers the seven days that end today', () => {
    const dates = getRecentActivity(new Map(), '2027-01-03').map((day) => day.date);

    expect([dates.length, dates[0], dates[6]]).toEqual([7, '2026-12-28', '2027-01-03']);
  });

  it.each([
    ['completed', 'every card read', { readCount: 2 }],
    ['partial', 'one card read', { readCount: 1 }],
    ['partial', 'only an answer', { readCount: 0, quizSessions: [[createQuizItem('art-1', 1)]] }],
    ['none', 'an unanswered quiz', { readCount: 0, quizSessions: [[createQuizItem('art-1')]] }],
    ['none', 'an unread set', { readCount: 0 }],
  ])('gives the level %s to a day with %s', (level, _, options) => {
    const days = indexDays([createDay(TODAY, ['space-1', 'space-2'], options)]);

    expect(getRecentActivity(days, TODAY).at(-1)).toEqual({ date: TODAY, level });
  });
});

describe('buildHeatmap', () => {
  it.each([
    ['Sunday', 0, '2026-09-27', 1],
    ['Monday', 1, '2026-09-21', 7],
    ['Saturday', 6, '2026-09-26', 2],
  ])(
    'has 16 weeks that start on %s and end today',
    (_, firstWeekdayIndex, firstDate, lastWeekLength) => {
      const weeks = buildHeatmap(new Map(), '2027-01-10', firstWeekdayIndex);

      expect(weeks.map((week) => week.length)).toEqual([...Array(15).fill(7), lastWeekLength]);
      expect(weeks[0][0].date).toBe(firstDate);
      expect(weeks[15].at(-1).date).toBe('2027-01-10');
    },
  );

  it('marks only the dates with activity', () => {
    const cells = buildHeatmap(indexDays([createDay('2026-11-01', ['space-1'])]), TODAY, 1).flat();

    expect(cells.filter((cell) => cell.level !== 'none')).toEqual([
      { date: '2026-11-01', level: 'completed' },
    ]);
  });
});
