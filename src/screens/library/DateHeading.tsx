import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/SectionLabel';
import { addLocalDays, isSameYear, type LocalDate } from '../../domain/localDate';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useAppState } from '../../store/StoreContext';

export function DateHeading({ date }: { readonly date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const today = useAppState((state) => state.today);

  function getLabel(): string {
    if (date === today) return t('common.today');
    if (date === addLocalDays(today, -1)) return t('common.yesterday');
    return formatDate(date, isSameYear(date, today) ? 'long' : 'medium');
  }

  return <SectionLabel>{getLabel()}</SectionLabel>;
}
