import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readFacts, readPacks } from './packs';
import { createPackFact, createTempDirectory, writePacks } from './testFixtures';

let factsDirectory;

beforeEach(() => {
  factsDirectory = createTempDirectory();
  writePacks(factsDirectory, []);
});

afterEach(() => rmSync(factsDirectory, { recursive: true }));

function readSpacePack(content) {
  writeFileSync(path.join(factsDirectory, 'space.json'), content);
  return readPacks(factsDirectory);
}

it('returns the facts of valid packs', () => {
  expect(readSpacePack(JSON.stringify([createPackFact()]))).toEqual({
    facts: [createPackFact()],
    violations: [],
  });
});

it('counts the length of text in code points', () => {
  const fact = createPackFact({ text: '𝄞'.repeat(280) });

  expect(readSpacePack(JSON.stringify([fact])).violations).toEqual([]);
});

it.each([
  ['id', 'the prefix of another topic', 'ani-0001'],
  ['id', 'too few digits', 'spc-1'],
  ['topicId', 'the topic of another file', 'animals'],
  ['text', '281 characters', 'a'.repeat(281)],
  ['publisher', 'an empty string', ''],
  ['sourceTitle', 'no value', undefined],
  ['sourceUrl', 'another scheme', 'ftp://source.invalid/venus'],
  ['sourceUrl', 'an invalid port', 'https://source.invalid:port/venus'],
  ['checkedAt', 'a malformed date', 'yesterday'],
  ['checkedAt', 'a nonexistent date', '2023-02-30'],
  ['answer', 'trailing whitespace', 'Venus '],
  ['distractors', 'two items', ['Mars', 'Saturn']],
  ['packVersion', 'zero', 0],
  ['packVersion', 'a fraction', 1.5],
  ['retired', 'a string', 'false'],
  ['unknownField', 'any value', true],
])('reports %s with %s', (field, _description, value) => {
  const fact = createPackFact({ [field]: value });

  const { violations } = readSpacePack(JSON.stringify([fact]));

  expect(violations).toMatchObject([{ fileName: 'space.json', factId: fact.id, field }]);
});

it('identifies a record without an id by its index', () => {
  const { violations } = readSpacePack(JSON.stringify([createPackFact(), null]));

  expect(violations).toMatchObject([{ fileName: 'space.json', factId: 'index 1' }]);
});

it.each([
  ['malformed JSON', '[{"id": }]', 'Cannot read the file as JSON'],
  ['an object', '{}', 'Expected an array'],
])('names a file that contains %s', (_description, content, expectedMessage) => {
  expect(readSpacePack(content).violations).toEqual([
    { fileName: 'space.json', message: expect.stringContaining(expectedMessage) },
  ]);
});

it('reports a missing pack', () => {
  rmSync(path.join(factsDirectory, 'art.json'));

  expect(readPacks(factsDirectory).violations).toMatchObject([{ fileName: 'art.json' }]);
});

it('reports a JSON file that belongs to no topic', () => {
  writeFileSync(path.join(factsDirectory, 'music.json'), '[]');

  expect(readPacks(factsDirectory).violations).toMatchObject([{ fileName: 'music.json' }]);
});

it('throws from readFacts if a record is invalid', () => {
  writePacks(factsDirectory, [createPackFact({ text: '' })]);

  expect(() => readFacts(factsDirectory)).toThrow('space.json: spc-0001: text: ');
});
