import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColumnStyle } from './use-column-style';

/** Holds the loading, empty or error state that replaces the list of a non-scrollable `Screen`. */
export function ScrollColumn({ children }: PropsWithChildren) {
  const columnStyle = useColumnStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
