import {
  formatQuantity,
  getBinarySensorClass,
  normalizeLabel,
  readBinaryState,
  readLockState,
  readOpenPercent,
  type BinarySensorClass,
  type Device,
  type Param,
  type ParamValue,
  type ParamValues,
} from '@sdc/contracts';

const MAX_ALERT_LENGTH = 200;

const SENSOR_PHRASES: Record<BinarySensorClass, { active: string; inactive: string } | null> = {
  opening: { active: 'is open', inactive: 'is closed' },
  motion: { active: 'detects motion', inactive: 'detects no motion' },
  leak: { active: 'detects water', inactive: 'is dry' },
  smoke: { active: 'detects smoke', inactive: 'detects no smoke' },
  doorbell: { active: 'is ringing', inactive: 'is not ringing' },
  generic: null,
};

/** Returns a predicate such as "is jammed", if the device's kind has its own words for `value`. */
function describeState(device: Device, param: Param, value: ParamValue): string | undefined {
  if (typeof value !== 'boolean' && typeof value !== 'number') return undefined;
  switch (param.name) {
    case device.roles.lock:
      return `is ${String(readLockState(device, value))}`;
    case device.roles.position: {
      const percent = readOpenPercent(device, param, value);
      if (percent === 0) return 'is closed';
      return percent === 100 ? 'is open' : `is ${String(percent)}% open`;
    }
    case device.roles.state:
      return SENSOR_PHRASES[getBinarySensorClass(device)]?.[
        readBinaryState(device, value) ? 'active' : 'inactive'
      ];
    default:
      return undefined;
  }
}

function describeValue(device: Device, param: Param | undefined, value: ParamValue): string {
  if (typeof value === 'object') return 'changed';
  if (typeof value === 'string') return `is ${value}`;
  const isState = param !== undefined && param.name === device.roles.state;
  if (typeof value === 'number' && !isState)
    return `is ${param ? formatQuantity(param, value) : value}`;
  return (isState ? readBinaryState(device, value) : value) ? 'is on' : 'is off';
}

function describeParam(device: Device, paramName: string, value: ParamValue): string {
  const { displayName, params } = device;
  const param = params.find(({ name }) => name === paramName);
  const state = param && describeState(device, param, value);
  if (state !== undefined) return `${displayName} ${state}`;
  const label = param?.label ?? paramName;
  const subject = label === displayName ? label : `${displayName}: ${label}`;
  return `${subject} ${describeValue(device, param, value)}`;
}

/** Describes `values` with the names, labels and units that the owner gave to `devices`. */
export function describeAlertValues(values: ParamValues, devices: Device[]): string {
  const valuesByDeviceName = new Map(Object.entries(values));
  return devices
    .flatMap((device) =>
      Object.entries(valuesByDeviceName.get(device.name) ?? {}).map(([paramName, value]) =>
        describeParam(device, paramName, value),
      ),
    )
    .join(', ');
}

export function truncateAlertText(text: string): string {
  return normalizeLabel(text.slice(0, MAX_ALERT_LENGTH));
}
