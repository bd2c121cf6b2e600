import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';

export class ReportRepository {
  constructor(private readonly database: Database) {}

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

  async deleteUndeclaredValues(nodeId: string, declaredParamKeys: number[]): Promise<void> {
    await this.database
      .deleteFrom('paramValues')
      .where('nodeId', '=', nodeId)
      .where('paramKey', '<>', sql<number>`all(${declaredParamKeys})`)
      .execute();
  }
}
