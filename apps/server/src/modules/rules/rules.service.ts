import { randomUUID } from 'node:crypto';
import type { Rule, RuleChanges, RuleDefinition, RuleFields, RuleTestResult } from '@sdc/contracts';
import { ServiceError } from '../../platform/errors';
import { deriveObjectId } from '../../platform/idempotency';
import { buildListResponse, splitByByteCount } from '../../platform/json-chunks';
import type { Platform } from '../../platform/platform';
import { checkRule } from './core/check-rule';
import type { ContextBuilder } from './engine/context-builder';
import type { RuleStore } from './rule-store';
import { normalizeAction, requireNoProblems } from './rule-validation';
import { buildRuleView, type StoredRule } from './rule-views';
import { RuleRepository } from './rules.repository';

interface RuleDependencies extends Pick<Platform, 'clock' | 'database'> {
  ruleStore: RuleStore;
  contextBuilder: ContextBuilder;
}

function isListed({ isDeleted, isTimedWrite }: StoredRule): boolean {
  return !isDeleted && !isTimedWrite;
}

function requireOwnRule(userId: string, id: string, rule: StoredRule | undefined): StoredRule {
  if (rule?.creatorId === userId && isListed(rule)) return rule;
  throw new ServiceError('forbidden', `Rule access denied: userId=${userId}, id=${id}`);
}

function getFields({ name, isEnabled, definition }: StoredRule): RuleFields {
  return { name, isEnabled, ...definition };
}

/** Returns undefined if `fields` are those of `rule`, so that a repeated request ends no run. */
function buildChange(creatorId: string, fields: RuleFields, rule: StoredRule | undefined) {
  const { name, isEnabled, timeZone, triggers, conditions, actions, cooldownSeconds } = fields;
  const definition = { timeZone, triggers, conditions, actions, cooldownSeconds };
  const isUnchanged =
    rule?.isDeleted === false &&
    JSON.stringify({ name, isEnabled, ...definition }) === JSON.stringify(getFields(rule));
  if (isUnchanged) return undefined;
  return { creatorId, name, isEnabled, definition, isTimedWrite: false, isDeleted: false };
}

/** A rule is visible to its creator only. */
export class RuleService {
  private readonly repository: RuleRepository;

  constructor(private readonly dependencies: RuleDependencies) {
    this.repository = new RuleRepository(dependencies.database);
  }

  async listRules(userId: string) {
    const batches = splitByByteCount(await this.repository.listRuleSizes(userId));
    return buildListResponse('rules', batches, async (ids) =>
      (await this.repository.listRules(ids)).filter(isListed).map(buildRuleView),
    );
  }

  async getRule(userId: string, id: string): Promise<Rule> {
    return buildRuleView(requireOwnRule(userId, id, await this.repository.findRule(id)));
  }

  async createRule(userId: string, request: RuleFields & { idempotencyKey?: string }) {
    const { idempotencyKey, ...requestedFields } = request;
    const id = deriveObjectId(userId, idempotencyKey);
    const fields = await this.validateChanges(userId, requestedFields, requestedFields);
    await this.dependencies.ruleStore.changeRule(id, (rule) => buildChange(userId, fields, rule));
    return this.getRule(userId, id);
  }

  async updateRule(userId: string, id: string, request: RuleChanges): Promise<Rule> {
    const { version, ...requestedChanges } = request;
    const definition = { ...(await this.getRule(userId, id)), ...requestedChanges };
    const changes = await this.validateChanges(userId, definition, requestedChanges);
    await this.dependencies.ruleStore.changeRule(id, (storedRule) => {
      const rule = requireOwnRule(userId, id, storedRule);
      if (version !== undefined && version !== rule.version) {
        const detail = `Rule has changed: id=${id}, version=${rule.version}, expectedVersion=${version}`;
        throw new ServiceError('version_conflict', detail);
      }
      return buildChange(userId, { ...getFields(rule), ...changes }, rule);
    });
    return this.getRule(userId, id);
  }

  async deleteRule(userId: string, id: string): Promise<void> {
    await this.getRule(userId, id);
    await this.dependencies.ruleStore.deleteRule(id);
  }

  async testRule(userId: string, definition: RuleDefinition): Promise<RuleTestResult> {
    const { contextBuilder } = this.dependencies;
    const { context, problems } = await contextBuilder.inspectDefinition(userId, definition);
    return checkRule(definition, context, problems);
  }

  async runRule(userId: string, id: string) {
    const { clock, ruleStore } = this.dependencies;
    const runId = randomUUID();
    await this.getRule(userId, id);
    await ruleStore.submitInput(id, { type: 'manualRun', runId, timeMs: clock.getTimeMs() });
    const [run] = await this.repository.listRuns(id, [runId]);
    if (run === undefined) throw new Error(`Run was not logged: ruleId=${id}, runId=${runId}`);
    return run;
  }

  async listRuns(userId: string, id: string) {
    await this.getRule(userId, id);
    const batches = splitByByteCount(await this.repository.listRunSizes(id));
    return buildListResponse('runs', batches, (runIds) => this.repository.listRuns(id, runIds));
  }

  /** Only the sections in `changes` must be valid, so a broken rule can be renamed or disabled. */
  private async validateChanges<Changes extends Partial<RuleFields>>(
    userId: string,
    definition: RuleDefinition,
    changes: Changes,
  ): Promise<Changes> {
    const { contextBuilder } = this.dependencies;
    const { context, problems } = await contextBuilder.inspectDefinition(userId, definition);
    const sections = Object.keys(changes);
    requireNoProblems(
      problems.filter(({ field }) => sections.some((section) => field.startsWith(`${section}.`))),
    );
    const actions = changes.actions?.map((action, index) =>
      normalizeAction(context, action, `actions.${index}.`),
    );
    return { ...changes, ...(actions && { actions }) };
  }
}
