import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResults } from '../../components/NoResults';
import { ProBanner } from '../../components/ProBanner';
import { SearchField } from '../../components/SearchField';
import type { Fact } from '../../domain/fact';
import { parseQuery, searchFacts } from '../../domain/search';
import { useReadingState } from '../../hooks/useReadingState';
import { useAppState } from '../../store/StoreContext';
import { FactList, type FactListItem } from './FactList';

export interface QueryProps {
  readonly query: string;
  readonly onQueryChange: (query: string) => void;
}

interface LibraryListProps extends QueryProps {
  readonly searchLabel: string;
  /** With no terms, returns every item of the segment. */
  readonly findItems: (terms: readonly string[]) => readonly FactListItem[];
  /** The facts outside the segment. Their matches follow, or are counted if they need Pro. */
  readonly otherFacts?: readonly Fact[];
  /** Shown above the items while there is no query. */
  readonly header?: ReactNode;
}

/** One segment's search field and results. */
export function LibraryList({
  query,
  onQueryChange,
  searchLabel,
  findItems,
  otherFacts = [],
  header,
}: LibraryListProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppState((state) => state.isPro);
  const { readFactIds } = useReadingState();
  const terms = parseQuery(query);
  const isSearching = terms.length > 0;
  const otherMatches = isSearching ? searchFacts(otherFacts, terms) : [];
  const listedMatches = isPro
    ? otherMatches
    : otherMatches.filter((fact) => readFactIds.has(fact.id));
  const lockedCount = otherMatches.length - listedMatches.length;
  const otherHeading = listedMatches.length > 0 ? [{ heading: t('search.otherFacts') }] : [];

  const upsell = lockedCount > 0 && (
    <ProBanner
      label={t('search.moreWithPro', { count: lockedCount })}
      caption={t('search.everyFact')}
      onPress={() => router.navigate({ pathname: '/search', params: { query } })}
    />
  );

  return (
    <>
      <SearchField label={searchLabel} query={query} onChange={onQueryChange} />
      <FactList
        items={findItems(terms).concat(otherHeading, listedMatches)}
        terms={terms}
        header={isSearching ? upsell : header}
        emptyState={<NoResults onClear={() => onQueryChange('')} />}
      />
    </>
  );
}
