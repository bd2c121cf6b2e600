import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { insertAdmin } from '../support/admin-fixtures';
import { getOutcome, insertNodes, insertUsers, listNodeIds } from '../support/sharing-fixtures';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/test-server';

let server: TestServer;
let admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.pool.query('update users set is_admin = false; delete from admin_actions');
  admin = await insertAdmin(server);
});
afterAll(() => server.stop());

const signIn = ({ email }, password = TEST_PASSWORD) => server.signIn({ email, password });

const REMOVALS = {
  demotion: (caller, { id }) => caller.api.updateUser({ params: { id }, body: { isAdmin: false } }),
  disabling: (caller, { id }) =>
    caller.api.updateUser({ params: { id }, body: { isDisabled: true } }),
  deletion: (caller, { id }) => caller.api.deleteUser({ params: { id } }),
  'self-deletion': (_caller, user) => user.api.deleteAccount({ body: { password: TEST_PASSWORD } }),
};

it.each(Object.entries(REMOVALS))(
  'keeps the last administrator on %s',
  async (_name, removeUser) => {
    const nodeIds = await insertNodes(server, admin, 1);
    await REMOVALS.disabling(admin, await insertAdmin(server));
    expect(await getOutcome(removeUser(admin, admin))).toBe('last_administrator');
    expect(await listNodeIds(admin)).toEqual(nodeIds);

    const admins = [admin, await insertAdmin(server), await insertAdmin(server)];
    const outcomes = await Promise.all(admins.map((user) => getOutcome(removeUser(user, user))));

    expect(outcomes.toSorted()).toEqual(['last_administrator', 'ok', 'ok']);
    expect(await server.api.getFirstRun()).toEqual({ isPending: false });
  },
);

it('ends the sessions and tokens of a disabled user until they are enabled', async () => {
  const [user] = await insertUsers(server, 1);
  const { token } = await user.api.createApiToken({ body: { name: 'A', scopes: ['read'] } });
  const tokenApi = server.createApi(() => token);
  await tokenApi.listNodes();

  await REMOVALS.disabling(admin, user);

  expect(await getOutcome(user.api.listNodes())).toBe('unauthenticated');
  expect(await getOutcome(tokenApi.listNodes())).toBe('unauthenticated');
  expect(await getOutcome(signIn(user))).toBe('account_disabled');
  expect(await getOutcome(signIn(user, 'wrong password 1'))).toBe('invalid_credentials');
  await admin.api.updateUser({ params: { id: user.id }, body: { isDisabled: false } });
  expect(await getOutcome(signIn(user))).toBe('ok');
  expect(await getOutcome(tokenApi.listNodes())).toBe('unauthenticated');
});

it('applies a change of role to an open session at once', async () => {
  const [user] = await insertUsers(server, 1);
  await admin.api.updateUser({ params: { id: user.id }, body: { isAdmin: true } });
  expect(await getOutcome(user.api.listUsers({ query: {} }))).toBe('ok');
  await REMOVALS.demotion(admin, user);
  expect(await getOutcome(user.api.listUsers({ query: {} }))).toBe('forbidden');
});

it('creates, resets and deletes a user, tells them of the reset, and logs each step', async () => {
  const body = { email: 'tenant@example.com', password: TEST_PASSWORD };
  const params = await admin.api.createUser({ body });
  expect(await getOutcome(admin.api.createUser({ body }))).toBe('user_exists');
  const session = await signIn(body);
  await insertNodes(server, params, 2);
  expect(await admin.api.listUsers({ query: { search: ' TENANT ' } })).toMatchObject({
    users: [{ ...params, isAdmin: false, nodeCount: 2 }],
    nextCursor: null,
  });

  await admin.api.resetUserPassword({ params, body: { password: 'second password 2' } });
  expect(await getOutcome(session.api.getAccount())).toBe('unauthenticated');
  expect((await server.mailbox.takeMail(body.email)).subject).toContain('reset your password');
  const { notifications } = await (await signIn(body, 'second password 2')).api.listNotifications();
  expect(notifications).toMatchObject([{ type: 'account.passwordReset' }]);
  await admin.api.deleteUser({ params });

  const firstPage = await admin.api.listAdminActions({ query: { limit: 2 } });
  const lastPage = await admin.api.listAdminActions({ query: { cursor: firstPage.nextCursor } });
  expect([...firstPage.actions, ...lastPage.actions]).toMatchObject(
    ['user.deleted', 'user.passwordReset', 'user.created'].map((type) => ({
      type,
      adminEmail: admin.email,
      target: body.email,
    })),
  );
});
