import { sql } from 'kysely';
import type { Database } from '../../database/database';

export interface LockedNode {
  nodeId: string;
  ownershipId: number | null;
  primaryUserId: string | null;
}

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
}
