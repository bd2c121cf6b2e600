import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { spacing, Text } from '../../ui';
import { ExportButton } from './export-button';

export const SWATCH_SIZE = 14;

/** A legend or summary text. `children` draw its swatch in SVG. */
export function FooterItem({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View style={styles.item}>
      {children !== undefined && (
        <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE}>
          {children}
        </Svg>
      )}
      <Text variant="labelMedium" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function ChartFooter({
  children,
  ...exportProps
}: PropsWithChildren<ComponentProps<typeof ExportButton>>) {
  return (
    <View style={styles.footer}>
      <View style={styles.items}>{children}</View>
      <ExportButton {...exportProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  items: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 2,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
