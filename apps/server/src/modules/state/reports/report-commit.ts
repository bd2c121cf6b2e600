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
  prepareGroup(reports: PendingReport[]): PreparedGroup;
}

interface PreparedGroup {
  parameters: SqlArray[];
  /** Omits the part's SQL, which PostgreSQL would plan and initialize even for no rows. */
  isEmpty?: boolean;
  handleCommit?(result: unknown): void;
}

type PartGroup = PreparedGroup & { part: ReportCommitPart; partIndex: number };

interface CommitRow {
  nodeIds: string[];
  ownershipIds: (number | null)[];
  stateVersions: number[];
  appliedWriteIds: string[];
  resultsByPartIndex: Record<number, unknown>;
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

function buildStatement(stateParameters: SqlArray[], partGroups: PartGroup[]): string {
  const expressions = [STATE_EXPRESSIONS_SQL];
  const results: string[] = [];
  let offset = stateParameters.length;
  for (const { part, partIndex, parameters } of partGroups) {
    expressions.push(
      part.expressionsSql.replace(/(?<=\$)\d+/g, (number) => String(Number(number) + offset)),
    );
    if (part.resultSql) results.push(`${partIndex}, ${part.resultSql}`);
    offset += parameters.length;
  }
  // One aggregate per column, since json_build_array looks up its arguments' types for each row.
  return `
    with ${expressions.join()}
    select json_agg(node_id) as "nodeIds", json_agg(ownership_id) as "ownershipIds",
      json_agg(state_version) as "stateVersions",
      array(select id from applied_writes) as "appliedWriteIds",
      json_build_object(${results.join()}) as "resultsByPartIndex"
    from states`;
}

/** Commits a group of reports with one statement, so that it costs one round trip and WAL flush. */
export class ReportCommitter {
  private readonly parts: ReportCommitPart[] = [];
  private readonly statementsByName = new Map<string, string>();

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
    const partGroups = this.parts.map((part, partIndex) => ({
      part,
      partIndex,
      ...part.prepareGroup(reports),
    }));
    const row = await this.executeStatement(
      buildStateParameters(reports, reportCounts),
      partGroups.filter(({ isEmpty }) => !isEmpty),
    );

    const ownedNodes = new Map<string, { ownershipId: number; stateVersion: number }>();
    row.nodeIds.forEach((nodeId, index) => {
      const ownershipId = row.ownershipIds[index] ?? null;
      const stateVersion = (row.stateVersions[index] ?? 0) - (reportCounts.get(nodeId) ?? 0);
      if (ownershipId !== null) ownedNodes.set(nodeId, { ownershipId, stateVersion });
    });
    const notifyParts = () =>
      partGroups.forEach((group) => group.handleCommit?.(row.resultsByPartIndex[group.partIndex]));
    return { ownedNodes, appliedWriteIds: new Set(row.appliedWriteIds), notifyParts };
  }

  private async executeStatement(stateParameters: SqlArray[], partGroups: PartGroup[]) {
    const name = `commit-report-group:${partGroups.map(({ partIndex }) => partIndex).join()}`;
    const text = this.statementsByName.get(name) ?? buildStatement(stateParameters, partGroups);
    this.statementsByName.set(name, text);
    const parameters = [...stateParameters, ...partGroups.flatMap((group) => group.parameters)];
    const values = parameters.map(formatArray);
    const [row] = (await this.pool.query<CommitRow>({ name, text, values })).rows;
    if (row === undefined) throw new Error(`Statement returned no row: name=${name}`);
    return row;
  }
}
