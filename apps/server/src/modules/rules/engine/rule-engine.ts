import { runTransaction } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import { PeriodicTask } from '../../../platform/tasks/periodic-task';
import type { NotificationService } from '../../notifications';
import type { WriteService } from '../../state';
import { RuleRepository } from '../rules.repository';
import { EvaluationQueue } from './evaluation-queue';
import type { PublishBudget } from './publish-budget';
import type { RuleAnnouncer } from './rule-announcer';
import { RuleEvaluator, type RuleResult } from './rule-evaluator';
import { RuleStateRepository } from './rule-states.repository';
import { SnapshotPrefetcher } from './snapshot-prefetcher';
import { SnapshotRepository, type RuleSnapshot } from './snapshots.repository';
import type { ContextBuilder } from './context-builder';

const MAX_BATCH_SIZE = 100;
const MAX_BULK_BATCH_SIZE = 5;
const MAX_NOTIFICATIONS_PER_USER_IN_BATCH = 20;
/** Bounds the delay of a rule whose process died before its evaluation. */
const RECOVERY_INTERVAL_MS = 5000;
const DEFERRAL_MS = 50;

interface EngineDependencies extends Pick<Platform, 'clock' | 'database' | 'logger' | 'pool'> {
  notificationService: NotificationService;
  publishBudget: PublishBudget;
  ruleAnnouncer: RuleAnnouncer;
  contextBuilder: ContextBuilder;
  writeService: WriteService;
}

/**
 * Evaluates rules in batches of one read and one commit. Any process may evaluate any rule at any
 * time: of two concurrent results, only the first is committed.
 */
export class RuleEngine {
  readonly prefetcher = new SnapshotPrefetcher({
    listSnapshots: (ruleIds) => this.snapshots.listSnapshots(ruleIds),
    evaluateSnapshots: (snapshots) =>
      this.runBatch(() => this.evaluateSnapshots(snapshots, MAX_NOTIFICATIONS_PER_USER_IN_BATCH)),
    requestEvaluation: (ruleIds) => this.requestEvaluation(ruleIds),
  });
  private readonly snapshots: SnapshotRepository;
  private readonly states: RuleStateRepository;
  private readonly dueTask: PeriodicTask;
  private readonly deferredIds = new Set<string>();
  private readonly queue = this.createQueue(MAX_BATCH_SIZE, MAX_NOTIFICATIONS_PER_USER_IN_BATCH);
  /** For the rules of users with many notifications, which would delay the others' reverts. */
  private readonly bulkQueue = this.createQueue(MAX_BULK_BATCH_SIZE, Infinity);
  private isRunning = false;

  constructor(private readonly dependencies: EngineDependencies) {
    const { clock, database, logger, pool } = dependencies;
    this.snapshots = new SnapshotRepository(pool);
    this.states = new RuleStateRepository(database, pool);
    this.dueTask = new PeriodicTask({
      name: 'due rules',
      intervalMs: RECOVERY_INTERVAL_MS,
      runTask: () => this.evaluateDueRules(),
      clock,
      logger,
    });
  }

  start(): void {
    this.isRunning = true;
    this.dueTask.start();
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    await this.dueTask.stop();
    await this.prefetcher.waitUntilIdle();
    await this.queue.waitUntilIdle();
    await this.bulkQueue.waitUntilIdle();
  }

  /** Saves the wait for the next search for due rules, which also covers a failure. */
  requestEvaluation(ruleIds: Iterable<string>): void {
    for (const ruleId of ruleIds) void this.queue.addRule(ruleId);
  }

  /** For an event that rarely causes a write. Its rules share a batch with those that follow. */
  deferEvaluation(ruleId: string): void {
    if (this.deferredIds.size === 0) {
      setTimeout(() => {
        this.requestEvaluation(this.deferredIds);
        this.deferredIds.clear();
      }, DEFERRAL_MS).unref();
    }
    this.deferredIds.add(ruleId);
  }

  /** Evaluates what was committed before the call. The CLI leaves that to a server process. */
  async evaluateRule(ruleId: string): Promise<void> {
    if (this.isRunning) await this.evaluateBatch([ruleId], Infinity);
  }

