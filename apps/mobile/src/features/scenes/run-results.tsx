import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useDevice, type WriteFailure } from '../../services';
import { Button, ButtonRow, Icon, spacing, Text } from '../../ui';
import { describeFailure, getDeviceKey } from '../action-editor';
import { summarizeResults, type DeviceResult, type SceneRunControls } from './use-scene-run';

const MAX_ROW_COUNT = 50;
/** Devices that did not fail fill the list only up to this length. */
const MIN_ROW_COUNT = 5;

function describeResult(failure: WriteFailure | null): string {
  if (failure === null) return t('scenes.run.success');
  const isDelivered = failure.reason === 'not_confirmed' && failure.isDelivered;
  return isDelivered ? t('scenes.run.unconfirmed') : describeFailure(failure);
}

function ResultRow({ result }: { result: DeviceResult }) {
  const { deviceName, failure } = result;
  const device = useDevice(result);
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon
        name={failure ? 'alert-circle' : 'check-circle'}
        color={failure ? 'error' : 'success'}
      />
      <View style={styles.texts}>
        <Text weight="medium">{device?.displayName ?? deviceName}</Text>
        <Text variant="bodyMedium" color={failure ? 'error' : 'onSurfaceVariant'}>
          {describeResult(failure)}
        </Text>
      </View>
    </View>
  );
}

/** Lists the failed devices first. */
export function RunResults({ run }: { run: SceneRunControls }) {
  const { results, isPending } = run;
  const failedResults = results.filter(({ failure }) => failure);
  const otherResults = results.filter(({ failure }) => !failure);
  const rowCount = Math.min(Math.max(failedResults.length, MIN_ROW_COUNT), MAX_ROW_COUNT);
  return (
    <View style={styles.results}>
      <Text role="alert" variant="labelLarge" color="onSurfaceVariant">
        {summarizeResults(results)}
      </Text>
      <View role="list" aria-live="polite" style={styles.list}>
        {[...failedResults, ...otherResults].slice(0, rowCount).map((result) => (
          <ResultRow key={getDeviceKey(result)} result={result} />
        ))}
        {results.length > rowCount && (
          <View accessible role="listitem">
            <Text color="onSurfaceVariant">
              {t('automations.actions.moreDevices', { count: results.length - rowCount })}
            </Text>
          </View>
        )}
      </View>
      <ButtonRow>
        <Button
          variant="text"
          size="small"
          label={t('scenes.run.dismiss')}
          disabled={isPending}
          onPress={run.dismissResults}
        />
        <Button
          variant="tonal"
          size="small"
          label={t('common.retry')}
          disabled={!run.canRun}
          isLoading={isPending}
          onPress={run.retryFailedActions}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
