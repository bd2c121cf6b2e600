import { sql, type Expression } from 'kysely';
import {
  aggregateColumns,
  aggregateGroupColumns,
  HOURLY_PERIOD_US,
  SHORT_PERIOD_US,
} from '../aggregates';
import { matchRange, matchSeries, type RangeOperands } from './series-sql';

// An hourly aggregate is one row of history_aggregates. A short aggregate is such a row, an element
// of history_packed_aggregates, or, from a late sample until the next packing, the sum of both.

export const storedAggregateColumns = sql`
  ownership_id, param_key, period_us, time_us, ${aggregateColumns}, has_omitted_samples`;

/** Returns `storedAggregateColumns`, with one row for each period that `parts` covers. */
function mergeAggregates(...parts: Expression<unknown>[]) {
  const selections = parts.map((part) => sql`select ${storedAggregateColumns} from (${part}) part`);
  return sql`
    select ownership_id, param_key, period_us, time_us, ${aggregateGroupColumns},
      bool_or(has_omitted_samples) as has_omitted_samples
    from (${sql.join(selections, sql` union all `)}) parts
    group by 1, 2, 3, 4`;
}

export function unpackAggregates(packedRows: Expression<unknown>) {
  const periodUs = sql`${sql.lit(SHORT_PERIOD_US)}::bigint`;
  return sql`
    select *, ${periodUs} as period_us, last_time_us / ${periodUs} * ${periodUs} as time_us,
      array[last_time_us, last_value] as last_sample
    from (
      select ownership_id, param_key, unnest(sample_counts) as sample_count,
        unnest(value_sums) as value_sum, unnest(min_values) as min_value,
        unnest(max_values) as max_value, unnest(last_times_us) as last_time_us,
        unnest(last_values) as last_value, unnest(omission_flags) as has_omitted_samples
      from (${packedRows}) packed
    ) elements`;
}

/** A subquery with the `storedAggregateColumns` of the periods that start in `range`. */
export function selectAggregates(range: RangeOperands, periodUs: number) {
  const rows = sql`
    select * from history_aggregates where ${matchRange(range)} and period_us = ${periodUs}`;
  if (periodUs === HOURLY_PERIOD_US) return sql`(${rows})`;
  const packedRows = sql`
    select * from history_packed_aggregates
    where ${matchSeries(range)} and hour_us > ${range.startUs}::bigint - ${HOURLY_PERIOD_US}
      and hour_us < ${range.endUs}`;
  return sql`(
    select * from (${mergeAggregates(rows, unpackAggregates(packedRows))}) periods
    where time_us >= ${range.startUs} and time_us < ${range.endUs}
  )`;
}

/** Adds `parts`, which have the `storedAggregateColumns`, to the rows of their periods. */
export function addAggregates(...parts: Expression<unknown>[]) {
  return sql`
    insert into history_aggregates as stored (${storedAggregateColumns})
    ${mergeAggregates(...parts)}
    order by 1, 2, 3, 4
    on conflict (ownership_id, param_key, period_us, time_us) do update set
      sample_count = stored.sample_count + excluded.sample_count,
      value_sum = stored.value_sum + excluded.value_sum,
      min_value = least(stored.min_value, excluded.min_value),
      max_value = greatest(stored.max_value, excluded.max_value),
      last_sample = greatest(stored.last_sample, excluded.last_sample),
      has_omitted_samples = stored.has_omitted_samples or excluded.has_omitted_samples`;
}

/** Rewrites the short aggregates of each of `hours` as one packed row. */
export function packAggregates(hours: Expression<unknown>) {
  const isInSeries = sql`
    (stored.ownership_id, stored.param_key) = (hours.ownership_id, hours.param_key)`;
  const periods = mergeAggregates(
    sql`table deleted_rows`,
    unpackAggregates(sql`table deleted_packed_rows`),
  );
  return sql`
    with deleted_rows as (
      delete from history_aggregates stored using ${hours}
      where ${isInSeries} and period_us = ${SHORT_PERIOD_US}
        and time_us >= hours.hour_us and time_us < hours.hour_us + ${HOURLY_PERIOD_US}
      returning stored.*
    ),
    deleted_packed_rows as (
      delete from history_packed_aggregates stored using ${hours}
      where ${isInSeries} and stored.hour_us = hours.hour_us
      returning stored.*
    )
    insert into history_packed_aggregates (ownership_id, param_key, hour_us, sample_counts,
      value_sums, min_values, max_values, last_times_us, last_values, omission_flags)
    select ownership_id, param_key, time_us - time_us % ${HOURLY_PERIOD_US},
      array_agg(sample_count), array_agg(value_sum), array_agg(min_value), array_agg(max_value),
      array_agg(last_sample[1]), array_agg(last_sample[2]), array_agg(has_omitted_samples)
    from (${periods}) periods
    group by 1, 2, 3`;
}
