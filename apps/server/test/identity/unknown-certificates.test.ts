import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { runOperation } from '../../src/cli/run-operation';
import { DAY_MS } from '../../src/platform/clock';
import { issueDatedCertificate, storeNodeCertificate } from '../support/dated-certificates';
import { insertUsers } from '../support/sharing-fixtures';
import { claimIdentity, connectIdentity, P256_ALGORITHM } from '../support/test-certificates';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let user, identity;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  [user] = await insertUsers(server, 1);
  identity = await claimIdentity(user);
});

const canConnect = (candidate) =>
  connectIdentity(server, candidate).then(
    () => true,
    () => false,
  );

async function issueDatedIdentity(dayCount: number, overrides = {}) {
  const cert = await issueDatedCertificate(server, identity.cert, dayCount * DAY_MS, overrides);
  return { ...identity, cert };
}

it('admits a missing identity only with a client certificate of the CA', async () => {
  await server.database.deleteFrom('nodeIdentities').where('id', '=', identity.nodeId).execute();
  const { privateKey } = await crypto.subtle.generateKey(P256_ALGORITHM, false, ['sign']);

  expect(await canConnect(await issueDatedIdentity(0, { signingKey: privateKey }))).toBe(false);
  expect(await canConnect(await issueDatedIdentity(365, { signingKey: privateKey }))).toBe(false);
  expect(await canConnect(await issueDatedIdentity(365, { extensions: [] }))).toBe(false);
  expect(await canConnect(identity)).toBe(true);
});

it('refuses the deleted identity of an endpoint check', async () => {
  const { stdin, stdout, stderr } = process;
  await runOperation({ environment: server.settings, stdin, stdout, stderr }, ({ modules }) =>
    modules.identities.identityService.runWithTemporaryIdentity(async (credentials) => {
      const { nodeId, certificatePem: cert, privateKeyPem: key } = credentials;
      identity = { nodeId, cert, key };
      expect(await canConnect(identity)).toBe(true);
    }),
  );

  expect(await canConnect(identity)).toBe(false);
});

it('refuses a replaced certificate that was issued while the clock was ahead', async () => {
  const timeSpy = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 365 * DAY_MS);
  const replacedIdentity = await claimIdentity(user).finally(() => timeSpy.mockRestore());
  const currentIdentity = await claimIdentity(user);

  expect(await canConnect(replacedIdentity)).toBe(false);
  expect(await canConnect(currentIdentity)).toBe(true);
});

it('orders the certificates of version 0.1.0 by date, and before all others', async () => {
  expect(await canConnect(await issueDatedIdentity(0.5))).toBe(false);
  await storeNodeCertificate(server, await issueDatedIdentity(-2));

  expect(await canConnect(await issueDatedIdentity(-3))).toBe(false);
  expect(await canConnect(await issueDatedIdentity(365))).toBe(false);
  expect(await canConnect(await issueDatedIdentity(-1))).toBe(true);
  expect(await canConnect(identity)).toBe(true);
});
