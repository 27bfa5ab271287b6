import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchFacts } from '../../domain/search';
import { openEditor } from '../../hooks/navigation';
import { useAppState } from '../../store/StoreContext';
import { EmptySegment } from './EmptySegment';
import { LibraryList, type QueryProps } from './LibraryList';

export function UserFactsSegment(props: QueryProps): ReactNode {
  const { t } = useTranslation();
  const facts = [...useAppState((state) => state.userFacts).values()].reverse();

  /** Clears a query left by another segment, which would hide the new fact. */
  function addFirstFact(): void {
    props.onQueryChange('');
    openEditor();
  }

  if (facts.length === 0) return <EmptySegment segment="userFacts" onAction={addFirstFact} />;
  return (
    <LibraryList
      {...props}
      searchLabel={t('library.userFacts.search')}
      findItems={(terms) => searchFacts(facts, terms)}
    />
  );
}
