import { screen, within } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/Touchable';
import { addLocalDays } from '../../src/domain/localDate';
import {
  createDay,
  createSaved,
  createTestCatalogue,
  createUserFact,
  TODAY,
  YESTERDAY,
} from '../factories';
import { createProServices, getControl, pressControl, queryControl, renderApp } from '../renderApp';
import {
  fillForm,
  getCardFactId,
  getRowFactIds,
  getTexts,
  pressControls,
  pressTwice,
} from '../userFlows';

async function renderLibrary(segment, options = {}) {
  const app = await renderApp({ url: '/library', ...options });
  await pressControl(segment, TAB_ROLE);
  return app;
}

describe('the Library', () => {
  const days = [
    createDay('2026-12-31', ['food-1']),
    createDay(YESTERDAY, ['space-1', 'ocean-1']),
    createDay(TODAY, ['ocean-2'], { readCount: 0 }),
  ];
  const data = { days, saved: [createSaved('space-1')] };

  it('has an empty state for each segment', async () => {
    await renderApp({ url: '/library' });
    expect(screen.getByText('Keep the good ones')).toBeOnTheScreen();

    await pressControl('History', TAB_ROLE);
    expect(screen.getByText('Nothing read yet')).toBeOnTheScreen();

    await pressControl('My facts', TAB_ROLE);
    expect(screen.getByText('Know a good one?')).toBeOnTheScreen();
  });

  it('removes a save from its row, and restores it with Undo', async () => {
    await renderLibrary('Saved', { data });

    await pressControl('Remove from Saved');
    expect(getRowFactIds()).toEqual([]);

    await pressControl('Undo');
    expect(getRowFactIds()).toEqual(['space-1']);
  });

  it('groups History by date, most recent first', async () => {
    await renderLibrary('History', { data });

    expect(getTexts(/^YESTERDAY$|2026$|^The answer/)).toEqual([
      'YESTERDAY',
      'The answer to ocean-1 is alpha.',
      'The answer to space-1 is alpha.',
      '31 DEC 2026',
      'The answer to food-1 is alpha.',
    ]);
  });

  it('mounts only the visible rows of ten years of History', async () => {
    const catalogue = createTestCatalogue(18_250, ['space']);
    const tenYears = Array.from({ length: 3650 }, (_, daysAgo) => {
      const factIds = [5, 4, 3, 2, 1].map((offset) => `space-${5 * daysAgo + offset}`);
      return createDay(addLocalDays(TODAY, -daysAgo), factIds);
    });

    await renderLibrary('History', { catalogue, data: { days: tenYears } });

    expect(getRowFactIds()).toContain('space-1');
    expect(getRowFactIds().length).toBeLessThan(30);
  });

  it('marks the matches of a search, and counts the further ones that Pro would find', async () => {
    await renderLibrary('History', { data });

    await fillForm({ 'Search what you’ve read': 'OCEAN' });

    expect(getRowFactIds()).toEqual(['ocean-1']);
    expect(within(screen.getByText(/^The answer/)).getByText('ocean')).toBeOnTheScreen();
    expect(getControl('2 more matches with Pro')).toBeOnTheScreen();
  });

  it('adds the unread matches of the catalogue for Pro', async () => {
    await renderLibrary('History', { services: await createProServices(data) });

    await fillForm({ 'Search what you’ve read': 'ocean' });

    expect(getRowFactIds().sort()).toEqual(['ocean-1', 'ocean-3', 'ocean-4']);
  });

  it('lists a read, unsaved match of a Saved search under "Other facts"', async () => {
    await renderApp({ data, url: '/library' });

    await fillForm({ 'Search saved facts': 'food' });

    // FlashList recycles rows, so after a search the tree order is not the display order.
    expect(screen.getByText('OTHER FACTS')).toBeOnTheScreen();
    expect(getRowFactIds()).toEqual(['food-1']);
  });

  it('offers to clear a search without matches', async () => {
    await renderLibrary('My facts', { data: { userFacts: [createUserFact()] } });

    await fillForm({ 'Search your facts': 'badgers' });
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressControl('Start again');
    expect(screen.getByText('A user fact about otters.')).toBeOnTheScreen();
  });

  it('opens a row’s detail with the card actions', async () => {
    await renderLibrary('Saved', { data });

    await pressControl('The answer to space-1 is alpha.');

    expect(screen).toHavePathname('/fact/space-1');
    for (const name of ['Remove from Saved', 'Share', 'Read aloud', 'More actions', 'Source']) {
      expect(getControl(name)).toBeEnabled();
    }
  });
});

