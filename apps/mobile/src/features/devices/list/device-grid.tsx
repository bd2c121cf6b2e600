import { useMemo } from 'react';
import { sizes, useWindowLayout, VirtualList } from '../../../ui';
import type { NodeMatch } from './device-filter';
import { buildGridRows } from './grid-layout';
import { GridRowView, type GridOptions } from './grid-row-view';
import { useGridScrolling } from './use-grid-scrolling';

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
    <VirtualList
      ref={listRef}
      data={rows}
      extraData={options}
      renderItem={({ item }) => <GridRowView row={item} {...options} />}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      typicalRowHeight={sizes.tileHeight + tileGap}
      recycleItems
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}
