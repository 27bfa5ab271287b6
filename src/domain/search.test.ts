import { getIds } from '../../test/domainState';
import { createFact, createFacts, createUserFact } from '../../test/factories';
import { buildSearchIndex, parseQuery, searchFacts } from './search';

function isMatch(query, fact) {
  return searchFacts([fact], parseQuery(query)).length === 1;
}

describe('fields and terms', () => {
  const fact = createFact({
    text: 'A day on Venus is longer than its year.',
    publisher: 'NASA',
    sourceTitle: 'Planetary Sheet',
  });

  it.each([
    ['the text, ignoring case', 'VENUS'],
    ['the publisher', 'nasa'],
    ['the source title', 'planetary'],
    ['an incomplete word', 'ven'],
    ['terms from several fields in any order', 'sheet year nasa'],
    ['terms with pasted whitespace', ' \tvenus\u00a0year\r\n'],
    ['full-width letters and spaces', 'ＮＡＳＡ\u3000ｖｅｎｕｓ'],
    ['an empty query', ''],
    ['a blank query', '   '],
  ])('matches %s', (_, query) => {
    expect(isMatch(query, fact)).toBe(true);
  });

  it.each([
    ['a query with one absent term', 'venus mars'],
    ['a term that spans two fields', 'nasaplanetary'],
    ['the source URL', 'example.com'],
    ['a distractor', 'bravo'],
  ])('does not match %s', (_, query) => {
    expect(isMatch(query, fact)).toBe(false);
  });

  it('does not index the absent fields of a user fact', () => {
    expect(isMatch('undefined', createUserFact())).toBe(false);
  });
});

describe('folding', () => {
  it.each([
    ['quebec', 'Québec'],
    ['Québec', 'Quebec'],
    ['québec', 'Que\u0301bec'],
    ['co2', 'CO₂'],
    ['km2', 'km²'],
    ['strasse', 'Straße'],
    ['tromso', 'Tromsø'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['topkapi', 'Topkapı'],
    ['encyclopaedia', 'Encyclopædia'],
    ['قمر', 'قَمَر'],
  ])('scenario accents: %s finds %s', (query, text) => {
    expect(isMatch(query, createUserFact({ text }))).toBe(true);
  });

  it.each([
    ['Earth’s', "Earth's"],
    ["Earth's", 'Earth’s'],
    ['Earth‘s', 'Earth’s'],
    ['Earth`s', 'Earth’s'],
    ['Earth´s', 'Earth’s'],
    ['Earth´s', 'Earth´s'],
    ["Hawai'i", 'Hawaiʻi'],
    ['"ice"', '“ice”'],
    ['1914-1918', '1914–1918'],
    ['(', 'ice (by volume)'],
    ['C++', 'C++ is a language'],
    ['$5', 'It cost $5'],
    ['\\', 'C:\\'],
  ])('scenario punctuation: %s finds %s', (query, text) => {
    expect(isMatch(query, createUserFact({ text }))).toBe(true);
  });

  it.each(['(', 'C++', '.*', '[a-z]', 'c|x', '\\'])(
    'scenario punctuation: %s is not a pattern',
    (query) => {
      expect(isMatch(query, createUserFact({ text: 'C is a language' }))).toBe(false);
    },
  );
});

describe('index', () => {
  it('returns the matches in their original order', () => {
    const facts = createFacts(2, ['space', 'ocean']);
    buildSearchIndex(facts);

    expect(getIds(searchFacts(facts, ['-2']))).toEqual(['space-2', 'ocean-2']);
  });

  it('searches the current text of an edited user fact', () => {
    const fact = createUserFact();
    buildSearchIndex([fact]);

    const editedFact = { ...fact, text: 'A user fact about badgers.' };

    expect(isMatch('badgers', editedFact)).toBe(true);
    expect(isMatch('otters', editedFact)).toBe(false);
  });
});
