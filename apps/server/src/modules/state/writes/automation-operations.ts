import {
  isJsonObject,
  sceneOperationSchema,
  scheduleOperationSchema,
  SERVICE_TYPES,
  type ParamValue,
  type ParamValues,
  type SceneOperation,
  type ScheduleOperation,
  type WriteRequest,
} from '@sdc/contracts';
import {
  getEntryAction,
  getRequiredActions,
  isAutomationService,
  listActionTargets,
  type DeviceConfig,
  type ParamConfig,
} from '../../nodes';
import type { WriteConfirmation } from './write-channels';
import {
  createValueError,
  requireAction,
  requireIntactString,
  requireValidValue,
  requireWritableParam,
  type WriteContext,
} from './write-target';

type Operation = SceneOperation | ScheduleOperation;
type EntriesById = Map<unknown, Record<string, unknown>>;

interface AutomationWrite {
  context: WriteContext;
  request: WriteRequest;
  device: DeviceConfig;
  param: ParamConfig;
  /** The list of scenes or schedules that the node reported last. */
  storedValue: ParamValue;
}

function parseOperation({ device, request }: AutomationWrite, input: unknown): Operation {
  const isScene = device.type === SERVICE_TYPES.scenes;
  const result = (isScene ? sceneOperationSchema : scheduleOperationSchema).safeParse(input, {
    error: ({ path = [] }) => `Check the ${path.map(String).join('.') || 'entry'} field`,
  });
  if (result.success) return result.data;
  throw createValueError(request, result.error.issues.map(({ message }) => message).join('. '));
}

/** Authorizes and normalizes each value of `action` as a direct write. */
function normalizeAction(context: WriteContext, action: ParamValues): ParamValues {
  const deviceEntries = Object.entries(action).map(([deviceName, values]) => {
    const paramEntries = Object.entries(values).map(([paramName, value]) => {
      const request = { deviceName, param: paramName, value };
      const { device, param } = requireWritableParam(context, request);
      // The target could be edited after this check, or run its own caller without end.
      if (isAutomationService(device)) {
        throw createValueError(request, "A scene or schedule can't run or change another one");
      }
      return [paramName, requireValidValue(context, param, request)] as const;
    });
    return [deviceName, Object.fromEntries(paramEntries)] as const;
  });
  return Object.fromEntries(deviceEntries.filter(([, values]) => Object.keys(values).length > 0));
}

/** Only a user who could have created the entry may run, change or remove it. */
function requireEntryAccess({ context, device }: AutomationWrite, entry: unknown): void {
  for (const target of listActionTargets(context.config, entry)) {
    const isNested = target !== undefined && isAutomationService(target);
    requireAction(context, isNested ? 'manage' : getRequiredActions(target).write, device.name);
  }
}

/** Refuses what the firmware would drop silently, and applies `operation` to `entries`. */
function applyOperation(write: AutomationWrite, entries: EntriesById, operation: Operation) {
  const { context, request, device, param } = write;
  const entry = entries.get(operation.id);
  requireEntryAccess(write, entry);
  if (operation.operation === 'remove') {
    entries.delete(operation.id);
  } else if (operation.operation !== 'add' && operation.operation !== 'edit') {
    // The node may hold an entry whose report was lost, and its action cannot be checked.
    if (!entry) requireAction(context, 'manage', device.name);
  } else if (entry) {
    if (operation.operation === 'add') throw createValueError(request, 'This entry already exists');
    entries.set(operation.id, { ...entry, ...operation });
  } else {
    // The firmware treats the edit of an unknown id as an addition, which needs all fields.
    parseOperation(write, { ...operation, operation: 'add' });
    const { maxItemCount } = param.definition;
    if (maxItemCount !== null && entries.size >= maxItemCount) {
      throw createValueError(
        request,
        `The device holds at most ${maxItemCount}. Delete one first.`,
      );
    }
    entries.set(operation.id, operation);
  }
}

function listActionParamKeys({ config }: WriteContext, entry: unknown): number[] {
  return Object.entries(getEntryAction(entry)).flatMap(([deviceName, values]) =>
    Object.keys(values ?? {}).flatMap(
      (paramName) => config.devices.get(deviceName)?.params.get(paramName)?.key ?? [],
    ),
  );
}

/** Validates a write to the scene or schedule service, whose value is a list of operations. */
export function prepareAutomationWrite(write: AutomationWrite) {
  const { context, request, param, storedValue } = write;
  const inputs = requireValidValue(context, param, request);
  // The schedule service answers an empty list with its entries; the scene service ignores it.
  const minOperationCount = write.device.type === SERVICE_TYPES.schedule ? 0 : 1;
  if (!Array.isArray(inputs) || inputs.length < minOperationCount) {
    throw createValueError(request, 'Enter at least one operation');
  }
  const storedEntries: unknown[] = Array.isArray(storedValue) ? storedValue : [];
  const entries: EntriesById = new Map(
    storedEntries.filter(isJsonObject).map((entry) => [entry.id, entry]),
  );
  const confirmation: WriteConfirmation = {
    paramKey: param.key,
    isAppliedOnDelivery: false,
    resultParamKeys: [],
  };

  // Activity must name an entry also after it has been removed from the node.
  const activityValue: ParamValue[] = [];

  const operations = inputs.map((input) => {
    const operation = parseOperation(write, input);
    for (const field of Object.values(operation)) requireIntactString(context, request, field);
    if ('action' in operation && operation.action) {
      operation.action = normalizeAction(context, operation.action);
    }
    const name = entries.get(operation.id)?.name;
    // An edit without fields only makes the firmware recompute its timer, as for a new time zone.
    const isChange = operation.operation !== 'edit' || Object.keys(operation).length > 2;
    if (isChange) activityValue.push(typeof name === 'string' ? { name, ...operation } : operation);
    applyOperation(write, entries, operation);
    // The last operation decides whether the firmware reports the list.
    confirmation.isAppliedOnDelivery = ['activate', 'deactivate'].includes(operation.operation);
    if (confirmation.isAppliedOnDelivery) {
      confirmation.resultParamKeys.push(...listActionParamKeys(context, entries.get(operation.id)));
    }
    return operation;
  });
  if (!confirmation.isAppliedOnDelivery) confirmation.resultParamKeys.push(param.key);
  return { value: operations, confirmation, activityValue };
}
