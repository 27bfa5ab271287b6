import { INTERFACE_EMOJI, TOPIC_EMOJI } from '../../src/catalogue/interfaceEmoji';
import { createPackFact, createPackFacts } from '../shared/testFixtures';
import { checkIllustrations, renderIllustrationIndex } from './illustrations';

it.each(['🐙', '☀️', '🧑‍🚀'])('accepts %s', (illustrationEmoji) => {
  expect(checkIllustrations([createPackFact({ illustrationEmoji })])).toEqual([]);
});

it.each([
  ['🐙🐙', 'No illustration'],
  ['🇫🇷', 'no flag or skin tone'],
  ['👍🏽', 'no flag or skin tone'],
])('reports %s', (illustrationEmoji, expectedMessage) => {
  expect(checkIllustrations([createPackFact({ illustrationEmoji })])).toMatchObject([
    {
      factId: 'spc-0001',
      field: 'illustrationEmoji',
      message: expect.stringContaining(expectedMessage),
    },
  ]);
});

it.each([
  [450, false],
  [451, true],
])('applies the limit to %d illustrations', (illustrationCount, isOverLimit) => {
  const interfaceEmoji = new Set([
    ...Object.values(TOPIC_EMOJI),
    ...Object.values(INTERFACE_EMOJI),
  ]);
  const facts = createPackFacts(illustrationCount - interfaceEmoji.size, (index) => ({
    illustrationEmoji: String(index),
  }));

  const fileNames = checkIllustrations(facts).map((violation) => violation.fileName);

  expect(fileNames.includes('*.json')).toBe(isOverLimit);
});

it('lists the emoji of a retired fact in the index', () => {
  const fact = createPackFact({ illustrationEmoji: '☀️', retired: true });

  expect(renderIllustrationIndex([fact])).toContain(
    "'☀️': require('@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp'),",
  );
});

it.each([TOPIC_EMOJI.ocean, INTERFACE_EMOJI.bell])('lists %s without a fact', (emoji) => {
  expect(renderIllustrationIndex([])).toContain(`'${emoji}': require(`);
});
