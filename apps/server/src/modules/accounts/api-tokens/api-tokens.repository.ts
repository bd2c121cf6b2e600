import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';
import type { Principal } from '../../../platform/http/authentication';

export type ApiTokenRow = Selectable<Tables['apiTokens']>;

export type ApiTokenFilter = { tokenHash: Buffer } | { userId: string; id?: string };

export class ApiTokenRepository {
  constructor(private readonly database: Database) {}

  /** Conflicts with the lock of a password reset. Returns false if the session no longer exists. */
  async lockUserOfSession({ userId, sessionId }: Principal): Promise<boolean> {
    const users = this.database.selectFrom('users').select('id');
    await users.where('id', '=', userId).forNoKeyUpdate().execute();
    const sessions = this.database.selectFrom('sessions').select('id');
    return (await sessions.where('id', '=', sessionId).executeTakeFirst()) !== undefined;
  }

  async countTokens(userId: string): Promise<number> {
    const { tokenCount } = await this.database
      .selectFrom('apiTokens')
      .select((builder) => builder.fn.countAll<number>().as('tokenCount'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    return tokenCount;
  }

  insertToken(token: Insertable<Tables['apiTokens']>): Promise<ApiTokenRow> {
    return this.database
      .insertInto('apiTokens')
      .values(token)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  listTokens(filter: ApiTokenFilter): Promise<ApiTokenRow[]> {
    return this.database
      .selectFrom('apiTokens')
      .selectAll()
      .where((builder) => builder.and(filter))
      .orderBy('createdAt', 'desc')
      .orderBy('id')
      .execute();
  }

  async updateLastUse(id: string, lastUsedAt: Date): Promise<void> {
    await this.database.updateTable('apiTokens').set({ lastUsedAt }).where('id', '=', id).execute();
  }

  /** Returns the ids of the deleted tokens. */
  async deleteTokens(filter: ApiTokenFilter): Promise<string[]> {
    const rows = await this.database
      .deleteFrom('apiTokens')
      .where((builder) => builder.and(filter))
      .returning('id')
      .execute();
    return rows.map(({ id }) => id);
  }
}
