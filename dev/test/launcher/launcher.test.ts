import { millisecondsInDay } from 'date-fns/constants';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { GUEST_ACCOUNT, OWNER_ACCOUNT } from '../../launcher/demo-data';
import { readPortSetting } from '../../launcher/listen-address';
import { prepareDatabase } from '../../launcher/prepare-database';
import { restoreBoards } from '../../launcher/flash-cache';
import { dropSchema, getDatabaseUrl } from '../../stack/database-schema';
import { findFreePort } from '../../stack/free-port';
import { startStack } from '../../stack/start-stack';

const POLL_OPTIONS = { timeout: 15_000 };

async function listOnlineNodeIds({ api }) {
  const { nodes } = await api.listNodes();
  return nodes.every(({ online }) => online) ? nodes.map(({ id }) => id).sort() : [];
}

async function countPointsOlderThanSixDays({ api }, nodeId) {
  const [startTime, endTime] = [7, 6].map((dayCount) =>
    new Date(Date.now() - dayCount * millisecondsInDay).toISOString(),
  );
  const query = { deviceName: 'Light', param: 'Brightness', startTime, endTime };
  return (await api.getHistory({ params: { nodeId }, query })).points.length;
}

async function expectTankRefill({ simulator }, { api }) {
  const tank = simulator.listBoards().find(({ flash }) => flash.model === 'tank');
  const isPumping = () => tank.getParamValue('Water Tank', 'Pump');
  tank.node.reportValue('Water Tank', 'Level', 12);
  await expect.poll(isPumping, POLL_OPTIONS).toBe(true);
  tank.node.reportValue('Water Tank', 'Level', 90);
  await expect
    .poll(() => api.listRules(), POLL_OPTIONS)
    .toMatchObject({ rules: [{ lastRun: { status: 'succeeded' } }] });
  expect(isPumping()).toBe(false);
}

/** Runs the stack as `npm run dev` does, checks the demo data, and returns the owner's node ids. */
async function runDevelopmentSession(schemaName, cacheDirectory) {
  const stack = await startStack({ schemaName });
  try {
    const saveBoards = await restoreBoards(stack, cacheDirectory);
    const owner = await stack.signInUser(OWNER_ACCOUNT);
    await expect.poll(() => listOnlineNodeIds(owner), POLL_OPTIONS).toHaveLength(10);
    const sharedNodeIds = await listOnlineNodeIds(await stack.signInUser(GUEST_ACCOUNT));
    expect(sharedNodeIds).toHaveLength(1);
    await expect
      .poll(() => countPointsOlderThanSixDays(owner, sharedNodeIds[0]), POLL_OPTIONS)
      .toBeGreaterThan(20);
    expect(stack.simulator.listBoards()).toHaveLength(16);
    await expectTankRefill(stack, owner);
    saveBoards();
    return await listOnlineNodeIds(owner);
  } finally {
    await stack.stop();
  }
}

it(
  'has live demo data after a restart, a wiped cache and a wiped database',
  { timeout: 120_000 },
  async () => {
    const schemaName = `test_launcher_${process.pid}`;
    const cacheDirectory = await mkdtemp(join(tmpdir(), 'sdc-cache-'));
    const wipeCache = () => rm(cacheDirectory, { recursive: true, force: true });
    const wipeDatabase = () => dropSchema(getDatabaseUrl(), schemaName);
    onTestFinished(() => Promise.all([wipeCache(), wipeDatabase()]));

    const nodeIds = await runDevelopmentSession(schemaName, cacheDirectory);
    expect(await runDevelopmentSession(schemaName, cacheDirectory)).toEqual(nodeIds);
    await wipeCache();
    expect(await runDevelopmentSession(schemaName, cacheDirectory)).toEqual(nodeIds);
    await wipeDatabase();
    expect(await runDevelopmentSession(schemaName, cacheDirectory)).not.toEqual(nodeIds);
  },
);

describe('start-up problems are explained in two lines', () => {
  it('names a port that is taken', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address();
    await expect(readPortSetting('TEST_PORT', port, '127.0.0.1')).rejects.toThrow(
      `Port ${port} is already in use.\nStop the program that uses it, or set TEST_PORT to a free port.`,
    );
  });

  it('names the address of an unreachable PostgreSQL, but not the password', async () => {
    const port = await findFreePort();
    const error = await prepareDatabase(`postgres://user:s3cret@127.0.0.1:${port}/app`).catch(
      (cause) => cause,
    );
    expect(error.message).toMatch(
      new RegExp(`^Cannot reach PostgreSQL at 127.0.0.1:${port}.\n.*DATABASE_URL.*$`),
    );
    expect(error.message).not.toContain('s3cret');
  });

  it('names a user that PostgreSQL refuses', async () => {
    const databaseUrl = Object.assign(new URL(getDatabaseUrl()), { username: 'absent_user' }).href;
    await expect(prepareDatabase(databaseUrl)).rejects.toThrow(
      /^.*refused the user "absent_user".*\n.*DATABASE_URL.*$/,
    );
  });

  it('refuses a DATABASE_URL that is not a PostgreSQL URL', async () => {
    await expect(prepareDatabase('localhost:5432')).rejects.toThrow(
      /^DATABASE_URL is not a PostgreSQL URL.\n.*$/,
    );
  });
});
