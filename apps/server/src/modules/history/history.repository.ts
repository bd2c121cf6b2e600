import { sql, type Expression } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import {
  aggregateColumns,
  aggregateGroupColumns,
  ceilToPeriod,
  floorToPeriod,
  HOURLY_PERIOD_US,
  sampleGroupColumns,
  SHORT_PERIOD_US,
} from './aggregates';

/** The samples of one param from `startUs` up to, but excluding, `endUs`. */
export interface SeriesRange {
  ownershipId: number;
  paramKey: number;
  startUs: number;
  endUs: number;
}

export type Bucket = Omit<
  Tables['historyAggregates'],
  'ownershipId' | 'paramKey' | 'periodUs' | 'hasOmittedSamples'
>;

export function matchSeries({ ownershipId, paramKey }: SeriesRange) {
  return sql<boolean>`ownership_id = ${ownershipId} and param_key = ${paramKey}`;
}

function shrinkToWholePeriods({ startUs, endUs }: SeriesRange, periodUs: number) {
  return { startUs: ceilToPeriod(startUs, periodUs), endUs: floorToPeriod(endUs, periodUs) };
}

/**
 * Returns queries that together count each sample of `range` once. An aggregate that crosses an
 * edge also counts samples outside the range, so the edges are read at a finer resolution.
 */
function selectBucketParts(range: SeriesRange, bucketUs: number, periodUs: number | null) {
  const selectSamples = (startUs: number | Expression<unknown>, endUs: number) => sql`
    select min(time_us) as time_us, ${sampleGroupColumns} from history_samples
    where ${matchSeries(range)} and time_us >= ${startUs} and time_us < ${endUs}
    group by time_us / ${bucketUs}`;
  if (periodUs === null) return [selectSamples(range.startUs, range.endUs)];

  const selectAggregates = (aggregatePeriodUs: number, startUs: number, endUs: number) => sql`
    select time_us, ${aggregateColumns} from history_aggregates
    where ${matchSeries(range)} and period_us = ${aggregatePeriodUs}
      and time_us >= ${startUs} and time_us < ${endUs}`;
  const outerRange = shrinkToWholePeriods(range, SHORT_PERIOD_US);
  const innerRange = shrinkToWholePeriods(range, periodUs);
  const aggregatedUntilUs = sql`greatest(
    ${outerRange.startUs}::bigint,
    least(${outerRange.endUs}::bigint, (select aggregated_until_us from history_watermark))
  )`;
  return [
    selectSamples(range.startUs, outerRange.startUs),
    selectAggregates(SHORT_PERIOD_US, outerRange.startUs, innerRange.startUs),
    selectAggregates(periodUs, innerRange.startUs, innerRange.endUs),
    selectAggregates(SHORT_PERIOD_US, innerRange.endUs, outerRange.endUs),
    selectSamples(aggregatedUntilUs, range.endUs),
  ];
}

export class HistoryRepository {
  constructor(private readonly database: Database) {}

  /** Exceeds `limit` only to include all samples that have the time of the last one. */
  listSamples(range: SeriesRange, limit: number) {
    return this.database
      .selectFrom('historySamples')
      .select(['timeUs', 'value'])
      .where(matchSeries(range))
      .where('timeUs', '>=', range.startUs)
      .where('timeUs', '<', range.endUs)
      .orderBy('timeUs')
      .fetch(limit, 'with ties')
      .execute();
  }

  async hasHourlyAggregates(range: SeriesRange): Promise<boolean> {
    return (await this.selectOverlappingHours(range).limit(1).execute()).length > 0;
  }

  async hasOmittedSamples(range: SeriesRange): Promise<boolean> {
    const query = this.selectOverlappingHours(range).where('hasOmittedSamples', '=', true);
    return (await query.limit(1).execute()).length > 0;
  }

  /** Lists the hours that lack raw samples. Short aggregates expire together with those. */
  listIncompleteHours(range: SeriesRange): Promise<Bucket[]> {
    const isIncomplete = sql<boolean>`(has_omitted_samples or sample_count > (
      select coalesce(sum(sample_count), 0) from history_aggregates
      where ${matchSeries(range)} and period_us = ${SHORT_PERIOD_US}
        and time_us >= hours.time_us and time_us < hours.time_us + ${HOURLY_PERIOD_US}
    ))`;
    return this.selectOverlappingHours(range)
      .where(sql<boolean>`last_sample[1] >= ${range.startUs}`)
      .where(isIncomplete)
      .execute();
  }

  /**
   * Groups the aggregates of `periodUs` and the samples after the watermark into buckets of
   * `bucketUs`. With a `periodUs` of null, it groups all raw samples instead.
   */
  async listBuckets(range: SeriesRange, bucketUs: number, periodUs: number | null) {
    const parts = sql.join(selectBucketParts(range, bucketUs, periodUs), sql` union all `);
    const { rows } = await sql<Bucket>`
      select min(time_us) as time_us, ${aggregateGroupColumns}
      from (${parts}) parts
      group by time_us / ${bucketUs}
      order by 1
    `.execute(this.database);
    return rows;
  }

  async findPreviousValue(range: SeriesRange): Promise<number | null> {
    const isBeforeRange = sql`${matchSeries(range)} and time_us < ${range.startUs}`;
    const { rows } = await sql<{ value: number | null }>`
      select (greatest(
        (select array[time_us, value] from history_samples
          where ${isBeforeRange} order by time_us desc limit 1),
        (select last_sample from history_aggregates
          where ${isBeforeRange} and period_us = ${HOURLY_PERIOD_US}
            and last_sample[1] < ${range.startUs}
          order by time_us desc limit 1)
      ))[2] as value
    `.execute(this.database);
    return rows[0]?.value ?? null;
  }

  /** Returns at most `limit` intervals: the one that lasts until `endTime`, and the longest. */
  async listOfflineIntervals(ownershipId: number, startTime: Date, endTime: Date, limit: number) {
    const { rows } = await sql<{ startTime: Date; endTime: Date }>`
      with intervals as (
        select start_time, end_time from offline_intervals
        where ownership_id = ${ownershipId} and end_time > ${startTime}
        union all
        select greatest(online_changed_at, created_at), 'infinity'
        from ownerships join node_states using (node_id)
        where id = ${ownershipId} and not is_online
      ),
      clipped as (
        select greatest(start_time, ${startTime}) as start_time,
          least(end_time, ${endTime}) as end_time
        from intervals
      )
      select * from (
        select * from clipped where start_time < end_time
        order by end_time = ${endTime} desc, end_time - start_time desc limit ${limit}
      ) longest
      order by start_time
    `.execute(this.database);
    return rows;
  }

  private selectOverlappingHours(range: SeriesRange) {
    return this.database
      .selectFrom('historyAggregates as hours')
      .select(['timeUs', 'sampleCount', 'valueSum', 'minValue', 'maxValue', 'lastSample'])
      .where(matchSeries(range))
      .where('periodUs', '=', HOURLY_PERIOD_US)
      .where('timeUs', '>', range.startUs - HOURLY_PERIOD_US)
      .where('timeUs', '<', range.endUs)
      .orderBy('timeUs');
  }
}
