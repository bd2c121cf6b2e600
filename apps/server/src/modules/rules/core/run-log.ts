import type { RuleReason, RuleRun, RuleStep } from '@sdc/contracts';
import {
  isUnfinished,
  type ActiveRun,
  type NodeWrite,
  type Progress,
  type StartedAction,
} from './rule-state';
import { getNode, hasAccess, type RuleContext } from './rule-context';

/** A step that is skipped for one of these reasons is not a failure. */
const INTENDED_REASONS = new Set<RuleReason | null>(['rule_changed', 'stop_condition_met']);

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function isUnsuccessful({ status, reason }: Pick<Progress, 'status' | 'reason'>): boolean {
  return (status === 'failed' || status === 'skipped') && reason !== 'superseded';
}

function describeProgress({ status, reason, updatedAtMs }: Progress) {
  return { status, reason, updatedAt: formatTime(updatedAtMs) };
}

function describeWrite(context: RuleContext, write: NodeWrite) {
  const { nodeId, reason } = write;
  const { isOnline, presenceChangedAtMs } = getNode(context, nodeId);
  const isOffline = reason === 'node_offline' && !isOnline && hasAccess(context, nodeId, 'read');
  return {
    ...describeProgress(write),
    ...(reason && { nodeId }),
    ...(isOffline && { offlineSince: formatTime(presenceChangedAtMs) }),
  };
}

/** A scene's step shows the write that is least complete. */
function describeAction(
  context: RuleContext,
  started: StartedAction,
  writes: NodeWrite[],
): RuleStep {
  const { action, dueAtMs } = started;
  const write = writes.find(isUnfinished) ?? writes.find(isUnsuccessful) ?? writes.at(-1);
  return {
    type: 'action',
    action,
    ...(write ? describeWrite(context, write) : describeProgress(started)),
    ...(dueAtMs !== undefined && { dueAt: formatTime(dueAtMs) }),
  };
}

export function describeRun(context: RuleContext, run: ActiveRun): RuleRun {
  const steps: RuleStep[] = [
    ...run.checks,
    ...run.actions.map((started, index) => {
      const writes = run.writes.filter(({ actionIndex }) => actionIndex === index);
      return describeAction(context, started, writes);
    }),
    ...run.reverts.map(({ action, cause, hasNodeTimer, dueAtMs, ...progress }): RuleStep => {
      const dueAt = formatTime(dueAtMs);
      return { type: 'revert', action, cause, hasNodeTimer, dueAt, ...describeProgress(progress) };
    }),
  ];
  const fields = { id: run.id, isWaiting: false, startedAt: formatTime(run.startedAtMs), steps };
  if (steps.some(isUnfinished)) {
    const reason = steps.find((step) => isUnfinished(step) && step.reason)?.reason ?? null;
    return { ...fields, status: 'running', reason, endedAt: null };
  }
  const endedAt = formatTime(context.timeMs);
  const unsuccessfulSteps = steps.filter(isUnsuccessful);
  const failure = unsuccessfulSteps.find(({ reason }) => !INTENDED_REASONS.has(reason));
  if (failure) return { ...fields, status: 'failed', reason: failure.reason, endedAt };
  const reason = unsuccessfulSteps[0]?.reason ?? null;
  return { ...fields, status: reason ? 'skipped' : 'succeeded', reason, endedAt };
}
