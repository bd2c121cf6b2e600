import { sign } from 'node:crypto';
import { endpoints, EVENTS_PATH } from '@sdc/contracts';
import type { FixtureUser } from '../support/sharing-fixtures';
import { TEST_PASSWORD } from '../support/test-server';
import {
  ALL_ROLES,
  CONTROLLING_ROLES,
  READING_ROLES,
  USER_ROLES,
  type Role,
  type Scenario,
  type TokenScope,
} from './access-scenario';
import { FIRMWARE_ROUTE_ROWS } from './firmware-rows';
import { MEMBER_ROUTE_ROWS } from './member-rows';
import { ADMIN_ROUTE_TABLE } from './admin-route-table';

interface RequestInput {
  /** `nodeId` is always supplied. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

export interface RouteRow {
  route: { method: string; path: string; successStatus: number };
  variant?: string;
  /** These roles get `successStatus`. The others get 401 if anonymous and otherwise `refusalStatus`. */
  roles: readonly Role[];
  refusalStatus?: number;
  /** The scope with which the API tokens of `tokenRoles` succeed. Without it, all are refused. */
  tokenScope?: TokenScope;
  tokenRoles?: readonly Role[];
  input?:
    | RequestInput
    | ((scenario: Scenario, caller: FixtureUser) => RequestInput | Promise<RequestInput>);
}

const PRIMARY_ONLY = ['primary'] as const;
export const POWER_WRITE = { deviceName: 'Light', param: 'Power', value: true };
export const REBOOT_WRITE = { deviceName: 'System', param: 'Reboot', value: true };
const HISTORY_QUERY = {
  deviceName: 'Light',
  param: 'Brightness',
  startTime: '2020-01-01T00:00:00Z',
  endTime: '2020-01-02T00:00:00Z',
  boundaries: '2020-01-01T00:00:00Z,2020-01-02T00:00:00Z',
};

function defineRow(
  route: RouteRow['route'],
  roles: readonly Role[],
  input?: RouteRow['input'],
  variant?: string,
): RouteRow {
  return { route, roles, input, variant };
}

function allowTokens(tokenScope: TokenScope, row: RouteRow, tokenRoles = row.roles): RouteRow {
  return { ...row, tokenScope, tokenRoles };
}

function defineGetRoute(path: string, successStatus = 200) {
  return { method: 'GET', path, successStatus };
}

/** A route that answers an invalid body with 400 instead of 401 is open to every caller. */
function definePublicRow(route: RouteRow['route']) {
  return defineRow({ ...route, successStatus: 400 }, ALL_ROLES, { body: [] });
}

function defineWriteRow(deviceName: string, param: string, value: unknown, roles: readonly Role[]) {
  const body = { deviceName, param, value };
  return defineRow(endpoints.createWrite, roles, { body }, JSON.stringify(body));
}

function buildEntries(action: object, fields = {}) {
  return [{ id: 'a1', name: 'Entry', operation: 'add', action, ...fields }];
}

function addressShareRequest({ shareRequestId }: Scenario) {
  return { params: { id: shareRequestId } };
}

async function addressWrite(author: FixtureUser, nodeId: string, body = POWER_WRITE) {
  const { id } = await author.api.createWrite({ params: { nodeId }, body });
  return { params: { id } };
}

async function addressApiToken({ users }: Scenario) {
  const { id } = await users.primary.api.createApiToken({ body: { name: 'A', scopes: ['read'] } });
  return { params: { id } };
}

async function addressChannel({ users }: Scenario) {
  const { id } = await users.primary.api.createChannel({ body: { type: 'email' } });
  return { params: { id } };
}

function buildScene({ nodeId }: Scenario) {
  return { body: { name: 'Evening', actions: [{ nodeId, ...POWER_WRITE }] } };
}

export async function addressScene(scenario: Scenario, creator = scenario.users.primary) {
  const { id } = await creator.api.createScene(buildScene(scenario));
  return { params: { id } };
}

