import { DAY_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { floorToPeriod, SHORT_PERIOD_US } from './aggregates';
import { HistoryStorageRepository, type OmittedSamples } from './history-storage.repository';
import type { Sample } from './sample-deduplicator';

export const MAX_DAILY_SAMPLE_COUNT = 500_000;

/** Limits the raw samples of each node per UTC day, and summarizes the others in memory. */
export class SampleQuota {
  private readonly allowancesByNodeId = new Map<string, { remainingCount: number }>();
  private readonly summariesByKey = new Map<string, OmittedSamples>();
  private unsavedSummaries: OmittedSamples[] = [];
  private readonly announcedNodeIds = new Set<string>();
  private dayIndex = 0;

  constructor(
    private readonly database: Database,
    private readonly announceLimit: (nodeId: string) => Promise<void>,
  ) {}

  /** Continues the counts of the current day after a restart. */
  async loadAllowances(currentTimeMs: number): Promise<void> {
    this.dayIndex = Math.floor(currentTimeMs / DAY_MS);
    const startUs = this.dayIndex * DAY_MS * 1000;
    const repository = new HistoryStorageRepository(this.database);
    const counts = await repository.countNodeSamples(startUs, startUs + DAY_MS * 1000);
    for (const { nodeId, sampleCount } of counts) {
      this.allowancesByNodeId.set(nodeId, { remainingCount: MAX_DAILY_SAMPLE_COUNT - sampleCount });
    }
  }

  /** The caller decrements `remainingCount` for each row, so that a report costs one lookup. */
  getAllowance(nodeId: string, currentTimeMs: number): { remainingCount: number } {
    const dayIndex = Math.floor(currentTimeMs / DAY_MS);
    if (dayIndex !== this.dayIndex) {
      this.dayIndex = dayIndex;
      this.allowancesByNodeId.clear();
      this.announcedNodeIds.clear();
    }
    let allowance = this.allowancesByNodeId.get(nodeId);
    if (allowance === undefined) {
      allowance = { remainingCount: MAX_DAILY_SAMPLE_COUNT };
      this.allowancesByNodeId.set(nodeId, allowance);
    }
    return allowance;
  }

  addOmittedSample({ nodeId, paramKey, timeUs, value }: Sample): void {
    const key = `${nodeId} ${paramKey} ${floorToPeriod(timeUs, SHORT_PERIOD_US)}`;
    const summary = this.summariesByKey.get(key);
    if (summary === undefined) {
      const values = { valueSum: value, minValue: value, maxValue: value, lastValue: value };
      this.summariesByKey.set(key, { nodeId, paramKey, timeUs, sampleCount: 1, ...values });
      return;
    }
    summary.sampleCount++;
    summary.valueSum += value;
    summary.minValue = Math.min(summary.minValue, value);
    summary.maxValue = Math.max(summary.maxValue, value);
    if (timeUs < summary.timeUs) return;
    summary.timeUs = timeUs;
    summary.lastValue = value;
  }

  /** Separate from the report commit, which must never wait for the locks of an aggregation. */
  async saveSummaries(): Promise<void> {
    const summaries = [...this.unsavedSummaries, ...this.summariesByKey.values()];
    if (summaries.length === 0) return;
    this.summariesByKey.clear();
    this.unsavedSummaries = summaries;
    await new HistoryStorageRepository(this.database).saveOmittedSamples(summaries);
    this.unsavedSummaries = [];
    for (const { nodeId } of summaries) {
      if (this.announcedNodeIds.has(nodeId)) continue;
      await this.announceLimit(nodeId);
      this.announcedNodeIds.add(nodeId);
    }
  }
}
