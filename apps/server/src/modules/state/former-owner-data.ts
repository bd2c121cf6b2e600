import { defineChannel, type EventBus } from '../../platform/events/event-bus';
import type { NodesModule } from '../nodes';
import { listErasingWrites } from './reports/erasures';
import { ReportRepository } from './reports/reports.repository';
import { NodeViewRepository } from './views/node-views.repository';

/** One message per node, because a message of the CLI has a size limit. */
export const nodeReleasedChannel = defineChannel<{ nodeId: string }>('node-released');

/** Keeps the values of one owner from reaching the next, except by a transfer. */
export function addValueDeletionHandlers(nodes: NodesModule, eventBus: EventBus): void {
  const { events, nodeConfigService } = nodes;
  // A reset may be one of the Wi-Fi settings alone, which leaves all other data on the board.
  events.ownershipsEnding.addHandler(async ({ transaction }, ownerships, reason) => {
    if (reason === 'transfer') return;
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const rows = await new NodeViewRepository(transaction).listOwnedNodes(nodeIds);
    const nodes = await nodeConfigService.attachConfigs(rows, transaction);
    const erasures = nodes.map(({ nodeId, config, deviceNames, storedValues }) => ({
      nodeId,
      writes: listErasingWrites(
        config,
        new Map(storedValues.map(([paramKey, value]) => [paramKey, value])),
        // A name that the owner did not give may be the default that a factory reset restores.
        (deviceName) => reason === 'removal' || new Map(deviceNames).has(deviceName),
      ),
    }));
    const repository = new ReportRepository(transaction);
    await repository.insertErasures(erasures.filter(({ writes }) => writes.length > 0));
  });
  events.nodesReleased.addHandler(async (scope, nodeIds) => {
    await new ReportRepository(scope.transaction).deleteValues(nodeIds);
    scope.addCommitCallback(() => {
      for (const nodeId of nodeIds) eventBus.publishMessage(nodeReleasedChannel, { nodeId });
    });
  });
  // Without an owner, a board still reports text that no erasure covers, such as its secrets.
  events.ownershipStarted.addHandler(({ transaction }, { nodeId }) =>
    new ReportRepository(transaction).deleteTextOfClosedConnections(nodeId),
  );
}
