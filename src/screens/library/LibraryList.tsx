import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBanner } from '../../components/ProBanner';
import { SearchField } from '../../components/SearchField';
import { filterReadAheadFacts } from '../../domain/dailySet';
import type { Fact } from '../../domain/fact';
import { parseQuery, searchFacts } from '../../domain/search';
import { useReadingState } from '../../hooks/useReadingState';
import { useAppState } from '../../store/StoreContext';
import { NoResults } from '../search/NoResults';
import { FactList, type FactListItem } from './FactList';

export interface QueryProps {
  readonly query: string;
  readonly onQueryChange: (query: string) => void;
}

/** The catalogue facts that are in neither History nor Saved. */
function useUnseenFacts(): readonly Fact[] {
  const state = useReadingState();
  const saved = useAppState((current) => current.saved);
  return useMemo(() => {
    const unreadFacts = filterReadAheadFacts(state, state.catalogue.activeFacts);
    return unreadFacts.filter((fact) => !saved.has(fact.id));
  }, [saved, state]);
}

interface LibraryListProps extends QueryProps {
  readonly searchLabel: string;
  /** With no terms, returns every item of the segment. */
  readonly findItems: (terms: readonly string[]) => readonly FactListItem[];
  /** Adds the catalogue's other matches for Pro, or their count for a free user. */
  readonly includesCatalogue?: boolean;
  /** Shown above the items while there is no query. */
  readonly header?: ReactNode;
}

/** One segment's search field and results. */
export function LibraryList({
  query,
  onQueryChange,
  searchLabel,
  findItems,
  includesCatalogue = false,
  header,
}: LibraryListProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppState((state) => state.isPro);
  const terms = parseQuery(query);
  const isSearching = terms.length > 0;
  const ownItems = findItems(terms);
  const unseenFacts = useUnseenFacts();
  const catalogueMatches = includesCatalogue && isSearching ? searchFacts(unseenFacts, terms) : [];
  const hasCatalogueMatches = catalogueMatches.length > 0;

  const upsell = !isPro && hasCatalogueMatches && (
    <ProBanner
      label={t('search.moreWithPro', { count: catalogueMatches.length })}
      caption={t('search.everyFact')}
      onPress={() => router.navigate({ pathname: '/search', params: { query } })}
    />
  );

  return (
    <>
      <SearchField label={searchLabel} query={query} onChange={onQueryChange} />
      <FactList
        items={
          isPro && hasCatalogueMatches
            ? [...ownItems, { heading: t('search.unread') }, ...catalogueMatches]
            : ownItems
        }
        terms={terms}
        header={isSearching ? upsell : header}
        emptyState={<NoResults onClear={() => onQueryChange('')} />}
      />
    </>
  );
}
