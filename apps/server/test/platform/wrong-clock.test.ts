import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { CLOCK_CONFIRMATION_DURATION_MS } from '../../src/platform/clock-guard';
import { countStoredSamples, listStoredAggregates } from '../history/stored-history';
import { createNodeApi } from '../nodes/node-fixture';
import { formatFutureTime, requestShare, shareNodes } from '../support/sharing-fixtures';
import { createTestNode, waitUntil } from '../support/test-node';
import { startTestServer } from '../support/test-server';

const ERROR_MS = 400 * DAY_MS;
/** More than a chart returns singly, so that it reads the aggregates. */
const SAMPLE_COUNT = 501;
const EXPIRING_TABLES = [
  'activityEntries',
  'sessions',
  'shares',
  'shareRequests',
  'notifications',
  'ownerships',
] as const;

/** A restart waits for the periodic tasks that are running, and then starts each of them. */
async function startHousehold() {
  const messages: string[] = [];
  const logger = pino({ level: 'warn' }, { write: (line) => messages.push(JSON.parse(line).msg) });
  const server = await startTestServer({ logger });
  onTestFinished(server.stop);
  const [owner, guest] = [await server.createUser(), await server.createUser()];
  const [node, otherNode, resetNode] = await Promise.all(
    [1, 2, 3].map(() => createTestNode(server, owner)),
  );
  await shareNodes(owner, guest, [node.nodeId], {
    accessExpiresAt: formatFutureTime(server, 5 * DAY_MS),
  });
  await requestShare(owner, guest, [otherNode.nodeId]);
  await resetNode.reportFactoryReset();
  await node.reportValues({ Light: { Power: true } });

  async function countRows() {
    const rowLists = EXPIRING_TABLES.map((table) =>
      server.database.selectFrom(table).selectAll().execute(),
    );
    const rowCounts = Object.fromEntries(
      (await Promise.all(rowLists)).map(({ length }, index) => [EXPIRING_TABLES[index], length]),
    );
    return { ...rowCounts, historySamples: await countStoredSamples(server.pool) };
  }

  /** Stays within one aggregation period and within the bridge's message rate. */
  async function reportSamples() {
    server.clock.jumpTime(HOUR_MS - (server.clock.getTimeMs() % HOUR_MS));
    await node.connect();
    const values = Array.from({ length: SAMPLE_COUNT }, (_, index) => index);
    while (values.length > 0) {
      await Promise.all(
        values.splice(0, 100).map((Temperature) => node.reportValues({ Light: { Temperature } })),
      );
      await server.clock.advanceTime(1000);
    }
  }

  async function expectAggregatedSamples() {
    server.clock.jumpTime(20 * MINUTE_MS);
    await server.restart();
    await owner.refreshAccessToken();
    const timeMs = server.clock.getTimeMs();
    const { points } = await createNodeApi(owner, node.nodeId).getHistory(
      'Temperature',
      timeMs - DAY_MS,
      timeMs,
    );
    expect(points).toMatchObject([{ value: 250, min: 0, max: 500 }]);
    const aggregates = await listStoredAggregates(server.database);
    expect(aggregates.filter(({ maxValue }) => maxValue === 500)).toMatchObject(
      Array(2).fill({ sampleCount: SAMPLE_COUNT }),
    );
  }
  return { server, owner, guest, messages, countRows, reportSamples, expectAggregatedSamples };
}

it.each([
  ['400 days ahead', ERROR_MS],
  ['400 days behind', -ERROR_MS],
  ['in 1970', HOUR_MS - Date.now()],
])('loses nothing in a run with the clock %s', async (_description, offsetMs) => {
  const { server, owner, guest, messages, ...household } = await startHousehold();
  await server.restart();
  const expectedRowCounts = await household.countRows();

  server.clock.shiftSystemTime(offsetMs);
  await server.restart();
  await owner.refreshAccessToken();
  server.clock.jumpTime(HOUR_MS);
  await server.restart();
  server.clock.shiftSystemTime(-offsetMs);
  await server.restart();

  expect(messages).toContainEqual(expect.stringContaining('System clock deviates'));
  expect(await household.countRows()).toEqual(expectedRowCounts);
  await guest.refreshAccessToken();
  expect((await guest.api.listNodes()).nodes).toHaveLength(1);
  expect((await guest.api.listShareRequests()).incoming).toHaveLength(1);
  await household.reportSamples();
  await household.expectAggregatedSamples();
});

it('sends alerts and codes again after some were sent with the clock ahead', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const owner = await server.createUser();
  const node = await createTestNode(server, owner);
  await owner.api.setOfflineAlert({ params: { nodeId: node.nodeId }, body: { isEnabled: true } });

  for (const [index, offsetMs] of [ERROR_MS, -ERROR_MS].entries()) {
    server.clock.shiftSystemTime(offsetMs);
    await server.restart();
    await node.connect();
    await server.restart();
    server.clock.jumpTime(10 * MINUTE_MS);
    await owner.refreshAccessToken();
    await owner.api.requestPasswordReset({ body: { email: owner.email } });
    await waitUntil(async () => {
      expect((await owner.api.listNotifications()).notifications).toHaveLength(index + 1);
    });
  }
});

it('catches up after a real pause, also if no single run lasts a day', async () => {
  const { server, countRows } = await startHousehold();
  await server.restart();
  const pauseTime = server.clock.getDate();
  server.clock.shiftSystemTime(ERROR_MS);
  await server.restart();
  for (const durationMs of [
    CLOCK_CONFIRMATION_DURATION_MS / 2,
    CLOCK_CONFIRMATION_DURATION_MS / 2,
    0,
  ]) {
    server.clock.jumpTime(durationMs);
    await server.restart();
  }
  expect(await countRows()).toMatchObject({
    historySamples: 0,
    sessions: 0,
    shares: 0,
    shareRequests: 0,
    ownerships: 2,
  });
  // The guest may have been told meanwhile that the access is over.
  const notifications = await server.database.selectFrom('notifications').selectAll().execute();
  expect(notifications.filter(({ createdAt }) => createdAt <= pauseTime)).toEqual([]);
});

it.each([HOUR_MS, ERROR_MS])(
  'aggregates the samples behind a watermark that is %i ms ahead',
  async (leadMs) => {
    const { server, reportSamples, expectAggregatedSamples } = await startHousehold();
    await reportSamples();
    for (let index = 0; index < 2; index++) {
      const aggregatedUntilUs = (server.clock.getTimeMs() + leadMs) * 1000;
      await server.database.updateTable('historyWatermark').set({ aggregatedUntilUs }).execute();
      // A server without this repair has run for some hours since.
      if (leadMs === ERROR_MS) server.clock.shiftSystemTime(3 * HOUR_MS);
      await server.restart();
      await expectAggregatedSamples();
    }
  },
);
