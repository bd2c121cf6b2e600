import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { PresenceTransition, StartedOwnership } from '../nodes';

/** Stores the ended periods in which an ownership could record no samples. */
export class OfflineIntervalRepository {
  constructor(private readonly database: Database) {}

  async insertEndedIntervals(transitions: PresenceTransition[]): Promise<void> {
    const reconnections = transitions.filter(({ isOnline }) => isOnline);
    if (reconnections.length === 0) return;
    await sql`
      insert into offline_intervals (ownership_id, start_time, end_time)
      select id, greatest(start_time, created_at), end_time
      from unnest(
        ${reconnections.map(({ ownershipId }) => ownershipId)}::integer[],
        ${reconnections.map(({ previousChangedAt }) => previousChangedAt)}::timestamptz[],
        ${reconnections.map(({ changedAt }) => changedAt)}::timestamptz[]
      ) as intervals (id, start_time, end_time)
      join ownerships using (id)
    `.execute(this.database);
  }

  async deleteIntervalsBefore(cutoffUs: number): Promise<void> {
    const cutoffTime = new Date(cutoffUs / 1000);
    await this.database.deleteFrom('offlineIntervals').where('endTime', '<', cutoffTime).execute();
  }

  /** A restored ownership recorded no samples since its reset. */
  async insertResetInterval(ownership: StartedOwnership, currentTime: Date): Promise<void> {
    const { nodeId, ownershipId, resetAt } = ownership;
    if (resetAt === null) return;
    await sql`
      insert into offline_intervals (ownership_id, start_time, end_time)
      select ${ownershipId}, ${resetAt},
        case when is_online then ${currentTime} else greatest(online_changed_at, ${resetAt}) end
      from node_states where node_id = ${nodeId}
    `.execute(this.database);
  }
}
