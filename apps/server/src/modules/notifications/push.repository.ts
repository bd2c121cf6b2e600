import type { Database } from '../../platform/database/database';
import type { PushTicket } from './notifier';

export class PushRepository {
  constructor(private readonly database: Database) {}

  listPushTokens(userIds: string[]) {
    return this.database
      .selectFrom('sessions')
      .select(['userId', 'pushToken'])
      .where((builder) => builder('userId', '=', builder.fn.any(builder.val(userIds))))
      .where('pushToken', 'is not', null)
      .$narrowType<{ pushToken: string }>()
      .execute();
  }

  async insertTicket(ticket: PushTicket, createdAt: Date): Promise<void> {
    await this.database
      .insertInto('pushTickets')
      .values({ ...ticket, createdAt })
      .execute();
  }

  listTickets(createdBefore: Date): Promise<PushTicket[]> {
    return this.database
      .selectFrom('pushTickets')
      .select(['id', 'pushToken'])
      .where('createdAt', '<=', createdBefore)
      .execute();
  }

  async deleteTickets(createdBefore: Date): Promise<void> {
    await this.database.deleteFrom('pushTickets').where('createdAt', '<=', createdBefore).execute();
  }
}