describe('the editor', () => {
  const text = 'The capital of France is Paris.';
  const userFacts = [createUserFact()];

  it('creates a fact with its topic and a normalized source link', async () => {
    const { services } = await renderApp({ url: '/library' });

    await pressControls('New fact', 'Topic');
    await pressControl('Earth', 'radio');
    await fillForm({ 'Your fact': text, 'Source link': 'example.com/paris' });
    await pressControls('Save fact', `${text} Earth · Your fact`);
    await pressControl(/^Open source: Your fact/, 'link');

    expect(services.browser.openPage).toHaveBeenCalledWith('https://example.com/paris');
  });

  it('shows an edit on the fact’s detail, whose menu has Edit in place of Flag', async () => {
    await renderApp({ data: { userFacts }, url: '/fact/user-1' });

    await pressControl('More actions');
    expect(queryControl('Flag')).not.toBeOnTheScreen();
    await pressControl('Edit');
    await fillForm({ 'Your fact': text });
    await pressControl('Save fact');

    expect(screen).toHavePathname('/fact/user-1');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows each error beside its field and keeps the input', async () => {
    await renderApp({ url: '/editor' });

    await fillForm({ 'Your fact': 'Too short', 'Source link': 'ftp://example.com' });
    await pressControl('Save fact');

    expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
    expect(screen.getByHintText(/^Write at least 10/)).toHaveDisplayValue('Too short');
    expect(screen.getByHintText(/^“ftp:” links/)).toHaveDisplayValue('ftp://example.com');
  });

  it('scenario equal choices: a distractor equal to the answer is refused, naming the field', async () => {
    const { services } = await renderApp({ url: '/editor' });

    await fillForm({
      'Your fact': text,
      Question: 'What is the capital of France?',
      Answer: 'Paris',
      'Wrong choice 1': 'Lyon',
      'Wrong choice 2': ' paris ',
      'Wrong choice 3': 'Nice',
    });
    await pressControl('Save fact');

    expect(screen.getByHintText('This is the same as the answer.')).toHaveAccessibleName(
      'Wrong choice 2',
    );
    expect(services.screenReader.announce).toHaveBeenLastCalledWith(
      'Wrong choice 2: This is the same as the answer.',
    );
  });

  it('scenario double tap: Save creates one fact and closes one screen', async () => {
    await renderApp({ url: '/library' });
    await pressControl('New fact');
    await fillForm({ 'Your fact': text });

    await pressTwice(getControl('Save fact'));

    expect(screen).toHavePathname('/library');
    expect(getTexts(text)).toHaveLength(1);
  });

  it('asks before it discards changes', async () => {
    await renderApp({ url: '/library' });
    await pressControl('New fact');
    await fillForm({ 'Your fact': text });

    await pressControls('Close', 'Keep editing');
    expect(screen.getByLabelText('Your fact')).toHaveDisplayValue(text);

    await pressControls('Close', 'Discard');
    expect(screen.getByText('Know a good one?')).toBeOnTheScreen();
  });

  it('closes without a confirmation dialog when nothing has changed', async () => {
    await renderApp({ data: { userFacts }, url: '/editor?factId=user-1' });

    await pressControl('Close');

    expect(screen).toHavePathname('/');
  });

  it('deletes a fact from today’s set and from Saved, after confirmation', async () => {
    const days = [createDay(TODAY, ['user-1', 'space-1'], { readCount: 0 })];
    const data = { userFacts, days, saved: [createSaved('user-1')] };
    await renderApp({ data });

    await pressControls('More actions', 'Edit', 'Delete fact', 'Delete');
    expect(getCardFactId()).toBe('space-1');
    expect(screen.getByLabelText('Fact 1 of 1')).toBeOnTheScreen();

    await pressControl('Library', TAB_ROLE);
    expect(screen.getByText('Keep the good ones')).toBeOnTheScreen();
  });

  it('closes after a deletion when a deep link opened it at launch', async () => {
    await renderApp({ data: { userFacts }, url: '/editor?factId=user-1' });

    await pressControls('Delete fact', 'Delete');

    expect(screen).toHavePathname('/');
  });
});
