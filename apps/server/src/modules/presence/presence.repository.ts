import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** The presence of some nodes according to the server process that holds their connections. */
export interface PresenceUpdate {
  processId: number;
  nodeIds: string[];
  /** Those of `nodeIds` that are online. */
  onlineNodeIds: string[];
}

interface PresenceTransition {
  nodeId: string;
  ownershipId: number | null;
  isOnline: boolean;
}

export class PresenceRepository {
  constructor(private readonly database: Database) {}

  async assignProcess(nodeIds: string[], processId: number, currentTime: Date): Promise<void> {
    await sql`
      insert into node_states (node_id, process_id, online_changed_at)
      select node_id, ${processId}, ${currentTime} from unnest(${nodeIds}::text[]) as node_id
      order by node_id collate "C"
      on conflict (node_id) do update set process_id = excluded.process_id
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
      ended_intervals as (
        insert into offline_intervals (ownership_id, start_time, end_time)
        select id, greatest(online_changed_at, created_at), ${changedAt}
        from previous join ownerships on id = ownership_id
        where not is_online
      )
      update node_states set is_online = not is_online, online_changed_at = ${changedAt}
      where node_id = any(array(select node_id from previous))
      returning node_id, ownership_id, is_online
    `.execute(this.database);
    return rows;
  }

  async listProcessIdsOfOnlineNodes(): Promise<number[]> {
    const rows = await this.selectOnlineNodes().select('processId').distinct().execute();
    return rows.flatMap(({ processId }) => processId ?? []);
  }

  async listOnlineNodeIds(processId: number): Promise<string[]> {
    const query = this.selectOnlineNodes().select('nodeId').where('processId', '=', processId);
    return (await query.execute()).map(({ nodeId }) => nodeId);
  }

  private selectOnlineNodes() {
    return this.database.selectFrom('nodeStates').where('isOnline', '=', true);
  }
}
