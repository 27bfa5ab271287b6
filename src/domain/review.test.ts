import { indexDays } from '../../test/domainState';
import { createDay, createQuizItem, TODAY, YESTERDAY } from '../../test/factories';
import { buildReviewItems, createReviewItems, gradeReviewItem } from './review';

describe('createReviewItems', () => {
  const event = { factId: 'space-1', readAt: '2027-01-10T08:00:00.000Z' };

  it.each(['daily', 'explore'])('puts a fact read via %s in box 0, due the next day', (via) => {
    expect(createReviewItems([{ ...event, via }], '2027-01-10')).toEqual([
      { factId: 'space-1', box: 0, dueDate: '2027-01-11', lastResult: 'none' },
    ]);
  });

  it('creates no item for a fact read via practice', () => {
    expect(createReviewItems([{ ...event, via: 'practice' }], '2027-01-10')).toEqual([]);
  });
});

describe('gradeReviewItem on 2027-01-10', () => {
  // Overdue, so that the expected dates hold only if the interval starts on the answer's date.
  const item = { factId: 'space-1', dueDate: '2026-12-01', lastResult: 'none' };

  it.each([
    [0, 1, '2027-01-13'],
    [1, 2, '2027-01-17'],
    [2, 3, '2027-01-31'],
    [3, 4, '2027-03-11'],
    [4, 5, '2027-05-10'],
    [5, 5, '2027-05-10'],
  ])('moves a correct answer from box %i to box %i, due %s', (box, expectedBox, dueDate) => {
    const gradedItem = gradeReviewItem({ ...item, box }, true, '2027-01-10');

    expect(gradedItem).toEqual({ ...item, box: expectedBox, dueDate, lastResult: 'correct' });
  });

  it.each([0, 1, 5])('moves a wrong answer from box %i to box 0, due the next day', (box) => {
    const gradedItem = gradeReviewItem({ ...item, box }, false, '2027-01-10');

    expect(gradedItem).toEqual({ ...item, box: 0, dueDate: '2027-01-11', lastResult: 'wrong' });
  });
});

describe('buildReviewItems', () => {
  const createQuizDay = (date, choice, factIds = []) =>
    createDay(date, factIds, { quizSessions: [[createQuizItem('space-1', choice)]] });

  it.each([
    ['a correct answer', TODAY, 0, { box: 1, dueDate: '2027-01-13', lastResult: 'correct' }],
    ['a wrong answer', TODAY, 2, { box: 0, dueDate: '2027-01-11', lastResult: 'wrong' }],
    ['no unanswered item', TODAY, null, { box: 0, dueDate: '2027-01-10', lastResult: 'none' }],
    [
      'no answer dated 2030',
      '2030-06-01',
      0,
      { box: 0, dueDate: '2027-01-10', lastResult: 'none' },
    ],
  ])('applies %s to a fact read yesterday', (_, date, choice, expectedItem) => {
    const days = indexDays([createDay(YESTERDAY, ['space-1']), createQuizDay(date, choice)]);

    expect(buildReviewItems(days, TODAY).get('space-1')).toMatchObject(expectedItem);
  });

  it('schedules a top-up from the date of its answer', () => {
    const days = indexDays([createQuizDay(TODAY, 0, ['space-1'])]);

    expect(buildReviewItems(days, TODAY).get('space-1').dueDate).toBe('2027-01-13');
  });

  it('replays answers in date order, not insertion order', () => {
    const days = indexDays([
      createQuizDay('2027-01-06', 0),
      createQuizDay('2027-01-02', 1),
      createDay('2027-01-01', ['space-1']),
      createQuizDay('2027-01-03', 0),
    ]);

    expect(buildReviewItems(days, TODAY).get('space-1')).toMatchObject({
      box: 2,
      dueDate: '2027-01-13',
    });
  });

  it('ignores an answer for a fact without a read event', () => {
    expect(buildReviewItems(indexDays([createQuizDay(TODAY, 0)]), TODAY).size).toBe(0);
  });
});
