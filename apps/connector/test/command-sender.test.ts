import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CommandSender, MAX_COMMAND_DELAY_MS } from '../src/home/command-sender';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends `changes` 1 ms apart, each as a command, to a server that answers after `delayMs`. */
async function sendBurst(changes, { delayMs, results = [] }) {
  const sentValues = [];
  const sender = new CommandSender({
    createWriteGroup({ body: { writes } }) {
      sentValues.push(writes[0].value);
      return new Promise((resolve) => setTimeout(resolve, delayMs, { results }));
    },
  });
  const device = { id: 'a', nodeId: 'n', deviceName: 'Light' };
  const outcomes = Promise.allSettled(
    changes.map(async ([param, value], index) => {
      await new Promise((resolve) => setTimeout(resolve, index));
      await sender.sendCommand(device, [{ param, value }]);
    }),
  );
  await vi.runAllTimersAsync();
  return { sentValues, errors: (await outcomes).flatMap(({ reason }) => reason?.message ?? []) };
}

it('sends the first and the last value of a burst, and keeps the order', async () => {
  const changes = [...[1, 2, 3, 4].map((value) => ['Brightness', value]), ['Power', false]];
  expect(await sendBurst(changes, { delayMs: 50 })).toEqual({
    sentValues: [1, 4, false],
    errors: [],
  });
});

it('fails a command that has waited too long, instead of sending it', async () => {
  const changes = [true, false].map((value) => ['Power', value]);
  expect(await sendBurst(changes, { delayMs: MAX_COMMAND_DELAY_MS * 2 })).toEqual({
    sentValues: [true],
    errors: [expect.stringContaining('took too long')],
  });
});

it('fails a command that the server refuses, and does not repeat it', async () => {
  const results = [{ error: { detail: 'Node is offline' } }];
  expect(await sendBurst([['Power', true]], { delayMs: 0, results })).toEqual({
    sentValues: [true],
    errors: ['Node is offline'],
  });
});
