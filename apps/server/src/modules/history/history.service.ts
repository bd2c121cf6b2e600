import {
  MAX_HISTORY_POINT_COUNT,
  parseUsageBoundaries,
  type History,
  type HistoryPoint,
  type HistoryQuery,
  type Usage,
  type UsageQuery,
} from '@sdc/contracts';
import { DAY_MS, HOUR_MS } from '../../platform/clock';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { NodeAccessService, NodeConfigService, NodeRequest } from '../nodes';
import type { NodeViewService } from '../state';
import {
  ceilToPeriod,
  computeMean,
  floorToPeriod,
  HOURLY_PERIOD_US,
  SHORT_PERIOD_US,
} from './aggregates';
import { CounterReadingRepository } from './counter-readings.repository';
import { computeUsage } from './counter-usage';
import { formatTimeUs, generateCsv } from './history-csv';
import { getRetentionCutoffUs } from './history-maintenance';
import { HistoryRepository, type Bucket, type SeriesRange } from './history.repository';
import { hasHistory } from './sample-recorder';
import { UnknownIntervalRepository } from './unknown-intervals.repository';

/** A longer range is read from aggregates, whose number does not depend on the sample rate. */
const MAX_RAW_RANGE_US = 4 * HOUR_MS * 1000;
const MAX_SHORT_PERIOD_RANGE_US = 10 * DAY_MS * 1000;

interface HistoryDependencies extends Pick<Platform, 'database' | 'clock' | 'config'> {
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  nodeViewService: NodeViewService;
}

/** Returns the period of the aggregates to read, or null for the raw samples. */
function selectPeriodUs({ startUs, endUs }: SeriesRange, hasExpiredSamples: boolean) {
  if (hasExpiredSamples || endUs - startUs > MAX_SHORT_PERIOD_RANGE_US) return HOURLY_PERIOD_US;
  return endUs - startUs > MAX_RAW_RANGE_US ? SHORT_PERIOD_US : null;
}

/** Before `cutoffUs`, which `startUs` precedes, only the aggregates of whole hours remain. */
function widenExpiredEdges(range: SeriesRange, cutoffUs: number): SeriesRange {
  const { startUs, endUs } = range;
  return {
    ...range,
    startUs: floorToPeriod(startUs, HOURLY_PERIOD_US),
    endUs: endUs < cutoffUs ? ceilToPeriod(endUs, HOURLY_PERIOD_US) : endUs,
  };
}

function widenToShortPeriods(range: SeriesRange): SeriesRange {
  const startUs = floorToPeriod(range.startUs, SHORT_PERIOD_US);
  return { ...range, startUs, endUs: ceilToPeriod(range.endUs, SHORT_PERIOD_US) };
}

/** Returns null for a widened edge whose samples are known to lie outside the range. */
function createPoint(bucket: Bucket, { startUs, endUs }: SeriesRange): HistoryPoint | null {
  const { sampleCount, minValue, maxValue } = bucket;
  const [lastTimeUs, lastValue] = bucket.lastSample;
  const timeUs = sampleCount === 1 ? lastTimeUs : Math.max(bucket.timeUs, startUs);
  if (lastTimeUs < startUs || timeUs >= endUs) return null;
  return {
    timestamp: formatTimeUs(timeUs),
    value: computeMean(bucket),
    min: minValue,
    max: maxValue,
    last: lastValue,
  };
}

export class HistoryService {
  private readonly repository: HistoryRepository;

  constructor(private readonly dependencies: HistoryDependencies) {
    this.repository = new HistoryRepository(dependencies.database);
  }

  async getHistory(request: NodeRequest, query: HistoryQuery): Promise<History> {
    const range = await this.resolveRange(request, query);
    const [points, previousValue, offlineIntervals, unknownIntervals] = await Promise.all([
      this.listPoints(range),
      this.repository.findPreviousValue(range),
      this.repository.listOfflineIntervals(
        range.ownershipId,
        new Date(query.startTime),
        new Date(query.endTime),
        MAX_HISTORY_POINT_COUNT,
      ),
      new UnknownIntervalRepository(this.dependencies.database).listIntervals(
        range,
        MAX_HISTORY_POINT_COUNT,
      ),
    ]);
    return {
      points,
      previousValue,
      offlineIntervals: offlineIntervals.map(({ startTime, endTime }) => ({
        startTime: startTime.toISOString(),
        endTime: endTime.toISOString(),
      })),
      ...(unknownIntervals.length > 0 && {
        unknownIntervals: unknownIntervals.map(({ startUs, endUs }) => ({
          startTime: formatTimeUs(startUs),
          endTime: formatTimeUs(endUs),
        })),
      }),
    };
  }

