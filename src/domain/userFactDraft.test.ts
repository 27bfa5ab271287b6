import * as v from 'valibot';

import { createUserFact } from '../../test/factories';
import { userFactSchema } from './userFact';
import { createDraft, getDraftContent, isAnswerInText, validateDraft } from './userFactDraft';

const TEXT_DRAFT = { ...createDraft(), text: 'Paris is the capital of France.' };
const QUIZ_DRAFT = {
  ...TEXT_DRAFT,
  question: 'What is the capital of France?',
  answer: 'Paris',
  distractor1: 'Lyon',
  distractor2: 'Nice',
  distractor3: 'Lille',
};
const QUIZ_FIELDS = ['question', 'answer', 'distractor1', 'distractor2', 'distractor3'];

describe('text', () => {
  it.each([
    ['10 characters', 'a'.repeat(10)],
    ['280 characters', 'a'.repeat(280)],
    ['280 characters inside pasted whitespace', `\u00a0 ${'a'.repeat(280)}\r\n`],
    ['280 surrogate pairs', '🐙'.repeat(280)],
    ['several lines', 'First line\nSecond line'],
  ])('accepts %s', (_, text) => {
    expect(validateDraft({ ...TEXT_DRAFT, text })).toEqual({});
  });

  it.each([
    ['only whitespace', ' \n'.repeat(10), { code: 'tooShort', limit: 10 }],
    ['9 characters and a space', `${'a'.repeat(9)} `, { code: 'tooShort', limit: 10 }],
    ['9 surrogate pairs', '🐙'.repeat(9), { code: 'tooShort', limit: 10 }],
    ['281 characters', 'a'.repeat(281), { code: 'tooLong', limit: 280 }],
  ])('rejects %s', (_, text, expectedError) => {
    expect(validateDraft({ ...TEXT_DRAFT, text })).toEqual({ text: expectedError });
  });
});

describe('source URL', () => {
  it.each([
    ['a capitalized scheme', 'Https://example.com/moon'],
    ['no scheme', 'example.com/moon'],
    ['a space from autocomplete', 'example.com/moon '],
    ['a pasted line break', '\thttps://example.com/moon\r\n'],
    ['a pasted direction mark', '\u200ehttps://example.com/moon'],
    ['a pasted zero-width space', 'https://example.com/moon\u200b'],
  ])('accepts and normalizes a URL with %s', (_, sourceUrl) => {
    const draft = { ...TEXT_DRAFT, sourceUrl };

    expect(validateDraft(draft)).toEqual({});
    expect(getDraftContent(draft, 'space').sourceUrl).toBe('https://example.com/moon');
  });

  it.each([
    ['ftp://example.com', 'ftp'],
    ['mailto:editor@example.com', 'mailto'],
    [' JavaScript:void(0)', 'javascript'],
    ['file:///notes.txt', 'file'],
    ['htps://example.com', 'htps'],
  ])('rejects %j and names the scheme %s', (sourceUrl, scheme) => {
    const errors = validateDraft({ ...TEXT_DRAFT, sourceUrl });

    expect(errors).toEqual({ sourceUrl: { code: 'unsupportedScheme', scheme } });
  });

  it.each([
    'Wikipedia',
    'https://',
    'https//example.com',
    'https://https://example.com',
    'example. com',
    'editor@example.com',
    'Moon facts https://example.com',
    'NASA: Moon facts',
    'www,example.com',
    'https://example.com,',
    '(example.com)',
    'p.12',
  ])('rejects %j as invalid', (sourceUrl) => {
    const errors = validateDraft({ ...TEXT_DRAFT, sourceUrl });

    expect(errors).toEqual({ sourceUrl: { code: 'invalidUrl' } });
  });
});

describe('quiz fields', () => {
  it.each(QUIZ_FIELDS)('requires %s if the others are filled', (field) => {
    expect(validateDraft({ ...QUIZ_DRAFT, [field]: ' ' })).toEqual({
      [field]: { code: 'required' },
    });
  });

  it.each(QUIZ_FIELDS)('requires the others if only %s is filled', (field) => {
    const errors = validateDraft({ ...TEXT_DRAFT, [field]: 'Paris' });

    expect(QUIZ_FIELDS.filter((name) => errors[name]?.code !== 'required')).toEqual([field]);
  });

  it.each([
    ['Paris', ' paris '],
    ['New York', 'new\u00a0 york'],
    ['Earth’s core', "Earth's core"],
    ['Café', 'CAFE\u0301'],
    ['İzmir', 'izmir'],
  ])('scenario equal choices: with the answer %j, rejects %j', (answer, distractor2) => {
    const errors = validateDraft({ ...QUIZ_DRAFT, answer, distractor2 });

    expect(errors).toEqual({ distractor2: { code: 'equalsAnswer' } });
  });

  it('scenario equal choices: rejects the second of two equal distractors', () => {
    const errors = validateDraft({ ...QUIZ_DRAFT, distractor3: 'LYON ' });

    expect(errors).toEqual({ distractor3: { code: 'equalsDistractor' } });
  });

  it.each([
    ['Résumé', 'Resume'],
    ['10²', '102'],
    ['C', 'C++'],
  ])('accepts %s and %s as distinct choices', (answer, distractor1) => {
    expect(validateDraft({ ...QUIZ_DRAFT, answer, distractor1 })).toEqual({});
  });

  it('accepts an answer that is not in the text', () => {
    expect(validateDraft({ ...QUIZ_DRAFT, answer: 'The City of Light' })).toEqual({});
  });

  it.each([
    [true, ' PARIS '],
    [true, ''],
    [false, 'The City of Light'],
  ])('isAnswerInText returns %s for %j', (expected, answer) => {
    expect(isAnswerInText({ ...QUIZ_DRAFT, answer })).toBe(expected);
  });
});

describe.each([
  ['text', 280],
  ['sourceTitle', 120],
  ['sourceUrl', 2000],
  ['question', 140],
  ['answer', 60],
  ['distractor3', 60],
])('length limit of %s', (field, limit) => {
  // A URL is valid in every field. Its prefix has 20 code points.
  const createLongDraft = (length) => ({
    ...QUIZ_DRAFT,
    [field]: `https://example.com/${'🐙'.repeat(length - 20)}`,
  });

  it(`accepts ${limit} code points in the editor and in storage`, () => {
    const draft = createLongDraft(limit);

    expect(validateDraft(draft)).toEqual({});
    expect(v.is(userFactSchema, createUserFact(getDraftContent(draft, 'space')))).toBe(true);
  });

  it(`rejects ${limit + 1} code points`, () => {
    expect(validateDraft(createLongDraft(limit + 1))[field]).toEqual({ code: 'tooLong', limit });
  });
});

describe('getDraftContent', () => {
  it('trims the text and omits blank optional fields', () => {
    const draft = { ...createDraft(), text: ' Ice floats.\n', sourceUrl: ' ', question: '\t' };

    expect(getDraftContent(draft, 'earth')).toStrictEqual({
      topicId: 'earth',
      text: 'Ice floats.',
    });
  });

  it('round-trips every field through createDraft', () => {
    const draft = { ...QUIZ_DRAFT, sourceTitle: 'Atlas', sourceUrl: 'https://example.com' };

    expect(createDraft(createUserFact(getDraftContent(draft, 'earth')))).toEqual(draft);
  });
});