function defineSceneRows(creatorRole: 'primary' | 'secondary') {
  const editingRoles = [...new Set([creatorRole, 'primary'] as const)];
  const defineSceneRow = (route: RouteRow['route'], roles: readonly Role[], body?: object) =>
    defineRow(
      route,
      roles,
      async (scenario) => ({
        ...(await addressScene(scenario, scenario.users[creatorRole])),
        body,
      }),
      `of the ${creatorRole} user`,
    );
  return [
    allowTokens('read', defineSceneRow(endpoints.getScene, READING_ROLES)),
    allowTokens('control', defineSceneRow(endpoints.runScene, CONTROLLING_ROLES)),
    defineSceneRow(endpoints.updateScene, editingRoles, { name: 'Night' }),
    defineSceneRow(endpoints.deleteScene, editingRoles),
  ];
}

function buildRule({ nodeId }: Scenario) {
  const triggers = [{ type: 'alert', nodeId }];
  const actions = [{ type: 'write', nodeId, ...POWER_WRITE }];
  return { body: { name: 'Alarm', timeZone: 'UTC', triggers, actions } };
}

export async function addressRule(scenario: Scenario) {
  const { id } = await scenario.users.secondary.api.createRule(buildRule(scenario));
  return { params: { id } };
}

function buildTimedWrite({ nodeId }: Scenario) {
  return { body: { nodeId, ...POWER_WRITE, revert: { value: false, timeoutSeconds: 600 } } };
}

export async function addressTimedWrite(scenario: Scenario) {
  const { id } = await scenario.users.secondary.api.createTimedWrite(buildTimedWrite(scenario));
  return { params: { id } };
}

function createChallenge({ users }: Scenario) {
  return users.primary.api.createAssociation({ body: { method: 'challenge' } });
}

