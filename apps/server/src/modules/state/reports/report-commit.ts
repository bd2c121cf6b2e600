import type { ParamValues } from '@sdc/contracts';
import type { Pool } from 'pg';
import { formatArray } from '../../../platform/database/database';
import { ADVANCE_STATE_VERSIONS_SQL } from '../../nodes';
import type { ReportMatch } from '../writes/write-dispatcher';
import type { ParamChange } from './reported-changes';
import type { ReportedParam, ReportedState } from './reported-state';

type SqlArray = (number | string | null)[];

export interface PendingReport extends Pick<ReportMatch, 'confirmedWrites'> {
  /** One object per connection, so it can key a `WeakMap`. Later reports may have changed it. */
  state: ReportedState;
  /** Microseconds since the Unix epoch; unique among the reports of this process. */
  timeUs: number;
  params: ReportedParam[];
  values: ParamValues;
  changes: ParamChange[];
}

/** What a later module stores with each group of reports, in the same statement. */
export interface ReportCommitPart {
  /**
   * Common table expressions, in which `$1` is the first of the part's own `parameters`. They can
   * read `states (node_id, ownership_id)`, and `reported (node_id, param_key, time_us, ordinality)`
   * with one row per element of each report's `params`, in order.
   */
  expressionsSql: string;
  /** A scalar subquery whose value `handleCommit` receives. */
  resultSql?: string;
  /** Groups are prepared and committed one at a time. A failed commit ends its nodes' connections. */
  prepareGroup(reports: PendingReport[]): {
    parameters: SqlArray[];
    handleCommit?(result: unknown): void;
  };
}

interface CommitRow {
  nodeStates: [nodeId: string, ownershipId: number | null, stateVersion: number][];
  appliedWriteIds: string[];
  partResults: unknown[];
}

// The limit lowers the planner's estimate from 10 ids, for which it would scan all writes, to one.
// The condition status = 'pending' would select the partial index, which is full of dead entries.
const STATE_EXPRESSIONS_SQL = `
  states as (${ADVANCE_STATE_VERSIONS_SQL}),
  reported as (
    select * from unnest($3::text[], $4::bigint[], $5::json[], $6::bigint[])
      with ordinality as reported (node_id, param_key, value, time_us)
  ),
  latest_values as (
    insert into param_values (node_id, param_key, value, updated_at_ms)
    select distinct on (1, 2) node_id collate "C", param_key, value, time_us / 1000
    from reported
    order by 1, 2, ordinality desc
    on conflict (node_id, param_key) do update
      set value = excluded.value, updated_at_ms = excluded.updated_at_ms, is_unconfirmed = false
  ),
  applied_writes as (
    update param_writes set status = 'applied', is_delivered = true
    where id in (select unnest($7::text[]) limit cardinality($7))
      and status not in ('applied', 'rejected')
    returning id
  )`;

/** Returns the rows of a group as parallel arrays, the form that `unnest` takes. */
function buildStateParameters(reports: PendingReport[], reportCounts: Map<string, number>) {
  const nodeIds: string[] = [];
  const paramKeys: number[] = [];
  const jsonTexts: string[] = [];
  const timesUs: number[] = [];
  const writeIds: string[] = [];
  for (const { state, timeUs, params, confirmedWrites } of reports) {
    for (const { paramKey, valueJson } of params) {
      nodeIds.push(state.nodeId);
      paramKeys.push(paramKey);
      jsonTexts.push(valueJson);
      timesUs.push(timeUs);
    }
    for (const { write } of confirmedWrites) writeIds.push(write.id);
  }
  const versionParameters = [[...reportCounts.keys()], [...reportCounts.values()]];
  return [...versionParameters, nodeIds, paramKeys, jsonTexts, timesUs, writeIds];
}

/** Commits a group of reports with one statement, so that it costs one round trip and WAL flush. */
export class ReportCommitter {
  private readonly parts: ReportCommitPart[] = [];
  private statement: string | undefined;

  constructor(private readonly pool: Pool) {}

  /** Must precede the first commit. */
  addPart(part: ReportCommitPart): void {
    this.parts.push(part);
  }

  /**
   * `ownedNodes` has each node's version before the group. The caller announces the reports first
   * and then calls `notifyParts`.
   */
  async commitGroup(reports: PendingReport[]) {
    const reportCounts = new Map<string, number>();
    for (const { state } of reports) {
      reportCounts.set(state.nodeId, (reportCounts.get(state.nodeId) ?? 0) + 1);
    }
    const partGroups = this.parts.map((part) => part.prepareGroup(reports));
    const parameterLists = [
      buildStateParameters(reports, reportCounts),
      ...partGroups.map(({ parameters }) => parameters),
    ];
    const { rows } = await this.pool.query<CommitRow>({
      name: 'commit-report-group',
      text: (this.statement ??= this.buildStatement(parameterLists)),
      values: parameterLists.flat().map(formatArray),
    });
    const { nodeStates = [], appliedWriteIds, partResults = [] } = rows[0] ?? {};

    const ownedNodes = new Map<string, { ownershipId: number; stateVersion: number }>();
    for (const [nodeId, ownershipId, finalVersion] of nodeStates) {
      const stateVersion = finalVersion - (reportCounts.get(nodeId) ?? 0);
      if (ownershipId !== null) ownedNodes.set(nodeId, { ownershipId, stateVersion });
    }
    const notifyParts = () =>
      partGroups.forEach((group, index) => group.handleCommit?.(partResults[index]));
    return { ownedNodes, appliedWriteIds: new Set(appliedWriteIds), notifyParts };
  }

  private buildStatement(parameterLists: SqlArray[][]): string {
    const partExpressions = this.parts.map(({ expressionsSql }, index) => {
      const offset = parameterLists.slice(0, index + 1).flat().length;
      return expressionsSql.replace(/(?<=\$)\d+/g, (number) => String(Number(number) + offset));
    });
    return `
      with ${[STATE_EXPRESSIONS_SQL, ...partExpressions].join()}
      select
        (select json_agg(json_build_array(node_id, ownership_id, state_version)) from states)
          as "nodeStates",
        array(select id from applied_writes) as "appliedWriteIds",
        json_build_array(${this.parts.map(({ resultSql }) => resultSql ?? 'null').join()})
          as "partResults"`;
  }
}
