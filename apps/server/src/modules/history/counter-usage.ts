import type { Usage, UsageAmount } from '@sdc/contracts';
import { MINUTE_MS } from '../../platform/clock';
import type { Bucket } from './history.repository';

/** Readings this close count as continuous. Every time zone's offset is a multiple of it. */
export const USAGE_RESOLUTION_US = 15 * MINUTE_MS * 1000;
/** A smaller decrease is noise, or a total that the node saved some time before it restarted. */
const MAX_RESET_RATIO = 0.5;
/** An amount is an estimate if more than this share of it could belong to another period. */
const MAX_UNCERTAIN_RATIO = 0.05;
/** Firmware prints floats with five decimals. */
const DECIMAL_COUNT = 5;

export interface CounterReading {
  timeUs: number;
  value: number;
  /** The lowest sample that may lie between the previous reading and this one. */
  minValue: number;
}

/** The use between two consecutive readings. */
interface Increase {
  startUs: number;
  endUs: number;
  amount: number;
  hasDecrease: boolean;
}

/**
 * Returns two samples of each bucket: the last one, and before it the peak that preceded a reset or
 * else the lowest. The time of the first assumes that the samples are evenly spaced.
 */
export function listReadings(buckets: Bucket[], bucketUs: number): CounterReading[] {
  return buckets.flatMap(({ timeUs, sampleCount, minValue, maxValue, lastSample }) => {
    const [lastUs, lastValue] = lastSample;
    const lastReading = { timeUs: lastUs, value: lastValue, minValue };
    // The first sample is not known to lie on the start of the bucket, which may be a boundary.
    const firstUs = Math.max(timeUs + 1, lastUs - bucketUs + bucketUs / sampleCount);
    const value = lastValue < maxValue ? maxValue : minValue;
    const firstReading = { timeUs: Math.min(firstUs, lastUs - 1), value, minValue: value };
    // Firmware reports 0 at boot until it has read its meter, so 0 is no evidence of a reset.
    return (sampleCount === 1 ? [lastReading] : [firstReading, lastReading]).filter(
      (reading) => reading.value > 0,
    );
  });
}

function computeIncrease(previous: CounterReading, current: CounterReading): Increase {
  const isReset = current.value < previous.value * MAX_RESET_RATIO;
  return {
    startUs: previous.timeUs,
    endUs: Math.max(current.timeUs, previous.timeUs + 1),
    amount: isReset ? current.value : Math.max(0, current.value - previous.value),
    hasDecrease: current.minValue < previous.value,
  };
}

function sumIncreases(increases: Increase[], startUs: number, endUs: number): UsageAmount {
  let value = 0;
  let uncertainAmount = 0;
  let coveredUs = 0;
  let hasLostUse = false;
  for (const increase of increases) {
    const overlapUs = Math.min(endUs, increase.endUs) - Math.max(startUs, increase.startUs);
    if (overlapUs <= 0) continue;
    const durationUs = increase.endUs - increase.startUs;
    value += (increase.amount * overlapUs) / durationUs;
    coveredUs += overlapUs;
    if (durationUs <= USAGE_RESOLUTION_US) continue;
    if (overlapUs < durationUs) uncertainAmount += increase.amount;
    hasLostUse ||= increase.hasDecrease;
  }
  if (coveredUs === 0) return { value: null, isEstimated: false, isIncomplete: true };
  return {
    value: Number(value.toFixed(DECIMAL_COUNT)),
    isEstimated: uncertainAmount > value * MAX_UNCERTAIN_RATIO,
    isIncomplete: hasLostUse || endUs - startUs - coveredUs > USAGE_RESOLUTION_US,
  };
}

/** Divides each increase among the periods that it overlaps, in proportion to time. */
export function computeUsage(
  readings: CounterReading[],
  boundariesUs: number[],
  currentUs: number,
): Usage {
  const increases = readings.flatMap((reading, index) => {
    const previous = readings[index - 1];
    return previous ? computeIncrease(previous, reading) : [];
  });
  const sumPeriod = (startUs: number, endUs: number) =>
    sumIncreases(increases, startUs, Math.min(endUs, currentUs));
  return {
    periods: boundariesUs.flatMap((startUs, index) => {
      const endUs = boundariesUs[index + 1];
      return endUs === undefined ? [] : sumPeriod(startUs, endUs);
    }),
    total: sumPeriod(Math.min(...boundariesUs), Math.max(...boundariesUs)),
  };
}
