import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { NodesModule } from '../nodes';
import type { NotificationsModule } from '../notifications';
import type { StateModule } from '../state';
import { InvitationAcceptanceService } from './invitations/invitation-acceptance.service';
import { InvitationRepository } from './invitations/invitations.repository';
import { registerInvitationRoutes } from './invitations/invitations.routes';
import { InvitationService } from './invitations/invitations.service';
import { InvitedAccountService } from './invitations/invited-accounts.service';
import { MemberDirectory } from './members/member-directory';
import { MemberRepository } from './members/members.repository';
import { registerMemberRoutes } from './members/members.routes';
import { MemberService } from './members/members.service';
import { MembershipService } from './members/memberships.service';
import type { ShareRequestCleanupService } from './share-request-cleanup.service';

export interface SharingModuleDependencies {
  accounts: AccountsModule;
  nodes: NodesModule;
  state: StateModule;
  notifications: NotificationsModule;
}

/** Registers the routes, handlers and retention of invitations and members. */
export function registerMembers(
  platform: Platform,
  { accounts, nodes, state, notifications }: SharingModuleDependencies,
  cleanupService: ShareRequestCleanupService,
) {
  const { clock, config, createRateLimiter, database, lifecycle } = platform;
  const { adminActionLog, signupPolicyService, userService } = accounts;
  const { events, nodeAccessService, shareService } = nodes;
  const { nodeViewService } = state;
  const memberDirectory = new MemberDirectory(database, nodeAccessService);
  const membershipService = new MembershipService(nodes);
  const common = {
    clock,
    config,
    database,
    memberDirectory,
    membershipService,
    nodeAccessService,
    nodeViewService,
    userService,
  };
  const memberService = new MemberService({ ...common, cleanupService, shareService });
  const invitedAccountService = new InvitedAccountService({
    ...common,
    adminActionLog,
    signupPolicyService,
  });
  const invitationService = new InvitationService({ ...common, invitedAccountService });
  const { notificationService } = notifications;
  const acceptanceService = new InvitationAcceptanceService({ ...common, notificationService });

  signupPolicyService.admissionEvent.addHandler((transaction, admission) =>
    invitedAccountService.checkAdmission(transaction, admission),
  );
  events.nodesAcquired.addHandler((scope, ownerships, ownerId) =>
    membershipService.shareAcquiredNodes(scope, ownerships, ownerId),
  );
  events.sharesRemoved.addHandler(({ transaction }, shares) =>
    new MemberRepository(transaction).insertExclusions(shares),
  );
  events.ownershipsEnding.addHandler(async (scope, ownerships) => {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    await new InvitationRepository(scope.transaction).removeNodes(nodeIds);
    await membershipService.excludeRestrictedNodes(scope, ownerships);
  });
  lifecycle.addRoutes((app) => {
    const services = { acceptanceService, invitationService, invitedAccountService };
    registerInvitationRoutes(app, { ...services, createRateLimiter });
    registerMemberRoutes(app, memberDirectory, memberService);
  });
  lifecycle.addRetentionTask('invitations and memberships', async (time) => {
    await new InvitationRepository(database).deleteExpiredInvitations(time);
    await new MemberRepository(database).deleteExpiredMemberships(time);
  });
  return { grantEvent: membershipService.grantEvent };
}
