import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { connectEventClient } from '../../support/event-client';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { getOutcome } from '../../support/sharing-fixtures';
import { startTcpProxy } from '../../support/tcp-proxy';
import { TEST_PASSWORD } from '../../support/test-clients';
import { TEST_DATABASE_URL } from '../../support/test-database';
import { startTestMailbox } from '../../support/test-mailbox';
import {
  countPendingWrites,
  createTenant,
  expectWriteRoundTrip,
  listActivityTypes,
  lockTable,
  MAX_MEMORY_MIB,
  RECOVERY_POLL_OPTIONS,
  runInParallel,
} from './fault-fixtures';

const OUTAGE_DURATION_MS = 30_000;
const RETRY_INTERVAL_MS = 500;
const bundle = useServerBundle();

async function startServerBehindDatabaseProxy() {
  const proxy = await startTcpProxy(TEST_DATABASE_URL);
  const server = await startServerProcess(bundle, { DATABASE_URL: proxy.url });
  onTestFinished(proxy.stop);
  return { proxy, server };
}

async function expectRefusals(server, { owner, node, ownerApi }) {
  const requests = [
    server.api.getHealth,
    owner.api.listNodes,
    () => ownerApi.writeValue('Power', true),
  ];
  const [outcomes] = await Promise.all([
    runInParallel(60, (index) => getOutcome(requests[index % requests.length]())),
    // The app would sign the user out after a 401.
    expect(owner.refreshAccessToken()).rejects.toMatchObject({ status: 503 }),
    expect(node.connect()).rejects.toThrow('returnCode=3'),
  ]);
  expect(new Set(outcomes)).toEqual(new Set(['service_unavailable']));
}

it.each(['reset', 'drop'])('resumes after 30 s without PostgreSQL (%s)', async (mode) => {
  const { proxy, server } = await startServerBehindDatabaseProxy();
  const [idle, reporting, disconnected] = await runInParallel(3, () => createTenant(server));
  const idleClient = idle.node.client;
  disconnected.node.isEchoEnabled = false;
  const unconfirmedWrite = await disconnected.ownerApi.writeValue('Power', true);

  proxy.setMode(mode);
  const outageSignal = AbortSignal.timeout(OUTAGE_DURATION_MS);
  const peakMemoryMib = await server.measurePeakMemoryMib(async () => {
    await disconnected.node.disconnect();
    await expect(reporting.node.reportValues({ Light: { Fade: 1 } })).rejects.toThrow('closed');
    while (!outageSignal.aborted) {
      await expectRefusals(server, reporting);
      await waitForTimeout(RETRY_INTERVAL_MS);
    }
  });
  proxy.setMode('forward');

  expect(peakMemoryMib).toBeLessThan(MAX_MEMORY_MIB);
  await expect
    .poll(disconnected.ownerApi.getNode, RECOVERY_POLL_OPTIONS)
    .toMatchObject({ online: false });
  await expect.poll(() => countPendingWrites(server), RECOVERY_POLL_OPTIONS).toBe(0);
  expect(await disconnected.ownerApi.getWriteStatus(unconfirmedWrite)).toBe('rejected');
  await reporting.node.connect();
  await expectWriteRoundTrip(server, reporting);
  expect(reporting.node.receivedWrites).toHaveLength(1);
  await expectWriteRoundTrip(server, idle);
  expect(idleClient.socket.closed).toBe(false);
  expect(await listActivityTypes(idle.ownerApi)).not.toContain('node.offline');
});

it('is not blocked by the locks of a transaction that a network partition left open', async () => {
  const { proxy, server } = await startServerBehindDatabaseProxy();
  const [tenant, otherTenant] = await runInParallel(2, () => createTenant(server));
  const tableLock = await lockTable(server, 'ownerships');
  const renaming = getOutcome(tenant.ownerApi.updateNode({ name: 'Porch' }));
  await tableLock.waitForBlockedStatement();

  proxy.setMode('drop');
  tableLock.releaseLock();
  expect(await renaming).toBe('service_unavailable');
  proxy.setMode('forward');

  await tenant.node.reportValues({ Light: { Power: true } });
  await expectWriteRoundTrip(server, otherTenant);
  expect((await tenant.ownerApi.getNode()).name).not.toBe('Porch');
});

it.each(['reset', 'drop'])(
  'serves users while SMTP is down (%s), then sends mail',
  async (mode) => {
    const mailbox = await startTestMailbox();
    onTestFinished(mailbox.stop);
    const proxy = await startTcpProxy(mailbox.smtpUrl);
    onTestFinished(proxy.stop);
    const server = await startServerProcess(bundle, { SMTP_URL: proxy.url });
    server.mailbox.takeCode = mailbox.takeCode;
    const tenant = await createTenant(server);
    const events = await connectEventClient(server, tenant.owner);
    const { email } = tenant.owner;

    proxy.setMode(mode);
    // More requests than database connections, so a request that held one would block the others.
    const signUps = runInParallel(30, (index) => {
      const body = { email: `guest-${index}@example.com`, password: TEST_PASSWORD };
      return getOutcome(server.api.signUp({ body }));
    });
    const resetRequest = getOutcome(server.api.requestPasswordReset({ body: { email } }));
    await expectWriteRoundTrip(server, {
      ...tenant,
      owner: await server.signIn(tenant.owner),
    });
    expect(new Set([...(await signUps), await resetRequest])).toEqual(new Set(['mail_not_sent']));
    await events.exchangePing();

    proxy.setMode('forward');
    const guest = await server.createUser('guest-0@example.com');
    expect(await guest.api.getAccount()).toMatchObject({ email: 'guest-0@example.com' });
    expect(mailbox.unreadMails).toEqual([]);
  },
);
