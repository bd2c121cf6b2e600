import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ListCardSegment } from './card';
import { Section } from './section';
import { useColumnStyle } from './use-column-style';
import { VirtualList } from './virtual-list';

const TYPICAL_ROW_HEIGHT = 68;

export interface CardListSection<Item> {
  /** Must be unique in the list. Defaults to `title`. */
  key?: string;
  title?: string;
  items: readonly Item[];
}

type Row<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function buildRows<Item extends { id: string }>({ key, title, items }: CardListSection<Item>) {
  const rows = items.map<Row<Item>>((item, index) => ({
    type: 'item',
    key: `item:${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (title !== undefined) rows.unshift({ type: 'title', key: `title:${key ?? title}`, title });
  return rows;
}

interface CardListProps<Item> {
  sections: readonly CardListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** State that `renderItem` reads besides its item. A change renders the visible rows again. */
  extraData?: unknown;
  footer?: ReactElement | null;
  onEndReached?: () => void;
  /** Keeps the visible rows in position when rows are inserted above them. */
  isAnchored?: boolean;
}

/** A virtualized list in which each section looks like a `ListCard`. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  footer,
  isAnchored = false,
  ...listProps
}: CardListProps<Item>) {
  const columnStyle = useColumnStyle();
  const rows = useMemo(() => sections.flatMap(buildRows), [sections]);

  function renderRow({ item: row }: { item: Row<Item> }) {
    return row.type === 'title' ? (
      <View style={styles.title}>
        <Section title={row.title} />
      </View>
    ) : (
      <View style={row.isLast && styles.lastRow}>
        <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
          {renderItem(row.item)}
        </ListCardSegment>
      </View>
    );
  }

  return (
    <VirtualList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      typicalRowHeight={TYPICAL_ROW_HEIGHT}
      maintainVisibleContentPosition={{ data: isAnchored }}
      contentContainerStyle={columnStyle}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.sm },
  lastRow: { paddingBottom: spacing.md },
});
