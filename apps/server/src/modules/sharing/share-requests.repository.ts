import type { ShareRequest } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

/** A request with the id and name of its recipient, which the public `ShareRequest` does not reveal. */
export interface StoredShareRequest extends Omit<ShareRequest, 'nodeIds'> {
  toUserId: string;
  toDisplayName: string | null;
}

interface RequestFilter {
  fromUserId?: string;
  toUserId?: string;
}

type RequestQuery = ReturnType<ShareRequestRepository['selectRequests']>;

async function readRequests(query: RequestQuery): Promise<StoredShareRequest[]> {
  const rows = await query.execute();
  return rows.map((row) => ({
    ...row,
    fromDisplayName: row.fromDisplayName ?? undefined,
    accessExpiresAt: row.accessExpiresAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }));
}

function buildNodeColumns(nodes: ShareRequest['nodes']) {
  return { nodeIds: nodes.map(({ id }) => id), nodes: JSON.stringify(nodes) };
}

export class ShareRequestRepository {
  constructor(private readonly database: Database) {}

  async insertRequest(request: StoredShareRequest): Promise<void> {
    const { fromEmail, fromDisplayName, toEmail, toDisplayName, nodes, ...columns } = request;
    await this.database
      .insertInto('shareRequests')
      .values({ ...columns, ...buildNodeColumns(nodes) })
      .execute();
  }

  async updateRequest({ id, status, nodes }: StoredShareRequest): Promise<void> {
    await this.database
      .updateTable('shareRequests')
      .set({ status, ...buildNodeColumns(nodes) })
      .where('id', '=', id)
      .execute();
  }

  async findRequest(id: string): Promise<StoredShareRequest | undefined> {
    const [request] = await readRequests(this.selectRequests().where('id', '=', id));
    return request;
  }

  listOpenRequests(filter: RequestFilter, currentTime: Date): Promise<StoredShareRequest[]> {
    return readRequests(
      this.selectOpenRequests(currentTime).where((builder) => builder.and(filter)),
    );
  }

  async lockOpenRequest(id: string, currentTime: Date): Promise<StoredShareRequest | undefined> {
    const query = this.selectOpenRequests(currentTime).where('id', '=', id);
    const [request] = await readRequests(query.forUpdate());
    return request;
  }

  lockNodeRequests(nodeIds: string[]): Promise<StoredShareRequest[]> {
    const query = this.selectPendingRequests().where(sql<boolean>`node_ids && ${nodeIds}`);
    return readRequests(query.forUpdate());
  }

  lockPendingRequests(filter: RequestFilter): Promise<StoredShareRequest[]> {
    const query = this.selectPendingRequests().where((builder) => builder.and(filter));
    return readRequests(query.forUpdate());
  }

  /** Skips the requests that another transaction is changing. */
  lockExpiredRequests(currentTime: Date): Promise<StoredShareRequest[]> {
    const query = this.selectPendingRequests().where('expiresAt', '<=', currentTime);
    return readRequests(query.forUpdate().skipLocked());
  }

  /** `request` must be locked and pending, which keeps the ownerships of its nodes from ending. */
  listOwnerships({ nodes }: StoredShareRequest): Promise<{ ownershipId: number }[]> {
    return this.database
      .selectFrom('ownerships')
      .select('id as ownershipId')
      .where('nodeId', '=', sql<string>`any(${nodes.map(({ id }) => id)})`)
      .where('retainedUntil', 'is', null)
      .execute();
  }

  async deleteRequestsBefore(time: Date): Promise<void> {
    await this.database.deleteFrom('shareRequests').where('createdAt', '<', time).execute();
  }

  /** A request is open while it is pending and has not expired. */
  private selectOpenRequests(currentTime: Date) {
    return this.selectPendingRequests().where('expiresAt', '>', currentTime);
  }

  private selectPendingRequests() {
    return this.selectRequests().where('status', '=', 'pending');
  }

  /** The order is that of the lists, newest first, and also the lock order. */
  private selectRequests() {
    return this.database
      .selectFrom('shareRequests')
      .select(['id', 'kind', 'fromUserId', 'toUserId', 'nodes', 'accessLevel', 'accessExpiresAt'])
      .select(['status', 'createdAt', 'expiresAt'])
      .select([
        sql<string>`(select email from users where id = from_user_id)`.as('fromEmail'),
        sql<string>`(select email from users where id = to_user_id)`.as('toEmail'),
        sql<string | null>`(select display_name from users where id = from_user_id)`.as(
          'fromDisplayName',
        ),
        sql<string | null>`(select display_name from users where id = to_user_id)`.as(
          'toDisplayName',
        ),
      ])
      .orderBy('sequenceNumber', 'desc');
  }
}
