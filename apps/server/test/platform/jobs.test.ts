import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { CleanupStack } from '../../src/platform/cleanup-stack';
import { DAY_MS } from '../../src/platform/clock';
import { loadConfig } from '../../src/platform/config/config';
import { runTransaction } from '../../src/platform/database/transaction';
import { createLogger } from '../../src/platform/logger';
import { connectServerPlatform } from '../../src/platform/platform';
import { createManualClock } from '../support/manual-clock';
import { dropSchema } from '../support/test-database';
import { createTestSettings } from '../support/test-server';

/** Returns a clock, and a function that starts one more process on the same schema. */
function createInstallation() {
  const config = loadConfig(createTestSettings());
  const clock = createManualClock();
  const cleanupStack = new CleanupStack();
  cleanupStack.addCleanup(() => dropSchema(config.database.schema));
  onTestFinished(() => cleanupStack.runCleanups());

  async function startProcess(runJob) {
    const resources = { config, clock, logger: createLogger('silent') };
    const { database, jobQueue, lifecycle, processLock } = await connectServerPlatform(
      resources,
      cleanupStack,
    );
    const definition = { type: 'test', concurrency: 2, retryDelaysMs: [1000, 3000], runJob };
    const enqueueJobs = jobQueue.defineJob(definition);
    await lifecycle.startComponents(cleanupStack);
    return {
      database,
      processLock,
      enqueueJobs,
      addJobs: (payloads, options?) =>
        runTransaction(database, (scope) => enqueueJobs(scope, payloads, options)),
      listJobs: () => database.selectFrom('jobs').selectAll().execute(),
    };
  }
  return { clock, startProcess };
}

it('runs a job after its commit without a timer, and none after a rollback', async () => {
  const runJob = vi.fn();
  const process = await createInstallation().startProcess(runJob);
  const rollback = runTransaction(process.database, async (scope) => {
    await process.enqueueJobs(scope, ['rolled back']);
    throw new Error('Rollback');
  });
  await expect(rollback).rejects.toThrow('Rollback');
  await process.addJobs([{ text: 'a "b"' }]);

  await expect.poll(process.listJobs).toEqual([]);
  expect(runJob.mock.calls.map(([payload]) => payload)).toEqual([{ text: 'a "b"' }]);
});

it('runs each job in one of two processes, at its due time', async () => {
  const { clock, startProcess } = createInstallation();
  const runJob = vi.fn();
  const process = await startProcess(runJob);
  await startProcess(runJob);
  const payloads = Array.from({ length: 50 }, (_, index) => index);
  await process.addJobs(payloads, { dueAt: new Date(clock.getTimeMs() + 10_000) });
  await process.addJobs([-1]);
  await expect.poll(process.listJobs).toHaveLength(50);
  expect(runJob).toHaveBeenCalledOnce();

  await clock.advanceTime(10_000);
  await expect.poll(process.listJobs).toEqual([]);
  const runPayloads = runJob.mock.calls.map(([payload]) => payload);
  expect(runPayloads.sort((first, second) => first - second)).toEqual([-1, ...payloads]);
});

it('retries a failed job after each delay, and then drops it', async () => {
  const { clock, startProcess } = createInstallation();
  const runJob = vi.fn().mockRejectedValue(new Error('Failure'));
  const process = await startProcess(runJob);
  await process.addJobs([1]);

  for (const delayMs of [1000, 3000]) {
    const dueAt = new Date(clock.getTimeMs() + delayMs);
    await expect.poll(process.listJobs).toMatchObject([{ dueAt, processId: null }]);
    await clock.advanceTime(10_000);
  }
  await expect.poll(process.listJobs).toEqual([]);
  expect(runJob).toHaveBeenCalledTimes(3);
});

it('retries a job that failed while the clock was ahead, and starts no other job early', async () => {
  const { clock, startProcess } = createInstallation();
  const runJob = vi.fn().mockRejectedValueOnce(new Error('Failure'));
  const process = await startProcess(runJob);
  clock.shiftSystemTime(400 * DAY_MS);
  await process.addJobs(['planned'], { dueAt: new Date(clock.getTimeMs() + DAY_MS) });
  await process.addJobs(['failed']);
  await expect
    .poll(process.listJobs)
    .toContainEqual(expect.objectContaining({ attemptCount: 1, processId: null }));

  clock.shiftSystemTime(-400 * DAY_MS);
  await clock.advanceTime(10_000);

  await expect.poll(process.listJobs).toMatchObject([{ payload: 'planned', attemptCount: 0 }]);
});

it('takes over the job of a process that died while running it', async () => {
  const { startProcess } = createInstallation();
  const hangJob = vi.fn((_payload, stopSignal) => once(stopSignal, 'abort'));
  const deadProcess = await startProcess(hangJob);
  await deadProcess.addJobs([1]);
  await expect.poll(() => hangJob).toHaveBeenCalled();
  await deadProcess.processLock.releaseLock();
  await expect.poll(() => deadProcess.processLock.isLockHeld()).toBe(false);

  const runJob = vi.fn();
  await startProcess(runJob);
  await expect.poll(deadProcess.listJobs).toEqual([]);
  expect(runJob).toHaveBeenCalledOnce();
});
