import type { Database } from '../../../platform/database/database';
import { acquireAdvisoryLock } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';

/** A disabled administrator cannot sign in and therefore does not count. */
function selectAdmins(database: Database) {
  return database
    .selectFrom('users')
    .select('id')
    .where('isAdmin', '=', true)
    .where('isDisabled', '=', false);
}

export async function listAdminIds(database: Database): Promise<string[]> {
  return (await selectAdmins(database).execute()).map(({ id }) => id);
}

export async function hasAdminRole(database: Database, userId: string): Promise<boolean> {
  return (await selectAdmins(database).where('id', '=', userId).executeTakeFirst()) !== undefined;
}

/**
 * Returns the administrators after waiting for each transaction that called this earlier. To
 * prevent deadlocks, the transaction must not lock an administrator's row afterwards.
 */
export async function lockAdminIds(transaction: Database): Promise<string[]> {
  await acquireAdvisoryLock(transaction, 'administrators');
  return listAdminIds(transaction);
}

/** Runs `changeUser`, and throws if that leaves the server without an administrator. */
export async function preserveLastAdmin(
  transaction: Database,
  userId: string,
  changeUser: () => Promise<unknown>,
): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select(['isAdmin', 'isDisabled'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  await changeUser();
  if (user?.isAdmin && !user.isDisabled && (await lockAdminIds(transaction)).length === 0) {
    const detail = `The last administrator cannot be removed: userId=${userId}`;
    throw new ServiceError('last_administrator', detail);
  }
}
