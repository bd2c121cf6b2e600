import { getDeviceIcon, type Device, type DeviceIcon, type DeviceKind } from '@sdc/contracts';
import type { IconName } from '../primitives/icons';
import type { DevicePalette, PaletteName } from './colors';
import { useTheme } from './theme';

export type AppearanceSource = Pick<Device, 'kind' | 'icon'>;

interface DeviceAppearance extends DevicePalette {
  icon: IconName;
}

const UNKNOWN_DEVICE: AppearanceSource = { kind: 'other', icon: 'chip' };

const PALETTES_BY_KIND: Partial<Record<DeviceKind, PaletteName>> = {
  light: 'amber',
  switch: 'blue',
  pump: 'blue',
  cover: 'blue',
  outlet: 'violet',
  lock: 'violet',
  garageDoor: 'violet',
  fan: 'teal',
  thermostat: 'coral',
  tank: 'sky',
  meter: 'green',
};

/** For the other kinds, whose icon says what the device is or measures. */
const PALETTES_BY_ICON: Partial<Record<DeviceIcon, PaletteName>> = {
  lightbulb: 'amber',
  'white-balance-sunny': 'amber',
  lock: 'violet',
  fan: 'teal',
  'water-percent': 'teal',
  thermometer: 'coral',
  thermostat: 'coral',
  water: 'sky',
  waves: 'sky',
  sprout: 'green',
  battery: 'green',
  'lightning-bolt': 'green',
};

export function useDeviceAppearance(device = UNKNOWN_DEVICE): DeviceAppearance {
  const { palettes } = useTheme();
  const icon = getDeviceIcon(device);
  const paletteName = PALETTES_BY_KIND[device.kind] ?? PALETTES_BY_ICON[icon] ?? 'blue';
  // The thermostat's warm tint would read as heating.
  return { icon, ...palettes[icon === 'air-conditioner' ? 'sky' : paletteName] };
}
