import type { ParamDefinition } from '../api/params';
import { PARAM_TYPES } from '../rules/standard-types';
import type { DeviceIcon } from './device-icons';
import { isNumericParam } from './param-roles';
import { HUMIDITY, parseName, TEMPERATURE, type ParsedName } from './quantities';

/** A device as its firmware declares it, with the name under which it is shown. */
export interface DeviceDefinition<Item extends ParamDefinition = ParamDefinition> {
  name: string;
  displayName: string;
  type: string;
  declaredPrimaryParam: string | null;
  params: readonly Item[];
}

interface Measurement {
  /** Replaces a param name that is untrue. */
  label?: string;
  unit?: string | undefined;
  icon?: DeviceIcon | undefined;
}

const CELSIUS: Measurement = { unit: '°C', icon: TEMPERATURE.icon };

const UNITS_BY_PARAM_TYPE = new Map<string | null, string>([
  [PARAM_TYPES.brightness, '%'],
  [PARAM_TYPES.saturation, '%'],
  [PARAM_TYPES.intensity, '%'],
  [PARAM_TYPES.humidity, '%'],
  [PARAM_TYPES.blindsPosition, '%'],
  [PARAM_TYPES.garagePosition, '%'],
  [PARAM_TYPES.hue, '°'],
  [PARAM_TYPES.colorTemperature, 'K'],
  [PARAM_TYPES.targetTemperature, '°C'],
]);

/** A brightness of 0 to 255 is no percentage. */
function getTypeUnit({ type, bounds }: ParamDefinition): string | undefined {
  const unit = UNITS_BY_PARAM_TYPE.get(type);
  return unit === '%' && bounds !== null && bounds.max !== 100 ? undefined : unit;
}

function measureByName(
  param: ParamDefinition,
  { unit, quantities, subject }: ParsedName,
): Measurement {
  const icon = quantities[0]?.icon;
  if (unit !== undefined) return { unit, icon };
  const isTemperature = quantities.length === 1 && quantities[0] === TEMPERATURE;
  if (isTemperature && param.type === PARAM_TYPES.temperature) return CELSIUS;
  if (subject?.canBePercentage && param.bounds?.min === 0 && param.bounds.max === 100)
    return { unit: '%', icon };
  // A writable "Power" is a level, not watts.
  const hasUnit = subject === HUMIDITY || !param.properties.includes('write');
  return { unit: hasUnit ? subject?.unit : undefined, icon };
}

function isInformative({ unit, quantities }: ParsedName): boolean {
  return unit !== undefined || quantities.length > 0;
}

/**
 * Makers reuse the stock temperature sensor for any reading and change only the device's name. One
 * who adds a param named after another quantity has named the params instead.
 */
function isDescribedByDeviceName(param: ParamDefinition, device: DeviceDefinition): boolean {
  const { params, declaredPrimaryParam } = device;
  const isSibling = ({ name, type }: ParamDefinition) =>
    name !== param.name && type !== PARAM_TYPES.name;
  if (!device.type.endsWith('sensor')) return !params.some(isSibling);
  const stockParam = params.find(({ type }) => type === PARAM_TYPES.temperature);
  if (param.name !== stockParam?.name && param.name !== declaredPrimaryParam) return false;
  const { quantities } = parseName(device.name);
  return params
    .filter((item) => isSibling(item) && isNumericParam(item))
    .flatMap(({ name }) => parseName(name).quantities)
    .every((quantity) => quantity !== HUMIDITY && !quantities.includes(quantity));
}

function measureByDeviceName(param: ParamDefinition, device: DeviceDefinition): Measurement {
  const firmwareName = parseName(device.name);
  const name =
    firmwareName.unit === undefined
      ? [parseName(device.displayName), firmwareName].find(isInformative)
      : firmwareName;
  if (name === undefined) {
    return firmwareName.isNeutral && param.type === PARAM_TYPES.temperature
      ? CELSIUS
      : { label: firmwareName.label };
  }
  const measurement = measureByName(param, name);
  if (measurement.icon === TEMPERATURE.icon) return measurement;
  // The one value of an "Energy meter" may be in W or kWh.
  const isGuess =
    name.unit === undefined && name.subject?.unit !== undefined && name.subject !== HUMIDITY;
  return {
    label: name.label,
    icon: measurement.icon,
    unit: isGuess ? undefined : measurement.unit,
  };
}

/** Returns what `param` measures, with no unit that a name contradicts or leaves in doubt. */
export function inferMeasurement(param: ParamDefinition, device?: DeviceDefinition): Measurement {
  if (!isNumericParam(param)) return {};
  const name = parseName(param.name);
  const typeUnit = getTypeUnit(param);
  if (name.unit === undefined && typeUnit !== undefined)
    return { unit: typeUnit, icon: name.subject?.icon };

  const hasTemperatureType = param.type === PARAM_TYPES.temperature;
  const hasStockName =
    name.unit === undefined &&
    (name.isNeutral || (hasTemperatureType && /^temperature$/i.test(param.name)));
  if (device && hasStockName && isDescribedByDeviceName(param, device))
    return measureByDeviceName(param, device);
  return hasTemperatureType && name.isNeutral && !isInformative(name)
    ? CELSIUS
    : measureByName(param, name);
}
