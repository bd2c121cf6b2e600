import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

interface OfflineAlertKey {
  ownershipId: number;
  userId: string;
}

export interface DueAlertFilter {
  offlineBefore: Date;
  lastSentBefore: Date;
}

const lastSentAt = sql<Date>`coalesce(last_sent_at, '-infinity')`;

export class OfflineAlertRepository {
  constructor(private readonly database: Database) {}

  async enableAlert(key: OfflineAlertKey): Promise<void> {
    await this.database
      .insertInto('offlineAlerts')
      .values(key)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async disableAlerts(keys: OfflineAlertKey[]): Promise<void> {
    await sql`
      delete from offline_alerts where (ownership_id, user_id) in (
        select * from unnest(
          ${keys.map(({ ownershipId }) => ownershipId)}::integer[],
          ${keys.map(({ userId }) => userId)}::text[]
        )
      )
    `.execute(this.database);
  }

  async disableOwnershipAlerts(ownershipIds: number[]): Promise<void> {
    await this.database
      .deleteFrom('offlineAlerts')
      .where('ownershipId', '=', sql<number>`any(${ownershipIds})`)
      .execute();
  }

  /** Returns the alerts that have not been sent during the current offline period of the node. */
  listDueAlerts({ offlineBefore, lastSentBefore }: DueAlertFilter) {
    return this.database
      .selectFrom('offlineAlerts')
      .innerJoin('nodeAccesses', (join) =>
        join
          .onRef('nodeAccesses.ownershipId', '=', 'offlineAlerts.ownershipId')
          .onRef('nodeAccesses.userId', '=', 'offlineAlerts.userId'),
      )
      .innerJoin('nodeStates', 'nodeStates.nodeId', 'nodeAccesses.nodeId')
      .selectAll('nodeAccesses')
      .where('isOnline', '=', false)
      .where('onlineChangedAt', '<=', offlineBefore)
      .where('onlineChangedAt', '>=', lastSentAt)
      .where(lastSentAt, '<=', lastSentBefore)
      .orderBy('offlineAlerts.ownershipId')
      .execute();
  }

  /** Marks the alerts as sent. Returns the ownership ids that no other process marked first. */
  async claimAlerts(
    { userId, ownershipIds }: { userId: string; ownershipIds: number[] },
    { lastSentBefore }: DueAlertFilter,
    sentAt: Date,
  ): Promise<Set<number>> {
    const rows = await this.database
      .updateTable('offlineAlerts')
      .set({ lastSentAt: sentAt })
      .where('userId', '=', userId)
      .where('ownershipId', '=', sql<number>`any(${ownershipIds})`)
      .where(lastSentAt, '<=', lastSentBefore)
      .returning('ownershipId')
      .execute();
    return new Set(rows.map(({ ownershipId }) => ownershipId));
  }
}
