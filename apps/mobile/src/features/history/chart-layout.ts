import type { Param } from '@sdc/contracts';
import { scaleLinear, scaleTime } from 'd3-scale';
import { TIME_FORMAT_OPTIONS } from '../../ui';
import { formatParamValue } from '../controls';
import type { HistoryRange } from './history-query';
import { getValueExtent, type Series } from './series';

export const CHART_HEIGHT = 148;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 26;
/** Leaves room for a marker at either end of the plot. */
const PLOT_MARGIN = 6;
/** An upper estimate for the axis font, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.5;
const VALUE_TICK_COUNT = 3;

const TIME_AXIS_BY_RANGE: Record<HistoryRange, [number, Intl.DateTimeFormatOptions]> = {
  day: [4, TIME_FORMAT_OPTIONS],
  week: [7, { weekday: 'short' }],
  month: [4, { month: 'short', day: 'numeric' }],
  year: [12, { month: 'short' }],
};

function createStateAxis(param: Param) {
  const scale = scaleLinear([0, 1], [PLOT_BOTTOM, PLOT_TOP]);
  const ticks = [0, 1].map((value) => ({
    y: scale(value),
    label: formatParamValue(param, value > 0),
  }));
  return { scale, ticks };
}

function createNumberAxis(series: Series, param: Param) {
  const [min, max] = getValueExtent(series);
  const bounds = series.isStepped ? param.bounds : null;
  const padding = min === max ? Math.max(1, Math.abs(min) / 100) : 0;
  const scale = scaleLinear([PLOT_BOTTOM, PLOT_TOP]).domain(
    bounds
      ? [Math.min(min, bounds.min), Math.max(max, bounds.max)]
      : [min - padding, max + padding],
  );
  if (!bounds) scale.nice(VALUE_TICK_COUNT);
  const ticks = scale
    .ticks(VALUE_TICK_COUNT)
    .filter((value) => param.dataType === 'float' || Number.isInteger(value))
    .map((value) => ({ y: scale(value), label: formatParamValue(param, value) }));
  return { scale, ticks };
}

export type ChartLayout = ReturnType<typeof createChartLayout>;

export function createChartLayout(
  series: Series,
  param: Param,
  range: HistoryRange,
  width: number,
) {
  const valueAxis =
    param.dataType === 'bool' ? createStateAxis(param) : createNumberAxis(series, param);
  const labelLength = Math.max(0, ...valueAxis.ticks.map(({ label }) => label.length));
  const left = labelLength * CHARACTER_WIDTH + PLOT_MARGIN;
  const right = width - PLOT_MARGIN;
  const timeScale = scaleTime([series.startMs, series.endMs], [left, right]).clamp(true);

  // The ticks fall on whole local hours, days or months, also across a daylight saving change.
  const [tickCount, formatOptions] = TIME_AXIS_BY_RANGE[range];
  const format = new Intl.DateTimeFormat(undefined, formatOptions);
  const ticks = timeScale
    .ticks(tickCount)
    .map((time) => ({ x: timeScale(time), label: format.format(time) }));
  const labelWidth = Math.max(...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH;
  const stride = Math.ceil((ticks.length * (labelWidth + CHARACTER_WIDTH)) / (right - left));
  const timeTicks = ticks.filter(
    ({ x }, index) => index % stride === 0 && x >= labelWidth / 2 && x <= width - labelWidth / 2,
  );

  return {
    left,
    right,
    timeScale,
    timeTicks,
    valueScale: valueAxis.scale,
    valueTicks: valueAxis.ticks,
  };
}
