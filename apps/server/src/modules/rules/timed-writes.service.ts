import { randomUUID } from 'node:crypto';
import {
  PARAM_TYPES,
  ruleTimeZoneSchema,
  type NewTimedWrite,
  type Node,
  type RuleReason,
  type TimedWrite,
} from '@sdc/contracts';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { NodeAccessService } from '../nodes';
import { listPendingReverts } from './core/rule-state';
import { formatTime } from './core/run-log';
import { findBlockingReason } from './core/writes';
import type { ContextBuilder } from './engine/context-builder';
import type { RuleStore } from './rule-store';
import { normalizeAction, requireNoProblems } from './rule-validation';
import type { StoredRule } from './rule-views';
import { RuleRepository } from './rules.repository';

const TIMED_WRITE_NAME = 'Timer';

const REFUSAL_BY_REASON = {
  node_offline: ['node_offline', undefined],
  sensor_unavailable: ['node_offline', 'The sensor that stops it is offline or has no reading'],
  stop_condition_met: ['invalid_request', 'The value at which it stops has already been reached'],
  publish_budget: ['rate_limited', 'The device was switched too often. Try again in a moment.'],
} as const satisfies Partial<Record<RuleReason, unknown>>;

interface TimedWriteDependencies extends Pick<Platform, 'clock' | 'database'> {
  nodeAccessService: NodeAccessService;
  ruleStore: RuleStore;
  contextBuilder: ContextBuilder;
}

function createRefusal(
  nodeId: string,
  blockingReason: keyof typeof REFUSAL_BY_REASON,
): ServiceError {
  const [code, userMessage] = REFUSAL_BY_REASON[blockingReason];
  const detail = `Timed write cannot start: nodeId=${nodeId}, reason=${blockingReason}`;
  return new ServiceError(code, detail, { userMessage });
}

function requireNodeTimeZone(node: Node | undefined): string {
  const params = node?.services.flatMap((service) => service.params);
  const param = params?.find(({ type }) => type === PARAM_TYPES.timeZone);
  const timeZone = ruleTimeZoneSchema.safeParse(param?.value).data;
  if (timeZone !== undefined) return timeZone;
  throw new ServiceError('invalid_request', 'body.timeZone: Required, since the node has none');
}

/** Lists the pending reverts of `rule` as `userId` may see them. */
function listRuleReverts(rule: StoredRule, userId: string) {
  const runId = rule.state.run?.id ?? '';
  return listPendingReverts(rule.state).map((pendingRevert) => {
    const { actionIndex, dueAtMs, cause, hasNodeTimer, primaryUserId } = pendingRevert;
    const { type, revert, ...assignment } = pendingRevert.action;
    const isCreator = userId === rule.creatorId;
    const isNamed =
      !rule.isTimedWrite && !rule.isDeleted && (isCreator || userId === primaryUserId);
    const timedWrite: TimedWrite = {
      id: [rule.id, runId, actionIndex].join('.'),
      ...assignment,
      revert: isCreator ? revert : { ...revert, stopCondition: undefined },
      dueAt: formatTime(dueAtMs),
      isReverting: cause !== null,
      hasNodeTimer,
      rule: isNamed ? { id: rule.id, name: rule.name } : null,
    };
    return { timedWrite, runId, actionIndex };
  });
}

/** A timed write is an unlisted rule with one action, which is run once and then removed. */
export class TimedWriteService {
  private readonly repository: RuleRepository;

  constructor(private readonly dependencies: TimedWriteDependencies) {
    this.repository = new RuleRepository(dependencies.database);
  }

  async createTimedWrite(userId: string, request: NewTimedWrite): Promise<TimedWrite> {
    const { clock, ruleStore } = this.dependencies;
    const id = randomUUID();
    const fields = {
      creatorId: userId,
      name: TIMED_WRITE_NAME,
      definition: await this.buildDefinition(userId, request),
      isEnabled: false,
      isTimedWrite: true,
      isDeleted: false,
    };
    const start = { type: 'manualRun', runId: '1', timeMs: clock.getTimeMs() } as const;
    await ruleStore.changeRule(id, () => fields, [start]);
    const rule = await this.repository.findRule(id);
    const [revert] = rule ? listRuleReverts(rule, userId) : [];
    if (revert) return revert.timedWrite;
    // The node has disconnected since the check, and only a rule may wait for it.
    await ruleStore.deleteRule(id);
    throw createRefusal(request.nodeId, 'node_offline');
  }

  async listTimedWrites(userId: string, nodeId?: string): Promise<TimedWrite[]> {
    const { nodeAccessService } = this.dependencies;
    if (nodeId !== undefined) await nodeAccessService.requireGrants({ userId }, [nodeId], 'read');
    const nodeIds = new Set(
      nodeId === undefined ? await nodeAccessService.listReadableNodeIds({ userId }) : [nodeId],
    );
    return (await this.repository.listRunningRules([...nodeIds]))
      .flatMap((rule) => listRuleReverts(rule, userId).map(({ timedWrite }) => timedWrite))
      .filter((timedWrite) => nodeIds.has(timedWrite.nodeId))
      .sort((first, second) => first.dueAt.localeCompare(second.dueAt));
  }

  async endTimedWrite(userId: string, id: string): Promise<void> {
    const { nodeAccessService, ruleStore } = this.dependencies;
    const [ruleId = ''] = id.split('.');
    const rule = await this.repository.findRule(ruleId);
    const revert =
      rule && listRuleReverts(rule, userId).find((entry) => entry.timedWrite.id === id);
    const nodeIds = revert ? [revert.timedWrite.nodeId] : [];
    const grants = await nodeAccessService.listGrants({ userId }, nodeIds, 'control');
    if (!revert || grants.length === 0) {
      throw new ServiceError('forbidden', `Timed write access denied: userId=${userId}, id=${id}`);
    }
    const { runId, actionIndex } = revert;
    await ruleStore.submitInput(ruleId, { type: 'endRevert', runId, actionIndex });
  }

  private async buildDefinition(userId: string, { timeZone, ...write }: NewTimedWrite) {
    const action = { type: 'write', ...write } as const;
    const definition = { timeZone: 'UTC', triggers: [], conditions: [], cooldownSeconds: 0 };
    const { context, views, problems } = await this.dependencies.contextBuilder.inspectDefinition(
      userId,
      { ...definition, actions: [action] },
    );
    requireNoProblems(
      problems.map((problem) => ({ ...problem, field: problem.field.replace('actions.0.', '') })),
    );
    if (write.revert.endTime !== undefined) {
      definition.timeZone = timeZone ?? requireNodeTimeZone(views.get(write.nodeId));
    }
    const actions = [normalizeAction(context, action, '')];
    const blockingReason = findBlockingReason(context, write.nodeId, write.revert);
    if (blockingReason) throw createRefusal(write.nodeId, blockingReason);
    return { ...definition, actions };
  }
}
