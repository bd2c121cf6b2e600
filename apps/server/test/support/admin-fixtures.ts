import { insertUsers } from './sharing-fixtures';
import type { TestServer } from './test-server';

export async function insertAdmin(server: TestServer) {
  const [user] = await insertUsers(server, 1);
  await server.pool.query('update users set is_admin = true where id = $1', [user.id]);
  return user;
}
