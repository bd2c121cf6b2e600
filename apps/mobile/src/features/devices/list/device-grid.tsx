import { useMemo, type ReactElement, type ReactNode } from 'react';
import { sizes, useWindowLayout, VirtualList } from '../../../ui';
import { buildHomeRows, type HomeRow } from './grid-layout';
import { GridRowView, type GridOptions } from './grid-row-view';
import type { HomeSection } from './home-sections';
import { ListFooter } from './list-footer';
import { SectionHeader } from './section-header';
import { useGridScrolling } from './use-grid-scrolling';

interface DeviceGridProps extends GridOptions {
  sections: HomeSection[];
  filterKey: string;
  header: ReactElement;
  /** Stays at the top once the list has scrolled to it. */
  roomChips: ReactNode;
  onShowHidden: (areShown: boolean) => void;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function DeviceGrid({
  sections,
  filterKey,
  header,
  roomChips,
  onShowHidden,
  isRefreshing,
  onRefresh,
  ...options
}: DeviceGridProps) {
  const { columnCount, selectedAddress } = options;
  const { tileGap } = useWindowLayout();
  const hasRooms = Boolean(roomChips);
  const rows = useMemo(
    () => buildHomeRows(sections, { columnCount, hasRooms }),
    [sections, columnCount, hasRooms],
  );
  const stickyIndexes = useMemo(
    () => rows.flatMap(({ type }, index) => (type === 'roomChips' ? index : [])),
    [rows],
  );
  const listRef = useGridScrolling({ rows, filterKey, selectedAddress });

  function renderRow({ item: row }: { item: HomeRow }) {
    if (row.type === 'roomChips') return roomChips;
    if (row.type !== 'header') return <GridRowView row={row} {...options} />;
    return <SectionHeader key={row.key} section={row.section} onShowHidden={onShowHidden} />;
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      extraData={options}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      typicalRowHeight={sizes.tileHeight + tileGap}
      recycleItems
      stickyHeaderIndices={stickyIndexes}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter isRefreshing={isRefreshing} onRefresh={onRefresh} />}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}
