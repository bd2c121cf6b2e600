import type { Platform } from '../../../platform/platform';
import { userEventChannel, type UserEvent } from '../../notifications';
import { listPendingReverts, type RuleState } from '../core/rule-state';
import { buildRuleView } from '../rule-views';
import { RuleRepository } from '../rules.repository';
import { rulesChangedChannel } from './rule-index';
import { isRuleFinished, type EvaluationResult } from './rule-states.repository';

/** Returns the nodes whose list of timed writes differs between the two states. */
function listChangedNodeIds(...states: [RuleState, RuleState]): string[] {
  const [before, after] = states.map((state) =>
    listPendingReverts(state)
      .map(({ dueAtMs, cause, hasNodeTimer }) => [state.run?.id, dueAtMs, cause, hasNodeTimer])
      .join(),
  );
  if (before === after) return [];
  return states.flatMap(listPendingReverts).map(({ action }) => action.nodeId);
}

/** Tells open apps what an evaluation has changed. */
export class RuleAnnouncer {
  constructor(private readonly dependencies: Pick<Platform, 'clock' | 'database' | 'eventBus'>) {}

  async announceResults(results: EvaluationResult[]): Promise<void> {
    const { clock, database, eventBus } = this.dependencies;
    for (const result of results) this.announceRule(result);
    const removedIds = results.filter(isRuleFinished).map(({ snapshot }) => snapshot.id);
    if (removedIds.length > 0) eventBus.publishMessage(rulesChangedChannel, { removedIds });

    const nodeIds = results.flatMap(({ snapshot, state }) =>
      listChangedNodeIds(snapshot.state, state),
    );
    if (nodeIds.length === 0) return;
    const readers = await new RuleRepository(database).listReaders(nodeIds, clock.getDate());
    for (const { userId, nodeId } of readers) {
      this.publishEvent(userId, { type: 'timedWrites.changed', nodeId });
    }
  }

  private announceRule({ snapshot, state, effects }: EvaluationResult): void {
    const { id, creatorId, isDeleted, isTimedWrite, version, stateVersion } = snapshot;
    const isEdited = snapshot.state.ruleVersion !== version;
    if (isTimedWrite) return;
    if (isDeleted) {
      if (isEdited) this.publishEvent(creatorId, { type: 'rule.removed', ruleId: id });
      return;
    }
    const hasSameProblems =
      JSON.stringify(snapshot.state.problems) === JSON.stringify(state.problems);
    if (!isEdited && hasSameProblems && effects.runsById.size === 0) return;
    const rule = buildRuleView({
      ...snapshot,
      ...(state.isLoopDetected && snapshot.isEnabled && { isEnabled: false, version: version + 1 }),
      state,
      stateVersion: stateVersion + 1,
    });
    this.publishEvent(creatorId, { type: 'rule.updated', rule });
  }

  private publishEvent(userId: string, event: UserEvent): void {
    this.dependencies.eventBus.publishMessage(userEventChannel, { userIds: [userId], event });
  }
}
