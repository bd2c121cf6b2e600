import type { ParamDefinition } from '../api/params';
import type { DevicePresentation, ParamRole } from '../api/presentation';
import { PARAM_TYPES } from '../rules/standard-types';
import { DEVICE_KINDS, listKindRoles } from './device-kinds';
import { splitWords } from './quantities';

/** Unlocked, locked, jammed and unknown. */
const MAX_LOCK_STATE = 3;

interface RoleDefinition {
  canPlay: (param: ParamDefinition) => boolean;
  types?: readonly (string | null)[];
  namePattern?: RegExp;
}

export function isNumericParam({ dataType }: Pick<ParamDefinition, 'dataType'>): boolean {
  return dataType === 'int' || dataType === 'float';
}

function isReadable({ properties, uiType }: ParamDefinition): boolean {
  return properties.includes('read') && uiType !== 'trigger';
}

function isSetting(param: ParamDefinition): boolean {
  return isReadable(param) && param.properties.includes('write');
}

function isNumericSetting(param: ParamDefinition): boolean {
  return isSetting(param) && isNumericParam(param);
}

function isNumericReading(param: ParamDefinition): boolean {
  return isReadable(param) && isNumericParam(param);
}

/** "Off" and "Close" write false or 0, which would unlock a lock's state. */
function isNonLockSetting(param: ParamDefinition): boolean {
  return isSetting(param) && param.type !== PARAM_TYPES.lockState;
}

const STATE_TYPES: (string | null)[] = [
  PARAM_TYPES.contactState,
  PARAM_TYPES.motionState,
  PARAM_TYPES.bellPressed,
];

const ROLES: Record<ParamRole, RoleDefinition> = {
  power: {
    canPlay: (param) => isNonLockSetting(param) && param.dataType === 'bool',
    types: [PARAM_TYPES.power],
    namePattern: /^(power|pump)$/,
  },
  brightness: {
    canPlay: isNumericSetting,
    types: [PARAM_TYPES.brightness],
    namePattern: /^brightness$/,
  },
  speed: { canPlay: isNumericSetting, types: [PARAM_TYPES.speed], namePattern: /^(fan )?speed$/ },
  lock: {
    canPlay: (param) => {
      const { min = 0, max = 1 } = param.bounds ?? {};
      const isStateCode = param.dataType === 'int' && min === 0 && max <= MAX_LOCK_STATE;
      return isSetting(param) && (param.dataType === 'bool' || isStateCode);
    },
    types: [PARAM_TYPES.lockState],
    namePattern: /^(un)?lock(ed| ?state)?$/,
  },
  position: {
    canPlay: (param) =>
      isNonLockSetting(param) && (param.dataType === 'bool' || isNumericParam(param)),
    types: [PARAM_TYPES.blindsPosition, PARAM_TYPES.garagePosition],
    namePattern: /^((blinds?|garage|door) )?position$/,
  },
  state: {
    canPlay: (param) => {
      const isFlag =
        STATE_TYPES.includes(param.type) || (param.bounds?.min === 0 && param.bounds.max === 1);
      return (
        isReadable(param) && (param.dataType === 'bool' || (param.dataType === 'int' && isFlag))
      );
    },
    types: STATE_TYPES,
  },
  targetTemperature: {
    canPlay: isNumericSetting,
    types: [PARAM_TYPES.targetTemperature],
    namePattern: /^(target|set ?point|set)( temp(erature)?)?$/,
  },
  currentTemperature: {
    canPlay: isNumericReading,
    types: [PARAM_TYPES.temperature],
    namePattern: /^((current|room) )?temp(erature)?$/,
  },
  mode: {
    canPlay: (param) => isSetting(param) && param.validStrs !== null,
    // Espressif's book misprints the type, and firmware copies it.
    types: [PARAM_TYPES.airConditionerMode, 'esp.paran.ac-mode'],
    namePattern: /^(ac )?mode$/,
  },
  reading: {
    canPlay: (param) =>
      isNumericReading(param) || (isReadable(param) && param.dataType === 'string'),
    namePattern: /^(active )?power( draw)?( k?w)?$/,
  },
  level: { canPlay: isNumericReading, namePattern: /^((water|tank|fill) )?level\b/ },
  counter: { canPlay: isNumericReading },
};

/** Whether the data type and properties of `param` suit `role`. */
export function canPlayRole(param: ParamDefinition, role: ParamRole): boolean {
  return param.type !== PARAM_TYPES.name && param.uiType !== 'hidden' && ROLES[role].canPlay(param);
}

/** Returns the params that can play `role` and play none of the kind's earlier roles. */
export function listRoleCandidates<Item extends ParamDefinition & { isHidden: boolean }>(
  { kind, roles, params }: Pick<DevicePresentation, 'kind' | 'roles'> & { params: readonly Item[] },
  role: ParamRole,
): Item[] {
  const kindRoles = listKindRoles(kind);
  // A meter's only value may be both its reading and its counter.
  const earlierRoles = role === 'counter' ? [] : kindRoles.slice(0, kindRoles.indexOf(role));
  // Hiding the param of a lock must not turn the lock into a plain switch.
  const canBeHidden = role === DEVICE_KINDS[kind].mainRole && role !== 'reading';
  return params.filter(
    (param) =>
      canPlayRole(param, role) &&
      (canBeHidden || !param.isHidden) &&
      earlierRoles.every((earlierRole) => roles[earlierRole] !== param.name),
  );
}

/** Returns the one of `params` that declares `role` by its type, or else by its name. */
export function findDeclaredParam<Item extends ParamDefinition>(
  params: Item[],
  role: ParamRole,
): Item | undefined {
  const { types, namePattern } = ROLES[role];
  return (
    params.find(({ type }) => types?.includes(type)) ??
    params.find(({ name }) => namePattern?.test(splitWords(name).join(' ')))
  );
}

/** Returns the param that plays `role` on a presented device. */
export function findRoleParam<Item extends { name: string }>(
  { roles, params }: Pick<DevicePresentation, 'roles'> & { params: readonly Item[] },
  role: ParamRole,
): Item | undefined {
  return params.find(({ name }) => name === roles[role]);
}
