import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { sizes, useWindowLayout } from '../theme';

const MAX_WIDTHS = { form: sizes.formMaxWidth, content: sizes.contentMaxWidth };

export type ColumnWidth = keyof typeof MAX_WIDTHS | 'full';

/** Returns the style of a screen's centred column, including its side margins. */
export function useColumnStyle(width: ColumnWidth = 'content'): ViewStyle {
  const { screenMargin } = useWindowLayout();
  return useMemo(
    () => ({
      width: '100%',
      maxWidth: width === 'full' ? undefined : MAX_WIDTHS[width] + 2 * screenMargin,
      // LegendList passes this style to a DOM element, so it uses only properties that CSS has.
      boxSizing: 'border-box',
      marginLeft: 'auto',
      marginRight: 'auto',
      paddingLeft: screenMargin,
      paddingRight: screenMargin,
    }),
    [width, screenMargin],
  );
}
