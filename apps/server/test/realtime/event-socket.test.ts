import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket, WebSocketServer, type ClientOptions } from 'ws';
import {
  EventSocket,
  HEARTBEAT_INTERVAL_MS,
  MAX_UNSENT_BYTES,
} from '../../src/realtime/event-socket';

afterEach(() => void vi.useRealTimers());

async function connectSocketPair(clientOptions?: ClientOptions) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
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

it('delivers a snapshot larger than the limit, and the events behind it, to a slow client', async () => {
  const { client, webSocket, socket } = await connectSocketPair();
  const receivedTypes: string[] = [];
  client.on('message', (data) => receivedTypes.push(JSON.parse(String(data)).type));
  client.pause();
  const snapshot = {
    type: 'snapshot' as const,
    nodes: [],
    shareRequests: { incoming: [], outgoing: [] },
    notifications: [],
    padding: 'x'.repeat(6 * MAX_UNSENT_BYTES),
  };

  socket.sendSnapshot(snapshot);
  socket.sendEvent({ type: 'pong' });
  await waitForImmediate();
  expect(webSocket.bufferedAmount).toBeGreaterThan(MAX_UNSENT_BYTES);
  client.resume();

  await expect.poll(() => receivedTypes, { timeout: 15_000 }).toEqual(['snapshot', 'pong']);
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
