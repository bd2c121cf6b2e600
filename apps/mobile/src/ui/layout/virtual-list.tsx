import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { Platform, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../theme';

/**
 * LegendList sizes its pool of row containers by the estimate, and gives a short list no spare ones.
 * A lower estimate, which its warning advises, reserves those that the list needs when it grows.
 */
const ESTIMATE_FACTOR = 0.5;

/** A pinned footer with one button, and the error of the focused field. */
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.md + sizes.field;

function renderFormScrollView(scrollProps: ScrollViewProps) {
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_OFFSET} />;
}

type VirtualListProps<Item> = LegendListProps<Item> & {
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
  const keyboardProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: isForm ? 'none' : 'on-drag',
    renderScrollComponent: isForm ? renderFormScrollView : undefined,
  } as const;

  return (
    <LegendList
      estimatedItemSize={typicalRowHeight * ESTIMATE_FACTOR}
      recycleItems={false}
      style={styles.list}
      // In a browser, LegendList would pass these properties to a DOM element.
      {...(Platform.OS !== 'web' && keyboardProps)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
