import type { Member, MemberChanges } from '@sdc/contracts';
import type { Platform } from '../../../platform/platform';
import { normalizeShareTerms, type NodesModule, type NodeTransaction } from '../../nodes';
import { InvitationRepository } from '../invitations/invitations.repository';
import type { ShareRequestCleanupService } from '../share-request-cleanup.service';
import { createMemberError, type MemberDirectory } from './member-directory';
import { MemberRepository, type MemberAddress } from './members.repository';
import type { MembershipService } from './memberships.service';

interface MemberDependencies
  extends Pick<Platform, 'clock'>, Pick<NodesModule, 'nodeAccessService' | 'shareService'> {
  cleanupService: ShareRequestCleanupService;
  memberDirectory: MemberDirectory;
  membershipService: MembershipService;
}

/** Changes and ends all the access that one user has to the nodes of one owner. */
export class MemberService {
  constructor(private readonly dependencies: MemberDependencies) {}

  updateMember(address: MemberAddress, changes: MemberChanges): Promise<Member> {
    const { clock, memberDirectory, membershipService, nodeAccessService, shareService } =
      this.dependencies;
    const { ownerId: actorUserId, memberId: userId } = address;
    const { includesAllNodes, addNodeIds = [], removeNodeIds = [], ...termChanges } = changes;

    return membershipService.runOwnerTransaction(actorUserId, async (scope, ownerships) => {
      const repository = new MemberRepository(scope.transaction);
      const member = await memberDirectory.requireMember(address, scope.transaction);
      const namedIds = [...addNodeIds, ...removeNodeIds];
      const owner = { userId: actorUserId };
      await nodeAccessService.requireGrants(owner, namedIds, 'manage', scope.transaction);
      const terms = normalizeShareTerms({ ...member, ...termChanges }, clock.getTimeMs());

      const addsAllNodes = includesAllNodes === true && !member.includesAllNodes;
      if (addsAllNodes) await repository.startMembership(address, terms, removeNodeIds);
      else if (includesAllNodes === false) await repository.deleteMembership(address);
      else if (member.includesAllNodes) await repository.updateMembership(address, terms);

      const removal = { reason: 'removed', actorUserId } as const;
      await shareService.removeLockedShares(scope, { userId, nodeIds: removeNodeIds }, removal);
      const filter = { userId, nodeIds: member.nodeIds };
      await shareService.updateLockedShares(scope, filter, termChanges, actorUserId);

      const addedIds = new Set(addNodeIds);
      const skippedIds = new Set([...member.nodeIds, ...removeNodeIds]);
      const addedOwnerships = ownerships.filter(
        ({ nodeId }) => (addsAllNodes || addedIds.has(nodeId)) && !skippedIds.has(nodeId),
      );
      await repository.deleteExclusions(
        address,
        addedOwnerships.map(({ nodeId }) => nodeId),
      );
      const grant = { user: member, terms, actorUserId };
      await membershipService.grantAccess(scope, addedOwnerships, grant);

      const changedMember = await memberDirectory.findMember(address, scope.transaction);
      return changedMember ?? { ...member, nodeIds: [], includesAllNodes: false };
    });
  }

  /** Also cancels the requests and invitations that are addressed to the member. */
  removeMember(address: MemberAddress): Promise<void> {
    const { cleanupService, memberDirectory, membershipService } = this.dependencies;
    const { ownerId, memberId } = address;
    return membershipService.runOwnerTransaction(ownerId, async (scope) => {
      const member = await memberDirectory.findMember(address, scope.transaction);
      const requestCount = await cleanupService.cancelSentRequests(scope, ownerId, memberId);
      if (member === undefined && requestCount === 0) throw createMemberError(address);
      await new InvitationRepository(scope.transaction).deleteAddressedInvitations(address);
      await this.endAccess(scope, address, member?.nodeIds ?? [], 'removed');
    });
  }

  async leaveOwner(address: MemberAddress): Promise<void> {
    const { memberDirectory, membershipService } = this.dependencies;
    // Checked first, so that an unrelated user cannot lock the nodes of the owner.
    await memberDirectory.requireMember(address);
    await membershipService.runOwnerTransaction(address.ownerId, async (scope) => {
      const { nodeIds } = await memberDirectory.requireMember(address, scope.transaction);
      await this.endAccess(scope, address, nodeIds, 'left');
    });
  }

  private async endAccess(
    scope: NodeTransaction,
    address: MemberAddress,
    nodeIds: string[],
    reason: 'left' | 'removed',
  ): Promise<void> {
    const { ownerId, memberId: userId } = address;
    const removal = { reason, actorUserId: reason === 'left' ? userId : ownerId };
    await new MemberRepository(scope.transaction).deleteMembership(address);
    await this.dependencies.shareService.removeLockedShares(scope, { userId, nodeIds }, removal);
  }
}
