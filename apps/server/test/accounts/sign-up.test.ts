import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/test-server';

const INVALID_CODE = { status: 400, code: 'invalid_code' };
const RATE_LIMITED = { status: 429, code: 'rate_limited' };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const signUp = (email, password = TEST_PASSWORD) =>
  server.api.signUp({ body: { email, password } });
const verifySignUp = (email, code, password = TEST_PASSWORD) =>
  server.api.verifySignUp({ body: { email, code, password } });
const alterCode = (code, offset = 1) => String((Number(code) + offset) % 1e6).padStart(6, '0');

async function requestCode(email, password = TEST_PASSWORD) {
  await signUp(email, password);
  return server.mailbox.takeCode(email);
}

function selectCodes(email) {
  return server.database
    .selectFrom('verificationCodes')
    .selectAll()
    .where('email', '=', email)
    .execute();
}

describe('sign-up', () => {
  it('sends a code as text and HTML, and starts a session when it is entered', async () => {
    await signUp('new@example.com');
    const mail = await server.mailbox.takeMail('new@example.com');
    const [code] = /\d{6}/.exec(mail.text);
    expect(mail.html.match(/\d{6}/g)).toEqual([code]);
    expect(mail.from.text).toBe('server@example.com');

    expect(await verifySignUp('new@example.com', code)).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { email: 'new@example.com', pushToken: null },
    });
  });

  it('accepts an address, a code and a password as people type them', async () => {
    await signUp(' User.Name+Lab@Example.COM ', 'pa\u0308sswo\u0308rd 1');
    const code = await server.mailbox.takeCode('user.name+lab@example.com');
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    const { user } = await verifySignUp('USER.name+lab@example.com', pastedCode, 'pässwörd 1');
    expect(user.email).toBe('user.name+lab@example.com');
  });

  it('stores the code and the password only as hashes', async () => {
    const code = await requestCode('hashed@example.com');
    const [{ codeHash }] = await selectCodes('hashed@example.com');
    expect(codeHash).toHaveLength(32);
    expect(codeHash.includes(code)).toBe(false);

    await verifySignUp('hashed@example.com', code);
    const { rows } = await server.pool.query(`SELECT * FROM users WHERE email LIKE 'hashed@%'`);
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it.each([
    ['no-domain', TEST_PASSWORD, 'Enter a valid e-mail address'],
    ['a@example.com\r\nBcc: b@example.com', TEST_PASSWORD, 'Enter a valid e-mail address'],
    ['a@example.com', 'short 1', 'Use at least 8 characters'],
    ['a@example.com', 'letters only', 'Include at least one digit'],
  ])('refuses email=%j, password=%j with "%s"', async (email, password, userMessage) => {
    const error = await signUp(email, password).catch((refusal) => refusal);
    expect(error).toMatchObject({ status: 400, code: 'invalid_request', userMessage });
    expect(error.message).not.toContain(password);
  });

  it('binds each code to the password of the attempt that requested it', async () => {
    const email = 'contested@example.com';
    const ownCode = await requestCode(email);
    const foreignCode = await requestCode(email, 'other password 2');

    await expect(verifySignUp(email, foreignCode)).rejects.toMatchObject(INVALID_CODE);
    await verifySignUp(email, ownCode);
    await expect(verifySignUp(email, foreignCode, 'other password 2')).rejects.toMatchObject(
      INVALID_CODE,
    );
  });

  it('does not sign in an unverified address', async () => {
    await requestCode('unverified@example.com');
    const signIn = server.signIn({ email: 'unverified@example.com', password: TEST_PASSWORD });
    await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('tells only the mailbox that an address is already registered', async () => {
    const user = await server.createUser();
    await expect(signUp(user.email, 'other password 2')).resolves.toBeUndefined();

    const mail = await server.mailbox.takeMail(user.email);
    expect(mail.subject).toBe('You already have an account');
    expect(mail.text).not.toMatch(/\d{6}/);
    await expect(server.signIn(user)).resolves.toMatchObject({ id: user.id });
  });

  it('reports refused mails and does not count them towards the limit', async () => {
    server.mailbox.refuseNextMails(6);
    for (let index = 0; index < 6; index++) {
      await expect(signUp('refused@example.com')).rejects.toMatchObject({ code: 'mail_not_sent' });
    }
    const code = await requestCode('refused@example.com');
    await expect(verifySignUp('refused@example.com', code)).resolves.toHaveProperty('accessToken');
  });
});

describe('code limits', () => {
  it('accepts a code once, also when it is submitted in parallel', async () => {
    const code = await requestCode('once@example.com');
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => verifySignUp('once@example.com', code)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('accepts a code for 15 minutes', async () => {
    const earlyCode = await requestCode('early@example.com');
    const lateCode = await requestCode('late@example.com');
    server.clock.jumpTime(15 * MINUTE_MS - 1);
    await verifySignUp('early@example.com', earlyCode);
    server.clock.jumpTime(1);
    await expect(verifySignUp('late@example.com', lateCode)).rejects.toMatchObject(INVALID_CODE);
  });

  it.each([
    [4, 'fulfilled'],
    [30, 'rejected'],
  ])('after %i parallel wrong guesses the right code is %s', async (guessCount, status) => {
    const email = `guesses-${guessCount}@example.com`;
    const code = await requestCode(email);
    await Promise.allSettled(
      Array.from({ length: guessCount }, (_, index) =>
        verifySignUp(email, alterCode(code, index + 1)),
      ),
    );
    expect(await Promise.allSettled([verifySignUp(email, code)])).toMatchObject([{ status }]);
    expect(await selectCodes(email)).toMatchObject([{ attemptCount: 5 }]);
  });

  it('issues 5 codes an hour and 10 a day per address and purpose', async () => {
    const email = 'frequent@example.com';
    for (let hourIndex = 0; hourIndex < 2; hourIndex++) {
      const results = await Promise.allSettled(Array.from({ length: 7 }, () => signUp(email)));
      const refusals = results.flatMap((result) => result.reason ?? []);
      expect(refusals).toMatchObject([RATE_LIMITED, RATE_LIMITED]);
      server.clock.jumpTime(HOUR_MS);
    }
    await expect(signUp(email)).rejects.toMatchObject(RATE_LIMITED);
    await server.api.requestPasswordReset({ body: { email } });

    server.clock.jumpTime(DAY_MS);
    await expect.poll(() => selectCodes(email)).toEqual([]);
    await expect(signUp(email)).resolves.toBeUndefined();
  });
});

it('admits only SIGNUP_ALLOWLIST, and says so when it cannot send e-mail', async () => {
  const { api, stop } = await startTestServer({
    settings: { SMTP_URL: '', SIGNUP_ALLOWLIST: 'Owner@example.com; @example.org' },
  });
  onTestFinished(stop);
  const getRefusalCode = (email) =>
    api.signUp({ body: { email, password: TEST_PASSWORD } }).catch(({ code }) => code);

  expect(await getRefusalCode('guest@example.com')).toBe('signup_not_allowed');
  expect(await getRefusalCode('guest@sub.example.org')).toBe('signup_not_allowed');
  expect(await getRefusalCode('owner@example.com')).toBe('mail_not_configured');
  expect(await getRefusalCode('guest@example.org')).toBe('mail_not_configured');
  expect(await api.getServerInfo()).toMatchObject({ canSendEmail: false });
});
