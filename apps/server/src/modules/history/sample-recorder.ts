import type { DataType } from '@sdc/contracts';
import { BatchQueue } from '../../concurrency/batch-queue';
import { HOUR_MS } from '../../infrastructure/durations';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { isValueOfDataType, type DeviceConfig, type ParamConfig } from '../nodes/node-config';
import type { ReportedParam, ReportedState } from '../reports/reported-state';
import { HistoryStorageRepository, type SampleChanges } from './history-storage.repository';

const MAX_BATCH_SIZE = 100;
/** A timestamp outside these limits comes from a node whose clock is not set or is wrong. */
const MIN_SAMPLE_TIME_MS = Date.UTC(2020, 0);
const MAX_CLOCK_LEAD_MS = HOUR_MS;

export interface TimeSeries {
  device: DeviceConfig;
  param: ParamConfig;
  records: { timeMs: number; value: unknown }[];
}

export interface ReportSamples {
  timeUs: number;
  /** One element per reported param; null if it adds no sample. */
  values: (number | null)[];
}

export function hasHistory({ isService }: DeviceConfig, dataType: DataType): boolean {
  return !isService && (dataType === 'bool' || dataType === 'int' || dataType === 'float');
}

/** Requires the firmware's float32 range, within which no sum of samples can overflow. */
function isSampleValue(device: DeviceConfig, dataType: DataType, value: unknown): boolean {
  return (
    hasHistory(device, dataType) &&
    isValueOfDataType(value, dataType) &&
    Number.isFinite(Math.fround(Number(value)))
  );
}

/** Derives history samples from reports and from the firmware's time-series messages. */
export class SampleRecorder {
  private readonly queue: BatchQueue<SampleChanges>;
  private lastReportTimeUs = 0;

  constructor(private readonly dependencies: Pick<Infrastructure, 'database' | 'clock'>) {
    const repository = new HistoryStorageRepository(dependencies.database);
    this.queue = new BatchQueue(MAX_BATCH_SIZE, (changes) =>
      repository.saveTimeSeriesSamples({
        samples: changes.flatMap(({ samples }) => samples),
        replacedSamples: changes.flatMap(({ replacedSamples }) => replacedSamples),
      }),
    );
  }

  /** The caller commits the result together with the report. */
  createReportSamples(
    { sampleDeduplicator }: ReportedState,
    params: ReportedParam[],
    receivedAtMs: number,
  ): ReportSamples {
    // The microseconds keep the order of the reports that arrive within one millisecond.
    const isSameMillisecond = Math.floor(this.lastReportTimeUs / 1000) === receivedAtMs;
    const timeUs = isSameMillisecond ? this.lastReportTimeUs + 1 : receivedAtMs * 1000;
    this.lastReportTimeUs = timeUs;

    const values = params.map(({ device, definition, paramKey, value }) => {
      if (!device || !definition || !isSampleValue(device, definition.dataType, value)) return null;
      const sample = { paramKey, timeUs, value: Number(value) };
      return sampleDeduplicator.addReportSample(sample, receivedAtMs) ? sample.value : null;
    });
    return { timeUs, values };
  }

  /** Must not overlap with a report of the same node. */
  async recordTimeSeries(state: ReportedState, seriesList: TimeSeries[]): Promise<void> {
    const receivedAtMs = this.dependencies.clock.getTimeMs();
    const changes: SampleChanges = { samples: [], replacedSamples: [] };
    for (const { device, param, records } of seriesList) {
      for (const { timeMs, value } of records) {
        if (timeMs < MIN_SAMPLE_TIME_MS || timeMs > receivedAtMs + MAX_CLOCK_LEAD_MS) continue;
        if (!isSampleValue(device, param.definition.dataType, value)) continue;
        const { nodeId, sampleDeduplicator } = state;
        const received = {
          nodeId,
          paramKey: param.key,
          timeUs: timeMs * 1000,
          value: Number(value),
        };
        // Several records in one message are a backlog, which no report repeats.
        const { sample, replacedSample } =
          records.length === 1
            ? sampleDeduplicator.addTimeSeriesSample(received, receivedAtMs)
            : { sample: received };
        changes.samples.push(sample);
        if (replacedSample) changes.replacedSamples.push(replacedSample);
      }
    }
    if (changes.samples.length > 0) await this.queue.processItem(changes);
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }
}
