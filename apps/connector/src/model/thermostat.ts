import { toDisplayValue, type Bounds, type Param, type TemperatureUnit } from '@sdc/contracts';
import { buildParamCommand, createNumberControl, type Control } from './controls';
import type { ParamPool } from './param-pool';

const THERMOSTAT_MODES = ['off', 'heat', 'cool', 'auto', 'dry', 'fan'] as const;
export type ThermostatMode = (typeof THERMOSTAT_MODES)[number];

const DEFAULT_BOUNDS: Record<TemperatureUnit, Bounds> = {
  '°C': { min: 5, max: 35, step: 0.5 },
  '°F': { min: 41, max: 95, step: 1 },
};
const COOLING_ICONS = new Set(['air-conditioner', 'fridge']);

export interface Thermostat {
  type: 'thermostat';
  /** Of all temperatures and of `bounds`. */
  unit: TemperatureUnit;
  bounds: Bounds;
  target: Control<number>;
  /** Undefined without a sensor. */
  currentTemperature?: number | null;
  modes: ThermostatMode[];
  mode: Control<ThermostatMode>;
}

function parseMode(option: unknown): ThermostatMode | undefined {
  const name = String(option).toLowerCase();
  return THERMOSTAT_MODES.find((mode) => mode === name.replace(/(ing|[ _-]?only)$/, ''));
}

/** Combines the power and mode params. A device without a known mode runs in `defaultMode`. */
function buildModes(
  pool: ParamPool,
  defaultMode: ThermostatMode,
): Pick<Thermostat, 'modes' | 'mode'> {
  const power = pool.takeByRole('power');
  const modeParam = pool.findByRole('mode');
  const options = modeParam?.validStrs ?? [];
  const declaredModes = options.flatMap((option) => parseMode(option) ?? []);
  // With an option such as "Eco", the param is also exposed on its own.
  if (declaredModes.length === options.length) pool.takeByRole('mode');
  const hasModes = declaredModes.some((mode) => mode !== 'off');
  const runningModes = hasModes ? declaredModes : [defaultMode];
  const runningMode = hasModes ? (parseMode(modeParam?.value) ?? null) : defaultMode;

  function buildCommand(mode: ThermostatMode) {
    const powerCommand = power ? buildParamCommand(power, mode !== 'off') : [];
    const option = options.find((candidate) => parseMode(candidate) === mode);
    if (!modeParam || option === undefined || (power && mode === 'off')) return powerCommand;
    return [...powerCommand, ...buildParamCommand(modeParam, option)];
  }

  const reportedMode = power?.value === false ? 'off' : runningMode;
  return {
    modes: power ? [...new Set(['off' as const, ...runningModes])] : runningModes,
    mode: { value: power?.value === null ? null : reportedMode, buildCommand },
  };
}

export function buildThermostat(target: Param, pool: ParamPool, icon: string): Thermostat {
  const unit = target.unit === '°F' ? '°F' : '°C';
  const sensor = pool.takeByRole('currentTemperature');
  return {
    type: 'thermostat',
    unit,
    bounds: target.bounds ?? DEFAULT_BOUNDS[unit],
    target: createNumberControl(target),
    currentTemperature:
      sensor &&
      (typeof sensor.value === 'number' ? toDisplayValue(sensor, sensor.value, unit) : null),
    ...buildModes(pool, COOLING_ICONS.has(icon) ? 'cool' : 'heat'),
  };
}
