import {
  DEVICE_KINDS,
  findTargetParam,
  getBinaryValue,
  getLockDirection,
  getLockValue,
  getPositionValue,
  listOperators,
  type Comparison,
  type Device,
  type Param,
  type ParamValue,
  type Target,
} from '@sdc/contracts';
import { t } from '../../../i18n';
import { isNodeActionAllowed } from '../../../services';
import { getValueWording, hasState, listReadOnlyParams, listWritableParams } from '../../controls';
import type { RuleContext } from './rule-context';

type NodeSource = Pick<RuleContext, 'nodesById'>;

export interface DeviceParam {
  device: Device;
  param: Param;
}

export function getTarget({ device, param }: DeviceParam): Target {
  return { nodeId: device.nodeId, deviceName: device.name, param: param.name };
}

export function findDeviceParam(target: Target, { nodesById }: NodeSource) {
  const { device, param } = findTargetParam(nodesById.get(target.nodeId), target);
  return device && param && { device, param };
}

/** Lists the params that a comparison can read. */
export function listSources({ nodesById }: NodeSource): DeviceParam[] {
  return [...nodesById.values()]
    .flatMap(({ devices }) => devices)
    .flatMap((device) =>
      [...listReadOnlyParams(device), ...listWritableParams(device)]
        .filter((param) => hasState(param) && listOperators(param.dataType).length > 0)
        .map((param) => ({ device, param })),
    );
}

/** Lists the params that the user may write. */
export function listTargets({ nodesById }: NodeSource): DeviceParam[] {
  return [...nodesById.values()]
    .flatMap((node) => (isNodeActionAllowed(node, 'control') ? node.devices : []))
    .flatMap((device) => listWritableParams(device).map((param) => ({ device, param })));
}

/** Keeps abbreviations such as "CO2". */
function decapitalizeLabel(label: string): string {
  return label.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
}

/** Returns "Porch light" for a device's own state, and "Water tank level" for another param. */
export function getDeviceParamName({ device, param }: DeviceParam): string {
  const { mainRole = 'power' } = DEVICE_KINDS[device.kind];
  const isImplied =
    ['power', 'lock', 'position', 'state'].includes(mainRole) ||
    device.displayName.toLowerCase().includes(param.label.toLowerCase());
  if (isImplied && device.roles[mainRole] === param.name) return device.displayName;
  const names = { device: device.displayName, param: decapitalizeLabel(param.label) };
  return t('rules.sentence.target', names);
}

export function getTargetName(target: Target, context: NodeSource): string {
  const deviceParam = findDeviceParam(target, context);
  if (deviceParam) return getDeviceParamName(deviceParam);
  const names = { device: target.deviceName, param: decapitalizeLabel(target.param) };
  return t('rules.sentence.target', names);
}

/** Words `value` for the middle of a sentence: "on", "unlocked" or "20%". */
export function describeValue(target: Target, value: ParamValue, context: RuleContext): string {
  const deviceParam = findDeviceParam(target, context);
  if (deviceParam === undefined) {
    if (typeof value !== 'boolean') return JSON.stringify(value);
    return t(value ? 'controls.on' : 'controls.off').toLowerCase();
  }
  const { device, param } = deviceParam;
  const text = context.formatValue(param, value, device);
  const isWord = typeof value === 'boolean' || getValueWording(device, param, value) !== undefined;
  return isWord ? text.toLowerCase() : text;
}

/** Returns the values that have names, or undefined for a number or text that is typed. */
export function listNamedValues({ device, param }: DeviceParam): Comparison['value'][] | undefined {
  const lockDirection = getLockDirection(device, param);
  if (lockDirection) {
    const states = ['locked', 'unlocked'] as const;
    return states.map((state) => getLockValue(lockDirection, param, state));
  }
  if (device.roles.position === param.name) {
    return [100, 0].map((openPercent) => getPositionValue(device, param, openPercent));
  }
  if (device.roles.state === param.name) {
    return [true, false].map((isActive) => getBinaryValue(device, param, isActive));
  }
  return param.dataType === 'bool' ? [true, false] : (param.validStrs ?? undefined);
}
