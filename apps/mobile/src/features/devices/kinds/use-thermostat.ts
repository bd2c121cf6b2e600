import {
  formatMagnitude,
  isTemperatureUnit,
  type Bounds,
  type Device,
  type Param,
  type ParamRole,
  findRoleParam,
} from '@sdc/contracts';
import { t } from '../../../i18n';
import { addSteps } from '../../../ui';
import { findVisibleRoleParam, useParamControl, useValueFormat } from '../../controls/eager';
import type { KindProps } from './kind-props';

const DEFAULT_STEP = 0.5;
/** Lets − and + work on a target that declares no bounds. */
const UNBOUNDED_RANGE = { min: -10_000, max: 10_000, step: 0 };

const THERMOSTAT_MODES = ['off', 'heat', 'cool', 'auto', 'dry', 'fan'] as const;
export type ThermostatMode = (typeof THERMOSTAT_MODES)[number];

/** RainMaker defines no mode names, so "COOL", "Heating" and "fan_only" all occur. */
export function parseThermostatMode(value: unknown): ThermostatMode | undefined {
  const name =
    typeof value === 'string' &&
    value
      .trim()
      .toLowerCase()
      .replace(/ing$|.only$/, '');
  return THERMOSTAT_MODES.find((mode) => mode === name);
}

function getConfirmedValue(device: Device, role: ParamRole) {
  const param = findRoleParam(device, role);
  return param?.isUnconfirmed ? undefined : param?.value;
}

/** Firmware reports no activity, so it follows from the reported mode and temperatures. */
function inferActivity(device: Device): 'off' | 'heating' | 'cooling' | 'idle' {
  const mode = parseThermostatMode(getConfirmedValue(device, 'mode'));
  if (mode === 'off' || getConfirmedValue(device, 'power') === false) return 'off';
  const current = getConfirmedValue(device, 'currentTemperature');
  const target = getConfirmedValue(device, 'targetTemperature');
  if (typeof current !== 'number' || typeof target !== 'number') return 'idle';
  if (mode === 'heat' && current < target) return 'heating';
  return mode === 'cool' && current > target ? 'cooling' : 'idle';
}

function getStepBounds({ bounds, dataType }: Param): Bounds {
  const range = bounds ?? UNBOUNDED_RANGE;
  return range.step > 0 ? range : { ...range, step: dataType === 'int' ? 1 : DEFAULT_STEP };
}

export function useThermostat({ device, param }: KindProps) {
  const { temperatureUnit } = useValueFormat();
  const binding = useParamControl(device, param);
  const target = typeof binding.value === 'number' ? binding.value : null;
  const bounds = getStepBounds(param);
  const activity = inferActivity(device);

  /** Returns "19.5°". */
  function formatDegrees(source: Param, value: unknown): string {
    if (typeof value !== 'number') return '–';
    const roundedValue = source.decimalCount === null ? Number(value.toFixed(1)) : value;
    const suffix = source.unit === null || isTemperatureUnit(source.unit) ? '°' : source.unit;
    return formatMagnitude(source, roundedValue, temperatureUnit) + suffix;
  }

  function bindStepButton(stepCount: -1 | 1) {
    const newTarget = target === null ? null : addSteps(target, stepCount, bounds);
    const canStep =
      target !== null && newTarget !== null && Math.sign(newTarget - target) === stepCount;
    return {
      icon: stepCount > 0 ? 'plus' : 'minus',
      label: t(stepCount > 0 ? 'common.increase' : 'common.decrease', {
        label: device.displayName,
      }),
      disabled: binding.disabled || binding.isUnconfirmed || !canStep,
      onPress: () => binding.onChange(newTarget),
    } as const;
  }

  return {
    binding,
    target,
    bounds,
    activity,
    isActive: activity === 'heating' || activity === 'cooling',
    currentParam: findVisibleRoleParam(device, 'currentTemperature'),
    stepButtons: [bindStepButton(-1), bindStepButton(1)],
    formatDegrees,
  };
}
