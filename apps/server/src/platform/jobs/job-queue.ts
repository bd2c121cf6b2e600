import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { ProcessLock } from '../database/process-lock';
import type { TransactionScope } from '../database/transaction';
import { defineChannel, type EventBus } from '../events/event-bus';
import type { Lifecycle } from '../lifecycle';
import { JobWorker, type JobDefinition } from './job-worker';
import { JobRepository } from './jobs.repository';

const jobsAddedChannel = defineChannel<{ type: string }>('jobs-added');

/** Stores one job per payload. Without `dueAt`, they start as soon as the transaction commits. */
export type JobEnqueuer<Payload> = (
  scope: TransactionScope,
  payloads: Payload[],
  options?: { dueAt?: Date },
) => Promise<void>;

interface JobQueueDependencies {
  clock: Clock;
  database: Database;
  eventBus: EventBus;
  lifecycle: Lifecycle;
  logger: Logger;
  processLock: ProcessLock;
}

/** Work that must follow a committed change. A job survives a crash, and one process runs it. */
export class JobQueue {
  constructor(private readonly dependencies: JobQueueDependencies) {}

  defineJob<Payload>(definition: JobDefinition<Payload>): JobEnqueuer<Payload> {
    const { clock, database, eventBus, lifecycle, logger, processLock } = this.dependencies;
    const { type, maxGroupLength = null } = definition;
    const worker = new JobWorker(definition, { clock, database, logger, processLock });
    lifecycle.addComponent(worker);
    eventBus.addListener(jobsAddedChannel, (message) => {
      if (message.type === type) worker.requestRun();
    });

    // The epoch precedes the clock of every process, also one that is corrected backwards.
    return async (scope, payloads, { dueAt = new Date(0) } = {}) => {
      if (payloads.length === 0) return;
      const groupKeys = payloads.map((payload) => definition.getGroupKey?.(payload) ?? null);
      await new JobRepository(scope.transaction).insertJobs({
        type,
        payloads,
        groupKeys,
        maxGroupLength,
        dueAt,
      });
      scope.addCommitCallback(() => eventBus.publishMessage(jobsAddedChannel, { type }));
    };
  }
}
