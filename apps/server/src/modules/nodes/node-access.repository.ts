import type { NodeAccess } from '@sdc/contracts';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/database';

export interface AccessColumns extends Pick<NodeAccess, 'role' | 'accessLevel'> {
  accessExpiresAt: Date | null;
}

export interface GrantRow extends AccessColumns {
  nodeId: string;
  ownershipId: number;
  isOnline: boolean;
  processId: number | null;
  configHash: string | null;
}

const SELECT_USER_GRANTS = `
  select node_id as "nodeId", accesses.ownership_id as "ownershipId", role,
    access_level as "accessLevel", access_expires_at as "accessExpiresAt",
    is_online as "isOnline", process_id as "processId", config_hash as "configHash"
  from node_accesses accesses
  join node_states using (node_id)
  left join node_configs using (node_id)
  where user_id = $1`;

export class NodeAccessRepository {
  constructor(
    private readonly database: Database,
    private readonly pool: Pool,
  ) {}

  /** Uses a prepared statement, because planning takes most of the time and every write waits. */
  async findGrant(userId: string, nodeId: string): Promise<GrantRow | undefined> {
    const { rows } = await this.pool.query<GrantRow>({
      name: 'find-grant',
      text: `${SELECT_USER_GRANTS} and node_id = $2`,
      values: [userId, nodeId],
    });
    return rows[0];
  }

  async listGrants(transaction: Database, userId: string, nodeIds: string[]): Promise<GrantRow[]> {
    const { rows } = await transaction.executeQuery<GrantRow>(
      CompiledQuery.raw(`${SELECT_USER_GRANTS} and node_id = any($2)`, [userId, nodeIds]),
    );
    return rows;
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
