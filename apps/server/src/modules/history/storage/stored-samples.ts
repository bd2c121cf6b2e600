import { sql, type Expression } from 'kysely';
import { HOURLY_PERIOD_US } from '../aggregates';
import { matchRange, matchSeries, selectSeries, type RangeOperands } from './series-sql';

// A sample is either a row of history_samples or an element of history_packed_samples. The
// subqueries here return both forms, so a statement sees each sample once, also during packing.

/** Bounds what a read has to unpack at the edge of its range, whatever the sample rate. */
const MAX_PACKED_SAMPLE_COUNT = 500;
const SMALLINT_MODULUS = 2 ** 15;

/** A legacy table never holds the latest sample of a series. */
export const selectSampleSeries = sql`(
  ${selectSeries(sql`only history_samples`)} union ${selectSeries(sql`history_packed_samples`)}
)`;

function combineForms(rows: Expression<unknown>, packedRows: Expression<unknown>) {
  return sql`(
    select ownership_id, param_key, time_us, value from (${rows}) unpacked
    union all
    select ownership_id, param_key,
      base_time_us + index * step_us + deviation_ms * 1000 + coalesce(remainder_us, 0), value
    from (
      select ownership_id, param_key, base_time_us, step_us,
        generate_series(0, sample_count - 1) as index, unnest(deviations_ms) as deviation_ms,
        unnest(remainders_us) as remainder_us, unnest(sample_values) as value
      from (${packedRows}) packed
    ) elements
  )`;
}

function selectRows(range: RangeOperands) {
  return sql`select * from history_samples where ${matchRange(range)}`;
}

function selectPackedRows(range: RangeOperands) {
  return sql`
    select * from history_packed_samples
    where ${matchSeries(range)} and last_time_us >= ${range.startUs}
      and last_time_us < ${range.endUs}::bigint + ${HOURLY_PERIOD_US}
      and base_time_us < ${range.endUs}`;
}

function clipToRange(samples: Expression<unknown>, { startUs, endUs }: RangeOperands) {
  return sql`
    select time_us, value from ${samples} samples
    where time_us >= ${startUs} and time_us < ${endUs}`;
}

/** A subquery with the columns `time_us` and `value`, in no order. */
export function selectSamples(range: RangeOperands) {
  return sql`(${clipToRange(combineForms(selectRows(range), selectPackedRows(range)), range)})`;
}

/** Exceeds `limit` only to include all samples that have the time of the last one. */
export function selectFirstSamples(range: RangeOperands, limit: number) {
  const takeFirst = sql`order by time_us fetch first ${sql.lit(limit)} rows with ties`;
  // Only the first row can lack a sample of the range. The planner needs this bound to use the index.
  const takeFirstRows = sql`order by last_time_us limit ${sql.lit(limit + 1)}`;
  const sufficientTimeUs = sql`(
    select last_time_us from (
      select last_time_us, sum(sample_count) over (order by last_time_us) as running_count
      from (${selectPackedRows(range)} and base_time_us >= ${range.startUs} ${takeFirstRows}) packed
    ) counts
    where running_count >= ${limit} order by last_time_us limit 1
  )`;
  const samples = combineForms(
    sql`${selectRows(range)} ${takeFirst}`,
    sql`${selectPackedRows(range)} and last_time_us
      <= coalesce(${sufficientTimeUs}, ${range.endUs}::bigint + ${HOURLY_PERIOD_US}) ${takeFirstRows}`,
  );
  return sql`(${clipToRange(samples, range)} ${takeFirst})`;
}

/** `endUs` must be a whole millisecond, so that a row with an earlier base has a sample before it. */
export function selectLastSample(range: RangeOperands) {
  const samples = combineForms(
    sql`${selectRows(range)} order by time_us desc fetch first row with ties`,
    sql`${selectPackedRows(range)} order by last_time_us desc limit 1`,
  );
  return sql`(${clipToRange(samples, range)} order by time_us desc, value desc limit 1)`;
}

/**
 * Rewrites all samples of `hours` as packed rows that do not overlap. Each time is stored as its
 * deviation from even spacing, and PostgreSQL compresses the arrays.
 */
export function packSamples(hours: Expression<unknown>) {
  const deleteHours = (table: string, timeColumn: string) => sql`
    delete from ${sql.table(table)} stored using ${hours}
    where (stored.ownership_id, stored.param_key) = (hours.ownership_id, hours.param_key)
      and ${sql.ref(timeColumn)} >= hours.hour_us
      and ${sql.ref(timeColumn)} < hours.hour_us + ${HOURLY_PERIOD_US}
    returning stored.*`;
  return sql`
    with deleted_rows as (${deleteHours('history_samples', 'time_us')}),
    deleted_packed_rows as (${deleteHours('history_packed_samples', 'last_time_us')}),
    ranked as (
      select *, time_us / ${sql.lit(HOURLY_PERIOD_US)} as hour_index, rank() over (
        partition by ownership_id, param_key, time_us / ${sql.lit(HOURLY_PERIOD_US)}
        order by time_us
      )
      from ${combineForms(sql`table deleted_rows`, sql`table deleted_packed_rows`)} samples
    ),
    sample_groups as (
      select ownership_id, param_key, count(*) as sample_count,
        min(time_us) / 1000 * 1000 as base_time_us, max(time_us) as last_time_us,
        (max(time_us) - min(time_us)) / greatest(count(*) - 1, 1) / 1000 * 1000 as step_us,
        array_agg(time_us order by time_us) as times_us,
        array_agg(value order by time_us, value) as sample_values
      from ranked
      group by ownership_id, param_key, hour_index, (rank - 1) / ${MAX_PACKED_SAMPLE_COUNT}
    )
    insert into history_packed_samples (ownership_id, param_key, sample_count, base_time_us,
      last_time_us, step_us, sample_values, deviations_ms, remainders_us)
    select ownership_id, param_key, sample_count, base_time_us, last_time_us, step_us,
      sample_values, deviations_ms, case when 0 <> any(remainders_us) then remainders_us end
    from sample_groups, lateral (
      select array_agg(deviation_ms order by ordinality) as deviations_ms,
        array_agg(deviation_us - deviation_ms * 1000 order by ordinality) as remainders_us
      from unnest(times_us) with ordinality as times (time_us),
        lateral (select time_us - base_time_us - (ordinality - 1) * step_us as deviation_us) exact,
        lateral (select deviation_us / 1000 % ${SMALLINT_MODULUS} as deviation_ms) truncated
    ) deviations`;
}
