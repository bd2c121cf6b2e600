import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { floorToPeriod, HOURLY_PERIOD_US, SHORT_PERIOD_US } from '../aggregates';
import {
  forceIndexLookups,
  matchRange,
  matchSeries,
  referenceSeries,
  selectSeries,
} from './series-sql';
import { packAggregates } from './stored-aggregates';
import { packSamples } from './stored-samples';
import { runWithWatermark } from './watermark-lock';

/** Time-series messages wait for the running batch, so these limits keep it short. */
const MAX_BATCH_PERIOD_COUNT = 600;
const MAX_BATCH_SAMPLE_COUNT = 20_000;
/** The series share the pages of a time, so a backlog in time order rewrites each page once. */
const WINDOW_DURATION_US = 6 * HOURLY_PERIOD_US;

interface SeriesHour {
  ownershipId: number;
  paramKey: number;
  hourUs: number;
}

interface TimeWindow {
  startUs: number;
  endUs: number;
}

/** An aggregated sample that is not packed has a short aggregate that is not packed either. */
function selectUnpackedHours(window: TimeWindow, limitPerSeries: number, previous?: SeriesHour) {
  const series = referenceSeries('series');
  const isAfterPrevious = previous
    ? sql`not (${matchSeries(previous)} and time_us < ${previous.hourUs + HOURLY_PERIOD_US})`
    : true;
  return sql`
    select series.*, time_us - time_us % ${HOURLY_PERIOD_US} as hour_us
    from ${selectSeries(sql`history_aggregates`, previous)} series, lateral (
      select time_us from history_aggregates
      where ${matchRange({ ...series, ...window })} and period_us = ${SHORT_PERIOD_US}
        and ${isAfterPrevious}
      order by time_us limit ${limitPerSeries}
    ) periods`;
}

function findNextWindow(database: Database, startUs: number, currentUs: number) {
  return runWithWatermark(database, 'share', async (transaction, aggregatedUntilUs) => {
    const endUs = floorToPeriod(Math.min(aggregatedUntilUs, currentUs), HOURLY_PERIOD_US);
    await forceIndexLookups.execute(transaction);
    const { rows } = await sql<TimeWindow>`
      select hour_us as start_us, least(hour_us + ${WINDOW_DURATION_US}, ${endUs}) as end_us
      from (${selectUnpackedHours({ startUs, endUs }, 1)}) hours
      order by hour_us limit 1
    `.execute(transaction);
    return rows[0];
  });
}

async function listNextHours(transaction: Database, window: TimeWindow, previous?: SeriesHour) {
  const { rows } = await sql<SeriesHour>`
    with periods as (
      ${selectUnpackedHours(window, MAX_BATCH_PERIOD_COUNT, previous)}
      limit ${MAX_BATCH_PERIOD_COUNT}
    ),
    sized_hours as (
      select *, sum((
        select sample_count from history_aggregates
        where ${matchSeries(referenceSeries('hours'))} and period_us = ${HOURLY_PERIOD_US}
          and time_us = hour_us
      )) over (
        order by ownership_id, param_key, hour_us rows between unbounded preceding and 1 preceding
      ) as preceding_count
      from (select distinct * from periods) hours
    )
    select ownership_id, param_key, hour_us from sized_hours
    where coalesce(preceding_count, 0) < ${MAX_BATCH_SAMPLE_COUNT}
    order by 1, 2, 3
  `.execute(transaction);
  return rows;
}

/** Skips an ownership that is being deleted, since waiting for several of them could deadlock. */
async function packHours(transaction: Database, listedHours: SeriesHour[]): Promise<void> {
  const ownerships = await transaction
    .selectFrom('ownerships')
    .select('id')
    .where(sql<boolean>`id = any(${listedHours.map(({ ownershipId }) => ownershipId)})`)
    .forKeyShare()
    .skipLocked()
    .execute();
  const lockedIds = new Set(ownerships.map(({ id }) => id));
  const lockedHours = listedHours.filter(({ ownershipId }) => lockedIds.has(ownershipId));
  const hours = sql`unnest(
    ${lockedHours.map(({ ownershipId }) => ownershipId)}::integer[],
    ${lockedHours.map(({ paramKey }) => paramKey)}::bigint[],
    ${lockedHours.map(({ hourUs }) => hourUs)}::bigint[]
  ) as hours (ownership_id, param_key, hour_us)`;
  await packSamples(hours).execute(transaction);
  await packAggregates(hours).execute(transaction);
}

/** Returns the last hour of the batch, or undefined at the end of the window. */
function packNextBatch(database: Database, window: TimeWindow, previous?: SeriesHour) {
  return runWithWatermark(database, 'update', async (transaction) => {
    await forceIndexLookups.execute(transaction);
    const hours = await listNextHours(transaction, window, previous);
    if (hours.length > 0) await packHours(transaction, hours);
    return hours.at(-1);
  });
}

/** Packs the aggregated hours that end by `currentUs`. Each batch commits on its own. */
export async function packCompletedHours(
  database: Database,
  currentUs: number,
  stopSignal?: AbortSignal,
): Promise<void> {
  let window = await findNextWindow(database, 0, currentUs);
  let previous: SeriesHour | undefined;
  while (window && !stopSignal?.aborted) {
    previous = await packNextBatch(database, window, previous);
    if (!previous) window = await findNextWindow(database, window.endUs, currentUs);
  }
}
