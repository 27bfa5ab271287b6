import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { ScreenBody } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import type { HistoryRow } from '../../domain/history';
import { SPACING } from '../../theme/tokens';
import { DateHeading } from './DateHeading';
import { SaveableFactRow } from './SaveableFactRow';

export type FactListItem = HistoryRow | { readonly heading: string };

function getItemKey(item: FactListItem): string {
  if (typeof item === 'string') return item;
  return 'heading' in item ? item.heading : item.id;
}

function renderItemContent(item: FactListItem, terms: readonly string[]): ReactNode {
  if (typeof item === 'string') return <DateHeading date={item} />;
  if ('heading' in item) return <SectionLabel>{item.heading}</SectionLabel>;
  return <SaveableFactRow fact={item} terms={terms} />;
}

function Cell({ children }: { readonly children: ReactNode }): ReactNode {
  return children ? <View style={[layout.column, styles.cell]}>{children}</View> : null;
}

interface FactListProps {
  readonly items: readonly FactListItem[];
  /** The search terms to mark. */
  readonly terms?: readonly string[];
  readonly header?: ReactNode;
  readonly emptyState: ReactNode;
}

/** A virtualized list: only the rows near the viewport are mounted. */
export function FactList({ items, terms = [], header, emptyState }: FactListProps): ReactNode {
  const listRef = useRef<FlashListRef<FactListItem>>(null);
  const query = terms.join(' ');

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (items.length === 0) {
    return (
      <ScreenBody>
        {header}
        {emptyState}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => (typeof item !== 'string' && 'id' in item ? 'fact' : 'heading')}
      renderItem={({ item }) => <Cell>{renderItemContent(item, terms)}</Cell>}
      ListHeaderComponent={<Cell>{header}</Cell>}
      // New rows are added at the top, where they must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.md },
});
