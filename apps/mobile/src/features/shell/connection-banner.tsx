import { isToday } from 'date-fns/isToday';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { useIsServerReachable, useNodeStore } from '../../services';
import { formatDateTime, formatTime, Notice, spacing } from '../../ui';

function describeDataAge(syncedAt: string | null): string {
  if (syncedAt === null) return t('shell.noConnection.reconnecting');
  const time = isToday(syncedAt) ? formatTime(syncedAt) : formatDateTime(syncedAt);
  return t('shell.noConnection.cachedAt', { time });
}

export function ConnectionBanner() {
  const isServerReachable = useIsServerReachable();
  const syncedAt = useNodeStore((state) => state.syncedAt);
  const hasStaleData = useNodeStore((state) => state.isStale && state.dataStatus !== 'loading');
  if (isServerReachable && !hasStaleData) return null;

  return (
    <Notice
      tone="inverse"
      icon={isServerReachable ? 'refresh' : 'wifi-off'}
      title={t(isServerReachable ? 'shell.noConnection.connecting' : 'shell.noConnection.title')}
      message={describeDataAge(syncedAt)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
