import type { ParamDefinition } from '../api/params';
import {
  deviceKindSchema,
  type DeviceKind,
  type DeviceOverrides,
  type DevicePresentation,
  type ParamPresentation,
  type ParamRole,
} from '../api/presentation';
import { PARAM_TYPES } from '../rules/standard-types';
import { inferMeasurement, type DeviceDefinition } from './default-units';
import { findStateIcon, findTypeIcon, type DeviceIcon } from './device-icons';
import { DEVICE_KINDS, listKindRoles } from './device-kinds';
import { canPlayRole, findDeclaredParam, listRoleCandidates } from './param-roles';
import { presentParam } from './present-param';
import { splitWords } from './quantities';
import { isTemperatureUnit } from './value-format';

type PresentedParam = ParamDefinition & ParamPresentation;
type Definition = DeviceDefinition<PresentedParam>;
type Roles = DevicePresentation['roles'];

const DOOR_KINDS: DeviceKind[] = ['lock', 'garageDoor'];
const DOOR_PARAM_TYPES: (string | null)[] = [PARAM_TYPES.lockState, PARAM_TYPES.garagePosition];

function getTypeName({ type }: Definition): string {
  return type
    .slice(type.lastIndexOf('.') + 1)
    .toLowerCase()
    .replaceAll('_', '-');
}

/** Whether the owner or the firmware declares a lock or a garage door, whichever kind is shown. */
export function canOpenDoor(device: Definition & Pick<DevicePresentation, 'kind'>): boolean {
  const typeName = getTypeName(device);
  return (
    DOOR_KINDS.some(
      (kind) => kind === device.kind || DEVICE_KINDS[kind].typePattern?.test(typeName),
    ) ||
    device.params.some(
      ({ type, properties }) => DOOR_PARAM_TYPES.includes(type) && properties.includes('write'),
    )
  );
}

/** Returns the kinds that the device's type or, if that says little, its name suggests. */
function listDefaultKinds(device: Definition): DeviceKind[] {
  const typeName = getTypeName(device);
  const typeKinds = deviceKindSchema.options.filter((kind) =>
    DEVICE_KINDS[kind].typePattern?.test(typeName),
  );
  const leadingParam = findLeadingParam(device);
  // Under any other kind, the tile would unlock such a device with one tap.
  if (leadingParam?.type === PARAM_TYPES.lockState && canPlayRole(leadingParam, 'lock'))
    return typeKinds.includes('garageDoor') ? ['garageDoor', 'lock'] : ['lock'];
  if (typeKinds.length > 0 && !typeKinds.includes('sensor')) return typeKinds;
  if (findStateIcon(leadingParam)) return ['binarySensor'];
  const names = [device.displayName, device.name].map((name) => splitWords(name).join(' ')).join();
  return deviceKindSchema.options.filter(
    (kind) => typeKinds.includes(kind) || DEVICE_KINDS[kind].namePattern?.test(names),
  );
}

/** Returns the param that the firmware puts first: its primary one, or else its only one. */
function findLeadingParam({
  params,
  declaredPrimaryParam,
}: Definition): PresentedParam | undefined {
  const valueParams = params.filter(({ type }) => type !== PARAM_TYPES.name);
  return valueParams.length === 1
    ? valueParams[0]
    : valueParams.find(({ name }) => name === declaredPrimaryParam);
}

function findDefaultParam(
  role: ParamRole,
  candidates: PresentedParam[],
  leadingParam: PresentedParam | undefined,
) {
  const declaredParam = findDeclaredParam(candidates, role);
  switch (role) {
    case 'counter':
      return candidates.find(({ isCounter }) => isCounter);
    case 'reading':
      return leadingParam ?? declaredParam ?? candidates.find(({ uiType }) => uiType === 'label');
    case 'targetTemperature':
      return declaredParam ?? candidates.find(({ unit }) => isTemperatureUnit(unit));
    case 'level':
      return declaredParam ?? (isTemperatureUnit(leadingParam?.unit) ? undefined : leadingParam);
    default:
      return declaredParam ?? leadingParam;
  }
}

