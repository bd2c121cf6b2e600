import type { ActivityDetail, ActivityEntry, ActivityFilter } from '@sdc/contracts';
import { sql, type Expression } from 'kysely';
import { formatArray, type Database } from '../../platform/database/database';
import { listFilterConditions } from './activity-filter';

export interface NewActivityEntry {
  ownershipId: number;
  actorUserId: string | null;
  detail: ActivityDetail;
}

export interface ActivityUpdate {
  ownershipId: number;
  entry: ActivityEntry;
}

export interface ActivityRange extends ActivityFilter {
  /** Exclusive upper bound of the entry ids. */
  cursor?: string;
  limit: number;
}

export interface ActivityRow {
  id: number;
  ownershipId: number;
  nodeId: string;
  /** Text if the row was read as JSON. */
  createdAt: Date | string;
  actorUserId: string | null;
  email: string | null;
  actorName: string | null;
  subjectName: string | null;
  detail: ActivityDetail;
}

/** Computes an `ActivityRow`, except `detail`, from a row of `activity_entries`. */
export const ACTIVITY_COLUMNS_SQL = `
  id, ownership_id as "ownershipId", created_at as "createdAt", actor_user_id as "actorUserId",
  (select node_id from ownerships where ownerships.id = ownership_id) as "nodeId",
  (select email from users where users.id = actor_user_id) as email,
  (select display_name from users where users.id = actor_user_id and entry_type <> 'share.declined')
    as "actorName",
  case when entry_type in ('share.granted', 'share.updated', 'share.removed', 'share.expired')
    then (select display_name from users where users.email = detail ->> 'email')
  end as "subjectName"`;

/** The limit prevents a hash join, which would read all ownerships for each batch of entries. */
export const CURRENT_OWNERSHIP_SQL = `
  select primary_user_id from ownerships
  where ownerships.id = ownership_id and retained_until is null limit 1`;

const activityColumns = sql.raw(ACTIVITY_COLUMNS_SQL);

/** The value of an open entry is the stored value of its param, so a merged change costs no row. */
const currentDetail = sql`coalesce((
  select jsonb_set(detail::jsonb, '{value}', value::jsonb)::json
  from ownerships join param_values using (node_id)
  where open_param_key is not null and ownerships.id = ownership_id and param_key = open_param_key
), detail)`;

export function buildActivityUpdate(row: ActivityRow): ActivityUpdate {
  const { id, ownershipId, nodeId, actorUserId, email, actorName, subjectName, detail } = row;
  const actor =
    actorUserId === null
      ? null
      : { userId: actorUserId, email, ...(actorName !== null && { displayName: actorName }) };
  const createdAt = new Date(row.createdAt).toISOString();
  const entry = { id: String(id), nodeId, createdAt, actor, detail };
  return { ownershipId, entry: subjectName === null ? entry : { ...entry, subjectName } };
}

export class ActivityRepository {
  constructor(private readonly database: Database) {}

  /** Skips the entries of ownerships that have ended. */
  async insertEntries(entries: NewActivityEntry[], createdAt: Date): Promise<ActivityUpdate[]> {
    const { rows } = await sql<ActivityRow>`
      insert into activity_entries (ownership_id, primary_user_id, actor_user_id, created_at, detail)
      select ownership_id, primary_user_id, actor_user_id, ${createdAt}, detail
      from unnest(
        ${formatArray(entries.map(({ ownershipId }) => ownershipId))}::integer[],
        ${formatArray(entries.map(({ actorUserId }) => actorUserId))}::text[],
        ${formatArray(entries.map(({ detail }) => JSON.stringify(detail)))}::json[]
      ) as entries (ownership_id, actor_user_id, detail)
      cross join lateral (${sql.raw(CURRENT_OWNERSHIP_SQL)}) ownership
      returning ${activityColumns}, detail
    `.execute(this.database);
    return rows.map(buildActivityUpdate);
  }

  /** Copies the current values into the open entries of the nodes, which must be locked. */
  async closeEntries(nodeIds: string[], exceptParamKeys: number[] = []): Promise<void> {
    await sql`
      update activity_entries set detail = ${currentDetail}, open_param_key = null
      where open_param_key is not null and open_param_key <> all(${exceptParamKeys})
        and ownership_id = any(array(
          select ownership_id from node_states where node_id = any(${nodeIds})
        ))
    `.execute(this.database);
  }

  listOwnershipEntries(ownershipId: number, range: ActivityRange): Promise<ActivityEntry[]> {
    // The index of actors starts with the primary user.
    const primaryUserCondition = sql`
      and primary_user_id = (select primary_user_id from ownerships where id = ${ownershipId})`;
    const condition = sql`
      ownership_id = ${ownershipId} ${range.actorUserId === undefined ? sql`` : primaryUserCondition}`;
    return this.listEntries(condition, range);
  }

  listPrimaryUserEntries(userId: string, range: ActivityRange): Promise<ActivityEntry[]> {
    const condition = sql`
      primary_user_id = ${userId} and ownership_id not in (
        select id from ownerships where primary_user_id = ${userId} and retained_until is not null
      )`;
    return this.listEntries(condition, range);
  }

  async listSecondaryUserEntries(
    userId: string,
    ownershipIds: number[],
    range: ActivityRange,
  ): Promise<ActivityEntry[]> {
    if (ownershipIds.length === 0) return [];
    // The second condition selects the partial indexes.
    const condition = sql`
      actor_user_id = ${userId} and actor_user_id <> primary_user_id
      and ownership_id in (${sql.join(ownershipIds)})`;
    return this.listEntries(condition, range);
  }

  async deleteEntriesBefore(time: Date): Promise<void> {
    await this.database.deleteFrom('activityEntries').where('createdAt', '<', time).execute();
  }

  /** Subqueries replace joins, so that the only plan is a backward scan of each index range. */
  private async listEntries(condition: Expression<unknown>, range: ActivityRange) {
    const { cursor, limit } = range;
    const scans = listFilterConditions(range).map(
      (filterCondition) => sql`(
        select * from activity_entries
        where ${condition} and ${filterCondition}
          ${cursor === undefined ? sql`` : sql`and id < ${cursor}::bigint`}
        order by id desc limit ${limit}
      )`,
    );
    const { rows } = await sql<ActivityRow>`
      select ${activityColumns}, ${currentDetail} as detail
      from (${sql.join(scans, sql` union all `)}) entries
      order by id desc limit ${limit}
    `.execute(this.database);
    return rows.map((row) => buildActivityUpdate(row).entry);
  }
}
