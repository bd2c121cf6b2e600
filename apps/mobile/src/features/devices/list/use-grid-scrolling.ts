import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { DeviceAddress } from '../../../services';
import { findRowIndex, type GridRow } from './grid-layout';

interface GridScrollingOptions {
  rows: GridRow[];
  filterKey: string;
  selectedAddress: DeviceAddress | undefined;
}

/**
 * Returns the list's ref. A new `filterKey` scrolls to the start. The detail pane changes the column
 * count when it opens or closes, so its device is then scrolled back into view.
 */
export function useGridScrolling({ rows, filterKey, selectedAddress }: GridScrollingOptions) {
  const listRef = useRef<LegendListRef>(null);
  const anchorRef = useRef(selectedAddress);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const revealDevice = useEffectEvent((address: DeviceAddress) => {
    const index = findRowIndex(rows, address);
    if (index >= 0) void listRef.current?.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => {
    anchorRef.current = selectedAddress ?? anchorRef.current;
    if (anchorRef.current) revealDevice(anchorRef.current);
  }, [selectedAddress]);

  return listRef;
}
