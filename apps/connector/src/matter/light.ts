import { hsvToXy } from '@matter/main/behaviors/color-control';
import { ColorControl } from '@matter/main/clusters/color-control';
import { ColorTemperatureLightDevice } from '@matter/main/devices/color-temperature-light';
import { DimmableLightDevice } from '@matter/main/devices/dimmable-light';
import { ExtendedColorLightDevice } from '@matter/main/devices/extended-color-light';
import { OnOffLightDevice } from '@matter/main/devices/on-off-light';
import { clampNumber } from '../model/controls';
import type { Color, Light } from '../model/light';
import type { EndpointDescription } from './endpoint-description';
import {
  BridgedColorServer,
  BridgedLevelServer,
  MAX_LEVEL,
  MIN_LEVEL,
  MIRED_KELVIN_PRODUCT,
  XY_SCALE,
} from './light-behaviors';
import { BridgedOnOffServer } from './on-off';

/** Matter requires a colour temperature of every colour light. */
const EMULATED_KELVIN = { min: 2000, max: 6500, value: null };
const DIMMER_BEHAVIORS = [BridgedOnOffServer, BridgedLevelServer] as const;

function toMireds(kelvin: number): number {
  return Math.max(1, Math.round(MIRED_KELVIN_PRODUCT / kelvin));
}

function toLevel(percent: number | null): number | null {
  return percent === null ? null : Math.max(MIN_LEVEL, Math.round((percent * MAX_LEVEL) / 100));
}

function buildColorAttributes({ hue, saturation }: Color) {
  const [x, y] = hsvToXy(hue % 360, saturation / 100);
  return {
    currentHue: Math.round((hue * MAX_LEVEL) / 360),
    currentSaturation: Math.round((saturation * MAX_LEVEL) / 100),
    currentX: Math.round(x * XY_SCALE),
    currentY: Math.round(y * XY_SCALE),
  };
}

function describeColorLight(light: Light, dimmer: EndpointDescription): EndpointDescription {
  const { color, isWhite } = light;
  const { min, max, value } = light.kelvin ?? EMULATED_KELVIN;
  const colorMode = isWhite
    ? ColorControl.ColorMode.ColorTemperatureMireds
    : ColorControl.ColorMode.CurrentHueAndCurrentSaturation;
  return {
    ...dimmer,
    key: color ? 'color-light' : 'white-light',
    createType: () =>
      color
        ? ExtendedColorLightDevice.with(...DIMMER_BEHAVIORS, BridgedColorServer)
        : ColorTemperatureLightDevice.with(
            ...DIMMER_BEHAVIORS,
            BridgedColorServer.with('ColorTemperature'),
          ),
    fixedState: {
      colorControl: {
        options: { executeIfOff: true },
        remainingTime: 0,
        colorTempPhysicalMinMireds: toMireds(max),
        colorTempPhysicalMaxMireds: toMireds(min),
        coupleColorTempToLevelMinMireds: toMireds(max),
      },
    },
    state: {
      ...dimmer.state,
      colorControl: {
        colorMode,
        enhancedColorMode: colorMode,
        colorTemperatureMireds: toMireds(clampNumber(value ?? min, min, max)),
        ...(color?.value && buildColorAttributes(color.value)),
      },
    },
  };
}

export function describeLight(light: Light): EndpointDescription {
  const { power, brightness, color, kelvin } = light;
  const onOff = { onOff: power.value ?? undefined };
  const isUnknown = power.value === null;
  if (!brightness && !color && !kelvin) {
    const createType = () => OnOffLightDevice.with(BridgedOnOffServer);
    return { key: 'light', createType, state: { onOff }, isUnknown };
  }

  const dimmer = {
    key: 'dimmable-light',
    createType: () => DimmableLightDevice.with(...DIMMER_BEHAVIORS),
    state: { onOff, levelControl: { currentLevel: toLevel(brightness ? brightness.value : 100) } },
    isUnknown,
  };
  return color || kelvin ? describeColorLight(light, dimmer) : dimmer;
}
