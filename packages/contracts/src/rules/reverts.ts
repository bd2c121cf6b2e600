import type { Device, NodeAccess } from '../api/nodes';
import type { Param, ParamValue } from '../api/params';
import type { RevertProtection } from '../api/rule-runs';
import { getLockValue, getPositionValue } from '../presentation/device-states';
import { scheduleSchema } from './automations';
import { canPerformNodeAction } from './node-access';
import { PARAM_TYPES, SERVICE_TYPES } from './standard-types';

/** Marks the schedules that the server puts on a node to perform a revert. */
export const REVERT_TIMER_ID_PREFIX = '~r';

export function isRevertTimer({ id }: { id: string }): boolean {
  return id.startsWith(REVERT_TIMER_ID_PREFIX);
}

/** Returns the value that locks a lock or closes a garage door. */
function findSecuringValue(device: Device, param: Param): boolean | number | undefined {
  const { kind, roles } = device;
  if (roles.lock === param.name) return getLockValue(device, param, 'locked');
  if (kind === 'garageDoor' && roles.position === param.name) {
    return getPositionValue(device, param, 0);
  }
  // `isInverted` describes only the param of the device's main role.
  const direction = { isInverted: false };
  if (param.type === PARAM_TYPES.lockState) return getLockValue(direction, param, 'locked');
  if (param.type === PARAM_TYPES.garagePosition) return getPositionValue(direction, param, 0);
  return undefined;
}

function findOffValue({ dataType, bounds, validStrs }: Param): ParamValue | undefined {
  if (dataType === 'bool') return false;
  if (dataType !== 'int' && dataType !== 'float')
    return validStrs?.find((text) => /^off$/i.test(text));
  return (bounds?.min ?? 0) === 0 ? 0 : undefined;
}

/** Returns locked, closed or off, or undefined if `param` has no such value. */
export function getSafeRevertValue(device: Device, param: Param): ParamValue | undefined {
  return findSecuringValue(device, param) ?? findOffValue(param);
}

/** If false, a revert of `param` must write the result of `getSafeRevertValue`. */
export function canChooseRevertValue(access: NodeAccess, device: Device, param: Param): boolean {
  return access.role === 'primary' && findSecuringValue(device, param) === undefined;
}

export interface TimerHost {
  access: NodeAccess | null;
  services: { type: string; params: Pick<Param, 'type' | 'value' | 'maxItemCount'>[] }[];
}

/** Only a timer reveals that a node has not set its clock. */
export function isTimerWithoutClock(entry: unknown): boolean {
  const schedule = scheduleSchema.safeParse(entry).data;
  const trigger = schedule?.triggers[0];
  return schedule?.enabled === true && trigger?.rsec !== undefined && trigger.ts === 0;
}

/** Decides whether a node can take `timerCount` timers, which revert without server or network. */
export function getRevertProtection(
  { access, services }: TimerHost,
  currentTimeMs: number,
  timerCount = 1,
): RevertProtection {
  const list = services
    .find(({ type }) => type === SERVICE_TYPES.schedule)
    ?.params.find(({ type }) => type === PARAM_TYPES.schedules);
  if (list === undefined) return 'no_schedule_service';
  if (!canPerformNodeAction(access, 'schedule', currentTimeMs)) return 'schedule_denied';
  const entries = Array.isArray(list.value) ? list.value : [];
  if (entries.some(isTimerWithoutClock)) return 'no_clock';
  return entries.length + timerCount > (list.maxItemCount ?? Infinity)
    ? 'no_free_entry'
    : 'protected';
}
