import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { SHORT_PERIOD_US } from './aggregates';
import type { SeriesRange } from './history.repository';
import { MAX_TIME_US, referenceSeries } from './storage/series-sql';
import { selectAggregates } from './storage/stored-aggregates';
import { selectFirstSamples } from './storage/stored-samples';

const series = { ...referenceSeries('stored'), endUs: MAX_TIME_US };
const nextSamples = selectFirstSamples({ ...series, startUs: sql`(stored.start_us + 1)` }, 1);
const laterPeriods = selectAggregates(
  { ...series, startUs: sql`(stored.start_us - ${SHORT_PERIOD_US})` },
  SHORT_PERIOD_US,
);

/** Null while the value is still unknown. Only an aggregate has the time of an omitted sample. */
const intervalEndUs = sql`coalesce(end_us, least(
  (select min(time_us) from ${nextSamples} samples),
  (select min(last_sample[1])::bigint from ${laterPeriods} periods where last_sample[1] > start_us)
))`;

/** The periods in which a param had no valid value. The report commit inserts their starts. */
export class UnknownIntervalRepository {
  constructor(private readonly database: Database) {}

  /** Returns at most `limit` intervals: the one that lasts until the range ends, and the longest. */
  async listIntervals({ ownershipId, paramKey, startUs, endUs }: SeriesRange, limit: number) {
    const lastTimeUs = endUs - 1000;
    const { rows } = await sql<{ startUs: number; endUs: number }>`
      with clipped as (
        select greatest(min(start_us), ${startUs}) as start_us, end_us
        from (
          select start_us, least(${intervalEndUs}, ${lastTimeUs}) as end_us
          from history_unknown_intervals stored
          where ownership_id = ${ownershipId} and param_key = ${paramKey} and start_us < ${endUs}
            and (end_us is null or end_us > ${startUs})
        ) intervals
        group by end_us
      )
      select * from (
        select * from clipped where start_us < end_us
        order by end_us = ${lastTimeUs} desc, end_us - start_us desc limit ${limit}
      ) longest
      order by start_us
    `.execute(this.database);
    return rows;
  }

  /** Must precede the deletion of the samples from which the end times derive. */
  async storeEndTimes(): Promise<void> {
    await sql`
      update history_unknown_intervals stored set end_us = ${intervalEndUs}
      where end_us is null and ${intervalEndUs} is not null
    `.execute(this.database);
  }

  async deleteIntervalsBefore(cutoffUs: number): Promise<void> {
    await this.database
      .deleteFrom('historyUnknownIntervals')
      .where('endUs', '<', cutoffUs)
      .execute();
  }
}
