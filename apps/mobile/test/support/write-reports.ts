import {
  PARAM_TYPES,
  sceneOperationSchema,
  scheduleOperationSchema,
  type Node,
  type ParamValues,
  type Scene,
  type SceneOperation,
  type Schedule,
  type ScheduleOperation,
  type WriteRequest,
} from '@sdc/contracts';
import { findByName } from '../../src/services/nodes/node-selectors';

type Entry = Scene | Schedule;

function applyOperation(entries: Entry[], request: SceneOperation | ScheduleOperation): Entry[] {
  const { operation, ...fields } = request;
  const isListed = entries.some((entry) => entry.id === fields.id);
  // The firmware adds the entry of an edit with an unknown id, which must then have all fields.
  if (!isListed && (operation === 'add' || operation === 'edit')) {
    return [...entries, ('triggers' in fields ? { ...fields, enabled: true } : fields) as Entry];
  }
  if (operation === 'remove') return entries.filter((entry) => entry.id !== fields.id);
  const isToggle = operation === 'enable' || operation === 'disable';
  const changes = isToggle ? { enabled: operation === 'enable' } : fields;
  return entries.map((entry) => (entry.id === fields.id ? { ...entry, ...changes } : entry));
}

/** Returns the reports with which `node` answers a write of schedule or scene operations. */
export function buildOperationReports(node: Node, write: WriteRequest): ParamValues[] {
  const { deviceName, param: paramName, value } = write;
  const param = findByName(findByName(node.services, deviceName)?.params, paramName);
  const schema = param.type === PARAM_TYPES.scenes ? sceneOperationSchema : scheduleOperationSchema;
  let entries = param.value as Entry[];
  const actions: ParamValues[] = [];
  for (const request of schema.array().parse(value)) {
    entries = applyOperation(entries, request);
    const entry = entries.find(({ id }) => id === request.id);
    if (request.operation === 'activate' && entry !== undefined) actions.push(entry.action);
  }
  return [...actions, { [deviceName]: { [paramName]: entries } }];
}
