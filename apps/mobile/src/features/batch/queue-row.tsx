import type { BatchQueue, BatchRowSnapshot, BatchRowStatus } from '@sdc/provisioning';
import { View } from 'react-native';
import { t } from '../../i18n';
import {
  Button,
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  type ColorName,
} from '../../ui';
import { describeErrorCode, StepMarker, type StepStatus } from '../provisioning';
import type { RowFailure } from './failure-dialog';
import { RowDuration } from './row-duration';

export const TYPICAL_ROW_HEIGHT = 72;

const APPEARANCE_BY_STATUS: Record<BatchRowStatus, { marker: StepStatus; color: ColorName }> = {
  queued: { marker: 'pending', color: 'onSurfaceVariant' },
  awaitingGesture: { marker: 'pending', color: 'primary' },
  running: { marker: 'active', color: 'primary' },
  online: { marker: 'done', color: 'success' },
  added: { marker: 'done', color: 'onSurfaceVariant' },
  failed: { marker: 'failed', color: 'error' },
};

function describeStatus({ status, step, errorCode }: BatchRowSnapshot): string {
  if (errorCode !== null) return describeErrorCode(errorCode).title;
  if (status === 'online') return t('common.online');
  if (status === 'added') return t('provisioning.success.offline');
  if (status === 'queued' || status === 'awaitingGesture') return t(`batch.row.${status}`);
  return t(`provisioning.steps.${step}`);
}

interface QueueRowProps {
  queue: BatchQueue;
  row: BatchRowSnapshot;
  onShowFailure: (failure: RowFailure) => void;
}

export function QueueRow({ queue, row, onShowFailure }: QueueRowProps) {
  const styles = useStyles();
  const { deviceName, nodeName, transport, status, errorCode, startedAtMs, durationMs } = row;
  const { marker, color } = APPEARANCE_BY_STATUS[status];

  return (
    <View role="group" aria-label={deviceName} style={styles.row}>
      <StepMarker status={marker} />
      <View accessible style={styles.texts}>
        <View style={styles.names}>
          <Text weight="medium" style={styles.name}>
            {nodeName ?? deviceName}
          </Text>
          {nodeName !== null && (
            <Text variant="labelMedium" color="onSurfaceVariant" style={styles.name}>
              {deviceName}
            </Text>
          )}
        </View>
        <Text variant="bodyMedium" color={color}>
          {describeStatus(row)}
        </Text>
      </View>
      {startedAtMs !== null && <RowDuration startedAtMs={startedAtMs} durationMs={durationMs} />}
      {status === 'awaitingGesture' && (
        <Button
          size="small"
          label={t('provisioning.connect')}
          aria-label={t('batch.row.connect', { deviceName })}
          onPress={() => queue.startNextRow()}
        />
      )}
      {errorCode !== null && (
        <View style={styles.action}>
          <IconButton
            icon="chevron-right"
            color="primary"
            label={t('batch.row.details', { deviceName })}
            onPress={() => onShowFailure({ deviceName, transport, errorCode })}
          />
        </View>
      )}
      {startedAtMs === null && (
        <View style={styles.action}>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('batch.row.removeDevice', { deviceName })}
            onPress={() => queue.removeRow(deviceName)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: TYPICAL_ROW_HEIGHT - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  action: { marginHorizontal: -spacing.md },
}));
