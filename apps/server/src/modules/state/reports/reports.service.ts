import type { ParamValues } from '@sdc/contracts';
import DataLoader from 'dataloader';
import { Counter } from 'prom-client';
import type { Platform } from '../../../platform/platform';
import { BatchQueue, type CompletionCallback } from '../../../platform/tasks/batch-queue';
import { omitRestrictedValues, type NodeConfigService, type ParsedConfig } from '../../nodes';
import { reportsCommittedChannel, type CommittedReport } from '../state-events';
import type { WriteDispatcher } from '../writes/write-dispatcher';
import type { WriteSettlement } from '../writes/write-settlement';
import type { PendingReport, ReportCommitter } from './report-commit';
import { listReportedChanges } from './reported-changes';
import { ReportedState } from './reported-state';
import { ReportRepository } from './reports.repository';

const MAX_GROUP_SIZE = 500;

export interface Report {
  values: ParamValues;
  /** The boot report repeats all values, so it is no activity. */
  isBootReport: boolean;
}

interface ReportDependencies extends Pick<
  Platform,
  'clock' | 'database' | 'eventBus' | 'logger' | 'metrics'
> {
  nodeConfigService: NodeConfigService;
  reportCommitter: ReportCommitter;
  writeDispatcher: WriteDispatcher;
  writeSettlement: WriteSettlement;
}

/** Stores what connected nodes report. Reports are committed in groups, in order of arrival. */
export class ReportService {
  private readonly repository: ReportRepository;
  private readonly reportCounter: Counter;
  private readonly queue = new BatchQueue<PendingReport>(MAX_GROUP_SIZE, (reports) =>
    this.commitReports(reports).catch((error: unknown) => {
      const reportCount = reports.length;
      this.dependencies.logger.warn({ err: error, reportCount }, 'Reports were not committed');
      throw error;
    }),
  );
  private readonly stateLoader = new DataLoader<string, ReportedState>(
    (nodeIds) => this.loadStates(nodeIds),
    { cache: false },
  );
  private lastReportTimeUs = 0;
  private lastFormattedTime = { timeMs: NaN, text: '' };

  constructor(private readonly dependencies: ReportDependencies) {
    this.repository = new ReportRepository(dependencies.database);
    this.reportCounter = new Counter({
      name: 'sdc_node_reports_total',
      help: 'Committed node reports.',
      registers: [dependencies.metrics],
    });
  }

  loadState(nodeId: string): Promise<ReportedState> {
    return this.stateLoader.load(nodeId);
  }

  /** Must not overlap with a report of the same node. */
  async replaceConfig(state: ReportedState, parsedConfig: ParsedConfig): Promise<void> {
    if (parsedConfig.config.hash === state.config.hash) return;
    const { nodeConfigService } = this.dependencies;
    state.replaceConfig(await nodeConfigService.saveConfig(state.nodeId, parsedConfig));
  }

  /** Calls `callback` after the commit. After an error, `state` is invalid and must be reloaded. */
  submitReport(state: ReportedState, report: Report, callback: CompletionCallback): void {
    const { clock, writeDispatcher } = this.dependencies;
    const { params, values } = state.mergeValues(report.values);
    if (params.length === 0) {
      callback();
      return;
    }
    const receivedAtMs = clock.getTimeMs();
    // The microseconds keep the order of the reports that arrive within one millisecond.
    const isSameMillisecond = Math.floor(this.lastReportTimeUs / 1000) === receivedAtMs;
    const timeUs = isSameMillisecond ? this.lastReportTimeUs + 1 : receivedAtMs * 1000;
    this.lastReportTimeUs = timeUs;
    const match = writeDispatcher.matchReport(state.nodeId, params);
    const { confirmedWrites } = match;
    // Listed now, because the next report disables a one-time schedule that has just run.
    const changes = report.isBootReport
      ? []
      : listReportedChanges(state, params, match, receivedAtMs);
    this.queue.addItem({ state, timeUs, params, values, confirmedWrites, changes }, callback);
  }

  listNodeIdsWithErasures(): Promise<string[]> {
    return this.repository.listNodeIdsWithErasures();
  }

  /** Call it once the node has acknowledged the erasure. */
  deleteErasure(id: number): Promise<void> {
    return this.repository.deleteErasure(id);
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async loadStates(nodeIds: readonly string[]): Promise<(ReportedState | Error)[]> {
    const rows = await this.repository.listStoredStates(nodeIds);
    const states = new Map<string, ReportedState>();
    for (const row of await this.dependencies.nodeConfigService.attachConfigs(rows)) {
      const { nodeId, config, storedValues, erasures } = row;
      states.set(nodeId, new ReportedState(nodeId, config, storedValues, erasures));
    }
    return nodeIds.map((id) => states.get(id) ?? new Error(`Node has no state: nodeId=${id}`));
  }

  /** toISOString() is slow, and under load many reports arrive within one millisecond. */
  private formatTime(timeMs: number): string {
    if (timeMs !== this.lastFormattedTime.timeMs) {
      this.lastFormattedTime = { timeMs, text: new Date(timeMs).toISOString() };
    }
    return this.lastFormattedTime.text;
  }

  private async commitReports(reports: PendingReport[]): Promise<void> {
    const { eventBus, reportCommitter, writeSettlement } = this.dependencies;
    const { ownedNodes, appliedWriteIds, notifyParts } = await reportCommitter.commitGroup(reports);
    this.reportCounter.inc(reports.length);

    const committedReports: CommittedReport[] = [];
    for (const { state, timeUs, params, values } of reports) {
      const { nodeId, config } = state;
      const node = ownedNodes.get(nodeId);
      if (node === undefined) continue;
      const hasOnlyDeviceParams = params.every(({ device }) => device?.isService === false);
      committedReports.push({
        nodeId,
        ownershipId: node.ownershipId,
        stateVersion: ++node.stateVersion,
        reportedAt: this.formatTime(Math.floor(timeUs / 1000)),
        values,
        unrestrictedValues: hasOnlyDeviceParams ? undefined : omitRestrictedValues(config, values),
      });
    }
    if (committedReports.length > 0) {
      eventBus.publishMessage(reportsCommittedChannel, committedReports);
    }
    if (appliedWriteIds.size > 0) {
      const writes = reports.flatMap(({ confirmedWrites }) => confirmedWrites);
      writeSettlement.announceAppliedWrites(
        writes.filter(({ write }) => appliedWriteIds.has(write.id)),
      );
    }
    notifyParts();
  }
}
