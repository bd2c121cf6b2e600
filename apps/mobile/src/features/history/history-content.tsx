import type { Device, Param } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  Button,
  getErrorMessage,
  Icon,
  radii,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
  useDeviceAppearance,
} from '../../ui';
import { CHART_HEIGHT } from './chart-layout';
import { ExportButton } from './export-button';
import { HistoryChart } from './history-chart';
import { useHistoryQuery, type HistoryRange } from './history-query';
import { summarizeSeries } from './series-text';

/** All states have the height of the chart with its footer, so the card does not jump. */
const CONTENT_HEIGHT = CHART_HEIGHT + sizes.touchTarget - spacing.sm;

interface HistoryContentProps {
  device: Device;
  param: Param;
  range: HistoryRange;
  width: number;
}

export function HistoryContent({ device, param, range, width }: HistoryContentProps) {
  const palette = useDeviceAppearance(device);
  const { data, error, refetch } = useHistoryQuery(device, param, range);

  if (error && !data) {
    return (
      <View style={styles.message}>
        <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t('history.loadFailed', { reason: getErrorMessage(error) })}
        </Text>
        <Button
          variant="tonal"
          size="small"
          label={t('common.retry')}
          onPress={() => void refetch()}
        />
      </View>
    );
  }
  if (!data || width === 0) {
    return (
      <SkeletonGroup>
        <Skeleton height={CONTENT_HEIGHT} borderRadius={radii.field} />
      </SkeletonGroup>
    );
  }
  if (data.series.segments.length === 0) {
    return (
      <View style={styles.message}>
        <Icon name="chart-line" />
        <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t('history.empty')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <HistoryChart series={data.series} {...{ param, range, palette, width }} />
      <View style={styles.footer}>
        <View style={styles.summary}>
          {summarizeSeries(data.series, param).map((summaryText) => (
            <Text key={summaryText} variant="labelMedium" color="onSurfaceVariant">
              {summaryText}
            </Text>
          ))}
        </View>
        <ExportButton device={device} query={data.query} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: CONTENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
});
