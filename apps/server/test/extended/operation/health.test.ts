import { findFreePort } from '@sdc/dev/stack/free-port';
import { execa } from 'execa';
import { Client } from 'undici';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connectEventClient } from '../../support/event-client';
import { startRedisServer } from '../../support/redis-server';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { getOutcome } from '../../support/sharing-fixtures';
import { startTcpProxy } from '../../support/tcp-proxy';
import { TEST_DATABASE_URL } from '../../support/test-database';
import {
  createTenant,
  expectWriteRoundTrip,
  RECOVERY_POLL_OPTIONS,
} from '../faults/fault-fixtures';
import { createEmptyDatabase, executeSql, readProjectFile } from './operation-fixtures';

const bundle = useServerBundle();

function waitForHealth({ sendRequest }, expectedBody: { status: 'ok' } | { detail: string }) {
  const getHealth = async () => {
    const response = await sendRequest('/api/health');
    return [response.status, await response.json()];
  };
  const expectedStatus = 'status' in expectedBody ? 200 : 503;
  return expect
    .poll(getHealth, RECOVERY_POLL_OPTIONS)
    .toMatchObject([expectedStatus, expectedBody]);
}

function waitForClose({ webSocket }) {
  return expect.poll(() => webSocket.readyState, RECOVERY_POLL_OPTIONS).toBe(webSocket.CLOSED);
}

it('reports a read-only database, shows a disconnected node as offline, and recovers', async () => {
  const { url, name } = await createEmptyDatabase();
  const server = await startServerProcess(bundle, { DATABASE_URL: url });
  const tenant = await createTenant(server);
  const { owner, ownerApi, node } = tenant;

  await executeSql(
    TEST_DATABASE_URL,
    `alter database ${name} set default_transaction_read_only = on`,
  );
  await executeSql(
    TEST_DATABASE_URL,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = '${name}' and application_name = 'smart-device-control'`,
  );

  await waitForHealth(server, { detail: 'Database is read-only' });
  expect(await getOutcome(ownerApi.updateNode({ name: 'Porch' }))).toBe('service_unavailable');
  const events = await connectEventClient(server, owner);
  await node.disconnect();
  await events.waitForEvent('node.updated', (event) => !event.node.online);
  expect(await ownerApi.getNode()).toMatchObject({ online: false });

  await executeSql(TEST_DATABASE_URL, `alter database ${name} reset all`);

  await waitForHealth(server, { status: 'ok' });
  await vi.waitFor(async () => {
    await node.connect();
    await node.reportValues({ Light: { Power: true } });
    await expectWriteRoundTrip(server, tenant);
  }, RECOVERY_POLL_OPTIONS);
  expect(await ownerApi.getNode()).toMatchObject({ online: true });
});

it("reports a full database disk, also to the image's health check with HTTPS_PORT", async () => {
  const { url } = await createEmptyDatabase();
  const HTTPS_PORT = String(await findFreePort());
  const server = await startServerProcess(bundle, {
    DATABASE_URL: url,
    HTTPS_PORT,
    PORT: String(await findFreePort()),
  });
  const command = JSON.parse(/^HEALTHCHECK CMD (.+)/m.exec(await readProjectFile('Dockerfile'))[1]);
  const runCheck = async () => (await bundle.runBundle(command.slice(1), server.settings)).exitCode;
  expect(await runCheck()).toBe(0);

  // Stands in for the disk, on which PostgreSQL could not create the file of a table.
  await executeSql(
    url,
    `create function fail() returns event_trigger language plpgsql as 'begin raise disk_full; end';
    create event trigger full_disk on ddl_command_start execute function fail()`,
  );

  await expect.poll(runCheck, RECOVERY_POLL_OPTIONS).toBe(1);
  expect((await server.stopProcess('SIGTERM')).stdout).toContain('Database disk is full');
});

it('reports that it has no file descriptor left', async () => {
  const server = await startServerProcess(bundle);
  const client = new Client(server.httpUrl);
  onTestFinished(() => client.destroy());
  const getHealth = async () =>
    (await client.request({ method: 'GET', path: '/api/health' })).body.json();
  const setLimit = (limit) => execa`prlimit --pid ${server.getProcessId()} --nofile=${limit}:`;
  expect(await getHealth()).toEqual({ status: 'ok' });

  await setLimit(3);
  expect(await getHealth()).toMatchObject({ detail: 'No file descriptor is available' });

  await setLimit(1024);
  expect(await getHealth()).toEqual({ status: 'ok' });
});

it('reports a frozen or killed Redis, and closes the sockets that would miss reports', async () => {
  const port = await findFreePort();
  const { sendSignal } = await startRedisServer(port);
  const server = await startServerProcess(bundle, { REDIS_URL: `redis://127.0.0.1:${port}` });
  const events = await connectEventClient(server, await server.createUser());

  sendSignal('SIGSTOP');
  await waitForHealth(server, { detail: 'Redis is unavailable' });
  await waitForClose(events);

  sendSignal('SIGCONT');
  await waitForHealth(server, { status: 'ok' });
  sendSignal('SIGKILL');
  await waitForHealth(server, { detail: 'Redis is unavailable' });
});

it('closes its sockets when only another process has lost Redis', async () => {
  const port = await findFreePort();
  await startRedisServer(port);
  const REDIS_URL = `redis://127.0.0.1:${port}`;
  const proxy = await startTcpProxy(REDIS_URL);
  onTestFinished(proxy.stop);
  const server = await startServerProcess(bundle, { REDIS_URL });
  await startServerProcess(bundle, { ...server.settings, REDIS_URL: proxy.url });
  const events = await connectEventClient(server, await server.createUser());

  proxy.setMode('reset');

  await waitForClose(events);
  expect(await server.api.getHealth()).toEqual({ status: 'ok' });
});
