import type { Member, ShareTerms } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { NodeAccessService } from '../../nodes';
import { getEndTimeMs } from '../access-notifications';
import { MemberRepository, type AccessRow, type MemberAddress } from './members.repository';

type Access = Pick<AccessRow, 'nodeId'> & ShareTerms;
export type MemberUser = Pick<AccessRow, 'id' | 'email'> & { displayName?: string | null };

export function createMemberError({ ownerId, memberId }: MemberAddress): ServiceError {
  return new ServiceError('forbidden', `No such member: ownerId=${ownerId}, memberId=${memberId}`, {
    userMessage: 'This access has already ended',
  });
}

function intersectTerms(first: ShareTerms, second: ShareTerms): ShareTerms {
  return {
    accessLevel: first.accessLevel === 'view' ? 'view' : second.accessLevel,
    accessExpiresAt: (getEndTimeMs(first) < getEndTimeMs(second) ? first : second).accessExpiresAt,
  };
}

function buildMember({ id, email, displayName }: MemberUser, accesses: Access[]): Member {
  const membership = accesses.find(({ nodeId }) => nodeId === null);
  const allTerms: ShareTerms[] = accesses;
  const { accessLevel, accessExpiresAt } = membership ?? allTerms.reduce(intersectTerms);
  return {
    id,
    email,
    displayName: displayName ?? undefined,
    nodeIds: accesses.flatMap(({ nodeId }) => nodeId ?? []),
    includesAllNodes: membership !== undefined,
    accessLevel,
    accessExpiresAt,
    hasMixedTerms: accesses.some(
      (terms) => terms.accessLevel !== accessLevel || terms.accessExpiresAt !== accessExpiresAt,
    ),
  };
}

/** Groups the current shares and memberships by person. */
export class MemberDirectory {
  constructor(
    private readonly database: Database,
    private readonly nodeAccessService: NodeAccessService,
  ) {}

  listMembers(ownerId: string): Promise<Member[]> {
    return this.listParties({ ownerId }, 'memberId');
  }

  listOwners(memberId: string): Promise<Member[]> {
    return this.listParties({ memberId }, 'ownerId');
  }

  async findMember(address: MemberAddress, transaction?: Database): Promise<Member | undefined> {
    return (await this.listParties(address, 'memberId', transaction))[0];
  }

  async requireMember(address: MemberAddress, transaction?: Database): Promise<Member> {
    const member = await this.findMember(address, transaction);
    if (member === undefined) throw createMemberError(address);
    return member;
  }

  private async listParties(
    filter: Partial<MemberAddress>,
    party: keyof MemberAddress,
    database = this.database,
  ): Promise<Member[]> {
    const rows = await new MemberRepository(database).listAccessRows(filter, party);
    const groups = new Map<string, { user: MemberUser; accesses: Access[] }>();
    for (const row of this.nodeAccessService.selectPermittedRows(rows, 'read')) {
      const group = groups.get(row.id) ?? { user: row, accesses: [] };
      group.accesses.push({ nodeId: row.nodeId, ...row.access });
      groups.set(row.id, group);
    }
    return Array.from(groups.values(), ({ user, accesses }) => buildMember(user, accesses));
  }
}
