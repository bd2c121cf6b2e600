import { expect, it, onTestFinished } from 'vitest';
import { HOUR_MS } from '../../src/platform/clock';
import { createConnectionPool } from '../../src/platform/database/connection-pool';
import { createDatabase } from '../../src/platform/database/database';
import { migrateDatabase, MIGRATIONS } from '../../src/platform/database/migrate-database';
import { createLogger } from '../../src/platform/logger';
import { createNodeApi } from '../nodes/node-fixture';
import { requestShare, shareNodes } from '../support/sharing-fixtures';
import { dropSchema, generateSchemaName, TEST_DATABASE_URL } from '../support/test-database';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer } from '../support/test-server';

/** The oldest database that exists has had this many migrations. */
const INITIAL_MIGRATION_COUNT = 5;
const HISTORY_END_MS = Date.now() + HOUR_MS;

/** Creates a schema with only the initial migrations, and copies the rows of `sourceSchema`. */
async function createInitialSchema(sourceSchema: string) {
  const schema = generateSchemaName();
  const pool = createConnectionPool({ url: TEST_DATABASE_URL, schema }, createLogger('silent'));
  onTestFinished(() => pool.end().then(() => dropSchema(schema)));
  const migrations = new Map([...MIGRATIONS].slice(0, INITIAL_MIGRATION_COUNT));
  await migrateDatabase(createDatabase(pool), schema, migrations);
  // The order of creation satisfies the foreign keys.
  const { rows } = await pool.query(`
    select relname as name, relkind as kind, string_agg(quote_ident(attname), ', ') as columns
    from pg_class join pg_attribute on attrelid = oid and attnum > 0 and attgenerated = ''
    where relnamespace = '${schema}'::regnamespace and relkind in ('r', 'S')
      and relname <> 'migrations'
    group by oid order by oid`);
  for (const { name, kind, columns } of rows) {
    const source = `${sourceSchema}.${name}`;
    await pool.query(
      kind === 'S'
        ? `select setval('${name}', last_value) from ${source}`
        : `delete from ${name};
          insert into ${name} (${columns}) overriding system value select ${columns} from ${source}`,
    );
  }
  return schema;
}

async function readUserData(user, nodeId: string) {
  return {
    ...(await user.api.listNodes()),
    ...(await user.api.listShareRequests()),
    ...(await user.api.listNotifications()),
    ...(await user.api.listActivity({ query: {} })),
    ...(await createNodeApi(user, nodeId).getHistory('Brightness', 0, HISTORY_END_MS)),
  };
}

it('migrates a database with the initial schema, and serves its users and nodes', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const users = [await server.createUser(), await server.createUser()];
  const [owner, guest] = users;
  const node = await createTestNode(server, owner);
  const { nodeId } = node;
  await shareNodes(owner, guest, [nodeId]);
  await requestShare(owner, await server.createUser(), [nodeId]);
  await node.reportValues({ Light: { Brightness: 40 } });
  // Saves the queued activity and marks the node offline.
  await server.restart();
  const expectedData = await Promise.all(users.map((user) => readUserData(user, nodeId)));
  expect(expectedData[0]).toMatchObject({ nodes: [{}], outgoing: [{}], points: [{ value: 40 }] });

  const DATABASE_SCHEMA = await createInitialSchema(server.settings.DATABASE_SCHEMA);
  const newServer = await startTestServer({ clock: server.clock, settings: { DATABASE_SCHEMA } });
  onTestFinished(newServer.stop);
  for (const user of users) user.api = newServer.createApi(() => user.accessToken);

  expect(await Promise.all(users.map((user) => readUserData(user, nodeId)))).toEqual(expectedData);
  expect(newServer.caCertificatePem).toBe(server.caCertificatePem);
  await node.connect(newServer);
  const guestApi = createNodeApi(guest, nodeId);
  const write = await guestApi.writeValue('Brightness', 60);
  await waitUntil(async () => expect(await guestApi.getWriteStatus(write)).toBe('applied'));
  for (const Power of [true, false, true]) await node.publishMessage('alert', { Light: { Power } });
  const summaries = await newServer.database.selectFrom('alertSummaries').selectAll().execute();
  expect(summaries).toMatchObject([{ nodeId }]);
});
