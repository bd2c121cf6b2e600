import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';
import { preserveLastAdmin } from '../administration/admin-roles';

export interface UserRecord {
  id: string;
  email: string;
  displayName: string | null;
  isAdmin: boolean;
  isDisabled: boolean;
  createdAt: Date;
}

export type UserFlags = Partial<Pick<UserRecord, 'isAdmin' | 'isDisabled'>>;

export interface UserCredentials extends UserRecord {
  passwordHash: string;
}

const USER_COLUMNS = ['id', 'email', 'displayName', 'isAdmin', 'isDisabled', 'createdAt'] as const;

export class UserRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined if the e-mail address is already registered. */
  insertUser(
    user: Insertable<Tables['users']>,
    transaction = this.database,
  ): Promise<UserCredentials | undefined> {
    return transaction
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
  }

  findUser(column: 'id' | 'email', value: string): Promise<UserRecord | undefined> {
    return this.database
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where(column, '=', value)
      .executeTakeFirst();
  }

  findCredentials(email: string): Promise<UserCredentials | undefined> {
    return this.database
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
  }

  listUsers(): Promise<UserRecord[]> {
    return this.database.selectFrom('users').select(USER_COLUMNS).orderBy('email').execute();
  }

  async updateDisplayName(userId: string, displayName: string | null): Promise<void> {
    await this.database
      .updateTable('users')
      .set({ displayName })
      .where('id', '=', userId)
      .execute();
  }

  async updatePasswordHash(transaction: Database, userId: string, passwordHash: string) {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  }

  async updateFlags(transaction: Database, userId: string, flags: UserFlags): Promise<void> {
    await preserveLastAdmin(transaction, userId, () =>
      transaction.updateTable('users').set(flags).where('id', '=', userId).execute(),
    );
  }

  async deleteUser(transaction: Database, userId: string): Promise<void> {
    await preserveLastAdmin(transaction, userId, () =>
      transaction.deleteFrom('users').where('id', '=', userId).execute(),
    );
  }
}
