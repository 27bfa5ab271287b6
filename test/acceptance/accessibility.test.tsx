import { screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { ICONS } from '../../src/components/icons';
import { createCatalogue } from '../../src/domain/fact';
import arabic from '../../src/i18n/locales/ar.json';
import german from '../../src/i18n/locales/de.json';
import { createDay, createFact, createSaved, TODAY } from '../factories';
import { getControl, pressControl, renderApp } from '../renderApp';
import { answerQuestion, getTextContent, pressControls, readDisplayedCards } from '../userFlows';

function getAncestors(element) {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : [];
}

/** Launches the app with `fact` as today's only card. */
function renderCard(fact, locale, window = {}) {
  const data = { settings: { locale }, days: [createDay(TODAY, [fact.id], { readCount: 0 })] };
  return renderApp({ catalogue: createCatalogue([fact]), data, window });
}

describe('an English fact in the Arabic interface', () => {
  const fact = createFact({
    text: '90% of it is ice (by volume).',
    question: 'How much of it is ice?',
    answer: '90% (by volume)',
    distractors: ['10%', '50%', '-5 (none)'],
  });

  /** The writing direction of `text`, and the layout direction that it inherits. */
  function getDirections(text) {
    const element = screen.getByText(text);
    const styles = getAncestors(element).map(({ props }) => StyleSheet.flatten(props.style));
    return [
      StyleSheet.flatten(element.props.style).writingDirection,
      styles.find((style) => style?.direction).direction,
    ];
  }

  it('scenario mixed direction: the card and the share image are left to right', async () => {
    await renderCard(fact, 'ar');
    expect(getDirections(arabic.fact.finish)).toEqual(['rtl', 'rtl']);
    expect(getDirections(fact.text)).toEqual(['ltr', 'ltr']);

    await pressControl(arabic.fact.share);

    expect(getDirections(arabic.share.title)).toEqual(['rtl', 'rtl']);
    expect(getDirections(fact.text)).toEqual(['ltr', 'ltr']);
  });

  it('scenario mixed direction: the question and the choices are left to right', async () => {
    await renderCard(fact, 'ar');

    await pressControls(arabic.fact.finish, arabic.today.quizButtons.available);

    const texts = [fact.question, fact.answer, ...fact.distractors];
    expect(texts.map(getDirections)).toEqual(Array(5).fill(['ltr', 'ltr']));
  });

  it('is read aloud by an English voice', async () => {
    const { services } = await renderCard(fact, 'ar');

    await pressControl(arabic.fact.readAloud);

    expect(services.speech.speak).toHaveBeenCalledWith(expect.any(String), {
      language: 'en',
      rate: 1,
    });
  });
});

// Jest has no layout engine, so these tests check the properties that prevent clipping.
describe('German at 320 points wide and 200% text', () => {
  const window = { width: 320, height: 568, fontScale: 2 };
  const fact = createFact({ text: `${'Long text '.repeat(27)}is alpha!!` });

  function expectTextToScaleAndScroll(text) {
    const element = screen.getByText(text);
    expect(element.props.allowFontScaling).toBe(true);
    expect(element.props.maxFontSizeMultiplier).toBe(2);
    expect(element.props.numberOfLines).toBeUndefined();
    expect(getAncestors(element).some(({ type }) => type === ScrollView)).toBe(true);
  }

  it('scenario large text: a 280-character card scrolls in full and keeps every action', async () => {
    await renderCard(fact, 'de', window);

    expectTextToScaleAndScroll(fact.text);
    expect(getControl('Example Press', 'link')).toBeEnabled();
    for (const key of ['save', 'share', 'readAloud', 'finish']) {
      expect(getControl(german.fact[key])).toBeEnabled();
    }

    await pressControl(german.fact.moreActions);
    for (const key of ['reduce', 'hideTopic', 'copy', 'flag']) {
      expectTextToScaleAndScroll(german.menu[key]);
    }
  });

  it('scenario large text: the question, the choices and the feedback scroll in full', async () => {
    await renderCard(fact, 'de', window);

    await pressControls(german.fact.finish, german.today.quizButtons.available, 'Bravo');

    [fact.question, ...fact.distractors, fact.text].forEach(expectTextToScaleAndScroll);
    expect(getControl(german.common.continue)).toBeEnabled();
  });
});

describe('with a screen reader', () => {
  const days = [createDay(TODAY, ['space-1', 'ocean-1'], { readCount: 0 })];

  /** The text of each view that handles a press and lacks a role or a label. */
  function findUnlabelledControls() {
    const isPressable = ({ type, props }) => typeof type === 'string' && props.onClick;
    const controls = screen.UNSAFE_root.findAll(isPressable).filter(
      (control) => !control.props['aria-hidden'],
    );
    expect(controls.length).toBeGreaterThan(0);
    return controls
      .filter(({ props }) => !props.role || !props.accessibilityLabel)
      .map(getTextContent);
  }

  it('scenario screen reader: every control of a day and a quiz has a role and a label', async () => {
    await renderApp({ data: { days } });

    for (const name of [
      'More actions',
      'Close',
      'Next',
      'Finish',
      'Start the quiz',
      'Alpha',
      'Continue',
      'Bravo',
      'Continue',
    ]) {
      await pressControl(name);
      expect(findUnlabelledControls()).toEqual([]);
    }
  });

  it.each(['/explore', '/library', '/settings'])(
    'scenario screen reader: every control of %s has a role and a label',
    async (url) => {
      await renderApp({ data: { saved: [createSaved('space-1')] }, url });

      expect(findUnlabelledControls()).toEqual([]);
    },
  );

  it('scenario screen reader: focus moves to each new card, question and result', async () => {
    const { services } = await renderApp({ data: { days } });

    await readDisplayedCards();
    await pressControl('Start the quiz');
    await answerQuestion({ isCorrect: true });
    await answerQuestion({ isCorrect: true });

    expect(services.screenReader.focus.mock.calls.map(([text]) => text.props.children)).toEqual([
      'The answer to space-1 is alpha.',
      'The answer to ocean-1 is alpha.',
      'Done for today',
      'What is the answer to space-1?',
      'What is the answer to ocean-1?',
      'Perfect recall',
    ]);
  });

  it('scenario screen reader: each result and the score are announced', async () => {
    const data = { days: [createDay(TODAY, ['space-1', 'ocean-1'])] };
    const { services } = await renderApp({ data, url: '/quiz' });

    await answerQuestion({ isCorrect: true });
    await answerQuestion({ isCorrect: false });

    expect(services.screenReader.announce.mock.calls.flat()).toEqual([
      'That’s right. Correct answer: Alpha',
      'Not quite. You’ll see it again tomorrow. Correct answer: Alpha',
      '1 of 2 correct',
    ]);
  });
});

describe('without colour', () => {
  const data = { days: [createDay(TODAY, ['space-1', 'ocean-1'])] };

  function getIconNames(element) {
    return Object.keys(ICONS).filter((name) => within(element).UNSAFE_queryByType(ICONS[name]));
  }

  it('scenario colour alone: icons and words mark the correct and the wrong choice', async () => {
    await renderApp({ data, url: '/quiz' });

    await pressControl('Bravo');

    expect(getIconNames(getControl('Correct answer: Alpha'))).toEqual(['check']);
    expect(getIconNames(getControl('Wrong answer: Bravo'))).toEqual(['close']);
    expect(getIconNames(getControl('Charlie'))).toEqual([]);
    expect(screen.getByText(/^Not quite/)).toBeOnTheScreen();
  });

  it('scenario colour alone: the results mark each answer with its own icon', async () => {
    await renderApp({ data, url: '/quiz' });

    await answerQuestion({ isCorrect: true });
    await answerQuestion({ isCorrect: false });

    expect(getIconNames(screen.getByLabelText('Answered correctly'))).toEqual(['circleCheck']);
    expect(getIconNames(screen.getByLabelText('Missed'))).toEqual(['circleX']);
  });
});
