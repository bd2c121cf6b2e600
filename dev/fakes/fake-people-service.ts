import type { PeopleService } from '@sdc/mobile/src/services/people/people-service';
import { rejectServerRequest, type RequestRunner } from './fake-request';

/** The account has no display name. A test scripts members and invitations. */
export function createFakePeopleService(runRequest: RequestRunner): PeopleService {
  return {
    getDisplayName: () => runRequest(() => null),
    setDisplayName: rejectServerRequest,
    listMembers: rejectServerRequest,
    updateMember: rejectServerRequest,
    removeMember: rejectServerRequest,
    listOwners: rejectServerRequest,
    leaveOwner: rejectServerRequest,
    listInvitations: rejectServerRequest,
    createInvitation: rejectServerRequest,
    cancelInvitation: rejectServerRequest,
    previewInvitation: rejectServerRequest,
    createInvitedAccount: rejectServerRequest,
    acceptInvitation: rejectServerRequest,
  };
}
