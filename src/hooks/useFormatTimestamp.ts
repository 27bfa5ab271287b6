import { getLocalDate, isSameYear } from '../domain/localDate';
import { useLanguage } from '../i18n/LanguageProvider';
import { useServices } from '../services/ServicesContext';
import { useAppState } from '../store/StoreContext';

/** Returns a function that gives a timestamp's local date, with its year if not this year. */
export function useFormatTimestamp(): (timestamp: string) => string {
  const { clock } = useServices();
  const { formatDate } = useLanguage();
  const today = useAppState((state) => state.today);
  return (timestamp) => {
    const date = getLocalDate(new Date(timestamp), clock.getTimeZone());
    return formatDate(date, isSameYear(date, today) ? 'short' : 'medium');
  };
}
