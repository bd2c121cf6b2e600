import { MAX_HISTORY_POINT_COUNT, type Param } from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';
import { formatDuration } from '../../ui';
import { formatParamValue, getValueWording, type FormatContext } from '../controls';
import { isStateParam } from './history-params';
import { sumSeconds, sumSecondsOutside, type Interval } from './intervals';
import { getValueExtent, listStateSpans, type Series } from './series';
import type { Reading } from './series-cursor';

const MAX_DECIMAL_COUNT = 5;

/** The history stores false as 0 and true as 1. */
export function formatSample(value: number, param: Param, context: FormatContext): string {
  return formatParamValue(param, param.dataType === 'bool' ? value > 0 : value, context);
}

export function hasKindWording(param: Param, { device }: FormatContext): boolean {
  return device !== undefined && getValueWording(device, param, 0) !== undefined;
}

/** False for a lock that was jammed, which is a third state. */
export function hasTwoStates(series: Series, param: Param, { device }: FormatContext): boolean {
  return (
    isStateParam(param, device) &&
    getValueExtent(series).every((value) => value === 0 || value === 1)
  );
}

/** The server returns only the longest intervals of a node that sleeps between its readings. */
function isCompleteList(intervals: Interval[]): boolean {
  return intervals.length < MAX_HISTORY_POINT_COUNT;
}

function describeOnTime(series: Series, param: Param, context: FormatContext): string {
  const spans = listStateSpans(series);
  // A span runs through the gaps that are too short to draw.
  const excludedIntervals = [...series.offlineIntervals, ...series.unknownIntervals];
  const sumStateSeconds = (summedState: string) =>
    sumSecondsOutside(
      spans.filter(({ state }) => state === summedState),
      excludedIntervals,
    );
  const onSeconds = sumStateSeconds('on');
  const mixedSeconds = sumStateSeconds('mixed');
  const wasOn = spans.some(({ state }) => state !== 'off');
  const state = formatSample(Number(wasOn), param, context);
  const duration = formatDuration(wasOn ? onSeconds + mixedSeconds : sumStateSeconds('off'));
  const hasAllGaps = [series.offlineIntervals, series.unknownIntervals].every(isCompleteList);
  if (mixedSeconds === 0 && hasAllGaps) return t('history.summary.state', { state, duration });
  // A point that combines both states does not tell for how long each lasted.
  if (onSeconds === 0 || !hasAllGaps) return t('history.summary.stateAtMost', { state, duration });
  const minDuration = formatDuration(onSeconds);
  return t('history.summary.stateRange', { state, minDuration, duration });
}

function summarizeValues(series: Series, param: Param, context: FormatContext): string[] {
  if (hasTwoStates(series, param, context)) return [describeOnTime(series, param, context)];
  const formatValue = (value: number) => formatSample(value, param, context);
  if (isStateParam(param, context.device)) {
    return [
      ...new Set(series.segments.flat().flatMap(({ min, max }) => [min, max].map(formatValue))),
    ];
  }
  const [min, max] = getValueExtent(series);
  const extent = { min: formatValue(min), max: formatValue(max) };
  if (hasKindWording(param, context))
    return [extent.min === extent.max ? extent.min : t('history.summary.between', extent)];
  return [
    t('history.summary.lowest', { value: extent.min }),
    t('history.summary.highest', { value: extent.max }),
  ];
}

/** Returns the summary texts of a series with at least one point. */
export function summarizeSeries(
  series: Series,
  param: Param,
  context: FormatContext = {},
): string[] {
  const valueTexts = summarizeValues(series, param, context);
  const offlineSeconds = sumSeconds(series.offlineIntervals);
  // Every node is offline for some seconds during its setup and at each restart.
  if (offlineSeconds < secondsInMinute) return valueTexts;
  const duration = formatDuration(offlineSeconds);
  const isComplete = isCompleteList(series.offlineIntervals);
  const textKey = isComplete ? 'history.summary.state' : 'history.summary.stateAtLeast';
  return [...valueTexts, t(textKey, { state: t('common.offline'), duration })];
}

export function describeReading(
  reading: Reading,
  param: Param,
  context: FormatContext = {},
): string {
  if (reading.type !== 'point') {
    return reading.type === 'offline' ? t('common.offline') : t('history.noReading');
  }
  const { value, min, max } = reading.point;
  const formatValue = (number: number) => formatSample(number, param, context);
  if (min === max) return formatValue(value);
  if (isStateParam(param, context.device)) {
    return t('history.bothStates', { first: formatValue(max), second: formatValue(min) });
  }

  // A mean gets no more decimals than two significant digits of the spread have.
  const decimalCount = Math.max(0, 1 - Math.floor(Math.log10(max - min)));
  return t('history.valueWithSpread', {
    value: formatValue(Number(value.toFixed(Math.min(decimalCount, MAX_DECIMAL_COUNT)))),
    min: formatValue(min),
    max: formatValue(max),
  });
}
