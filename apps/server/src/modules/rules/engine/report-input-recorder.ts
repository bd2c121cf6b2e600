import type { ParamValue } from '@sdc/contracts';
import type { PendingReport, ReportCommitPart } from '../../state';
import type { RuleIndex } from './rule-index';
import type { ReportInput, SnapshotPrefetcher } from './snapshot-prefetcher';

/**
 * Commits a rule input with each report that changes the outcome of a comparison. A rule that is
 * newer than the index gets all reports of its nodes, so a stale index loses nothing.
 */
export class ReportInputRecorder implements ReportCommitPart {
  // The subquery hides $3, for whose value PostgreSQL would plan each execution anew.
  // Without an upper bound, it would expect a third of all rules and scan the table.
  readonly expressionsSql = `
    added_rule_inputs as (
      insert into rule_inputs (rule_id, input)
      select rule_id, json_build_object(
        'type', 'value', 'timeMs', time_us / 1000, 'nodeId', node_id, 'paramKey', param_key,
        'value', value
      )
      from (
        select * from unnest($1::text[], $2::bigint[]) as changes (rule_id, ordinality)
        union all
        select id, ordinality from rules join reported on node_id = any(node_ids)
        where revision > (select ($3::bigint[])[1]) and revision < ${Number.MAX_SAFE_INTEGER}
      ) changes join reported using (ordinality)
      order by ordinality
      returning rule_id, id, input
    )`;
  readonly resultSql =
    '(select json_agg(json_build_array(rule_id, id, input)) from added_rule_inputs)';

  constructor(
    private readonly ruleIndex: RuleIndex,
    private readonly prefetcher: SnapshotPrefetcher,
  ) {}

  prepareGroup(reports: PendingReport[]) {
    const ruleIds: string[] = [];
    const ordinalities: number[] = [];
    let ordinality = 0;
    for (const { state, params } of reports) {
      const watchesByKey = this.ruleIndex.findWatches(state.nodeId);
      for (const { paramKey, isChanged, value, previousJson = 'null' } of params) {
        ordinality++;
        const watches = isChanged ? watchesByKey?.get(paramKey) : undefined;
        if (watches === undefined) continue;
        const previousValue = JSON.parse(previousJson) as ParamValue;
        for (const { ruleId, getOutcome } of watches) {
          if (getOutcome(value) === getOutcome(previousValue)) continue;
          ruleIds.push(ruleId);
          ordinalities.push(ordinality);
        }
      }
    }
    const evaluateRules = this.prefetcher.prefetchRules(ruleIds);
    return {
      parameters: [ruleIds, ordinalities, [this.ruleIndex.revision]],
      handleCommit: (inputs: ReportInput[] | null) => evaluateRules(inputs ?? []),
    };
  }
}
