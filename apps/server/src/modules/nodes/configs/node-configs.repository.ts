import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';

export class NodeConfigRepository {
  constructor(private readonly database: Database) {}

  listDocuments(nodeIds: string[]) {
    return this.database
      .selectFrom('nodeConfigs')
      .selectAll()
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  /** Sums the lengths of each node's config and stored values. */
  async listNodeSizes(nodeIds: string[]) {
    const { rows } = await sql<{ nodeId: string; byteCount: number }>`
      select node_id, sum(octet_length) as byte_count from (
        select node_id, octet_length(document) from node_configs
        union all select node_id, octet_length(value::text) from param_values
      ) as texts
      where node_id = any(${nodeIds}) group by node_id
    `.execute(this.database);
    return rows;
  }

  async saveDocument(row: { nodeId: string; configHash: string; document: string }): Promise<void> {
    await this.database
      .insertInto('nodeConfigs')
      .values(row)
      .onConflict((conflict) => conflict.column('nodeId').doUpdateSet(row))
      .execute();
  }
}
