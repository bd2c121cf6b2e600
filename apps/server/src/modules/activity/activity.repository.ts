import type { ActivityDetail, ActivityEntry } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ActivityUpdate } from './activity-channels';

export interface NewActivityEntry {
  /** Replaces the detail of this stored entry instead of adding one. */
  id?: string;
  ownershipId: number;
  actorUserId: string | null;
  detail: ActivityDetail;
}

export interface SavedActivityEntry extends ActivityUpdate {
  /** Index of the `NewActivityEntry` that was saved. */
  inputIndex: number;
}

export interface ActivityRange {
  /** Exclusive upper bound of the entry ids. */
  cursor?: string;
  limit: number;
}

interface ActivityRow {
  id: number;
  nodeId: string;
  createdAt: Date;
  actorUserId: string | null;
  email: string | null;
  detail: ActivityDetail;
}

function buildEntry({ id, nodeId, createdAt, actorUserId, email, detail }: ActivityRow) {
  const actor = actorUserId === null ? null : { userId: actorUserId, email };
  return { id: String(id), nodeId, createdAt: createdAt.toISOString(), actor, detail };
}

export class ActivityRepository {
  constructor(private readonly database: Database) {}

  /** Skips the entries of ownerships that have ended. */
  async saveEntries(entries: NewActivityEntry[], createdAt: Date): Promise<SavedActivityEntry[]> {
    const { rows } = await sql<ActivityRow & { ownershipId: number; inputIndex: number }>`
      with input as (
        select coalesce(id, nextval('activity_entry_ids')) as id, ownership_id, actor_user_id,
          detail, ordinality - 1 as input_index
        from unnest(
          ${entries.map(({ id }) => id)}::bigint[],
          ${entries.map(({ ownershipId }) => ownershipId)}::integer[],
          ${entries.map(({ actorUserId }) => actorUserId)}::text[],
          ${entries.map(({ detail }) => JSON.stringify(detail))}::json[]
        ) with ordinality as entries (id, ownership_id, actor_user_id, detail)
      ),
      owned as (
        select input.*, node_id, primary_user_id
        from input join ownerships on ownerships.id = ownership_id and retained_until is null
      ),
      saved as (
        insert into activity_entries
          (id, ownership_id, primary_user_id, actor_user_id, created_at, detail)
        select id, ownership_id, primary_user_id, actor_user_id, ${createdAt}, detail from owned
        on conflict (ownership_id, id) do update set detail = excluded.detail
        returning id, created_at
      )
      select owned.*, saved.created_at, (select email from users where id = actor_user_id)
      from owned join saved using (id)
      order by input_index
    `.execute(this.database);
    return rows.map(({ ownershipId, inputIndex, ...row }) => ({
      ownershipId,
      inputIndex,
      entry: buildEntry(row),
    }));
  }

  async listOwnershipEntries(ownershipId: number, range: ActivityRange): Promise<ActivityEntry[]> {
    const rows = await this.selectPage(range).where('ownershipId', '=', ownershipId).execute();
    return rows.map(buildEntry);
  }

  async listPrimaryUserEntries(userId: string, range: ActivityRange): Promise<ActivityEntry[]> {
    const query = this.selectPage(range)
      .where('primaryUserId', '=', userId)
      .where('ownershipId', 'not in', (builder) =>
        builder
          .selectFrom('ownerships')
          .select('ownerships.id')
          .where('ownerships.primaryUserId', '=', userId)
          .where('retainedUntil', 'is not', null),
      );
    return (await query.execute()).map(buildEntry);
  }

  async listSecondaryUserEntries(
    userId: string,
    ownershipIds: number[],
    range: ActivityRange,
  ): Promise<ActivityEntry[]> {
    if (ownershipIds.length === 0) return [];
    const query = this.selectPage(range)
      .where('actorUserId', '=', userId)
      // This condition selects the partial indexes.
      .whereRef('actorUserId', '<>', 'primaryUserId')
      .where('ownershipId', 'in', ownershipIds);
    return (await query.execute()).map(buildEntry);
  }

  async deleteEntriesBefore(time: Date): Promise<void> {
    await this.database.deleteFrom('activityEntries').where('createdAt', '<', time).execute();
  }

  /** Subqueries replace joins, so that the only plan is one backward scan of an index range. */
  private selectPage({ cursor, limit }: ActivityRange) {
    const query = this.database
      .selectFrom('activityEntries')
      .select(['id', 'createdAt', 'actorUserId', 'detail'])
      .select([
        sql<string>`(select node_id from ownerships where id = ownership_id)`.as('nodeId'),
        sql<string | null>`(select email from users where id = actor_user_id)`.as('email'),
      ])
      .orderBy('id', 'desc')
      .limit(limit);
    return cursor === undefined ? query : query.where('id', '<', sql<number>`${cursor}::bigint`);
  }
}
