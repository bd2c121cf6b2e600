import {
  isJsonObject,
  isRevertTimer,
  PARAM_TYPES,
  type ParamValue,
  type ParamValues,
  type WriteRequest,
} from '@sdc/contracts';
import type { ParamConfig } from '../../nodes';
import type { ReportedState } from './reported-state';

function getEntryId(entry: unknown): string | undefined {
  return isJsonObject(entry) && typeof entry.id === 'string' ? entry.id : undefined;
}

/** Returns undefined if the param holds nothing of the owner's. */
function findErasingValue(
  deviceName: string,
  { type, properties }: ParamConfig['definition'],
  value: unknown,
): ParamValue | undefined {
  if (!properties.includes('write')) return undefined;
  if (type === PARAM_TYPES.name) return value === deviceName ? undefined : deviceName;
  if (type !== PARAM_TYPES.schedules && type !== PARAM_TYPES.scenes) return undefined;
  const ids = Array.isArray(value) ? value.map(getEntryId) : [];
  // A revert's timer stays, because it may be all that stops a pump.
  const operations = ids.flatMap((id) =>
    id === undefined || isRevertTimer({ id }) ? [] : { id, operation: 'remove' },
  );
  return operations.length > 0 ? operations : undefined;
}

/** Returns the writes that erase the device names, schedules and scenes on a board. */
export function listErasingWrites(state: ReportedState): WriteRequest[] {
  return [...state.config.devices.values()].flatMap(({ name: deviceName, params }) =>
    [...params.values()].flatMap(({ key, definition }) => {
      const value = findErasingValue(deviceName, definition, state.getValue(key));
      return value === undefined ? [] : { deviceName, param: definition.name, value };
    }),
  );
}

/** Changes `values` in place to those that the board holds after `erasingWrites`. */
export function eraseValues(values: ParamValues, erasingWrites: WriteRequest[]): void {
  for (const { deviceName, param, value } of erasingWrites) {
    const deviceValues = Object.hasOwn(values, deviceName) ? values[deviceName] : undefined;
    if (deviceValues === undefined || !Object.hasOwn(deviceValues, param)) continue;
    const reportedValue = deviceValues[param];
    if (!Array.isArray(value)) {
      deviceValues[param] = value;
    } else if (Array.isArray(reportedValue)) {
      const erasedIds = new Set(value.map(getEntryId));
      deviceValues[param] = reportedValue.filter((entry) => !erasedIds.has(getEntryId(entry)));
    }
  }
}
