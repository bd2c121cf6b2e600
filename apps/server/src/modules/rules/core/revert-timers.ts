import {
  getRevertProtection,
  getTargetKey,
  isJsonObject,
  isTimerWithoutClock,
  nestParamValues,
  PARAM_TYPES,
  REVERT_TIMER_ID_PREFIX,
  SERVICE_TYPES,
  type Assignment,
  type ParamValue,
  type RevertProtection,
  type ScheduleOperation,
} from '@sdc/contracts';
import { addWrite, type Evaluation } from './evaluation';
import type { PendingRevert } from './rule-state';
import { getNode, type RuleContext } from './rule-context';

/** Lets the server's revert arrive first, so that the activity entry names the rule. */
const TIMER_MARGIN_SECONDS = 2;
const TIMER_NAME = 'Safety timer';

function findScheduleList(context: RuleContext, nodeId: string) {
  const { config, readingsByKey } = getNode(context, nodeId);
  const service = [...config.devices.values()].find(({ type }) => type === SERVICE_TYPES.schedule);
  const params = [...(service?.params.values() ?? [])];
  const param = params.find(({ definition }) => definition.type === PARAM_TYPES.schedules);
  if (!service || !param) return undefined;
  const value = readingsByKey[param.key]?.value;
  return {
    target: { nodeId, deviceName: service.name, param: param.definition.name },
    param: { ...param.definition, value: Array.isArray(value) ? value : [] },
  };
}

export function checkProtection(
  context: RuleContext,
  nodeId: string,
  timerCount = 1,
): RevertProtection {
  const list = findScheduleList(context, nodeId);
  const services = list ? [{ type: SERVICE_TYPES.schedule, params: [list.param] }] : [];
  const { access } = getNode(context, nodeId);
  return getRevertProtection({ access, services }, context.timeMs, timerCount);
}

export function isTimerRunning(context: RuleContext, { action, timerId }: PendingRevert): boolean {
  const entries = findScheduleList(context, action.nodeId)?.param.value ?? [];
  const timer = entries.find((entry) => isJsonObject(entry) && entry.id === timerId);
  return timerId !== undefined && timer !== undefined && !isTimerWithoutClock(timer);
}

/** A message holds one value per param, so all operations for a node share one write. */
function addOperations(evaluation: Evaluation, nodeId: string, operations: ScheduleOperation[]) {
  const target = findScheduleList(evaluation.context, nodeId)?.target;
  if (target === undefined) return undefined;
  const value = operations as ParamValue[];
  const targetKey = getTargetKey(target);
  const write = evaluation.effects.writes.find((entry) => getTargetKey(entry) === targetKey);
  if (!Array.isArray(write?.value)) {
    return addWrite(evaluation, { ...target, value, isActivity: false });
  }
  write.value.push(...value);
  return write.id;
}

/** Adds a timer that performs `assignment`, or replaces that of an earlier attempt. */
export function addTimer(evaluation: Evaluation, revert: PendingRevert, assignment: Assignment) {
  const { context, state } = evaluation;
  const { nodeId } = assignment;
  const operations: ScheduleOperation[] = [];
  if (revert.timerId === undefined) {
    const unreportedTimers = state.run?.reverts.filter(
      ({ action, timerId, hasNodeTimer, cause }) =>
        action.nodeId === nodeId && timerId !== undefined && !hasNodeTimer && cause === null,
    );
    if (checkProtection(context, nodeId, (unreportedTimers?.length ?? 0) + 1) !== 'protected')
      return;
    revert.timerId = REVERT_TIMER_ID_PREFIX + context.createId().slice(-6);
  } else {
    // An edit would leave a timer that has run disabled.
    operations.push({ id: revert.timerId, operation: 'remove' });
  }
  const rsec = Math.ceil((revert.dueAtMs - context.timeMs) / 1000) + TIMER_MARGIN_SECONDS;
  operations.push({
    id: revert.timerId,
    operation: 'add',
    name: TIMER_NAME,
    triggers: [{ rsec }],
    action: nestParamValues([assignment]),
  });
  addOperations(evaluation, nodeId, operations);
}

/** Returns the id of the write, or undefined if there is no timer. */
export function removeTimer(evaluation: Evaluation, { action, timerId }: PendingRevert) {
  if (timerId === undefined) return undefined;
  return addOperations(evaluation, action.nodeId, [{ id: timerId, operation: 'remove' }]);
}
