import type { ParamValue } from '@sdc/contracts';
import { sql, type Selectable } from 'kysely';
import type { Pool } from 'pg';
import type { Database, Tables } from '../../../platform/database/database';
import type { RequestedWrite, SettledWrite } from './write-channels';

function buildStoredWrite(row: Selectable<Tables['paramWrites']>): SettledWrite {
  const { ownershipId, processId, sequenceNumber, createdAt, ...columns } = row;
  return { ownershipId, write: { ...columns, createdAt: createdAt.toISOString() } };
}

/** Inserts the result of `serializeWriteRows`. A `where` clause may follow. */
export function buildWriteInsertSql(parameterSql: string): string {
  return `
    insert into param_writes
      (id, node_id, ownership_id, user_id, device_name, param, value, process_id, created_at)
    select id, "nodeId", "ownershipId", "userId", "deviceName", param, value::json, "processId",
      "createdAt"
    from json_to_recordset(${parameterSql}) as writes (
      id text, "nodeId" text, "ownershipId" integer, "userId" text, "deviceName" text,
      param text, value text, "processId" integer, "createdAt" timestamptz, "sourceId" text
    )`;
}

export function serializeWriteRows(writes: RequestedWrite[]): string {
  const rows = writes.map(({ write, ownershipId, processId, source }) => ({
    ...write,
    value: JSON.stringify(write.value),
    ownershipId,
    processId,
    sourceId: source?.id,
  }));
  return JSON.stringify(rows);
}

export class WriteRepository {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
  ) {}

  /** With `grantFingerprint`, stores nothing and returns false if the user's grant has changed. */
  async insertWrites(writes: RequestedWrite[], grantFingerprint?: string): Promise<boolean> {
    const { rowCount } = await this.pool.query({
      name: 'insert-writes',
      text: `
        ${buildWriteInsertSql('$1')}
        where $2::text is null or $2 = (
          select fingerprint from node_grants where user_id = "userId" and node_id = "nodeId" limit 1
        )`,
      values: [serializeWriteRows(writes), grantFingerprint],
    });
    return rowCount === writes.length;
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
      .select(['id', 'nodeId', 'processId', 'createdAt'])
      .where('status', '=', 'pending')
      .execute();
  }

  async markWritesDelivered(ids: string[]): Promise<void> {
    await this.database
      .updateTable('paramWrites')
      .set({ isDelivered: true })
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
  }

  /** Returns the writes that were still pending. */
  async settleWrites(ids: string[], status: 'applied' | 'rejected'): Promise<SettledWrite[]> {
    const rows = await this.database
      .updateTable('paramWrites')
      .set(status === 'applied' ? { status, isDelivered: true } : { status })
      .where('id', '=', sql<string>`any(${ids})`)
      .where('status', 'not in', ['applied', 'rejected'])
      .returningAll()
      .execute();
    return rows.map(buildStoredWrite);
  }

  /** Keeps the writes whose revert is pending. */
  async deleteWritesBefore(time: Date): Promise<void> {
    await this.database
      .deleteFrom('paramWrites')
      .where('createdAt', '<', time)
      .where(sql<boolean>`id not in (select unnest(write_ids) from rule_states)`)
      .execute();
  }
}
