import type { ShareTerms } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';

export interface ShareFilter {
  userId?: string;
  nodeIds?: string[];
  expiredAt?: Date;
}

export class ShareRepository {
  constructor(private readonly database: Database) {}

  /** Includes the expired shares that have not been deleted yet. */
  listShares({ userId, nodeIds, expiredAt }: ShareFilter) {
    let query = this.database
      .selectFrom('nodeAccesses')
      .innerJoin('users', 'users.id', 'nodeAccesses.userId')
      .selectAll('nodeAccesses')
      .select('email')
      .where('role', '=', 'secondary');
    if (userId !== undefined) query = query.where('userId', '=', userId);
    if (nodeIds !== undefined) query = query.where('nodeId', '=', sql<string>`any(${nodeIds})`);
    if (expiredAt !== undefined) query = query.where('accessExpiresAt', '<=', expiredAt);
    return query.execute();
  }

  async saveShares(
    userId: string,
    shares: { ownershipId: number; terms: ShareTerms }[],
  ): Promise<void> {
    await sql`
      insert into shares (user_id, ownership_id, access_level, access_expires_at)
      select ${userId}, * from unnest(
        ${shares.map(({ ownershipId }) => ownershipId)}::integer[],
        ${shares.map(({ terms }) => terms.accessLevel)}::text[],
        ${shares.map(({ terms }) => terms.accessExpiresAt)}::timestamptz[]
      )
      on conflict (ownership_id, user_id) do update
      set access_level = excluded.access_level, access_expires_at = excluded.access_expires_at
    `.execute(this.database);
  }

  async deleteShares(shares: { ownershipId: number; userId: string }[]): Promise<void> {
    await sql`
      delete from shares
      where (ownership_id, user_id) in (
        select * from unnest(
          ${shares.map(({ ownershipId }) => ownershipId)}::integer[],
          ${shares.map(({ userId }) => userId)}::text[]
        )
      )
    `.execute(this.database);
  }
}
