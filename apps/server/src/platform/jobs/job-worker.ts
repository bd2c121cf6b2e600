import type { Logger } from 'pino';
import { MINUTE_MS, type Clock, type Timer } from '../clock';
import type { Database } from '../database/database';
import type { ProcessLock } from '../database/process-lock';
import { PeriodicTask } from '../tasks/periodic-task';
import { JobRepository, type ClaimedJob } from './jobs.repository';

/** Bounds the delay of a job whose process died, or whose announcement was lost. */
const RECOVERY_INTERVAL_MS = 10_000;
/** The clocks of two processes may differ by this much. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

export interface JobDefinition<Payload> {
  /** Stored with each job, so it must stay the same across releases, as must `Payload`. */
  type: string;
  /** Jobs of this type that one process runs at the same time. */
  concurrency: number;
  /** The delays after the first, second and later failures. After one more, the job is dropped. */
  retryDelaysMs: readonly number[];
  /** Jobs with the same key run one at a time, so that a slow group delays no other. */
  getGroupKey?(payload: Payload): string;
  /** A group with this many jobs gets no further ones. */
  maxGroupLength?: number;
  /** Runs again if the process dies before the job is deleted. `stopSignal` aborts at shutdown. */
  runJob(payload: Payload, stopSignal: AbortSignal): Promise<void>;
}

interface WorkerDependencies {
  clock: Clock;
  database: Database;
  logger: Logger;
  processLock: ProcessLock;
}

/** Runs the due jobs of one type, so that a slow type delays no other. */
export class JobWorker {
  private readonly repository: JobRepository;
  private readonly task: PeriodicTask;
  private readonly runsByJobId = new Map<number, Promise<void>>();
  private dueTimer: Timer | undefined;

  constructor(
    private readonly definition: JobDefinition<unknown>,
    private readonly dependencies: WorkerDependencies,
  ) {
    const { clock, database, logger } = dependencies;
    this.repository = new JobRepository(database);
    this.task = new PeriodicTask({
      name: `jobs of type ${definition.type}`,
      intervalMs: RECOVERY_INTERVAL_MS,
      runTask: (stopSignal) => this.startDueJobs(stopSignal),
      clock,
      logger,
    });
  }

  start(): void {
    this.task.start();
  }

  requestRun(): void {
    this.task.requestRun();
  }

  async stop(): Promise<void> {
    await this.task.stop();
    this.dueTimer?.cancel();
    await Promise.all(this.runsByJobId.values());
  }

  private async startDueJobs(stopSignal: AbortSignal): Promise<void> {
    const { clock, logger, processLock } = this.dependencies;
    const { type, concurrency, retryDelaysMs } = this.definition;
    const limit = concurrency - this.runsByJobId.size;
    if (limit === 0) return;
    await this.releaseAbandonedClaims();
    const jobs = await this.repository.claimDueJobs({
      type,
      processId: processLock.processId,
      limit,
      currentTime: clock.getDate(),
      maxRetryTime: new Date(
        clock.getTimeMs() + Math.max(0, ...retryDelaysMs) + CLOCK_TOLERANCE_MS,
      ),
    });
    for (const job of jobs) {
      const run = this.runJob(job, stopSignal)
        .catch((error: unknown) => logger.warn({ err: error, type }, 'Job result was not saved'))
        .finally(() => {
          this.runsByJobId.delete(job.id);
          this.requestRun();
        });
      this.runsByJobId.set(job.id, run);
    }
    if (jobs.length < limit) await this.startDueTimer();
  }

  /** This process abandons a claim when the database fails before the result is saved. */
  private async releaseAbandonedClaims(): Promise<void> {
    const { processLock } = this.dependencies;
    const claims = await this.repository.listClaims(this.definition.type);
    const inactiveClaims = claims.filter(({ id }) => !this.runsByJobId.has(id));
    const deadProcessIds = await processLock.selectDeadProcessIds(
      inactiveClaims.map(({ processId }) => processId),
    );
    for (const claim of inactiveClaims) {
      if (claim.processId === processLock.processId || deadProcessIds.includes(claim.processId)) {
        await this.repository.releaseClaim(claim);
      }
    }
  }

  private async startDueTimer(): Promise<void> {
    const { clock } = this.dependencies;
    const dueAt = await this.repository.findNextDueTime(this.definition.type);
    const delayMs = (dueAt?.getTime() ?? Infinity) - clock.getTimeMs();
    this.dueTimer?.cancel();
    if (delayMs > RECOVERY_INTERVAL_MS) return;
    this.dueTimer = clock.startTimeout(Math.max(delayMs, 0), () => this.requestRun());
  }

  private async runJob({ id, payload, attemptCount }: ClaimedJob, stopSignal: AbortSignal) {
    const { clock, logger, processLock } = this.dependencies;
    const { type, retryDelaysMs } = this.definition;
    try {
      await this.definition.runJob(payload, stopSignal);
    } catch (error) {
      const retryDelayMs = stopSignal.aborted ? 0 : retryDelaysMs[attemptCount - 1];
      logger.warn({ err: error, type, attemptCount, retryDelayMs }, 'Job failed');
      if (retryDelayMs !== undefined) {
        const dueAt = new Date(clock.getTimeMs() + retryDelayMs);
        return this.repository.releaseClaim({ id, processId: processLock.processId }, dueAt);
      }
    }
    return this.repository.deleteJob(id);
  }
}
