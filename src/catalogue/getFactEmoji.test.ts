import { createFact, createUserFact } from '../../test/factories';
import { getFactEmoji } from './getFactEmoji';

describe('getFactEmoji', () => {
  it('returns illustrationEmoji for a catalogue fact', () => {
    expect(getFactEmoji(createFact({ illustrationEmoji: '🚀' }))).toBe('🚀');
  });

  it("returns the topic's emoji for a user fact", () => {
    expect(getFactEmoji(createUserFact({ topicId: 'ocean' }))).toBe('🐳');
  });
});
