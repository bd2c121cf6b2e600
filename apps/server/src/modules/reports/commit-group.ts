import type { ParamValues } from '@sdc/contracts';
import type { Sample } from '../history/sample-deduplicator';
import type { NodeConfig } from '../nodes/node-config';
import { omitRestrictedValues } from '../nodes/readable-values';
import type { ReportMatch } from '../writes/write-dispatcher';
import type { CommittedReport } from './report-channels';
import type { ReportedParam } from './reported-state';

export interface PendingReport extends Pick<ReportMatch, 'confirmedWrites'> {
  nodeId: string;
  config: NodeConfig;
  receivedAtMs: number;
  params: ReportedParam[];
  values: ParamValues;
  samples: Sample[];
}

/** The rows of one commit as parallel arrays, the form that `unnest` takes. */
export function buildCommitGroup(reports: PendingReport[]) {
  const reportCounts = new Map<string, number>();
  const values = {
    nodeIds: new Array<string>(),
    paramKeys: new Array<number>(),
    jsonTexts: new Array<string>(),
    timesMs: new Array<number>(),
  };
  const samples: Sample[] = [];
  const confirmedWriteIds: string[] = [];
  for (const report of reports) {
    const { nodeId } = report;
    reportCounts.set(nodeId, (reportCounts.get(nodeId) ?? 0) + 1);
    for (const { paramKey, valueJson } of report.params) {
      values.nodeIds.push(nodeId);
      values.paramKeys.push(paramKey);
      values.jsonTexts.push(valueJson);
      values.timesMs.push(report.receivedAtMs);
    }
    samples.push(...report.samples);
    for (const { write } of report.confirmedWrites) confirmedWriteIds.push(write.id);
  }
  return { reportCounts, values, samples, confirmedWriteIds };
}

export type CommitGroup = ReturnType<typeof buildCommitGroup>;

export function buildCommittedReport(
  { nodeId, config, receivedAtMs, params, values }: PendingReport,
  ownershipId: number,
  stateVersion: number,
): CommittedReport {
  const hasOnlyDeviceParams = params.every(({ device }) => device?.isService === false);
  return {
    nodeId,
    ownershipId,
    stateVersion,
    reportedAt: new Date(receivedAtMs).toISOString(),
    values,
    unrestrictedValues: hasOnlyDeviceParams ? undefined : omitRestrictedValues(config, values),
  };
}
