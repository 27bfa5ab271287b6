import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { TOPIC_IDS } from '../../src/domain/topics';
import { ID_PREFIXES } from '../shared/factSchema';
import {
  createFakeLogger,
  createPackFact,
  createPackFacts,
  createTempDirectory,
  writePacks,
} from '../shared/testFixtures';
import { renderIllustrationIndex } from './illustrations';
import { runValidateCommand } from './validateCommand';

const VALID_FACTS = TOPIC_IDS.flatMap((topicId) =>
  createPackFacts(120, (index) => ({
    id: `${ID_PREFIXES[topicId]}-${1000 + index}`,
    topicId,
    text: `Venus has ${topicId}${index}.`,
    publisher: `Publisher ${index}`,
    sourceUrl: `https://source.invalid/${topicId}/${index}`,
    distractors: ['Earth', 'Pluto', 'Ceres'],
  })),
);

let factsDirectory;

beforeEach(() => {
  factsDirectory = createTempDirectory();
});

afterEach(() => rmSync(factsDirectory, { recursive: true }));

function validateCatalogue(additionalFacts) {
  const indexPath = path.join(factsDirectory, 'index.ts');
  writeFileSync(indexPath, renderIllustrationIndex(VALID_FACTS));
  writePacks(factsDirectory, [...VALID_FACTS, ...additionalFacts]);
  const logger = createFakeLogger();
  const exitCode = runValidateCommand(['--facts', factsDirectory, '--index', indexPath], logger);
  return { exitCode, errors: logger.stderr.slice(0, -1) };
}

it('exits with 0 for a valid catalogue', () => {
  expect(validateCatalogue([])).toEqual({ exitCode: 0, errors: [] });
});

it('exits with 1 and names the file, the fact id and the field', () => {
  expect(validateCatalogue([createPackFact({ answer: 'Jupiter' })])).toEqual({
    exitCode: 1,
    errors: ['space.json: spc-0001: answer: "Jupiter" does not occur in text as whole words'],
  });
});

it('exempts a retired fact from the question and near-duplicate rules', () => {
  const fact = createPackFact({ text: VALID_FACTS[0].text, answer: 'Jupiter', retired: true });

  expect(validateCatalogue([fact]).errors).toEqual([]);
});

it('reports a fact that reuses the id of a retired fact', () => {
  const { errors } = validateCatalogue([createPackFact({ retired: true }), createPackFact()]);

  expect(errors).toEqual([expect.stringContaining('spc-0001: id: ')]);
});

it('reports a stale illustration index', () => {
  const { errors } = validateCatalogue([createPackFact({ illustrationEmoji: '🐙' })]);

  expect(errors).toEqual([expect.stringContaining('npm run facts:illustrations')]);
});

it('reports only schema violations while a record does not parse', () => {
  const facts = [
    createPackFact({ text: '' }),
    createPackFact({ id: 'spc-0002', answer: 'Jupiter' }),
  ];

  expect(validateCatalogue(facts).errors).toEqual([expect.stringContaining('spc-0001: text: ')]);
});
