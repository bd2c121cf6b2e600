import { fromDisplayValue, getDisplayUnit, toDisplayValue, type Param } from '@sdc/contracts';
import { scaleLinear, scaleTime } from 'd3-scale';
import { TIME_FORMAT_OPTIONS } from '../../ui';
import type { FormatContext } from '../controls';
import type { HistoryRange } from './period';
import { getValueExtent, type Series } from './series';
import { formatSample, hasKindWording, hasTwoStates } from './series-text';

export const CHART_HEIGHT = 148;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 26;
export const VALUE_TICK_COUNT = 3;
/** Leaves room for a marker at either end of the plot. */
export const PLOT_MARGIN = 6;
/** An upper estimate for the axis font, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.5;

export const TIME_AXIS_BY_RANGE: Record<HistoryRange, [number, Intl.DateTimeFormatOptions]> = {
  day: [4, TIME_FORMAT_OPTIONS],
  week: [7, { weekday: 'short' }],
  month: [4, { month: 'short', day: 'numeric' }],
  year: [12, { month: 'short' }],
};

/** A series with all that is needed to name its values. */
export interface Trace {
  series: Series;
  param: Param;
  label: string;
  context: FormatContext;
}

export interface Axes {
  left: number;
  right: number;
  timeTicks: { x: number; label: string }[];
  valueTicks: { y: number; label: string }[];
  /** The axis of a compared value in another unit. */
  rightTicks?: { y: number; label: string }[];
}

function getLabelWidth(ticks: { label: string }[]): number {
  return Math.max(0, ...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH;
}

export function getAxisWidth(ticks: { label: string }[]): number {
  return getLabelWidth(ticks) + PLOT_MARGIN;
}

/** Drops the ticks whose labels would overlap or leave the chart. */
export function selectFittingTicks(ticks: Axes['timeTicks'], plotWidth: number, width: number) {
  const labelWidth = getLabelWidth(ticks);
  const stride = Math.ceil((ticks.length * (labelWidth + CHARACTER_WIDTH)) / plotWidth);
  return ticks.filter(
    ({ x }, index) => index % stride === 0 && x >= labelWidth / 2 && x <= width - labelWidth / 2,
  );
}

function createStateAxis({ param, context }: Trace) {
  const scale = scaleLinear([0, 1], [PLOT_BOTTOM, PLOT_TOP]);
  const ticks = [0, 1].map((value) => ({
    y: scale(value),
    label: formatSample(value, param, context),
  }));
  return { scale, ticks };
}

/** The scale is in the user's unit, so that the ticks are round numbers in °F too. */
function createValueAxis(trace: Trace, ...otherTraces: Trace[]) {
  const { series, param, context } = trace;
  if (hasTwoStates(series, param, context)) return createStateAxis(trace);

  const { temperatureUnit } = context;
  const bounds = series.isStepped && param.bounds ? [param.bounds.min, param.bounds.max] : [];
  const values = [
    ...bounds.map((value) => toDisplayValue(param, value, temperatureUnit)),
    ...[trace, ...otherTraces].flatMap((item) =>
      getValueExtent(item.series).map((value) =>
        toDisplayValue(item.param, value, temperatureUnit),
      ),
    ),
  ];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const resolution = param.decimalCount === null ? 0 : 10 ** -param.decimalCount;
  const padding =
    min === max ? Math.max(1, Math.abs(min) / 100) : Math.max(0, resolution - (max - min) / 2);
  const scale = scaleLinear([min - padding, max + padding], [PLOT_BOTTOM, PLOT_TOP]);
  if (bounds.length === 0) scale.nice(VALUE_TICK_COUNT);
  const ticks = scale
    .ticks(VALUE_TICK_COUNT)
    .filter(
      (value) => param.decimalCount === null || Number(value.toFixed(param.decimalCount)) === value,
    )
    .map((value) => ({
      y: scale(value),
      label: formatSample(fromDisplayValue(param, value, temperatureUnit), param, context),
    }));
  return { scale, ticks };
}

function canShareAxis(first: Trace, second: Trace): boolean {
  const traces = [first, second];
  if (first.param === second.param) {
    return (
      new Set(traces.map(({ series, param, context }) => hasTwoStates(series, param, context)))
        .size === 1
    );
  }
  const [firstUnit, secondUnit] = traces.map(({ param, context }) =>
    hasKindWording(param, context) ? null : getDisplayUnit(param, context.temperatureUnit),
  );
  return firstUnit !== null && firstUnit === secondUnit;
}

function createValueScale({ param, context }: Trace, displayScale: (value: number) => number) {
  return (value: number) => displayScale(toDisplayValue(param, value, context.temperatureUnit));
}

export type ChartLayout = ReturnType<typeof createChartLayout>;

export function createChartLayout(
  trace: Trace,
  comparedTrace: Trace | undefined,
  range: HistoryRange,
  width: number,
) {
  const otherTrace = comparedTrace?.series.segments.length === 0 ? undefined : comparedTrace;
  const isAxisShared = otherTrace !== undefined && canShareAxis(trace, otherTrace);
  const leftAxis = isAxisShared ? createValueAxis(trace, otherTrace) : createValueAxis(trace);
  const rightAxis = otherTrace && !isAxisShared ? createValueAxis(otherTrace) : undefined;
  const left = getAxisWidth(leftAxis.ticks);
  const right = width - getAxisWidth(rightAxis?.ticks ?? []);
  const timeScale = scaleTime([trace.series.startMs, trace.series.endMs], [left, right]).clamp(
    true,
  );

  // The ticks fall on whole local hours, days or months, also across a daylight saving change.
  const [tickCount, formatOptions] = TIME_AXIS_BY_RANGE[range];
  const format = new Intl.DateTimeFormat(undefined, formatOptions);
  const ticks = timeScale
    .ticks(tickCount)
    .map((time) => ({ x: timeScale(time), label: format.format(time) }));

  return {
    left,
    right,
    timeScale,
    timeTicks: selectFittingTicks(ticks, right - left, width),
    valueScale: createValueScale(trace, leftAxis.scale),
    valueTicks: leftAxis.ticks,
    comparedScale: createValueScale(otherTrace ?? trace, (rightAxis ?? leftAxis).scale),
    rightTicks: rightAxis?.ticks,
  };
}
