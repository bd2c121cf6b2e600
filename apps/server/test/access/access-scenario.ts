import { HOUR_MS } from '../../src/platform/clock';
import { insertAdmin } from '../support/admin-fixtures';
import {
  formatFutureTime,
  insertNodes,
  insertUsers,
  requestShare,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { createTestNode } from '../support/test-node';
import type { TestServer } from '../support/test-server';
import { createTokenClient } from '../support/token-fixtures';

export const CONTROLLING_ROLES = ['timeLimited', 'secondary', 'primary'] as const;
export const READING_ROLES = ['viewOnly', ...CONTROLLING_ROLES] as const;
/**
 * `admin` has no relation to the node, `invited` has a pending request, and `expired` has a share
 * whose row has not been deleted yet.
 */
export const USER_ROLES = ['unrelated', 'admin', 'invited', 'expired', ...READING_ROLES] as const;
/** The primary user is last, because that user's request may delete the node. */
export const ALL_ROLES = ['anonymous', ...USER_ROLES] as const;

export type Role = (typeof ALL_ROLES)[number];
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Creates an online node and one user for each relation to it. */
export async function createScenario(server: TestServer) {
  const userList = await insertUsers(server, USER_ROLES.length);
  const users = Object.fromEntries(
    USER_ROLES.map((role, index) => [role, userList[index]]),
  ) as Record<(typeof USER_ROLES)[number], FixtureUser>;
  users.admin = await insertAdmin(server);
  const node = await createTestNode(server, users.primary);
  const { nodeId } = node;
  await server.pool.query(
    `insert into shares (ownership_id, user_id, access_level, access_expires_at)
    select id, terms.* from ownerships, unnest($2::text[], $3::text[], $4::timestamptz[]) as terms
    where node_id = $1`,
    [
      nodeId,
      [users.expired.id, users.viewOnly.id, users.timeLimited.id, users.secondary.id],
      ['control', 'view', 'control', 'control'],
      [formatFutureTime(server, 0), null, formatFutureTime(server, HOUR_MS), null],
    ],
  );
  const shareRequest = await requestShare(users.primary, users.invited, [nodeId]);
  await node.waitForPresence(users.primary, { online: true });
  return { users, node, nodeId, shareRequestId: shareRequest.id };
}

export type TokenScope = 'read' | 'control';

/** Creates API tokens. `role` is that of the token's user, or `unrelated` for another node's token. */
export async function createScenarioTokens(server: TestServer, { users, nodeId }: Scenario) {
  const [otherNodeId] = await insertNodes(server, users.primary, 1);
  const definitions: [(typeof USER_ROLES)[number], TokenScope, nodeId?: string][] = [
    ['primary', 'read'],
    ['primary', 'control', nodeId],
    ['primary', 'control', otherNodeId],
    ['secondary', 'control'],
    ['viewOnly', 'control'],
    ['expired', 'control'],
    ['invited', 'control'],
  ];
  return Promise.all(
    definitions.map(async ([userRole, scope, listedNodeId]) => {
      const isForOtherNode = listedNodeId === otherNodeId;
      const name = `${userRole} ${scope} token${isForOtherNode ? ' for another node' : ''}`;
      const fields = { name, scopes: [scope], nodeIds: listedNodeId ? [listedNodeId] : null };
      const user = users[userRole];
      const role: Role = isForOtherNode ? 'unrelated' : userRole;
      return { ...(await createTokenClient(server, user, fields)), user, role, scope };
    }),
  );
}
