import { findRoleParam, type Device, type Param } from '@sdc/contracts';
import type { Period } from './period';

/** One value whose history can be charted. */
export interface HistorySource {
  device: Device;
  param: Param;
}

/** Another value under the name that the legend shows, or the period before. */
export type Comparison = (HistorySource & { label: string }) | 'period' | null;

export interface HistoryViewProps {
  source: HistorySource;
  comparison: Comparison;
  period: Period;
  onPeriodChange: (period: Period) => void;
  width: number;
}

/** Firmware reports the state of a lock or a contact as a boolean or as a code. */
export function isStateParam({ name, dataType }: Param, device?: Device): boolean {
  return dataType === 'bool' || name === device?.roles.lock || name === device?.roles.state;
}

/** A setting or a state holds its value until the next change; a measurement varies in between. */
export function isStepped({ device, param }: HistorySource): boolean {
  return isStateParam(param, device) || param.properties.includes('write');
}

/** Returns the params that have a history: the one that the kind is about, then the measurements. */
export function listHistoryParams(device: Device): Param[] {
  const { counter, currentTemperature, reading, level, lock, position, state } = device.roles;
  const mainName = counter ?? currentTemperature ?? reading ?? level ?? lock ?? position ?? state;
  const getRank = (param: Param) =>
    param.name === mainName ? -1 : Number(isStepped({ device, param }));
  return device.params
    .filter(
      ({ dataType, uiType, isHidden, properties }) =>
        ['bool', 'int', 'float'].includes(dataType) &&
        uiType !== 'trigger' &&
        !isHidden &&
        properties.includes('read'),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}

/** A thermostat shows its target beside the temperature of the room. */
export function findDefaultComparedParam({ device, param }: HistorySource): Param | undefined {
  const target = findRoleParam(device, 'targetTemperature');
  return param.name === device.roles.currentTemperature
    ? listHistoryParams(device).find((other) => other === target)
    : undefined;
}
