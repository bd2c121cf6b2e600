import type { ServerCheck } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Button, Card, ListCard, spacing, Tag, Text, useTimeAgo } from '../../../ui';
import { useAdminQuery } from '../admin-queries';
import { QueryContent } from '../query-content';
import { CheckRow } from './check-row';

function Verdict({ checks, checkedAtMs }: { checks: ServerCheck[]; checkedAtMs: number }) {
  const timeAgo = useTimeAgo(checkedAtMs);
  const count = checks.filter(({ status }) => status === 'blocking').length;
  const readyCount = checks.filter(({ status }) => status === 'ready').length;
  return (
    <View style={styles.verdict}>
      <View style={styles.row}>
        <Text headingLevel={2} variant="headlineSmall">
          {t('admin.server.title')}
        </Text>
        {count > 0 ? (
          <Tag tone="error" icon="alert-circle" label={t('admin.server.notReady')} />
        ) : (
          <Tag icon="check-circle" label={t('admin.server.ready')} />
        )}
      </View>
      <Text color="onSurfaceVariant">
        {count > 0 ? t('admin.server.notReadyMessage', { count }) : t('admin.server.readyMessage')}
      </Text>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t('admin.server.progress', { readyCount, checkCount: checks.length, timeAgo })}
      </Text>
    </View>
  );
}

export function Readiness() {
  const query = useAdminQuery(['checks'], (api) => api.runServerChecks(), {
    getRefetchIntervalMs: () => false,
  });
  return (
    <QueryContent query={query}>
      {({ checks }) => (
        <>
          <Card style={styles.row}>
            <Verdict checks={checks} checkedAtMs={query.dataUpdatedAt} />
            <Button
              variant="tonal"
              size="small"
              icon="refresh"
              label={t('admin.server.checkAgain')}
              isLoading={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </Card>
          <ListCard>
            {checks.map((check) => (
              <CheckRow key={check.id} check={check} />
            ))}
          </ListCard>
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  verdict: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: spacing.xs },
});
