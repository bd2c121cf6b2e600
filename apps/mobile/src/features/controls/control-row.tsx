import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Spinner, Text } from '../../ui';
import type { ControlProps } from './control-props';

interface ControlRowProps extends Pick<ControlProps, 'param' | 'isBusy'> {
  valueText?: string;
}

/** A param's label, followed by its value or by a control that fits on the same line. */
export function ControlRow({
  param,
  isBusy,
  valueText,
  children,
}: PropsWithChildren<ControlRowProps>) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text variant="titleMedium" style={styles.name}>
          {param.label}
        </Text>
        {isBusy && <Spinner />}
      </View>
      {Boolean(valueText) && (
        <Text weight="medium" color="onSurfaceVariant" style={styles.value}>
          {valueText}
        </Text>
      )}
      {children}
    </View>
  );
}

interface ControlStackProps extends ControlRowProps {
  /** An icon button after the value. */
  action?: ReactNode;
}

/** A `ControlRow` above a control that takes the full width. */
export function ControlStack({
  action,
  children,
  ...rowProps
}: PropsWithChildren<ControlStackProps>) {
  return (
    <View style={styles.stack}>
      <ControlRow {...rowProps}>{action && <View style={styles.action}>{action}</View>}</ControlRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  action: { margin: -spacing.sm },
  stack: { gap: spacing.sm },
});
