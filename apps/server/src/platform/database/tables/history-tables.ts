import type { ActivityDetail } from '@sdc/contracts';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

interface HistorySamplesTable {
  ownershipId: number;
  paramKey: number;
  /** Microseconds since the Unix epoch. */
  timeUs: number;
  value: number;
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
  historyWatermark: { aggregatedUntilUs: number };
  historyUnknownIntervals: UnknownIntervalsTable;
  offlineIntervals: OfflineIntervalsTable;
  activityEntries: ActivityEntriesTable;
}
