import type { Database } from '../../platform/database/database';
import type { PushTicket } from './notifier';

export class PushTicketRepository {
  constructor(private readonly database: Database) {}

  async insertTickets(tickets: PushTicket[], createdAt: Date): Promise<void> {
    if (tickets.length === 0) return;
    await this.database
      .insertInto('pushTickets')
      .values(tickets.map((ticket) => ({ ...ticket, createdAt })))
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
