import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { ceilToPeriod, floorToPeriod, HOURLY_PERIOD_US, SHORT_PERIOD_US } from './aggregates';
import { listReadings, USAGE_RESOLUTION_US, type CounterReading } from './counter-usage';
import { HistoryRepository, type SeriesRange } from './history.repository';
import { matchSeries, MAX_TIME_US } from './storage/series-sql';
import { selectAggregates } from './storage/stored-aggregates';
import { selectSamples } from './storage/stored-samples';
import { UnknownIntervalRepository } from './unknown-intervals.repository';

/** Reads a counter from its aggregates, so the cost does not depend on the sample rate. */
export class CounterReadingRepository {
  private readonly history: HistoryRepository;

  constructor(private readonly database: Database) {
    this.history = new HistoryRepository(database);
  }

  /** Includes the nearest reading on either side. Short aggregates expire at `cutoffUs`. */
  async listReadings(
    requestedRange: SeriesRange,
    cutoffUs: number,
    currentUs: number,
  ): Promise<CounterReading[]> {
    const range = await this.widenToReadings(requestedRange);
    const splitUs = await this.findShortPeriodStart(range, cutoffUs);
    const [hourlyBuckets, shortBuckets] = await Promise.all([
      this.history.listBuckets({ ...range, endUs: splitUs }, USAGE_RESOLUTION_US, HOURLY_PERIOD_US),
      this.history.listBuckets(
        { ...range, startUs: splitUs },
        USAGE_RESOLUTION_US,
        SHORT_PERIOD_US,
      ),
    ]);
    const readings = [
      ...listReadings(hourlyBuckets, HOURLY_PERIOD_US),
      ...listReadings(shortBuckets, USAGE_RESOLUTION_US),
    ];
    const last = readings.at(-1);
    if (!last || last.timeUs >= Math.min(currentUs, requestedRange.endUs)) return readings;
    // Firmware may report only changes, so the last total holds while the node could have reported.
    const hasGap = await this.hasGap({ ...range, startUs: last.timeUs, endUs: currentUs });
    return hasGap ? readings : [...readings, { ...last, timeUs: currentUs, minValue: last.value }];
  }

  /** Returns whole hours. */
  private async widenToReadings(range: SeriesRange): Promise<SeriesRange> {
    const watermarkUs = sql`(select aggregated_until_us from history_watermark)`;
    const samples = sql`
      ${selectSamples({ ...range, startUs: watermarkUs, endUs: MAX_TIME_US })} samples
      where value > 0`;
    const hours = sql`
      history_aggregates where ${matchSeries(range)} and max_value > 0
        and period_us = ${HOURLY_PERIOD_US}`;
    const startUs = floorToPeriod(range.startUs, HOURLY_PERIOD_US);
    const endUs = ceilToPeriod(range.endUs, HOURLY_PERIOD_US);
    const { rows } = await sql<{ previousUs: number | null; nextUs: number | null }>`
      select greatest(
        (select max(time_us) from ${samples} and time_us < ${startUs}),
        (select max(time_us) from ${hours} and time_us < ${startUs})
      ) as previous_us, least(
        (select min(time_us) from ${samples} and time_us >= ${endUs}),
        (select min(time_us) from ${hours} and time_us >= ${endUs})
      ) as next_us
    `.execute(this.database);
    return {
      ...range,
      startUs: floorToPeriod(rows[0]?.previousUs ?? startUs, HOURLY_PERIOD_US),
      endUs: ceilToPeriod((rows[0]?.nextUs ?? endUs) + 1, HOURLY_PERIOD_US),
    };
  }

  /** Later than `cutoffUs` if the retention was extended after samples had expired. */
  private async findShortPeriodStart(range: SeriesRange, cutoffUs: number): Promise<number> {
    const retainedRange = { ...range, startUs: Math.max(range.startUs, cutoffUs) };
    const { rows } = await sql<{ timeUs: number | null }>`
      select min(time_us) as time_us from ${selectAggregates(retainedRange, SHORT_PERIOD_US)} periods
    `.execute(this.database);
    return floorToPeriod(rows[0]?.timeUs ?? range.endUs, HOURLY_PERIOD_US);
  }

  private async hasGap(range: SeriesRange): Promise<boolean> {
    const { ownershipId, startUs, endUs } = range;
    const intervalLists = await Promise.all([
      this.history.listOfflineIntervals(
        ownershipId,
        new Date(startUs / 1000),
        new Date(endUs / 1000),
        1,
      ),
      new UnknownIntervalRepository(this.database).listIntervals(range, 1),
    ]);
    return intervalLists.some(({ length }) => length > 0);
  }
}
