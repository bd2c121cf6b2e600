import { buildDevice } from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { createChartLayout } from '../../src/features/history/chart-layout';
import {
  findPeriod,
  getCalendarInterval,
  getEarlierPeriod,
  getLaterPeriod,
  HISTORY_RANGES,
  splitInterval,
} from '../../src/features/history/period';
import { buildSeries } from '../../src/features/history/series';
import { summarizeSeries } from '../../src/features/history/series-text';
import { describeUsageChange, formatUsage } from '../../src/features/history/usage-text';
import { fc } from '../support/fast-check';

const ENERGY = { unit: 'kWh', decimalCount: null };
const rangeArbitrary = fc.constantFrom(...HISTORY_RANGES);
const timeArbitrary = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2025, 0) });

function createHourlySeries(values, isStepped) {
  const formatHour = (hour) => new Date(hour * 3_600_000).toISOString();
  const points = values.map((value, hour) => ({
    timestamp: formatHour(hour),
    value,
    min: value,
    max: value,
  }));
  const query = { startTime: formatHour(0), endTime: formatHour(values.length) };
  return buildSeries({ points, previousValue: null, offlineIntervals: [] }, query, isStepped);
}

it('divides the period around any time into adjacent parts', () => {
  fc.assert(
    fc.property(rangeArbitrary, timeArbitrary, (range, timeMs) => {
      const interval = getCalendarInterval(range, timeMs);
      const parts = splitInterval(range, interval);
      expect(
        parts.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs),
      ).toHaveLength(1);
      expect([interval.startMs, ...parts.map(({ endMs }) => endMs)]).toEqual([
        ...parts.map(({ startMs }) => startMs),
        interval.endMs,
      ]);
    }),
  );
});

it('returns to the same period after a step back and a step forward', () => {
  fc.assert(
    fc.property(rangeArbitrary, fc.option(timeArbitrary), (range, timeMs) => {
      const period = findPeriod(range, timeMs);
      expect(getLaterPeriod(getEarlierPeriod(period))).toEqual(period);
    }),
  );
});

it.each([
  ['4.2 kWh', { value: 4.20007 }],
  ['0.034 kWh', { value: 0.03412 }],
  ['About 4 kWh', { value: 4, isEstimated: true }],
  ['At least 4 kWh', { value: 4, isIncomplete: true }],
  ['About 4 kWh or more', { value: 4, isEstimated: true, isIncomplete: true }],
  ['No reading', { value: null }],
])('formats a use as "%s"', (expectedText, amount) => {
  expect(formatUsage(ENERGY, amount)).toBe(expectedText);
});

it.each([
  ['8% less than the week before', { value: 100 }, 0],
  ['About 15% more than by this time last week', { value: 80, isEstimated: true }, null],
  [undefined, { value: 80, isIncomplete: true }, 0],
  [undefined, { value: 0 }, 0],
])('compares two totals as "%s"', (expectedText, previousTotal, startMs) => {
  expect(describeUsageChange({ value: 92 }, previousTotal, { range: 'week', startMs })?.text).toBe(
    expectedText,
  );
});

it("puts round ticks in the user's unit, and another unit on a second axis", () => {
  const buildTrace = (unit, values) => ({
    series: createHourlySeries(values, false),
    param: { dataType: 'float', name: unit, unit, decimalCount: null },
    context: { temperatureUnit: '°F' },
  });
  const layout = createChartLayout(
    buildTrace('°C', [16, 21]),
    buildTrace('%', [40, 60]),
    'day',
    326,
  );
  expect(layout.valueTicks.map(({ label }) => label)).toEqual(['60 °F', '65 °F', '70 °F']);
  expect(layout.rightTicks.map(({ label }) => label)).toEqual(['40%', '45%', '50%', '55%', '60%']);
});

it("summarizes a lock in its kind's words", () => {
  const params = [
    buildParam('State', { type: 'esp.param.lockstate', dataType: 'int', uiType: 'dropdown' }),
  ];
  const device = buildDevice('Door', { type: 'esp.device.lock', params });
  const summarizeValues = (values) =>
    summarizeSeries(createHourlySeries(values, true), device.params[0], { device });
  expect(summarizeValues([1, 0, 1])).toEqual(['Locked for 2 h']);
  expect(summarizeValues([1, 2])).toEqual(['Locked', 'Jammed']);
});

it.each([
  [[0, 0], 'Closed'],
  [[0, 40], 'Between Closed and 40% open'],
])('summarizes the positions %j as "%s"', (values, expectedText) => {
  const params = [buildParam('Position', { dataType: 'int' })];
  const device = buildDevice('Gate', { type: 'esp.device.garage-door', params });
  const series = createHourlySeries(values, true);
  expect(summarizeSeries(series, device.params[0], { device })).toEqual([expectedText]);
});
