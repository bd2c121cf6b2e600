import { MAX_TIMED_WRITE_COUNT, RULE_LIMITS, type Scene } from '@sdc/contracts';
import { runTransaction, type TransactionScope } from '../../platform/database/transaction';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { RuleInput } from './core/evaluation';
import type { RuleEngine } from './engine/rule-engine';
import { rulesChangedChannel } from './engine/rule-index';
import { RuleInputRepository, type NodeInput } from './rule-inputs.repository';
import type { StoredRule } from './rule-views';
import { RuleRepository, type RuleRow, type RuleUsage } from './rules.repository';

/** Bounds the rule index and a batch of evaluations. 500 rules of 50 writes take about 3 MB. */
const MAX_DEFINITIONS_BYTE_COUNT = 8_000_000;

interface StoreDependencies extends Pick<Platform, 'clock' | 'database' | 'eventBus'> {
  ruleEngine: RuleEngine;
}

/** Gets the locked rule. A result of undefined leaves it as it is. */
type RuleChange = (rule: StoredRule | undefined) => Omit<RuleRow, 'id' | 'version'> | undefined;

function enforceQuota({ isTimedWrite }: RuleRow, { count, byteCount }: RuleUsage): void {
  const subject = isTimedWrite ? 'running timers' : 'rules';
  const maxCount = isTimedWrite ? MAX_TIMED_WRITE_COUNT : RULE_LIMITS.maxRuleCount;
  if (count <= maxCount && byteCount <= MAX_DEFINITIONS_BYTE_COUNT) return;
  const detail = `Quota exceeded: count=${count}, maxCount=${maxCount}, byteCount=${byteCount}, maxByteCount=${MAX_DEFINITIONS_BYTE_COUNT}`;
  const userMessage =
    count > maxCount
      ? `You can have at most ${maxCount} ${subject}`
      : `Your ${subject} take up all the space you have. Remove one first.`;
  throw new ServiceError('invalid_request', detail, { userMessage });
}

/** Stores rules and their inputs, and has them evaluated. It checks no access. */
export class RuleStore {
  constructor(private readonly dependencies: StoreDependencies) {}

  /** Resolves after the evaluation that follows the change. */
  async changeRule(id: string, applyChange: RuleChange, inputs: RuleInput[] = []): Promise<void> {
    const { clock, database, eventBus, ruleEngine } = this.dependencies;
    await runTransaction(database, async ({ transaction }) => {
      const repository = new RuleRepository(transaction);
      const revision = await repository.incrementRevision();
      await repository.incrementStateVersion(id);
      const storedRule = await repository.findRule(id);
      const fields = applyChange(storedRule);
      if (fields === undefined) return;
      const rule = { ...fields, id, version: (storedRule?.version ?? 0) + 1 };
      await repository.saveRule(rule, { revision, savedAtMs: clock.getTimeMs() });
      if (!rule.isDeleted) enforceQuota(rule, await repository.getUsage(rule));
      for (const input of [{ type: 'change' } as const, ...inputs]) {
        await new RuleInputRepository(transaction).addRuleInput([id], input);
      }
    });
    eventBus.publishMessage(rulesChangedChannel, { removedIds: [] });
    await ruleEngine.evaluateRule(id);
  }

  /** The row remains until the rule's reverts have ended. */
  deleteRule(id: string): Promise<void> {
    return this.changeRule(id, (rule) => rule && { ...rule, isEnabled: false, isDeleted: true });
  }

  /** Ends the runs and timed writes of a user, which sends their reverts. */
  async disableUserRules(
    { transaction, addCommitCallback }: TransactionScope,
    userId: string,
    fields: { isDeleted?: true } = {},
  ): Promise<void> {
    const { eventBus, ruleEngine } = this.dependencies;
    const repository = new RuleRepository(transaction);
    const revision = await repository.incrementRevision();
    const ruleIds = await repository.disableUserRules(userId, { ...fields, revision });
    await new RuleInputRepository(transaction).addRuleInput(ruleIds, { type: 'change' });
    addCommitCallback(() => {
      eventBus.publishMessage(rulesChangedChannel, { removedIds: [] });
      ruleEngine.requestEvaluation(ruleIds);
    });
  }

  deleteUserRules(userId: string): Promise<void> {
    return runTransaction(this.dependencies.database, (scope) =>
      this.disableUserRules(scope, userId, { isDeleted: true }),
    );
  }

  /** Resolves after the evaluation of `input`. */
  async submitInput(ruleId: string, input: RuleInput): Promise<void> {
    const { database, ruleEngine } = this.dependencies;
    await new RuleInputRepository(database).addRuleInput([ruleId], input);
    await ruleEngine.evaluateRule(ruleId);
  }

  async addNodeInputs(scope: TransactionScope, inputs: NodeInput[]): Promise<void> {
    if (inputs.length === 0) return;
    const ruleIds = await new RuleInputRepository(scope.transaction).addNodeInputs(inputs);
    scope.addCommitCallback(() => this.dependencies.ruleEngine.requestEvaluation(ruleIds));
  }

  async addSceneChange(scope: TransactionScope, scene: Scene): Promise<void> {
    const repository = new RuleInputRepository(scope.transaction);
    const ruleIds = await repository.addSceneInput(scene, { type: 'change' });
    scope.addCommitCallback(() => this.dependencies.ruleEngine.requestEvaluation(ruleIds));
  }
}
