import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../../platform/http/register-endpoint';
import type { MemberDirectory } from './member-directory';
import type { MemberService } from './members.service';

export function registerMemberRoutes(
  app: HttpApp,
  memberDirectory: MemberDirectory,
  memberService: MemberService,
): void {
  registerEndpoint(app, endpoints.listMembers, async ({ userId }) => ({
    members: await memberDirectory.listMembers(userId),
  }));
  registerEndpoint(app, endpoints.getMember, ({ userId, params }) =>
    memberDirectory.requireMember({ ownerId: userId, memberId: params.id }),
  );
  registerEndpoint(app, endpoints.updateMember, ({ userId, params, body }) =>
    memberService.updateMember({ ownerId: userId, memberId: params.id }, body),
  );
  registerEndpoint(app, endpoints.removeMember, ({ userId, params }) =>
    memberService.removeMember({ ownerId: userId, memberId: params.id }),
  );
  registerEndpoint(app, endpoints.listOwners, async ({ userId }) => ({
    owners: await memberDirectory.listOwners(userId),
  }));
  registerEndpoint(app, endpoints.leaveOwner, ({ userId, params }) =>
    memberService.leaveOwner({ ownerId: params.id, memberId: userId }),
  );
}
