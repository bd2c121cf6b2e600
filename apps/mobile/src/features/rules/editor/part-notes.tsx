import {
  evaluateComparison,
  getRevertProtection,
  readLevelPercent,
  type Comparison,
} from '@sdc/contracts';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useIsDataStale, useIsNodeOnline, useNodeStore } from '../../../services';
import { createThemedStyles, Gauge, radii, spacing, Text, useDeviceAppearance } from '../../../ui';
import { describeValue, findDeviceParam, listNamedValues } from '../sentence/device-params';
import type { RuleContext } from '../sentence/rule-context';
import { StatusLine } from '../status-line';

/** The value that `comparison` reads, with a gauge that marks the threshold if it has a range. */
export function LiveValue({
  comparison,
  context,
}: {
  comparison: Comparison;
  context: RuleContext;
}) {
  const styles = useStyles();
  const source = findDeviceParam(comparison, context);
  const { accentColor } = useDeviceAppearance(source?.device);
  const isOnline = useIsNodeOnline(comparison.nodeId);
  const isStale = useIsDataStale();
  if (source === undefined) return null;

  const { param } = source;
  const isCurrent = isOnline && !isStale && !param.isUnconfirmed;
  const value = describeValue(comparison, param.value, context);
  const percent = listNamedValues(source) ? null : readLevelPercent(param, param.value);
  const thresholdPercent = readLevelPercent(param, comparison.value) ?? 0;
  return (
    <View style={styles.row}>
      <Text variant="labelLarge" style={styles.value}>
        {param.value === null
          ? t('rules.editor.noValue')
          : t(`rules.editor.${isCurrent ? 'currentValue' : 'lastKnownValue'}`, { value })}
      </Text>
      <View style={styles.gauge}>
        {percent !== null && (
          <>
            <Gauge ratio={percent / 100} color={accentColor} style={styles.track} />
            <View style={[styles.threshold, { left: `${thresholdPercent}%` }]} />
          </>
        )}
      </View>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t(`rules.runs.test.${evaluateComparison(comparison, param.value) ? 'met' : 'notMet'}`)}
      </Text>
    </View>
  );
}

/** Says whether a revert on the node also works without the server. */
export function ProtectionNote({ nodeId }: { nodeId: string }) {
  const protection = useNodeStore(({ nodesById }) => {
    const node = nodesById.get(nodeId);
    return node && getRevertProtection(node, Date.now());
  });
  return (
    protection && (
      <StatusLine
        text={t(`rules.protection.${protection}`)}
        {...(protection === 'protected'
          ? { icon: 'shield-check-outline', color: 'success' }
          : { icon: 'shield-alert-outline', color: 'onSurfaceVariant' })}
      />
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flexShrink: 1 },
  gauge: { flexGrow: 1, justifyContent: 'center' },
  track: { height: spacing.sm },
  threshold: {
    position: 'absolute',
    width: 7,
    height: spacing.xl,
    marginLeft: -3,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.onSurface,
  },
}));
