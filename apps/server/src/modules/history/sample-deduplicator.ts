import { floorToPeriod } from './aggregates';

/** Firmware publishes a time-series sample and the report of the same reading back to back. */
const PAIRING_WINDOW_MS = 10_000;
const SECOND_US = 1_000_000;

export interface Sample {
  nodeId: string;
  paramKey: number;
  timeUs: number;
  value: number;
}

type Reading = Omit<Sample, 'nodeId'>;
type SampleSource = 'report' | 'timeSeries' | 'both';

interface LatestSample extends Pick<Sample, 'timeUs' | 'value'> {
  source: SampleSource;
  receivedAtMs: number;
}

/** Recognizes the readings of one node that arrive both as a report and as a time-series sample. */
export class SampleDeduplicator {
  private readonly latestByKey = new Map<number, LatestSample>();

  /** Returns false if the reading has already been stored with the node's timestamp. */
  addReportSample(sample: Reading, receivedAtMs: number): boolean {
    const counterpart = this.findCounterpart(sample, 'timeSeries', receivedAtMs);
    if (counterpart) counterpart.source = 'both';
    else this.setLatestSample(sample, 'report', receivedAtMs);
    return counterpart === undefined;
  }

  /** Returns the sample to store, and the report sample that it replaces, as after a boot. */
  addTimeSeriesSample(receivedSample: Sample, receivedAtMs: number) {
    const counterpart = this.findCounterpart(receivedSample, 'report', receivedAtMs);
    const replacedSample = counterpart && { ...receivedSample, timeUs: counterpart.timeUs };
    const sample = { ...receivedSample, timeUs: this.getOrderedTimeUs(receivedSample) };
    this.setLatestSample(sample, replacedSample ? 'both' : 'timeSeries', receivedAtMs);
    return { sample, replacedSample };
  }

  private setLatestSample(sample: Reading, source: SampleSource, receivedAtMs: number): void {
    const { paramKey, timeUs, value } = sample;
    const latest = this.latestByKey.get(paramKey);
    if (latest === undefined) {
      this.latestByKey.set(paramKey, { timeUs, value, source, receivedAtMs });
      return;
    }
    // An object per report would live long enough to reach the old generation of the heap.
    latest.timeUs = timeUs;
    latest.value = value;
    latest.source = source;
    latest.receivedAtMs = receivedAtMs;
  }

  private findCounterpart(sample: Reading, source: SampleSource, receivedAtMs: number) {
    const latest = this.latestByKey.get(sample.paramKey);
    const isCounterpart =
      latest?.source === source &&
      latest.value === sample.value &&
      receivedAtMs - latest.receivedAtMs <= PAIRING_WINDOW_MS;
    return isCounterpart ? latest : undefined;
  }

  /** Node timestamps count seconds, so each further value within a second adds a microsecond. */
  private getOrderedTimeUs({ paramKey, timeUs, value }: Sample): number {
    const latest = this.latestByKey.get(paramKey);
    if (!latest || floorToPeriod(latest.timeUs, SECOND_US) !== timeUs) return timeUs;
    if (latest.value !== value) return latest.timeUs + 1;
    // A report is replaced. A repeated sample keeps its offset, so that the next value follows it.
    return latest.source === 'report' ? timeUs : latest.timeUs;
  }
}
