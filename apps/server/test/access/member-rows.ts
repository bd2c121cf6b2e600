import { endpoints } from '@sdc/contracts';
import { TEST_PASSWORD } from '../support/test-server';
import { ALL_ROLES, USER_ROLES } from './access-scenario';

const createInvitation = ({ users }, fields = {}) =>
  users.primary.api.createInvitation({ body: { includesAllNodes: true, ...fields } });

async function addressInvitation(scenario) {
  return { params: { id: (await createInvitation(scenario)).id } };
}

/** Excludes the scenario's node, which the holder of the token must then not learn of. */
async function presentToken(scenario, fields = {}) {
  const excludedNodeIds = [scenario.nodeId];
  const { token } = await createInvitation(scenario, { excludedNodeIds, ...fields });
  return { body: { token, password: TEST_PASSWORD } };
}

const addressMember = ({ users }) => ({
  params: { id: users.secondary.id },
  body: { accessLevel: 'view' },
});
const addressMemberWithoutBody = (scenario) => ({ params: addressMember(scenario).params });

const PRIMARY_ONLY = ['primary'] as const;

export const MEMBER_ROUTE_ROWS = [
  { route: endpoints.updateAccount, roles: USER_ROLES, input: { body: { displayName: 'Guest' } } },
  {
    route: endpoints.createInvitation,
    roles: PRIMARY_ONLY,
    input: ({ nodeId }) => ({ body: { nodeIds: [nodeId] } }),
  },
  {
    route: endpoints.listInvitations,
    roles: USER_ROLES,
    input: (scenario) => presentToken(scenario).then(() => ({})),
  },
  { route: endpoints.getInvitation, roles: PRIMARY_ONLY, input: addressInvitation },
  { route: endpoints.cancelInvitation, roles: PRIMARY_ONLY, input: addressInvitation },
  {
    route: { ...endpoints.previewInvitation, successStatus: 403 },
    variant: 'with an unknown token',
    roles: ALL_ROLES,
    input: { body: { token: 'unknown' } },
  },
  {
    route: { ...endpoints.createInvitedAccount, successStatus: 403 },
    variant: 'with the invitation of a user who is no administrator',
    roles: ALL_ROLES,
    input: (scenario) => presentToken(scenario, { email: 'new@example.com' }),
  },
  {
    route: endpoints.acceptInvitation,
    roles: USER_ROLES.filter((role) => role !== 'primary'),
    input: (scenario) => presentToken(scenario),
  },
  {
    route: endpoints.acceptInvitation,
    variant: 'bound to an address',
    roles: ['unrelated'] as const,
    input: (scenario) => presentToken(scenario, { email: scenario.users.unrelated.email }),
  },
  { route: endpoints.listMembers, roles: USER_ROLES },
  { route: endpoints.getMember, roles: PRIMARY_ONLY, input: addressMemberWithoutBody },
  { route: endpoints.updateMember, roles: PRIMARY_ONLY, input: addressMember },
  { route: endpoints.removeMember, roles: PRIMARY_ONLY, input: addressMemberWithoutBody },
  { route: endpoints.listOwners, roles: USER_ROLES },
  {
    route: endpoints.leaveOwner,
    roles: ['viewOnly', 'timeLimited', 'secondary'] as const,
    input: ({ users }) => ({ params: { id: users.primary.id } }),
  },
];
