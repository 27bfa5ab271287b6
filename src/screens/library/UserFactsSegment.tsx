import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchFacts } from '../../domain/search';
import { useAppState } from '../../store/StoreContext';
import { EmptySegment } from './EmptySegment';
import { LibraryList, type QueryProps } from './LibraryList';

export function UserFactsSegment(props: QueryProps): ReactNode {
  const { t } = useTranslation();
  const facts = [...useAppState((state) => state.userFacts).values()].reverse();
  if (facts.length === 0) return <EmptySegment segment="userFacts" />;
  return (
    <LibraryList
      {...props}
      searchLabel={t('library.userFacts.search')}
      findItems={(terms) => searchFacts(facts, terms)}
    />
  );
}
