import type { ActorSource } from '@sdc/contracts';
import type { NotificationContent } from '../../notifications';
import { buildConfirmation, type RequestedWrite } from '../../state';
import { evaluateRule } from '../core/evaluate-rule';
import type { RuleWrite } from '../core/evaluation';
import { findParam, getNode, type RuleContext } from '../core/rule-context';
import { formatTime } from '../core/run-log';
import type { PublishBudget } from './publish-budget';
import { buildNotifications } from './rule-notifications';
import type { EvaluationResult } from './rule-states.repository';
import type { RuleSnapshot } from './snapshots.repository';
import { listProblems, type NodeViews, type ContextBuilder } from './context-builder';

export interface RuleResult extends EvaluationResult {
  notifications: NotificationContent[];
}

function buildRequestedWrite(
  { id, name, creatorId: userId, isTimedWrite }: RuleSnapshot,
  context: RuleContext,
  { isActivity, ...write }: RuleWrite,
): RequestedWrite {
  const { ownershipId, processId } = getNode(context, write.nodeId);
  const param = findParam(context, write);
  if (param === undefined || processId === null) {
    throw new Error(`Write has no online target: nodeId=${write.nodeId}, param=${write.param}`);
  }
  const source: ActorSource = { type: isTimedWrite ? 'timedWrite' : 'rule', id, name };
  const createdAt = formatTime(context.timeMs);
  return {
    processId,
    ownershipId,
    source,
    write: { ...write, userId, createdAt, status: 'pending', isDelivered: false },
    confirmation: buildConfirmation(param),
    activityValue: isActivity ? undefined : [],
  };
}

/** Runs the core on the snapshots of one batch, and translates its effects. It stores nothing. */
export class RuleEvaluator {
  private readonly viewsByUserId = new Map<string, NodeViews>();

  constructor(
    private readonly snapshots: RuleSnapshot[],
    private readonly dependencies: { publishBudget: PublishBudget; contextBuilder: ContextBuilder },
  ) {}

  async evaluateSnapshot(snapshot: RuleSnapshot): Promise<RuleResult> {
    const { publishBudget, contextBuilder } = this.dependencies;
    const { creatorId, definition } = snapshot;
    const inputs = snapshot.inputs.map(([, input]) => input);
    const context = await contextBuilder.buildContext(snapshot);
    let { problems } = snapshot.state;
    if (problems.length > 0 || inputs.some(({ type }) => type === 'change')) {
      problems = listProblems(definition, context, await this.getViews(creatorId));
    }
    const request = { rule: snapshot, state: snapshot.state, context, inputs, problems };
    const { state, effects } = evaluateRule(request);
    const requestedWrites = effects.writes.map((write) =>
      buildRequestedWrite(snapshot, context, write),
    );
    // The later rules of this batch are evaluated before these writes are dispatched.
    publishBudget.recordWrites(requestedWrites);

    const notices = snapshot.hasCreator ? effects.notices : [];
    const hasTargets = notices.some((notice) => 'target' in notice);
    const views: NodeViews = hasTargets ? await this.getViews(creatorId) : new Map();
    return {
      snapshot,
      state,
      effects,
      requestedWrites,
      notifications: buildNotifications(snapshot, notices, views),
    };
  }

  private async getViews(userId: string): Promise<NodeViews> {
    const nodeIds = this.snapshots
      .filter(({ creatorId }) => creatorId === userId)
      .flatMap(({ nodes }) => nodes.map(({ nodeId }) => nodeId));
    const views =
      this.viewsByUserId.get(userId) ??
      (await this.dependencies.contextBuilder.loadViews(userId, nodeIds));
    this.viewsByUserId.set(userId, views);
    return views;
  }
}
