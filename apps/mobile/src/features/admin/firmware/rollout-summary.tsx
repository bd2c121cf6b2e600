import type { Rollout } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  DetailLine,
  formatDateTime,
  formatDuration,
  radii,
  spacing,
  Text,
  useTheme,
} from '../../../ui';
import {
  APPEARANCE_BY_STATUS,
  countStatuses,
  describeRolloutProgress,
  RolloutStatusTag,
} from './rollout-status';

const BAR_STATUSES = ['succeeded', 'updating', 'failed', 'cancelled', 'waiting'] as const;

function CanaryLine({ rollout }: { rollout: Rollout }) {
  const { canaryCount: count, canariesPassedAt, observationSeconds } = rollout;
  if (canariesPassedAt !== null) {
    const time = formatDateTime(canariesPassedAt);
    const text = t('rollouts.plan.canariesPassed', { count, time });
    return <DetailLine icon="check-circle-outline" text={text} />;
  }
  const duration = formatDuration(observationSeconds);
  const text =
    observationSeconds > 0
      ? t('rollouts.plan.observedCanaries', { count, duration })
      : t('rollouts.plan.canaries', { count });
  return <DetailLine icon="timer-sand" text={text} />;
}

/** Omits the settings that have no effect on so few nodes. */
function RolloutPlan({ rollout }: { rollout: Rollout }) {
  const { nodes, canaryCount, maxFailureCount, requiresApproval, timeWindow } = rollout;
  const hasOtherNodes = nodes.length > Math.max(canaryCount, 1);
  const count = rollout.canariesPassedAt === null ? 1 : Math.max(maxFailureCount, 1);
  return (
    <>
      {hasOtherNodes && canaryCount > 0 && <CanaryLine rollout={rollout} />}
      {nodes.length > 1 && rollout.status === 'running' && (
        <DetailLine icon="shield-check-outline" text={t('rollouts.plan.failureLimit', { count })} />
      )}
      {requiresApproval && <DetailLine icon="account-check" text={t('rollouts.plan.approval')} />}
      {timeWindow && (
        <DetailLine icon="weather-night" text={t('rollouts.plan.timeWindow', timeWindow)} />
      )}
    </>
  );
}

export function RolloutSummary({ rollout }: { rollout: Rollout }) {
  const { colors } = useTheme();
  const segments = countStatuses(rollout.nodes, BAR_STATUSES).map((segment) => ({
    ...segment,
    backgroundColor: colors[APPEARANCE_BY_STATUS[segment.status].color],
  }));
  return (
    <>
      <View style={[styles.line, styles.titleLine]}>
        <Text variant="titleLarge" aria-live="polite">
          {describeRolloutProgress(rollout)}
        </Text>
        <RolloutStatusTag rollout={rollout} />
      </View>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ status, count, backgroundColor }) => (
          <View key={status} style={[styles.segment, { flexGrow: count, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.line}>
        {segments.map(({ status, label, backgroundColor }) => (
          <View key={status} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="bodyMedium">{label}</Text>
          </View>
        ))}
      </View>
      <RolloutPlan rollout={rollout} />
      {segments.some(({ status }) => status === 'updating') && (
        <DetailLine icon="server-outline" text={t('rollouts.shutdownWarning')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  titleLine: { justifyContent: 'space-between' },
  bar: { height: 14, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.full },
  segment: { minWidth: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
