import * as v from 'valibot';

import { timestampSchema } from './localDate';
import { isWebUrl } from './sourceUrl';
import { createTextSchema } from './text';
import { topicIdSchema } from './topics';

/** Lengths are in code points. */
export const MIN_TEXT_LENGTH = 10;
export const MAX_LENGTHS = {
  text: 280,
  sourceTitle: 120,
  sourceUrl: 2000,
  question: 140,
  choice: 60,
} as const;

const choiceSchema = createTextSchema(MAX_LENGTHS.choice);

export const userFactSchema = v.pipe(
  v.object({
    id: v.string(),
    topicId: topicIdSchema,
    text: v.pipe(createTextSchema(MAX_LENGTHS.text), v.nonEmpty()),
    sourceTitle: v.optional(createTextSchema(MAX_LENGTHS.sourceTitle)),
    sourceUrl: v.optional(v.pipe(createTextSchema(MAX_LENGTHS.sourceUrl), v.check(isWebUrl))),
    question: v.optional(createTextSchema(MAX_LENGTHS.question)),
    answer: v.optional(choiceSchema),
    distractors: v.optional(v.pipe(v.array(choiceSchema), v.length(3), v.readonly())),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(
    ({ question, answer, distractors }) => question === undefined || Boolean(answer && distractors),
    'Expected answer and distractors together with question',
  ),
);

export type UserFact = Readonly<v.InferOutput<typeof userFactSchema>>;
export type UserFactContent = Omit<UserFact, 'id' | 'createdAt' | 'updatedAt'>;
