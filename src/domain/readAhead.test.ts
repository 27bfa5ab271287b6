import { createDomainState, getIds } from '../../test/domainState';
import {
  createDay,
  createFact,
  createFacts,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import { filterReadAheadFacts, getSearchableFacts, isReadAheadFact } from './readAhead';

describe('facts outside the daily set', () => {
  const facts = createFacts(4, ['space']);
  const state = createDomainState({
    facts: [...facts, createFact({ id: 'retired', retired: true })],
    days: [
      createDay(YESTERDAY, ['space-1']),
      createDay(TODAY, ['space-2', 'space-3'], { readCount: 1 }),
    ],
  });

  it("excludes read facts and today's cards from reading ahead", () => {
    expect(getIds(filterReadAheadFacts(state, facts))).toEqual(['space-4']);
  });

  it('counts only an unread catalogue fact outside the set as a read-ahead fact', () => {
    const readAheadFacts = [...facts, createUserFact()].filter((fact) =>
      isReadAheadFact(state, fact),
    );

    expect(getIds(readAheadFacts)).toEqual(['space-4']);
  });

  it("excludes retired facts and today's unread cards from the catalogue search", () => {
    expect(getIds(getSearchableFacts(state))).toEqual(['space-1', 'space-2', 'space-4']);
  });
});
