import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

export interface UserRecord {
  id: string;
  email: string;
  createdAt: Date;
}

export interface UserCredentials extends UserRecord {
  passwordHash: string;
}

const USER_COLUMNS = ['id', 'email', 'createdAt'] as const;

export class UserRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined if the e-mail address is already registered. */
  insertUser(user: Insertable<Tables['users']>): Promise<UserCredentials | undefined> {
    return this.database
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

  async updatePasswordHash(transaction: Database, userId: string, passwordHash: string) {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  }

  async deleteUser(transaction: Database, userId: string): Promise<void> {
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  }
}
