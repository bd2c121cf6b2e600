import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';

/**
 * For a query of `ownerships` and `node_states`: a signature added the node, which has not been
 * online since. A connection from before the set-up counts only if it outlasted the presence probe.
 */
export const IS_SETUP_UNFINISHED_SQL = sql<boolean>`coalesce(
  ownerships.first_connected_at is null
    and not node_states.is_online
    and node_states.online_changed_at < ownerships.setup_started_at + interval '1 minute',
  false)`;

export class SetupProgressRepository {
  constructor(private readonly database: Database) {}

  async recordSetupStart(nodeId: string, setupStartedAt: Date | null): Promise<void> {
    await this.database
      .updateTable('ownerships')
      .set({ setupStartedAt, firstConnectedAt: null })
      .where('nodeId', '=', nodeId)
      .where('retainedUntil', 'is', null)
      .execute();
  }

  /** Must precede the change of presence. An earlier connection that counted is dated back. */
  async recordConnections(nodeIds: string[], currentTime: Date): Promise<void> {
    await sql`
      update ownerships set first_connected_at =
        case when ${IS_SETUP_UNFINISHED_SQL} then ${currentTime} else setup_started_at end
      from node_states
      where node_states.node_id = any(${nodeIds}) and ownerships.id = node_states.ownership_id
        and setup_started_at is not null and first_connected_at is null
    `.execute(this.database);
  }

  /** `wasSetupUnfinished` means that the current ownership's set-up had begun but not ended at `time`. */
  async getProgressSince(nodeId: string, time: Date) {
    return this.database
      .selectFrom('nodeStates')
      .leftJoin('ownerships', 'ownerships.id', 'nodeStates.ownershipId')
      .select([
        'hasFormerOwner',
        sql<boolean>`(connected_at >= ${time}) is true`.as('hasConnected'),
        sql<boolean>`(setup_started_at <= ${time}
          and (${IS_SETUP_UNFINISHED_SQL} or first_connected_at > ${time})) is true`.as(
          'wasSetupUnfinished',
        ),
      ])
      .where('nodeStates.nodeId', '=', nodeId)
      .executeTakeFirstOrThrow();
  }
}
