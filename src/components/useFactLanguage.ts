import { CATALOGUE_LANGUAGE } from '../config/app';
import { type AnyFact, isUserFact } from '../domain/fact';
import { useLanguage } from '../i18n/LanguageProvider';

/** The language of the voice that speaks `fact`. A user fact is assumed to be in the app's. */
export function useFactLanguage(fact: AnyFact): string {
  const { locale } = useLanguage();
  return isUserFact(fact) ? locale : CATALOGUE_LANGUAGE;
}
