import type { DataType } from '@sdc/contracts';
import { HOUR_MS } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { BatchQueue } from '../../platform/tasks/batch-queue';
import { isValueOfDataType, type DeviceConfig, type ParamConfig } from '../nodes';
import type { PendingReport, ReportCommitPart, ReportedState } from '../state';
import type { DroppedSampleCounter } from './dropped-sample-counter';
import { HistoryStorageRepository, type SampleChanges } from './history-storage.repository';
import { SampleDeduplicator } from './sample-deduplicator';
import type { SampleQuota } from './sample-quota';

const MAX_BATCH_SIZE = 100;
/** A timestamp outside these limits comes from a node whose clock is not set or is wrong. */
export const MIN_SAMPLE_TIME_MS = Date.UTC(2020, 0);
const MAX_CLOCK_LEAD_MS = HOUR_MS;
/** Not null, because a subscript takes constant time only in an array without nulls. */
const NO_SAMPLE = 'NaN';

export interface TimeSeries {
  device: DeviceConfig;
  param: ParamConfig;
  records: { timeMs: number; value: unknown }[];
}

interface RecorderDependencies extends Pick<Platform, 'database' | 'clock'> {
  droppedSampleCounter: DroppedSampleCounter;
  sampleQuota: SampleQuota;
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
export class SampleRecorder implements ReportCommitPart {
  readonly expressionsSql = `
    samples as (
      insert into history_samples (ownership_id, param_key, time_us, value)
      select ownership_id, param_key, time_us, ($1::float8[])[ordinality]
      from reported join states using (node_id)
      where ownership_id is not null and ($1::float8[])[ordinality] <> '${NO_SAMPLE}'
    ),
    unknown_intervals as (
      insert into history_unknown_intervals (ownership_id, param_key, start_us)
      select ownership_id, param_key, time_us from reported join states using (node_id)
      where cardinality($2::bigint[]) > 0 and ordinality in (select unnest($2))
        and ownership_id is not null
    )`;
  private readonly queue: BatchQueue<SampleChanges>;
  private readonly deduplicators = new WeakMap<ReportedState, SampleDeduplicator>();

  constructor(private readonly dependencies: RecorderDependencies) {
    const repository = new HistoryStorageRepository(dependencies.database);
    this.queue = new BatchQueue(MAX_BATCH_SIZE, (changes) =>
      repository.saveTimeSeriesSamples({
        samples: changes.flatMap(({ samples }) => samples),
        replacedSamples: changes.flatMap(({ replacedSamples }) => replacedSamples),
      }),
    );
  }

  /** `sampleValues` has one element per reported param. */
  prepareGroup(reports: PendingReport[]) {
    const { sampleQuota } = this.dependencies;
    const sampleValues: (number | typeof NO_SAMPLE)[] = [];
    const unknownValueOrdinals: number[] = [];
    for (const { state, params, timeUs } of reports) {
      const timeMs = Math.floor(timeUs / 1000);
      const deduplicator = this.getDeduplicator(state);
      const allowance = sampleQuota.getAllowance(state.nodeId, timeMs);
      for (const { device, definition, paramKey, value, isChanged } of params) {
        const ordinal = sampleValues.push(NO_SAMPLE);
        if (!device || !definition || !hasHistory(device, definition.dataType)) continue;
        if (!isSampleValue(device, definition.dataType, value)) {
          if (isChanged && allowance.remainingCount-- > 0) unknownValueOrdinals.push(ordinal);
          continue;
        }
        const reading = { paramKey, timeUs, value: Number(value) };
        if (!deduplicator.addReportSample(reading, timeMs)) continue;
        if (allowance.remainingCount-- > 0) sampleValues[ordinal - 1] = reading.value;
        else sampleQuota.addOmittedSample({ nodeId: state.nodeId, ...reading });
      }
    }
    return { parameters: [sampleValues, unknownValueOrdinals] };
  }

  /** Must not overlap with a report of the same node. */
  async recordTimeSeries(state: ReportedState, seriesList: TimeSeries[]): Promise<void> {
    const { clock, droppedSampleCounter, sampleQuota } = this.dependencies;
    const receivedAtMs = clock.getTimeMs();
    const allowance = sampleQuota.getAllowance(state.nodeId, receivedAtMs);
    const changes: SampleChanges = { samples: [], replacedSamples: [] };
    for (const { device, param, records } of seriesList) {
      for (const { timeMs, value } of records) {
        if (timeMs < MIN_SAMPLE_TIME_MS || timeMs > receivedAtMs + MAX_CLOCK_LEAD_MS) {
          droppedSampleCounter.countSample(state.nodeId, timeMs);
          continue;
        }
        if (!isSampleValue(device, param.definition.dataType, value)) continue;
        const receivedSample = {
          nodeId: state.nodeId,
          paramKey: param.key,
          timeUs: timeMs * 1000,
          value: Number(value),
        };
        // Several records in one message are a backlog, which no report repeats.
        const { sample, replacedSample } =
          records.length === 1
            ? this.getDeduplicator(state).addTimeSeriesSample(receivedSample, receivedAtMs)
            : { sample: receivedSample };
        if (replacedSample) {
          if (allowance.remainingCount <= 0) continue;
          changes.replacedSamples.push(replacedSample);
        } else if (allowance.remainingCount-- <= 0) {
          sampleQuota.addOmittedSample(sample);
          continue;
        }
        changes.samples.push(sample);
      }
    }
    if (changes.samples.length > 0) await this.queue.processItem(changes);
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private getDeduplicator(state: ReportedState): SampleDeduplicator {
    let deduplicator = this.deduplicators.get(state);
    if (!deduplicator) this.deduplicators.set(state, (deduplicator = new SampleDeduplicator()));
    return deduplicator;
  }
}
