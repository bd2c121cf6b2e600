import { useMemo, type PropsWithChildren } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';

/** Removes the safe-area inset of an edge that a navigation bar already covers. */
export function ConsumedInset({
  edge,
  isConsumed,
  children,
}: PropsWithChildren<{ edge: Edge; isConsumed: boolean }>) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (isConsumed ? { ...insets, [edge]: 0 } : insets),
    [insets, edge, isConsumed],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
