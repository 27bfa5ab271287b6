import { screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';

/** The text of a fact from `createFact`. */
const FACT_TEXT_PATTERN = /^The answer to (\S+) is alpha\.$/;
const QUESTION_PATTERN = /^What is the answer to (\S+)\?$/;

function getDisplayedId(pattern) {
  return pattern.exec(screen.getByText(pattern).props.children)[1];
}

export const getCardFactId = () => getDisplayedId(FACT_TEXT_PATTERN);
export const getQuestionFactId = () => getDisplayedId(QUESTION_PATTERN);

export async function completeOnboardingSteps() {
  for (const name of ['Get started', 'Continue with 16 topics', 'Continue', 'Skip'])
    await pressControl(name);
}

/** Reads today's cards to the end, and returns their fact ids. */
export async function readDailySet() {
  const factIds = [getCardFactId()];
  while (screen.queryByRole('button', { name: 'Next' })) {
    await pressControl('Next');
    factIds.push(getCardFactId());
  }
  await pressControl('Finish');
  return factIds;
}

/** Answers the current question, continues, and returns its fact id. */
export async function answerQuestion({ isCorrect }) {
  const factId = getQuestionFactId();
  await pressControl(isCorrect ? 'Alpha' : 'Bravo');
  await pressControl('Continue');
  return factId;
}
