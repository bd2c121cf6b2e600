import type { BatchRowSnapshot } from '@sdc/provisioning';
import { View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../ui';

export function countRows(rows: BatchRowSnapshot[]) {
  const addedCount = rows.filter(({ status }) => status === 'online' || status === 'added').length;
  const failedCount = rows.filter(({ status }) => status === 'failed').length;
  return {
    rowCount: rows.length,
    addedCount,
    failedCount,
    unfinishedCount: rows.length - addedCount - failedCount,
  };
}

export function QueueProgress({ counts }: { counts: ReturnType<typeof countRows> }) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={t('batch.summary.label')}
      aria-valuemin={0}
      aria-valuemax={counts.rowCount}
      aria-valuenow={counts.rowCount - counts.unfinishedCount}
      style={styles.track}
    >
      <View style={[styles.added, { flexGrow: counts.addedCount }]} />
      <View style={[styles.failed, { flexGrow: counts.failedCount }]} />
      <View style={{ flexGrow: counts.unfinishedCount }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: spacing.xs,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  added: { backgroundColor: colors.success },
  failed: { backgroundColor: colors.error },
}));
