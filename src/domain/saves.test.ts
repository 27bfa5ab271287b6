import { createDomainState, getIds } from '../../test/domainState';
import { createFact, createFacts, createSaved, createUserFact } from '../../test/factories';
import { canAddSave, getSavedFacts } from './saves';

function createSaves(saveCount) {
  return getIds(createFacts().slice(0, saveCount)).map(createSaved);
}

describe('canAddSave', () => {
  it.each([
    [true, 0, false],
    [true, 24, false],
    [false, 25, false],
    [false, 40, false],
    [true, 25, true],
    [true, 64, true],
  ])('returns %s for %i saves if isPro is %s', (expected, saveCount, isPro) => {
    expect(canAddSave(createDomainState({ saved: createSaves(saveCount) }), isPro)).toBe(expected);
  });

  it('scenario pack update: does not count a save with an unknown fact id', () => {
    const state = createDomainState({ saved: [...createSaves(24), createSaved('unknown')] });

    expect(canAddSave(state, false)).toBe(true);
  });
});

describe('getSavedFacts', () => {
  it('lists catalogue facts and user facts, most recently saved first', () => {
    const saved = [
      { factId: 'user-1', savedAt: '2027-01-02T10:00:00.000Z' },
      { factId: 'space-1', savedAt: '2027-01-03T10:00:00.000Z' },
      { factId: 'space-2', savedAt: '2026-12-31T10:00:00.000Z' },
    ];
    const state = createDomainState({ saved, userFacts: [createUserFact()] });

    expect(getIds(getSavedFacts(state))).toEqual(['space-1', 'user-1', 'space-2']);
  });

  it('scenario pack update: keeps edited and retired facts, and skips an unknown id', () => {
    const editedFact = createFact({ id: 'edited', text: 'The corrected text.' });
    const retiredFact = createFact({ id: 'retired', retired: true });
    const saved = ['edited', 'unknown', 'retired'].map(createSaved);
    const state = createDomainState({ facts: [editedFact, retiredFact], saved });

    expect(getSavedFacts(state)).toEqual([retiredFact, editedFact]);
  });
});
