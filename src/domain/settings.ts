import * as v from 'valibot';

export const LOCALES = [
  'en',
  'ar',
  'de',
  'es',
  'fr',
  'hi',
  'it',
  'ja',
  'ko',
  'pt',
  'tr',
  'zh',
] as const;
const THEME_SETTINGS = ['paper', 'ink', 'system'] as const;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

const localeSchema = v.picklist(LOCALES);

export const settingsSchema = v.object({
  theme: v.picklist(THEME_SETTINGS),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  locale: localeSchema,
  speechRate: v.pipe(v.number(), v.minValue(MIN_SPEECH_RATE), v.maxValue(MAX_SPEECH_RATE)),
  onboarded: v.boolean(),
});

export type Locale = (typeof LOCALES)[number];
export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

/** `languageCodes` are the phone's languages, in order of preference. */
export function createDefaultSettings(languageCodes: readonly (string | null)[]): Settings {
  return {
    theme: 'system',
    reminderOn: false,
    reminderTime: '09:00',
    locale: languageCodes.find((code) => v.is(localeSchema, code)) ?? 'en',
    speechRate: 1,
    onboarded: false,
  };
}
