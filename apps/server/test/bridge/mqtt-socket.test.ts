import { Duplex } from 'node:stream';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { generate } from 'mqtt-packet';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { MqttSocket } from '../../src/bridge/mqtt-socket';
import { createLogger } from '../../src/platform/logger';
import { createManualClock } from '../support/manual-clock';

const PING_BYTES = generate({ cmd: 'pingreq' });
const SILENCE_TIMEOUT_MS = 1000;

afterEach(() => void vi.useRealTimers());

/** The peer of this socket never reads, so one reply fills the send buffer. */
function createSocket() {
  const stream = new Duplex({ read: vi.fn(), write: vi.fn(), writableHighWaterMark: 1 });
  const dependencies = { clock: createManualClock(), logger: createLogger('silent') };
  const socket = new MqttSocket(stream, stream, dependencies);
  onTestFinished(() => socket.close());
  return { stream, socket, listener: { handleActivity: vi.fn(), handlePacket: vi.fn() } };
}

it('closes instead of throwing when the listener fails on a held packet', async () => {
  const { stream, socket, listener } = createSocket();
  stream.push(PING_BYTES);
  await expect.poll(() => stream.isPaused()).toBe(true);
  listener.handlePacket.mockImplementation(() => {
    throw new Error('Listener failed');
  });

  socket.setListener(listener);

  expect(socket.isClosed).toBe(true);
});

it('processes a chunk that was read just before the stream closed', async () => {
  const { stream, socket, listener } = createSocket();
  socket.setListener(listener);
  await waitForImmediate();

  stream.push(PING_BYTES);
  stream.destroy();

  await expect.poll(() => socket.isClosed).toBe(true);
  expect(listener.handlePacket).toHaveBeenCalledOnce();
});

it('does not count the time under backpressure as silence of the node', () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { socket } = createSocket();
  socket.startInactivityTimeout(SILENCE_TIMEOUT_MS);

  socket.setSuspended(true);
  vi.advanceTimersByTime(5 * SILENCE_TIMEOUT_MS);
  socket.setSuspended(false);
  vi.advanceTimersByTime(SILENCE_TIMEOUT_MS);
  expect(socket.isClosed).toBe(false);

  vi.advanceTimersByTime(SILENCE_TIMEOUT_MS / 10);
  expect(socket.isClosed).toBe(true);
});

it('times out a node that does not read its replies', () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { stream, socket } = createSocket();
  socket.startInactivityTimeout(SILENCE_TIMEOUT_MS);

  socket.sendPacket({ cmd: 'pingresp' });
  expect(stream.isPaused()).toBe(true);
  vi.advanceTimersByTime(2 * SILENCE_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
});
