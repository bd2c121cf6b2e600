import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { getOutcome } from '../../support/sharing-fixtures';
import { RECOVERY_POLL_OPTIONS, runInParallel } from '../faults/fault-fixtures';
import { startFloodScenario } from './isolation-fixtures';

const BLOCKED_READS_SQL = `select from pg_locks where relation = 'notifications'::regclass and not granted`;
const bundle = useServerBundle();

it('gives the reads of a user 4 connections, and commits reports while reads hold all 10', async () => {
  const { server, owner, otherTenant } = await startFloodScenario(bundle);
  const furtherUsers = await runInParallel(2, () => server.createUser());
  const startReads = (user, count) =>
    runInParallel(count, () => getOutcome(user.api.listNotifications()));
  const waitForBlockedReads = (count) =>
    expect
      .poll(
        async () => (await server.pool.query(BLOCKED_READS_SQL)).rowCount,
        RECOVERY_POLL_OPTIONS,
      )
      .toBe(count);
  const lockClient = await server.pool.connect();
  await lockClient.query(
    'begin; set local idle_in_transaction_session_timeout = 0; lock notifications',
  );
  const reads = [startReads(owner, 20)];

  try {
    await waitForBlockedReads(4);
    expect((await otherTenant.owner.api.listNodes()).nodes).toHaveLength(1);
    reads.push(...furtherUsers.map((user) => startReads(user, 3)));
    await waitForBlockedReads(10);
    await otherTenant.node.reportValues({ Light: { Brightness: 7 } });
  } finally {
    lockClient.release(true);
  }

  await Promise.all(reads);
  expect(await otherTenant.ownerApi.getValue('Brightness')).toBe(7);
});
