import { sql } from 'kysely';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock';

/** Serves charts of a day or a week. These aggregates are kept as long as the raw samples. */
export const SHORT_PERIOD_US = 5 * MINUTE_MS * 1000;
export const HOURLY_PERIOD_US = HOUR_MS * 1000;

export function floorToPeriod(timeUs: number, periodUs: number): number {
  return Math.floor(timeUs / periodUs) * periodUs;
}

export function ceilToPeriod(timeUs: number, periodUs: number): number {
  return Math.ceil(timeUs / periodUs) * periodUs;
}

/** Rounding errors of the sum must not move the mean outside the samples. */
export function computeMean(
  aggregate: Record<'sampleCount' | 'valueSum' | 'minValue' | 'maxValue', number>,
): number {
  const { sampleCount, valueSum, minValue, maxValue } = aggregate;
  return Math.min(maxValue, Math.max(minValue, valueSum / sampleCount));
}

export const aggregateColumns = sql`sample_count, value_sum, min_value, max_value, last_sample`;

// The sums are ordered, so that their rounding does not depend on the form of storage.

/** Computes `aggregateColumns` from a group of samples. */
export const sampleGroupColumns = sql`
  count(*) as sample_count, sum(value order by value) as value_sum, min(value) as min_value,
  max(value) as max_value, max(array[time_us, value]) as last_sample`;

/** Computes `aggregateColumns` from a group of aggregates. */
export const aggregateGroupColumns = sql`
  sum(sample_count)::bigint as sample_count, sum(value_sum order by value_sum) as value_sum,
  min(min_value) as min_value, max(max_value) as max_value, max(last_sample) as last_sample`;
