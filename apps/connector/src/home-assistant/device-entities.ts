import type { BinarySensorClass } from '@sdc/contracts';
import type { DeviceEvent } from '../home/home';
import {
  isDoorbell,
  type Capability,
  type Cover,
  type DeviceModel,
  type Lock,
} from '../model/device-model';
import type { Fan } from '../model/fan';
import type { Thermostat, ThermostatMode } from '../model/thermostat';
import {
  bindControl,
  createEnumCodec,
  createParser,
  mergeBindings,
  NUMBER_CODEC,
  ON_OFF_CODEC,
  UNKNOWN,
  type Entity,
} from './entity';
import { buildLightEntity } from './light-entity';
import { buildParamEntity } from './param-entities';

const MIN_TEMPERATURE_STEP = 0.1;

const DIRECTION_CODEC = createEnumCodec<boolean>([
  ['forward', false],
  ['reverse', true],
]);
const LOCK_CODEC = createEnumCodec([
  ['LOCK', 'locked'],
  ['UNLOCK', 'unlocked'],
]);
const COVER_CODEC = createEnumCodec<number>([
  ['OPEN', 100],
  ['CLOSE', 0],
]);

const BINARY_DEVICE_CLASSES: Partial<Record<BinarySensorClass, string>> = {
  opening: 'opening',
  motion: 'motion',
  leak: 'moisture',
  smoke: 'smoke',
};

const EVENT_NAMES = { alert: 'Alert', ring: 'Ring' };

function buildFanEntity({ power, speed, isReversed }: Fan): Entity {
  // Home Assistant rejects a range of one speed.
  const speedRange = speed && speed.max > 1 ? speed : undefined;
  return {
    platform: 'fan',
    options: speedRange && { speed_range_min: 1, speed_range_max: speedRange.max },
    ...mergeBindings(
      bindControl(power, ON_OFF_CODEC),
      bindControl(speedRange, NUMBER_CODEC, 'percentage_'),
      bindControl(isReversed, DIRECTION_CODEC, 'direction_'),
    ),
  };
}

function buildLockEntity({ state }: Lock): Entity {
  return {
    platform: 'lock',
    states: { state_topic: state.value?.toUpperCase() ?? UNKNOWN },
    commands: { command_topic: createParser(state, LOCK_CODEC) },
  };
}

function buildCoverEntity({ openPercent, isGarageDoor, hasPosition }: Cover): Entity {
  const { value } = openPercent;
  const knownState = value === 0 ? 'closed' : 'open';
  return {
    platform: 'cover',
    options: { device_class: isGarageDoor ? 'garage' : 'blind', payload_stop: null },
    states: {
      state_topic: value === null ? UNKNOWN : knownState,
      ...(hasPosition && { position_topic: String(value ?? '') }),
    },
    commands: {
      command_topic: createParser(openPercent, COVER_CODEC),
      ...(hasPosition && { set_position_topic: createParser(openPercent, NUMBER_CODEC) }),
    },
  };
}

function buildClimateEntity(thermostat: Thermostat): Entity {
  const { unit, bounds, target, currentTemperature, modes, mode } = thermostat;
  const formatMode = (name: ThermostatMode) => (name === 'fan' ? 'fan_only' : name);
  return {
    platform: 'climate',
    options: {
      modes: modes.map(formatMode),
      temperature_unit: unit === '°F' ? 'F' : 'C',
      min_temp: bounds.min,
      max_temp: bounds.max,
      temp_step: Math.max(bounds.step, MIN_TEMPERATURE_STEP),
    },
    ...mergeBindings(
      bindControl(target, NUMBER_CODEC, 'temperature_'),
      bindControl(mode, createEnumCodec(modes.map((name) => [formatMode(name), name])), 'mode_'),
      currentTemperature === undefined
        ? {}
        : { states: { current_temperature_topic: NUMBER_CODEC.formatValue(currentTemperature) } },
    ),
  };
}

function buildMainEntity(capability: Capability): Entity {
  switch (capability.type) {
    case 'light':
      return buildLightEntity(capability);
    case 'fan':
      return buildFanEntity(capability);
    case 'lock':
      return buildLockEntity(capability);
    case 'cover':
      return buildCoverEntity(capability);
    case 'thermostat':
      return buildClimateEntity(capability);
    case 'switch':
      return {
        platform: 'switch',
        name: capability.label,
        options: { device_class: capability.isOutlet ? 'outlet' : 'switch' },
        ...bindControl(capability.power, ON_OFF_CODEC),
      };
    case 'binarySensor':
      return {
        platform: 'binary_sensor',
        options: { device_class: BINARY_DEVICE_CLASSES[capability.sensorClass] },
        states: { state_topic: ON_OFF_CODEC.formatValue(capability.isActive) },
      };
  }
}

export function buildEventEntity(type: DeviceEvent['type']): Entity {
  return {
    platform: 'event',
    key: type,
    name: EVENT_NAMES[type],
    options: { event_types: [type], ...(type === 'ring' && { device_class: 'doorbell' }) },
    states: { state_topic: null },
  };
}

export function listEntities({ capability, params, mainParam, hasAlerts }: DeviceModel): Entity[] {
  return [
    ...(capability ? [buildMainEntity(capability)] : []),
    ...params.map((param) => buildParamEntity(param, param === mainParam ? null : param.label)),
    ...(isDoorbell(capability) ? [buildEventEntity('ring')] : []),
    ...(hasAlerts ? [buildEventEntity('alert')] : []),
  ];
}
