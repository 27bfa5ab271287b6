import { createDomainState } from '../../test/domainState';
import { createDay, createFact, createUserFact, TODAY, YESTERDAY } from '../../test/factories';
import { groupHistory, searchHistory } from './history';
import { parseQuery } from './search';

function getRows(overrides) {
  const state = createDomainState(overrides);
  return groupHistory(state, state.days);
}

function getRowKeys(rows) {
  return rows.map((row) => row.id ?? row);
}

describe('groupHistory', () => {
  it('orders dates and their facts most recent first', () => {
    const days = [
      createDay(YESTERDAY, ['space-1']),
      createDay(TODAY, ['food-1', 'art-1']),
      createDay('2026-12-31', ['space-2']),
    ];

    expect(getRowKeys(getRows({ days }))).toEqual([
      '2027-01-10',
      'art-1',
      'food-1',
      '2027-01-09',
      'space-1',
      '2026-12-31',
      'space-2',
    ]);
  });

  it.each([
    ['only unread cards', createDay(TODAY, ['space-1'], { readCount: 0 })],
    ['only a deleted fact', createDay(TODAY, ['deleted'])],
    ['an empty set', createDay(TODAY, [])],
  ])('omits a date with %s', (_, day) => {
    expect(getRows({ days: [day] })).toEqual([]);
  });

  it('scenario travel west: groups by the stored date, not by the timestamp', () => {
    const readEvents = [{ factId: 'space-1', readAt: '2027-01-10T22:00:00.000Z', via: 'daily' }];

    const rows = getRows({ days: [{ ...createDay('2027-01-11', ['space-1']), readEvents }] });

    expect(getRowKeys(rows)).toEqual(['2027-01-11', 'space-1']);
  });

  it('scenario pack update: keeps retired facts and user facts, and skips an unknown id', () => {
    const rows = getRows({
      facts: [createFact({ id: 'retired', retired: true })],
      userFacts: [createUserFact()],
      days: [createDay(TODAY, ['retired', 'unknown', 'user-1'])],
    });

    expect(getRowKeys(rows)).toEqual([TODAY, 'user-1', 'retired']);
  });
});

describe('searchHistory', () => {
  const days = [createDay(YESTERDAY, ['space-1', 'ocean-1']), createDay(TODAY, ['space-2'])];

  it.each([
    ['', ['2027-01-10', 'space-2', '2027-01-09', 'ocean-1', 'space-1']],
    ['space', ['2027-01-10', 'space-2', '2027-01-09', 'space-1']],
    ['ocean', ['2027-01-09', 'ocean-1']],
    ['volcano', []],
  ])('lists the matches of %j under their dates', (query, expectedRows) => {
    const rows = searchHistory(getRows({ days }), parseQuery(query));

    expect(getRowKeys(rows)).toEqual(expectedRows);
  });
});
