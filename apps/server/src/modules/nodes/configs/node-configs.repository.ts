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

  listDocumentSizes(nodeIds: string[]) {
    return this.database
      .selectFrom('nodeConfigs')
      .select(['nodeId', sql<number>`octet_length(document)`.as('byteCount')])
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  async saveDocument(row: { nodeId: string; configHash: string; document: string }): Promise<void> {
    await this.database
      .insertInto('nodeConfigs')
      .values(row)
      .onConflict((conflict) => conflict.column('nodeId').doUpdateSet(row))
      .execute();
  }
}
