import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import {
  aggregateColumns,
  aggregateGroupColumns,
  HOURLY_PERIOD_US,
  sampleGroupColumns,
  SHORT_PERIOD_US,
} from './aggregates';
import type { Sample } from './sample-deduplicator';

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

/** Lists the distinct series with one index lookup each, instead of reading every row. */
function listSeries(table: 'history_samples' | 'history_aggregates') {
  return sql`
    with recursive series as (
      (select ownership_id, param_key from ${sql.table(table)} order by 1, 2 limit 1)
      union all
      select next.* from series, lateral (
        select ownership_id, param_key from ${sql.table(table)}
        where (ownership_id, param_key) > (series.ownership_id, series.param_key)
        order by 1, 2 limit 1
      ) next
    )`;
}

/** Adds the rows of `additions`, none of which spans two short periods, to both periods. */
const addToAggregates = sql`
  insert into history_aggregates as stored
    (ownership_id, param_key, period_us, time_us, ${aggregateColumns}, has_omitted_samples)
  select ownership_id, param_key, period_us, time_us / period_us * period_us,
    ${aggregateGroupColumns}, bool_or(is_omitted)
  from additions, unnest(${[SHORT_PERIOD_US, HOURLY_PERIOD_US]}::bigint[]) as period_us
  group by 1, 2, 3, 4
  order by 1, 2, 3, 4
  on conflict (ownership_id, param_key, period_us, time_us) do update set
    sample_count = stored.sample_count + excluded.sample_count,
    value_sum = stored.value_sum + excluded.value_sum,
    min_value = least(stored.min_value, excluded.min_value),
    max_value = greatest(stored.max_value, excluded.max_value),
    last_sample = greatest(stored.last_sample, excluded.last_sample),
    has_omitted_samples = stored.has_omitted_samples or excluded.has_omitted_samples`;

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

/** A backlog that exceeded the statement timeout once would exceed it on every later run. */
const disableStatementTimeout = sql`set local statement_timeout = 0`;

/** Maintains the invariant that the aggregates count each sample before the watermark once. */
export class HistoryStorageRepository {
  constructor(private readonly database: Database) {}

  /** Ignores a sample whose time is already stored, and aggregates a late one at once. */
  async saveTimeSeriesSamples({ samples, replacedSamples }: SampleChanges): Promise<void> {
    await this.database.transaction().execute(async (transaction) => {
      const { aggregatedUntilUs } = await this.selectWatermark(transaction)
        .forShare()
        .executeTakeFirstOrThrow();
      if (replacedSamples.length > 0) {
        await sql`
          with owned as (${selectOwnedSamples(replacedSamples)})
          delete from history_samples stored using owned where ${isSameSample}
        `.execute(transaction);
      }
      await sql`
        with owned as (${selectOwnedSamples(samples)}),
        inserted as (
          insert into history_samples (ownership_id, param_key, time_us, value)
          select distinct on (1, 2, 3) ownership_id, param_key, time_us, value from owned
          where not exists (select from history_samples stored where ${isSameSample})
          returning *
        ),
        additions as (
          select ownership_id, param_key, min(time_us) as time_us, ${sampleGroupColumns},
            false as is_omitted
          from inserted where time_us < ${aggregatedUntilUs}
          group by 1, 2, time_us / ${SHORT_PERIOD_US}
        )
        ${addToAggregates}
      `.execute(transaction);
    });
  }

  async saveOmittedSamples(summaries: OmittedSamples[]): Promise<void> {
    await this.runWithoutTimeout(async (transaction) => {
      await this.selectWatermark(transaction).forShare().execute();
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
        )
        ${addToAggregates}
      `.execute(transaction);
    });
  }

  /** Counts the raw and omitted samples of each node between two whole hours. */
  async countNodeSamples(startUs: number, endUs: number) {
    const isInSeries = sql`
      ownership_id = ownerships.id and param_key = param_values.param_key
      and time_us >= ${startUs} and time_us < ${endUs}`;
    const { rows } = await sql<{ nodeId: string; sampleCount: number }>`
      select node_id, sum(sample_count)::bigint as sample_count
      from ownerships join param_values using (node_id), history_watermark, lateral (
        select sum(sample_count) as sample_count from history_aggregates
        where ${isInSeries} and period_us = ${HOURLY_PERIOD_US}
        union all
        select count(*) from history_samples
        where ${isInSeries} and time_us >= aggregated_until_us
      ) counts
      where sample_count > 0 group by node_id
    `.execute(this.database);
    return rows;
  }

  async getWatermarkUs(): Promise<number> {
    return (await this.selectWatermark(this.database).executeTakeFirstOrThrow()).aggregatedUntilUs;
  }

  /**
   * Moves the watermark back to `timeUs`, a whole hour. An aggregate that the raw samples cannot
   * reproduce is kept, at the cost of double weight in its mean for those that remain.
   */
  async rewindWatermark(timeUs: number): Promise<void> {
    await this.runWithoutTimeout(async (transaction) => {
      await transaction
        .updateTable('historyWatermark')
        .set({ aggregatedUntilUs: sql`least(aggregated_until_us, ${timeUs})` })
        .execute();
      await sql`
        delete from history_aggregates stored
        where time_us >= ${timeUs} and not has_omitted_samples and sample_count <= (
          select count(*) from history_samples
          where ownership_id = stored.ownership_id and param_key = stored.param_key
            and time_us >= stored.time_us and time_us < stored.time_us + period_us
        )
      `.execute(transaction);
    });
  }

  /** Aggregates the samples from the watermark to `untilUs`, which becomes the watermark. */
  async advanceWatermark(untilUs: number): Promise<void> {
    await this.runWithoutTimeout(async (transaction) => {
      const { aggregatedUntilUs } = await this.selectWatermark(transaction)
        .forUpdate()
        .executeTakeFirstOrThrow();
      if (untilUs <= aggregatedUntilUs) return;
      await sql`
        ${listSeries('history_samples')},
        additions as (
          select *, false as is_omitted from series, lateral (
            select min(time_us) as time_us, ${sampleGroupColumns}
            from history_samples
            where ownership_id = series.ownership_id and param_key = series.param_key
              and time_us >= ${aggregatedUntilUs} and time_us < ${untilUs}
            group by time_us / ${SHORT_PERIOD_US}
          ) periods
        )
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
    const isExpired = sql`
      (stored.ownership_id, stored.param_key) = (series.ownership_id, series.param_key)
      and time_us < ${cutoffUs}`;
    await this.runWithoutTimeout(async (transaction) => {
      await sql`
        ${listSeries('history_samples')}
        delete from history_samples stored using series where ${isExpired}
      `.execute(transaction);
      await sql`
        ${listSeries('history_aggregates')}
        delete from history_aggregates stored using series
        where period_us = ${SHORT_PERIOD_US} and ${isExpired}
      `.execute(transaction);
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

  private selectWatermark(transaction: Database) {
    return transaction.selectFrom('historyWatermark').selectAll();
  }

  private runWithoutTimeout(execute: (transaction: Database) => Promise<void>): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      await disableStatementTimeout.execute(transaction);
      await execute(transaction);
    });
  }
}
