import { DAY_MS, MINUTE_MS } from '../../platform/clock';
import type { Config } from '../../platform/config/config';
import type { Database } from '../../platform/database/database';
import { floorToPeriod, HOURLY_PERIOD_US, SHORT_PERIOD_US } from './aggregates';
import { HistoryStorageRepository } from './history-storage.repository';

/** A report is committed or has failed within this time, so none lands behind the watermark. */
const AGGREGATION_DELAY_MS = 2 * MINUTE_MS;

export function getRetentionCutoffUs(currentTimeMs: number, retentionDays: number): number {
  return floorToPeriod((currentTimeMs - retentionDays * DAY_MS) * 1000, HOURLY_PERIOD_US);
}

/** Adds the samples of every completed short period to the aggregates. */
export function aggregateSamples(database: Database, currentTimeMs: number): Promise<void> {
  const untilUs = floorToPeriod((currentTimeMs - AGGREGATION_DELAY_MS) * 1000, SHORT_PERIOD_US);
  return new HistoryStorageRepository(database).advanceWatermark(untilUs);
}

export async function deleteExpiredHistory(
  database: Database,
  { rawRetentionDays, hourlyRetentionDays }: Config['history'],
  currentTimeMs: number,
): Promise<void> {
  const repository = new HistoryStorageRepository(database);
  // After a long downtime, expired samples may not be in the aggregates yet.
  await aggregateSamples(database, currentTimeMs);
  await repository.deleteSamplesBefore(getRetentionCutoffUs(currentTimeMs, rawRetentionDays));
  if (hourlyRetentionDays === null) return;
  const retentionDays = Math.max(hourlyRetentionDays, rawRetentionDays);
  await repository.deleteAggregatesBefore(getRetentionCutoffUs(currentTimeMs, retentionDays));
}
