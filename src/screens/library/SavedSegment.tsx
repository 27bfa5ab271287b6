import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBanner } from '../../components/ProBanner';
import { getSearchableFacts } from '../../domain/readAhead';
import { FREE_SAVE_LIMIT, getSavedFacts } from '../../domain/saves';
import { searchFacts } from '../../domain/search';
import { openToday } from '../../hooks/navigation';
import { useReadingState } from '../../hooks/useReadingState';
import { useAppState, useStateSlice } from '../../store/StoreContext';
import { EmptySegment } from './EmptySegment';
import { LibraryList, type QueryProps } from './LibraryList';

export function SavedSegment(props: QueryProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppState((state) => state.isPro);
  const savesState = useStateSlice('catalogue', 'userFacts', 'saved');
  const facts = useMemo(() => getSavedFacts(savesState), [savesState]);
  const readingState = useReadingState();
  const unsavedFacts = useMemo(
    () => getSearchableFacts(readingState).filter((fact) => !savesState.saved.has(fact.id)),
    [readingState, savesState],
  );
  if (facts.length === 0) return <EmptySegment segment="saved" onAction={openToday} />;

  const quotaBanner = (
    <ProBanner
      label={t('library.saveQuota', { value: facts.length, total: FREE_SAVE_LIMIT })}
      caption={t(
        facts.length < FREE_SAVE_LIMIT ? 'library.saveQuotaCaption' : 'library.saveQuotaFull',
      )}
      onPress={() => router.navigate('/paywall')}
    />
  );
  return (
    <LibraryList
      {...props}
      searchLabel={t('library.saved.search')}
      findItems={(terms) => searchFacts(facts, terms)}
      otherFacts={unsavedFacts}
      header={!isPro && quotaBanner}
    />
  );
}
