import { isJsonObject, PARAM_TYPES, type ParamValue, type WriteRequest } from '@sdc/contracts';
import { defineChannel, type EventBus } from '../../platform/events/event-bus';
import type { NodesModule, ParamConfig } from '../nodes';
import type { ReportedState } from './reports/reported-state';
import { ReportRepository } from './reports/reports.repository';

export interface NodeRelease {
  nodeId: string;
  /** The board has erased the owner's data itself. */
  isReset: boolean;
}

/** One message per node, because a message of the CLI has a size limit. */
export const nodeReleasedChannel = defineChannel<NodeRelease>('node-released');

/** Returns undefined if the param holds nothing of the owner's. */
function findErasingValue(
  deviceName: string,
  { type, properties }: ParamConfig['definition'],
  value: unknown,
): ParamValue | undefined {
  if (!properties.includes('write')) return undefined;
  if (type === PARAM_TYPES.name) return value === deviceName ? undefined : deviceName;
  if (type !== PARAM_TYPES.schedules && type !== PARAM_TYPES.scenes) return undefined;
  const entries = Array.isArray(value) ? value.filter(isJsonObject) : [];
  const operations = entries.flatMap(({ id }) =>
    typeof id === 'string' ? { id, operation: 'remove' } : [],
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

/** Keeps the stored values of one owner from reaching the next, except by a transfer. */
export function addValueDeletionHandlers({ events }: NodesModule, eventBus: EventBus): void {
  events.nodesReleased.addHandler(async (scope, nodeIds, reason) => {
    await new ReportRepository(scope.transaction).deleteValues(nodeIds);
    scope.addCommitCallback(() => {
      for (const nodeId of nodeIds) {
        eventBus.publishMessage(nodeReleasedChannel, { nodeId, isReset: reason === 'reset' });
      }
    });
  });
  // A board that was removed while offline reports the owner's data again at its next boot.
  events.ownershipStarted.addHandler(({ transaction }, { nodeId }) =>
    new ReportRepository(transaction).deleteTextOfClosedConnections(nodeId),
  );
}
