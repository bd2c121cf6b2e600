import type { NodeAccess } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database, Tables } from '../../../platform/database/database';

export interface AccessColumns extends Pick<NodeAccess, 'role' | 'accessLevel'> {
  accessExpiresAt: Date | null;
}

export type GrantRow = Tables['nodeGrants'];

export class NodeAccessRepository {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
  ) {}

  /** Uses a prepared statement, because planning takes most of the time. */
  async findGrant(userId: string, nodeId: string): Promise<GrantRow | undefined> {
    const { rows } = await this.pool.query<GrantRow>({
      name: 'find-grant',
      text: `
        select user_id as "userId", node_id as "nodeId", ownership_id as "ownershipId", role,
          access_level as "accessLevel", access_expires_at as "accessExpiresAt", fingerprint,
          is_online as "isOnline", process_id as "processId", config_hash as "configHash"
        from node_grants where user_id = $1 and node_id = $2`,
      values: [userId, nodeId],
    });
    return rows[0];
  }

  listGrants(transaction: Database, userId: string, nodeIds: string[]): Promise<GrantRow[]> {
    return transaction
      .selectFrom('nodeGrants')
      .selectAll()
      .where('userId', '=', userId)
      .where('nodeId', '=', sql<string>`any(${nodeIds})`)
      .execute();
  }

  listNodeAccesses(nodeId: string) {
    return this.database
      .selectFrom('nodeAccesses')
      .selectAll()
      .where('nodeId', '=', nodeId)
      .execute();
  }

  listUserAccesses(userId: string, roles: NodeAccess['role'][]) {
    return this.database
      .selectFrom('nodeAccesses')
      .selectAll()
      .where('userId', '=', userId)
      .where('role', 'in', roles)
      .execute();
  }
}
