import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findFreePort } from '@sdc/dev/stack/free-port';
import pg from 'pg';
import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { TEST_DATABASE_URL } from '../../support/test-database';
import { createTestSettings } from '../../support/test-server';
import { createTenant, expectWriteRoundTrip } from '../faults/fault-fixtures';
import {
  createEmptyDatabase,
  executeSql,
  startListeningProgram,
  writeCertificateFiles,
} from './operation-fixtures';

const bundle = useServerBundle();

function listUsers(settings) {
  return bundle.runBundle(['dist/cli.js', 'user', 'list'], createTestSettings(settings));
}

async function startPgBouncer(settingLine: string) {
  const { host, port, user, password, database } = new pg.Client(TEST_DATABASE_URL);
  const listenPort = await findFreePort();
  const directory = await createTemporaryDirectory();
  const configPath = join(directory, 'pgbouncer.ini');
  await writeCertificateFiles(directory);
  await writeFile(
    configPath,
    `[databases]
${database} = host=${host} port=${port} user=${user} password='${password}'
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${listenPort}
unix_socket_dir =
auth_type = any
client_tls_cert_file = ${directory}/fullchain.pem
client_tls_key_file = ${directory}/privkey.pem
${settingLine}
`,
  );
  // PgBouncer refuses to run as root.
  const userOptions = process.getuid() === 0 ? ['--user=nobody'] : [];
  await Promise.all([chmod(directory, 0o755), chmod(join(directory, 'privkey.pem'), 0o644)]);
  await startListeningProgram(listenPort, 'pgbouncer', [...userOptions, configPath]);
  return { url: `postgres://${user}@127.0.0.1:${listenPort}/${database}`, directory };
}

it.each([
  'pool_mode = session',
  'ignore_startup_parameters = options,statement_timeout,idle_in_transaction_session_timeout',
])('uses its schema and receives CLI changes through PgBouncer with %s', async (settingLine) => {
  const { url } = await startPgBouncer(settingLine);
  const server = await startServerProcess(bundle, { DATABASE_URL: url });
  const tenant = await createTenant(server);

  await expectWriteRoundTrip(server, tenant);
  const { rows } = await server.pool.query('select email from users');
  expect(rows).toEqual([{ email: tenant.owner.email }]);
  await bundle.runBundle(['dist/cli.js', 'node', 'revoke', tenant.node.nodeId], server.settings);
  await expect.poll(() => tenant.node.client.socket.closed).toBe(true);
});

it('refuses PgBouncer in transaction mode', async () => {
  const { url } = await startPgBouncer('pool_mode = transaction');

  expect(await listUsers({ DATABASE_URL: url })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('set its pool_mode to session'),
  });
});

it('gives sslmode the meaning that it has for psql', async () => {
  const { url, directory } = await startPgBouncer('client_tls_sslmode = require');
  const server = await startServerProcess(bundle, { DATABASE_URL: `${url}?sslmode=require` });
  expect(await server.api.getHealth()).toEqual({ status: 'ok' });

  const results = await Promise.all(
    ['require', 'verify-full', `verify-full&sslrootcert=${directory}/fullchain.pem`].map((mode) =>
      listUsers({ ...server.settings, DATABASE_URL: `${url}?sslmode=${mode}` }),
    ),
  );
  expect(results).toMatchObject([
    { exitCode: 0, stderr: '' },
    { exitCode: 1, stderr: expect.stringContaining('self-signed certificate') },
    { exitCode: 0, stderr: '' },
  ]);
});

it('reads dates whatever DateStyle the role has', async () => {
  const { url, name } = await createEmptyDatabase();
  await executeSql(url, `alter role current_user in database ${name} set datestyle = 'SQL, DMY'`);
  const settings = createTestSettings({ DATABASE_URL: url });
  await bundle.runBundle(['dist/cli.js', 'user', 'create', 'owner@example.com'], settings);
  await executeSql(url, `update ${settings.DATABASE_SCHEMA}.users set created_at = '2026-03-04Z'`);

  expect((await listUsers(settings)).stdout).toContain('2026-03-04T00:00:00.000Z');
});
