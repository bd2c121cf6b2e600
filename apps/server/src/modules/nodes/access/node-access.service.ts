import { canPerformNodeAction, type NodeAccess, type NodeAction } from '@sdc/contracts';
import type { Actor } from '../../../platform/actor';
import type { Clock } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { NodeTransaction } from '../node-transaction';
import { NodeAccessRepository, type AccessColumns, type GrantRow } from './node-access.repository';

/** An actor's verified access to a node, with the state of the node at the time of the check. */
export interface NodeGrant extends Omit<GrantRow, keyof AccessColumns> {
  access: NodeAccess;
}

export interface NodeRequest extends Actor {
  nodeId: string;
}

interface AccessRequest extends NodeRequest {
  action: NodeAction;
}

interface GroupAccessRequest extends Actor {
  nodeIds: string[];
  action: NodeAction;
}

export function createAccessError({ userId, nodeId, action }: AccessRequest): ServiceError {
  const detail = `Node access denied: userId=${userId}, nodeId=${nodeId}, action=${action}`;
  return new ServiceError('forbidden', detail);
}

function buildAccess({ role, accessLevel, accessExpiresAt }: AccessColumns): NodeAccess {
  return { role, accessLevel, accessExpiresAt: accessExpiresAt?.toISOString() ?? null };
}

/** An API token has no scope on a node outside its `nodeIds`. */
function limitAccess(access: NodeAccess, { apiToken }: Actor, nodeId: string): NodeAccess {
  if (apiToken === undefined) return access;
  const { scopes, nodeIds } = apiToken;
  return { ...access, tokenScopes: nodeIds === null || nodeIds.has(nodeId) ? scopes : [] };
}

/** Loads actors' access to nodes and applies `canPerformNodeAction` to it. */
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
  async listGrants(
    actor: Actor,
    nodeIds: string[],
    action: NodeAction,
    database = this.database,
  ): Promise<NodeGrant[]> {
    const rows = await this.repository.listGrants(database, actor.userId, nodeIds);
    return this.selectActorRows(actor, rows, action);
  }

  /** Throws `forbidden` unless `actor` may perform `action` on all nodes. */
  requireGrants(
    actor: Actor,
    nodeIds: string[],
    action: NodeAction,
    database = this.database,
  ): Promise<NodeGrant[]> {
    return this.loadRequiredGrants(database, { ...actor, nodeIds, action });
  }

  /** Locks the nodes before the check, so that the access holds until the transaction ends. */
  async lockAccessibleNodes(
    nodeTransaction: NodeTransaction,
    request: GroupAccessRequest,
  ): Promise<NodeGrant[]> {
    await nodeTransaction.lockNodes(request.nodeIds);
    return this.loadRequiredGrants(nodeTransaction.transaction, request);
  }

  async listReaderIds(nodeId: string): Promise<string[]> {
    const rows = await this.repository.listNodeAccesses(nodeId);
    return this.selectPermittedRows(rows, 'read').map(({ userId }) => userId);
  }

  /** Lists the oldest ownership first. */
  async listReadableNodeIds(actor: Actor): Promise<string[]> {
    const rows = await this.repository.listUserAccesses(actor.userId, ['primary', 'secondary']);
    return this.selectActorRows(actor, rows, 'read')
      .sort((first, second) => first.ownershipId - second.ownershipId)
      .map(({ nodeId }) => nodeId);
  }

  /** Returns the ownerships that `userId` may read as a secondary user. */
  async listSharedOwnershipIds(userId: string): Promise<number[]> {
    const rows = await this.repository.listUserAccesses(userId, ['secondary']);
    return this.selectPermittedRows(rows, 'read').map(({ ownershipId }) => ownershipId);
  }

  /** Keeps the rows of the `node_accesses` view that permit `action` at this time. */
  selectPermittedRows<Row extends AccessColumns>(
    rows: Row[],
    action: NodeAction,
    getAccess: (row: Row) => NodeAccess = buildAccess,
  ) {
    const currentTimeMs = this.clock.getTimeMs();
    return rows.flatMap((row) => {
      const { role, accessLevel, accessExpiresAt, ...columns } = row;
      const access = getAccess(row);
      return canPerformNodeAction(access, action, currentTimeMs) ? [{ ...columns, access }] : [];
    });
  }

  /** Keeps the rows of `actor`'s user that permit `action` within the limits of `actor`. */
  selectActorRows<Row extends AccessColumns & { nodeId: string }>(
    actor: Actor,
    rows: Row[],
    action: NodeAction,
  ) {
    return this.selectPermittedRows(rows, action, (row) =>
      limitAccess(buildAccess(row), actor, row.nodeId),
    );
  }

  private async loadRequiredGrants(
    database: Database,
    { nodeIds, ...request }: GroupAccessRequest,
  ) {
    const rows = await this.repository.listGrants(database, request.userId, nodeIds);
    const rowsByNodeId = new Map(rows.map((row) => [row.nodeId, row]));
    return nodeIds.map((nodeId) =>
      this.requireGrant({ ...request, nodeId }, rowsByNodeId.get(nodeId)),
    );
  }

  private requireGrant(request: AccessRequest, row?: GrantRow): NodeGrant {
    const [grant] = this.selectActorRows(request, row ? [row] : [], request.action);
    if (grant === undefined) throw createAccessError(request);
    return grant;
  }
}
