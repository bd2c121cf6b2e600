import type { ParamValues } from '@sdc/contracts';
import DataLoader from 'dataloader';
import { Counter } from 'prom-client';
import { BatchQueue, type CompletionCallback } from '../../concurrency/batch-queue';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ParamActivityRecorder } from '../activity/param-activity-recorder';
import type { SampleRecorder } from '../history/sample-recorder';
import type { NodeConfigService, ParsedConfig } from '../nodes/node-configs.service';
import type { WriteDispatcher } from '../writes/write-dispatcher';
import type { WriteSettlement } from '../writes/write-settlement';
import {
  buildCommitGroup,
  buildCommittedReport,
  type CommitGroup,
  type PendingReport,
} from './commit-group';
import { reportsCommittedChannel, type CommittedReport } from './report-channels';
import { listReportedChanges } from './reported-changes';
import { ReportedState } from './reported-state';
import { ReportRepository, type CommitResult } from './reports.repository';

const MAX_GROUP_SIZE = 500;

export interface Report {
  values: ParamValues;
  /** The boot report repeats all values, so it is no activity. */
  isBootReport: boolean;
}

interface ReportDependencies extends Infrastructure {
  nodeConfigService: NodeConfigService;
  sampleRecorder: SampleRecorder;
  paramActivityRecorder: ParamActivityRecorder;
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
  private lastFormattedTime = { timeMs: NaN, text: '' };

  constructor(private readonly dependencies: ReportDependencies) {
    this.repository = new ReportRepository(dependencies.database, dependencies.pool);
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
    const { clock, sampleRecorder, writeDispatcher } = this.dependencies;
    const { nodeId, config } = state;
    const { params, values } = state.mergeValues(report.values);
    if (params.length === 0) {
      callback();
      return;
    }
    const receivedAtMs = clock.getTimeMs();
    const samples = sampleRecorder.createReportSamples(state, params, receivedAtMs);
    const match = writeDispatcher.matchReport(nodeId, params);
    const { confirmedWrites } = match;
    // Listed now, because the next report disables a one-time schedule that has just run.
    const changes = report.isBootReport
      ? []
      : listReportedChanges(state, params, match, receivedAtMs);
    const reportedAt = this.formatTime(receivedAtMs);
    this.queue.addItem(
      { nodeId, config, reportedAt, params, values, samples, confirmedWrites, changes },
      callback,
    );
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async loadStates(nodeIds: readonly string[]): Promise<(ReportedState | Error)[]> {
    const rows = await this.repository.listStoredStates(nodeIds);
    const states = new Map<string, ReportedState>();
    for (const row of await this.dependencies.nodeConfigService.attachConfigs(rows)) {
      states.set(row.nodeId, new ReportedState(row.nodeId, row.config, row.storedValues));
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
    const group = buildCommitGroup(reports);
    const { nodeStates, appliedWriteIds } = await this.repository.commitGroup(group);
    this.reportCounter.inc(reports.length);
    this.announceReports(reports, group, nodeStates);
    if (appliedWriteIds.length > 0) {
      const writes = reports.flatMap(({ confirmedWrites }) => confirmedWrites);
      this.dependencies.writeSettlement.announceAppliedWrites(
        writes.filter(({ write }) => appliedWriteIds.includes(write.id)),
      );
    }
  }

  private announceReports(
    reports: PendingReport[],
    { reportCounts }: CommitGroup,
    nodeStates: CommitResult['nodeStates'],
  ): void {
    const { eventBus, paramActivityRecorder } = this.dependencies;
    const ownedNodes = new Map<string, { ownershipId: number; stateVersion: number }>();
    for (const [nodeId, ownershipId, finalVersion] of nodeStates) {
      const stateVersion = finalVersion - (reportCounts.get(nodeId) ?? 0);
      if (ownershipId !== null) ownedNodes.set(nodeId, { ownershipId, stateVersion });
    }
    const committedReports: CommittedReport[] = [];
    for (const report of reports) {
      const node = ownedNodes.get(report.nodeId);
      if (node === undefined) continue;
      const { ownershipId } = node;
      committedReports.push(buildCommittedReport(report, ownershipId, ++node.stateVersion));
      for (const change of report.changes) paramActivityRecorder.recordChange(ownershipId, change);
    }
    if (committedReports.length > 0) {
      eventBus.publishMessage(reportsCommittedChannel, committedReports);
    }
  }
}
