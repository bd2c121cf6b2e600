import { sql } from 'kysely';
import type { Database } from '../../database/database';

export interface Ownership {
  nodeId: string;
  ownershipId: number;
}

interface OwnershipLabels {
  name: string | null;
  room: string | null;
  deviceNames: [deviceName: string, displayName: string][];
}

export class OwnershipRepository {
  constructor(private readonly database: Database) {}

  async insertOwnerships(nodeIds: string[], userId: string, createdAt: Date): Promise<Ownership[]> {
    const { rows } = await sql<Ownership>`
      with inserted as (
        insert into ownerships (node_id, primary_user_id, created_at)
        select unnest(${nodeIds}::text[]), ${userId}, ${createdAt}
        returning id, node_id
      )
      update node_states set ownership_id = inserted.id
      from inserted where node_states.node_id = inserted.node_id
      returning node_states.node_id, ownership_id
    `.execute(this.database);
    return rows;
  }

  /**
   * Makes the retained ownership of `userId` current again, if there is one. It recorded no samples
   * since the reset, `restorePeriodMs` before its expiry, so that time becomes an offline interval.
   */
  async restoreOwnerships(
    nodeId: string,
    userId: string,
    currentTime: Date,
    restorePeriodMs: number,
  ): Promise<Ownership[]> {
    const { rows } = await sql<Ownership>`
      with retained as (
        select id, retained_until from ownerships
        where primary_user_id = ${userId} and node_id = ${nodeId}
          and retained_until > ${currentTime}
        order by id desc limit 1
      ),
      restored as (
        update ownerships set retained_until = null from retained where ownerships.id = retained.id
        returning retained.id,
          retained.retained_until - ${restorePeriodMs} * interval '1 ms' as reset_at
      ),
      inserted_intervals as (
        insert into offline_intervals (ownership_id, start_time, end_time)
        select restored.id, reset_at,
          case when is_online then ${currentTime} else greatest(online_changed_at, reset_at) end
        from restored, node_states where node_id = ${nodeId}
      )
      update node_states set ownership_id = restored.id
      from restored where node_id = ${nodeId}
      returning node_id, ownership_id
    `.execute(this.database);
    return rows;
  }

  /** Ends the ownerships and their shares. Returns the users who lost access. */
  async endOwnerships(ownerships: Ownership[], retainedUntil: Date): Promise<string[]> {
    const ids = ownerships.map(({ ownershipId }) => ownershipId);
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const { rows } = await sql<{ userId: string }>`
      with ended as (
        update ownerships set retained_until = ${retainedUntil} where id = any(${ids})
        returning primary_user_id as user_id
      ),
      deleted_shares as (delete from shares where ownership_id = any(${ids}) returning user_id),
      deleted_alerts as (delete from offline_alerts where ownership_id = any(${ids})),
      released as (update node_states set ownership_id = null where node_id = any(${nodeIds}))
      select user_id from ended union select user_id from deleted_shares
    `.execute(this.database);
    return rows.map(({ userId }) => userId);
  }

  listCurrentOwnerships(userId: string) {
    return this.database
      .selectFrom('ownerships')
      .select(['nodeId', 'room'])
      .where('primaryUserId', '=', userId)
      .where('retainedUntil', 'is', null)
      .execute();
  }

  getLabels(nodeId: string): Promise<OwnershipLabels> {
    return this.database
      .selectFrom('ownerships')
      .select(['name', 'room', 'deviceNames'])
      .where('nodeId', '=', nodeId)
      .where('retainedUntil', 'is', null)
      .executeTakeFirstOrThrow();
  }

  async updateLabels(nodeId: string, labels: OwnershipLabels): Promise<void> {
    await this.database
      .updateTable('ownerships')
      .set({ ...labels, deviceNames: JSON.stringify(labels.deviceNames) })
      .where('nodeId', '=', nodeId)
      .where('retainedUntil', 'is', null)
      .execute();
  }

  async listUnrestorableIds(currentTime: Date): Promise<number[]> {
    const rows = await this.database
      .selectFrom('ownerships')
      .select('id')
      .where(sql<boolean>`retained_until <= ${currentTime} or primary_user_id is null`)
      .execute();
    return rows.map(({ id }) => id);
  }

  /** Returns false if the ownership has been restored or deleted in the meantime. */
  async deleteEndedOwnership(ownershipId: number): Promise<boolean> {
    const { numDeletedRows } = await this.database
      .deleteFrom('ownerships')
      .where('id', '=', ownershipId)
      .where('retainedUntil', 'is not', null)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }
}
