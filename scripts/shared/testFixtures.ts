import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Fact } from '../../src/domain/fact';
import { TOPIC_IDS } from '../../src/domain/topics';
import type { Logger } from './cli';
import { getPackFileName } from './violation';

export function createPackFact(overrides: Partial<Fact> = {}): Fact {
  return {
    id: 'spc-0001',
    topicId: 'space',
    text: 'A day on Venus is longer than its year.',
    publisher: 'NASA',
    sourceTitle: 'Venus',
    sourceUrl: 'https://source.invalid/venus',
    checkedAt: '2020-01-10',
    question: 'On which planet is a day longer than a year?',
    answer: 'Venus',
    distractors: ['Mars', 'Saturn', 'Neptune'],
    evidenceTerms: ['243 Earth days', '225'],
    illustrationEmoji: '🪐',
    packVersion: 1,
    retired: false,
    ...overrides,
  };
}

export function createPackFacts(
  count: number,
  getOverrides: (index: number) => Partial<Fact> = () => ({}),
): Fact[] {
  return Array.from({ length: count }, (_, index) =>
    createPackFact({ id: `spc-${String(index + 1).padStart(4, '0')}`, ...getOverrides(index) }),
  );
}

export function createTempDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'handful-scripts-'));
}

/** Writes a pack for every topic, including the empty ones. */
export function writePacks(factsDirectory: string, facts: readonly Fact[]): void {
  for (const topicId of TOPIC_IDS) {
    const pack = facts.filter((fact) => fact.topicId === topicId);
    const filePath = path.join(factsDirectory, getPackFileName(topicId));
    writeFileSync(filePath, `${JSON.stringify(pack, null, 2)}\n`);
  }
}

export function createFakeLogger(): Logger & { stdout: string[]; stderr: string[] } {
  const stdout: string[] = [];
  const stderr: string[] = [];
  return {
    stdout,
    stderr,
    log: (message) => stdout.push(message),
    error: (message) => stderr.push(message),
  };
}
