import { act, fireEvent, screen } from '@testing-library/react-native';

import { serializeBackup } from '../src/domain/backup';
import { createUserData } from './factories';
import { advanceTimersAndRender, pressControl, queryControl, runAndSettle } from './renderApp';

/** The text of a fact from `createFact`. */
const FACT_TEXT_PATTERN = /^The answer to (\S+) is alpha\.$/;
/** The label of a list row: the fact's text, then its caption. */
const ROW_LABEL_PATTERN = /^The answer to (\S+) is alpha\. /;
const QUESTION_PATTERN = /^What is the answer to (\S+)\?$/;

export const DOUBLE_TAP_INTERVAL_MS = 100;

export function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** The visible texts that match `pattern`, in reading order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map(getTextContent);
}

function getDisplayedId(pattern) {
  return pattern.exec(getTextContent(screen.getByText(pattern)))[1];
}

export const getCardFactId = () => getDisplayedId(FACT_TEXT_PATTERN);
export const getQuestionFactId = () => getDisplayedId(QUESTION_PATTERN);

export function getRowFactIds() {
  return screen
    .queryAllByLabelText(ROW_LABEL_PATTERN)
    .map((row) => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)[1]);
}

export async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

/** Presses twice with no render in between, as when the JavaScript thread is busy. */
export async function pressTwice(firstControl, secondControl = firstControl) {
  await act(async () => {
    fireEvent.press(firstControl);
    await jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS);
    fireEvent.press(secondControl);
  });
  await advanceTimersAndRender();
}

export function fillForm(textByLabel) {
  return runAndSettle(() => {
    for (const [label, text] of Object.entries(textByLabel)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
  });
}

export function openReminderStep() {
  return pressControls('Get started', 'Continue with 16 topics', 'Continue');
}

/** Reads the cards of Today or of the topic reader to the end, and returns their fact ids. */
export async function readDisplayedCards() {
  const factIds = [getCardFactId()];
  while (queryControl('Next')) {
    await pressControl('Next');
    factIds.push(getCardFactId());
  }
  await pressControl('Finish');
  return factIds;
}

/** Answers the current question, continues, and returns its fact id. */
export async function answerQuestion({ isCorrect }) {
  const factId = getQuestionFactId();
  await pressControls(isCorrect ? 'Alpha' : 'Bravo', 'Continue');
  return factId;
}

/** `data` is as `createUserData` takes it. The export date is 9 January 2027. */
export function createBackupText(data) {
  return serializeBackup(createUserData(data), new Date('2027-01-09T12:00:00Z'));
}

export function pickBackupFile({ files }, text, byteCount = text.length) {
  files.pickFile.mockResolvedValueOnce({ byteCount, readText: async () => text });
  return pressControl('Restore a backup');
}
