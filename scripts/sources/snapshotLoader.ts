import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { localDateSchema } from '../../src/domain/localDate';
import { type PageLoader, removeFragment } from './page';

const snapshotSchema = v.object({
  url: v.string(),
  text: v.string(),
  snapshotDate: localDateSchema,
});

type Snapshot = v.InferOutput<typeof snapshotSchema>;

function parseSnapshot(line: string, location: string): Snapshot {
  let record: unknown;
  try {
    record = JSON.parse(line);
  } catch (error) {
    throw new Error(`${location}: Invalid JSON`, { cause: error });
  }
  const result = v.safeParse(snapshotSchema, record, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${location}: ${v.getDotPath(issue) ?? 'record'}: ${issue.message}`);
}

function readSnapshots(filePath: string): Snapshot[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.flatMap((line, index) =>
    line.trim() === '' ? [] : [parseSnapshot(line, `${filePath}:${index + 1}`)],
  );
}

/** Serves the newest snapshot of each URL from the `.jsonl` files in `snapshotsDirectory`. */
export function createSnapshotLoader(snapshotsDirectory: string): PageLoader {
  const filePaths = readdirSync(snapshotsDirectory)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .sort()
    .map((fileName) => path.join(snapshotsDirectory, fileName));
  if (filePaths.length === 0) throw new Error(`No .jsonl files in ${snapshotsDirectory}`);

  const snapshotsByUrl = new Map<string, Snapshot>();
  for (const snapshot of filePaths.flatMap(readSnapshots)) {
    const previousSnapshot = snapshotsByUrl.get(snapshot.url);
    if (!previousSnapshot || snapshot.snapshotDate >= previousSnapshot.snapshotDate) {
      snapshotsByUrl.set(snapshot.url, snapshot);
    }
  }

  return async (url) => {
    const snapshot = snapshotsByUrl.get(url) ?? snapshotsByUrl.get(removeFragment(url));
    if (!snapshot) return { kind: 'unavailable', message: 'No snapshot' };
    return {
      kind: 'page',
      paragraphs: snapshot.text.split('\n'),
      retrievalDate: snapshot.snapshotDate,
    };
  };
}
