import { sql } from 'kysely';

export const aggregateColumns = sql`sample_count, value_sum, min_value, max_value, last_sample`;

/** Computes `aggregateColumns` from a group of samples. */
export const sampleGroupColumns = sql`
  count(*) as sample_count, sum(value) as value_sum, min(value) as min_value,
  max(value) as max_value, max(array[time_us, value]) as last_sample`;

/** Computes `aggregateColumns` from a group of aggregates. */
export const aggregateGroupColumns = sql`
  sum(sample_count)::bigint as sample_count, sum(value_sum) as value_sum,
  min(min_value) as min_value, max(max_value) as max_value, max(last_sample) as last_sample`;
