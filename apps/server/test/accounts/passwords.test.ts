import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';

const NEW_PASSWORD = 'new password 2';
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };
const INVALID_CREDENTIALS = { status: 401, code: 'invalid_credentials' };
const INCORRECT_PASSWORD = { status: 403, code: 'incorrect_password' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { TRUST_PROXY: 'loopback' } });
});
afterAll(() => server.stop());

function sendSignIn(email, password, ipAddress = '127.0.0.1') {
  return server.sendRequest('/auth/signin', {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': ipAddress },
    body: JSON.stringify({ email, password }),
  });
}

async function sendParallelSignIns(requestCount, email, password) {
  const requests = Array.from({ length: requestCount }, () => sendSignIn(email, password));
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

async function resetPassword(email) {
  await server.api.requestPasswordReset({ body: { email } });
  const body = { email, code: await server.mailbox.takeCode(email), password: NEW_PASSWORD };
  await server.api.confirmPasswordReset({ body });
  return body;
}

describe('sign-in', () => {
  it('gives the same response for a wrong password and an unknown address', async () => {
    const user = await server.createUser();
    const knownResponse = await sendSignIn(user.email, `${user.password} `);
    const unknownResponse = await sendSignIn('unknown@example.com', user.password);
    expect([knownResponse.status, unknownResponse.status]).toEqual([401, 401]);
    expect(await knownResponse.json()).toEqual(await unknownResponse.json());
  });

  it('allows 10 failures per account and IP address, until the password is reset', async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    expect(await sendParallelSignIns(12, user.email, 'wrong')).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);

    const response = await sendSignIn(user.email, user.password);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeCloseTo(900, -2);
    expect((await sendSignIn(user.email, user.password, '192.0.2.1')).status).toBe(200);
    expect((await sendSignIn(otherUser.email, otherUser.password)).status).toBe(200);

    await resetPassword(user.email);
    expect((await sendSignIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { email, password } = await server.createUser();
    expect(await sendParallelSignIns(11, email, password)).toEqual(Array(11).fill(200));
  });
});

describe('password reset', () => {
  it('replaces the password once and revokes every session', async () => {
    const user = await server.createUser();
    await user.api.getAccount();
    const body = await resetPassword(user.email);

    await expect(user.api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(user.refreshAccessToken()).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(server.signIn(user)).rejects.toMatchObject(INVALID_CREDENTIALS);
    await expect(server.signIn(body)).resolves.toMatchObject({ id: user.id });
    await expect(server.api.confirmPasswordReset({ body })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  it('accepts an unknown address and sends it nothing', async () => {
    await server.api.requestPasswordReset({ body: { email: 'unknown@example.com' } });
    await resetPassword((await server.createUser()).email);
    expect(server.mailbox.unreadMails).toEqual([]);
  });

  it('does not accept a code of another purpose', async () => {
    const { email, password } = await server.createUser();
    await server.api.requestPasswordReset({ body: { email } });
    const body = { email, password, code: await server.mailbox.takeCode(email) };
    await expect(server.api.verifySignUp({ body })).rejects.toMatchObject({ code: 'invalid_code' });
    await expect(server.api.confirmPasswordReset({ body })).resolves.toBeUndefined();
  });

  it('reveals no registration when a mail is refused or the SMTP server is down', async () => {
    const { api, mailbox, createUser, stop } = await startTestServer();
    onTestFinished(stop);
    const user = await createUser();
    const requestResets = () =>
      Promise.all(
        [user.email, 'unknown@example.com'].map((email) =>
          api.requestPasswordReset({ body: { email } }).catch(({ code }) => code),
        ),
      );

    mailbox.refuseNextMails(1);
    expect(await requestResets()).toEqual([undefined, undefined]);
    await mailbox.stop();
    expect(await requestResets()).toEqual(['mail_not_sent', 'mail_not_sent']);
  });
});

describe('password change', () => {
  it('requires the current password and revokes only the other sessions', async () => {
    const user = await server.createUser();
    const otherSession = await server.signIn(user);
    const changePassword = (currentPassword) =>
      user.api.changePassword({ body: { currentPassword, newPassword: NEW_PASSWORD } });

    await expect(changePassword('wrong')).rejects.toMatchObject(INCORRECT_PASSWORD);
    await otherSession.api.getAccount();
    await changePassword(user.password);

    await expect(otherSession.api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(user.api.getAccount()).resolves.toMatchObject({ id: user.id });
    await expect(server.signIn(user)).rejects.toMatchObject(INVALID_CREDENTIALS);
    expect((await sendSignIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('refuses a sign-in whose password is replaced while it is being verified', async () => {
    const user = await server.createUser();
    const client = await server.pool.connect();
    onTestFinished(() => client.release());
    await client.query('BEGIN');
    await client.query(`UPDATE users SET password_hash = 'replaced' WHERE id = $1`, [user.id]);

    const response = sendSignIn(user.email, user.password);
    const blockedQuery = 'SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))';
    await expect
      .poll(() => server.pool.query(blockedQuery, [client.processID]))
      .toMatchObject({ rowCount: 1 });
    await client.query('COMMIT');
    expect((await response).status).toBe(401);
  });
});

it('deletes an account with the current password and frees its address', async () => {
  const user = await server.createUser();
  const deleteAccount = (password) => user.api.deleteAccount({ body: { password } });
  await expect(deleteAccount('wrong')).rejects.toMatchObject(INCORRECT_PASSWORD);
  await deleteAccount(user.password);

  await expect(user.api.listSessions()).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(server.signIn(user)).rejects.toMatchObject(INVALID_CREDENTIALS);
  expect((await server.createUser(user.email)).id).not.toBe(user.id);
});
