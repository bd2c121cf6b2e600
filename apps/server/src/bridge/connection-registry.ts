import { LRUCache } from 'lru-cache';
import { DuplicateFilter } from './duplicate-filter';
import type { NodeConnection } from './node-connection';

const MAX_DUPLICATE_FILTER_COUNT = 10_000;

/** The current connection of each node that is connected to this process. */
export class ConnectionRegistry {
  private readonly connections = new Map<string, NodeConnection>();
  /** A filter outlives its connection, because a node also retransmits after it has reconnected. */
  private readonly duplicateFilters = new LRUCache<string, DuplicateFilter>({
    max: MAX_DUPLICATE_FILTER_COUNT,
    memoMethod: () => new DuplicateFilter(),
  });

  /** Replaces any previous connection of the node. */
  async openConnection(connection: NodeConnection): Promise<void> {
    const { nodeId } = connection;
    this.connections.get(nodeId)?.closeAsReplaced();
    this.connections.set(nodeId, connection);
    await connection.open(this.duplicateFilters.memo(nodeId), () => {
      if (this.connections.get(nodeId) === connection) this.connections.delete(nodeId);
    });
  }

  findConnection(nodeId: string): NodeConnection | undefined {
    return this.connections.get(nodeId);
  }

  listConnections(): NodeConnection[] {
    return [...this.connections.values()];
  }
}
