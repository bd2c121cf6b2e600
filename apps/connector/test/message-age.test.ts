import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MAX_MESSAGE_AGE_MS } from '../src/home-assistant/broker-connection';
import { trackMessageAge } from '../src/home-assistant/message-age';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('counts the messages that follow a stall as late, until a new ping is answered', () => {
  const client = new EventEmitter();
  const answerPing = () => client.emit('packetreceive', { cmd: 'pingresp' });
  client.sendPing = vi.fn(() => setTimeout(answerPing, 200));
  const getMessageAgeMs = trackMessageAge(client);
  client.emit('connect');
  for (let stepIndex = 0; stepIndex < 100; stepIndex++) {
    vi.advanceTimersByTime(100);
    expect(getMessageAgeMs()).toBeLessThan(MAX_MESSAGE_AGE_MS);
  }

  client.sendPing.mockImplementationOnce(() => undefined);
  vi.advanceTimersByTime(2 * MAX_MESSAGE_AGE_MS);
  expect(getMessageAgeMs()).toBeGreaterThan(MAX_MESSAGE_AGE_MS);
  // The second response is for the library's keepalive ping.
  answerPing();
  answerPing();
  expect(getMessageAgeMs()).toBeGreaterThan(MAX_MESSAGE_AGE_MS);
  vi.advanceTimersByTime(MAX_MESSAGE_AGE_MS);
  expect(getMessageAgeMs()).toBeLessThan(MAX_MESSAGE_AGE_MS);
});
