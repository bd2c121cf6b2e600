import {
  canPerformNodeAction,
  type ActorSource,
  type NodeAccess,
  type NodeAction,
} from '@sdc/contracts';
import type { Clock } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { NodeTransaction } from '../node-transaction';
import { NodeAccessRepository, type AccessColumns, type GrantRow } from './node-access.repository';

/** A user's verified access to a node, with the state of the node at the time of the check. */
export interface NodeGrant extends Omit<GrantRow, keyof AccessColumns> {
  access: NodeAccess;
}

/** The user on whose behalf something happens. */
export interface Actor {
  userId: string;
  /** Undefined for a session. */
  source?: ActorSource;
}

export interface NodeRequest extends Actor {
  nodeId: string;
}

interface AccessRequest extends NodeRequest {
  action: NodeAction;
}

export function createAccessError({ userId, nodeId, action }: AccessRequest): ServiceError {
  const detail = `Node access denied: userId=${userId}, nodeId=${nodeId}, action=${action}`;
  return new ServiceError('forbidden', detail);
}

/** Loads users' access to nodes and applies `canPerformNodeAction` to it. */
export class NodeAccessService {
  private readonly repository: NodeAccessRepository;
  private readonly clock: Clock;
  private readonly database: Database;

  constructor({ database, pool, clock }: Pick<Platform, 'database' | 'pool' | 'clock'>) {
    this.repository = new NodeAccessRepository(database, pool);
    this.clock = clock;
    this.database = database;
  }

  /** Throws `forbidden` for an unknown node as well as for insufficient access. */
  async requireAccess(request: AccessRequest): Promise<NodeGrant> {
    const row = await this.repository.findGrant(request.userId, request.nodeId);
    return this.requireGrant(request, row);
  }

  /** Omits the nodes for which `actor` may not perform `action`. */
  async listGrants(actor: Actor, nodeIds: string[], action: NodeAction): Promise<NodeGrant[]> {
    const rows = await this.repository.listGrants(this.database, actor.userId, nodeIds);
    return this.selectPermittedRows(rows, action);
  }

  /** Locks the nodes before the check, so that the access holds until the transaction ends. */
  async lockAccessibleNodes(
    nodeTransaction: NodeTransaction,
    { userId, nodeIds, action }: { userId: string; nodeIds: string[]; action: NodeAction },
  ): Promise<NodeGrant[]> {
    await nodeTransaction.lockNodes(nodeIds);
    const rows = await this.repository.listGrants(nodeTransaction.transaction, userId, nodeIds);
    const rowsByNodeId = new Map(rows.map((row) => [row.nodeId, row]));
    return nodeIds.map((nodeId) =>
      this.requireGrant({ userId, nodeId, action }, rowsByNodeId.get(nodeId)),
    );
  }

  async listReaderIds(nodeId: string): Promise<string[]> {
    const rows = await this.repository.listNodeAccesses(nodeId);
    return this.selectPermittedRows(rows, 'read').map(({ userId }) => userId);
  }

  async listReadableNodeIds(userId: string): Promise<string[]> {
    const rows = await this.repository.listUserAccesses(userId, ['primary', 'secondary']);
    return this.selectPermittedRows(rows, 'read').map(({ nodeId }) => nodeId);
  }

  /** Returns the ownerships that `userId` may read as a secondary user. */
  async listSharedOwnershipIds(userId: string): Promise<number[]> {
    const rows = await this.repository.listUserAccesses(userId, ['secondary']);
    return this.selectPermittedRows(rows, 'read').map(({ ownershipId }) => ownershipId);
  }

  /** Keeps the rows of the `node_accesses` view that permit `action` at this time. */
  selectPermittedRows<Row extends AccessColumns>(rows: Row[], action: NodeAction) {
    const currentTimeMs = this.clock.getTimeMs();
    return rows.flatMap(({ role, accessLevel, accessExpiresAt, ...columns }) => {
      const access = { role, accessLevel, accessExpiresAt: accessExpiresAt?.toISOString() ?? null };
      return canPerformNodeAction(access, action, currentTimeMs) ? [{ ...columns, access }] : [];
    });
  }

  private requireGrant(request: AccessRequest, row?: GrantRow): NodeGrant {
    const [grant] = this.selectPermittedRows(row ? [row] : [], request.action);
    if (grant === undefined) throw createAccessError(request);
    return grant;
  }
}
