import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { MAX_BACKLOG_LENGTH, type Delivery } from '../delivery';

const HAS_WORKING_PUSH_SQL = sql<boolean>`
  exists (
    select from sessions
    left join push_results on (session_id, push_results.push_token) = (id, sessions.push_token)
    where user_id = users.id and sessions.push_token is not null
      and result ->> 'isDelivered' is distinct from 'false'
  )
  or exists (
    select from notification_channels
    where user_id = users.id and type = 'webPush' and is_enabled
      and last_result ->> 'isDelivered' is distinct from 'false'
  )`;

const UNSENT_COUNT_SQL = sql<number>`
  (select count(*) from notification_mails where user_id = users.id and sent_at is null)`;

export class NotificationMailRepository {
  constructor(private readonly database: Database) {}

  /**
   * Omits a user whose backlog is full. `isEnabled` and `isFallback` are null for a user without an
   * e-mail channel.
   */
  listMailSettings(userIds: string[]) {
    return this.database
      .selectFrom('users')
      .leftJoin('notificationChannels as channels', (join) =>
        join.onRef('channels.userId', '=', 'users.id').on('channels.type', '=', 'email'),
      )
      .select(['users.id as userId', 'isEnabled', 'isFallback', HAS_WORKING_PUSH_SQL.as('hasPush')])
      .where('users.id', '=', sql<string>`any(${userIds})`)
      .where(UNSENT_COUNT_SQL, '<', MAX_BACKLOG_LENGTH)
      .execute();
  }

  /** Returns the rows that did not exist yet. */
  insertDeliveries(deliveries: Delivery[]) {
    const rows = deliveries.map(({ userId, notification, nodeIds }) => ({
      notificationId: notification.id,
      userId,
      notification: JSON.stringify(notification),
      nodeIds,
      createdAt: notification.createdAt,
    }));
    return this.database
      .insertInto('notificationMails')
      .values(rows)
      .onConflict((builder) => builder.doNothing())
      .returning(['userId', 'notificationId'])
      .execute();
  }

  async findNewestUnsentId(userId: string): Promise<string | undefined> {
    const row = await this.selectUnsentRows(userId)
      .select('notificationId')
      .orderBy('sequenceNumber', 'desc')
      .limit(1)
      .executeTakeFirst();
    return row?.notificationId;
  }

  listUnsentDeliveries(userId: string): Promise<Delivery[]> {
    return this.selectUnsentRows(userId)
      .select(['userId', 'notification', 'nodeIds'])
      .orderBy('sequenceNumber')
      .execute();
  }

  /** Lists the times of the user's mails between `startTime` and `endTime`, newest first. */
  async listMailTimes(userId: string, startTime: Date, endTime: Date): Promise<Date[]> {
    const rows = await this.database
      .selectFrom('notificationMails')
      .select(['mailId', 'sentAt'])
      .distinct()
      .where('userId', '=', userId)
      .where((builder) => builder.between('sentAt', startTime, endTime))
      .orderBy('sentAt', 'desc')
      .$narrowType<{ sentAt: Date }>()
      .execute();
    return rows.map(({ sentAt }) => sentAt);
  }

  async markDeliveriesSent(deliveries: Delivery[], sentAt: Date): Promise<void> {
    await this.database
      .updateTable('notificationMails')
      .set({ sentAt, mailId: randomUUID() })
      .where(matchDeliveries(deliveries))
      .execute();
  }

  async deleteDeliveries(deliveries: Delivery[]): Promise<void> {
    if (deliveries.length === 0) return;
    await this.database
      .deleteFrom('notificationMails')
      .where(matchDeliveries(deliveries))
      .execute();
  }

  async deleteRowsBefore(time: Date): Promise<void> {
    await this.database.deleteFrom('notificationMails').where('createdAt', '<', time).execute();
  }

  private selectUnsentRows(userId: string) {
    return this.database
      .selectFrom('notificationMails')
      .where('userId', '=', userId)
      .where('sentAt', 'is', null);
  }
}

function matchDeliveries(deliveries: Delivery[]) {
  const notificationIds = deliveries.map(({ notification }) => notification.id);
  return sql<boolean>`notification_id = any(${notificationIds})`;
}
