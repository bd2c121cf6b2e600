import {
  formatQuantity,
  normalizeLabel,
  readBinaryState,
  readNamedState,
  type Device,
  type Param,
  type ParamValue,
  type ParamValues,
  type StateName,
} from '@sdc/contracts';

const MAX_ALERT_LENGTH = 200;

const STATE_PHRASES: Record<Exclude<StateName, 'partlyOpen'>, string> = {
  locked: 'is locked',
  unlocked: 'is unlocked',
  jammed: 'is jammed',
  open: 'is open',
  closed: 'is closed',
  motion: 'detects motion',
  noMotion: 'detects no motion',
  leak: 'detects water',
  dry: 'is dry',
  smoke: 'detects smoke',
  noSmoke: 'detects no smoke',
  ringing: 'is ringing',
  notRinging: 'is not ringing',
};

/** Returns a predicate such as "is jammed", if the device's kind has its own words for `value`. */
function describeState(device: Device, param: Param, value: ParamValue): string | undefined {
  const state = readNamedState(device, param, value);
  if (state === null) return undefined;
  const { name, percent = 0 } = state;
  return name === 'partlyOpen' ? `is ${percent}% open` : STATE_PHRASES[name];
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
