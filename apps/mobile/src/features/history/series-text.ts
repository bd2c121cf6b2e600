import { MAX_HISTORY_POINT_COUNT, type Param } from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';
import { formatDuration } from '../../ui';
import { formatParamValue } from '../controls';
import { sumSeconds, sumSecondsOutside, type Interval } from './intervals';
import { getValueExtent, listStateSpans, type Series } from './series';
import type { Reading } from './series-cursor';

const MAX_DECIMAL_COUNT = 5;

/** The server returns only the longest intervals of a node that sleeps between its readings. */
function isCompleteList(intervals: Interval[]): boolean {
  return intervals.length < MAX_HISTORY_POINT_COUNT;
}

function describeOnTime(series: Series, param: Param): string {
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
  const state = formatParamValue(param, wasOn);
  const duration = formatDuration(wasOn ? onSeconds + mixedSeconds : sumStateSeconds('off'));
  const hasAllGaps = [series.offlineIntervals, series.unknownIntervals].every(isCompleteList);
  if (mixedSeconds === 0 && hasAllGaps) return t('history.summary.state', { state, duration });
  // A point that combines both states does not tell for how long each lasted.
  if (onSeconds === 0 || !hasAllGaps) return t('history.summary.stateAtMost', { state, duration });
  const minDuration = formatDuration(onSeconds);
  return t('history.summary.stateRange', { state, minDuration, duration });
}

/** Returns the summary texts of a series with at least one point. */
export function summarizeSeries(series: Series, param: Param): string[] {
  const [min, max] = getValueExtent(series);
  const valueTexts: string[] =
    param.dataType === 'bool'
      ? [describeOnTime(series, param)]
      : [
          t('history.summary.lowest', { value: formatParamValue(param, min) }),
          t('history.summary.highest', { value: formatParamValue(param, max) }),
        ];
  const offlineSeconds = sumSeconds(series.offlineIntervals);
  // Every node is offline for some seconds during its setup and at each restart.
  if (offlineSeconds < secondsInMinute) return valueTexts;
  const duration = formatDuration(offlineSeconds);
  const isComplete = isCompleteList(series.offlineIntervals);
  const textKey = isComplete ? 'history.summary.state' : 'history.summary.stateAtLeast';
  return [...valueTexts, t(textKey, { state: t('common.offline'), duration })];
}

export function describeReading(reading: Reading, param: Param): string {
  if (reading.type !== 'point') {
    return reading.type === 'offline' ? t('common.offline') : t('history.noReading');
  }
  const { value, min, max } = reading.point;
  const isBoolean = param.dataType === 'bool';
  const formatValue = (number: number) => formatParamValue(param, isBoolean ? number > 0 : number);
  if (min === max) return formatValue(value);
  if (isBoolean) return t('history.bothStates', { first: formatValue(1), second: formatValue(0) });

  // A mean gets no more decimals than two significant digits of the spread have.
  const decimalCount = Math.max(0, 1 - Math.floor(Math.log10(max - min)));
  return t('history.valueWithSpread', {
    value: formatValue(Number(value.toFixed(Math.min(decimalCount, MAX_DECIMAL_COUNT)))),
    min: formatValue(min),
    max: formatValue(max),
  });
}
