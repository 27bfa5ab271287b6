import { createFact, createUserFact } from '../../test/factories';
import { getSpokenText, getTextWithSource } from './fact';

describe('getSpokenText', () => {
  it.each([
    [
      'the text, then the publisher',
      createFact({ text: 'Ice floats.' }),
      'Ice floats. Source: Example Press.',
    ],
    ['only the text of a user fact', createUserFact(), 'A user fact about otters.'],
  ])('returns %s', (_, fact, expectedText) => {
    expect(getSpokenText(fact)).toBe(expectedText);
  });
});

describe('getTextWithSource', () => {
  it.each([
    [
      'a catalogue fact',
      createFact({ text: 'Ice floats.' }),
      'Ice floats.\nExample Press: Page space-1\nhttps://example.com/space-1',
    ],
    ['a user fact without a source', createUserFact(), 'A user fact about otters.'],
    [
      'a user fact with only a URL',
      createUserFact({ sourceUrl: 'https://example.com' }),
      'A user fact about otters.\nhttps://example.com',
    ],
  ])('formats %s', (_, fact, expectedText) => {
    expect(getTextWithSource(fact)).toBe(expectedText);
  });
});
