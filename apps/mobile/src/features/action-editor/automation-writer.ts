import { hex } from '@scure/base';
import {
  canRunOnWrongDay,
  MAX_AUTOMATION_ID_BYTES,
  normalizeParamValue,
  type Node,
  type ParamValue,
  type ParamValues,
} from '@sdc/contracts';
import { findByName, type NodeStore, type Services } from '../../services';
import {
  findStorageFailure,
  getOutcomeFailure,
  type AutomationFailure,
} from './automation-failure';
import {
  findAutomationList,
  findEntry,
  type AutomationEntry,
  type EntryKey,
} from './automation-list';
import {
  areOperationsReported,
  selectChangedFields,
  type EntryFields,
  type Operation,
} from './entry-comparison';

/** Called for each attempt with the latest report, which may already show an earlier attempt. */
export type OperationPlanner = (node: Node) => Operation[];

export function generateEntryId({ getRandomBytes }: Services): string {
  return hex.encode(getRandomBytes(MAX_AUTOMATION_ID_BYTES / 2));
}

/** Clamps and snaps as the server does, so that the result can be compared with the report. */
function normalizeAction(node: Node, action: ParamValues): ParamValues {
  function normalizeValue(deviceName: string, paramName: string, value: ParamValue) {
    const param = findByName(findByName(node.devices, deviceName)?.params, paramName);
    const result = param && normalizeParamValue(param, value);
    return result?.isValid ? result.value : value;
  }
  return Object.fromEntries(
    Object.entries(action).map(([deviceName, values]) => [
      deviceName,
      Object.fromEntries(
        Object.entries(values).map(([name, value]) => [
          name,
          normalizeValue(deviceName, name, value),
        ]),
      ),
    ]),
  );
}

/** Returns no operation if `node` already has `fields`. */
export function planSave(node: Node, key: EntryKey, fields: EntryFields): Operation[] {
  const entry = findEntry(node, key);
  const changes = selectChangedFields(entry, fields);
  if (Object.keys(changes).length === 0) return [];
  if (changes.action) changes.action = normalizeAction(node, changes.action);
  const { name, action } = changes;
  return entry === undefined && name !== undefined && action
    ? [{ id: key.id, operation: 'add', ...changes, name, action }]
    : [{ id: key.id, operation: 'edit', ...changes }];
}

/**
 * A node whose confirmation was lost already has the entry and ignores a second `add`. It accepts
 * `edit` in either case, and adds the entry if the id is unknown.
 */
export function createRetryPlanner(planOperations: OperationPlanner): OperationPlanner {
  return (node) =>
    planOperations(node).map((item) =>
      item.operation === 'add' ? { ...item, operation: 'edit' } : item,
    );
}

export function planRemoval(node: Node, key: EntryKey): Operation[] {
  return findEntry(node, key) ? [{ id: key.id, operation: 'remove' }] : [];
}

/** Arduino 2.x stores a date without its `validity`, and nothing in its config announces that. */
function isValidityIgnored(entry: AutomationEntry, operations: Operation[]): boolean {
  const hasValidity = operations.some((operation) => 'validity' in operation);
  return hasValidity && entry.validity === undefined && canRunOnWrongDay(entry);
}

/** Restores `previousEntry`, but leaves no date enabled. */
function planRollback(
  entry: AutomationEntry,
  previousEntry: AutomationEntry | undefined,
): Operation[] {
  const { id } = entry;
  if (previousEntry === undefined) return [{ id, operation: 'remove' }];
  const edit = { id, operation: 'edit', ...selectChangedFields(entry, previousEntry) } as const;
  const staysEnabled = previousEntry.enabled && !canRunOnWrongDay(previousEntry);
  return staysEnabled ? [edit] : [{ id, operation: 'disable' }, edit];
}

/** Resolves with null only if the list that the node reports shows every planned operation. */
export async function writeOperations(
  nodeStore: NodeStore,
  { nodeId, ...key }: EntryKey & { nodeId: string },
  planOperations: OperationPlanner,
): Promise<AutomationFailure | null> {
  const findNode = () => nodeStore.state.getState().nodesById.get(nodeId);
  const node = findNode();
  if (node === undefined) return { reason: 'forbidden' };
  const operations = planOperations(node);
  if (operations.length === 0) return null;
  const storageFailure = findStorageFailure(node, key);
  const list = findAutomationList(node, key.kind);
  if (storageFailure || !list) return storageFailure;

  const outcome = await nodeStore.writeParam(list.address, operations, { isSilent: true });
  if (outcome.status !== 'applied') return getOutcomeFailure(outcome);
  // The firmware reports the list, and thereby settles the write, also when it refuses the change.
  const entry = findEntry(findNode() ?? node, key);
  if (areOperationsReported(entry, operations)) return null;
  if (!entry || !isValidityIgnored(entry, operations)) return { reason: 'not_stored' };
  const rollback = planRollback(entry, findEntry(node, key));
  const rollbackOutcome = await nodeStore.writeParam(list.address, rollback, { isSilent: true });
  return getOutcomeFailure(rollbackOutcome) ?? { reason: 'dates_unsupported' };
}
