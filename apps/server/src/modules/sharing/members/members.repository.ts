import type { ShareTerms } from '@sdc/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import type { Ownership } from '../../nodes';

export interface MemberAddress {
  ownerId: string;
  memberId: string;
}

/** A share or, without `nodeId`, a membership. The user fields describe one of its two parties. */
export interface AccessRow {
  id: string;
  email: string;
  displayName: string | null;
  nodeId: string | null;
  role: 'secondary';
  accessLevel: ShareTerms['accessLevel'];
  accessExpiresAt: Date | null;
}

/** A membership gives no access itself: it creates a share for each node that its owner acquires. */
export class MemberRepository {
  constructor(private readonly database: Database) {}

  /** Includes the expired rows that have not been deleted yet. */
  async listAccessRows(filter: Partial<MemberAddress>, party: keyof MemberAddress) {
    const conditions = Object.entries(filter).map(([name, id]) => sql`${sql.ref(name)} = ${id}`);
    const { rows } = await sql<AccessRow>`
      select id, email, display_name, node_id, 'secondary' as role, access_level, access_expires_at
      from (
        select primary_user_id as owner_id, user_id as member_id, ownership_id, node_id,
          access_level, access_expires_at
        from shares join ownerships on ownerships.id = ownership_id
        union all
        select owner_id, member_id, null, null, access_level, access_expires_at from memberships
      ) accesses join users on users.id = ${sql.ref(party)}
      where ${sql.join(conditions, sql` and `)}
      order by lower(coalesce(display_name, email)), id, ownership_id
    `.execute(this.database);
    return rows;
  }

  listOwnerships(ownerId: string): Promise<Ownership[]> {
    return this.database
      .selectFrom('ownerships')
      .select(['id as ownershipId', 'nodeId'])
      .where('primaryUserId', '=', ownerId)
      .where('retainedUntil', 'is', null)
      .orderBy('id')
      .execute();
  }

  /** Keeps the members from being deleted. `excludedNodeIds` is limited to `nodeIds`. */
  async lockMemberships(ownerId: string, nodeIds: string[]) {
    const { rows } = await sql<Omit<AccessRow, 'nodeId'> & { excludedNodeIds: string[] }>`
      select id, email, display_name, 'secondary' as role, access_level, access_expires_at, array(
        select node_id from membership_exclusions
        where owner_id = ${ownerId} and member_id = users.id and node_id = any(${nodeIds})
      ) as excluded_node_ids
      from memberships join users on users.id = member_id
      where owner_id = ${ownerId}
      for key share of users
    `.execute(this.database);
    return rows;
  }

  /** Replaces an expired membership that still has its row and its exclusions. */
  async startMembership(address: MemberAddress, terms: ShareTerms, excludedNodeIds: string[]) {
    await this.deleteMembership(address);
    await sql`
      with membership as (
        insert into memberships (owner_id, member_id, access_level, access_expires_at)
        values (${address.ownerId}, ${address.memberId}, ${terms.accessLevel}, ${terms.accessExpiresAt})
        returning owner_id, member_id
      )
      insert into membership_exclusions (owner_id, member_id, node_id)
      select distinct owner_id, member_id, unnest(${excludedNodeIds}::text[]) from membership
    `.execute(this.database);
  }

  async updateMembership(address: MemberAddress, terms: ShareTerms): Promise<void> {
    await this.database
      .updateTable('memberships')
      .set(terms)
      .where((builder) => builder.and(address))
      .execute();
  }

  /** Also deletes its exclusions. */
  async deleteMembership({ ownerId, memberId }: MemberAddress): Promise<void> {
    await this.database
      .deleteFrom('memberships')
      .where((builder) => builder.and({ ownerId, memberId }))
      .execute();
  }

  async deleteExpiredMemberships(time: Date): Promise<void> {
    await this.database.deleteFrom('memberships').where('accessExpiresAt', '<=', time).execute();
  }

  /** Skips users without a membership. An exclusion outlives the ownership, as across a reset. */
  async insertExclusions(shares: { ownershipId: number; userId: string }[]): Promise<void> {
    await sql`
      insert into membership_exclusions (owner_id, member_id, node_id)
      select owner_id, member_id, node_id
      from unnest(
        ${shares.map(({ ownershipId }) => ownershipId)}::integer[],
        ${shares.map(({ userId }) => userId)}::text[]
      ) as removed (ownership_id, user_id)
      join ownerships on ownerships.id = ownership_id
      join memberships on owner_id = primary_user_id and member_id = user_id
      for key share of memberships
      on conflict do nothing
    `.execute(this.database);
  }

  async deleteExclusions({ ownerId, memberId }: MemberAddress, nodeIds: string[]): Promise<void> {
    await sql`
      delete from membership_exclusions
      where owner_id = ${ownerId} and member_id = ${memberId} and node_id = any(${nodeIds})
    `.execute(this.database);
  }

  /** Lists the shares that allow less than the membership of their user. */
  async listRestrictedShares(ownershipIds: number[]) {
    const { rows } = await sql<{ ownershipId: number; userId: string }>`
      select ownership_id, user_id from shares
      join ownerships on ownerships.id = ownership_id
      join memberships on owner_id = primary_user_id and member_id = user_id
      where ownership_id = any(${ownershipIds}) and (
        (shares.access_level = 'view' and memberships.access_level = 'control')
        or shares.access_expires_at < coalesce(memberships.access_expires_at, 'infinity')
      )
    `.execute(this.database);
    return rows;
  }
}
