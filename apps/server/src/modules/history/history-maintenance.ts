import { DAY_MS, MINUTE_MS } from '../../platform/clock';
import { MAX_CLOCK_DEVIATION_MS } from '../../platform/clock-guard';
import type { Config } from '../../platform/config/config';
import type { Database } from '../../platform/database/database';
import { floorToPeriod, HOURLY_PERIOD_US, SHORT_PERIOD_US } from './aggregates';
import { HistoryStorageRepository } from './history-storage.repository';
import { OfflineIntervalRepository } from './offline-intervals.repository';
import { MIN_SAMPLE_TIME_MS } from './sample-recorder';
import { dropLegacyTables } from './storage/legacy-tables';
import { packCompletedHours } from './storage/packing';
import { UnknownIntervalRepository } from './unknown-intervals.repository';

/** A report is committed or has failed within this time, so none lands behind the watermark. */
const AGGREGATION_DELAY_MS = 2 * MINUTE_MS;
/** Covers the chart of a year. */
const INTERVAL_RETENTION_DAYS = 366;

export function getRetentionCutoffUs(currentTimeMs: number, retentionDays: number): number {
  return floorToPeriod((currentTimeMs - retentionDays * DAY_MS) * 1000, HOURLY_PERIOD_US);
}

/** Adds the samples of every completed short period to the aggregates. */
export async function aggregateSamples(database: Database, currentTimeMs: number): Promise<void> {
  if (currentTimeMs < MIN_SAMPLE_TIME_MS) return;
  const repository = new HistoryStorageRepository(database);
  const untilUs = floorToPeriod((currentTimeMs - AGGREGATION_DELAY_MS) * 1000, SHORT_PERIOD_US);
  const watermarkLeadMs = (await repository.getWatermarkUs()) / 1000 - currentTimeMs;
  // The clock was set back, so reports land behind the watermark. After a large step, they may
  // have done so for any length of time.
  if (watermarkLeadMs > 0) {
    const isLargeStep = watermarkLeadMs > MAX_CLOCK_DEVIATION_MS;
    await repository.rewindWatermark(isLargeStep ? 0 : floorToPeriod(untilUs, HOURLY_PERIOD_US));
  }
  await repository.advanceWatermark(untilUs);
}

/** Changes only the form of storage, so it may stop at any time and run in several processes. */
export async function packHistory(
  database: Database,
  currentTimeMs: number,
  stopSignal?: AbortSignal,
): Promise<void> {
  await packCompletedHours(database, currentTimeMs * 1000, stopSignal);
  await dropLegacyTables(database, stopSignal);
}

export async function deleteExpiredHistory(
  database: Database,
  { rawRetentionDays, hourlyRetentionDays }: Config['history'],
  currentTimeMs: number,
): Promise<void> {
  const repository = new HistoryStorageRepository(database);
  // After a long downtime, expired samples may not be in the aggregates yet.
  await aggregateSamples(database, currentTimeMs);
  const unknownIntervals = new UnknownIntervalRepository(database);
  await unknownIntervals.storeEndTimes();
  await repository.deleteSamplesBefore(getRetentionCutoffUs(currentTimeMs, rawRetentionDays));

  const retentionDays = Math.max(hourlyRetentionDays ?? Infinity, rawRetentionDays);
  const intervalDays = Math.max(Math.min(retentionDays, INTERVAL_RETENTION_DAYS), rawRetentionDays);
  const intervalCutoffUs = getRetentionCutoffUs(currentTimeMs, intervalDays);
  await unknownIntervals.deleteIntervalsBefore(intervalCutoffUs);
  await new OfflineIntervalRepository(database).deleteIntervalsBefore(intervalCutoffUs);
  if (hourlyRetentionDays === null) return;
  await repository.deleteAggregatesBefore(getRetentionCutoffUs(currentTimeMs, retentionDays));
}
