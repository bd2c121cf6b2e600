import type { Param } from '@sdc/contracts';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { t } from '../../i18n';
import {
  createThemedStyles,
  formatDateTime,
  spacing,
  Text,
  useTheme,
  type DevicePalette,
} from '../../ui';
import { ChartAxes } from './chart-axes';
import { ChartCursorArea } from './chart-cursor-area';
import { CHART_HEIGHT, createChartLayout, PLOT_BOTTOM, PLOT_TOP } from './chart-layout';
import { LinePlot, PointMarker, TimelinePlot } from './chart-plots';
import type { HistoryRange } from './history-query';
import type { Series } from './series';
import { getReading } from './series-cursor';
import { describeReading, summarizeSeries } from './series-text';

interface HistoryChartProps {
  series: Series;
  param: Param;
  range: HistoryRange;
  palette: DevicePalette;
  width: number;
}

export function HistoryChart({ series, param, range, palette, width }: HistoryChartProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [cursorTimeMs, setCursorTimeMs] = useState<number | null>(null);
  const layout = useMemo(
    () => createChartLayout(series, param, range, width),
    [series, param, range, width],
  );
  const isTimeline = param.dataType === 'bool';
  const Plot = isTimeline ? TimelinePlot : LinePlot;
  const hasCursor = cursorTimeMs !== null;
  const reading = getReading(series, cursorTimeMs ?? series.endMs);
  const readingText = describeReading(reading, param);
  const timeText = formatDateTime(reading.timeMs);
  const x = layout.timeScale(reading.timeMs);
  const summary = summarizeSeries(series, param).join('. ');

  return (
    <ChartCursorArea
      series={series}
      layout={layout}
      label={t(`history.chartLabels.${range}`, { name: param.name, summary })}
      valueText={t('common.labelWithValue', { label: readingText, value: timeText })}
      cursorTimeMs={cursorTimeMs ?? series.endMs}
      onCursorChange={setCursorTimeMs}
    >
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <ChartAxes layout={layout} gaps={series.gaps} />
        <Plot series={series} layout={layout} palette={palette} />
        {hasCursor && (
          <Line x1={x} x2={x} y1={PLOT_TOP} y2={PLOT_BOTTOM} stroke={colors.onSurface} />
        )}
        {hasCursor && !isTimeline && reading.type === 'point' && (
          <PointMarker
            x={x}
            y={layout.valueScale(reading.point.value)}
            color={palette.accentColor}
          />
        )}
      </Svg>
      {hasCursor && (
        // The two spacers keep the tooltip above the cursor and within the chart's width.
        <View aria-hidden style={styles.tooltipRow}>
          <View style={{ flexGrow: x }} />
          <View style={styles.tooltip}>
            <Text variant="labelLarge" color="inverseOnSurface" align="center">
              {readingText}
            </Text>
            <Text variant="labelMedium" color="inverseOnSurface" align="center">
              {timeText}
            </Text>
          </View>
          <View style={{ flexGrow: width - x }} />
        </View>
      )}
    </ChartCursorArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tooltipRow: {
    position: 'absolute',
    right: 0,
    bottom: CHART_HEIGHT - PLOT_TOP,
    left: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.inverseSurface,
  },
}));
