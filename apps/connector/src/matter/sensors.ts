import { OccupancySensingServer } from '@matter/main/behaviors/occupancy-sensing';
import { ContactSensorDevice } from '@matter/main/devices/contact-sensor';
import { HumiditySensorDevice } from '@matter/main/devices/humidity-sensor';
import { OccupancySensorDevice } from '@matter/main/devices/occupancy-sensor';
import { TemperatureSensorDevice } from '@matter/main/devices/temperature-sensor';
import { WaterLeakDetectorDevice } from '@matter/main/devices/water-leak-detector';
import { isNumericParam, toDisplayValue, type Param } from '@sdc/contracts';
import { clampNumber, readNumber } from '../model/controls';
import { createStableId, type BinarySensor } from '../model/device-model';
import { getQuantity } from '../model/quantities';
import type { EndpointDescription } from './endpoint-description';

const MIN_CENTIDEGREES = -27_315;
const MAX_CENTIDEGREES = 32_766;
const MAX_HUMIDITY = 10_000;

function toHundredths(value: number | null, min: number, max: number): number | null {
  if (value === null) return null;
  const hundredths = Math.round(value * 100);
  return hundredths === clampNumber(hundredths, min, max) ? hundredths : null;
}

/** Converts to hundredths of a degree Celsius. A value that Matter cannot hold is unknown. */
export function toCentidegrees(source: Pick<Param, 'unit'>, value: number | null): number | null {
  const celsius = value === null ? null : toDisplayValue(source, value, '°C');
  return toHundredths(celsius, MIN_CENTIDEGREES, MAX_CENTIDEGREES);
}

export function describeReading(param: Param): EndpointDescription | undefined {
  if (!isNumericParam(param) || param.properties.includes('write')) return undefined;
  const value = readNumber(param);
  switch (getQuantity(param)) {
    case 'temperature':
      return {
        key: `temperature-${createStableId(param.name)}`,
        createType: () => TemperatureSensorDevice,
        state: { temperatureMeasurement: { measuredValue: toCentidegrees(param, value) } },
      };
    case 'humidity':
      return {
        key: `humidity-${createStableId(param.name)}`,
        createType: () => HumiditySensorDevice,
        state: {
          relativeHumidityMeasurement: { measuredValue: toHundredths(value, 0, MAX_HUMIDITY) },
        },
      };
    default:
      return undefined;
  }
}

export function describeBinarySensor(sensor: BinarySensor): EndpointDescription | undefined {
  const isActive = sensor.isActive === true;
  const common = { key: sensor.sensorClass, isUnknown: sensor.isActive === null };
  switch (sensor.sensorClass) {
    case 'opening':
      return {
        ...common,
        createType: () => ContactSensorDevice,
        // True means contact, and so closed.
        state: { booleanState: { stateValue: !isActive } },
      };
    case 'leak':
      return {
        ...common,
        createType: () => WaterLeakDetectorDevice,
        state: { booleanState: { stateValue: isActive } },
      };
    case 'motion':
      return {
        ...common,
        createType: () =>
          OccupancySensorDevice.with(OccupancySensingServer.with('PassiveInfrared')),
        state: { occupancySensing: { occupancy: { occupied: isActive } } },
      };
    default:
      return undefined;
  }
}