  async getUsage(request: NodeRequest, { boundaries, ...series }: UsageQuery): Promise<Usage> {
    const { clock, config, database } = this.dependencies;
    const boundariesMs = parseUsageBoundaries(boundaries);
    const range = await this.resolveRange(request, {
      ...series,
      startTime: new Date(Math.min(...boundariesMs)).toISOString(),
      endTime: new Date(Math.max(...boundariesMs)).toISOString(),
    });
    const currentUs = clock.getTimeMs() * 1000;
    const cutoffUs = getRetentionCutoffUs(clock.getTimeMs(), config.history.rawRetentionDays);
    const readings = await new CounterReadingRepository(database).listReadings(
      range,
      cutoffUs,
      currentUs,
    );
    const boundariesUs = boundariesMs.map((timeMs) => timeMs * 1000);
    return computeUsage(readings, boundariesUs, currentUs);
  }

  async exportCsv(
    request: NodeRequest,
    query: HistoryQuery,
  ): Promise<AsyncGenerator<string, void>> {
    const range = await this.resolveRange(request, query);
    const names = query.names === 'given' && (await this.loadGivenNames(request, query));
    return generateCsv(this.repository, range, { ...query, ...names });
  }

  private async loadGivenNames({ nodeId }: NodeRequest, query: HistoryQuery) {
    const devices = await this.dependencies.nodeViewService.loadDevices([nodeId]);
    const device = devices.find(({ name }) => name === query.deviceName);
    const { label = query.param, unit } =
      device?.params.find(({ name }) => name === query.param) ?? {};
    return {
      deviceName: device?.displayName ?? query.deviceName,
      param: unit ? `${label} (${unit})` : label,
    };
  }

  private async resolveRange(request: NodeRequest, query: HistoryQuery): Promise<SeriesRange> {
    const { nodeAccessService, nodeConfigService } = this.dependencies;
    const { deviceName, param: paramName, startTime, endTime } = query;
    const grant = await nodeAccessService.requireAccess({ ...request, action: 'read' });
    const device = (await nodeConfigService.loadConfig(grant)).devices.get(deviceName);
    const param = device?.params.get(paramName);
    if (!device || !param || !hasHistory(device, param.definition.dataType)) {
      const detail = `No numeric or boolean device param: deviceName=${deviceName}, param=${paramName}`;
      throw new ServiceError('invalid_request', detail, {
        userMessage: 'This value has no history',
      });
    }
    const startUs = Date.parse(startTime) * 1000;
    // The range includes the millisecond of endTime.
    const endUs = (Date.parse(endTime) + 1) * 1000;
    if (endUs <= startUs) {
      const detail = `endTime precedes startTime: startTime=${startTime}, endTime=${endTime}`;
      throw new ServiceError('invalid_request', detail, {
        userMessage: 'Choose an end after the start',
      });
    }
    return { ownershipId: grant.ownershipId, paramKey: param.key, startUs, endUs };
  }

  private async listPoints(range: SeriesRange): Promise<HistoryPoint[]> {
    const { clock, config } = this.dependencies;
    const { startUs, endUs } = range;
    const cutoffUs = getRetentionCutoffUs(clock.getTimeMs(), config.history.rawRetentionDays);
    const hasExpiredSamples =
      startUs < cutoffUs &&
      (await this.repository.hasHourlyAggregates({ ...range, endUs: Math.min(endUs, cutoffUs) }));
    const hasOmittedSamples = await this.repository.hasOmittedSamples(range);
    if (!hasExpiredSamples && !hasOmittedSamples) {
      const samples = await this.repository.listSamples(range, MAX_HISTORY_POINT_COUNT + 1);
      if (samples.length <= MAX_HISTORY_POINT_COUNT) {
        return samples.map(({ timeUs, value }) => ({
          timestamp: formatTimeUs(timeUs),
          value,
          min: value,
          max: value,
        }));
      }
    }

    const periodUs =
      selectPeriodUs(range, hasExpiredSamples) ?? (hasOmittedSamples ? SHORT_PERIOD_US : null);
    const storedRange = hasOmittedSamples ? widenToShortPeriods(range) : range;
    const unitUs = periodUs ?? 1000;
    // Buckets are aligned to the epoch, so the range can overlap one more than it contains.
    const unitCount = (endUs - startUs) / (MAX_HISTORY_POINT_COUNT - 1) / unitUs;
    const buckets = await this.repository.listBuckets(
      hasExpiredSamples ? widenExpiredEdges(storedRange, cutoffUs) : storedRange,
      Math.ceil(unitCount) * unitUs,
      periodUs,
    );
    return buckets.flatMap((bucket) => createPoint(bucket, range) ?? []);
  }
}
