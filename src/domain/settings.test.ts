import * as v from 'valibot';

import { createDefaultSettings, settingsSchema } from './settings';

describe('createDefaultSettings', () => {
  it('starts before onboarding, with the reminder off at 09:00', () => {
    expect(createDefaultSettings(['en'])).toEqual({
      theme: 'system',
      reminderOn: false,
      reminderTime: '09:00',
      locale: 'en',
      speechRate: 1,
      onboarded: false,
    });
  });

  it.each([
    ['ar', ['ar', 'en']],
    ['de', ['nl', 'de', 'en']],
    ['ja', [null, 'ja']],
    ['en', ['sv']],
    ['en', []],
  ])('selects %s for the system languages %j', (expectedLocale, languageCodes) => {
    expect(createDefaultSettings(languageCodes).locale).toBe(expectedLocale);
  });
});

describe('settingsSchema', () => {
  const isValid = (overrides) =>
    v.is(settingsSchema, { ...createDefaultSettings([]), ...overrides });

  it.each([
    { speechRate: 0.5 },
    { speechRate: 1.5 },
    { reminderTime: '00:00' },
    { reminderTime: '23:59' },
    { theme: 'paper' },
    { theme: 'ink' },
  ])('accepts %j', (overrides) => {
    expect(isValid(overrides)).toBe(true);
  });

  it.each([
    { speechRate: 0.49 },
    { speechRate: 1.51 },
    { reminderTime: '24:00' },
    { reminderTime: '9:00' },
    { reminderTime: '٠٩:٠٠' },
    { theme: 'dark' },
    { locale: 'sv' },
  ])('rejects %j', (overrides) => {
    expect(isValid(overrides)).toBe(false);
  });
});
