import { createContext, type ReactNode, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Locale } from '../domain/settings';
import { getI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';
import { type Language, LANGUAGES } from './languages';

interface ActiveLanguage extends Language, Formatters {
  readonly locale: Locale;
}

const LanguageContext = createContext<ActiveLanguage | null>(null);

interface LanguageProviderProps {
  readonly locale: Locale;
  readonly uses24HourClock: boolean;
  readonly children: ReactNode;
}

export function LanguageProvider({
  locale,
  uses24HourClock,
  children,
}: LanguageProviderProps): ReactNode {
  const language = useMemo(
    () => ({
      locale,
      ...LANGUAGES[locale],
      ...createFormatters(LANGUAGES[locale].tag, uses24HourClock),
    }),
    [locale, uses24HourClock],
  );
  return (
    <I18nextProvider i18n={getI18n(locale)}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}

export function useLanguage(): ActiveLanguage {
  const language = use(LanguageContext);
  if (!language) throw new Error('useLanguage requires a LanguageProvider');
  return language;
}
