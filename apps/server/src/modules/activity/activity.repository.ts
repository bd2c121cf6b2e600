import type { ActivityDetail, ActivityEntry } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { formatArray } from '../../database/format-array';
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

/** One JSON value for all rows is much faster to read than a result row for each. */
type SavedRow = [
  inputIndex: number,
  id: number,
  nodeId: string,
  createdAtMs: number,
  email: string | null,
];

function buildEntry({ id, nodeId, createdAt, actorUserId, email, detail }: ActivityRow) {
  const actor = actorUserId === null ? null : { userId: actorUserId, email };
  return { id: String(id), nodeId, createdAt: createdAt.toISOString(), actor, detail };
}

export class ActivityRepository {
  constructor(private readonly database: Database) {}

  /** Skips the entries of ownerships that have ended. */
  async saveEntries(entries: NewActivityEntry[], createdAt: Date): Promise<SavedActivityEntry[]> {
    // The limit prevents a hash join, which would read all ownerships for each batch.
    const { rows } = await sql<{ savedRows: SavedRow[] | null }>`
      with owned as (
        select coalesce(entries.id, nextval('activity_entry_ids')) as id, ownership_id,
          actor_user_id, detail, ordinality - 1 as input_index, node_id, primary_user_id
        from unnest(
          ${formatArray(entries.map(({ id }) => id ?? null))}::bigint[],
          ${formatArray(entries.map(({ ownershipId }) => ownershipId))}::integer[],
          ${formatArray(entries.map(({ actorUserId }) => actorUserId))}::text[],
          ${formatArray(entries.map(({ detail }) => JSON.stringify(detail)))}::json[]
        ) with ordinality as entries (id, ownership_id, actor_user_id, detail)
        cross join lateral (
          select node_id, primary_user_id from ownerships
          where ownerships.id = ownership_id and retained_until is null limit 1
        ) ownership
      ),
      saved as (
        insert into activity_entries
          (id, ownership_id, primary_user_id, actor_user_id, created_at, detail)
        select id, ownership_id, primary_user_id, actor_user_id, ${createdAt}, detail from owned
        on conflict (ownership_id, id) do update set detail = excluded.detail
        returning id, created_at
      )
      select json_agg(json_build_array(
        input_index, id, node_id, round(date_part('epoch', created_at) * 1000),
        (select email from users where users.id = actor_user_id)
      ) order by input_index) as saved_rows
      from owned join saved using (id)
    `.execute(this.database);
    return (rows[0]?.savedRows ?? []).flatMap(([inputIndex, id, nodeId, createdAtMs, email]) => {
      const input = entries[inputIndex];
      if (input === undefined) return [];
      const { ownershipId, actorUserId, detail } = input;
      const row = { id, nodeId, createdAt: new Date(createdAtMs), actorUserId, email, detail };
      return { ownershipId, inputIndex, entry: buildEntry(row) };
    });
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
