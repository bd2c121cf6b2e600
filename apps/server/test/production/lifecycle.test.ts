import { findFreePort } from '@sdc/dev/stack/free-port';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/platform/config/config';
import { createConnectionPool } from '../../src/platform/database/connection-pool';
import { createLogger } from '../../src/platform/logger';
import { startServer } from '../../src/start-server';
import { getOutcome } from '../support/sharing-fixtures';
import { startTcpProxy } from '../support/tcp-proxy';
import { dropSchema, TEST_DATABASE_URL } from '../support/test-database';
import { createTestSettings, startTestServer } from '../support/test-server';

describe('start-up', () => {
  const settings = createTestSettings();
  const startWithSettings = (overrides = {}) =>
    startServer(loadConfig({ ...settings, ...overrides }));
  const matchConfigError = (text) => ({
    name: 'ConfigError',
    message: expect.stringMatching(text),
  });
  let servers;
  beforeAll(async () => {
    servers = await Promise.all([startWithSettings(), startWithSettings()]);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await dropSchema(settings.DATABASE_SCHEMA);
  });

  it('gives two servers that start at once on an empty database the same device CA', async () => {
    expect(servers[0].caCertificatePem).toBe(servers[1].caCertificatePem);
  });

  it('keeps DATABASE_SCHEMA when DATABASE_URL has session options', async () => {
    const url = new URL(TEST_DATABASE_URL);
    url.searchParams.set('options', '-c lock_timeout=7s');
    const schema = settings.DATABASE_SCHEMA;
    const pool = createConnectionPool({ url: url.href, schema }, createLogger('silent'));
    onTestFinished(() => pool.end());
    const { rows } = await pool.query(`SELECT current_schema, current_setting('lock_timeout')`);
    expect(rows).toEqual([{ current_schema: schema, current_setting: '7s' }]);
  });

  it('refuses a wrong APP_SECRET', async () => {
    await expect(startWithSettings({ APP_SECRET: 'x'.repeat(32) })).rejects.toMatchObject(
      matchConfigError('APP_SECRET does not decrypt'),
    );
  });

  it.each(['PORT', 'MQTT_PORT', 'HTTPS_PORT'])('names %s when its port is taken', async (name) => {
    await expect(startWithSettings({ [name]: String(servers[0].httpPort) })).rejects.toMatchObject(
      matchConfigError(` ${name} cannot be opened.*EADDRINUSE`),
    );
  });

  it.each([
    ['DATABASE_URL', 'postgres'],
    ['REDIS_URL', 'redis'],
  ])('names an unreachable %s without its password', async (name, protocol) => {
    const url = `${protocol}://user:hunter2@127.0.0.1:${await findFreePort()}/0`;
    const error = await startWithSettings({ [name]: url }).catch((failure) => failure);
    expect(error).toMatchObject(matchConfigError(`${name} .*ECONNREFUSED`));
    expect(error.message).not.toContain('hunter2');
  });

  it('refuses a database that a newer version has migrated', async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    await server.database.insertInto('migrations').values({ name: '999-newer' }).execute();
    await expect(server.restart()).rejects.toMatchObject(matchConfigError('migration=999-newer'));
  });
});

describe('with the database behind a proxy', () => {
  let proxy, server, user;
  beforeAll(async () => {
    proxy = await startTcpProxy(TEST_DATABASE_URL);
    server = await startTestServer({ settings: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' } });
    user = await server.createUser();
  });
  afterAll(async () => {
    await server.stop();
    await proxy.stop();
  });

  it('does not mistake a slow statement for an unreachable database', async () => {
    await expect(server.pool.query('SELECT pg_sleep(1.7)')).resolves.toMatchObject({ rowCount: 1 });
  });

  it.each(['drop', 'reset'])('answers 503 in proxy mode %s, then recovers', async (mode) => {
    const requests = [server.api.getHealth, user.api.listSessions, user.refreshAccessToken];
    const getResults = () => Promise.all(requests.map((sendRequest) => getOutcome(sendRequest())));
    proxy.setMode(mode);
    expect(await getResults()).toEqual(Array(3).fill('service_unavailable'));
    proxy.setMode('forward');
    expect(await getResults()).toEqual(Array(3).fill('ok'));
  });
});

it.each([
  ['HTTP', {}],
  ['HTTPS', { HTTPS_PORT: '0' }],
])('completes a running %s request before it stops', async (_protocol, settings) => {
  const server = await startTestServer({ settings });
  const user = await server.createUser();
  const client = await server.pool.connect();
  await client.query('BEGIN; LOCK users');
  const account = user.api.getAccount();
  const waiterQuery = `SELECT FROM pg_locks WHERE relation = 'users'::regclass AND NOT granted`;
  await expect.poll(() => server.pool.query(waiterQuery)).toMatchObject({ rowCount: 1 });

  const shutdown = server.stop();
  await expect.poll(() => getOutcome(server.api.getHealth())).toBe('server_unreachable');
  await client.query('COMMIT');
  client.release();
  await shutdown;
  expect(await account).toMatchObject({ id: user.id });
});
