import type { ParamValue } from '@sdc/contracts';
import { sql, type Selectable } from 'kysely';
import type { Pool } from 'pg';
import type { Database, Tables } from '../../../platform/database/database';
import type { RequestedWrite, SettledWrite } from './write-channels';

function buildStoredWrite(row: Selectable<Tables['paramWrites']>): SettledWrite {
  const { ownershipId, processId, createdAt, ...columns } = row;
  return { ownershipId, write: { ...columns, createdAt: createdAt.toISOString() } };
}

export class WriteRepository {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
  ) {}

  /** Stores nothing and returns false if the user's grant no longer has `grantFingerprint`. */
  async insertWrite(
    { write, ownershipId, processId }: RequestedWrite,
    grantFingerprint?: string,
  ): Promise<boolean> {
    const { id, nodeId, userId, deviceName, param, createdAt } = write;
    const value = JSON.stringify(write.value);
    const row = [id, nodeId, ownershipId, userId, deviceName, param, value, processId, createdAt];
    const { rowCount } = await this.pool.query({
      name: 'insert-write',
      text: `
        insert into param_writes
          (id, node_id, ownership_id, user_id, device_name, param, value, process_id, created_at)
        select $1, $2::text, $3, $4::text, $5, $6, $7, $8, $9
        where $10::text is null or $10 = (
          select fingerprint from node_grants where user_id = $4 and node_id = $2 limit 1
        )`,
      values: [...row, grantFingerprint],
    });
    return rowCount === 1;
  }

  async findWrite(id: string, ownershipId: number) {
    const row = await this.database
      .selectFrom('paramWrites')
      .selectAll()
      .where('id', '=', id)
      .where('ownershipId', '=', ownershipId)
      .executeTakeFirst();
    return row && buildStoredWrite(row).write;
  }

  async findReportedValue(nodeId: string, paramKey: number): Promise<ParamValue> {
    const row = await this.database
      .selectFrom('paramValues')
      .select('value')
      .where('nodeId', '=', nodeId)
      .where('paramKey', '=', paramKey)
      .executeTakeFirst();
    return row?.value ?? null;
  }

  listPendingWrites() {
    return this.database
      .selectFrom('paramWrites')
      .select(['id', 'processId', 'createdAt'])
      .where('status', '=', 'pending')
      .execute();
  }

  /** Returns the writes that were still pending. */
  async settleWrites(ids: string[], status: 'applied' | 'rejected'): Promise<SettledWrite[]> {
    const rows = await this.database
      .updateTable('paramWrites')
      .set({ status })
      .where('id', '=', sql<string>`any(${ids})`)
      .where('status', 'not in', ['applied', 'rejected'])
      .returningAll()
      .execute();
    return rows.map(buildStoredWrite);
  }

  async deleteWritesBefore(time: Date): Promise<void> {
    await this.database.deleteFrom('paramWrites').where('createdAt', '<', time).execute();
  }
}
