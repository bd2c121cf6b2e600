import { NOTIFICATION_FEED_SIZE, type Notification } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

export interface AddressedNotification {
  userId: string;
  notification: Notification;
}

export class NotificationRepository {
  constructor(private readonly database: Database) {}

  async insertNotifications(notifications: AddressedNotification[]): Promise<void> {
    await this.database
      .insertInto('notifications')
      .values(notifications.map(({ userId, notification }) => ({ ...notification, userId })))
      .execute();
  }

  async listNotifications(userId: string): Promise<Notification[]> {
    const rows = await this.database
      .selectFrom('notifications')
      .select(['id', 'type', 'title', 'body', 'nodeId', 'shareRequestId', 'createdAt', 'isRead'])
      .select('ruleId')
      .where('userId', '=', userId)
      .orderBy('sequenceNumber', 'desc')
      .limit(NOTIFICATION_FEED_SIZE)
      .execute();
    return rows.map((row) => ({
      ...row,
      ruleId: row.ruleId ?? undefined,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  /** Returns the ids among `ids` that belong to `userId` and were unread. */
  async markNotificationsRead(userId: string, ids: string[]): Promise<string[]> {
    const rows = await this.database
      .updateTable('notifications')
      .set({ isRead: true })
      .where('userId', '=', userId)
      .where('id', '=', sql<string>`any(${ids})`)
      .where('isRead', '=', false)
      .returning('id')
      .execute();
    return rows.map(({ id }) => id);
  }

  /** Deletes those created before `cutoffTime`, and those that no feed lists any more. */
  async deleteOldNotifications(cutoffTime: Date): Promise<void> {
    await sql`
      delete from notifications using (
        select id, row_number() over (partition by user_id order by sequence_number desc)
        from notifications
      ) ranks
      where notifications.id = ranks.id
        and (created_at < ${cutoffTime} or row_number > ${NOTIFICATION_FEED_SIZE})
    `.execute(this.database);
  }
}
