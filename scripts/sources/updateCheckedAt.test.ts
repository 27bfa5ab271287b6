import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { readFacts } from '../shared/packs';
import { createPackFact, createTempDirectory, writePacks } from '../shared/testFixtures';
import { updateCheckedAt } from './updateCheckedAt';

const RESULTS = [{ fact: createPackFact(), failures: [], verifiedDate: '2024-05-01' }];

let factsDirectory;

beforeEach(() => {
  factsDirectory = createTempDirectory();
});

afterEach(() => rmSync(factsDirectory, { recursive: true }));

it('preserves the indentation, the key order and the trailing newline', () => {
  const filePath = path.join(factsDirectory, 'space.json');
  writePacks(factsDirectory, [Object.fromEntries(Object.entries(createPackFact()).reverse())]);
  const originalContent = readFileSync(filePath, 'utf8');

  updateCheckedAt(factsDirectory, RESULTS);

  expect(readFileSync(filePath, 'utf8')).toBe(originalContent.replace('2020-01-10', '2024-05-01'));
});

it('leaves a fact unchanged if it was edited after its verification', () => {
  const editedFact = createPackFact({ text: 'Venus spins backwards.' });
  writePacks(factsDirectory, [editedFact]);

  updateCheckedAt(factsDirectory, RESULTS);

  expect(readFacts(factsDirectory)).toEqual([editedFact]);
});
