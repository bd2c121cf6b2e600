import type { Rollout } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Button,
  Card,
  ConfirmationDialog,
  formatDateTime,
  Notice,
  Screen,
  spacing,
  Text,
  useWindowLayout,
} from '../../../ui';
import { useAdminCommand, useAdminQuery } from '../admin-queries';
import { QueryContent } from '../query-content';
import { ImageDetails } from './image-details';
import { RolloutNodes } from './rollout-nodes';
import { RolloutSummary } from './rollout-summary';

const MIN_REFETCH_INTERVAL_MS = 1000;
/** A response holds every node, so a large rollout is loaded less often. */
const REFETCH_INTERVAL_MS_PER_NODE = 3;

function getRefetchIntervalMs(rollout?: Rollout): number | undefined {
  const nodes = rollout?.nodes ?? [];
  const isActive = nodes.some(({ status }) => status === 'waiting' || status === 'updating');
  if (!isActive) return undefined;
  return MIN_REFETCH_INTERVAL_MS + nodes.length * REFETCH_INTERVAL_MS_PER_NODE;
}

function describeStart({ createdAt, creatorEmail: email }: Rollout): string {
  const time = formatDateTime(createdAt);
  return email ? t('rollouts.startedBy', { time, email }) : t('rollouts.started', { time });
}

function RolloutActions({ rollout: { id, image, status, nodes } }: { rollout: Rollout }) {
  const runCommand = useAdminCommand();
  const [action, setAction] = useState<'stop' | 'retry' | null>(null);
  const count = nodes.filter(({ canRetry }) => canRetry).length;
  const canRetry = count > 0 && nodes.length > 1;
  const canStop = status === 'running';
  const params = { id };
  return (
    <>
      {(canRetry || canStop) && (
        <View style={styles.actions}>
          {canRetry && (
            <Button
              variant="tonal"
              size="small"
              icon="refresh"
              label={t('rollouts.retry.action', { count })}
              onPress={() => setAction('retry')}
            />
          )}
          {canStop && (
            <Button
              variant="destructive"
              size="small"
              icon="stop"
              label={t('rollouts.stop.action')}
              onPress={() => setAction('stop')}
            />
          )}
        </View>
      )}
      {action && (
        <ConfirmationDialog
          title={t(`rollouts.${action}.title`, { label: image.label })}
          message={t(`rollouts.${action}.message`)}
          confirmLabel={t(`rollouts.${action}.action`, { count })}
          isDestructive={action === 'stop'}
          onConfirm={() =>
            runCommand((api) =>
              action === 'stop'
                ? api.stopRollout({ params })
                : api.retryRollout({ params, body: {} }),
            )
          }
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}

function RolloutDetails({ rollout }: { rollout: Rollout }) {
  const { image, nodes, stopReason } = rollout;
  const { isExpanded } = useWindowLayout();
  const imageCard = (
    <Card style={isExpanded && styles.sideCard}>
      <Text headingLevel={2} variant="titleMedium">
        {image.label}
      </Text>
      <ImageDetails image={image} />
    </Card>
  );
  return (
    <>
      {stopReason && nodes.length > 1 && (
        <Notice
          tone={stopReason === 'administrator' ? 'info' : 'error'}
          title={t(`rollouts.stopReasons.${stopReason}.title`)}
          message={t(`rollouts.stopReasons.${stopReason}.message`)}
        />
      )}
      <View style={styles.cards}>
        <Card style={styles.summaryCard}>
          <RolloutSummary rollout={rollout} />
          <RolloutActions rollout={rollout} />
        </Card>
        {isExpanded && imageCard}
      </View>
      <RolloutNodes rollout={rollout} />
      {!isExpanded && imageCard}
    </>
  );
}

export function RolloutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAdminQuery(['rollout', id], (api) => api.getRollout({ params: { id } }), {
    getRefetchIntervalMs,
  });
  const { data } = query;
  return (
    <Screen
      title={
        data ? t('rollouts.namedTitle', { label: data.image.label }) : t('rollouts.screenTitle')
      }
      subtitle={data && describeStart(data)}
      parentHref="/admin?section=firmware"
      width="full"
    >
      <QueryContent query={query}>{(rollout) => <RolloutDetails rollout={rollout} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md },
  summaryCard: { flex: 1 },
  sideCard: { width: 360 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
