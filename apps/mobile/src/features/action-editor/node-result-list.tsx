import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Icon, sizes, spacing, Spinner, Text } from '../../ui';
import { describeFailure } from './automation-failure';
import type { NodeResult } from './use-node-writes';

const MAX_ROW_COUNT = 50;
/** Nodes that did not fail fill the list only up to this length. */
const MIN_ROW_COUNT = 5;

function isFailed({ outcome }: NodeResult): boolean {
  return typeof outcome === 'object';
}

function ResultRow({ result, successText }: { result: NodeResult; successText: string }) {
  const { nodeName, outcome } = result;
  const textByOutcome = { pending: t('automations.results.pending'), succeeded: successText };
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.icon}>
        {outcome === 'pending' && <Spinner isDecorative />}
        {outcome === 'succeeded' && <Icon name="check-circle" color="success" />}
        {isFailed(result) && <Icon name="alert-circle" color="error" />}
      </View>
      <View style={styles.texts}>
        <Text weight="medium">{nodeName}</Text>
        <Text variant="bodyMedium" color={isFailed(result) ? 'error' : 'onSurfaceVariant'}>
          {typeof outcome === 'object' ? describeFailure(outcome) : textByOutcome[outcome]}
        </Text>
      </View>
    </View>
  );
}

interface NodeResultListProps {
  results: NodeResult[];
  successText: string;
}

/** Lists the failed nodes first. */
export function NodeResultList({ results, successText }: NodeResultListProps) {
  const failedResults = results.filter(isFailed);
  const otherResults = results.filter((result) => !isFailed(result));
  const rowCount = Math.min(Math.max(failedResults.length, MIN_ROW_COUNT), MAX_ROW_COUNT);
  return (
    <View role="list" aria-live="polite" style={styles.list}>
      {[...failedResults, ...otherResults].slice(0, rowCount).map((result) => (
        <ResultRow key={result.nodeId} result={result} successText={successText} />
      ))}
      {results.length > rowCount && (
        <View accessible role="listitem">
          <Text color="onSurfaceVariant">
            {t('automations.actions.moreDevices', { count: results.length - rowCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: sizes.icon, alignItems: 'center' },
  texts: { flex: 1 },
});
