import type { DeviceKind, DevicePresentation, ParamRole } from '../api/presentation';
import { DEVICE_ICONS, type DeviceIcon } from './device-icons';

export interface KindDefinition {
  /** The default icon, then those that are offered first. */
  icons: readonly [DeviceIcon, ...DeviceIcon[]];
  /** A device fits the kind only if one of its params can play this role. */
  mainRole?: ParamRole;
  optionalRoles?: readonly ParamRole[];
  /** Matches the last segment of a device type, also of a maker's own, such as `acme.device.lamp`. */
  typePattern?: RegExp;
  /** Matches the name of a device whose type is a sensor's or says nothing. */
  namePattern?: RegExp;
  /** Present if the kind can be inverted. Matches names of a main param that is so by default. */
  invertedParamPattern?: RegExp;
  isIncludedInAllOff?: boolean;
}

/** Kinds are tried in the order of `deviceKindSchema`. */
export const DEVICE_KINDS: Record<DeviceKind, KindDefinition> = {
  light: {
    icons: ['lightbulb', 'ceiling-light', 'floor-lamp', 'led-strip-variant', 'outdoor-lamp'],
    mainRole: 'power',
    optionalRoles: ['brightness'],
    typePattern: /(light|bulb|lamp)(-?strip)?$/,
    isIncludedInAllOff: true,
  },
  switch: {
    icons: ['power', 'lightbulb', 'radiator', 'coffee-maker', 'television'],
    mainRole: 'power',
    typePattern: /switch$/,
    isIncludedInAllOff: true,
  },
  outlet: {
    icons: ['power-plug', 'coffee-maker', 'floor-lamp', 'television', 'washing-machine'],
    mainRole: 'power',
    typePattern: /(outlet|plug|socket)$/,
    isIncludedInAllOff: true,
  },
  fan: {
    icons: ['fan', 'air-filter'],
    mainRole: 'power',
    optionalRoles: ['speed'],
    typePattern: /\bfan$/,
    isIncludedInAllOff: true,
  },
  pump: {
    icons: ['water-pump', 'sprinkler-variant', 'pipe-valve', 'pool', 'shower-head'],
    mainRole: 'power',
    typePattern: /^(water-)?pump$|valve$/,
  },
  lock: {
    icons: ['lock', 'key', 'door', 'gate', 'garage'],
    mainRole: 'lock',
    typePattern: /\block$/,
    invertedParamPattern: /unlock|open/i,
  },
  cover: {
    icons: ['blinds', 'curtains', 'window-shutter', 'window-closed-variant'],
    mainRole: 'position',
    typePattern: /blind|curtain|shutter/,
    invertedParamPattern: /^closed?$/i,
  },
  garageDoor: {
    icons: ['garage', 'gate', 'door'],
    mainRole: 'position',
    typePattern: /garage(-door)?$|\bgate$/,
    invertedParamPattern: /^closed?$/i,
  },
  thermostat: {
    icons: ['thermostat', 'air-conditioner', 'radiator', 'water-boiler', 'fridge'],
    mainRole: 'targetTemperature',
    optionalRoles: ['currentTemperature', 'mode', 'power'],
    typePattern: /thermostat|air-conditioner|heater|heat-pump/,
  },
  tank: {
    icons: ['waves', 'barrel', 'water', 'pool', 'battery'],
    mainRole: 'level',
    optionalRoles: ['power'],
    typePattern: /tank/,
    namePattern: /\b(tank|cistern|reservoir|barrel|water level)\b/,
  },
  meter: {
    icons: ['lightning-bolt', 'solar-power', 'counter', 'water', 'gauge'],
    mainRole: 'reading',
    optionalRoles: ['counter'],
    typePattern: /\bmeter$/,
    namePattern: /\b(energy|power|electricity|smart) (meter|monitor)\b/,
  },
  binarySensor: {
    icons: ['radiobox-marked', 'door', 'window-closed-variant', 'motion-sensor', 'water-alert'],
    mainRole: 'state',
    typePattern: /contact|motion|doorbell|sensor/,
    invertedParamPattern: /^closed$/i,
  },
  sensor: {
    icons: ['gauge', 'thermometer', 'water-percent', 'sprout', 'white-balance-sunny'],
    mainRole: 'reading',
    typePattern: /sensor/,
  },
  other: {
    icons: ['chip', 'speaker', 'television', 'washing-machine', 'fridge'],
    optionalRoles: ['power'],
  },
};

/** Returns the roles of `kind`, the main one first. */
export function listKindRoles(kind: DeviceKind): ParamRole[] {
  const { mainRole, optionalRoles = [] } = DEVICE_KINDS[kind];
  return mainRole === undefined ? [...optionalRoles] : [mainRole, ...optionalRoles];
}

/** The API accepts any icon name. One that the app cannot draw gives the icon of `kind`. */
export function getDeviceIcon({
  kind,
  icon,
}: Pick<DevicePresentation, 'kind' | 'icon'>): DeviceIcon {
  return DEVICE_ICONS.find((name) => name === icon) ?? DEVICE_KINDS[kind].icons[0];
}

/** Returns the name of the param to which "All off" writes false, if it may write to the device. */
export function getAllOffParamName({
  kind,
  roles,
}: Pick<DevicePresentation, 'kind' | 'roles'>): string | undefined {
  return DEVICE_KINDS[kind].isIncludedInAllOff ? roles.power : undefined;
}
