import { floorToPeriod } from './aggregate-periods';

/** Firmware publishes a time-series sample and the report of the same reading back to back. */
const PAIRING_WINDOW_MS = 10_000;
const SECOND_US = 1_000_000;

export interface Sample {
  nodeId: string;
  paramKey: number;
  timeUs: number;
  value: number;
}

interface LatestSample {
  sample: Sample;
  source: 'report' | 'timeSeries' | 'both';
  receivedAtMs: number;
}

/** Recognizes the readings of one node that arrive both as a report and as a time-series sample. */
export class SampleDeduplicator {
  private readonly latestByKey = new Map<number, LatestSample>();

  /** Returns false if the reading has already been stored with the node's timestamp. */
  addReportSample(sample: Sample, receivedAtMs: number): boolean {
    const counterpart = this.findCounterpart(sample, 'timeSeries', receivedAtMs);
    if (counterpart) counterpart.source = 'both';
    else this.latestByKey.set(sample.paramKey, { sample, source: 'report', receivedAtMs });
    return counterpart === undefined;
  }

  /** Returns the sample to store, and the report sample that it replaces, as after a boot. */
  addTimeSeriesSample(receivedSample: Sample, receivedAtMs: number) {
    const replacedSample = this.findCounterpart(receivedSample, 'report', receivedAtMs)?.sample;
    const sample = { ...receivedSample, timeUs: this.getOrderedTimeUs(receivedSample) };
    const source = replacedSample ? 'both' : 'timeSeries';
    this.latestByKey.set(sample.paramKey, { sample, source, receivedAtMs });
    return { sample, replacedSample };
  }

  private findCounterpart(sample: Sample, source: LatestSample['source'], receivedAtMs: number) {
    const latest = this.latestByKey.get(sample.paramKey);
    const isCounterpart =
      latest?.source === source &&
      latest.sample.value === sample.value &&
      receivedAtMs - latest.receivedAtMs <= PAIRING_WINDOW_MS;
    return isCounterpart ? latest : undefined;
  }

  /** Node timestamps count seconds, so each further value within a second adds a microsecond. */
  private getOrderedTimeUs({ paramKey, timeUs, value }: Sample): number {
    const latest = this.latestByKey.get(paramKey);
    if (!latest || floorToPeriod(latest.sample.timeUs, SECOND_US) !== timeUs) return timeUs;
    if (latest.sample.value !== value) return latest.sample.timeUs + 1;
    // A report is replaced. A repeated sample keeps its offset, so that the next value follows it.
    return latest.source === 'report' ? timeUs : latest.sample.timeUs;
  }
}
