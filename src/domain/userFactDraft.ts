import { getUrlScheme, isWebUrl, normalizeUrl } from './sourceUrl';
import { cleanInput, countCodePoints, foldText } from './text';
import type { TopicId } from './topics';
import { MAX_LENGTHS, MIN_TEXT_LENGTH, type UserFact, type UserFactContent } from './userFact';

export const DISTRACTOR_FIELDS = ['distractor1', 'distractor2', 'distractor3'] as const;
const CHOICE_FIELDS = ['answer', ...DISTRACTOR_FIELDS] as const;
const QUIZ_FIELDS = ['question', ...CHOICE_FIELDS] as const;
/** In the editor's order. */
export const DRAFT_FIELDS = ['text', 'sourceTitle', 'sourceUrl', ...QUIZ_FIELDS] as const;

type ChoiceField = (typeof CHOICE_FIELDS)[number];
export type DraftField = (typeof DRAFT_FIELDS)[number];

/** The editor's text fields, as typed. */
export type UserFactDraft = Readonly<Record<DraftField, string>>;

type DraftError =
  | { readonly code: 'tooShort' | 'tooLong'; readonly limit: number }
  | { readonly code: 'unsupportedScheme'; readonly scheme: string }
  | { readonly code: 'invalidUrl' | 'required' | 'equalsAnswer' | 'equalsDistractor' };

type DraftErrors = Readonly<Record<DraftField, DraftError | undefined>>;

export function createDraft(fact?: UserFact): UserFactDraft {
  return {
    text: fact?.text ?? '',
    sourceTitle: fact?.sourceTitle ?? '',
    sourceUrl: fact?.sourceUrl ?? '',
    question: fact?.question ?? '',
    answer: fact?.answer ?? '',
    distractor1: fact?.distractors?.[0] ?? '',
    distractor2: fact?.distractors?.[1] ?? '',
    distractor3: fact?.distractors?.[2] ?? '',
  };
}

function trimDraft(draft: UserFactDraft): UserFactDraft {
  const entries = DRAFT_FIELDS.map((field) => [field, cleanInput(draft[field])]);
  return Object.fromEntries(entries) as UserFactDraft;
}

function validateLength(
  text: string,
  minLength: number,
  maxLength: number,
): DraftError | undefined {
  const length = countCodePoints(text);
  if (length < minLength) return { code: 'tooShort', limit: minLength };
  if (length > maxLength) return { code: 'tooLong', limit: maxLength };
  return undefined;
}

function validateUrl(input: string): DraftError | undefined {
  if (input === '') return undefined;
  const scheme = getUrlScheme(input) ?? 'https';
  if (scheme !== 'http' && scheme !== 'https') return { code: 'unsupportedScheme', scheme };
  const url = normalizeUrl(input);
  return isWebUrl(url) ? validateLength(url, 0, MAX_LENGTHS.sourceUrl) : { code: 'invalidUrl' };
}

/** The quiz fields are optional as a group: all are empty, or all are filled. */
function validateQuizField(
  draft: UserFactDraft,
  field: DraftField,
  maxLength: number,
): DraftError | undefined {
  if (draft[field] !== '') return validateLength(draft[field], 0, maxLength);
  return QUIZ_FIELDS.some((quizField) => draft[quizField]) ? { code: 'required' } : undefined;
}

/** Accents are kept, because a question may ask for a spelling. */
function normalizeChoice(choice: string): string {
  return choice.normalize('NFC').replace(/İ/g, 'i').toLowerCase().replace(/’/g, "'");
}

function validateChoice(draft: UserFactDraft, field: ChoiceField): DraftError | undefined {
  const choice = normalizeChoice(draft[field]);
  const firstEqualField = CHOICE_FIELDS.find((other) => normalizeChoice(draft[other]) === choice);
  if (choice !== '' && firstEqualField !== field) {
    return { code: firstEqualField === 'answer' ? 'equalsAnswer' : 'equalsDistractor' };
  }
  return validateQuizField(draft, field, MAX_LENGTHS.choice);
}

export function validateDraft(input: UserFactDraft): DraftErrors {
  const draft = trimDraft(input);
  return {
    text: validateLength(draft.text, MIN_TEXT_LENGTH, MAX_LENGTHS.text),
    sourceTitle: validateLength(draft.sourceTitle, 0, MAX_LENGTHS.sourceTitle),
    sourceUrl: validateUrl(draft.sourceUrl),
    question: validateQuizField(draft, 'question', MAX_LENGTHS.question),
    answer: validateChoice(draft, 'answer'),
    distractor1: validateChoice(draft, 'distractor1'),
    distractor2: validateChoice(draft, 'distractor2'),
    distractor3: validateChoice(draft, 'distractor3'),
  };
}

/** Converts a draft that passed `validateDraft`. */
export function getDraftContent(input: UserFactDraft, topicId: TopicId): UserFactContent {
  const draft = trimDraft(input);
  return {
    topicId,
    text: draft.text,
    ...(draft.sourceTitle && { sourceTitle: draft.sourceTitle }),
    ...(draft.sourceUrl && { sourceUrl: normalizeUrl(draft.sourceUrl) }),
    ...(draft.question && {
      question: draft.question,
      answer: draft.answer,
      distractors: DISTRACTOR_FIELDS.map((field) => draft[field]),
    }),
  };
}

export function isAnswerInText(draft: UserFactDraft): boolean {
  return foldText(cleanInput(draft.text)).includes(foldText(cleanInput(draft.answer)));
}
