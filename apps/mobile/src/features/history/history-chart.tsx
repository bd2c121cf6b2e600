import { useMemo, useState } from 'react';
import Svg, { Line } from 'react-native-svg';
import { t } from '../../i18n';
import { formatDateTime, useTheme, type DevicePalette } from '../../ui';
import { ChartAxes, GapBands } from './chart-axes';
import { ChartCursorArea } from './chart-cursor-area';
import { CHART_HEIGHT, createChartLayout, PLOT_BOTTOM, PLOT_TOP, type Trace } from './chart-layout';
import { ComparedPlot, LinePlot, PointMarker, TimelinePlot } from './chart-plots';
import { ChartTooltip } from './chart-tooltip';
import type { HistoryRange } from './period';
import { getReading, moveCursor } from './series-cursor';
import { describeReading, hasTwoStates } from './series-text';

interface HistoryChartProps {
  trace: Trace;
  comparedTrace: Trace | undefined;
  /** The accessible name. */
  label: string;
  range: HistoryRange;
  palette: DevicePalette;
  width: number;
}

function describeComparedReading(
  { series, param, label, context }: Trace,
  elapsedMs: number,
): string {
  const value = describeReading(getReading(series, series.startMs + elapsedMs), param, context);
  return t('history.comparedValue', { label, value });
}

export function HistoryChart({
  trace,
  comparedTrace,
  label,
  range,
  palette,
  width,
}: HistoryChartProps) {
  const { series, param, context } = trace;
  const { colors } = useTheme();
  const [cursorTimeMs, setCursorTimeMs] = useState<number | null>(null);
  const layout = useMemo(
    () => createChartLayout(trace, comparedTrace, range, width),
    [trace, comparedTrace, range, width],
  );
  const isTimeline = hasTwoStates(series, param, context);
  const Plot = isTimeline ? TimelinePlot : LinePlot;
  const hasCursor = cursorTimeMs !== null;
  const timeMs = cursorTimeMs ?? series.endMs;
  const reading = getReading(series, timeMs);
  const lines = [describeReading(reading, param, context), formatDateTime(reading.timeMs)];
  if (comparedTrace)
    lines.push(describeComparedReading(comparedTrace, reading.timeMs - series.startMs));
  const x = layout.timeScale(reading.timeMs);

  return (
    <ChartCursorArea
      interval={series}
      label={label}
      valueText={lines.join(', ')}
      cursorTimeMs={timeMs}
      getTimeAt={(pointerX) => layout.timeScale.invert(pointerX).getTime()}
      getTimeAfterSteps={(stepCount) => moveCursor(series, timeMs, stepCount)}
      onCursorChange={setCursorTimeMs}
    >
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <GapBands layout={layout} gaps={series.gaps} />
        <ChartAxes axes={layout} />
        <Plot series={series} layout={layout} palette={palette} />
        {comparedTrace && (
          <ComparedPlot
            series={comparedTrace.series}
            layout={layout}
            offsetMs={series.startMs - comparedTrace.series.startMs}
          />
        )}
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
      {hasCursor && <ChartTooltip lines={lines} x={x} width={width} />}
    </ChartCursorArea>
  );
}
