import {
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  OPEN_TIMEOUT_MS,
  SNAPSHOT_TIMEOUT_MS,
} from '@sdc/client';
import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import {
  advanceTime,
  createTestClient,
  enableFakeTimers,
  launchConnectedApp,
} from './support/test-client';

enableFakeTimers();

it('sends the access token as the first message and never in the URL', async () => {
  const { client, app } = await launchConnectedApp();
  expect(client.getSocket()).toMatchObject({
    url: 'wss://home.example.com/api/events',
    sentMessages: [{ type: 'authenticate', accessToken: 'access-1' }],
  });
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'live', isServerReachable: true });
});

it.each([
  [4409, 'access-1'],
  [4401, 'access-2'],
])('reconnects after close code %d with %s and stays reachable', async (code, accessToken) => {
  const { client, app } = await launchConnectedApp();
  client.getSocket().emitClose(code);
  await advanceTime(500);
  expect(app.getNodeState().isServerReachable).toBe(true);
  client.sockets[1].openWithSnapshot([buildLightNode()]);
  expect(client.sockets[1].sentMessages).toEqual([{ type: 'authenticate', accessToken }]);
  expect(app.getNodeState().directory).toHaveLength(1);
});

it('keeps its session and retries while the server refuses further sockets', async () => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  client.getSocket().emitClose();
  await advanceTime(500);
  client.sockets[1].emitClose(4429);
  await advanceTime(1000);
  expect(app.getNodeState().dataStatus).toBe('cached');

  client.sockets[2].openWithSnapshot([buildLightNode()]);

  expect(client.sockets[2].sentMessages).toEqual([
    { type: 'authenticate', accessToken: 'access-1' },
  ]);
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'live', isServerReachable: true });
});

it('marks the data as stale while reconnecting fails, backs off, and recovers', async () => {
  const { client, app } = await launchConnectedApp([buildLightNode()]);
  const delaysMs = [];
  for (let attemptCount = 1; attemptCount <= 8; attemptCount++) {
    const closedAtMs = Date.now();
    client.getSocket().emitClose();
    while (client.sockets.length === attemptCount) await advanceTime(250);
    delaysMs.push(Date.now() - closedAtMs);
  }
  expect(delaysMs[0]).toBeLessThanOrEqual(500);
  expect(delaysMs[7]).toBeGreaterThanOrEqual(MAX_RECONNECT_DELAY_MS / 2);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(MAX_RECONNECT_DELAY_MS);
  expect(app.getNodeState()).toMatchObject({
    dataStatus: 'cached',
    isServerReachable: false,
    syncedAt: expect.any(String),
    directory: [{ id: 'node-1' }],
  });

  client.getSocket().openWithSnapshot();
  expect(app.getNodeState()).toMatchObject({ dataStatus: 'live', isServerReachable: true });
});

it('keeps a connection that answers pings and replaces a silent one', async () => {
  const { client, app } = await launchConnectedApp();
  const socket = client.getSocket();
  for (let pingCount = 1; pingCount <= 3; pingCount++) {
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(socket.sentMessages[pingCount]).toEqual({ type: 'ping' });
    socket.emitEvent({ type: 'pong' });
  }
  expect(socket.isClosed).toBe(false);

  await advanceTime(2 * HEARTBEAT_INTERVAL_MS + 500);
  expect(socket.isClosed).toBe(true);
  expect(client.sockets).toHaveLength(2);
  expect(app.getNodeState().isServerReachable).toBe(false);
});

it.each([
  ['never opens', false, OPEN_TIMEOUT_MS],
  ['never delivers a snapshot', true, SNAPSHOT_TIMEOUT_MS],
])('reports the server as unreachable when the socket %s', async (_title, isOpened, timeoutMs) => {
  const client = createTestClient();
  const app = await client.launchSignedInApp();
  if (isOpened) client.getSocket().onopen();
  await advanceTime(timeoutMs - 1);
  expect(app.getNodeState().isServerReachable).toBe(true);
  await advanceTime(1);
  expect(app.getNodeState().isServerReachable).toBe(false);
});

it.each(['foreground', 'networkChanged'])(
  'resynchronizes on %s and ignores the old socket',
  async (event) => {
    const { client, app } = await launchConnectedApp();
    app.lifecycle.emit(event);
    app.lifecycle.emit(event);
    await advanceTime();
    expect(client.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
    client.sockets[1].openWithSnapshot([buildLightNode()]);
    client.sockets[0].emitEvent({ type: 'node.removed', nodeId: 'node-1' });
    expect(app.getNodeState().directory).toHaveLength(1);
  },
);

it('reports a lost network at once, but trusts a server that still answers', async () => {
  const { client, app } = await launchConnectedApp();
  app.lifecycle.emit('networkLost');
  expect(app.getNodeState().isServerReachable).toBe(false);
  await advanceTime();
  client.getSocket().openWithSnapshot();
  expect(app.getNodeState().isServerReachable).toBe(true);
});

it.each(['openWithSnapshot', 'emitClose'])(
  'ends a manual refresh after %s',
  async (socketAction) => {
    const { client, app } = await launchConnectedApp();
    const onFinished = jest.fn();
    app.nodeStore.refreshNodes().then(onFinished);
    await advanceTime();
    expect(onFinished).not.toHaveBeenCalled();
    client.getSocket()[socketAction]();
    await advanceTime();
    expect(onFinished).toHaveBeenCalled();
  },
);
