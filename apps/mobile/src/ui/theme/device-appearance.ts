import type { IconName } from '../primitives/icons';
import type { DevicePalette, PaletteName } from './colors';
import { useTheme } from './theme';

interface DeviceAppearance extends DevicePalette {
  icon: IconName;
}

interface AppearanceRule {
  pattern: RegExp;
  icon: IconName;
  paletteName: PaletteName;
}

// Makers define their own types, such as `acme.device.humidity-sensor`. The first match applies.
const APPEARANCE_RULES: AppearanceRule[] = [
  { pattern: /temperature/, icon: 'thermometer', paletteName: 'coral' },
  { pattern: /humidity/, icon: 'water-percent', paletteName: 'teal' },
  { pattern: /motion/, icon: 'motion-sensor', paletteName: 'blue' },
  { pattern: /sensor/, icon: 'gauge', paletteName: 'blue' },
  { pattern: /light|\blamp/, icon: 'lightbulb', paletteName: 'amber' },
  { pattern: /switch/, icon: 'power', paletteName: 'blue' },
  { pattern: /outlet|plug|socket/, icon: 'power-plug', paletteName: 'violet' },
  { pattern: /\block/, icon: 'lock', paletteName: 'violet' },
  { pattern: /\bfan/, icon: 'fan', paletteName: 'teal' },
  { pattern: /air-conditioner/, icon: 'air-conditioner', paletteName: 'teal' },
  { pattern: /thermostat/, icon: 'thermostat', paletteName: 'coral' },
  { pattern: /blinds/, icon: 'blinds', paletteName: 'blue' },
  { pattern: /garage/, icon: 'garage', paletteName: 'violet' },
];

/** Returns the icon and colours of a device type such as `esp.device.lightbulb`. */
export function useDeviceAppearance(deviceType: string): DeviceAppearance {
  const { palettes } = useTheme();
  const typeName = deviceType.slice(deviceType.lastIndexOf('.') + 1).toLowerCase();
  const rule = APPEARANCE_RULES.find(({ pattern }) => pattern.test(typeName));
  return { icon: rule?.icon ?? 'chip', ...palettes[rule?.paletteName ?? 'blue'] };
}
