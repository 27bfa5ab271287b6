import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readFacts } from '../shared/packs';
import {
  createFakeLogger,
  createPackFact,
  createPackFacts,
  createTempDirectory,
  writePacks,
} from '../shared/testFixtures';
import { startTestServer } from './testServer';
import { runVerifyCommand } from './verifyCommand';

const EVIDENCE = 'Venus rotates in 243 Earth days and orbits in 225.';
const PAGES = {
  '/valid': `<p>${EVIDENCE}</p>`,
  '/changed': '<p>Venus rotates in 243 Earth days.</p>',
  '/copied-text': `<p>${EVIDENCE}</p><p>${createPackFact().text}</p>`,
  '/copied-question': `<p>${EVIDENCE}</p><p>${createPackFact().question}</p>`,
};

let directory;
let server;

beforeEach(async () => {
  directory = createTempDirectory();
  server = await startTestServer(({ url }, response) => {
    response.writeHead(url in PAGES ? 200 : 404, { 'Content-Type': 'text/html' }).end(PAGES[url]);
  });
});

afterEach(async () => {
  rmSync(directory, { recursive: true });
  await server.close();
});

/** Verifies one fact for each of `requestPaths`. */
async function verifyPaths(requestPaths, args = []) {
  const facts = createPackFacts(requestPaths.length, (index) => ({
    sourceUrl: server.origin + requestPaths[index],
  }));
  writePacks(directory, facts);
  const logger = createFakeLogger();
  const exitCode = await runVerifyCommand(['--facts', directory, '--interval=0', ...args], logger);
  const checkedDates = readFacts(directory).map((fact) => fact.checkedAt);
  return { exitCode, checkedDates, report: logger.stdout.join('\n'), progress: logger.stderr };
}

it('exits with 0 if every fact passes', async () => {
  expect(await verifyPaths(['/valid'])).toMatchObject({
    exitCode: 0,
    report: '1 of 1 facts passed',
  });
});

it.each([
  ['/missing', 'Dead links', 'sourceUrl'],
  ['/changed', 'Changed pages', 'evidenceTerms'],
  ['/copied-text', 'Copied runs', 'text'],
  ['/copied-question', 'Copied runs', 'question'],
])('exits with 1 and lists %s under "%s"', async (requestPath, heading, field) => {
  const { exitCode, report } = await verifyPaths(['/valid', requestPath]);

  expect(exitCode).toBe(1);
  expect(report).toContain(`${heading} (1)\n  space.json: spc-0002: ${field}: `);
});

it('requests a URL once for all the facts that cite it', async () => {
  await verifyPaths(['/valid', '/valid']);

  expect(server.requestPaths).toEqual(['/valid']);
});

it('logs its progress', async () => {
  const { progress } = await verifyPaths(['/valid', '/changed']);

  expect(progress).toEqual(['Checked 1 of 2 URLs', 'Checked 2 of 2 URLs']);
});

it('keeps checkedAt without --update', async () => {
  expect((await verifyPaths(['/valid'])).checkedDates).toEqual(['2020-01-10']);
});

it('sets checkedAt to the current UTC date only for the facts that pass', async () => {
  const startDate = new Date().toISOString().slice(0, 10);

  const { checkedDates } = await verifyPaths(
    ['/valid', '/missing', '/changed', '/copied-text'],
    ['--update'],
  );

  expect([startDate, new Date().toISOString().slice(0, 10)]).toContain(checkedDates[0]);
  expect(checkedDates.slice(1)).toEqual(['2020-01-10', '2020-01-10', '2020-01-10']);
});

describe('with --snapshots', () => {
  beforeEach(() => {
    const snapshot = { url: `${server.origin}/valid`, text: EVIDENCE, snapshotDate: '2024-05-01' };
    writeFileSync(path.join(directory, 'pages.jsonl'), JSON.stringify(snapshot));
  });

  it('sets checkedAt to snapshotDate', async () => {
    const { checkedDates } = await verifyPaths(['/valid'], ['--snapshots', directory, '--update']);

    expect(checkedDates).toEqual(['2024-05-01']);
  });

  it('sends no request, even for a URL without a snapshot', async () => {
    await verifyPaths(['/valid', '/changed'], ['--snapshots', directory]);

    expect(server.requestPaths).toEqual([]);
  });
});
