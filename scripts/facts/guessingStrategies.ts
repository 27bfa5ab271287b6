import type { Catalogue, Fact } from '../../src/domain/fact';
import { countCodePoints } from '../../src/domain/text';
import { TOPIC_IDS } from '../../src/domain/topics';
import {
  ALL_PACKS_FILE_NAME,
  formatPercentage,
  getPackFileName,
  type Violation,
} from '../shared/violation';

const MAX_STRATEGY_SCORE = 0.35;
/** Absorbs the floating-point error of summing thirds. */
const SCORE_TOLERANCE = 1e-9;
const NUMBER_PATTERN = /\d[\d,]*(?:\.\d+)?/;
const MULTIPLIERS = { thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 };

interface Ranking {
  /** In descending order of `getValue`. */
  readonly rankNames: readonly string[];
  getValue(choice: string): number;
}

const LENGTH_RANKING: Ranking = {
  rankNames: ['longest', 'second longest', 'third longest', 'shortest'],
  getValue: countCodePoints,
};

const VALUE_RANKING: Ranking = {
  rankNames: ['largest', 'second largest', 'third largest', 'smallest'],
  getValue: parseNumericValue,
};

/** The first number in `choice`, scaled by a word such as "million". */
export function parseNumericValue(choice: string): number {
  let value = Number(NUMBER_PATTERN.exec(choice)?.[0].replaceAll(',', ''));
  for (const [word, multiplier] of Object.entries(MULTIPLIERS)) {
    if (choice.toLowerCase().includes(word)) value *= multiplier;
  }
  return value;
}

function containsDigit(choice: string): boolean {
  return /\d/.test(choice);
}

/** The probability that the choice at `rankIndex` is the answer, with ties broken at random. */
function getRankProbability(fact: Fact, ranking: Ranking, rankIndex: number): number {
  const answerValue = ranking.getValue(fact.answer);
  const distractorValues = fact.distractors.map(ranking.getValue);
  const greaterCount = distractorValues.filter((value) => value > answerValue).length;
  const tieCount = distractorValues.filter((value) => value === answerValue).length;
  const isAnswerRank = rankIndex >= greaterCount && rankIndex <= greaterCount + tieCount;
  return isAnswerRank ? 1 / (tieCount + 1) : 0;
}

function checkRanking(facts: readonly Fact[], ranking: Ranking, fileName: string): Violation[] {
  if (facts.length === 0) return [];
  return ranking.rankNames.flatMap((rankName, rankIndex) => {
    const probabilities = facts.map((fact) => getRankProbability(fact, ranking, rankIndex));
    const score = probabilities.reduce((sum, probability) => sum + probability) / facts.length;
    if (score <= MAX_STRATEGY_SCORE + SCORE_TOLERANCE) return [];
    const message =
      `Always selecting the ${rankName} choice scores ${formatPercentage(score)} over ` +
      `${facts.length} questions, expected at most ${formatPercentage(MAX_STRATEGY_SCORE)}`;
    return [{ fileName, field: 'distractors', message }];
  });
}

function checkNumericAnswers(facts: readonly Fact[], fileName: string): Violation[] {
  const answerCount = facts.filter((fact) => containsDigit(fact.answer)).length;
  if (answerCount <= facts.length / 3) return [];
  const message = `${answerCount} of ${facts.length} answers contain digits, expected at most a third`;
  return [{ fileName, field: 'answer', message }];
}

export function checkGuessingStrategies(catalogue: Catalogue): Violation[] {
  const topicViolations = TOPIC_IDS.flatMap((topicId) => {
    const facts = catalogue.activeFactsByTopic[topicId];
    const fileName = getPackFileName(topicId);
    return [
      ...checkRanking(facts, LENGTH_RANKING, fileName),
      ...checkNumericAnswers(facts, fileName),
    ];
  });
  const numericFacts = catalogue.activeFacts.filter((fact) =>
    [fact.answer, ...fact.distractors].every(containsDigit),
  );
  return [...topicViolations, ...checkRanking(numericFacts, VALUE_RANKING, ALL_PACKS_FILE_NAME)];
}
