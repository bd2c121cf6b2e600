import { hash } from 'node:crypto';
import {
  isJsonObject,
  isRevertTimer,
  PARAM_TYPES,
  type ParamValues,
  type WriteRequest,
} from '@sdc/contracts';
import type { NodeConfig } from '../../nodes';

/** A write of a name has `formerNameHash`; any other is a list of `remove` operations. */
export type ErasingWrite = WriteRequest & { formerNameHash?: string };

/** The writes that erase a former owner's data from a node. */
export interface Erasure {
  id: number;
  writes: ErasingWrite[];
}

function getEntryId(entry: unknown): string | undefined {
  return isJsonObject(entry) && typeof entry.id === 'string' ? entry.id : undefined;
}

function hashName(name: unknown): string {
  return hash('sha256', JSON.stringify(name));
}

function listRemoveOperations(list: unknown) {
  const ids = Array.isArray(list) ? list.map(getEntryId) : [];
  // A revert's timer stays, because it may be all that stops a pump.
  return ids.flatMap((id) =>
    id === undefined || isRevertTimer({ id }) ? [] : { id, operation: 'remove' },
  );
}

/** Returns the writes that erase a board's schedules and scenes, and the selected devices' names. */
export function listErasingWrites(
  config: NodeConfig,
  valuesByKey: Map<number, unknown>,
  shouldEraseName: (deviceName: string) => boolean,
): ErasingWrite[] {
  return [...config.devices.values()].flatMap(({ name: deviceName, params }) =>
    [...params.values()].flatMap(({ key, definition }): ErasingWrite[] => {
      const { name: param, type, properties } = definition;
      const value = valuesByKey.get(key) ?? null;
      if (value === null || !properties.includes('write')) return [];
      if (type === PARAM_TYPES.name && value !== deviceName && shouldEraseName(deviceName)) {
        return [{ deviceName, param, value: deviceName, formerNameHash: hashName(value) }];
      }
      if (type !== PARAM_TYPES.schedules && type !== PARAM_TYPES.scenes) return [];
      const operations = listRemoveOperations(value);
      return operations.length > 0 ? [{ deviceName, param, value: operations }] : [];
    }),
  );
}

/**
 * Removes from the reported `values`, in place, what `write` erases. Returns false if they show
 * that the board no longer holds it, as after the write or a factory reset.
 */
export function eraseReportedValue(values: ParamValues, write: ErasingWrite): boolean {
  const { deviceName, param, value, formerNameHash } = write;
  const deviceValues = Object.hasOwn(values, deviceName) ? values[deviceName] : undefined;
  if (deviceValues === undefined || !Object.hasOwn(deviceValues, param)) return true;
  const reportedValue = deviceValues[param];
  if (Array.isArray(value) && Array.isArray(reportedValue)) {
    const erasedIds = new Set(value.map(getEntryId));
    const entries = reportedValue.filter((entry) => !erasedIds.has(getEntryId(entry)));
    deviceValues[param] = entries;
    return entries.length < reportedValue.length;
  }
  if (hashName(reportedValue) !== formerNameHash) return false;
  deviceValues[param] = value;
  return true;
}
