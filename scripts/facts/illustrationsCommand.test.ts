import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  createFakeLogger,
  createPackFact,
  createTempDirectory,
  writePacks,
} from '../shared/testFixtures';
import { runIllustrationsCommand } from './illustrationsCommand';

let factsDirectory;
let indexPath;

beforeEach(() => {
  factsDirectory = createTempDirectory();
  indexPath = path.join(factsDirectory, 'index.ts');
});

afterEach(() => rmSync(factsDirectory, { recursive: true }));

function generateIndex(illustrationEmoji) {
  writePacks(factsDirectory, [createPackFact({ illustrationEmoji })]);
  const args = ['--facts', factsDirectory, '--index', indexPath];
  return runIllustrationsCommand(args, createFakeLogger());
}

it('writes the index', () => {
  expect(generateIndex('🐙')).toBe(0);
  expect(readFileSync(indexPath, 'utf8')).toContain('assets/1f419.webp');
});

it('writes nothing if an emoji has no illustration', () => {
  expect(generateIndex('octopus')).toBe(1);
  expect(existsSync(indexPath)).toBe(false);
});
