import type { Bounds, ParamDefinition } from '../api/params';
import type { ParamOverrides, ParamPresentation } from '../api/presentation';
import { PARAM_TYPES } from '../rules/standard-types';
import { inferMeasurement, type DeviceDefinition } from './default-units';
import { isNumericParam } from './param-roles';
import { parseName } from './quantities';

export const PERCENT_BOUNDS: Bounds = { min: 0, max: 100, step: 1 };

const BOUNDS_BY_PARAM_TYPE = new Map<string | null, Bounds>([
  [PARAM_TYPES.brightness, PERCENT_BOUNDS],
  [PARAM_TYPES.saturation, PERCENT_BOUNDS],
  [PARAM_TYPES.intensity, PERCENT_BOUNDS],
  [PARAM_TYPES.blindsPosition, PERCENT_BOUNDS],
  [PARAM_TYPES.garagePosition, PERCENT_BOUNDS],
  [PARAM_TYPES.hue, { min: 0, max: 360, step: 1 }],
  [PARAM_TYPES.colorTemperature, { min: 2700, max: 6500, step: 100 }],
  [PARAM_TYPES.speed, { min: 0, max: 5, step: 1 }],
  [PARAM_TYPES.direction, { min: 0, max: 1, step: 1 }],
]);

const COUNTER_UNITS = new Set<string | null>(['Wh', 'kWh', 'MWh']);

/** Returns the bounds of a standard param type, for firmware that declares none. */
export function getDefaultBounds(param: Pick<ParamDefinition, 'type' | 'dataType'>): Bounds | null {
  return isNumericParam(param) ? (BOUNDS_BY_PARAM_TYPE.get(param.type) ?? null) : null;
}

/** Adds the label, unit and visibility to `param`. A service's param has no `device`. */
export function presentParam<Item extends ParamDefinition>(
  param: Item,
  device?: DeviceDefinition,
  overrides: Omit<ParamOverrides, 'name'> = {},
): Item & ParamPresentation {
  const isNumeric = isNumericParam(param);
  const bounds = param.bounds ?? getDefaultBounds(param);
  const measurement = inferMeasurement({ ...param, bounds }, device);
  const { unit = measurement.unit ?? null } = overrides;
  return {
    ...param,
    bounds,
    label:
      overrides.label ??
      measurement.label ??
      (isNumeric ? parseName(param.name).label : param.name),
    unit,
    decimalCount: overrides.decimalCount ?? (param.dataType === 'int' ? 0 : null),
    isHidden: param.uiType === 'hidden' || (overrides.isHidden ?? false),
    isCounter:
      isNumeric &&
      (overrides.isCounter ?? (COUNTER_UNITS.has(unit) && !param.properties.includes('write'))),
  };
}
