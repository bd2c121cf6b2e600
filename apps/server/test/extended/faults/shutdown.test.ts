import { expect, it, onTestFinished } from 'vitest';
import { connectEventClient } from '../../support/event-client';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { startTcpProxy } from '../../support/tcp-proxy';
import { TEST_DATABASE_URL } from '../../support/test-database';
import { countPendingWrites, createTenant, lockTable } from './fault-fixtures';
import { METER_OPTIONS, startReportLoad } from './meter-load';

const GOING_AWAY_CLOSE_CODE = 1001;
const bundle = useServerBundle();

it.each(['SIGTERM', 'SIGINT'])('completes its work and exits with 0 on %s', async (signal) => {
  const server = await startServerProcess(bundle);
  const { owner, ownerApi, node } = await createTenant(server, METER_OPTIONS);
  const events = await connectEventClient(server, owner);
  const { acknowledgedCounts, completion } = startReportLoad(node);
  await expect.poll(() => acknowledgedCounts).not.toEqual([]);
  node.isEchoEnabled = false;
  await ownerApi.writeValue('Target', 1, 'Meter');
  const tableLock = await lockTable(server, 'sessions');
  const runningRequest = server.signIn(owner);
  await tableLock.waitForBlockedStatement();

  const exit = server.stopProcess(signal);
  expect(await events.closeCode).toBe(GOING_AWAY_CLOSE_CODE);
  tableLock.releaseLock();

  expect(await runningRequest).toMatchObject({ id: owner.id });
  expect(await exit).toMatchObject({ exitCode: 0, stderr: '' });
  await completion;
  // Checked before the next start, whose crash recovery would correct both.
  expect(await countPendingWrites(server)).toBe(0);
  const { rows } = await server.pool.query('select is_online from node_states');
  expect(rows).toEqual([{ is_online: false }]);
  await server.startProcess();
  const storedCount = await ownerApi.getValue('Count', 'Meter');
  expect(storedCount).toBeGreaterThanOrEqual(Math.max(...acknowledgedCounts));
});

it.each([
  ['reset', 0],
  ['drop', 1],
])('exits on SIGTERM without PostgreSQL (%s), with code %i', async (mode, exitCode) => {
  const proxy = await startTcpProxy(TEST_DATABASE_URL);
  const server = await startServerProcess(bundle, { DATABASE_URL: proxy.url });
  onTestFinished(proxy.stop);
  await createTenant(server);

  proxy.setMode(mode);

  expect(await server.stopProcess('SIGTERM')).toMatchObject({ exitCode, stderr: '' });
});
