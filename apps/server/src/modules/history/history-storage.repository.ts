import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import {
  aggregateColumns,
  HOURLY_PERIOD_US,
  sampleGroupColumns,
  SHORT_PERIOD_US,
} from './aggregates';
import type { Sample } from './sample-deduplicator';
import {
  forceIndexLookups,
  MAX_TIME_US,
  referenceSeries,
  selectSeries,
} from './storage/series-sql';
import { addAggregates, selectAggregates, unpackAggregates } from './storage/stored-aggregates';
import { selectSamples, selectSampleSeries } from './storage/stored-samples';
import { disableStatementTimeout, runWithWatermark } from './storage/watermark-lock';

export interface SampleChanges {
  samples: Sample[];
  replacedSamples: Sample[];
}

/** Summary of omitted samples of one series within one short period. */
export interface OmittedSamples extends Pick<Sample, 'nodeId' | 'paramKey' | 'timeUs'> {
  sampleCount: number;
  valueSum: number;
  minValue: number;
  maxValue: number;
  /** The value at `timeUs`, the time of the latest sample. */
  lastValue: number;
}

const periodLengths = sql`unnest(${[SHORT_PERIOD_US, HOURLY_PERIOD_US]}::bigint[]) as period_us`;

/**
 * Adds the rows of `additions`, none of which spans two short periods, to both periods. A row of a
 * legacy table causes no conflict, so it is deleted and added as well.
 */
const addToAggregates = sql`
  period_additions as (
    select ownership_id, param_key, period_us, time_us / period_us * period_us as time_us,
      ${aggregateColumns}, is_omitted as has_omitted_samples
    from additions, ${periodLengths}
  ),
  legacy_rows as (
    delete from history_aggregates
    where tableoid <> 'history_aggregates'::regclass and ctid = any(array(
      select (
        select ctid from history_aggregates
        where tableoid <> 'history_aggregates'::regclass
          and (ownership_id, param_key, period_us, time_us)
            = (added.ownership_id, added.param_key, added.period_us, added.time_us)
      ) from period_additions added
    ))
    returning *
  )
  ${addAggregates(sql`table period_additions`, sql`table legacy_rows`)}`;

/** Summarizes the samples of every series by short period. */
function selectSampleGroups(startUs: number, endUs: number) {
  return sql`
    select *, false as is_omitted from ${selectSampleSeries} series, lateral (
      select min(time_us) as time_us, ${sampleGroupColumns}
      from ${selectSamples({ ...referenceSeries('series'), startUs, endUs })} samples
      group by time_us / ${SHORT_PERIOD_US}
    ) periods`;
}

/** The lock keeps each ownership from being deleted before the transaction ends. */
function selectOwnedSamples(samples: Sample[]) {
  return sql`
    select ownerships.id as ownership_id, param_key, time_us, value
    from unnest(
      ${samples.map(({ nodeId }) => nodeId)}::text[],
      ${samples.map(({ paramKey }) => paramKey)}::bigint[],
      ${samples.map(({ timeUs }) => timeUs)}::bigint[],
      ${samples.map(({ value }) => value)}::float8[]
    ) as samples (node_id, param_key, time_us, value)
    join ownerships using (node_id)
    where retained_until is null
    for key share of ownerships`;
}

const isSameSample = sql`
  (stored.ownership_id, stored.param_key, stored.time_us)
    = (owned.ownership_id, owned.param_key, owned.time_us)`;

/** Maintains the invariant that the aggregates count each sample before the watermark once. */
export class HistoryStorageRepository {
  constructor(private readonly database: Database) {}

  /** Ignores a sample whose time is already stored, and aggregates a late one at once. */
  async saveTimeSeriesSamples({ samples, replacedSamples }: SampleChanges): Promise<void> {
    await this.database.transaction().execute(async (transaction) => {
      const { aggregatedUntilUs } = await transaction
        .selectFrom('historyWatermark')
        .selectAll()
        .forShare()
        .executeTakeFirstOrThrow();
      if (replacedSamples.length > 0) {
        await sql`
          with owned as (${selectOwnedSamples(replacedSamples)})
          delete from history_samples stored using owned where ${isSameSample}
        `.execute(transaction);
      }
      const storedSamples = selectSamples({
        ...referenceSeries('owned'),
        startUs: sql`owned.time_us`,
        endUs: sql`(owned.time_us + 1)`,
      });
      await sql`
        with owned as (${selectOwnedSamples(samples)}),
        inserted as (
          insert into history_samples (ownership_id, param_key, time_us, value)
          select distinct on (1, 2, 3) ownership_id, param_key, time_us, value from owned
          where not exists ${storedSamples}
          returning *
        ),
        additions as (
          select ownership_id, param_key, min(time_us) as time_us, ${sampleGroupColumns},
            false as is_omitted
          from inserted where time_us < ${aggregatedUntilUs}
          group by 1, 2, time_us / ${SHORT_PERIOD_US}
        ),
        ${addToAggregates}
      `.execute(transaction);
    });
  }