export const ROUTE_TABLE: RouteRow[] = [
  ...ADMIN_ROUTE_TABLE,
  defineRow(endpoints.getHealth, ALL_ROLES),
  defineRow(endpoints.getServerInfo, ALL_ROLES),
  defineRow(defineGetRoute('/api/openapi.json'), ALL_ROLES),
  defineRow(defineGetRoute('/api/docs'), ALL_ROLES),
  defineRow(defineGetRoute('/api/docs/*', 404), ALL_ROLES),
  // The event table covers the upgraded connection.
  defineRow(defineGetRoute(EVENTS_PATH, 404), ALL_ROLES),
  { route: defineGetRoute('/metrics'), roles: [], refusalStatus: 401 },

  definePublicRow(endpoints.signUp),
  definePublicRow(endpoints.verifySignUp),
  definePublicRow(endpoints.signIn),
  definePublicRow(endpoints.refreshAccessToken),
  definePublicRow(endpoints.requestPasswordReset),
  definePublicRow(endpoints.confirmPasswordReset),
  defineRow(endpoints.signOut, USER_ROLES),
  defineRow(endpoints.getAccount, USER_ROLES),
  defineRow(endpoints.changePassword, USER_ROLES, {
    body: { currentPassword: TEST_PASSWORD, newPassword: 'new password 2' },
  }),
  defineRow(endpoints.deleteAccount, USER_ROLES, { body: { password: TEST_PASSWORD } }),
  defineRow(endpoints.listSessions, USER_ROLES),
  defineRow(endpoints.revokeSession, PRIMARY_ONLY, ({ users }) => ({
    params: { id: users.primary.sessionId },
  })),
  defineRow(endpoints.setPushToken, USER_ROLES, { body: { pushToken: null } }),
  defineRow(endpoints.getPreferences, USER_ROLES),
  defineRow(endpoints.updatePreferences, READING_ROLES, ({ nodeId }) => ({
    body: {
      operations: [
        { type: 'addDevices', list: 'favorites', devices: [{ nodeId, deviceName: 'Light' }] },
      ],
    },
  })),
  defineRow(endpoints.listApiTokens, USER_ROLES),
  defineRow(endpoints.createApiToken, USER_ROLES, { body: { name: 'A', scopes: ['read'] } }),
  defineRow(
    endpoints.createApiToken,
    READING_ROLES,
    ({ nodeId }) => ({ body: { name: 'A', scopes: ['read'], nodeIds: [nodeId] } }),
    'for the node',
  ),
  defineRow(endpoints.getApiToken, PRIMARY_ONLY, addressApiToken),
  defineRow(endpoints.revokeApiToken, PRIMARY_ONLY, addressApiToken),

  defineRow(endpoints.getClaimReadiness, USER_ROLES),
  defineRow(endpoints.initiateClaim, USER_ROLES, { body: { mac_addr: 'A0B1C2D3E4F5' } }),
  defineRow(endpoints.verifyClaim, PRIMARY_ONLY, ({ node }) => ({
    body: { csr: node.identity.csr },
  })),
  defineRow(endpoints.createAssociation, USER_ROLES, { body: { method: 'challenge' } }),
  defineRow(endpoints.getAssociation, PRIMARY_ONLY, async (scenario) => ({
    params: { id: (await createChallenge(scenario)).id },
  })),
  defineRow(endpoints.submitChallengeResponse, PRIMARY_ONLY, async (scenario) => {
    const { id, challenge } = await createChallenge(scenario);
    const { nodeId, key } = scenario.node.identity;
    const signature = sign('sha256', Buffer.from(challenge!), key).toString('hex');
    return { params: { id }, body: { nodeId, signature } };
  }),

  allowTokens('read', defineRow(endpoints.listNodes, USER_ROLES)),
  allowTokens('read', defineRow(endpoints.getNode, READING_ROLES)),
  defineRow(endpoints.updateNode, PRIMARY_ONLY, { body: { name: 'Porch' } }),
  defineRow(endpoints.removeNode, PRIMARY_ONLY),
  allowTokens('read', defineRow(endpoints.getHistory, READING_ROLES, { query: HISTORY_QUERY })),
  allowTokens(
    'read',
    defineRow(
      endpoints.getHistory,
      READING_ROLES,
      { query: { ...HISTORY_QUERY, format: 'csv' } },
      'as CSV',
    ),
  ),
  allowTokens('read', defineRow(endpoints.getUsage, READING_ROLES, { query: HISTORY_QUERY })),
  defineRow(endpoints.listActivity, USER_ROLES),
  defineRow(endpoints.listNodeActivity, READING_ROLES),

  allowTokens('control', defineWriteRow('Light', 'Power', true, CONTROLLING_ROLES)),
  defineWriteRow('Scenes', 'Scenes', buildEntries({ Light: { Power: true } }), CONTROLLING_ROLES),
  defineWriteRow('Scenes', 'Scenes', buildEntries({ System: { Reboot: true } }), PRIMARY_ONLY),
  defineWriteRow(
    'Schedule',
    'Schedules',
    buildEntries({ Light: { Power: true } }, { triggers: [{ m: 420, d: 31 }] }),
    ['secondary', 'primary'],
  ),
  defineWriteRow('Time', 'TZ', 'Europe/Berlin', ['secondary', 'primary']),
  defineWriteRow('System', 'Factory-Reset', true, PRIMARY_ONLY),
  // Each assignment has its own result, which write-groups.test.ts checks by role.
  allowTokens(
    'control',
    defineRow(endpoints.createWriteGroup, USER_ROLES, { body: { writes: [] } }),
  ),
  allowTokens(
    'read',
    defineRow(
      endpoints.getWrite,
      PRIMARY_ONLY,
      ({ users, nodeId }) => addressWrite(users.primary, nodeId),
      'of the primary user',
    ),
  ),
  allowTokens(
    'read',
    defineRow(
      endpoints.getWrite,
      ['secondary', 'primary'],
      ({ users, nodeId }) => addressWrite(users.secondary, nodeId),
      'of a secondary user',
    ),
    ['secondary'],
  ),
  defineRow(
    endpoints.getWrite,
    PRIMARY_ONLY,
    ({ users, nodeId }) => addressWrite(users.primary, nodeId, REBOOT_WRITE),
    'to a service',
  ),

  allowTokens(
    'read',
    defineRow(endpoints.listScenes, USER_ROLES, (scenario) => addressScene(scenario)),
  ),
  defineRow(endpoints.createScene, CONTROLLING_ROLES, buildScene),
  ...defineSceneRows('primary'),
  ...defineSceneRows('secondary'),

  defineRow(endpoints.listRules, USER_ROLES),
  defineRow(endpoints.createRule, CONTROLLING_ROLES, buildRule),
  // Each part has its own result, which rules-api.test.ts checks for an unrelated user.
  defineRow(endpoints.testRuleDraft, USER_ROLES, buildRule),
  defineRow(endpoints.getRule, ['secondary'], addressRule),
  defineRow(endpoints.updateRule, ['secondary'], async (scenario) => ({
    ...(await addressRule(scenario)),
    body: { isEnabled: false },
  })),
  defineRow(endpoints.deleteRule, ['secondary'], addressRule),
  defineRow(endpoints.testRule, ['secondary'], addressRule),
  defineRow(endpoints.runRule, ['secondary'], addressRule),
  defineRow(endpoints.listRuleRuns, ['secondary'], addressRule),
  defineRow(endpoints.listNodeRules, PRIMARY_ONLY),
  defineRow(endpoints.createTimedWrite, CONTROLLING_ROLES, buildTimedWrite),
  defineRow(endpoints.listTimedWrites, READING_ROLES, ({ nodeId }) => ({ query: { nodeId } })),
  defineRow(endpoints.endTimedWrite, CONTROLLING_ROLES, addressTimedWrite),

  defineRow(endpoints.createShareRequest, PRIMARY_ONLY, ({ users, nodeId }) => ({
    body: { nodeIds: [nodeId], toEmail: users.unrelated.email },
  })),
  defineRow(
    endpoints.createShareRequest,
    PRIMARY_ONLY,
    ({ users, nodeId }) => ({
      body: { nodeIds: [nodeId], toEmail: users.unrelated.email, kind: 'transfer' },
    }),
    'as a transfer',
  ),
  defineRow(endpoints.listShareRequests, USER_ROLES),
  defineRow(endpoints.acceptShareRequest, ['invited'], addressShareRequest),
  defineRow(endpoints.declineShareRequest, ['invited'], addressShareRequest),
  defineRow(endpoints.cancelShareRequest, PRIMARY_ONLY, addressShareRequest),
  defineRow(endpoints.updateShare, PRIMARY_ONLY, ({ users }) => ({
    params: { userId: users.viewOnly.id },
    body: { accessLevel: 'control' },
  })),
  defineRow(
    endpoints.removeShare,
    PRIMARY_ONLY,
    ({ users }, caller) => ({
      params: { userId: (caller === users.viewOnly ? users.secondary : users.viewOnly).id },
    }),
    'of another user',
  ),
  defineRow(
    endpoints.removeShare,
    ['viewOnly', 'timeLimited', 'secondary'],
    (_scenario, caller) => ({ params: { userId: caller.id } }),
    'of the caller',
  ),

  defineRow(endpoints.listNotifications, USER_ROLES),
  defineRow(endpoints.markNotificationsRead, USER_ROLES, { body: { ids: [] } }),
  defineRow(endpoints.listChannels, USER_ROLES),
  defineRow(endpoints.createChannel, USER_ROLES, { body: { type: 'email' } }),
  defineRow(endpoints.getChannel, PRIMARY_ONLY, addressChannel),
  defineRow(endpoints.updateChannel, PRIMARY_ONLY, async (scenario) => ({
    ...(await addressChannel(scenario)),
    body: { isEnabled: false },
  })),
  defineRow(endpoints.deleteChannel, PRIMARY_ONLY, addressChannel),
  defineRow(endpoints.testChannel, PRIMARY_ONLY, addressChannel),
  defineRow(endpoints.getPhoneResult, USER_ROLES),
  defineRow(endpoints.testPhone, USER_ROLES),
  defineRow(endpoints.getWebPushKey, USER_ROLES),
  defineRow(endpoints.setOfflineAlert, READING_ROLES, { body: { isEnabled: true } }),

  ...FIRMWARE_ROUTE_ROWS,
  ...MEMBER_ROUTE_ROWS,
];
