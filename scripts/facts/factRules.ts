import type { Fact } from '../../src/domain/fact';
import type { LocalDate } from '../../src/domain/localDate';
import { countCodePoints } from '../../src/domain/text';
import { MAX_LENGTHS } from '../../src/domain/userFact';
import { createViolation, type Violation } from '../shared/violation';
import { containsWholeWords, normalizeText } from '../shared/words';

const FORBIDDEN_TEXT_PATTERN = /!|\bdid you know\b/i;
const MAX_CHOICE_LENGTH = 40;
const MAX_PUBLISHER_LENGTH = 40;
const MIN_EVIDENCE_TERM_COUNT = 2;
const MAX_EVIDENCE_TERM_COUNT = 4;
const MAX_EVIDENCE_WORD_COUNT = 4;

type ReportViolation = (field: keyof Fact, message: string) => void;

function checkLengths(fact: Fact, report: ReportViolation): void {
  function checkLength(field: keyof Fact, value: string, maxLength: number): void {
    const length = countCodePoints(value);
    if (length > maxLength) {
      report(field, `Expected at most ${maxLength} characters, received ${length}: "${value}"`);
    }
  }
  checkLength('publisher', fact.publisher, MAX_PUBLISHER_LENGTH);
  checkLength('question', fact.question, MAX_LENGTHS.question);
  checkLength('answer', fact.answer, MAX_CHOICE_LENGTH);
  for (const distractor of fact.distractors) {
    checkLength('distractors', distractor, MAX_CHOICE_LENGTH);
  }
}

function checkText({ text }: Fact, report: ReportViolation): void {
  const match = FORBIDDEN_TEXT_PATTERN.exec(text);
  if (match) report('text', `Expected no "${match[0]}"`);
}

function checkQuestion({ text, question, answer }: Fact, report: ReportViolation): void {
  if (!question.endsWith('?')) report('question', 'Expected "?" as the last character');
  if (containsWholeWords(question, answer)) report('answer', `"${answer}" occurs in question`);
  if (!containsWholeWords(text, answer)) {
    report('answer', `"${answer}" does not occur in text as whole words`);
  }
}

function checkDistractors({ text, answer, distractors }: Fact, report: ReportViolation): void {
  const previousChoices = new Set([normalizeText(answer)]);
  for (const distractor of distractors) {
    const choice = normalizeText(distractor);
    if (previousChoices.has(choice)) {
      report('distractors', `"${distractor}" duplicates another choice`);
    } else if (containsWholeWords(text, distractor)) {
      report('distractors', `"${distractor}" occurs in text`);
    }
    previousChoices.add(choice);
  }
}

function checkEvidenceTerms({ evidenceTerms }: Fact, report: ReportViolation): void {
  const termCount = evidenceTerms.length;
  if (termCount < MIN_EVIDENCE_TERM_COUNT || termCount > MAX_EVIDENCE_TERM_COUNT) {
    const range = `${MIN_EVIDENCE_TERM_COUNT} to ${MAX_EVIDENCE_TERM_COUNT}`;
    report('evidenceTerms', `Expected ${range} terms, received ${termCount}`);
  }
  if (new Set(evidenceTerms.map(normalizeText)).size < termCount) {
    report('evidenceTerms', 'Expected distinct terms');
  }
  for (const term of evidenceTerms) {
    if (term.split(/\s+/).length > MAX_EVIDENCE_WORD_COUNT) {
      report('evidenceTerms', `Expected at most ${MAX_EVIDENCE_WORD_COUNT} words in "${term}"`);
    }
  }
}

/** The rules that an active fact meets in addition to the schema. */
export function checkActiveFact(fact: Fact, today: LocalDate): Violation[] {
  const violations: Violation[] = [];
  function report(field: keyof Fact, message: string): void {
    violations.push(createViolation(fact, field, message));
  }
  checkLengths(fact, report);
  checkText(fact, report);
  checkQuestion(fact, report);
  checkDistractors(fact, report);
  checkEvidenceTerms(fact, report);
  if (fact.checkedAt > today) {
    report('checkedAt', `Expected ${today} or earlier, received ${fact.checkedAt}`);
  }
  return violations;
}
