import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/Touchable';
import { createCatalogue } from '../../src/domain/fact';
import { getDataKey } from '../../src/store/persistence/storageKeys';
import {
  createDay,
  createFact,
  createSaved,
  createTestCatalogue,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import { getControl, pressControl, renderApp, restartApp } from '../renderApp';
import {
  createBackupText,
  getCardFactId,
  getQuestionFactId,
  getRowFactIds,
  getTexts,
  pickBackupFile,
  pressControls,
} from '../userFlows';

const data = {
  days: [
    createDay(YESTERDAY, ['space-1', 'space-2', 'space-3']),
    createDay(TODAY, ['ocean-1', 'ocean-2'], { readCount: 0 }),
  ],
  saved: [createSaved('space-1'), createSaved('space-2')],
};

describe('backup', () => {
  const backupText = createBackupText({ saved: [createSaved('food-1')] });

  it('exports a file whose contents a fresh install lists before restoring', async () => {
    const app = await renderApp({ data, url: '/backup' });

    await pressControl('Export a backup');
    const [fileName, text] = app.services.files.shareJsonFile.mock.lastCall;
    const { services } = await restartApp(app, { services: createFakeServices() });
    await pickBackupFile(services, text);

    expect(fileName).toBe('handful-backup-2027-01-10.json');
    expect(getTexts(/./).join(' ')).toContain(
      'Days done 1 Facts read 3 Saved facts 2 Your own facts 0',
    );
  });

  it('replaces the stored data after confirmation', async () => {
    const app = await renderApp({ data, url: '/backup' });

    await pickBackupFile(app.services, backupText);
    await pressControl('Replace my data');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();

    await restartApp(app, { url: '/library' });
    expect(getRowFactIds()).toEqual(['food-1']);
  });

  it('keeps the current data when the restore cannot be written', async () => {
    const { services } = await renderApp({ data, url: '/backup' });
    await pickBackupFile(services, backupText);

    services.storage.failsWrites = true;
    await pressControl('Replace my data');
    expect(screen.getByText(/^That didn’t work, and nothing was changed/)).toBeOnTheScreen();

    await pressControl('Cancel');
    expect(getTexts(/./).join(' ')).toContain('Facts read 3 Saved facts 2');
  });

  it.each([
    { cause: 'is truncated', text: backupText.slice(0, -20), message: /cut short/ },
    { cause: 'is from another app', text: '{"notes":[]}', message: /isn’t a Handful backup/ },
    {
      cause: 'is from a newer version',
      text: backupText.replace('"version":1', '"version":2'),
      message: /newer version/,
    },
    { cause: 'is over 20 MB', text: backupText, byteCount: 20_000_001, message: /over 20 MB/ },
    {
      cause: 'has an ftp link',
      text: createBackupText({ userFacts: [createUserFact({ sourceUrl: 'ftp://example.com' })] }),
      message: /isn’t an http or https address/,
    },
  ])('refuses a file that $cause, and changes nothing', async ({ text, byteCount, message }) => {
    const { services } = await renderApp({ data, url: '/backup' });
    const expectedValues = new Map(services.storage.values);

    await pickBackupFile(services, text, byteCount);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(expectedValues);
  });
});

describe('after an update that edits space-1, retires space-2 and drops space-3', () => {
  const options = {
    data: { ...data, saved: [...data.saved, createSaved('space-3')] },
    catalogue: createCatalogue([
      createFact({ id: 'space-1', text: 'The corrected answer is alpha.', packVersion: 2 }),
      createFact({ id: 'space-2', retired: true, packVersion: 2 }),
    ]),
  };

  it.each(['Saved', 'History'])(
    'scenario pack update: %s shows the edited fact and labels the retired one',
    async (segment) => {
      await renderApp({ ...options, url: '/library' });

      await pressControl(segment, TAB_ROLE);

      expect(getControl('The corrected answer is alpha.')).toBeOnTheScreen();
      expect(getControl('The answer to space-2 is alpha. Removed after review')).toBeOnTheScreen();
    },
  );

  it('scenario pack update: a save with an unknown id survives a write', async () => {
    const { services } = await renderApp({ ...options, url: '/fact/space-1' });

    await pressControl('Remove from Saved');
    await restartApp({ services, catalogue: createTestCatalogue() }, { url: '/library' });

    expect(getRowFactIds().sort()).toEqual(['space-2', 'space-3']);
  });

  it('scenario pack update: the retired and the unknown fact leave the quiz', async () => {
    await renderApp({ ...options, url: '/quiz' });

    expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
    expect(getQuestionFactId()).toBe('space-1');
  });

  it('scenario pack update: the retired fact’s detail is labelled and cannot be shared', async () => {
    await renderApp({ ...options, url: '/fact/space-2' });

    expect(screen.getByText('Removed after review')).toBeOnTheScreen();
    expect(getControl('Share')).toBeDisabled();
  });
});

describe('recovery', () => {
  it('scenario storage fault: a failed read writes nothing, and a retry opens the data', async () => {
    const services = createFakeServices(data);
    services.storage.failsReads = true;
    await renderApp({ services });
    expect(screen.getByText('Your data didn’t open')).toBeOnTheScreen();
    expect(services.storage.writeLog).toEqual([]);

    services.storage.failsReads = false;
    await pressControl('Try again');

    expect(getControl('1-day streak')).toBeOnTheScreen();
  });

  it('scenario storage fault: a truncated value is kept when the user continues without it', async () => {
    const services = createFakeServices(data);
    const savedKey = getDataKey(1, 'saved/2027-01');
    services.storage.values.set(savedKey, '[{"factId":"spa');
    await renderApp({ services });
    expect(screen.getByText('Some data can’t be read')).toBeOnTheScreen();
    expect(services.storage.writeLog).toEqual([]);

    await pressControls('Continue without it', 'Continue');

    expect(getControl('1-day streak')).toBeOnTheScreen();
    expect(services.storage.values.get(savedKey)).toBe('[{"factId":"spa');
  });

  it('scenario storage fault: a failed write shows a banner until a retry stores it', async () => {
    const app = await renderApp({ data });
    app.services.storage.failsWrites = true;
    await pressControl('Next');
    expect(screen.getByText(/changes aren’t saved yet/)).toBeOnTheScreen();

    app.services.storage.failsWrites = false;
    await pressControl('Try again');
    expect(screen.queryByText(/changes aren’t saved yet/)).not.toBeOnTheScreen();

    await restartApp(app);
    expect(getCardFactId()).toBe('ocean-2');
  });

  it('shows the error screen when a screen throws, and recovers on retry', async () => {
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => undefined);
    const { services } = await renderApp({ data, url: '/library' });
    services.createUuid = () => {
      throw new Error('createUuid failed');
    };

    await pressControls('New fact', 'Copy error details');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.clipboard.copyText.mock.lastCall[0]).toContain('createUuid failed');

    await pressControl('Try again');
    expect(getControl('Today', TAB_ROLE)).toBeOnTheScreen();
  });

  it.each(['/unknown', '/fact/unknown', '/topic/unknown'])(
    'leads from the unknown link %s back to Today',
    async (url) => {
      await renderApp({ data, url });
      expect(screen.getByText('Nothing here')).toBeOnTheScreen();

      await pressControl('Back');

      expect(getCardFactId()).toBe('ocean-1');
    },
  );
});
