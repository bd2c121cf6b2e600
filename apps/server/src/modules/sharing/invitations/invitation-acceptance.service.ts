import { formatNameWithEmail } from '@sdc/contracts';
import type { TransactionScope } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { UserService } from '../../accounts';
import { describeNodes, type NotificationService } from '../../notifications';
import type { NodeViewService } from '../../state';
import type { MemberDirectory, MemberUser } from '../members/member-directory';
import { MemberRepository } from '../members/members.repository';
import type { MembershipService } from '../members/memberships.service';
import { formatOffer, selectOfferedOwnerships } from './invitation-views';
import { InvitationRepository, type StoredInvitation } from './invitations.repository';

interface AcceptanceDependencies extends Pick<Platform, 'clock' | 'database'> {
  memberDirectory: MemberDirectory;
  membershipService: MembershipService;
  nodeViewService: NodeViewService;
  notificationService: NotificationService;
  userService: UserService;
}

function requireRecipient({ id, inviterId, email }: StoredInvitation, user: MemberUser): void {
  const detail = `User cannot accept the invitation: id=${id}, userId=${user.id}`;
  if (user.id === inviterId) {
    const userMessage = 'This is your own invitation. Send the link to the person you invite.';
    throw new ServiceError('forbidden', detail, { userMessage });
  }
  if (email !== null && email !== user.email) {
    const userMessage = `This invitation is for ${email}. Sign in with that address.`;
    throw new ServiceError('forbidden', detail, { userMessage });
  }
}

/** Any node that such a member lacks was excluded, and a second link must not restore it. */
function createMembershipError({ id }: StoredInvitation, userId: string): ServiceError {
  return new ServiceError('already_shared', `User is a member: id=${id}, userId=${userId}`, {
    userMessage: 'You have already joined. This link still works for someone else.',
  });
}

/** Of several concurrent acceptances and a cancellation, exactly one succeeds. */
export class InvitationAcceptanceService {
  constructor(private readonly dependencies: AcceptanceDependencies) {}

  /** Leaves the terms of an existing share or membership as they are. */
  async acceptInvitation(userId: string, token: string) {
    const { clock, database, memberDirectory, membershipService, userService } = this.dependencies;
    const [{ inviterId }, user] = await Promise.all([
      new InvitationRepository(database).requireOpenInvitation(token, clock.getDate()),
      userService.findUserById(userId),
    ]);
    if (!user) throw new ServiceError('unauthenticated', `User is deleted: userId=${userId}`);
    const address = { ownerId: inviterId, memberId: userId };

    return membershipService.runOwnerTransaction(inviterId, async (scope, ownerships) => {
      const invitation = await this.consumeInvitation(scope, token, user);
      const offer = formatOffer(invitation);
      const offeredOwnerships = selectOfferedOwnerships(invitation, ownerships);
      const nodeIds = offeredOwnerships.map(({ nodeId }) => nodeId);
      const member = await memberDirectory.findMember(address, scope.transaction);

      if (offer.includesAllNodes) {
        if (member?.includesAllNodes) throw createMembershipError(invitation, userId);
        const repository = new MemberRepository(scope.transaction);
        await repository.startMembership(address, offer, invitation.excludedNodeIds);
      }
      const sharedIds = new Set(member?.nodeIds);
      await membershipService.grantAccess(
        scope,
        offeredOwnerships.filter(({ nodeId }) => !sharedIds.has(nodeId)),
        { user, terms: offer, actorUserId: userId },
      );
      await this.notifyInviter(scope, invitation, user);
      return { nodeIds, includesAllNodes: offer.includesAllNodes };
    });
  }

  private async consumeInvitation(scope: TransactionScope, token: string, user: MemberUser) {
    const repository = new InvitationRepository(scope.transaction);
    const time = this.dependencies.clock.getDate();
    const invitation = await repository.requireOpenInvitation(token, time, { isLocking: true });
    requireRecipient(invitation, user);
    await repository.deleteInvitation(invitation);
    return invitation;
  }

  private async notifyInviter(
    scope: TransactionScope,
    { inviterId, nodeIds }: StoredInvitation,
    user: MemberUser,
  ): Promise<void> {
    const { nodeViewService, notificationService } = this.dependencies;
    const labels = nodeIds && (await nodeViewService.loadNodeLabels(nodeIds, scope.transaction));
    const subject = labels
      ? describeNodes(Array.from(labels, ([id, { name }]) => ({ id, name }))).nameList
      : 'your devices, including new ones';
    await notificationService.notifyUsers(scope, [inviterId], {
      type: 'invitation.accepted',
      title: 'Invitation accepted',
      body: `${formatNameWithEmail(user)} accepted access to ${subject}.`,
      nodeId: null,
      shareRequestId: null,
    });
  }
}
