import type { Channel } from '@sdc/contracts';
import { sql } from 'kysely';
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

  async findResult(sessionId: string): Promise<Channel['lastResult']> {
    const row = await this.database
      .selectFrom('pushResults')
      .innerJoin('sessions', 'id', 'sessionId')
      .select('result')
      .where('id', '=', sessionId)
      .whereRef('pushResults.pushToken', '=', 'sessions.pushToken')
      .executeTakeFirst();
    return row?.result ?? null;
  }

  async saveResult(pushToken: string, result: Channel['lastResult']): Promise<void> {
    await sql`
      insert into push_results (session_id, push_token, result)
      select id, push_token, ${JSON.stringify(result)}::json
      from sessions where push_token = ${pushToken} for key share
      on conflict (session_id) do update
        set push_token = excluded.push_token, result = excluded.result
    `.execute(this.database);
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
