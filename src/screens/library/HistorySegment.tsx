import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupHistory, searchHistory } from '../../domain/history';
import { filterReadAheadFacts } from '../../domain/readAhead';
import { openToday } from '../../hooks/navigation';
import { useReadingState } from '../../hooks/useReadingState';
import { EmptySegment } from './EmptySegment';
import { LibraryList, type QueryProps } from './LibraryList';

export function HistorySegment(props: QueryProps): ReactNode {
  const { t } = useTranslation();
  const state = useReadingState();
  const rows = useMemo(() => groupHistory(state, state.days), [state]);
  const unreadFacts = useMemo(
    () => filterReadAheadFacts(state, state.catalogue.activeFacts),
    [state],
  );
  if (rows.length === 0) return <EmptySegment segment="history" onAction={openToday} />;
  return (
    <LibraryList
      {...props}
      searchLabel={t('library.history.search')}
      findItems={(terms) => searchHistory(rows, terms)}
      otherFacts={unreadFacts}
    />
  );
}
