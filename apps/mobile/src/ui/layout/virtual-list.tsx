import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type ScrollViewProps } from 'react-native';
import { FormScrollView } from './form-scroll-view';

/**
 * LegendList sizes its pool of row containers by the estimate, and gives a short list no spare ones.
 * A lower estimate, which its warning advises, reserves those that the list needs when it grows.
 */
const SHORT_LIST_ESTIMATE_FACTOR = 0.5;

function renderFormScrollView(scrollProps: ScrollViewProps) {
  return <FormScrollView {...scrollProps} />;
}

type VirtualListProps<Item> = LegendListProps<Item> & {
  data: readonly Item[];
  typicalRowHeight: number;
  /** Keeps a focused field above the keyboard. */
  isForm?: boolean;
  ref?: Ref<LegendListRef>;
};

/** Fills its parent and renders only the rows near the viewport. */
export function VirtualList<Item>({
  typicalRowHeight,
  isForm,
  ...listProps
}: VirtualListProps<Item>) {
  const windowHeight = useWindowDimensions().height;
  const isShort = listProps.data.length * typicalRowHeight < 2 * windowHeight;
  const keyboardProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: isForm ? 'none' : 'on-drag',
    renderScrollComponent: isForm ? renderFormScrollView : undefined,
  } as const;

  return (
    <LegendList
      estimatedItemSize={typicalRowHeight * (isShort ? SHORT_LIST_ESTIMATE_FACTOR : 1)}
      recycleItems={false}
      style={styles.list}
      // In a browser, LegendList would pass these properties to a DOM element.
      {...(Platform.OS !== 'web' && keyboardProps)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
