import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import type { ErasingWrite, Erasure } from './erasures';

export class ReportRepository {
  constructor(private readonly database: Database) {}

  listStoredStates(nodeIds: readonly string[]) {
    const storedValues = sql<[paramKey: number, valueJson: string, isUnconfirmed: boolean][]>`(
      select coalesce(json_agg(json_build_array(param_key, value::text, is_unconfirmed)), '[]')
      from param_values where param_values.node_id = node_states.node_id)`;
    const erasures = sql<Erasure[]>`(
      select coalesce(json_agg(json_build_object('id', id, 'writes', writes)), '[]')
      from pending_erasures where pending_erasures.node_id = node_states.node_id)`;
    return this.database
      .selectFrom('nodeStates')
      .leftJoin('nodeConfigs', 'nodeConfigs.nodeId', 'nodeStates.nodeId')
      .select(['nodeStates.nodeId', 'configHash', storedValues.as('storedValues')])
      .select(erasures.as('erasures'))
      .where('nodeStates.nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  /** Returns the ids of the nodes that changed. */
  async markValuesUnconfirmed(params: { nodeId: string; paramKey: number }[]): Promise<string[]> {
    const { rows } = await sql<{ nodeId: string }>`
      update param_values set is_unconfirmed = true
      from json_to_recordset(${JSON.stringify(params)}) as params ("nodeId" text, "paramKey" bigint)
      where node_id = "nodeId" and param_key = "paramKey" and not is_unconfirmed
      returning node_id
    `.execute(this.database);
    return rows.map(({ nodeId }) => nodeId);
  }

  async insertErasures(erasures: { nodeId: string; writes: ErasingWrite[] }[]): Promise<void> {
    const nodeIds = erasures.map(({ nodeId }) => nodeId);
    const writeLists = erasures.map(({ writes }) => JSON.stringify(writes));
    await sql`
      insert into pending_erasures (node_id, writes)
      select * from unnest(${nodeIds}::text[], ${writeLists}::json[])
    `.execute(this.database);
  }

  async listNodeIdsWithErasures(): Promise<string[]> {
    const query = this.database.selectFrom('pendingErasures').select('nodeId').distinct();
    return (await query.execute()).map(({ nodeId }) => nodeId);
  }

  async deleteErasure(id: number): Promise<void> {
    await this.database.deleteFrom('pendingErasures').where('id', '=', id).execute();
  }

  async deleteValues(nodeIds: string[]): Promise<void> {
    await this.database
      .deleteFrom('paramValues')
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  /** Keeps numbers and booleans, since a sensor may be asleep before its association completes. */
  async deleteTextOfClosedConnections(nodeId: string): Promise<void> {
    await sql`
      delete from param_values using node_states
      where node_states.node_id = ${nodeId} and param_values.node_id = node_states.node_id
        and (not is_online
          or has_former_owner and to_timestamp(updated_at_ms / 1000.0) < connected_at)
        and json_typeof(value) in ('string', 'array', 'object')
    `.execute(this.database);
  }

  async deleteUndeclaredValues(nodeId: string, declaredParamKeys: number[]): Promise<void> {
    await this.database
      .deleteFrom('paramValues')
      .where('nodeId', '=', nodeId)
      .where('paramKey', '<>', sql<number>`all(${declaredParamKeys})`)
      .execute();
  }
}
