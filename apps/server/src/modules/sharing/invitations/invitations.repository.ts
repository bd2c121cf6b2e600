import { hash } from 'node:crypto';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { MemberAddress } from '../members/members.repository';

export type StoredInvitation = Awaited<
  ReturnType<InvitationRepository['listOpenInvitations']>
>[number];

type NewInvitationRow = Omit<Insertable<Tables['invitations']>, 'tokenHash'>;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** An invitation that is accepted or cancelled is deleted. */
export class InvitationRepository {
  constructor(private readonly database: Database) {}

  async insertInvitation(row: NewInvitationRow, token: string): Promise<void> {
    const values = { ...row, tokenHash: hashToken(token) };
    await this.database.insertInto('invitations').values(values).execute();
  }

  listOpenInvitations({ inviterId, id }: { inviterId: string; id?: string }, currentTime: Date) {
    const query = this.selectOpenInvitations(currentTime).where('inviterId', '=', inviterId);
    return (id === undefined ? query : query.where('invitations.id', '=', id)).execute();
  }

  /** Throws the same error for a token that is unknown, used, cancelled or expired. */
  requireOpenInvitation(token: string, currentTime: Date, { isLocking = false } = {}) {
    return this.selectOpenInvitations(currentTime)
      .where('tokenHash', '=', hashToken(token))
      .$if(isLocking, (query) => query.forUpdate('invitations'))
      .executeTakeFirstOrThrow(
        () =>
          new ServiceError('forbidden', 'token is unknown, used, cancelled or expired', {
            userMessage: 'This link has been used, cancelled or has expired. Ask for a new one.',
          }),
      );
  }

  /** Reserves the invitation for the one account that it admits. */
  async recordAdmission(id: string, email: string): Promise<void> {
    const columns = { email, hasAdmittedUser: true };
    await this.database.updateTable('invitations').set(columns).where('id', '=', id).execute();
  }

  /** Returns false if there is no such invitation. */
  async deleteInvitation({ inviterId, id }: { inviterId: string; id: string }): Promise<boolean> {
    const { numDeletedRows } = await this.database
      .deleteFrom('invitations')
      .where((builder) => builder.and({ inviterId, id }))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  async deleteAddressedInvitations({ ownerId, memberId }: MemberAddress): Promise<void> {
    await sql`
      delete from invitations
      where inviter_id = ${ownerId} and email = (select email from users where id = ${memberId})
    `.execute(this.database);
  }

  /** Drops the nodes from all invitations, and deletes an invitation that has no node left. */
  async removeNodes(nodeIds: string[]): Promise<void> {
    const { rows } = await sql<{ id: string; isEmpty: boolean }>`
      update invitations
      set node_ids = array(select node_id from unnest(node_ids) node_id where node_id <> all(${nodeIds}))
      where id = any(array(select id from invitations where node_ids && ${nodeIds} order by id for update))
      returning id, node_ids = '{}' as is_empty
    `.execute(this.database);
    const emptyIds = rows.flatMap(({ id, isEmpty }) => (isEmpty ? id : []));
    if (emptyIds.length === 0) return;
    await this.database.deleteFrom('invitations').where('id', 'in', emptyIds).execute();
  }

  async deleteExpiredInvitations(time: Date): Promise<void> {
    await this.database.deleteFrom('invitations').where('expiresAt', '<=', time).execute();
  }

  private selectOpenInvitations(currentTime: Date) {
    return this.database
      .selectFrom('invitations')
      .innerJoin('users', 'users.id', 'inviterId')
      .selectAll('invitations')
      .select(['users.email as inviterEmail', 'displayName as inviterName'])
      .select('isAdmin as isInviterAdmin')
      .where('expiresAt', '>', currentTime)
      .where('isDisabled', '=', false)
      .orderBy('sequenceNumber', 'desc');
  }
}
