import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTempDirectory } from '../shared/testFixtures';
import { createSnapshotLoader } from './snapshotLoader';

const SOURCE_URL = 'https://source.invalid/venus';

let snapshotsDirectory;

beforeEach(() => {
  snapshotsDirectory = createTempDirectory();
});

afterEach(() => rmSync(snapshotsDirectory, { recursive: true }));

function createLine(overrides = {}) {
  return JSON.stringify({
    url: SOURCE_URL,
    text: 'a\nb',
    snapshotDate: '2024-05-01',
    ...overrides,
  });
}

function createLoader(lines) {
  writeFileSync(path.join(snapshotsDirectory, 'pages.jsonl'), `${lines.join('\n')}\n`);
  return createSnapshotLoader(snapshotsDirectory);
}

it('returns the lines of text as paragraphs, dated snapshotDate', async () => {
  expect(await createLoader([createLine()])(SOURCE_URL)).toEqual({
    kind: 'page',
    paragraphs: ['a', 'b'],
    retrievalDate: '2024-05-01',
  });
});

it('selects the newest snapshot of a URL', async () => {
  const loadPage = createLoader([createLine({ snapshotDate: '2025-01-01' }), createLine()]);

  expect(await loadPage(SOURCE_URL)).toMatchObject({ retrievalDate: '2025-01-01' });
});

it.each([
  ['#orbit', ['section']],
  ['#surface', ['a', 'b']],
])('resolves %s to its own snapshot, or else to the whole page', async (fragment, paragraphs) => {
  const sectionLine = createLine({ url: `${SOURCE_URL}#orbit`, text: 'section' });
  const loadPage = createLoader([createLine(), sectionLine]);

  expect(await loadPage(SOURCE_URL + fragment)).toMatchObject({ paragraphs });
});

it('reports a URL without a snapshot as unavailable', async () => {
  const loadPage = createLoader([createLine()]);

  expect(await loadPage(`${SOURCE_URL}/2`)).toEqual({
    kind: 'unavailable',
    message: 'No snapshot',
  });
});

it.each([
  ['pages.jsonl:2: Invalid JSON', '{'],
  ['pages.jsonl:2: snapshotDate', createLine({ snapshotDate: 'May' })],
])('throws "%s" for an invalid line', (expectedMessage, line) => {
  expect(() => createLoader([createLine(), line])).toThrow(expectedMessage);
});

it('throws for a directory without snapshot files', () => {
  expect(() => createSnapshotLoader(snapshotsDirectory)).toThrow('No .jsonl files');
});
