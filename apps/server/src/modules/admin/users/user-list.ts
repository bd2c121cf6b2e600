import type { AdminSearchQuery } from '@sdc/contracts';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../platform/database/database';
import { parseCursor, splitPage } from '../page-cursor';

const NODE_COUNT = sql<number>`(
  select count(*) from ownerships where primary_user_id = users.id and retained_until is null
)`;

export async function listUsers(
  database: Database,
  { search = '', cursor, limit }: AdminSearchQuery,
) {
  const words = search.toLowerCase().split(' ');
  const foundRows = await database
    .selectFrom('users')
    .select(['id', 'email', 'isAdmin', 'isDisabled', 'createdAt', NODE_COUNT.as('nodeCount')])
    .where('email', '>', parseCursor(z.string(), cursor) ?? '')
    .where((builder) => builder.and(words.map((word) => sql<SqlBool>`strpos(email, ${word}) > 0`)))
    .orderBy('email')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = splitPage(foundRows, limit, ({ email }) => email);
  const users = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { users, nextCursor };
}
