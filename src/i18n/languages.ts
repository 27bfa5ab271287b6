import type { ResourceKey } from 'i18next';

import type { Locale } from '../domain/settings';
import type { TextDirection } from '../domain/text';

export interface Language {
  /** In the language's own script. */
  readonly name: string;
  /** The BCP 47 tag for plurals, dates and numbers. Each region uses the Gregorian calendar. */
  readonly tag: string;
  readonly direction: TextDirection;
  readonly isLatinScript: boolean;
  /** 0 for Sunday. */
  readonly firstWeekdayIndex: number;
  readonly loadMessages: () => ResourceKey;
}

export const LANGUAGES: Readonly<Record<Locale, Language>> = {
  en: {
    name: 'English',
    tag: 'en-GB',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/en.json'),
  },
  ar: {
    name: 'العربية',
    tag: 'ar-EG',
    direction: 'rtl',
    isLatinScript: false,
    firstWeekdayIndex: 6,
    loadMessages: () => require('./locales/ar.json'),
  },
  de: {
    name: 'Deutsch',
    tag: 'de-DE',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/de.json'),
  },
  es: {
    name: 'Español',
    tag: 'es-ES',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/es.json'),
  },
  fr: {
    name: 'Français',
    tag: 'fr-FR',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/fr.json'),
  },
  hi: {
    name: 'हिन्दी',
    tag: 'hi-IN',
    direction: 'ltr',
    isLatinScript: false,
    firstWeekdayIndex: 0,
    loadMessages: () => require('./locales/hi.json'),
  },
  it: {
    name: 'Italiano',
    tag: 'it-IT',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/it.json'),
  },
  ja: {
    name: '日本語',
    tag: 'ja-JP',
    direction: 'ltr',
    isLatinScript: false,
    firstWeekdayIndex: 0,
    loadMessages: () => require('./locales/ja.json'),
  },
  ko: {
    name: '한국어',
    tag: 'ko-KR',
    direction: 'ltr',
    isLatinScript: false,
    firstWeekdayIndex: 0,
    loadMessages: () => require('./locales/ko.json'),
  },
  pt: {
    name: 'Português',
    tag: 'pt-BR',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 0,
    loadMessages: () => require('./locales/pt.json'),
  },
  tr: {
    name: 'Türkçe',
    tag: 'tr-TR',
    direction: 'ltr',
    isLatinScript: true,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/tr.json'),
  },
  zh: {
    name: '简体中文',
    tag: 'zh-CN',
    direction: 'ltr',
    isLatinScript: false,
    firstWeekdayIndex: 1,
    loadMessages: () => require('./locales/zh.json'),
  },
};
