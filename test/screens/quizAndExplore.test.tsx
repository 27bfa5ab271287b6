import { screen, within } from '@testing-library/react-native';

import { createDay, createTestCatalogue, TODAY, YESTERDAY } from '../factories';
import {
  createProServices,
  getControl,
  pressControl,
  queryControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';
import {
  answerQuestion,
  fillForm,
  getCardFactId,
  getQuestionFactId,
  getRowFactIds,
  getTexts,
  pressControls,
  pressTwice,
  readDisplayedCards,
} from '../userFlows';

const CHOICE_PATTERN = /^(Alpha|Bravo|Charlie|Delta)$/;

describe('the daily quiz', () => {
  const data = { days: [createDay(TODAY, ['space-1', 'ocean-1', 'food-1'])] };

  it('confirms a correct answer, and shows the fact with the answer marked', async () => {
    await renderApp({ data, url: '/quiz' });

    await pressControl('Alpha');

    const factText = screen.getByText('The answer to space-1 is alpha.');
    expect(within(factText).getByText('alpha')).toBeOnTheScreen();
    expect(screen.getByText('That’s right.')).toBeOnTheScreen();
  });

  it('shows the correct choice after a wrong answer, and disables the choices', async () => {
    await renderApp({ data, url: '/quiz' });

    await pressControl('Bravo');

    expect(screen.getByText('Not quite. You’ll see it again tomorrow.')).toBeOnTheScreen();
    expect(getControl('Wrong answer: Bravo')).toBeSelected();
    expect(getControl('Correct answer: Alpha')).toBeDisabled();
  });

  it.each(['Alpha', 'Bravo'])(
    'scenario double tap: the choice Alpha, then %s, is graded once',
    async (secondChoice) => {
      await renderApp({ data: { days: [createDay(TODAY, ['space-1'])] }, url: '/quiz' });

      await pressTwice(getControl('Alpha'), getControl(secondChoice));
      await pressControl('Continue');

      expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen();
      expect(screen.getByText('From Wed 13 Jan')).toBeOnTheScreen();
    },
  );

  it('resumes after a restart with the same question and order of choices', async () => {
    const app = await renderApp({ data, url: '/quiz' });
    await answerQuestion({ isCorrect: false });
    const expectedChoices = getTexts(CHOICE_PATTERN);

    await restartApp(app);
    await pressControl('Continue the quiz');

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
    expect(getQuestionFactId()).toBe('ocean-1');
    expect(expectedChoices).toHaveLength(4);
    expect(getTexts(CHOICE_PATTERN)).toEqual(expectedChoices);
  });

  it('offers three more until every eligible fact has been asked once', async () => {
    const days = [createDay(YESTERDAY, ['space-2', 'ocean-2', 'food-2']), ...data.days];
    await renderApp({ data: { days }, url: '/quiz' });
    const factIds = [];

    for (const isCorrect of [true, false, true]) factIds.push(await answerQuestion({ isCorrect }));
    expect(screen.getByLabelText('2 of 3 correct')).toBeOnTheScreen();
    await pressControl('Review three more');
    for (const isCorrect of [true, true, false]) factIds.push(await answerQuestion({ isCorrect }));

    expect(new Set(factIds).size).toBe(6);
    expect(queryControl(/^Review/)).not.toBeOnTheScreen();
  });

  it('returns from the results to Today, which shows the quiz as done', async () => {
    await renderApp({ data: { days: [createDay(TODAY, ['space-1'])] }, url: '/quiz' });

    await answerQuestion({ isCorrect: true });
    await pressControl('Back to Today');

    expect(screen.getByText('Quiz done. See you tomorrow.')).toBeOnTheScreen();
  });

  it('has nothing to review before a fact is read', async () => {
    await renderApp({ url: '/quiz' });

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('Explore with Pro', () => {
  /** Of the Space facts, the first is read and the second is today's unread card. */
  async function renderProApp(url, factCount = 4) {
    const days = [
      createDay(YESTERDAY, ['space-1']),
      createDay(TODAY, ['space-2'], { readCount: 0 }),
    ];
    const catalogue = createTestCatalogue(factCount, ['space']);
    return renderApp({ services: await createProServices({ days }), catalogue, url });
  }

  it('opens a topic from its tile, and lists the facts read in it', async () => {
    await renderProApp('/explore');

    await pressControl('Space, 1 of 4 read');

    expect(getRowFactIds()).toEqual(['space-1']);
  });

  it('reads ahead to the end of a topic, without read facts or today’s cards', async () => {
    await renderProApp('/topic/space');

    await pressControl('Read ahead');
    const factIds = await readDisplayedCards();

    expect(factIds.sort()).toEqual(['space-3', 'space-4']);
    expect(screen.getByText('That’s the whole topic')).toBeOnTheScreen();
  });

  it('leaves facts that were read ahead out of the next daily set', async () => {
    const { services } = await renderProApp('/topic/space/read');

    await pressControls('Next', 'Finish', 'Done');
    await resumeApp(services, '2027-01-11T08:00');

    expect(await readDisplayedCards()).toEqual(['space-2']);
  });

  it('starts a practice quiz of ten questions with a read fact', async () => {
    await renderProApp('/topic/space', 15);

    await pressControl('Practice quiz');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
    expect(getQuestionFactId()).toBe('space-1');
  });

  it('leaves every review item unchanged by a practice quiz, also after a restart', async () => {
    const app = await renderProApp('/topic/space/practice');
    const expectedItems = [{ factId: 'space-1', box: 0, dueDate: TODAY, lastResult: 'none' }];

    for (const isCorrect of [true, false, true]) await answerQuestion({ isCorrect });
    expect(screen.getByLabelText('2 of 3 correct')).toBeOnTheScreen();
    const restartedApp = await restartApp(app);

    expect([...app.store.getState().reviewItems.values()]).toEqual(expectedItems);
    expect([...restartedApp.store.getState().reviewItems.values()]).toEqual(expectedItems);
  });

  it('leaves facts that a practice quiz showed out of the next daily set', async () => {
    const { services } = await renderProApp('/topic/space/practice', 3);

    for (const isCorrect of [true, false]) await answerQuestion({ isCorrect });
    await pressControl('Done');
    await resumeApp(services, '2027-01-11T08:00');

    expect(await readDisplayedCards()).toEqual(['space-2']);
  });

  it('searches the whole catalogue except today’s unread cards', async () => {
    await renderProApp('/search');

    await fillForm({ 'Search every fact': 'alpha' });

    expect(screen.getByLabelText('3 matches')).toBeOnTheScreen();
    expect(getRowFactIds()).toEqual(['space-1', 'space-3', 'space-4']);
  });

  it('marks a search result as read when it is opened, and not when it is listed', async () => {
    const app = await renderProApp('/search?query=alpha');

    await pressControl('The answer to space-4 is alpha.');
    expect(getCardFactId()).toBe('space-4');
    await restartApp(app, { url: '/topic/space' });

    expect(getRowFactIds()).toEqual(['space-1', 'space-4']);
  });
});
