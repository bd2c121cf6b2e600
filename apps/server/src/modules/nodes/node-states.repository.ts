import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

export interface LockedNode {
  nodeId: string;
  ownershipId: number | null;
  primaryUserId: string | null;
}

/** The presence of some nodes according to the server process that holds their connections. */
export interface PresenceUpdate {
  processId: number;
  nodeIds: string[];
  /** Those of `nodeIds` that are online. */
  onlineNodeIds: string[];
  /** The other nodes are offline because the server or its database was. */
  isServerDowntime: boolean;
}

export interface PresenceTransition {
  nodeId: string;
  ownershipId: number | null;
  isOnline: boolean;
  isServerDowntime: boolean;
  changedAt: Date;
  previousChangedAt: Date;
}

/**
 * For the commit of reports: locks the nodes `$1` and adds `$2` to their versions. The rows always
 * exist. An upsert is used because, unlike a join, it locks them in a defined order and uses the
 * primary key whatever the table statistics are.
 */
export const ADVANCE_STATE_VERSIONS_SQL = `
  insert into node_states (node_id, state_version, online_changed_at)
  select node_id, report_count, 'epoch'
  from unnest($1::text[], $2::bigint[]) as nodes (node_id, report_count)
  order by node_id collate "C"
  on conflict (node_id) do update
    set state_version = node_states.state_version + excluded.state_version
  returning node_id, ownership_id, state_version`;

export class NodeStateRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing if `nodeId` has no identity or already has a state. */
  async createState(nodeId: string, createdAt: Date): Promise<void> {
    await sql`
      insert into node_states (node_id, online_changed_at)
      select id, ${createdAt} from node_identities where id = ${nodeId}
      on conflict do nothing
    `.execute(this.database);
  }

  /** Every statement that locks several states does so in `node_id` order, to prevent deadlocks. */
  async lockStates(nodeIds: string[]): Promise<LockedNode[]> {
    const states = this.database
      .selectFrom('nodeStates')
      .select('nodeStates.nodeId')
      .where('nodeStates.nodeId', '=', sql<string>`any(${nodeIds})`)
      .orderBy('nodeStates.nodeId');
    await states.forNoKeyUpdate().execute();
    // A join in the locking statement would miss an ownership committed while it waited.
    return states
      .leftJoin('ownerships', 'ownerships.id', 'nodeStates.ownershipId')
      .select(['ownershipId', 'primaryUserId'])
      .execute();
  }

  async incrementStateVersions(nodeIds: string[]): Promise<void> {
    await this.database
      .updateTable('nodeStates')
      .set({ stateVersion: sql`state_version + 1` })
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  async assignProcess(nodeIds: string[], processId: number, currentTime: Date): Promise<void> {
    await sql`
      insert into node_states (node_id, process_id, online_changed_at, connected_at)
      select node_id, ${processId}, ${currentTime}, ${currentTime}
      from unnest(${nodeIds}::text[]) as node_id
      order by node_id collate "C"
      on conflict (node_id) do update
        set process_id = excluded.process_id, connected_at = excluded.connected_at
    `.execute(this.database);
  }

  /** Skips the nodes that are unchanged or have since connected to another process. */
  async updatePresence(update: PresenceUpdate, changedAt: Date): Promise<PresenceTransition[]> {
    const { rows } = await sql<PresenceTransition>`
      with previous as (
        select * from node_states
        where node_id = any(${update.nodeIds}) and process_id = ${update.processId}
          and is_online <> (node_id = any(${update.onlineNodeIds}))
      ),
      updated as (
        update node_states set is_online = not is_online, online_changed_at = ${changedAt},
          is_server_downtime = is_online and ${update.isServerDowntime}
        where node_id = any(array(select node_id from previous))
      )
      select node_id, ownership_id, not is_online as is_online,
        is_online and ${update.isServerDowntime} as is_server_downtime,
        ${changedAt}::timestamptz as changed_at, online_changed_at as previous_changed_at
      from previous
    `.execute(this.database);
    return rows;
  }

  /** Copies the id of each node's current ownership, or null. */
  async updateOwnershipIds(nodeIds: string[]): Promise<void> {
    await sql`
      update node_states set ownership_id = (
        select id from ownerships
        where ownerships.node_id = node_states.node_id and retained_until is null
      ), has_former_owner = has_former_owner or ownership_id is not null
      where node_id = any(${nodeIds})
    `.execute(this.database);
  }
}
