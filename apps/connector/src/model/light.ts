import { PARAM_TYPES, type Param } from '@sdc/contracts';
import {
  buildParamCommand,
  createBooleanControl,
  createScaledControl,
  readNumber,
  type Control,
} from './controls';
import type { ParamPool } from './param-pool';

const LIGHT_MODE_TYPE = 'esp.param.light-mode';
const LIGHT_MODES = { color: 1, white: 2 };
const MIN_KELVIN = 1000;

/** Hue from 0 to 360, and saturation from 0 to 100. */
export type Color = Record<'hue' | 'saturation', number>;

export interface Light {
  type: 'light';
  power: Control<boolean>;
  /** From 0 to 100. */
  brightness?: Control<number>;
  color?: Control<Color, Partial<Color>>;
  kelvin?: Control<number> & { min: number; max: number };
  /** The light shows `kelvin` instead of `color`. */
  isWhite: boolean;
}

function buildModeCommand(modeParam: Param | undefined, mode: keyof typeof LIGHT_MODES) {
  return modeParam ? buildParamCommand(modeParam, LIGHT_MODES[mode]) : [];
}

function createColorControl(hueParam: Param, pool: ParamPool, modeParam?: Param): Light['color'] {
  const saturationParam = pool.takeNumericSetting(PARAM_TYPES.saturation);
  const hue = createScaledControl(hueParam, 360);
  const saturation = saturationParam && createScaledControl(saturationParam, 100);
  return {
    value: hue.value === null ? null : { hue: hue.value, saturation: saturation?.value ?? 100 },
    buildCommand: (color) => [
      ...(color.hue === undefined ? [] : hue.buildCommand(color.hue)),
      ...(color.saturation === undefined ? [] : (saturation?.buildCommand(color.saturation) ?? [])),
      ...buildModeCommand(modeParam, 'color'),
    ],
  };
}

export function buildLight(powerParam: Param, pool: ParamPool): Light {
  const brightness = pool.takeByRole('brightness');
  const hue = pool.takeNumericSetting(PARAM_TYPES.hue);
  // A colour temperature in mireds or percent stays a plain number.
  const { min = 0, max = 0 } = pool.findNumericSetting(PARAM_TYPES.colorTemperature)?.bounds ?? {};
  const kelvin =
    min >= MIN_KELVIN ? pool.takeNumericSetting(PARAM_TYPES.colorTemperature) : undefined;
  const mode = hue && kelvin && pool.takeNumericSetting(LIGHT_MODE_TYPE);
  const isKelvinNewer = (kelvin?.updatedAt ?? '') > (hue?.updatedAt ?? '');
  return {
    type: 'light',
    power: createBooleanControl(powerParam),
    brightness: brightness && createScaledControl(brightness, 100),
    color: hue && createColorControl(hue, pool, mode),
    kelvin: kelvin && {
      min,
      max,
      value: readNumber(kelvin),
      buildCommand: (value) => [
        ...buildParamCommand(kelvin, value),
        ...buildModeCommand(mode, 'white'),
      ],
    },
    isWhite:
      kelvin !== undefined &&
      (hue === undefined || (mode ? mode.value === LIGHT_MODES.white : isKelvinNewer)),
  };
}
