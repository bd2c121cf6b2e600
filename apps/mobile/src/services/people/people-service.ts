import { ApiError, type ApiClient, type MemberChanges, type NewInvitation } from '@sdc/contracts';
import { createCommandRunner } from '../gateway/lost-responses';

export type PeopleService = ReturnType<typeof createPeopleService>;

/** Every method rejects with `ApiError`. */
export function createPeopleService(getApi: () => ApiClient, getPublicApi: () => ApiClient) {
  const runCommand = createCommandRunner();
  const listOwners = async () => (await getApi().listOwners()).owners;

  return {
    getDisplayName: async () => (await getApi().getAccount()).displayName ?? null,
    setDisplayName: async (displayName: string | null) => {
      await getApi().updateAccount({ body: { displayName } });
    },
    listMembers: async () => (await getApi().listMembers()).members,
    updateMember: async (id: string, body: MemberChanges) =>
      getApi().updateMember({ params: { id }, body }),
    removeMember: async (id: string) => getApi().removeMember({ params: { id } }),
    listOwners,
    leaveOwner: async (id: string) => getApi().leaveOwner({ params: { id } }),
    listInvitations: async () => (await getApi().listInvitations()).invitations,
    createInvitation: async (body: NewInvitation) => getApi().createInvitation({ body }),
    cancelInvitation: async (id: string) => getApi().cancelInvitation({ params: { id } }),
    previewInvitation: async (token: string) =>
      getPublicApi().previewInvitation({ body: { token } }),
    createInvitedAccount: async (body: { token: string; password: string }) =>
      getPublicApi().createInvitedAccount({ body }),
    acceptInvitation: (token: string, inviterEmail: string) =>
      runCommand({
        key: token,
        async sendCommand() {
          await getApi().acceptInvitation({ body: { token } });
        },
        repetitionCode: 'forbidden',
        async confirmEffect() {
          if ((await listOwners()).some(({ email }) => email === inviterEmail)) return;
          throw new ApiError(null, { code: 'forbidden', detail: 'The inviter shares no node' });
        },
      }),
  };
}
