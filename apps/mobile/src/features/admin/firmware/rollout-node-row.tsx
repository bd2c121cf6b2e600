import type { RolloutNode } from '@sdc/contracts';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Button,
  Gauge,
  getErrorMessage,
  sizes,
  spacing,
  Tag,
  Text,
  Touchable,
  useSnackbar,
  useTheme,
  useTimeAgo,
  useWindowLayout,
} from '../../../ui';
import { useAdminCommand } from '../admin-queries';
import { openFleetNode } from '../fleet/node-status';
import { APPEARANCE_BY_STATUS } from './rollout-status';

interface RolloutNodeRowProps {
  rolloutId: string;
  node: RolloutNode;
}

const RETRY_COLUMN_WIDTH = 88;

function describeState({ status, reason, downloadPercent: percent, online }: RolloutNode) {
  if (percent !== null) return t('rollouts.nodes.downloading', { percent });
  if (status === 'updating') return t('rollouts.nodes.restarting');
  if (status !== 'succeeded') return reason;
  return t(online ? 'rollouts.nodes.succeeded' : 'rollouts.nodes.succeededOffline');
}

function NodeState({ node }: { node: RolloutNode }) {
  const { downloadPercent, nodeMessage } = node;
  const { colors } = useTheme();
  return (
    <>
      <Text variant="bodyMedium">{describeState(node)}</Text>
      {downloadPercent !== null && (
        <Gauge ratio={downloadPercent / 100} color={colors.primary} style={styles.gauge} />
      )}
      {nodeMessage !== null && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {t('firmware.update.nodeMessage', { nodeMessage })}
        </Text>
      )}
    </>
  );
}

function RetryButton({ rolloutId: id, node: { nodeId, name = nodeId } }: RolloutNodeRowProps) {
  const runCommand = useAdminCommand();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      runCommand((api) => api.retryRollout({ params: { id }, body: { nodeIds: [nodeId] } })),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  return (
    <Button
      variant="text"
      size="small"
      label={t('common.retry')}
      aria-label={t('rollouts.nodes.retry', { name })}
      isLoading={isPending}
      onPress={() => mutate()}
      style={styles.retry}
    />
  );
}

/** Columns in a wide window, and otherwise lines. */
export function RolloutNodeRow({ rolloutId, node }: RolloutNodeRowProps) {
  const { nodeId, name = nodeId, status, canRetry, fwVersion } = node;
  const { tone, icon } = APPEARANCE_BY_STATUS[status];
  const { isExpanded, isLargeText } = useWindowLayout();
  const columns = isExpanded && !isLargeText ? columnStyles : undefined;
  const time = useTimeAgo(node.changedAt);
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Touchable
        onPress={() => openFleetNode(nodeId)}
        style={[styles.body, columns?.body, !canRetry && columns?.bodyWithoutRetry]}
      >
        <View style={[styles.titleLine, columns?.titleLine]}>
          <Text variant="labelLarge" style={[styles.name, columns?.name]}>
            {name}
          </Text>
          <Tag tone={tone} icon={icon} label={t(`rollouts.nodeStatuses.${status}`)} />
        </View>
        <View style={[styles.state, columns?.state]}>
          <NodeState node={node} />
        </View>
        <Text variant="labelMedium" color="onSurfaceVariant" style={columns?.details}>
          {t('rollouts.nodes.details', { version: fwVersion || '–', time })}
        </Text>
      </Touchable>
      {canRetry && <RetryButton rolloutId={rolloutId} node={node} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -4,
  },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { maxWidth: '100%' },
  state: { gap: spacing.xs },
  gauge: { height: 6, maxWidth: 240 },
  retry: { minWidth: RETRY_COLUMN_WIDTH },
});

const columnStyles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bodyWithoutRetry: { paddingRight: spacing.lg + RETRY_COLUMN_WIDTH },
  titleLine: { width: 310 },
  name: { width: 200 },
  state: { flex: 1 },
  details: { width: 160 },
});
