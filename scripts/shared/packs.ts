import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import type { Fact } from '../../src/domain/fact';
import { TOPIC_IDS, type TopicId } from '../../src/domain/topics';
import { getErrorMessage } from './cli';
import { createFactSchema } from './factSchema';
import { formatViolation, getPackFileName, type Violation } from './violation';

export const DEFAULT_FACTS_DIRECTORY = 'assets/facts';

interface ParsedPacks {
  /** The records that match the schema. */
  readonly facts: readonly Fact[];
  readonly violations: readonly Violation[];
}

const identifiedRecordSchema = v.object({ id: v.string() });

function parseRecords(records: readonly unknown[], topicId: TopicId): ParsedPacks {
  const schema = createFactSchema(topicId);
  const fileName = getPackFileName(topicId);
  const facts: Fact[] = [];
  const violations: Violation[] = [];
  records.forEach((record, index) => {
    const result = v.safeParse(schema, record, { abortPipeEarly: true });
    if (result.success) {
      facts.push(result.output);
      return;
    }
    const factId = v.is(identifiedRecordSchema, record) ? record.id : `index ${index}`;
    for (const issue of result.issues) {
      const field = v.getDotPath(issue) ?? undefined;
      violations.push({ fileName, factId, field, message: issue.message });
    }
  });
  return { facts, violations };
}

function readPack(factsDirectory: string, topicId: TopicId): ParsedPacks {
  const fileName = getPackFileName(topicId);
  let records: unknown;
  try {
    records = JSON.parse(readFileSync(path.join(factsDirectory, fileName), 'utf8'));
  } catch (error) {
    const message = `Cannot read the file as JSON: ${getErrorMessage(error)}`;
    return { facts: [], violations: [{ fileName, message }] };
  }
  if (!Array.isArray(records)) {
    return { facts: [], violations: [{ fileName, message: 'Expected an array of facts' }] };
  }
  return parseRecords(records, topicId);
}

function checkFileNames(factsDirectory: string): Violation[] {
  const packFileNames = TOPIC_IDS.map(getPackFileName);
  return readdirSync(factsDirectory)
    .filter((fileName) => fileName.endsWith('.json') && !packFileNames.includes(fileName))
    .map((fileName) => ({ fileName, message: 'Expected a topic id as the file name' }));
}

export function readPacks(factsDirectory: string): ParsedPacks {
  const fileNameViolations = checkFileNames(factsDirectory);
  const packs = TOPIC_IDS.map((topicId) => readPack(factsDirectory, topicId));
  return {
    facts: packs.flatMap((pack) => pack.facts),
    violations: [...fileNameViolations, ...packs.flatMap((pack) => pack.violations)],
  };
}

/** Throws unless every pack matches the schema. */
export function readFacts(factsDirectory: string): readonly Fact[] {
  const { facts, violations } = readPacks(factsDirectory);
  if (violations.length > 0) {
    const details = violations.map(formatViolation).join('\n');
    throw new Error(`Invalid packs in ${factsDirectory}:\n${details}`);
  }
  return facts;
}
