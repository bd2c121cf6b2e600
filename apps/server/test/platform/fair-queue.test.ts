import { setImmediate as waitForImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { FairQueue } from '../../src/platform/tasks/fair-queue';

const OPTIONS = { name: 'tasks', concurrencyPerClient: 1 };

afterEach(() => void vi.useRealTimers());

it('serves the clients round-robin', async () => {
  const queue = new FairQueue({ ...OPTIONS, totalConcurrency: 1 });
  let order = '';

  await Promise.all([...'aaaabbc'].map((key) => queue.runTask(key, () => (order += key))));

  expect(order).toBe('abcabaa');
});

it('refuses a task when the queue of its client is full, or after the timeout', async () => {
  vi.useFakeTimers();
  const queue = new FairQueue({ ...OPTIONS, maxWaitingCountPerClient: 1, waitTimeoutMs: 1000 });
  const runTask = (key) => queue.runTask(key, () => 'ok').catch(({ code }) => code);
  const releaseSlot = await queue.acquireSlot('a');
  const waitingTask = runTask('a');

  expect(await runTask('a')).toBe('rate_limited');
  expect(await runTask('b')).toBe('ok');
  vi.advanceTimersByTime(1000);
  expect(await waitingTask).toBe('rate_limited');
  releaseSlot();
  expect(await runTask('a')).toBe('ok');
});

it('runs every task within both limits, also when tasks fail', async () => {
  const taskArbitrary = fc.record({
    key: fc.constantFrom('a', 'b', 'c'),
    iterationCount: fc.nat(3),
    isFailing: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(taskArbitrary, { size: 'medium' }), async (tasks) => {
      const queue = new FairQueue({ ...OPTIONS, concurrencyPerClient: 2, totalConcurrency: 3 });
      const runningKeys: string[] = [];
      let isWithinLimits = true;
      async function runTask({ key, iterationCount, isFailing }) {
        isWithinLimits &&= runningKeys.push(key) <= 3;
        isWithinLimits &&= runningKeys.filter((runningKey) => runningKey === key).length <= 2;
        for (let index = 0; index < iterationCount; index++) await waitForImmediate();
        runningKeys.splice(runningKeys.indexOf(key), 1);
        if (isFailing) throw new Error('Task failed');
      }

      const results = await Promise.allSettled(
        tasks.map((task) => queue.runTask(task.key, () => runTask(task))),
      );

      expect(isWithinLimits).toBe(true);
      expect(results.map(({ status }) => status === 'rejected')).toEqual(
        tasks.map(({ isFailing }) => isFailing),
      );
    }),
  );
});
