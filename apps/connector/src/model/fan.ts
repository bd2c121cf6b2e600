import { PARAM_TYPES, PERCENT_BOUNDS, type Param } from '@sdc/contracts';
import { clampNumber, createBooleanControl, createScaledControl, type Control } from './controls';
import type { ParamPool } from './param-pool';

const MAX_SPEED_COUNT = 100;

export interface Fan {
  type: 'fan';
  power: Control<boolean>;
  /** From 1 to `max`. Setting one switches the fan on; 0 switches it off and keeps its speed. */
  speed?: Control<number> & { max: number };
  isReversed?: Control<boolean>;
}

function createSpeedControl(param: Param, power: Control<boolean>): Fan['speed'] {
  const { min, max, step } = param.bounds ?? PERCENT_BOUNDS;
  const speedStep = step || (param.dataType === 'int' ? 1 : (max - min) / MAX_SPEED_COUNT);
  // A range that starts above 0 has no value for standstill.
  const standstillValue = min > 0 ? min - speedStep : min;
  const count = clampNumber(Math.round((max - standstillValue) / speedStep), 1, MAX_SPEED_COUNT);
  const { value, buildCommand } = createScaledControl(param, count, { min: standstillValue, max });
  return {
    value,
    max: count,
    buildCommand: (speed) =>
      speed > 0 ? [...power.buildCommand(true), ...buildCommand(speed)] : power.buildCommand(false),
  };
}

export function buildFan(powerParam: Param, pool: ParamPool): Fan {
  const power = createBooleanControl(powerParam);
  const speed = pool.takeByRole('speed');
  const direction = pool.takeNumericSetting(PARAM_TYPES.direction);
  return {
    type: 'fan',
    power,
    speed: speed && createSpeedControl(speed, power),
    isReversed: direction && createBooleanControl(direction),
  };
}