  private createQueue(maxBatchSize: number, maxNotificationCount: number): EvaluationQueue {
    return new EvaluationQueue(maxBatchSize, (ruleIds) =>
      this.runBatch(() => this.evaluateBatch(ruleIds, maxNotificationCount)),
    );
  }

  private async runBatch(evaluateRules: () => Promise<void>): Promise<void> {
    try {
      if (this.isRunning) await evaluateRules();
    } catch (error) {
      this.dependencies.logger.warn({ err: error }, 'Rules were not evaluated');
    }
  }

  private async evaluateDueRules(): Promise<void> {
    const { clock } = this.dependencies;
    const { ruleIds, nextDueAtMs } = await this.states.findDueRules(clock.getTimeMs());
    await Promise.all(ruleIds.map((ruleId) => this.queue.addRule(ruleId)));
    this.dueTask.scheduleRun(nextDueAtMs - clock.getTimeMs());
  }

  private async evaluateBatch(ruleIds: string[], maxNotificationCount: number): Promise<void> {
    const snapshots = await this.snapshots.listSnapshots(ruleIds);
    const deletedIds = ruleIds.filter((ruleId) => !snapshots.some(({ id }) => id === ruleId));
    if (deletedIds.length > 0) await this.states.deleteInputs(deletedIds);
    await this.evaluateSnapshots(snapshots, maxNotificationCount);
  }

  private async evaluateSnapshots(snapshots: RuleSnapshot[], maxNotificationCount: number) {
    const { clock, ruleAnnouncer, writeService } = this.dependencies;
    const results = this.divertBulkResults(
      await this.computeResults(snapshots),
      maxNotificationCount,
    );
    const savedResults = results.length > 0 ? await this.saveResults(results) : [];
    // The writes of two rules may address one param, and so cannot share a message.
    for (const { requestedWrites } of savedResults) writeService.dispatchWrites(requestedWrites);
    const dueAtMs = Math.min(...savedResults.map(({ effects }) => effects.dueAtMs));
    this.dueTask.scheduleRun(dueAtMs - clock.getTimeMs());
    await ruleAnnouncer.announceResults(savedResults);

    const staleResults = results.filter((result) => !savedResults.includes(result));
    if (staleResults.length > 0) {
      await this.evaluateBatch(
        staleResults.map(({ snapshot }) => snapshot.id),
        maxNotificationCount,
      );
    }
  }

  /** Returns the results that stay within `maxNotificationCount` per user. */
  private divertBulkResults(results: RuleResult[], maxNotificationCount: number): RuleResult[] {
    const countsByUserId = new Map<string, number>();
    return results.filter(({ snapshot: { id, creatorId }, notifications }) => {
      const count = (countsByUserId.get(creatorId) ?? 0) + notifications.length;
      if (count > maxNotificationCount) void this.bulkQueue.addRule(id);
      else countsByUserId.set(creatorId, count);
      return count <= maxNotificationCount;
    });
  }

  private async computeResults(snapshots: RuleSnapshot[]): Promise<RuleResult[]> {
    const { logger, publishBudget, contextBuilder } = this.dependencies;
    const evaluator = new RuleEvaluator(snapshots, { publishBudget, contextBuilder });
    const results: RuleResult[] = [];
    for (const snapshot of snapshots) {
      try {
        results.push(await evaluator.evaluateSnapshot(snapshot));
      } catch (error) {
        logger.error({ err: error, ruleId: snapshot.id }, 'Rule evaluation failed');
      }
    }
    return results;
  }

  private saveResults(results: RuleResult[]): Promise<RuleResult[]> {
    const { database, notificationService } = this.dependencies;
    if (results.every(({ notifications }) => notifications.length === 0)) {
      return this.states.saveResults(results);
    }
    return runTransaction(database, async (scope) => {
      const savedResults = await this.states.saveResults(results, scope.transaction);
      for (const { snapshot, state, notifications } of savedResults) {
        if (state.isLoopDetected && snapshot.isEnabled) {
          await new RuleRepository(scope.transaction).disableRule(snapshot.id);
        }
        for (const content of notifications) {
          await notificationService.notifyUsers(scope, [snapshot.creatorId], content);
        }
      }
      return savedResults;
    });
  }
}
