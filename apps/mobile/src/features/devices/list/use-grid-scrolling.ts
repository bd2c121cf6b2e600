import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { DeviceAddress } from '../../../services';
import { findRowIndex, type HomeRow } from './grid-layout';

interface GridScrollingOptions {
  rows: HomeRow[];
  filterKey: string;
  selectedAddress: DeviceAddress | undefined;
}

/** Returns the list's ref. The list opens at a linked device; a new `filterKey` scrolls to the start. */
export function useGridScrolling({ rows, filterKey, selectedAddress }: GridScrollingOptions) {
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const revealSelectedDevice = useEffectEvent(() => {
    const index = selectedAddress ? findRowIndex(rows, selectedAddress) : -1;
    if (index >= 0) void listRef.current?.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => revealSelectedDevice(), []);

  return listRef;
}
