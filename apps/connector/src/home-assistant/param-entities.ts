import { isNumericParam, type Param } from '@sdc/contracts';
import {
  buildParamCommand,
  createBooleanControl,
  createNumberControl,
  readNumber,
} from '../model/controls';
import { createStableId } from '../model/device-model';
import { getQuantity } from '../model/quantities';
import {
  bindControl,
  createEnumCodec,
  createParser,
  NUMBER_CODEC,
  ON_OFF_CODEC,
  UNKNOWN,
  type Entity,
} from './entity';

const MAX_STATE_LENGTH = 255;
const MIN_NUMBER_STEP = 0.001;
/** Without a range, Home Assistant drops values outside 0 to 100. */
const INT32_BOUNDS = { min: -(2 ** 31), max: 2 ** 31 - 1, step: 0 };
const PRESS_CODEC = createEnumCodec<boolean>([['PRESS', true]]);

function readText({ value }: Param): string | null {
  return typeof value === 'string' ? Array.from(value).slice(0, MAX_STATE_LENGTH).join('') : null;
}

function buildNumericSensor(param: Param): Entity {
  const quantity = getQuantity(param);
  // Home Assistant admits no measurement of energy, and no total of most other quantities.
  const isEnergy = quantity === 'energy';
  const gaugeClass = isEnergy ? 'total' : 'measurement';
  return {
    platform: 'sensor',
    options: {
      device_class: param.isCounter && !isEnergy ? undefined : quantity,
      state_class: param.isCounter ? 'total_increasing' : gaugeClass,
      unit_of_measurement: param.unit ?? undefined,
      suggested_display_precision: param.decimalCount ?? undefined,
    },
    states: { state_topic: NUMBER_CODEC.formatValue(readNumber(param)) },
  };
}

function buildReading(param: Param): Entity {
  if (isNumericParam(param)) return buildNumericSensor(param);
  if (param.dataType === 'bool') {
    const state = ON_OFF_CODEC.formatValue(createBooleanControl(param).value);
    return { platform: 'binary_sensor', states: { state_topic: state } };
  }
  return { platform: 'sensor', states: { state_topic: readText(param) ?? UNKNOWN } };
}

function buildNumber(param: Param): Entity {
  const { min, max, step } = param.bounds ?? INT32_BOUNDS;
  return {
    platform: 'number',
    options: {
      min,
      max,
      step: Math.max(step, param.dataType === 'int' ? 1 : MIN_NUMBER_STEP),
      mode: param.uiType === 'slider' || param.uiType === 'hue' ? 'slider' : 'box',
      unit_of_measurement: param.unit ?? undefined,
    },
    ...bindControl(createNumberControl(param), NUMBER_CODEC),
  };
}

function buildSetting(param: Param): Entity {
  if (isNumericParam(param)) return buildNumber(param);
  if (param.dataType === 'bool') {
    const control = createBooleanControl(param);
    return param.uiType === 'trigger'
      ? { platform: 'button', commands: { command_topic: createParser(control, PRESS_CODEC) } }
      : { platform: 'switch', ...bindControl(control, ON_OFF_CODEC) };
  }
  const { validStrs } = param;
  return {
    platform: validStrs ? 'select' : 'text',
    options: { options: validStrs ?? undefined },
    // A text entity would show the payload for an unknown state literally.
    states: { state_topic: readText(param) ?? (validStrs ? UNKNOWN : '') },
    commands: { command_topic: (payload) => buildParamCommand(param, payload) },
  };
}

export function buildParamEntity(param: Param, name: string | null): Entity {
  const entity = param.properties.includes('write') ? buildSetting(param) : buildReading(param);
  return { ...entity, key: createStableId(param.name), name };
}
