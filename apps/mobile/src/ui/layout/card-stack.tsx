import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useColumnStyle } from './use-column-style';
import { VirtualList } from './virtual-list';

interface CardStackProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
  typicalCardHeight: number;
  footer?: ReactElement;
}

/** A virtualized list with one card per item, for a non-scrollable `Screen`. */
export function CardStack<Item extends { id: string }>({
  items,
  renderCard,
  typicalCardHeight,
  footer,
}: CardStackProps<Item>) {
  const columnStyle = useColumnStyle();
  return (
    <VirtualList
      // Lets a keyboard scroll cards that have no controls.
      tabIndex={Platform.select({ web: 0 as const })}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      typicalRowHeight={typicalCardHeight}
      ListFooterComponent={footer}
      contentContainerStyle={columnStyle}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
