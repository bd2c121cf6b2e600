import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';
import {
  acquireAdvisoryLock,
  runTransaction,
  type TransactionScope,
} from '../../../platform/database/transaction';
import type { Principal } from '../../../platform/http/authentication';

export interface UserSessionFilter {
  userId: string;
  retainedSessionId?: string;
}

export type UserChange = (scope: TransactionScope) => Promise<void>;

export class SessionRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined if the user is disabled or no longer has `passwordHash`. */
  insertSession(
    session: Insertable<Tables['sessions']>,
    passwordHash: string,
  ): Promise<Principal | undefined> {
    return this.database.transaction().execute(async (transaction) => {
      const user = await transaction
        .selectFrom('users')
        .select('passwordHash')
        .where('id', '=', session.userId)
        .where('isDisabled', '=', false)
        .forShare()
        .executeTakeFirst();
      if (user?.passwordHash !== passwordHash) return undefined;
      return transaction
        .insertInto('sessions')
        .values(session)
        .returning(['id as sessionId', 'userId'])
        .executeTakeFirst();
    });
  }

  findSession(sessionId: string) {
    return this.database
      .selectFrom('sessions')
      .select(['refreshTokenHash', 'pushToken', 'lastUsedAt'])
      .where('id', '=', sessionId)
      .executeTakeFirst();
  }

  async updateLastUse(id: string, lastUsedAt: Date): Promise<void> {
    await this.database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();
  }

  renewSession(refreshTokenHash: Buffer, now: Date, cutoffTime: Date) {
    return this.database
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('refreshTokenHash', '=', refreshTokenHash)
      .where('lastUsedAt', '>', cutoffTime)
      .returning(['id as sessionId', 'userId'])
      .executeTakeFirst();
  }

  listSessions(userId: string, cutoffTime: Date) {
    return this.database
      .selectFrom('sessions')
      .select(['id', 'clientName', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', userId)
      .where('lastUsedAt', '>', cutoffTime)
      .orderBy('lastUsedAt', 'desc')
      .execute();
  }

  async deleteSession({ userId, sessionId }: Principal): Promise<boolean> {
    const { numDeletedRows } = await this.database
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    return numDeletedRows > 0;
  }

  /** Returns the id of the deleted session. */
  async deleteSessionByToken(refreshTokenHash: Buffer): Promise<string | undefined> {
    const session = await this.database
      .deleteFrom('sessions')
      .where('refreshTokenHash', '=', refreshTokenHash)
      .returning('id')
      .executeTakeFirst();
    return session?.id;
  }

  /** The lock conflicts with that of insertSession(), so no session appears during `changeUser`. */
  changeLockedUser(userId: string, changeUser: UserChange): Promise<void> {
    return runTransaction(this.database, async (scope) => {
      const users = scope.transaction.selectFrom('users').select('id');
      await users.where('id', '=', userId).forNoKeyUpdate().execute();
      await changeUser(scope);
    });
  }

  /** Returns the ids of the deleted sessions. */
  async deleteUserSessions(transaction: Database, filter: UserSessionFilter): Promise<string[]> {
    const { userId, retainedSessionId = null } = filter;
    const sessions = await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', 'is distinct from', retainedSessionId)
      .returning('id')
      .execute();
    return sessions.map(({ id }) => id);
  }

  async deleteUnusedSessions(cutoffTime: Date): Promise<void> {
    await this.database.deleteFrom('sessions').where('lastUsedAt', '<=', cutoffTime).execute();
  }

  /** Takes `pushToken` from any other session that has it. */
  async setPushToken(sessionId: string, pushToken: string | null): Promise<void> {
    await this.database.transaction().execute(async (transaction) => {
      const sessions = transaction.updateTable('sessions');
      if (pushToken !== null) {
        await acquireAdvisoryLock(transaction, pushToken);
        await sessions.set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
      }
      await sessions.set({ pushToken }).where('id', '=', sessionId).execute();
    });
  }

  async clearPushTokens(pushTokens: readonly string[]): Promise<void> {
    await this.database
      .updateTable('sessions')
      .set({ pushToken: null })
      .where((builder) => builder('pushToken', '=', builder.fn.any(builder.val(pushTokens))))
      .execute();
  }
}
