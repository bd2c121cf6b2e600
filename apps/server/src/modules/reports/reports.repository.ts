import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/database';
import { formatArray } from '../../database/format-array';
import type { CommitGroup } from './commit-group';

export interface CommitResult {
  nodeStates: [nodeId: string, ownershipId: number | null, stateVersion: number][];
  appliedWriteIds: string[];
}

// One statement covers state, history and write status, so that a group costs one round trip and
// one WAL flush. The node_states rows always exist: an upsert is used because, unlike a join, it
// locks them in a defined order and uses the primary key whatever the table statistics are.
// The limit lowers the planner's estimate from 10 ids, for which it would scan all writes, to one.
// The condition status = 'pending' would select the partial index, which is full of dead entries.
const COMMIT_GROUP_STATEMENT = `
  with states as (
    insert into node_states (node_id, state_version, online_changed_at)
    select node_id, report_count, 'epoch'
    from unnest($1::text[], $2::bigint[]) as nodes (node_id, report_count)
    order by node_id collate "C"
    on conflict (node_id) do update
      set state_version = node_states.state_version + excluded.state_version
    returning node_id, ownership_id, state_version
  ),
  reported as (
    select * from unnest($3::text[], $4::bigint[], $5::json[], $6::bigint[], $7::float8[])
      with ordinality as reported (node_id, param_key, value, time_us, sample_value)
  ),
  latest_values as (
    insert into param_values (node_id, param_key, value, updated_at_ms)
    select distinct on (1, 2) node_id collate "C", param_key, value, time_us / 1000
    from reported
    order by 1, 2, ordinality desc
    on conflict (node_id, param_key) do update
      set value = excluded.value, updated_at_ms = excluded.updated_at_ms
  ),
  samples as (
    insert into history_samples (ownership_id, param_key, time_us, value)
    select ownership_id, param_key, time_us, sample_value
    from reported join states using (node_id)
    where ownership_id is not null and sample_value is not null
  ),
  applied_writes as (
    update param_writes set status = 'applied'
    where id in (select unnest($8::text[]) limit cardinality($8))
      and status not in ('applied', 'rejected')
    returning id
  )
  select
    (select json_agg(json_build_array(node_id, ownership_id, state_version)) from states)
      as "nodeStates",
    array(select id from applied_writes) as "appliedWriteIds"`;

export class ReportRepository {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
  ) {}

  listStoredStates(nodeIds: readonly string[]) {
    const storedValues = sql<[paramKey: number, valueJson: string][]>`(
      select coalesce(json_agg(json_build_array(param_key, value::text)), '[]')
      from param_values where param_values.node_id = node_states.node_id)`;
    return this.database
      .selectFrom('nodeStates')
      .leftJoin('nodeConfigs', 'nodeConfigs.nodeId', 'nodeStates.nodeId')
      .select(['nodeStates.nodeId', 'configHash', storedValues.as('storedValues')])
      .where('nodeStates.nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  async commitGroup(group: CommitGroup): Promise<CommitResult> {
    const { reportCounts, values, confirmedWriteIds } = group;
    const { rows } = await this.pool.query<CommitResult>({
      name: 'commit-report-group',
      text: COMMIT_GROUP_STATEMENT,
      values: [
        [...reportCounts.keys()],
        [...reportCounts.values()],
        values.nodeIds,
        values.paramKeys,
        values.jsonTexts,
        values.timesUs,
        values.sampleValues,
        confirmedWriteIds,
      ].map(formatArray),
    });
    return rows[0] ?? { nodeStates: [], appliedWriteIds: [] };
  }
}
