import type {
  FleetNode,
  FleetNodeDetail,
  FleetPage,
  FleetQuery,
  FleetSummary,
} from '@sdc/contracts';
import { z } from 'zod';
import type { Database } from '../../../platform/database/database';
import { runTransaction } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';
import type { AdminActionLog } from '../../accounts';
import type { IdentityService } from '../../identities';
import type { NodeConfigService, NodeTransactionRunner, OwnershipService } from '../../nodes';
import { parseCursor, splitPage } from '../page-cursor';
import { copyEarlierConfigs } from './fleet-configs';
import { FleetRepository, type FleetRow } from './fleet.repository';

const positionSchema = z.tuple([z.string(), z.string()]);
/** MAC addresses are stored without the separators that labels and routers show. */
const MAC_ADDRESS_PATTERN = /^[\da-f]{2}([:-][\da-f]{2}){5}$/i;

interface FleetDependencies {
  database: Database;
  adminActionLog: AdminActionLog;
  identityService: IdentityService;
  nodeConfigService: NodeConfigService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipService: OwnershipService;
}

function formatNode(row: FleetRow): FleetNode {
  const { nodeId: id, name, macAddress, ownerEmail, model, fwVersion, isRevoked } = row;
  const presence = {
    online: row.isOnline,
    onlineChangedAt: row.onlineChangedAt?.toISOString() ?? null,
  };
  return { id, name, macAddress, ownerEmail, model, fwVersion, ...presence, isRevoked };
}

function splitSearchWords(search: string): string[] {
  return search
    .split(' ')
    .map((word) => (MAC_ADDRESS_PATTERN.test(word) ? word.replace(/[:-]/g, '') : word));
}

/** All nodes, as administrators and the CLI see them: without values or their history. */
export class FleetService {
  private readonly repository: FleetRepository;

  constructor(private readonly dependencies: FleetDependencies) {
    this.repository = new FleetRepository(dependencies.database);
  }

  /** Has to precede the first list after an upgrade. */
  completeUpgrade(): Promise<void> {
    return copyEarlierConfigs(this.dependencies.database, this.dependencies.nodeConfigService);
  }

  async listNodes({ cursor, limit, search, ...filter }: FleetQuery): Promise<FleetPage> {
    const [sortKey, nodeId] = parseCursor(positionSchema, cursor) ?? ['', ''];
    const range = { after: { sortKey, nodeId }, limit: limit + 1 };
    const foundRows = await (search
      ? this.repository.searchNodes(splitSearchWords(search), filter, range)
      : this.repository.listNodes(filter, range));
    const { rows, nextCursor } = splitPage(foundRows, limit, (row) => [row.sortKey, row.nodeId]);
    return { nodes: rows.map(formatNode), nextCursor };
  }

  async getSummary(): Promise<FleetSummary> {
    const rows = await this.repository.listBuilds();
    const { nodeCount = 0, offlineCount = 0 } = rows[0] ?? {};
    const builds = rows.map(({ model, fwVersion }) => ({ model, fwVersion }));
    return { nodeCount, offlineCount, builds };
  }

  async getNode(nodeId: string): Promise<FleetNodeDetail> {
    const node = await this.requireNode(nodeId);
    const intervals = await this.repository.listOfflineIntervals(nodeId);
    const offlineIntervals = intervals.map(({ startTime, endTime }) => ({
      startTime: startTime.toISOString(),
      endTime: endTime.toISOString(),
    }));
    return { ...formatNode(node), offlineIntervals };
  }

  releaseNode(adminUserId: string | null, nodeId: string): Promise<void> {
    const { adminActionLog, nodeTransactionRunner, ownershipService } = this.dependencies;
    return nodeTransactionRunner.runTransaction(async (scope) => {
      if (!(await ownershipService.releaseNode(scope, nodeId))) {
        throw new ServiceError('forbidden', `Node is unknown or has no owner: nodeId=${nodeId}`, {
          userMessage: 'This node has no owner any more',
        });
      }
      const action = { adminUserId, type: 'node.released', target: nodeId } as const;
      await adminActionLog.recordAction(action, scope.transaction);
    });
  }

  revokeNode(adminUserId: string | null, nodeId: string, options?: { allowUnknown?: true }) {
    const { adminActionLog, database, identityService } = this.dependencies;
    return runTransaction(database, async (scope) => {
      if (!(await identityService.revokeIdentity(scope, nodeId, options))) {
        throw createUnknownNodeError(nodeId);
      }
      const action = { adminUserId, type: 'node.revoked', target: nodeId } as const;
      await adminActionLog.recordAction(action, scope.transaction);
    });
  }

  private async requireNode(nodeId: string): Promise<FleetRow> {
    const node = await this.repository.findNode(nodeId);
    if (node === undefined) throw createUnknownNodeError(nodeId);
    return node;
  }
}

function createUnknownNodeError(nodeId: string): ServiceError {
  return new ServiceError('forbidden', `Node is unknown: nodeId=${nodeId}`, {
    userMessage: 'This server has no such node',
  });
}
