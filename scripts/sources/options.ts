import { parseArgs } from 'node:util';

import { isTopicId, TOPIC_IDS, type TopicId } from '../../src/domain/topics';
import { parseDirectory } from '../shared/cli';
import { DEFAULT_FACTS_DIRECTORY } from '../shared/packs';
import type { HttpOptions } from './httpLoader';

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_INTERVAL_MS = 1000;
/** Keeps the longest rate-limit wait within the 32-bit range of `setTimeout`. */
const MAX_DURATION_MS = 120_000;

export const USAGE = `Usage: npm run sources:verify -- [options]

  --snapshots <directory>  Read stored copies (*.jsonl) instead of the live pages
  --update                 Set checkedAt to the retrieval date for the facts that pass
  --topic <ids>            Check only these topics (comma-separated or repeated)
  --id <ids>               Check only these facts (comma-separated or repeated)
  --facts <directory>      Directory of the packs (default ${DEFAULT_FACTS_DIRECTORY})
  --timeout <ms>           Timeout of one request (default ${DEFAULT_TIMEOUT_MS})
  --interval <ms>          Minimum time between requests to a host (default ${DEFAULT_INTERVAL_MS})
  --help                   Print this text`;

export interface FactFilter {
  readonly topicIds: readonly TopicId[];
  readonly factIds: readonly string[];
}

interface VerifyOptions extends FactFilter, HttpOptions {
  readonly factsDirectory: string;
  readonly snapshotsDirectory?: string;
  readonly shouldUpdate: boolean;
  readonly shouldPrintHelp: boolean;
}

function parseDuration(optionName: string, value: string, minValue: number): number {
  const duration = Number(value);
  if (/^\d+$/.test(value) && duration >= minValue && duration <= MAX_DURATION_MS) return duration;
  throw new Error(
    `${optionName}: expected an integer from ${minValue} to ${MAX_DURATION_MS} (ms), received "${value}"`,
  );
}

function parseTopicId(value: string): TopicId {
  if (isTopicId(value)) return value;
  throw new Error(`--topic: expected one of ${TOPIC_IDS.join(', ')}, received "${value}"`);
}

function splitLists(lists: readonly string[]): string[] {
  return lists.flatMap((list) => list.split(',')).map((value) => value.trim());
}

export function parseVerifyOptions(args: string[]): VerifyOptions {
  const { values } = parseArgs({
    args,
    options: {
      snapshots: { type: 'string' },
      update: { type: 'boolean', default: false },
      topic: { type: 'string', multiple: true, default: [] },
      id: { type: 'string', multiple: true, default: [] },
      facts: { type: 'string', default: DEFAULT_FACTS_DIRECTORY },
      timeout: { type: 'string', default: String(DEFAULT_TIMEOUT_MS) },
      interval: { type: 'string', default: String(DEFAULT_INTERVAL_MS) },
      help: { type: 'boolean', default: false },
    },
  });
  return {
    factsDirectory: parseDirectory('--facts', values.facts),
    snapshotsDirectory:
      values.snapshots === undefined ? undefined : parseDirectory('--snapshots', values.snapshots),
    topicIds: splitLists(values.topic).map(parseTopicId),
    factIds: splitLists(values.id),
    timeoutMs: parseDuration('--timeout', values.timeout, 1),
    intervalMs: parseDuration('--interval', values.interval, 0),
    shouldUpdate: values.update,
    shouldPrintHelp: values.help,
  };
}
