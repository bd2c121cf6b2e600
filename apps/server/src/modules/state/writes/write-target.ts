import {
  canPerformNodeAction,
  normalizeParamValue,
  PARAM_TYPES,
  type Assignment,
  type NodeAccess,
  type NodeAction,
  type WriteRequest,
} from '@sdc/contracts';
import { ServiceError } from '../../../platform/errors';
import { getRequiredActions, type NodeConfig, type ParamConfig } from '../../nodes';
import type { WriteConfirmation } from './write-channels';

/** The node that a write addresses, and the access of the user who writes. */
export interface WriteContext {
  config: NodeConfig;
  access: NodeAccess;
  currentTimeMs: number;
}

type ParamAddress = Omit<WriteRequest, 'value'>;

const CHARACTER_NAMES = new Map([
  ['"', 'a quotation mark (")'],
  ['\\', 'a backslash (\\)'],
  ['\n', 'a line break'],
  ['\r', 'a line break'],
  ['\t', 'a tab'],
]);

export function createValueError({ deviceName, param }: ParamAddress, reason: string) {
  const detail = `Write refused: deviceName=${deviceName}, param=${param}, reason=${reason}`;
  return new ServiceError('invalid_param_value', detail, { userMessage: `${param}: ${reason}` });
}

export function requireAction(context: WriteContext, action: NodeAction, deviceName: string): void {
  if (canPerformNodeAction(context.access, action, context.currentTimeMs)) return;
  throw new ServiceError('forbidden', `Write denied: deviceName=${deviceName}, action=${action}`);
}

/** Returns the addressed param if the user may write it. The firmware checks none of this. */
export function requireWritableParam(context: WriteContext, address: ParamAddress) {
  const device = context.config.devices.get(address.deviceName);
  if (device) requireAction(context, getRequiredActions(device).write, device.name);
  const param = device?.params.get(address.param);
  if (!device || !param) throw createValueError(address, "The device doesn't have this setting");
  if (!param.definition.properties.includes('write')) {
    throw createValueError(address, "This value can't be changed");
  }
  return { device, param };
}

/** Firmware that does not unescape strings would receive the escape sequence as text. */
export function requireIntactString(
  { config }: WriteContext,
  address: ParamAddress,
  value: unknown,
): void {
  if (!config.hasRawStrings || typeof value !== 'string') return;
  const character = Array.from(value).find((item) => item < ' ' || CHARACTER_NAMES.has(item));
  if (character === undefined) return;
  const codePoint = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  const name = CHARACTER_NAMES.get(character) ?? `the control character U+${codePoint}`;
  throw createValueError(address, `This device can't receive ${name}`);
}

export function requireValidValue(
  context: WriteContext,
  { definition }: ParamConfig,
  request: WriteRequest,
) {
  const result = normalizeParamValue(definition, request.value);
  if (!result.isValid) throw createValueError(request, result.message);
  requireIntactString(context, request, result.value);
  return result.value;
}

export function buildConfirmation({ key, definition }: ParamConfig): WriteConfirmation {
  // A Wi-Fi reset disconnects the node before it can echo, and an update's URL is never echoed.
  const isAppliedOnDelivery =
    definition.uiType === 'trigger' ||
    definition.type === PARAM_TYPES.wifiReset ||
    definition.type === PARAM_TYPES.updateUrl;
  return { paramKey: key, isAppliedOnDelivery, resultParamKeys: [key] };
}

/** Validates an assignment that is stored for later writes, which may not address a service. */
export function normalizeDeviceAssignment(
  context: WriteContext,
  assignment: Assignment,
): Assignment {
  const { device, param } = requireWritableParam(context, assignment);
  if (device.isService) throw createValueError(assignment, "Choose one of a device's own settings");
  return { ...assignment, value: requireValidValue(context, param, assignment) };
}
