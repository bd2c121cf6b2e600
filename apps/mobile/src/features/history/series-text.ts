import { MAX_HISTORY_POINT_COUNT, type Param } from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { t } from '../../i18n';
import { formatDuration } from '../../ui';
import { formatParamValue } from '../controls';
import { getValueExtent, listStateSpans, type Interval, type Series } from './series';
import type { Reading } from './series-cursor';

const MAX_DECIMAL_COUNT = 5;

function sumSeconds(intervals: Interval[]): number {
  return intervals.reduce((sum, { startMs, endMs }) => sum + (endMs - startMs) / 1000, 0);
}

function describeOnTime(series: Series, param: Param): string {
  const spans = listStateSpans(series);
  const onSeconds = sumSeconds(spans.filter(({ state }) => state === 'on'));
  const mixedSeconds = sumSeconds(spans.filter(({ state }) => state === 'mixed'));
  const wasOn = spans.some(({ state }) => state !== 'off');
  const state = formatParamValue(param, wasOn);
  const duration = formatDuration(wasOn ? onSeconds + mixedSeconds : sumSeconds(spans));
  if (mixedSeconds === 0) return t('history.summary.state', { state, duration });
  // A point that combines both states does not tell for how long each lasted.
  if (onSeconds === 0) return t('history.summary.stateAtMost', { state, duration });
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
  // The server returns only the longest intervals of a node that sleeps between its readings.
  const isComplete = series.offlineIntervals.length < MAX_HISTORY_POINT_COUNT;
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
