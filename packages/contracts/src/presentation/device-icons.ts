import type { ParamDefinition } from '../api/params';

/** The Material Design icons that the app draws for devices. */
export const DEVICE_ICONS = [
  'lightbulb',
  'ceiling-light',
  'floor-lamp',
  'led-strip-variant',
  'outdoor-lamp',
  'power',
  'power-plug',
  'coffee-maker',
  'fan',
  'air-filter',
  'water-pump',
  'sprinkler-variant',
  'pipe-valve',
  'pool',
  'lock',
  'key',
  'blinds',
  'curtains',
  'window-shutter',
  'garage',
  'gate',
  'thermostat',
  'air-conditioner',
  'radiator',
  'water-boiler',
  'thermometer',
  'water-percent',
  'water',
  'sprout',
  'shower-head',
  'weather-fog',
  'white-balance-sunny',
  'gauge',
  'battery',
  'waves',
  'barrel',
  'lightning-bolt',
  'solar-power',
  'counter',
  'door',
  'window-closed-variant',
  'motion-sensor',
  'water-alert',
  'smoke-detector',
  'doorbell',
  'radiobox-marked',
  'speaker',
  'television',
  'remote',
  'washing-machine',
  'fridge',
  'shield-home',
  'router-wireless',
  'chip',
] as const;
export type DeviceIcon = (typeof DEVICE_ICONS)[number];

/** Types whose icon differs from that of their kind. The first match applies. */
const ICONS_BY_TYPE: [pattern: RegExp, icon: DeviceIcon][] = [
  [/air-conditioner/, 'air-conditioner'],
  [/water-heater/, 'water-boiler'],
  [/blinds-external|shutter/, 'window-shutter'],
  [/curtain/, 'curtains'],
  [/doorbell/, 'doorbell'],
  [/contact|door-sensor/, 'door'],
  [/window-sensor/, 'window-closed-variant'],
  [/motion|occupancy/, 'motion-sensor'],
  [/leak|flood-sensor/, 'water-alert'],
  [/smoke/, 'smoke-detector'],
  [/humidity/, 'water-percent'],
  [/speaker/, 'speaker'],
  [/\btv\b|set-top/, 'television'],
  [/remote/, 'remote'],
  [/washer/, 'washing-machine'],
  [/security-panel/, 'shield-home'],
  [/gateway|thread-br/, 'router-wireless'],
];

/** Names of a read-only boolean that say what it detects. */
const ICONS_BY_STATE_NAME: [pattern: RegExp, icon: DeviceIcon][] = [
  [/^(door[ _]?)?open$|^closed$/i, 'door'],
  [/^motion([ _]?detected)?$/i, 'motion-sensor'],
  [/^leak([ _]?detected)?$/i, 'water-alert'],
  [/^smoke([ _]?detected)?$/i, 'smoke-detector'],
];

export function findStateIcon(param: ParamDefinition | undefined): DeviceIcon | undefined {
  if (param?.dataType !== 'bool' || param.properties.includes('write')) return undefined;
  return ICONS_BY_STATE_NAME.find(([pattern]) => pattern.test(param.name))?.[1];
}

export function findTypeIcon(typeName: string): DeviceIcon | undefined {
  return ICONS_BY_TYPE.find(([pattern]) => pattern.test(typeName))?.[1];
}
