import {
  scheduleOperationSchema,
  type Node,
  type ParamValues,
  type Schedule,
  type ScheduleOperation,
  type WriteRequest,
} from '@sdc/contracts';
import { findByName } from '../../src/services/nodes/node-selectors';

function applyOperation(entries: Schedule[], request: ScheduleOperation): Schedule[] {
  const { operation, ...fields } = request;
  const isListed = entries.some((entry) => entry.id === fields.id);
  // The firmware adds the entry of an edit with an unknown id, which must then have all fields.
  if (!isListed && (operation === 'add' || operation === 'edit')) {
    return [...entries, { ...fields, enabled: true } as Schedule];
  }
  if (operation === 'remove') return entries.filter((entry) => entry.id !== fields.id);
  const isToggle = operation === 'enable' || operation === 'disable';
  const changes = isToggle ? { enabled: operation === 'enable' } : fields;
  return entries.map((entry) => (entry.id === fields.id ? { ...entry, ...changes } : entry));
}

/** Returns the reports with which `node` answers a write of schedule operations. */
export function buildOperationReports(node: Node, write: WriteRequest): ParamValues[] {
  const { deviceName, param: paramName, value } = write;
  const param = findByName(findByName(node.services, deviceName)?.params, paramName);
  const operations = scheduleOperationSchema.array().parse(value);
  const entries = operations.reduce(applyOperation, param.value as Schedule[]);
  return [{ [deviceName]: { [paramName]: entries } }];
}
