import * as v from 'valibot';

import type { Fact } from '../../src/domain/fact';
import { localDateSchema } from '../../src/domain/localDate';
import { isWebUrl } from '../../src/domain/sourceUrl';
import { createTextSchema } from '../../src/domain/text';
import type { TopicId } from '../../src/domain/topics';
import { MAX_LENGTHS } from '../../src/domain/userFact';

export const ID_PREFIXES: Readonly<Record<TopicId, string>> = {
  space: 'spc',
  animals: 'ani',
  body: 'bod',
  history: 'his',
  science: 'sci',
  earth: 'ear',
  ocean: 'ocn',
  food: 'foo',
  language: 'lan',
  mind: 'mnd',
  technology: 'tec',
  art: 'art',
  sport: 'spo',
  money: 'mon',
  laws: 'law',
  records: 'rec',
};

const trimmedStringSchema = v.pipe(
  v.string(),
  v.nonEmpty('Expected a non-empty string'),
  v.check((text) => text === text.trim(), 'Expected no leading or trailing whitespace'),
);

/** The rules for every record in the pack of `topicId`, retired or not. */
export function createFactSchema(topicId: TopicId): v.GenericSchema<unknown, Fact> {
  const idPrefix = ID_PREFIXES[topicId];
  return v.strictObject({
    id: v.pipe(
      v.string(),
      v.regex(new RegExp(`^${idPrefix}-\\d{4}$`), `Expected "${idPrefix}-" and 4 digits`),
    ),
    topicId: v.literal(topicId),
    text: v.pipe(trimmedStringSchema, createTextSchema(MAX_LENGTHS.text)),
    publisher: trimmedStringSchema,
    sourceTitle: trimmedStringSchema,
    sourceUrl: v.pipe(
      v.string(),
      v.check((url) => isWebUrl(url) && URL.canParse(url), 'Expected an HTTP or HTTPS URL'),
    ),
    checkedAt: localDateSchema,
    question: trimmedStringSchema,
    answer: trimmedStringSchema,
    distractors: v.pipe(v.array(trimmedStringSchema), v.length(3)),
    evidenceTerms: v.array(trimmedStringSchema),
    illustrationEmoji: trimmedStringSchema,
    packVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
    retired: v.boolean(),
  });
}
