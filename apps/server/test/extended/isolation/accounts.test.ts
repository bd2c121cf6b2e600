import { endpoints } from '@sdc/contracts';
import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { TEST_PASSWORD as password } from '../../support/test-clients';
import { RECOVERY_POLL_OPTIONS } from '../faults/fault-fixtures';
import { startFloodScenario } from './isolation-fixtures';

const bundle = useServerBundle();

it.each([
  [300, '/auth/signin', ({ email }) => ({ email, password })],
  [600, '/api/account/password', () => ({ currentPassword: password, newPassword: password })],
])('signs another user in ahead of %d requests to %s', async (count, path, buildBody) => {
  const { server, owner, otherTenant, expectIsolation, sendRequests, stopFlood } =
    await startFloodScenario(bundle);
  const statuses: string[] = [];

  await expectIsolation(async () => {
    for (let index = 0; index < count; index++) {
      void sendRequests(1, path, () => ({ body: buildBody(owner) })).then((statusCounts) =>
        statuses.push(...Object.keys(statusCounts)),
      );
    }
    await expect.poll(() => statuses, RECOVERY_POLL_OPTIONS).toContain('429');
    const countAcceptedRequests = () => statuses.filter((status) => status !== '429').length;
    const startCount = countAcceptedRequests();
    await server.signIn(otherTenant.owner);
    // In a single queue, the 250 waiting requests would precede it.
    expect(countAcceptedRequests() - startCount).toBeLessThan(25);
    stopFlood();
  });
});

it('counts the wrong passwords of one IPv6 /64 together', async () => {
  const { owner, sendRequests } = await startFloodScenario(bundle);
  const guessPasswords = (count, prefix) =>
    sendRequests(count, '/auth/signin', (index) => ({
      clientAddress: `${prefix}:${index}::1`,
      body: { email: owner.email, password: `wrong password ${index}` },
    }));

  expect(await guessPasswords(30, '2001:db8:0:1')).toEqual({ 401: 10, 429: 20 });
  expect(await guessPasswords(1, '2001:db8:0:2')).toEqual({ 401: 1 });
});

it.each([
  ['IPv4 address', () => '192.0.2.1'],
  ['IPv6 /64', (index) => `2001:db8::${index}`],
])('sends 100 code mails an hour for one %s', async (_name, getAddress) => {
  const { server, owner, sendRequests } = await startFloodScenario(bundle);
  const requestCode = (path, email, index) =>
    sendRequests(1, path, () => ({ clientAddress: getAddress(index), body: { email, password } }));

  for (let startIndex = 0; startIndex < 150; startIndex += 10) {
    const statusCounts = await sendRequests(10, '/auth/signup', (index) => ({
      clientAddress: getAddress(startIndex + index),
      body: { email: `recipient-${startIndex + index}@example.com`, password },
    }));
    expect(statusCounts).toEqual(startIndex < 100 ? { 202: 10 } : { 429: 10 });
  }

  expect(await requestCode(endpoints.requestPasswordReset.path, owner.email, 0)).toEqual({
    429: 1,
  });
  expect(await server.createUser()).toHaveProperty('accessToken');
});
