import type { ActivityDetail } from '@sdc/contracts';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** The samples that are not packed yet. */
interface HistorySamplesTable {
  ownershipId: number;
  paramKey: number;
  /** Microseconds since the Unix epoch. */
  timeUs: number;
  value: number;
}

/**
 * Consecutive samples of one hour. The time of the sample at `index` is
 * `baseTimeUs + index * stepUs + deviationsMs[index] * 1000 + remaindersUs[index]`.
 */
interface PackedSamplesTable {
  ownershipId: number;
  paramKey: number;
  sampleCount: number;
  /** The time of the first sample, rounded down to a millisecond. */
  baseTimeUs: number;
  lastTimeUs: number;
  stepUs: number;
  deviationsMs: number[];
  /** Null if all are 0. */
  remaindersUs: string[] | null;
  sampleValues: number[];
}

/** Summary of the samples from `timeUs` to `timeUs + periodUs` that precede the watermark. */
interface HistoryAggregatesTable {
  ownershipId: number;
  paramKey: number;
  periodUs: number;
  timeUs: number;
  sampleCount: number;
  valueSum: number;
  minValue: number;
  maxValue: number;
  /** An array, so that `max(last_sample)` selects the latest value of a group. */
  lastSample: [timeUs: number, value: number];
  /** It also counts samples that exceeded the node's quota and were never stored. */
  hasOmittedSamples: Generated<boolean>;
}

/** The short aggregates of one hour, with one element of each array per period that has samples. */
interface PackedAggregatesTable {
  ownershipId: number;
  paramKey: number;
  hourUs: number;
  sampleCounts: number[];
  valueSums: number[];
  minValues: number[];
  maxValues: number[];
  /** These also identify the periods. */
  lastTimesUs: string[];
  lastValues: number[];
  omissionFlags: boolean[];
}

/** Periods from the report of an unknown value, such as `nan`, to the param's next sample. */
interface UnknownIntervalsTable {
  ownershipId: number;
  paramKey: number;
  startUs: number;
  /** Stored by the retention task, before that sample can expire. */
  endUs: number | null;
}

/** Periods of an ownership in which the node was offline and after which it came online again. */
interface OfflineIntervalsTable {
  ownershipId: number;
  startTime: Date;
  endTime: Date;
}

interface ActivityEntriesTable {
  id: Generated<number>;
  ownershipId: number;
  /** Repeated from the ownership, so that one index range holds the activity of an account. */
  primaryUserId: string;
  actorUserId: string | null;
  createdAt: Date;
  detail: ColumnType<ActivityDetail, string, string>;
  /** While set, the stored value of this param takes precedence over `detail.value`. */
  openParamKey: number | null;
  entryType: GeneratedAlways<ActivityDetail['type']>;
  /** Hash of `detail.deviceName`. */
  deviceKey: GeneratedAlways<number | null>;
}

export interface HistoryTables {
  historySamples: HistorySamplesTable;
  historyAggregates: HistoryAggregatesTable;
  historyPackedSamples: PackedSamplesTable;
  historyPackedAggregates: PackedAggregatesTable;
  historyWatermark: { aggregatedUntilUs: number };
  historyUnknownIntervals: UnknownIntervalsTable;
  offlineIntervals: OfflineIntervalsTable;
  activityEntries: ActivityEntriesTable;
}
