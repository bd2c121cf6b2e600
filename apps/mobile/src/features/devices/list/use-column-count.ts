import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, useWindowLayout } from '../../../ui';

/**
 * Derived from the window, not measured, so that the first render already has the final layout. The
 * count also fits beside the detail pane, so that no tile changes its row when the pane opens.
 */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isCompact, isExpanded, isLargeText, screenMargin, tileGap } = useWindowLayout();
  if (isCompact) return isLargeText ? 1 : 2;

  const paneWidth = isExpanded ? sizes.detailPaneWidth : 0;
  const gridWidth = width - insets.right - sizes.railWidth - paneWidth - 2 * screenMargin;
  const minTileWidth = sizes.tileMinWidth * Math.max(1, fontScale);
  return Math.max(1, Math.floor((gridWidth + tileGap) / (minTileWidth + tileGap)));
}
