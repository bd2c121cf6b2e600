import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, useWindowLayout } from '../../../ui';
import type { NodeMatch } from './device-filter';
import { buildGridRows } from './grid-layout';
import { GridRowView, type GridOptions } from './grid-row-view';

interface DeviceGridProps extends GridOptions {
  matches: NodeMatch[];
  /** A change scrolls the list to its start. */
  filterKey: string;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function DeviceGrid({
  matches,
  filterKey,
  columnCount,
  selectedAddress,
  onOpenDevice,
  isRefreshing,
  onRefresh,
}: DeviceGridProps) {
  const { tileGap } = useWindowLayout();
  const rows = useMemo(() => buildGridRows(matches, columnCount), [matches, columnCount]);
  const options = useMemo(
    () => ({ columnCount, selectedAddress, onOpenDevice }),
    [columnCount, selectedAddress, onOpenDevice],
  );
  const listRef = useRef<LegendListRef>(null);
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <LegendList
      ref={listRef}
      data={rows}
      extraData={options}
      renderItem={({ item }) => <GridRowView row={item} {...options} />}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      estimatedItemSize={sizes.tileHeight + tileGap}
      recycleItems
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