  async saveOmittedSamples(summaries: OmittedSamples[]): Promise<void> {
    await runWithWatermark(this.database, 'share', async (transaction) => {
      await sql`
        with additions as (
          select ownerships.id as ownership_id, "paramKey" as param_key, "timeUs" as time_us,
            "sampleCount" as sample_count, "valueSum" as value_sum, "minValue" as min_value,
            "maxValue" as max_value, array["timeUs", "lastValue"] as last_sample, true as is_omitted
          from json_to_recordset(${JSON.stringify(summaries)}) as summaries (
            "nodeId" text, "paramKey" bigint, "timeUs" bigint, "sampleCount" bigint,
            "valueSum" float8, "minValue" float8, "maxValue" float8, "lastValue" float8
          )
          join ownerships on node_id = "nodeId" and retained_until is null
          for key share of ownerships
        ),
        ${addToAggregates}
      `.execute(transaction);
    });
  }

  /** Counts the raw and omitted samples of each node between two whole hours. */
  async countNodeSamples(startUs: number, endUs: number) {
    const series = { ownershipId: sql`ownerships.id`, paramKey: sql`param_values.param_key` };
    const unaggregatedUs = sql`greatest(${startUs}, history_watermark.aggregated_until_us)`;
    const { rows } = await sql<{ nodeId: string; sampleCount: number }>`
      select node_id, sum(sample_count)::bigint as sample_count
      from ownerships join param_values using (node_id), history_watermark, lateral (
        select sum(sample_count) as sample_count
        from ${selectAggregates({ ...series, startUs, endUs }, HOURLY_PERIOD_US)} hours
        union all
        select count(*) from ${selectSamples({ ...series, startUs: unaggregatedUs, endUs })} samples
      ) counts
      where sample_count > 0 group by node_id
    `.execute(this.database);
    return rows;
  }

  async getWatermarkUs(): Promise<number> {
    const query = this.database.selectFrom('historyWatermark').selectAll();
    return (await query.executeTakeFirstOrThrow()).aggregatedUntilUs;
  }

  /**
   * Moves the watermark back to `timeUs`, a whole hour. An aggregate that the raw samples cannot
   * reproduce is kept, at the cost of double weight in its mean for those that remain.
   */
  async rewindWatermark(timeUs: number): Promise<void> {
    await runWithWatermark(this.database, 'update', async (transaction) => {
      await transaction
        .updateTable('historyWatermark')
        .set({ aggregatedUntilUs: sql`least(aggregated_until_us, ${timeUs})` })
        .execute();
      await sql`
        with deleted as (
          delete from history_packed_aggregates where hour_us >= ${timeUs} returning *
        )
        ${addAggregates(unpackAggregates(sql`table deleted`))}
      `.execute(transaction);
      await sql`
        delete from history_aggregates stored using (
          select ownership_id, param_key, period_us, time_us / period_us * period_us as time_us,
            sum(sample_count) as sample_count
          from (${selectSampleGroups(timeUs, MAX_TIME_US)}) sample_groups, ${periodLengths}
          group by 1, 2, 3, 4
        ) raw
        where (stored.ownership_id, stored.param_key, stored.period_us, stored.time_us)
            = (raw.ownership_id, raw.param_key, raw.period_us, raw.time_us)
          and not has_omitted_samples and stored.sample_count <= raw.sample_count
      `.execute(transaction);
    });
  }

  /** Aggregates the samples from the watermark to `untilUs`, which becomes the watermark. */
  async advanceWatermark(untilUs: number): Promise<void> {
    await runWithWatermark(this.database, 'update', async (transaction, aggregatedUntilUs) => {
      if (untilUs <= aggregatedUntilUs) return;
      await sql`
        with additions as (${selectSampleGroups(aggregatedUntilUs, untilUs)}),
        ${addToAggregates}
      `.execute(transaction);
      await transaction
        .updateTable('historyWatermark')
        .set({ aggregatedUntilUs: untilUs })
        .execute();
    });
  }

  /** Deletes the raw samples and the short aggregates before `cutoffUs`, a whole hour. */
  async deleteSamplesBefore(cutoffUs: number): Promise<void> {
    const expiryConditionsByTable = {
      history_samples: sql`time_us < ${cutoffUs}`,
      history_packed_samples: sql`last_time_us < ${cutoffUs}`,
      history_aggregates: sql`period_us = ${SHORT_PERIOD_US} and time_us < ${cutoffUs}`,
      history_packed_aggregates: sql`hour_us < ${cutoffUs}`,
    };
    await runWithWatermark(this.database, 'share', async (transaction) => {
      await forceIndexLookups.execute(transaction);
      for (const [name, isExpired] of Object.entries(expiryConditionsByTable)) {
        const table = sql.table(name);
        const series = name === 'history_samples' ? selectSampleSeries : selectSeries(table);
        await sql`
          delete from ${table} stored using ${series} series
          where (stored.ownership_id, stored.param_key) = (series.ownership_id, series.param_key)
            and ${isExpired}
        `.execute(transaction);
      }
    });
  }

  async deleteAggregatesBefore(cutoffUs: number): Promise<void> {
    await this.database.deleteFrom('historyAggregates').where('timeUs', '<', cutoffUs).execute();
  }

  async deleteOwnershipSamples(ownershipId: number): Promise<void> {
    await disableStatementTimeout.execute(this.database);
    await this.database
      .deleteFrom('historySamples')
      .where('ownershipId', '=', ownershipId)
      .execute();
  }
}
