import { createFlagReport } from '../../../test/factories';
import { launchStore, restartStore, resumeStore } from '../../../test/launchStore';
import { deleteFlag, queueFlag, sendFlag } from './flags';

const CONTENT = { factId: 'space-1', reason: 'outdated', note: 'Revised in 2026.' };

async function getReportsAfterRestart(store) {
  const restartedStore = await restartStore(store);
  return [...restartedStore.getState().flags.values()];
}

describe('queueFlag', () => {
  it('stores a queued report', async () => {
    const store = await launchStore();

    queueFlag(store, CONTENT);

    expect(await getReportsAfterRestart(store)).toEqual([
      { ...CONTENT, id: 'uuid-1', createdAt: '2027-01-10T08:00:00.000Z', status: 'queued' },
    ]);
  });

  it('edits the report already queued for the fact, also in a later month', async () => {
    const store = await launchStore({ data: { flags: [createFlagReport()] } });
    await resumeStore(store, '2027-02-03T12:00');

    queueFlag(store, CONTENT);

    expect(await getReportsAfterRestart(store)).toEqual([createFlagReport(CONTENT)]);
  });

  it.each([
    ['was sent', { status: 'sent' }],
    ['is about another fact', { factId: 'space-2' }],
  ])('adds a report if the stored one %s', async (_, overrides) => {
    const storedReport = createFlagReport(overrides);
    const store = await launchStore({ data: { flags: [storedReport] } });

    queueFlag(store, CONTENT);

    expect(await getReportsAfterRestart(store)).toMatchObject([storedReport, CONTENT]);
  });
});

describe('sendFlag', () => {
  it('composes a message with the fact, the report and the versions only', async () => {
    const store = await launchStore();

    await sendFlag(store, queueFlag(store, CONTENT));

    expect(store.services.mail.compose).toHaveBeenCalledWith({
      recipient: 'flags@example.com',
      subject: 'Handful flag: space-1 (Outdated)',
      body: [
        'Reason: Outdated',
        'Note: Revised in 2026.',
        '',
        'Fact: space-1',
        'Text: The answer to space-1 is alpha.',
        'Source: Example Press, https://example.com/space-1',
        '',
        'Pack version: 1',
        'App version: 1.0.0',
      ].join('\n'),
    });
  });

  it.each([
    ['sent', 'composed'],
    ['queued', 'cancelled'],
    ['queued', 'unavailable'],
  ])('stores status %s after the mail result %s', async (expectedStatus, mailResult) => {
    const store = await launchStore();
    store.services.mail.compose.mockResolvedValue(mailResult);

    const result = await sendFlag(store, queueFlag(store, CONTENT));

    expect(result).toBe(mailResult);
    expect(await getReportsAfterRestart(store)).toMatchObject([{ status: expectedStatus }]);
  });

  it('keeps the report queued in a build without flagEmail', async () => {
    const store = await launchStore();
    store.services.buildInfo.flagEmail = null;

    const result = await sendFlag(store, queueFlag(store, CONTENT));

    expect(result).toBe('unavailable');
    expect(store.services.mail.compose).not.toHaveBeenCalled();
    expect(await getReportsAfterRestart(store)).toMatchObject([{ status: 'queued' }]);
  });
});

describe('deleteFlag', () => {
  it('removes only the given report', async () => {
    const flags = [createFlagReport(), createFlagReport({ id: 'flag-2', factId: 'space-2' })];
    const store = await launchStore({ data: { flags } });

    deleteFlag(store, flags[0]);

    expect(await getReportsAfterRestart(store)).toEqual([flags[1]]);
  });
});
