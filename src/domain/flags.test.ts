import * as v from 'valibot';

import { getIds } from '../../test/domainState';
import { createFact, createFlagReport, createUserData } from '../../test/factories';
import { createCatalogue } from './fact';
import { createFlagMessage, findQueuedFlag, flagReportSchema, getQueuedFlags } from './flags';

describe('createFlagMessage', () => {
  const catalogue = createCatalogue([createFact(), createFact({ id: 'space-2', packVersion: 3 })]);
  const createMessage = (overrides) =>
    createFlagMessage(createFlagReport(overrides), catalogue, '1.2.0');

  it('holds the report, the fact, its source and the versions, and nothing else', () => {
    const { body } = createMessage({ note: 'It’s <5% & falling.' });

    expect(body.split('\n')).toEqual([
      'Reason: Wrong fact',
      'Note: It’s <5% & falling.',
      '',
      'Fact: space-1',
      'Text: The answer to space-1 is alpha.',
      'Source: Example Press, https://example.com/space-1',
      '',
      'Pack version: 3',
      'App version: 1.2.0',
    ]);
  });

  it.each([
    ['wrongFact', 'Handful flag: space-1 (Wrong fact)'],
    ['brokenLink', 'Handful flag: space-1 (Broken link)'],
    ['outdated', 'Handful flag: space-1 (Outdated)'],
    ['other', 'Handful flag: space-1 (Other)'],
  ])('names the fact and the reason %s in the subject', (reason, expectedSubject) => {
    expect(createMessage({ reason }).subject).toBe(expectedSubject);
  });

  it('omits an empty note', () => {
    expect(createMessage({ note: '' }).body).not.toContain('Note:');
  });

  it('scenario pack update: gives only the id of an unknown fact', () => {
    expect(createMessage({ factId: 'unknown' }).body).toContain('Fact: unknown\n\nPack version: 3');
  });
});

describe('queue', () => {
  const { flags } = createUserData({
    flags: [
      createFlagReport({ id: 'flag-1', factId: 'space-1', status: 'sent' }),
      createFlagReport({ id: 'flag-2', factId: 'space-1' }),
      createFlagReport({ id: 'flag-3', factId: 'space-2', status: 'sent' }),
      createFlagReport({ id: 'flag-4', factId: 'space-3' }),
    ],
  });

  it('lists only queued reports', () => {
    expect(getIds(getQueuedFlags(flags))).toEqual(['flag-2', 'flag-4']);
  });

  it.each([
    ['flag-2', 'space-1'],
    [undefined, 'space-2'],
    ['flag-4', 'space-3'],
  ])('finds %s as the queued report of %s', (expectedId, factId) => {
    expect(findQueuedFlag(flags, factId)?.id).toBe(expectedId);
  });
});

it.each([
  ['accepts a note of 500 characters', 'a'.repeat(500), true],
  ['accepts a note of 500 surrogate pairs', '🐙'.repeat(500), true],
  ['rejects a note of 501 characters', 'a'.repeat(501), false],
])('flagReportSchema %s', (_, note, expected) => {
  expect(v.is(flagReportSchema, createFlagReport({ note }))).toBe(expected);
});
