import { runTransaction } from '../../../platform/database/transaction';
import type { Platform } from '../../../platform/platform';
import { BatchQueue } from '../../../platform/tasks/batch-queue';
import { PeriodicTask } from '../../../platform/tasks/periodic-task';
import type { NotificationService } from '../../notifications';
import type { WriteService } from '../../state';
import { RuleRepository } from '../rules.repository';
import type { PublishBudget } from './publish-budget';
import type { RuleAnnouncer } from './rule-announcer';
import { RuleEvaluator, type RuleResult } from './rule-evaluator';
import { RuleStateRepository } from './rule-states.repository';
import { SnapshotRepository } from './snapshots.repository';
import type { ContextBuilder } from './context-builder';

const MAX_BATCH_SIZE = 100;
/** Bounds the delay of a rule whose process died before its evaluation. */
const RECOVERY_INTERVAL_MS = 5000;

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
  private readonly states: RuleStateRepository;
  private readonly dueTask: PeriodicTask;
  private readonly queuedIds = new Set<string>();
  private readonly queue = new BatchQueue<string>(MAX_BATCH_SIZE, (ruleIds) =>
    this.evaluateBatch([...new Set(ruleIds)]).catch((error: unknown) => {
      this.dependencies.logger.warn({ err: error }, 'Rules were not evaluated');
      throw error;
    }),
  );
  private isRunning = false;

  constructor(private readonly dependencies: EngineDependencies) {
    const { clock, database, logger, pool } = dependencies;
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
    await this.queue.waitUntilIdle();
  }

  /** Saves the wait for the next search for due rules, which also covers a failure. */
  requestEvaluation(ruleIds: Iterable<string>): void {
    for (const ruleId of this.isRunning ? ruleIds : []) {
      if (this.queuedIds.has(ruleId)) continue;
      this.queuedIds.add(ruleId);
      this.queue.addItem(ruleId, () => undefined);
    }
  }

  /** Evaluates what was committed before the call. The CLI leaves that to a server process. */
  async evaluateRule(ruleId: string): Promise<void> {
    if (this.isRunning) await this.queue.processItem(ruleId);
  }

  private async evaluateDueRules(): Promise<void> {
    const { clock } = this.dependencies;
    const { ruleIds, nextDueAtMs } = await this.states.findDueRules(clock.getTimeMs());
    await Promise.all(ruleIds.map((ruleId) => this.evaluateRule(ruleId)));
    this.dueTask.scheduleRun(nextDueAtMs - clock.getTimeMs());
  }

  private async evaluateBatch(ruleIds: string[]): Promise<void> {
    const { clock, ruleAnnouncer, writeService } = this.dependencies;
    for (const ruleId of ruleIds) this.queuedIds.delete(ruleId);
    const results = await this.computeResults(ruleIds);
    const savedResults = results.length > 0 ? await this.saveResults(results) : [];
    // The writes of two rules may address one param, and so cannot share a message.
    for (const { requestedWrites } of savedResults) writeService.dispatchWrites(requestedWrites);
    const dueAtMs = Math.min(...savedResults.map(({ effects }) => effects.dueAtMs));
    this.dueTask.scheduleRun(dueAtMs - clock.getTimeMs());
    await ruleAnnouncer.announceResults(savedResults);

    const staleResults = results.filter((result) => !savedResults.includes(result));
    if (staleResults.length > 0) {
      await this.evaluateBatch(staleResults.map(({ snapshot }) => snapshot.id));
    }
  }

  private async computeResults(ruleIds: string[]): Promise<RuleResult[]> {
    const { logger, pool, publishBudget, contextBuilder } = this.dependencies;
    const snapshots = await new SnapshotRepository(pool).listSnapshots(ruleIds);
    const deletedIds = ruleIds.filter((ruleId) => !snapshots.some(({ id }) => id === ruleId));
    if (deletedIds.length > 0) await this.states.deleteInputs(deletedIds);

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
