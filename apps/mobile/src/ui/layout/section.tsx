import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/text';
import { spacing } from '../theme';

interface SectionProps {
  title: string;
  /** A small text button at the end of the title line. */
  action?: ReactNode;
}

/** A titled group. Without children it is a header for a virtualized list. */
export function Section({ title, action, children }: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <Text headingLevel={2} variant="labelLarge" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
