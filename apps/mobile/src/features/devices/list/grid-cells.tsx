import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../ui';

/** Lays out `GridCell`s so that the outer ones end at the edges of the parent's content. */
export function GridCells({ children }: PropsWithChildren) {
  const { tileGap } = useWindowLayout();
  return <View style={[styles.cells, { marginHorizontal: -tileGap / 2 }]}>{children}</View>;
}

interface GridCellProps {
  columnCount: number;
  columnSpan?: number;
}

export function GridCell({
  columnCount,
  columnSpan = 1,
  children,
}: PropsWithChildren<GridCellProps>) {
  const { tileGap } = useWindowLayout();
  return (
    <View style={{ width: `${(100 * columnSpan) / columnCount}%`, paddingHorizontal: tileGap / 2 }}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ cells: { flexGrow: 1, flexDirection: 'row' } });
