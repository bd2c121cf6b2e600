import type { Device } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';

export interface Ownership {
  nodeId: string;
  ownershipId: number;
}

export interface OwnershipLabels {
  name: string | null;
  room: string | null;
  deviceNames: [deviceName: string, displayName: string][];
  deviceOverrides: Pick<Device, 'name' | 'version' | 'overrides'>[];
}

export class OwnershipRepository {
  constructor(private readonly database: Database) {}

  async insertOwnerships(nodeIds: string[], userId: string, createdAt: Date): Promise<Ownership[]> {
    const { rows } = await sql<Ownership>`
      insert into ownerships (node_id, primary_user_id, created_at)
      select unnest(${nodeIds}::text[]), ${userId}, ${createdAt}
      returning node_id, id as ownership_id
    `.execute(this.database);
    return rows;
  }

  /** Makes the retained ownership of `userId` current again, if there is one. */
  async restoreOwnership(nodeId: string, userId: string, currentTime: Date) {
    const { rows } = await sql<Ownership & { retainedUntil: Date }>`
      with retained as (
        select id, retained_until from ownerships
        where primary_user_id = ${userId} and node_id = ${nodeId}
          and retained_until > ${currentTime}
        order by id desc limit 1
      )
      update ownerships set retained_until = null from retained where ownerships.id = retained.id
      returning node_id, retained.id as ownership_id, retained.retained_until
    `.execute(this.database);
    return rows[0];
  }

  /** Ends the ownerships and their shares. Returns the users who lost access. */
  async endOwnerships(ids: number[], retainedUntil: Date): Promise<string[]> {
    const { rows } = await sql<{ userId: string }>`
      with ended as (
        update ownerships set retained_until = ${retainedUntil} where id = any(${ids})
        returning primary_user_id as user_id
      ),
      deleted_shares as (delete from shares where ownership_id = any(${ids}) returning user_id)
      select user_id from ended union select user_id from deleted_shares
    `.execute(this.database);
    return rows.map(({ userId }) => userId);
  }

  /** Copies from ended ownerships to the current ones of the same nodes, without the rooms. */
  async copyDeviceLabels(endedIds: number[]): Promise<void> {
    await sql`
      update ownerships set device_names = ended.device_names, device_overrides = (
        select coalesce(jsonb_agg(entry #- '{overrides,room}'), '[]')
        from jsonb_array_elements(ended.device_overrides) entry
      )
      from ownerships ended
      where ended.id = any(${endedIds}) and ownerships.node_id = ended.node_id
        and ownerships.retained_until is null
    `.execute(this.database);
  }

  listOwnedNodes(userId: string) {
    return this.database
      .selectFrom('ownerships')
      .select(['nodeId as id', 'room', 'deviceOverrides'])
      .where('primaryUserId', '=', userId)
      .where('retainedUntil', 'is', null)
      .execute();
  }

  getLabels(nodeId: string): Promise<OwnershipLabels> {
    return this.database
      .selectFrom('ownerships')
      .select(['name', 'room', 'deviceNames', 'deviceOverrides'])
      .where('nodeId', '=', nodeId)
      .where('retainedUntil', 'is', null)
      .executeTakeFirstOrThrow();
  }

  async updateLabels(nodeId: string, labels: OwnershipLabels): Promise<void> {
    await this.database
      .updateTable('ownerships')
      .set({
        ...labels,
        deviceNames: JSON.stringify(labels.deviceNames),
        deviceOverrides: JSON.stringify(labels.deviceOverrides),
      })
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
