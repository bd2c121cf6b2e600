import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket, WebSocketServer, type ClientOptions } from 'ws';
import {
  CLIENT_FRAME_LIMIT,
  COMPRESSION_OPTIONS,
  EventSocket,
  HEARTBEAT_INTERVAL_MS,
  MAX_UNSENT_BYTES,
} from '../../src/realtime/event-socket';

afterEach(() => void vi.useRealTimers());

const waitForNextTick = () => new Promise((resolve) => process.nextTick(resolve));

function buildSnapshot(paddingLength: number) {
  return JSON.stringify({ type: 'snapshot', padding: 'x'.repeat(paddingLength) });
}

async function connectSocketPair(clientOptions?: ClientOptions) {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    perMessageDeflate: COMPRESSION_OPTIONS,
  });
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const client = new WebSocket(`ws://127.0.0.1:${port}`, clientOptions);
  const [[webSocket, request]] = await Promise.all([
    once(server, 'connection'),
    once(client, 'open'),
  ]);
  onTestFinished(() => {
    client.terminate();
    server.close();
  });
  const networkSocket = request.socket;
  return { client, webSocket, networkSocket, socket: new EventSocket(webSocket, networkSocket) };
}

it('writes the events of one tick together and in order', async () => {
  const { client, networkSocket, socket } = await connectSocketPair();
  const receivedTexts: string[] = [];
  client.on('message', (data) => receivedTexts.push(String(data)));

  for (const text of ['1', '2', '3']) socket.sendSerializedEvent(text);

  expect(networkSocket.writableCorked).toBe(1);
  await expect.poll(() => receivedTexts).toEqual(['1', '2', '3']);
  expect(networkSocket.writableCorked).toBe(0);
});

it('does not compress a large event', async () => {
  const { client, networkSocket, socket } = await connectSocketPair();
  const event = 'x'.repeat(2 * COMPRESSION_OPTIONS.threshold);

  socket.sendSerializedEvent(event);
  await once(client, 'message');

  expect(networkSocket.bytesWritten).toBeGreaterThan(event.length);
});

it('terminates a client that stops reading once 4 MB are unsent', async () => {
  const { client, webSocket, socket } = await connectSocketPair();
  const event = 'x'.repeat(256 * 1024);
  client.pause();

  let maxUnsentBytes = 0;
  for (let index = 0; index < 400 && webSocket.readyState === WebSocket.OPEN; index++) {
    maxUnsentBytes = Math.max(maxUnsentBytes, webSocket.bufferedAmount);
    socket.sendSerializedEvent(event);
    await waitForImmediate();
  }

  expect(webSocket.readyState).not.toBe(WebSocket.OPEN);
  expect(maxUnsentBytes).toBeGreaterThan(MAX_UNSENT_BYTES - 2 * event.length);
  expect(maxUnsentBytes).toBeLessThanOrEqual(MAX_UNSENT_BYTES);
});

it.each([true, false])(
  'delivers a snapshot larger than the limit, then the events, to a slow client (compression=%s)',
  async (perMessageDeflate) => {
    const { client, webSocket, socket } = await connectSocketPair({ perMessageDeflate });
    const receivedTypes: string[] = [];
    client.on('message', (data) => receivedTypes.push(JSON.parse(String(data)).type));
    client.pause();

    void socket.sendSnapshotFragment(buildSnapshot(6 * MAX_UNSENT_BYTES), { isLast: true });
    socket.sendEvent({ type: 'pong' });
    await waitForNextTick();
    expect(webSocket.bufferedAmount).toBeGreaterThan(MAX_UNSENT_BYTES);
    client.resume();

    await expect.poll(() => receivedTypes, { timeout: 15_000 }).toEqual(['snapshot', 'pong']);
  },
);

it.each([
  ['is being compressed', false],
  ['is compressed but unsent', true],
])('limits the events behind a snapshot that %s to 4 MB', async (_state, isCompressed) => {
  const { webSocket, networkSocket, socket } = await connectSocketPair();
  // Has the effect of full socket buffers in the kernel.
  networkSocket.cork();
  void socket.sendSnapshotFragment(buildSnapshot(MAX_UNSENT_BYTES), { isLast: true });
  if (isCompressed) {
    await expect.poll(() => networkSocket.writableLength, { timeout: 15_000 }).toBeGreaterThan(0);
  }

  socket.sendSerializedEvent('x'.repeat(MAX_UNSENT_BYTES));
  await waitForNextTick();
  expect(webSocket.readyState).toBe(WebSocket.OPEN);
  expect(networkSocket.writableLength > 0).toBe(isCompressed);
  socket.sendSerializedEvent('x');
  await waitForNextTick();

  expect(webSocket.readyState).toBe(WebSocket.CLOSING);
});

it('sends an event only after the last fragment of a snapshot', async () => {
  const { client, socket } = await connectSocketPair();
  const receivedTypes: string[] = [];
  client.on('message', (data) => receivedTypes.push(JSON.parse(String(data)).type));
  const text = buildSnapshot(COMPRESSION_OPTIONS.threshold);

  await socket.sendSnapshotFragment(text.slice(0, -2), { isLast: false });
  socket.sendEvent({ type: 'pong' });
  await socket.sendSnapshotFragment(text.slice(-2), { isLast: true });

  await expect.poll(() => receivedTypes).toEqual(['snapshot', 'pong']);
});

it.each([
  ['send', 'message'],
  ['ping', 'ping'],
])('terminates a client that calls %s more than 200 times in 10 s', async (method, eventName) => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const { client, webSocket } = await connectSocketPair();
  async function sendFrames(count: number) {
    for (let index = 0; index < count; index++) {
      client[method]('');
      await new Promise((resolve) => webSocket.once(eventName, resolve));
    }
  }

  await sendFrames(CLIENT_FRAME_LIMIT.limit);
  vi.advanceTimersByTime(CLIENT_FRAME_LIMIT.windowMs);
  await sendFrames(CLIENT_FRAME_LIMIT.limit);
  expect(webSocket.readyState).toBe(WebSocket.OPEN);
  await sendFrames(1);

  expect(webSocket.readyState).not.toBe(WebSocket.OPEN);
});

it('keeps a client that answers the heartbeat', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { webSocket } = await connectSocketPair();

  for (let index = 0; index < 3; index++) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(webSocket, 'pong');
  }

  expect(webSocket.readyState).toBe(WebSocket.OPEN);
});

it('terminates a client that does not answer the heartbeat', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { client, webSocket } = await connectSocketPair({ autoPong: false });

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(client, 'ping');
  expect(webSocket.readyState).toBe(WebSocket.OPEN);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  await once(webSocket, 'close');
  expect(vi.getTimerCount()).toBe(0);
});
