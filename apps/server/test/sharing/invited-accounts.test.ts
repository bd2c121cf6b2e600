import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertAdmin } from '../support/admin-fixtures';
import { getOutcome, insertSession, insertUsers } from '../support/sharing-fixtures';
import { startTestServer, TEST_PASSWORD as password } from '../support/test-server';
import { acceptInvitation, ALL_NODES, createInvitation } from './invitation-fixtures';

let server;
const generateEmail = () => `${randomUUID()}@example.com`;
const createAccount = ({ token }) => server.api.createInvitedAccount({ body: { token, password } });

describe.each([
  ['its policy', {}, 'invitedOnly'],
  ['SIGNUP_ALLOWLIST', { SIGNUP_ALLOWLIST: '@example.org' }, 'open'],
])('a server that is closed by %s', (_cause, settings, signupPolicy) => {
  beforeAll(async () => {
    server = await startTestServer({ settings });
    await server.pool.query('update server_settings set signup_policy = $1', [signupPolicy]);
  });
  afterAll(() => server.stop());

  /** Returns the function that confirms the code. */
  async function startSignUp({ token: invitationToken }, email = generateEmail()) {
    const body = { email, password, invitationToken };
    await server.api.signUp({ body });
    const code = await server.mailbox.takeCode(email);
    return () => server.api.verifySignUp({ body: { ...body, code } });
  }

  it("admits one account by an administrator's invitation, and reserves it for that account", async () => {
    const invitation = await createInvitation(await insertAdmin(server));
    expect(invitation.signupMethod).toBe('code');
    const confirmations = [await startSignUp(invitation), await startSignUp(invitation)];

    const results = await Promise.allSettled(confirmations.map((confirmCode) => confirmCode()));

    const users = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value.user : [],
    );
    expect(users).toHaveLength(1);
    const [otherUser] = await insertUsers(server, 1);
    expect(await getOutcome(acceptInvitation(otherUser, invitation))).toBe('forbidden');
    const newUser = await insertSession(server, users[0]);
    expect(await getOutcome(acceptInvitation(newUser, invitation))).toBe('ok');
  });

  it("admits nobody by another user's invitation", async () => {
    const invitation = await createInvitation((await insertUsers(server, 1))[0]);
    expect(invitation.signupMethod).toBe(signupPolicy === 'open' ? 'allowlist' : 'none');
    expect(await getOutcome(startSignUp(invitation))).toBe('signup_not_allowed');
  });

  it('creates no account if the invitation is cancelled before the code is confirmed', async () => {
    const admin = await insertAdmin(server);
    const email = generateEmail();
    const invitation = await createInvitation(admin);
    const confirmCode = await startSignUp(invitation, email);
    await admin.api.cancelInvitation({ params: { id: invitation.id } });

    expect(await getOutcome(confirmCode())).toBe('forbidden');
    expect(await getOutcome(server.api.signIn({ body: { email, password } }))).toBe(
      'invalid_credentials',
    );
  });

  it('requires the address of a bound invitation, and a code for it', async () => {
    const invitation = await createInvitation(await insertAdmin(server), {
      ...ALL_NODES,
      email: generateEmail(),
    });
    expect(await getOutcome(startSignUp(invitation))).toBe('signup_not_allowed');
    expect(await getOutcome(createAccount(invitation))).toBe('signup_not_allowed');
  });
});

describe('a server without SMTP', () => {
  beforeAll(async () => {
    server = await startTestServer({ settings: { SMTP_URL: undefined, MAIL_FROM: undefined } });
  });
  afterAll(() => server.stop());

  it('creates the account of the address that the administrator typed, once', async () => {
    const admin = await insertAdmin(server);
    const email = generateEmail();
    const invitation = await createInvitation(admin, { ...ALL_NODES, email });
    expect(invitation.signupMethod).toBe('password');

    await createAccount(invitation);

    expect(await getOutcome(createAccount(invitation))).toBe('signup_not_allowed');
    expect(await admin.api.listMembers()).toEqual({ members: [] });
    const { user } = await server.api.signIn({ body: { email, password } });
    await acceptInvitation(await insertSession(server, user), invitation);
    expect((await admin.api.listMembers()).members).toMatchObject([{ email }]);
  });

  it('creates none without an address, for a registered one, or for another inviter', async () => {
    const admin = await insertAdmin(server);
    const [user] = await insertUsers(server, 1);
    const tryInvitation = async (inviter, email?) =>
      getOutcome(createAccount(await createInvitation(inviter, { ...ALL_NODES, email })));

    expect(await tryInvitation(admin)).toBe('signup_not_allowed');
    expect(await tryInvitation(admin, user.email)).toBe('user_exists');
    expect(await tryInvitation(user, generateEmail())).toBe('signup_not_allowed');
  });
});
