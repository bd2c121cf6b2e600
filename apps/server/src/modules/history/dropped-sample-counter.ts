import { Counter } from 'prom-client';
import { MINUTE_MS } from '../../platform/clock';
import type { Platform } from '../../platform/platform';

/** Counts the samples that are dropped for their timestamp, and logs them once a minute per node. */
export class DroppedSampleCounter {
  private readonly counter: Counter;
  private readonly nodeRecords = new Map<string, { sampleCount: number; logTimeMs: number }>();

  constructor(private readonly dependencies: Pick<Platform, 'clock' | 'logger' | 'metrics'>) {
    this.counter = new Counter({
      name: 'sdc_history_dropped_samples_total',
      help: 'Time-series samples that were dropped for their timestamp.',
      registers: [dependencies.metrics],
    });
  }

  countSample(nodeId: string, sampleTimeMs: number): void {
    const { clock, logger } = this.dependencies;
    const record = this.nodeRecords.get(nodeId) ?? { sampleCount: 0, logTimeMs: -Infinity };
    this.nodeRecords.set(nodeId, record);
    this.counter.inc();
    record.sampleCount++;
    if (clock.getMonotonicTimeMs() - record.logTimeMs < MINUTE_MS) return;
    record.logTimeMs = clock.getMonotonicTimeMs();
    logger.warn(
      { nodeId, sampleTimeMs, totalSampleCount: record.sampleCount },
      'Sample was dropped for its timestamp; the clock of the node or of the server is wrong',
    );
  }
}
