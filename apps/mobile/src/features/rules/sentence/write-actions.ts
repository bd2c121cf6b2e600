import {
  areParamValuesEqual,
  canChooseRevertValue,
  getSafeRevertValue,
  type ParamValue,
  type Revert,
  type WriteAction,
} from '@sdc/contracts';
import { t } from '../../../i18n';
import { captureSetting } from '../../action-editor';
import { canWriteUnlock } from '../../controls';
import { findDeviceParam, getTarget, listNamedValues, type DeviceParam } from './device-params';
import type { Choice } from './phrase';
import type { RuleContext } from './rule-context';

export const DEFAULT_TIMEOUT_SECONDS = 20 * 60;
export const DEFAULT_END_TIME = '23:00';

export function canEditRevertValue({ device, param }: DeviceParam, context: RuleContext): boolean {
  const node = context.nodesById.get(device.nodeId);
  return node !== undefined && canChooseRevertValue(node.access, device, param);
}

/** Returns an allowed value that undoes `action`, preferring that of its current revert. */
export function findRevertValue(action: WriteAction, context: RuleContext): ParamValue | undefined {
  const target = findDeviceParam(action, context);
  if (target === undefined || target.param.uiType === 'trigger') return undefined;
  const { device, param } = target;
  const safeValue = getSafeRevertValue(device, param);
  const otherValues = listNamedValues(target) ?? [param.value, param.bounds?.min];
  const values = canEditRevertValue(target, context)
    ? [action.revert?.value, safeValue, ...otherValues]
    : [safeValue];
  return values.find(
    (value) => value !== undefined && value !== null && !areParamValuesEqual(value, action.value),
  );
}

/** Gives `action` a revert with `timing`, or none if no allowed value would undo it. */
export function applyRevertTiming(
  action: WriteAction,
  timing: Omit<Revert, 'value'> | undefined,
  context: RuleContext,
): WriteAction {
  const value = findRevertValue(action, context);
  return { ...action, revert: timing && value !== undefined ? { ...timing, value } : undefined };
}

/** A switch starts at On. A door opens only if the user chooses so. */
export function createWriteAction(target: DeviceParam): WriteAction {
  const { device, param } = target;
  const isGarageDoor = device.kind === 'garageDoor' && device.roles.position === param.name;
  const isSwitch = param.dataType === 'bool' && !canWriteUnlock(device, param, true);
  const value = isGarageDoor
    ? getSafeRevertValue(device, param)
    : isSwitch || captureSetting(device, param).value;
  return { type: 'write', ...getTarget(target), value: value ?? null };
}

/** Lists the changes to the kind of an action's revert. */
export function listRevertCommands(action: WriteAction): Choice<WriteAction>[] {
  if (action.revert === undefined) return [];
  const { timeoutSeconds, endTime, ...rest } = action.revert;
  const buildCommand = (label: string, revert?: Revert) => ({
    label,
    result: { ...action, revert },
  });
  const commands = t('rules.sentence.commands', { returnObjects: true });
  return [
    endTime === undefined
      ? buildCommand(commands.endAtTime, { ...rest, endTime: DEFAULT_END_TIME })
      : buildCommand(commands.endAfterDuration, {
          ...rest,
          timeoutSeconds: DEFAULT_TIMEOUT_SECONDS,
        }),
    ...(rest.stopCondition
      ? [buildCommand(commands.removeStop, { value: rest.value, timeoutSeconds, endTime })]
      : []),
    buildCommand(commands.removeRevert),
  ];
}
