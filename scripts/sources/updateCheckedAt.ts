import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { indexBy } from '../../src/domain/collections';
import type { Fact } from '../../src/domain/fact';
import { groupBy } from '../shared/groupBy';
import { getPackFileName } from '../shared/violation';
import type { FactResult } from './verifyFacts';

/** Parses the file again, to keep its key order and any edit made while the pages loaded. */
function updatePack(filePath: string, results: readonly FactResult[]): number {
  const resultsById = indexBy(results, (result) => result.fact.id);
  const records = JSON.parse(readFileSync(filePath, 'utf8')) as Fact[];
  let updatedCount = 0;
  const updatedRecords = records.map((record) => {
    const result = resultsById.get(record.id);
    if (!result?.verifiedDate || result.verifiedDate === record.checkedAt) return record;
    // A record that was edited during the run is not the one that was verified.
    if (!isDeepStrictEqual(record, result.fact)) return record;
    updatedCount += 1;
    return { ...record, checkedAt: result.verifiedDate };
  });
  if (updatedCount > 0) writeFileSync(filePath, `${JSON.stringify(updatedRecords, null, 2)}\n`);
  return updatedCount;
}

/** Returns the number of facts whose `checkedAt` changed. */
export function updateCheckedAt(factsDirectory: string, results: readonly FactResult[]): number {
  let updatedCount = 0;
  for (const [topicId, topicResults] of groupBy(results, (result) => result.fact.topicId)) {
    const filePath = path.join(factsDirectory, getPackFileName(topicId));
    try {
      updatedCount += updatePack(filePath, topicResults);
    } catch (error) {
      throw new Error(`Cannot update ${filePath}`, { cause: error });
    }
  }
  return updatedCount;
}
