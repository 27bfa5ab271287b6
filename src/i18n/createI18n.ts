import './pluralRulesPolyfill';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '../domain/settings';
import { LANGUAGES } from './languages';
import type englishMessages from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

/** An instance that holds only `locale`. No fallback is needed: every locale has every key. */
export function createI18n(locale: Locale): i18n {
  const { tag, loadMessages } = LANGUAGES[locale];
  const instance = createInstance();
  void instance.init({
    lng: tag,
    fallbackLng: false,
    resources: { [tag]: { translation: loadMessages() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instancesByLocale: Partial<Record<Locale, i18n>> = {};

/** The instance for `locale` that the screens and the notifications share. */
export function getI18n(locale: Locale): i18n {
  instancesByLocale[locale] ??= createI18n(locale);
  return instancesByLocale[locale];
}
