import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeUsage, listReadings } from '../../src/modules/history/counter-usage';

const MINUTE_US = 60_000_000;
const HOUR_US = 60 * MINUTE_US;

/** Computes the usage from hourly aggregates of `[minute, value]` samples. */
function computeHourlyUsage(samples, boundaryHours) {
  const bucketsByHour = new Map();
  for (const [minute, value] of samples) {
    const hour = Math.floor(minute / 60);
    const { sampleCount = 0, minValue = value, maxValue = value } = bucketsByHour.get(hour) ?? {};
    bucketsByHour.set(hour, {
      timeUs: hour * HOUR_US,
      sampleCount: sampleCount + 1,
      minValue: Math.min(minValue, value),
      maxValue: Math.max(maxValue, value),
      lastSample: [minute * MINUTE_US, value],
    });
  }
  const readings = listReadings([...bucketsByHour.values()], HOUR_US);
  return computeUsage(
    readings,
    boundaryHours.map((hour) => hour * HOUR_US),
    Infinity,
  );
}

/** A meter that resets at most once an hour, and sometimes reports 0 before its total. */
const meterArbitrary = fc
  .array(
    fc.record({
      delayMinutes: fc.oneof(fc.integer({ min: 2, max: 20 }), fc.integer({ min: 2, max: 600 })),
      amount: fc.integer({ min: 1, max: 5 }),
      event: fc.constantFrom('none', 'none', 'reset', 'boot'),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map((steps) => {
    let [minute, total, trueUsage] = [0, 10_000, 0];
    const samples = [[minute, total]];
    for (const { delayMinutes, amount, event } of steps) {
      // A first hour of heavy use lets the counter be reset again.
      const isNewHour = Math.floor((minute + delayMinutes) / 60) > Math.floor(minute / 60);
      const increase = isNewHour && total < 1000 ? 1000 : amount;
      minute += delayMinutes + (samples.length === 1 ? 60 : 0);
      if (event === 'boot') samples.push([minute, 0]);
      total = (event === 'reset' && total >= 1000 ? 0 : total) + increase;
      trueUsage += increase;
      samples.push([minute + 0.1, total]);
    }
    return { samples, trueUsage };
  });

it('finds the true use across resets, boot reports and gaps, for any periods', () => {
  const hoursArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 499 }));
  fc.assert(
    fc.property(meterArbitrary, hoursArbitrary, ({ samples, trueUsage }, hours) => {
      const boundaryHours = [0, ...hours.sort((first, second) => first - second), 500];
      const { periods, total } = computeHourlyUsage(samples, boundaryHours);
      expect(total.value).toBe(trueUsage);
      expect(periods.reduce((sum, { value }) => sum + (value ?? 0), 0)).toBeCloseTo(trueUsage, 3);
      expect(periods.filter(({ value }) => (value ?? 0) < 0)).toEqual([]);
    }),
  );
});

it('counts no use for a total that was restored from an earlier save', () => {
  const samples = [
    [0, 500],
    [60, 502],
    [120, 501],
    [180, 503],
  ];
  expect(computeHourlyUsage(samples, [0, 3]).total).toMatchObject({ value: 4, isIncomplete: true });
});

it('knows that nothing was used in a gap after which the total is the same', () => {
  const { periods } = computeHourlyUsage(
    [
      [0, 7],
      [72 * 60, 7],
    ],
    [24, 48],
  );
  expect(periods).toEqual([{ value: 0, isEstimated: false, isIncomplete: false }]);
});
