import type { BatchQueue, BatchRowSnapshot } from '@sdc/provisioning';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Chip, EmptyState, Screen, Section, spacing, useColumnStyle, VirtualList } from '../../ui';
import { closeFlow } from '../provisioning';
import type { RowFailure } from './failure-dialog';
import { QueueFooter } from './queue-footer';
import { QueueRow, TYPICAL_ROW_HEIGHT } from './queue-row';
import { countRows, QueueProgress } from './queue-progress';

interface QueueScreenProps {
  queue: BatchQueue;
  rows: BatchRowSnapshot[];
  onShowFailure: (failure: RowFailure) => void;
}

function describeProgress({ addedCount, failedCount, rowCount }: ReturnType<typeof countRows>) {
  const progress = t('batch.summary.progress', { addedCount, rowCount });
  return failedCount > 0 ? t('batch.summary.withFailures', { progress, failedCount }) : progress;
}

/** `children` scroll with the list, above its rows. */
export function QueueScreen({
  queue,
  rows,
  onShowFailure,
  children,
}: PropsWithChildren<QueueScreenProps>) {
  const columnStyle = useColumnStyle();
  const [isFailedOnly, setIsFailedOnly] = useState(false);
  const counts = countRows(rows);
  const hasRows = rows.length > 0;
  const hasFailures = counts.failedCount > 0;
  if (isFailedOnly && !hasFailures) setIsFailedOnly(false);

  const filterChip = (
    <Chip
      role="checkbox"
      label={t('batch.failedOnly')}
      isSelected={isFailedOnly}
      disabled={!hasFailures}
      onPress={() => setIsFailedOnly(!isFailedOnly)}
    />
  );

  return (
    <Screen
      title={t('batch.title')}
      subtitle={hasRows ? describeProgress(counts) : undefined}
      variant="close"
      onBack={closeFlow}
      isScrollable={false}
      subheader={<QueueProgress counts={counts} />}
      footer={hasRows && <QueueFooter queue={queue} rows={rows} />}
    >
      <VirtualList
        data={isFailedOnly ? rows.filter(({ status }) => status === 'failed') : rows}
        keyExtractor={({ deviceName }) => deviceName}
        typicalRowHeight={TYPICAL_ROW_HEIGHT}
        contentContainerStyle={columnStyle}
        renderItem={({ item }) => (
          <QueueRow queue={queue} row={item} onShowFailure={onShowFailure} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {hasRows ? (
              <Section title={t('batch.queue')} action={filterChip} />
            ) : (
              <EmptyState
                illustration="icon"
                icon="qrcode-scan"
                title={t('batch.empty.title')}
                message={t('batch.empty.message')}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.md } });
