import { MAX_WRITE_GROUP_SIZE, type Assignment, type RuleAction } from '@sdc/contracts';
import { checkDueTime, MAX_LATENESS_MS, setProgress, type Evaluation } from './evaluation';
import { isUnfinished, type ActiveRun, type NodeWrite, type StartedAction } from './rule-state';
import { hasAccess, normalizeAssignment } from './rule-context';
import { includesTarget } from './writes';

/** Bounds the state of a run, which copies the assignments of its scenes. */
const MAX_UNFINISHED_ASSIGNMENT_COUNT = 2 * MAX_WRITE_GROUP_SIZE;

function countUnfinishedAssignments({ writes }: ActiveRun): number {
  return writes.filter(isUnfinished).reduce((sum, { assignments }) => sum + assignments.length, 0);
}

/** A write that is still held back must not follow a later one to the same param. */
function supersedeWrites(evaluation: Evaluation, run: ActiveRun, assignments: Assignment[]): void {
  for (const write of run.writes) {
    if (write.status !== 'waiting' || write.reason === null) continue;
    const remaining = write.assignments.filter((entry) => !includesTarget(assignments, entry));
    if (remaining.length > 0) write.assignments = remaining;
    else setProgress(evaluation, write, 'skipped', 'superseded');
  }
}

/** Adds one write per node, and another for the assignments that its config refuses. */
function addNodeWrites(evaluation: Evaluation, run: ActiveRun, assignments: Assignment[]): void {
  const { context } = evaluation;
  const writesByKey = new Map<string, NodeWrite>();
  for (const assignment of assignments) {
    const { nodeId } = assignment;
    const normalizedAssignment = normalizeAssignment(context, assignment);
    const key = `${nodeId}/${normalizedAssignment ? 'valid' : 'invalid'}`;
    const write = writesByKey.get(key) ?? {
      nodeId,
      actionIndex: run.actions.length,
      assignments: [],
      dueAtMs: run.nextActionAtMs,
      attemptCount: 0,
      status: 'waiting',
      reason: null,
      updatedAtMs: context.timeMs,
    };
    write.assignments.push(normalizedAssignment ?? assignment);
    writesByKey.set(key, write);
  }
  supersedeWrites(evaluation, run, assignments);
  run.writes.push(...writesByKey.values());
}

function findTriggerNodeId({ context }: Evaluation, { checks: [step] }: ActiveRun): string | null {
  const trigger = step?.type === 'trigger' ? step.trigger : null;
  const hasReadableNode =
    trigger && 'nodeId' in trigger && hasAccess(context, trigger.nodeId, 'read');
  return hasReadableNode ? trigger.nodeId : null;
}

function startAction(evaluation: Evaluation, run: ActiveRun, action: RuleAction): StartedAction {
  const { context, effects } = evaluation;
  const started: StartedAction = {
    action,
    status: 'succeeded',
    reason: null,
    updatedAtMs: context.timeMs,
  };
  if (action.type === 'notify') {
    const nodeId = findTriggerNodeId(evaluation, run);
    effects.notices.push({ type: 'message', message: action.message, nodeId });
  } else if (action.type === 'delay') {
    // A delay keeps its length if the writes before it are sent. Otherwise the run stays late.
    const isLate = context.timeMs - run.nextActionAtMs > MAX_LATENESS_MS;
    if (!isLate) run.nextActionAtMs = context.timeMs;
    run.nextActionAtMs += action.durationSeconds * 1000;
    return { ...started, status: 'running', dueAtMs: run.nextActionAtMs };
  } else {
    const assignments = action.type === 'write' ? [action] : context.scenesById.get(action.sceneId);
    if (assignments === undefined) return { ...started, status: 'failed', reason: 'scene_missing' };
    const [target] = assignments;
    const assignmentCount = countUnfinishedAssignments(run) + assignments.length;
    if (action.type === 'scene' && target && assignmentCount > MAX_UNFINISHED_ASSIGNMENT_COUNT) {
      effects.notices.push({ type: 'writeFailure', target, reason: 'too_many_writes' });
      return { ...started, status: 'failed', reason: 'too_many_writes' };
    }
    addNodeWrites(evaluation, run, assignments);
  }
  return started;
}

/** Starts the actions of `run` in order, up to a delay that has not passed. */
export function startDueActions(evaluation: Evaluation, run: ActiveRun): void {
  while (!run.isAborted) {
    const previous = run.actions.at(-1);
    if (previous?.status === 'running') {
      if (!checkDueTime(evaluation, run.nextActionAtMs)) return;
      setProgress(evaluation, previous, 'succeeded');
    }
    const action = evaluation.rule.definition.actions[run.actions.length];
    if (action === undefined) return;
    run.actions.push(startAction(evaluation, run, action));
  }
}
