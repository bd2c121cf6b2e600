import { randomBytes } from 'node:crypto';
import {
  buildInvitationUrl,
  INVITATION_LIFETIME_MS,
  INVITATION_TOKEN_BYTE_COUNT,
  MAX_OPEN_INVITATION_COUNT,
  type CreatedInvitation,
  type Invitation,
  type InvitationPreview,
  type ParsedNewInvitation,
} from '@sdc/contracts';
import { ServiceError } from '../../../platform/errors';
import { deriveObjectId } from '../../../platform/idempotency';
import type { Platform } from '../../../platform/platform';
import { normalizeShareTerms, type NodeAccessService } from '../../nodes';
import type { NodeViewService } from '../../state';
import { getEndTimeMs } from '../access-notifications';
import { MemberRepository } from '../members/members.repository';
import type { MembershipService } from '../members/memberships.service';
import { formatInvitation, formatOffer, selectOfferedOwnerships } from './invitation-views';
import { InvitationRepository } from './invitations.repository';
import type { InvitedAccountService } from './invited-accounts.service';

const MAX_PREVIEW_NODE_COUNT = 20;

interface InvitationAddress {
  inviterId: string;
  id: string;
}

interface InvitationDependencies extends Pick<Platform, 'clock' | 'config' | 'database'> {
  invitedAccountService: InvitedAccountService;
  membershipService: MembershipService;
  nodeAccessService: NodeAccessService;
  nodeViewService: NodeViewService;
}

function createInvitationError({ inviterId, id }: InvitationAddress): ServiceError {
  return new ServiceError('forbidden', `No such invitation: inviterId=${inviterId}, id=${id}`, {
    userMessage: 'This invitation is no longer open. It may have been accepted.',
  });
}

function createQuotaError(): ServiceError {
  const detail = `Too many open invitations: maxCount=${MAX_OPEN_INVITATION_COUNT}`;
  return new ServiceError('invalid_request', detail, {
    userMessage: `You have ${MAX_OPEN_INVITATION_COUNT} open invitations. Cancel one first.`,
  });
}

/** Creates, shows and cancels invitations. `InvitationAcceptanceService` accepts them. */
export class InvitationService {
  private readonly repository: InvitationRepository;

  constructor(private readonly dependencies: InvitationDependencies) {
    this.repository = new InvitationRepository(dependencies.database);
  }

  async createInvitation(
    inviterId: string,
    input: ParsedNewInvitation,
  ): Promise<CreatedInvitation> {
    const { clock, config, invitedAccountService, membershipService, nodeAccessService } =
      this.dependencies;
    const createdAt = clock.getDate();
    const terms = normalizeShareTerms(input, createdAt.getTime());
    const token = randomBytes(INVITATION_TOKEN_BYTE_COUNT).toString('hex');
    // An invitation cannot outlast the access that it offers.
    const expiryTimeMs = Math.min(
      createdAt.getTime() + INVITATION_LIFETIME_MS,
      getEndTimeMs(terms),
    );
    const row = {
      ...terms,
      id: deriveObjectId(inviterId, input.idempotencyKey),
      inviterId,
      nodeIds: input.nodeIds && [...new Set(input.nodeIds)],
      excludedNodeIds: [...new Set(input.excludedNodeIds)],
      label: input.label,
      email: input.email,
      createdAt,
      expiresAt: new Date(expiryTimeMs),
    };
    const getSignupMethod = await invitedAccountService.createSignupMethodGetter();

    return membershipService.runOwnerTransaction(inviterId, async ({ transaction }) => {
      const namedIds = row.nodeIds ?? row.excludedNodeIds;
      await nodeAccessService.requireGrants({ userId: inviterId }, namedIds, 'manage', transaction);
      const repository = new InvitationRepository(transaction);
      await repository.deleteInvitation(row);
      const openInvitations = await repository.listOpenInvitations({ inviterId }, createdAt);
      if (openInvitations.length >= MAX_OPEN_INVITATION_COUNT) throw createQuotaError();
      await repository.insertInvitation(row, token);
      const invitation = await repository.requireOpenInvitation(token, createdAt);
      const url = buildInvitationUrl(config.publicUrl, token);
      return { ...formatInvitation(invitation, getSignupMethod(invitation)), token, url };
    });
  }

  async listInvitations(filter: { inviterId: string; id?: string }): Promise<Invitation[]> {
    const { clock, invitedAccountService } = this.dependencies;
    const getSignupMethod = await invitedAccountService.createSignupMethodGetter();
    const rows = await this.repository.listOpenInvitations(filter, clock.getDate());
    return rows.map((row) => formatInvitation(row, getSignupMethod(row)));
  }

  async getInvitation(address: InvitationAddress): Promise<Invitation> {
    const [invitation] = await this.listInvitations(address);
    if (invitation === undefined) throw createInvitationError(address);
    return invitation;
  }

  async cancelInvitation(address: InvitationAddress): Promise<void> {
    if (!(await this.repository.deleteInvitation(address))) throw createInvitationError(address);
  }

  async previewInvitation(token: string): Promise<InvitationPreview> {
    const { clock, database, invitedAccountService, nodeViewService } = this.dependencies;
    const invitation = await this.repository.requireOpenInvitation(token, clock.getDate());
    const ownerships = await new MemberRepository(database).listOwnerships(invitation.inviterId);
    const nodeIds = selectOfferedOwnerships(invitation, ownerships).map(({ nodeId }) => nodeId);
    const labels = await nodeViewService.loadNodeLabels(nodeIds.slice(0, MAX_PREVIEW_NODE_COUNT));
    const getSignupMethod = await invitedAccountService.createSignupMethodGetter();
    return {
      ...formatOffer(invitation),
      signupMethod: getSignupMethod(invitation),
      inviter: { email: invitation.inviterEmail, displayName: invitation.inviterName ?? undefined },
      nodes: Array.from(labels, ([id, label]) => ({ id, ...label })),
      nodeCount: nodeIds.length,
    };
  }
}
