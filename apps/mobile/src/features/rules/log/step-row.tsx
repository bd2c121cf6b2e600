import type { RuleStep } from '@sdc/contracts';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text } from '../../../ui';
import { APPEARANCE_BY_STATUS } from './run-text';

interface StepRowProps {
  status: RuleStep['status'];
  title: string;
  detail: string;
  trailingText: string;
}

/** One line of a run or of a test. */
export function StepRow(props: PropsWithChildren<StepRowProps>) {
  const { status, title, detail, trailingText, children } = props;
  const { icon, color } = APPEARANCE_BY_STATUS[status];
  return (
    <View role="listitem" style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text
          variant="bodyMedium"
          weight={status === 'succeeded' ? undefined : 'semibold'}
          color={status === 'failed' ? 'error' : 'onSurface'}
        >
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
        {children}
      </View>
      <Text variant="labelMedium" color="onSurfaceVariant" style={styles.trailingText}>
        {trailingText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  trailingText: { paddingTop: 2 },
});
