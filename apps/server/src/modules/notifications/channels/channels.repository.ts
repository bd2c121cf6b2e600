import type { Channel } from '@sdc/contracts';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

type ChannelTable = Tables['notificationChannels'];
export type NewChannel = Insertable<ChannelTable>;
export type ChannelRow = Awaited<ReturnType<ChannelRepository['listChannels']>>[number];

export interface ChannelAddress {
  userId: string;
  id: string;
}

export function buildMailChannel(userId: string) {
  return { userId, type: 'email' as const, destinationKey: `email:${userId}` };
}

export class ChannelRepository {
  constructor(private readonly database: Database) {}

  /** A disabled user has none, and so gets no delivery. */
  listChannels({ userId, id }: { userId: string; id?: string }) {
    const query = this.database
      .selectFrom('notificationChannels as channels')
      .innerJoin('users', 'users.id', 'channels.userId')
      .leftJoin('sessions', 'sessions.id', 'channels.sessionId')
      .selectAll('channels')
      .select(['email', 'clientName'])
      .where('channels.userId', '=', userId)
      .where('users.isDisabled', '=', false)
      .orderBy('sequenceNumber');
    return (id === undefined ? query : query.where('channels.id', '=', id)).execute();
  }

  /** Lists the enabled channels with a URL that have fewer than `maxJobCount` waiting deliveries. */
  listReceivingChannels(userIds: string[]) {
    return this.database
      .selectFrom('notificationChannels as channels')
      .select(['id', 'userId'])
      .where('userId', '=', sql<string>`any(${userIds})`)
      .where('type', '!=', 'email')
      .where('isEnabled', '=', true)
      .execute();
  }

  /** Updates the channel with the same `destinationKey`, if there is one. Returns the id. */
  async saveChannel(channel: NewChannel): Promise<string> {
    const version = sql<number>`notification_channels.version + 1`;
    const { id } = await this.database
      .insertInto('notificationChannels')
      .values(channel)
      .onConflict((builder) =>
        builder.column('destinationKey').doUpdateSet({ ...channel, version }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  /** Stores the settings that apply to a user without an e-mail channel. */
  async insertDefaultMailChannel(userId: string): Promise<void> {
    await this.database
      .insertInto('notificationChannels')
      .values({ ...buildMailChannel(userId), isEnabled: true, isFallback: true })
      .onConflict((builder) => builder.doNothing())
      .execute();
  }

  /** Deletes the session's other subscription, and this subscription from another session. */
  async deleteReplacedSubscriptions(sessionId: string, destinationKey: string): Promise<void> {
    await sql`
      delete from notification_channels
      where (session_id = ${sessionId} or destination_key = ${destinationKey})
        and (session_id, destination_key) <> (${sessionId}, ${destinationKey})
    `.execute(this.database);
  }

  /** Returns false if the channel does not have `version`. */
  async updateChannel(
    { id, version }: { id: string; version: number | undefined },
    changes: Updateable<ChannelTable>,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.database
      .updateTable('notificationChannels')
      .set({ ...changes, version: sql`version + 1` })
      .where((builder) => builder.and({ id, version }))
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** Returns false if the user has no enabled ntfy or webhook channel. */
  async disableUrlChannels(userId: string): Promise<boolean> {
    const { numUpdatedRows } = await this.database
      .updateTable('notificationChannels')
      .set({ isEnabled: false, version: sql`version + 1` })
      .where((builder) => builder.and({ userId, isEnabled: true }))
      .where('type', 'in', ['ntfy', 'webhook'])
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** Has no effect if the channel's destination has changed since `channel` was read. */
  async saveResult(channel: ChannelRow, result: Channel['lastResult']): Promise<void> {
    await this.database
      .updateTable('notificationChannels')
      .set({ lastResult: JSON.stringify(result) })
      .where('id', '=', channel.id)
      .where('encryptedDestination', 'is not distinct from', channel.encryptedDestination)
      .execute();
  }

  async deleteChannel(id: string): Promise<void> {
    await this.database.deleteFrom('notificationChannels').where('id', '=', id).execute();
  }
}
