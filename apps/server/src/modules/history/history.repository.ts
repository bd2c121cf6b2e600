import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { HOURLY_PERIOD_US } from './aggregate-periods';
import { aggregateColumns, aggregateGroupColumns, sampleGroupColumns } from './aggregate-sql';

/** The samples of one param from `startUs` up to, but excluding, `endUs`. */
export interface SeriesRange {
  ownershipId: number;
  paramKey: number;
  startUs: number;
  endUs: number;
}

export interface Bucket {
  timeUs: number;
  sampleCount: number;
  valueSum: number;
  minValue: number;
  maxValue: number;
  lastSample: [timeUs: number, value: number];
}

function matchSeries({ ownershipId, paramKey }: SeriesRange) {
  return sql<boolean>`ownership_id = ${ownershipId} and param_key = ${paramKey}`;
}

function matchOverlappingAggregates(range: SeriesRange, periodUs: number) {
  return sql<boolean>`${matchSeries(range)} and period_us = ${periodUs}
    and time_us > ${range.startUs - periodUs} and time_us < ${range.endUs}`;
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
    const row = await this.database
      .selectFrom('historyAggregates')
      .select('timeUs')
      .where(matchOverlappingAggregates(range, HOURLY_PERIOD_US))
      .orderBy('timeUs')
      .limit(1)
      .executeTakeFirst();
    return row !== undefined;
  }

  /**
   * Groups the aggregates of `periodUs` and the samples after the watermark into buckets of
   * `bucketUs`. With a `periodUs` of null, it groups all raw samples instead.
   */
  async listBuckets(range: SeriesRange, bucketUs: number, periodUs: number | null) {
    const watermark = sql`(select aggregated_until_us from history_watermark)`;
    const rawParts = sql`
      select min(time_us) as time_us, ${sampleGroupColumns}
      from history_samples
      where ${matchSeries(range)} and time_us < ${range.endUs}
        and time_us >= greatest(${range.startUs}::bigint, ${periodUs === null ? 0 : watermark})
      group by time_us / ${bucketUs}`;
    const parts =
      periodUs === null
        ? rawParts
        : sql`${rawParts} union all
            select time_us, ${aggregateColumns} from history_aggregates
            where ${matchOverlappingAggregates(range, periodUs)}`;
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

  /** Returns the `limit` longest intervals within the range, including one that has not ended. */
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
        order by end_time - start_time desc limit ${limit}
      ) longest
      order by start_time
    `.execute(this.database);
    return rows;
  }
}
