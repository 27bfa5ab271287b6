import { createCatalogue } from '../../src/domain/fact';
import { TOPIC_IDS } from '../../src/domain/topics';
import { createPackFact, createPackFacts } from '../shared/testFixtures';
import {
  checkCatalogueSize,
  checkCitationCounts,
  checkPublisherDiversity,
  checkPublisherSpellings,
  checkUniqueIds,
} from './catalogueRules';

it('reports a repeated id', () => {
  const facts = [createPackFact(), createPackFact({ id: 'spc-0002' }), createPackFact()];

  expect(checkUniqueIds(facts)).toMatchObject([{ factId: 'spc-0001', field: 'id' }]);
});

it('reports the fourth fact that cites a URL', () => {
  expect(checkCitationCounts(createPackFacts(4))).toMatchObject([
    { factId: 'spc-0004', field: 'sourceUrl' },
  ]);
});

it('reports the less frequent spelling of a publisher', () => {
  const facts = createPackFacts(3, (index) => ({
    publisher: index === 0 ? 'The US code' : 'U.S. Code',
  }));

  expect(checkPublisherSpellings(facts)).toMatchObject([
    { factId: 'spc-0001', field: 'publisher' },
  ]);
});

it.each([
  [40, 25, []],
  [39, 25, [{ message: expect.stringContaining('received 39%') }]],
  [40, 24, [{ message: expect.stringContaining('received 24') }]],
])(
  'checks %d non-Wikipedia facts in 100 from %d publishers',
  (factCount, publisherCount, expected) => {
    const facts = createPackFacts(100, (index) => ({
      publisher: index < factCount ? `Publisher ${index % publisherCount}` : 'Wikipedia',
    }));

    expect(checkPublisherDiversity(facts)).toMatchObject(expected);
  },
);

it.each([
  [80, 118, []],
  [79, 120, [{ fileName: 'art.json' }]],
  [94, 117, [{ fileName: '*.json', message: expect.stringContaining('received 1849') }]],
])('checks %d art facts with %d in each other topic', (artCount, otherCount, expected) => {
  const facts = TOPIC_IDS.flatMap((topicId) =>
    createPackFacts(topicId === 'art' ? artCount : otherCount, () => ({ topicId })),
  );

  expect(checkCatalogueSize(createCatalogue(facts))).toMatchObject(expected);
});