/** Returns null if the device does not fit `kind`. */
function assignRoles(
  device: Definition,
  kind: DeviceKind,
  overrides: DeviceOverrides,
): Roles | null {
  const roles: Roles = {};
  const leadingParam = findLeadingParam(device);
  for (const role of listKindRoles(kind)) {
    const isMainRole = role === DEVICE_KINDS[kind].mainRole;
    const chosenName = overrides.roles?.[role];
    if (chosenName === null && !isMainRole) continue;
    const candidates = listRoleCandidates({ kind, roles, params: device.params }, role);
    const defaultParam =
      findDefaultParam(
        role,
        candidates,
        candidates.find((param) => isMainRole && param === leadingParam),
      ) ?? (isMainRole && kind === overrides.kind ? candidates[0] : undefined);
    // If a reflash removed the chosen param, another one must not operate the door in its place.
    const param =
      typeof chosenName === 'string'
        ? candidates.find(({ name }) => name === chosenName)
        : defaultParam;
    if (param) roles[role] = param.name;
    else if (isMainRole) return null;
  }
  return roles;
}

function chooseKind(
  device: Definition,
  overrides: DeviceOverrides,
): { kind: DeviceKind; roles: Roles } {
  for (const kind of overrides.kind ? [overrides.kind] : listDefaultKinds(device)) {
    const roles = assignRoles(device, kind, overrides);
    if (roles) return { kind, roles };
  }
  return { kind: 'other', roles: assignRoles(device, 'other', overrides) ?? {} };
}

function getDefaultIcon(
  device: Definition,
  kind: DeviceKind,
  mainParam: PresentedParam | undefined,
): DeviceIcon {
  const defaultKinds = listDefaultKinds(device);
  const iconKind = kind === 'other' ? (defaultKinds.at(-1) ?? kind) : kind;
  const typeIcon =
    kind === 'other' || defaultKinds.includes(kind) ? findTypeIcon(getTypeName(device)) : undefined;
  const readingIcon =
    kind === 'sensor' && mainParam ? inferMeasurement(mainParam, device).icon : undefined;
  return typeIcon ?? readingIcon ?? findStateIcon(mainParam) ?? DEVICE_KINDS[iconKind].icons[0];
}

/** Of a thermostat's two temperatures, one without a standard type has the unit of the other. */
function shareTemperatureUnit(
  params: PresentedParam[],
  roles: Roles,
  overrides: DeviceOverrides,
): void {
  const temperatures = params.filter(
    ({ name }) => name === roles.targetTemperature || name === roles.currentTemperature,
  );
  const sharedUnit = temperatures.map(({ unit }) => unit).find(isTemperatureUnit) ?? null;
  for (const param of temperatures) {
    const isOverridden = overrides.params?.some(
      ({ name, unit }) => name === param.name && unit === null,
    );
    if (!isOverridden) param.unit ??= sharedUnit;
  }
}

/**
 * Turns a device's config and its owner's overrides into a kind, roles, labels and units. It reads
 * no values, and a presented device can be presented again with other `overrides`.
 */
export function presentDevice<Item extends ParamDefinition>(
  definition: DeviceDefinition<Item>,
  overrides: DeviceOverrides = {},
  nodeRoom: string | null = null,
): DevicePresentation & { params: (Item & ParamPresentation)[] } {
  const overridesByName = new Map(overrides.params?.map((param) => [param.name, param]));
  const params = definition.params.map((param) =>
    presentParam(param, definition, overridesByName.get(param.name)),
  );
  const device = { ...definition, params };
  const { kind, roles } = chooseKind(device, overrides);
  shareTemperatureUnit(params, roles, overrides);
  const { mainRole = 'power', invertedParamPattern } = DEVICE_KINDS[kind];
  const mainParam = params.find(({ name }) => name === roles[mainRole]);
  const isMainParamChosen =
    typeof overrides.roles?.[mainRole] === 'string' ||
    (kind === overrides.kind && kind !== 'other');
  const defaultPrimaryParam =
    device.declaredPrimaryParam ?? (kind === 'other' ? null : mainParam?.name);
  return {
    kind,
    icon: overrides.icon ?? getDefaultIcon(device, kind, mainParam),
    room: overrides.room ?? nodeRoom,
    roles,
    isInverted:
      invertedParamPattern !== undefined &&
      (overrides.isInverted ?? invertedParamPattern.test(mainParam?.name ?? '')),
    primaryParam: (isMainParamChosen ? mainParam?.name : null) ?? defaultPrimaryParam ?? null,
    params,
  };
}
