import { useWindowDimensions } from 'react-native';
import { breakpoints, spacing } from './scales';

const LARGE_FONT_SCALE = 1.3;

export function useWindowLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < breakpoints.medium;
  return {
    /** The smallest phones, where content that shares a line must be more compact. */
    isNarrow: width < breakpoints.regular,
    /** Bottom tabs and sheets, instead of a rail and centred dialogs. */
    isCompact,
    /** Wide enough for a detail pane beside a list. */
    isExpanded: width >= breakpoints.expanded,
    isLargeText: fontScale > LARGE_FONT_SCALE,
    screenMargin: isCompact ? spacing.lg : spacing.xxl,
    tileGap: isCompact ? spacing.sm : spacing.xl,
  };
}
