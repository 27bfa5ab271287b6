import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { NoResults } from '../../components/NoResults';
import { Screen, ScreenBody } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { getSearchableFacts } from '../../domain/readAhead';
import { parseQuery, searchFacts } from '../../domain/search';
import { goBack } from '../../hooks/navigation';
import { useReadingState } from '../../hooks/useReadingState';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { FactList } from '../library/FactList';
import { ProGate } from '../paywall/ProGate';

function CatalogueSearch(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [query, setQuery] = useState(String(params.query ?? ''));
  const state = useReadingState();
  const facts = useMemo(() => getSearchableFacts(state), [state]);
  const terms = parseQuery(query);
  const matches = searchFacts(facts, terms);
  useSearchIndex();

  return (
    <Screen>
      <NavigationHeader title={t('search.title')} onBack={goBack} />
      <SearchField
        label={t('search.everyFact')}
        query={query}
        onChange={setQuery}
        autoFocus={params.query === undefined}
      />
      {terms.length === 0 ? (
        <ScreenBody>
          <EmptyState
            emoji={INTERFACE_EMOJI.magnifier}
            glow="blue"
            size={80}
            title={t('search.introTitle')}
            message={t('search.introMessage')}
          />
        </ScreenBody>
      ) : (
        <FactList
          items={matches}
          terms={terms}
          header={
            matches.length > 0 && (
              <SectionLabel>{t('search.matchCount', { count: matches.length })}</SectionLabel>
            )
          }
          emptyState={<NoResults onClear={() => setQuery('')} />}
        />
      )}
    </Screen>
  );
}

export function SearchScreen(): ReactNode {
  return (
    <ProGate reason="search">
      <CatalogueSearch />
    </ProGate>
  );
}
