import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { openEditor } from '../../hooks/navigation';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { SPACING } from '../../theme/tokens';
import { HistorySegment } from './HistorySegment';
import { SavedSegment } from './SavedSegment';
import { UserFactsSegment } from './UserFactsSegment';

const SEGMENTS = ['saved', 'history', 'userFacts'] as const;
const SEGMENT_COMPONENTS = {
  saved: SavedSegment,
  history: HistorySegment,
  userFacts: UserFactsSegment,
};

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('saved');
  const [query, setQuery] = useState('');
  const Segment = SEGMENT_COMPONENTS[segment];
  useSearchIndex();

  /** Switches to My facts first, so that the new fact is in view after it is saved. */
  function addUserFact(): void {
    setSegment('userFacts');
    setQuery('');
    openEditor();
  }

  return (
    <Screen isTab>
      <TabHeader
        title={t('library.title')}
        action={<IconButton icon="plus" label={t('editor.newTitle')} onPress={addUserFact} />}
      />
      <View style={[layout.column, styles.segments]}>
        <SegmentedControl
          values={SEGMENTS}
          selectedValue={segment}
          getLabel={(value) => t(`library.${value}.title`)}
          onSelect={setSegment}
        />
      </View>
      <Segment query={query} onQueryChange={setQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: SPACING.md },
});
