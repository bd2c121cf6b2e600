import { randomUUID } from 'node:crypto';
import { endpoints } from '@sdc/contracts';
import { TEST_PASSWORD } from '../support/test-server';
import { ALL_ROLES, type Scenario } from './access-scenario';

const roles = ['admin'] as const;

/** The unrelated user sends their own request before the administrator ends their session. */
function addressUser(body?: object) {
  return ({ users }: Scenario) => ({ params: { id: users.unrelated.id }, body });
}

export const ADMIN_ROUTE_TABLE = [
  { route: endpoints.getFirstRun, roles: ALL_ROLES },
  {
    route: { ...endpoints.completeFirstRun, successStatus: 400 },
    roles: ALL_ROLES,
    input: { body: [] },
  },
  { route: endpoints.getServerStatus, roles },
  { route: endpoints.runServerChecks, roles },
  { route: endpoints.setSignupPolicy, roles, input: { body: { signupPolicy: 'open' } } },
  { route: endpoints.listAdminActions, roles },
  { route: endpoints.listFleetNodes, roles },
  { route: endpoints.getFleetSummary, roles },
  { route: endpoints.getFleetNode, roles },
  { route: endpoints.releaseFleetNode, roles },
  { route: endpoints.revokeFleetNode, roles },
  { route: endpoints.listUsers, roles },
  {
    route: endpoints.createUser,
    roles,
    input: () => ({ body: { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD } }),
  },
  { route: endpoints.updateUser, roles, input: addressUser({ isDisabled: true }) },
  { route: endpoints.resetUserPassword, roles, input: addressUser({ password: TEST_PASSWORD }) },
  { route: endpoints.deleteUser, roles, input: addressUser() },
];
