import { createCatalogue } from '../../src/domain/fact';
import { createPackFact } from '../shared/testFixtures';
import { selectFacts } from './selectFacts';

const CATALOGUE = createCatalogue([
  createPackFact({ id: 'spc-0001' }),
  createPackFact({ id: 'spc-0002', retired: true }),
  createPackFact({ id: 'art-0001', topicId: 'art' }),
  createPackFact({ id: 'art-0002', topicId: 'art' }),
]);

it.each([
  [[], [], ['spc-0001', 'art-0001', 'art-0002']],
  [['space'], [], ['spc-0001']],
  [[], ['art-0002'], ['art-0002']],
  [['space'], ['art-0002'], ['spc-0001', 'art-0002']],
])('selects the active facts for topics %j and ids %j', (topicIds, factIds, expectedIds) => {
  const facts = selectFacts(CATALOGUE, { topicIds, factIds });

  expect(facts.map((fact) => fact.id)).toEqual(expectedIds);
});

it.each([
  ['spc-9999', 'no fact has the id "spc-9999"'],
  ['spc-0002', '"spc-0002" is retired'],
])('rejects the id %s', (factId, expectedMessage) => {
  expect(() => selectFacts(CATALOGUE, { topicIds: [], factIds: [factId] })).toThrow(
    expectedMessage,
  );
});
