// Usage: record-release.ts OUTPUT_DIRECTORY. Run it in a checkout of the release to record.
import { createApiClient } from '@sdc/contracts';
import { getDatabaseUrl } from '@sdc/dev/stack/database-schema';
import { provisionBoard } from '@sdc/dev/stack/provision-board';
import { startStack } from '@sdc/dev/stack/start-stack';
import { waitUntil } from '@sdc/dev/stack/wait-until';
import { install } from '@sinonjs/fake-timers';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeNotifier } from '../support/fake-notifier';
import { createManualClock } from '../support/manual-clock';
import { createTestNode } from '../support/test-node';
import { readAccount } from './read-account';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const TIMEOUT_MS = 30_000;
const APP_SECRET = 'secret-of-the-recorded-release-dumps';

const outputDirectory = process.argv[2];
mkdirSync(outputDirectory, { recursive: true });

// TLS checks certificates against the system time, so they must date from before any test run.
const systemClock = install({
  now: new Date('2025-06-02T10:00:00Z'),
  toFake: ['Date'],
  shouldAdvanceTime: true,
});
const clock = createManualClock();
const stack = await startStack({
  environment: { APP_SECRET },
  serverDependencies: { clock, notifier: new FakeNotifier() },
});
const publicApi = createApiClient(({ path, init }) => fetch(stack.serverUrl + path, init));

async function writeValue({ api }, nodeId, deviceName, param, value) {
  const { id } = await api.createWrite({ params: { nodeId }, body: { deviceName, param, value } });
  await waitUntil(
    `${param} is applied`,
    TIMEOUT_MS,
    async () => (await api.getWrite({ params: { nodeId, id } })).status === 'applied',
  );
}

async function addLight(owner, profile, changes, Brightness) {
  const board = await stack.simulator.addBoard({ profile });
  const { id } = await provisionBoard(owner, board, changes);
  await writeValue(owner, id, 'Scenes', 'Scenes', [
    { operation: 'add', id: 'movie', name: 'Movie night', action: { Light: { Brightness } } },
  ]);
  return { id, board };
}

/** Stops the server, which saves its queues, and starts it `durationMs` later. */
async function skipTime(durationMs) {
  await stack.stopServer();
  clock.jumpTime(durationMs);
  systemClock.setSystemTime(clock.getTimeMs());
  await stack.resumeServer();
}

async function createData() {
  const users = [];
  for (const name of ['owner', 'guest', 'buyer']) {
    users.push(await stack.createUser({ email: `${name}@example.com` }));
  }
  const [owner, guest, buyer] = users;
  await guest.api.setPushToken({ body: { pushToken: 'ExpoPushToken[guest]' } });

  const devices = [{ name: 'Light', displayName: 'Reading light' }];
  const lamp = await addLight(owner, 'esp-idf', { name: 'Lamp', room: 'Café', devices }, 15);
  const porch = await addLight(owner, 'arduino', { name: "Guest's porch" }, 5);
  const action = { Light: { Power: false } };
  await writeValue(owner, lamp.id, 'Scenes', 'Scenes', [
    { operation: 'add', id: 'off', name: 'Off', action },
  ]);
  await writeValue(owner, lamp.id, 'Schedule', 'Schedules', [
    { operation: 'add', id: 'night', name: 'Night', triggers: [{ m: 1380, d: 127 }], action },
  ]);

  // The oldest sample is past the retention of raw samples.
  const samples = [200, 3, 0.1].map((ageDays, index) => ({
    epochSeconds: Math.floor((clock.getTimeMs() - ageDays * DAY_MS) / 1000),
    value: 10 * (index + 1),
  }));
  lamp.board.node.reportSamples('Light', 'Brightness', samples);

  const requestShare = (toUser, { id }, terms = {}) =>
    owner.api.createShareRequest({ body: { toEmail: toUser.email, nodeIds: [id], ...terms } });
  const accessExpiresAt = new Date(clock.getTimeMs() + 30 * DAY_MS).toISOString();
  await guest.api.acceptShareRequest({ params: await requestShare(guest, lamp) });
  await guest.api.acceptShareRequest({
    params: await requestShare(guest, porch, { accessLevel: 'view', accessExpiresAt }),
  });
  await buyer.api.declineShareRequest({ params: await requestShare(buyer, lamp) });
  await requestShare(buyer, lamp);
  await requestShare(buyer, porch, { kind: 'transfer' });
  const { notifications } = await owner.api.listNotifications();
  await owner.api.markNotificationsRead({ body: { ids: [notifications[0].id] } });
  await owner.api.setOfflineAlert({ params: { nodeId: lamp.id }, body: { isEnabled: true } });
  await writeValue(guest, lamp.id, 'Light', 'Brightness', 40);

  // This node is associated by a secret key, and stays offline.
  await (await createTestNode(stack, guest)).disconnect();
  await skipTime(20 * MINUTE_MS);
  for (const { id: nodeId } of [lamp, porch]) {
    await waitUntil(
      `${nodeId} is online`,
      TIMEOUT_MS,
      async () => (await owner.api.getNode({ params: { nodeId } })).online,
    );
  }
  // The repeated text is deferred to a summary.
  for (const text of ['Too hot', 'Cool again', 'Too hot']) lamp.board.node.raiseAlert(text);
  await writeValue(owner, lamp.id, 'Light', 'Brightness', 70);
  await publicApi.requestPasswordReset({ body: { email: buyer.email } });
  const resetCode = await stack.readMailedCode(buyer.email);

  stack.simulator.removeBoards();
  await skipTime(1000);
  return { users, resetCode, flash: lamp.board.flash };
}

async function recordAccount({ email, password }) {
  const { accessToken, refreshToken } = await publicApi.signIn({ body: { email, password } });
  const headers = { authorization: `Bearer ${accessToken}` };
  const api = createApiClient(({ path }) => fetch(stack.serverUrl + path, { headers }));
  return {
    email,
    password,
    accessToken,
    refreshToken,
    responses: await readAccount(api, clock.getTimeMs()),
  };
}

/** Returns plain SQL, without comments, psql commands and version-specific settings. */
function dumpSchema() {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=100'];
  return execFileSync('pg_dump', [...options, '--schema', stack.schemaName, getDatabaseUrl()])
    .toString()
    .replaceAll(/^(--( .*)?|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm, '')
    .replaceAll(stack.schemaName, 'released_schema');
}

try {
  const { users, ...data } = await createData();
  const accounts = [];
  for (const user of users) accounts.push(await recordAccount(user));
  await stack.stopServer();
  const recording = { time: clock.getDate(), appSecret: APP_SECRET, ...data, accounts };
  writeFileSync(join(outputDirectory, 'recording.json'), `${JSON.stringify(recording)}\n`);
  writeFileSync(join(outputDirectory, 'dump.sql'), dumpSchema());
} finally {
  await stack.stop();
  systemClock.uninstall();
}
