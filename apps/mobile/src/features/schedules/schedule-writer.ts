import { hex } from '@scure/base';
import {
  canRunOnWrongDay,
  MAX_AUTOMATION_ID_BYTES,
  normalizeParamValue,
  type Node,
  type ParamValue,
  type ParamValues,
  type ScheduleOperation,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { findByName, type NodeStore, type Services, type WriteFailure } from '../../services';
import { describeFailure, getOutcomeFailure } from '../action-editor';
import { areOperationsReported, selectChangedFields, type EntryFields } from './entry-comparison';
import { findEntry, findScheduleList, type ScheduleEntry } from './schedule-list';

type ScheduleFailure =
  | WriteFailure
  /** With `not_stored`, the node answered with a list that does not show the change. */
  | { reason: 'not_stored' | 'dates_unsupported' | 'unsupported' }
  | { reason: 'limit_reached'; limit: number };

export function describeScheduleFailure(failure: ScheduleFailure): string {
  switch (failure.reason) {
    case 'limit_reached':
      return t('automations.failures.limit_reached', { count: failure.limit });
    case 'not_stored':
    case 'dates_unsupported':
    case 'unsupported':
      return t(`automations.failures.${failure.reason}`);
    default:
      return describeFailure(failure);
  }
}

/** Called for each attempt with the latest report, which may already show an earlier attempt. */
export type OperationPlanner = (node: Node) => ScheduleOperation[];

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
export function planSave(node: Node, id: string, fields: EntryFields): ScheduleOperation[] {
  const entry = findEntry(node, id);
  const changes = selectChangedFields(entry, fields);
  if (Object.keys(changes).length === 0) return [];
  if (changes.action) changes.action = normalizeAction(node, changes.action);
  const { name, action, triggers } = changes;
  return entry === undefined && name !== undefined && action && triggers
    ? [{ id, operation: 'add', ...changes, name, action, triggers }]
    : [{ id, operation: 'edit', ...changes }];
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

export function planRemoval(node: Node, id: string): ScheduleOperation[] {
  return findEntry(node, id) ? [{ id, operation: 'remove' }] : [];
}

/** Arduino 2.x stores a date without its `validity`, and nothing in its config announces that. */
function isValidityIgnored(entry: ScheduleEntry, operations: ScheduleOperation[]): boolean {
  const hasValidity = operations.some((operation) => 'validity' in operation);
  return hasValidity && entry.validity === undefined && canRunOnWrongDay(entry);
}

/** Restores `previousEntry`, but leaves no date enabled. */
function planRollback(
  entry: ScheduleEntry,
  previousEntry: ScheduleEntry | undefined,
): ScheduleOperation[] {
  const { id } = entry;
  if (previousEntry === undefined) return [{ id, operation: 'remove' }];
  const edit = { id, operation: 'edit', ...selectChangedFields(entry, previousEntry) } as const;
  const staysEnabled = previousEntry.enabled && !canRunOnWrongDay(previousEntry);
  return staysEnabled ? [edit] : [{ id, operation: 'disable' }, edit];
}

/** Resolves with null only if the list that the node reports shows every planned operation. */
export async function writeOperations(
  nodeStore: NodeStore,
  { nodeId, id }: { nodeId: string; id: string },
  planOperations: OperationPlanner,
): Promise<ScheduleFailure | null> {
  const findNode = () => nodeStore.state.getState().nodesById.get(nodeId);
  const node = findNode();
  if (node === undefined) return { reason: 'forbidden' };
  const operations = planOperations(node);
  if (operations.length === 0) return null;
  const list = findScheduleList(node);
  if (list === undefined) return { reason: 'unsupported' };
  if (list.reachedLimit !== null && !findEntry(node, id)) {
    return { reason: 'limit_reached', limit: list.reachedLimit };
  }

  const outcome = await nodeStore.writeParam(list.address, operations, { isSilent: true });
  if (outcome.status !== 'applied') return getOutcomeFailure(outcome);
  // The firmware reports the list, and thereby settles the write, also when it refuses the change.
  const entry = findEntry(findNode() ?? node, id);
  if (areOperationsReported(entry, operations)) return null;
  if (!entry || !isValidityIgnored(entry, operations)) return { reason: 'not_stored' };
  const rollback = planRollback(entry, findEntry(node, id));
  const rollbackOutcome = await nodeStore.writeParam(list.address, rollback, { isSilent: true });
  return getOutcomeFailure(rollbackOutcome) ?? { reason: 'dates_unsupported' };
}
