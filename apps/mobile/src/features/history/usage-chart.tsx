import { formatQuantity, type Param } from '@sdc/contracts';
import { scaleLinear } from 'd3-scale';
import { useMemo, useState } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { t } from '../../i18n';
import { useTheme, type DevicePalette } from '../../ui';
import { ChartAxes } from './chart-axes';
import { ChartCursorArea } from './chart-cursor-area';
import {
  CHART_HEIGHT,
  getAxisWidth,
  PLOT_BOTTOM,
  PLOT_TOP,
  selectFittingTicks,
  TIME_AXIS_BY_RANGE,
  VALUE_TICK_COUNT,
} from './chart-layout';
import { ChartTooltip } from './chart-tooltip';
import type { Interval } from './intervals';
import type { HistoryRange } from './period';
import { formatPeriodPart } from './period-text';
import type { UsageBar } from './usage-query';
import { formatUsage } from './usage-text';

const MAX_CORNER_RADIUS = 4;

/** The left edge and the width of a bar, as fractions of its column. */
type BarExtent = [offset: number, width: number];
const SINGLE_BAR: BarExtent = [0.2, 0.6];
const COMPARED_BAR: BarExtent = [0.1, 0.25];
const MAIN_BAR: BarExtent = [0.42, 0.45];

export interface UsageTrace {
  bars: UsageBar[];
  param: Param;
  label: string;
}

interface UsageChartProps {
  trace: UsageTrace;
  comparedTrace: UsageTrace | undefined;
  /** The accessible name. */
  label: string;
  interval: Interval;
  range: HistoryRange;
  palette: DevicePalette;
  width: number;
}

function createBarLayout(
  bars: UsageBar[],
  comparedBars: UsageBar[] | undefined,
  param: Param,
  range: HistoryRange,
  width: number,
) {
  const format = new Intl.DateTimeFormat(
    undefined,
    range === 'month' ? { day: 'numeric' } : TIME_AXIS_BY_RANGE[range][1],
  );
  // Pairing by label keeps the hours aligned when one of the days has a daylight saving change.
  const comparedBarsByLabel = new Map(
    comparedBars?.map((bar) => [format.format(bar.startMs), bar]),
  );
  const maxValue = Math.max(...[...bars, ...(comparedBars ?? [])].map(({ value }) => value ?? 0));
  const scale = scaleLinear([0, maxValue > 0 ? maxValue : 1], [PLOT_BOTTOM, PLOT_TOP]).nice(
    VALUE_TICK_COUNT,
  );
  const valueTicks = scale.ticks(VALUE_TICK_COUNT).map((value) => ({
    y: scale(value),
    label: formatQuantity({ unit: value === 0 ? null : param.unit, decimalCount: null }, value),
  }));
  const left = getAxisWidth(valueTicks);
  const columnWidth = (width - left) / bars.length;
  const columns = bars.map((bar, index) => {
    const label = format.format(bar.startMs);
    return {
      bar,
      comparedBar: comparedBarsByLabel.get(label),
      label,
      x: left + (index + 0.5) * columnWidth,
    };
  });
  const timeTicks = selectFittingTicks(columns, width - left, width);
  return { left, right: width, valueTicks, timeTicks, scale, columns, columnWidth };
}

export function UsageChart({
  trace,
  comparedTrace,
  label,
  interval,
  range,
  palette,
  width,
}: UsageChartProps) {
  const { colors } = useTheme();
  const [cursorTimeMs, setCursorTimeMs] = useState<number | null>(null);
  const { bars, param } = trace;
  const comparedBars = comparedTrace?.bars;
  const layout = useMemo(
    () => createBarLayout(bars, comparedBars, param, range, width),
    [bars, comparedBars, param, range, width],
  );
  const { columns, columnWidth, left, scale } = layout;
  const cursorIndex = bars.findLastIndex(({ startMs, value }) =>
    cursorTimeMs === null ? value !== null : startMs <= cursorTimeMs,
  );
  const getColumn = (index: number) => columns[Math.max(0, Math.min(index, columns.length - 1))];
  const getTimeMs = (index: number) => getColumn(index)?.bar.startMs ?? interval.startMs;
  const column = getColumn(cursorIndex);
  if (column === undefined) return null;

  const lines = [formatUsage(param, column.bar), formatPeriodPart(range, column.bar)];
  if (comparedTrace && column.comparedBar) {
    const value = formatUsage(comparedTrace.param, column.comparedBar);
    lines.push(t('history.comparedValue', { label: comparedTrace.label, value }));
  }

  function renderBar(
    bar: UsageBar | undefined,
    [offset, widthRatio]: BarExtent,
    fill: string,
    stroke: string,
  ) {
    const value = bar?.value ?? null;
    if (!bar || value === null) return null;
    const barWidth = widthRatio * columnWidth;
    const top = scale(value);
    const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, PLOT_BOTTOM - top);
    return (
      <Path
        d={`M${(offset - 0.5) * columnWidth} ${PLOT_BOTTOM}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}V${PLOT_BOTTOM}Z`}
        fill={fill}
        stroke={stroke}
        {...((bar.isEstimated || bar.isIncomplete) && {
          fillOpacity: 0.35,
          strokeDasharray: '3 2',
        })}
      />
    );
  }

  return (
    <ChartCursorArea
      interval={interval}
      label={label}
      valueText={lines.join(', ')}
      cursorTimeMs={column.bar.startMs}
      getTimeAt={(x) => getTimeMs(Math.floor((x - left) / columnWidth))}
      getTimeAfterSteps={(stepCount) => getTimeMs(cursorIndex + stepCount)}
      onCursorChange={setCursorTimeMs}
    >
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <ChartAxes axes={layout} />
        {columns.map(({ bar, comparedBar, x }) => (
          <G key={bar.startMs} transform={`translate(${x} 0)`}>
            {renderBar(comparedBar, COMPARED_BAR, colors.surfaceVariant, colors.outline)}
            {renderBar(
              bar,
              comparedTrace ? MAIN_BAR : SINGLE_BAR,
              bar.startMs === cursorTimeMs ? palette.accentColor : palette.fillColor,
              palette.accentColor,
            )}
          </G>
        ))}
      </Svg>
      {cursorTimeMs !== null && <ChartTooltip lines={lines} x={column.x} width={width} />}
    </ChartCursorArea>
  );
}
