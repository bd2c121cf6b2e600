import { defineChannel, type EventBus } from '../../platform/events/event-bus';
import type { NodesModule } from '../nodes';
import { listErasingWrites } from './reports/erasures';
import { ReportedState } from './reports/reported-state';
import { ReportRepository } from './reports/reports.repository';

/** One message per node, because a message of the CLI has a size limit. */
export const nodeReleasedChannel = defineChannel<{ nodeId: string }>('node-released');

/** Keeps the values of one owner from reaching the next, except by a transfer. */
export function addValueDeletionHandlers(nodes: NodesModule, eventBus: EventBus): void {
  const { events, nodeConfigService } = nodes;
  events.nodesReleased.addHandler(async (scope, nodeIds, reason) => {
    const repository = new ReportRepository(scope.transaction);
    // At a reset, the board has erased the owner's data itself.
    if (reason === 'removal') {
      const rows = await repository.listStoredStates(nodeIds);
      const states = await nodeConfigService.attachConfigs(rows, scope.transaction);
      const erasures = states.map(({ nodeId, config, storedValues }) => ({
        nodeId,
        writes: listErasingWrites(new ReportedState(nodeId, config, storedValues)),
      }));
      await repository.insertErasures(erasures.filter(({ writes }) => writes.length > 0));
    }
    await repository.deleteValues(nodeIds);
    scope.addCommitCallback(() => {
      for (const nodeId of nodeIds) eventBus.publishMessage(nodeReleasedChannel, { nodeId });
    });
  });
  // Without an owner, a board still reports text that no erasure covers, such as its secrets.
  events.ownershipStarted.addHandler(({ transaction }, { nodeId }) =>
    new ReportRepository(transaction).deleteTextOfClosedConnections(nodeId),
  );
}
