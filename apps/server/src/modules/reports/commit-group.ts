import type { ParamValues } from '@sdc/contracts';
import type { ParamChange } from '../activity/param-activity-recorder';
import type { ReportSamples } from '../history/sample-recorder';
import type { NodeConfig } from '../nodes/node-config';
import { omitRestrictedValues } from '../nodes/readable-values';
import type { ReportMatch } from '../writes/write-dispatcher';
import type { CommittedReport } from './report-channels';
import type { ReportedParam } from './reported-state';

export interface PendingReport extends Pick<ReportMatch, 'confirmedWrites'> {
  nodeId: string;
  config: NodeConfig;
  reportedAt: string;
  params: ReportedParam[];
  values: ParamValues;
  samples: ReportSamples;
  changes: ParamChange[];
}

/** The rows of one commit as parallel arrays, the form that `unnest` takes. */
export function buildCommitGroup(reports: PendingReport[]) {
  const reportCounts = new Map<string, number>();
  const values = {
    nodeIds: new Array<string>(),
    paramKeys: new Array<number>(),
    jsonTexts: new Array<string>(),
    timesUs: new Array<number>(),
    sampleValues: new Array<number | null>(),
  };
  const confirmedWriteIds: string[] = [];
  for (const { nodeId, params, samples, confirmedWrites } of reports) {
    reportCounts.set(nodeId, (reportCounts.get(nodeId) ?? 0) + 1);
    for (const { paramKey, valueJson } of params) {
      values.nodeIds.push(nodeId);
      values.paramKeys.push(paramKey);
      values.jsonTexts.push(valueJson);
      values.timesUs.push(samples.timeUs);
    }
    for (const sampleValue of samples.values) values.sampleValues.push(sampleValue);
    for (const { write } of confirmedWrites) confirmedWriteIds.push(write.id);
  }
  return { reportCounts, values, confirmedWriteIds };
}

export type CommitGroup = ReturnType<typeof buildCommitGroup>;

export function buildCommittedReport(
  { nodeId, config, reportedAt, params, values }: PendingReport,
  ownershipId: number,
  stateVersion: number,
): CommittedReport {
  const hasOnlyDeviceParams = params.every(({ device }) => device?.isService === false);
  return {
    nodeId,
    ownershipId,
    stateVersion,
    reportedAt,
    values,
    unrestrictedValues: hasOnlyDeviceParams ? undefined : omitRestrictedValues(config, values),
  };
}
