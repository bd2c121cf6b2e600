import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { MaintenanceTask } from '../../src/modules/operations/maintenance-task';
import { getRetryTimeMs } from '../../src/modules/operations/retry-schedule';
import { TaskError } from '../../src/modules/operations/task-error';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { ProcessLock } from '../../src/platform/database/process-lock';
import { createLogger } from '../../src/platform/logger';
import { createManualClock } from '../support/manual-clock';
import { startTestServer } from '../support/test-server';

const logger = createLogger('silent');
const { signal } = new AbortController();
let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

function createScenario() {
  const { config, database } = server;
  const clock = createManualClock();
  const runTask = vi.fn().mockRejectedValue(new Error('No route'));
  const notifyAdmins = vi.fn();
  const definition = {
    name: randomUUID(),
    failureTitle: 'Failed',
    defaultRemedy: 'Repair it.',
    isDue: async () => true,
    runTask,
  };

  async function startProcess(settings = 'initial') {
    const processLock = new ProcessLock({ config, database, logger });
    await processLock.acquireLock();
    onTestFinished(() => processLock.releaseLock());
    const dependencies = { clock, database, logger, notifyAdmins, processLock };
    const task = new MaintenanceTask({ ...definition, settings }, dependencies);
    /** Returns the total number of attempts. */
    async function runAfter(delayMs) {
      clock.shiftSystemTime(delayMs);
      await task.runIfDue(signal);
      return runTask.mock.calls.length;
    }
    return { task, processLock, runAfter };
  }
  return { runTask, notifyAdmins, startProcess };
}

it('backs off, notifies once a day, and clears the failure after a success', async () => {
  const { runTask, notifyAdmins, startProcess } = createScenario();
  const { task, runAfter } = await startProcess();
  expect([await runAfter(0), await runAfter(MINUTE_MS), await runAfter(MINUTE_MS)]).toEqual([
    1, 1, 2,
  ]);
  expect(await task.getFailure()).toMatchObject({ cause: 'No route', remedy: 'Repair it.' });
  expect(notifyAdmins.mock.calls.map(([, content]) => content)).toEqual([
    { title: 'Failed', body: 'Repair it. Cause: No route' },
  ]);

  await runAfter(DAY_MS);
  expect(notifyAdmins).toHaveBeenCalledTimes(2);
  runTask.mockResolvedValue(undefined);
  await runAfter(HOUR_MS);
  expect(await task.getFailure()).toBeNull();
});

it('obeys Retry-After across a restart, unless the settings change', async () => {
  const { runTask, startProcess } = createScenario();
  runTask.mockRejectedValue(new TaskError('Limit', { remedy: 'Wait.', minRetryDelayMs: DAY_MS }));
  await (await startProcess()).runAfter(0);
  expect(await (await startProcess()).runAfter(23 * HOUR_MS)).toBe(1);
  expect(await (await startProcess('changed')).runAfter(0)).toBe(2);
});

it('does not wait for an attempt that a wrong clock dated in the future', async () => {
  const { runAfter } = await createScenario().startProcess();
  await runAfter(365 * DAY_MS);
  expect(await runAfter(-365 * DAY_MS)).toBe(2);
});

it('runs in one process, and in another once that one has died', async () => {
  const { runTask, startProcess } = createScenario();
  const [firstProcess, secondProcess] = [await startProcess(), await startProcess()];
  runTask.mockReturnValueOnce(new Promise(() => undefined));
  void firstProcess.runAfter(0);
  await expect.poll(() => runTask).toHaveBeenCalled();
  expect(await secondProcess.runAfter(HOUR_MS)).toBe(1);

  await firstProcess.processLock.releaseLock();
  await expect.poll(() => secondProcess.runAfter(0)).toBe(2);
});

it('makes at most five attempts in any hour, whatever the restarts', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 20 }), (restartFlags) => {
      const timesMs = [0];
      for (const isRestart of restartFlags) {
        const attempts = {
          attemptCount: timesMs.length,
          attemptedAt: new Date(timesMs.at(-1)),
          minRetryDelayMs: 0,
        };
        timesMs.push(getRetryTimeMs(attempts, { isRestart }));
      }
      return timesMs.slice(5).every((timeMs, index) => timeMs - timesMs[index] > HOUR_MS);
    }),
  );
});
