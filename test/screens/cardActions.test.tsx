import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/Touchable';
import { createDay, createFlagReport, TODAY } from '../factories';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getControl,
  pressControl,
  queryControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '../renderApp';
import { fillForm, getCardFactId, getRowFactIds, getTexts, pressControls } from '../userFlows';

const data = { days: [createDay(TODAY, ['space-1', 'space-2'], { readCount: 0 })] };

/** Sends the native events after which the share image is complete. */
async function drawShareImage() {
  const layout = { x: 0, y: 0, width: 100, height: 100 };
  for (const handler of ['onLayout', 'onDisplay']) {
    const views = screen
      .UNSAFE_getByProps({ role: 'dialog' })
      .findAll(({ type, props }) => typeof type === 'string' && props[handler]);
    await runAndSettle(() =>
      views.forEach((view) => fireEvent(view, handler, { nativeEvent: { layout } })),
    );
  }
}

describe('on today’s card', () => {
  let app;
  let services;

  beforeEach(async () => {
    app = await renderApp({ data });
    services = app.services;
  });

  it('opens the source in the in-app browser', async () => {
    await pressControl(/^Open source/, 'link');

    expect(services.browser.openPage).toHaveBeenCalledWith('https://example.com/space-1');
  });

  it('adds a saved fact to the Library', async () => {
    await pressControl('Save');
    await pressControl('Library', TAB_ROLE);

    expect(getRowFactIds()).toEqual(['space-1']);
    expect(screen.getByText('1 of 25 saved')).toBeOnTheScreen();
  });

  it('shares an image with the source line once it is drawn', async () => {
    await pressControl('Share');
    expect(screen.getByText('Example Press')).toBeOnTheScreen();
    expect(screen.getByText('example.com/space-1')).toBeOnTheScreen();
    expect(getControl('Share image')).toBeDisabled();

    await drawShareImage();
    await pressControl('Share image');

    expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
  });

  it('reads the fact and then the publisher aloud, and stops on a second tap', async () => {
    await pressControls('Read aloud', 'Stop reading');

    expect(services.speech.speak.mock.calls).toEqual([
      ['The answer to space-1 is alpha. Source: Example Press.', { language: 'en', rate: 1 }],
    ]);
    expect(services.speech.stop).toHaveBeenCalled();
    expect(getControl('Read aloud')).toBeOnTheScreen();
  });

  it.each([
    ['Next', 'button'],
    ['Library', TAB_ROLE],
  ])('stops reading aloud on the %s %s', async (name, role) => {
    await pressControl('Read aloud');
    expect(services.speech.stop).not.toHaveBeenCalled();

    await pressControl(name, role);

    expect(services.speech.stop).toHaveBeenCalled();
  });

  it('reduces the topic once per card with "Fewer like this"', async () => {
    await pressControls('More actions', 'Fewer like this', 'More actions');
    expect(queryControl('Fewer like this')).not.toBeOnTheScreen();

    await restartApp(app, { url: '/topics' });
    expect(getControl('Space, 30% less often', 'switch')).toBeChecked();
  });

  it('undoes "Fewer like this" from its toast', async () => {
    await pressControls('More actions', 'Fewer like this', 'Undo', 'More actions');

    expect(getControl('Fewer like this')).toBeOnTheScreen();
  });

  it('hides the topic and keeps today’s cards', async () => {
    await pressControls('More actions', 'Hide topic', 'Next');
    expect(getCardFactId()).toBe('space-2');

    await restartApp(app, { url: '/topics' });
    expect(getControl('Space', 'switch')).not.toBeChecked();
  });

  it('copies the text with its source', async () => {
    await pressControls('More actions', 'Copy text');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(
      'The answer to space-1 is alpha.\nExample Press: Page space-1\nhttps://example.com/space-1',
    );
  });

  it('closes a sheet with Android’s back button', async () => {
    await pressControl('More actions');

    await runAndSettle(services.system.emitBackPress);

    expect(queryControl('Copy text')).not.toBeOnTheScreen();
    expect(getCardFactId()).toBe('space-1');
  });

  it('sends a flag through the mail composer', async () => {
    await pressControls('More actions', 'Flag');
    await pressControl('Broken link', 'radio');
    await fillForm({ 'Note (optional)': 'The page is gone.' });
    await pressControl('Send report');

    expect(services.mail.compose).toHaveBeenCalledWith({
      recipient: 'flags@example.com',
      subject: 'Handful flag: space-1 (Broken link)',
      body: expect.stringContaining('Note: The page is gone.'),
    });
    expect(screen.getByText('Thank you. Your report went to your mail app.')).toBeOnTheScreen();
  });

  it('limits the note of a flag to 500 characters', async () => {
    await pressControls('More actions', 'Flag');

    await fillForm({ 'Note (optional)': 'x'.repeat(500) });
    expect(getControl('Send report')).toBeEnabled();

    await fillForm({ 'Note (optional)': 'x'.repeat(501) });
    expect(getControl('Send report')).toBeDisabled();
  });

  it('edits the queued report when the fact is flagged again', async () => {
    services.mail.compose.mockResolvedValue('cancelled');
    await pressControls('More actions', 'Flag', 'Send report', 'More actions', 'Flag');

    await pressControl('Outdated', 'radio');
    await pressControl('Send report');
    await restartApp(app, { url: '/flags' });

    expect(getTexts(/^(Wrong fact|Outdated)$/)).toEqual(['Outdated']);
  });
});

describe('the flag queue', () => {
  async function renderQueue(flags, mailResult) {
    const services = createFakeServices({ flags });
    services.mail.compose.mockResolvedValue(mailResult);
    await renderApp({ services, url: '/flags' });
    return services;
  }

  it('retries the oldest report when it opens, and the next one on request', async () => {
    const flags = [createFlagReport(), createFlagReport({ id: 'flag-2', factId: 'ocean-1' })];
    const { mail } = await renderQueue(flags, 'composed');
    expect(mail.compose).toHaveBeenCalledTimes(1);

    await pressControl('Send report');

    expect(mail.compose.mock.calls.map(([message]) => message.subject)).toEqual([
      'Handful flag: space-1 (Wrong fact)',
      'Handful flag: ocean-1 (Wrong fact)',
    ]);
    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });

  it('copies a report with its recipient', async () => {
    const { clipboard } = await renderQueue([createFlagReport()], 'unavailable');

    await pressControl('Copy report');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^flags@example\.com\n.*Fact: space-1/s),
    );
  });

  it('deletes a report after confirmation', async () => {
    await renderQueue([createFlagReport()], 'unavailable');

    await pressControls('Delete report', 'Delete');

    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });
});
