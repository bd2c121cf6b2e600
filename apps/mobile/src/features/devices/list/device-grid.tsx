import { LegendList } from '@legendapp/list/react-native';
import { useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { sizes, useWindowLayout } from '../../../ui';
import type { NodeMatch } from './device-filter';
import { buildGridRows } from './grid-layout';
import { GridRowView, type GridOptions } from './grid-row-view';
import { useGridScrolling } from './use-grid-scrolling';

// In a browser, LegendList would pass these to a DOM element.
const KEYBOARD_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

interface DeviceGridProps extends GridOptions {
  matches: NodeMatch[];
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
  const listRef = useGridScrolling({ rows, filterKey, selectedAddress });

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
      {...(Platform.OS !== 'web' && KEYBOARD_PROPS)}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
