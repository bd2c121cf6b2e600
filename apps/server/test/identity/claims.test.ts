import { X509Certificate } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock';
import {
  associateIdentity,
  claimIdentity,
  connectIdentity,
  createCertificateRequest,
  P256_ALGORITHM,
  RSA_ALGORITHM,
} from '../support/test-certificates';
import { startTestServer, type TestServer, type TestUser } from '../support/test-server';

let server: TestServer;
let user: TestUser;
let otherUser: TestUser;
beforeAll(async () => {
  server = await startTestServer({ settings: { PUBLIC_URL: 'https://devices.example.com' } });
  [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
});
afterAll(() => server.stop());

async function initiateClaim({ api }, macAddress) {
  return (await api.initiateClaim({ body: { mac_addr: macAddress, platform: 'esp32' } })).node_id;
}

const verifyClaim = ({ api }, { csr }) => api.verifyClaim({ body: { csr } });

async function associateAndRemoveNode(owner, identity) {
  await associateIdentity(server, owner, identity);
  await owner.api.removeNode({ params: { nodeId: identity.nodeId } });
}

describe('claiming', () => {
  it.each([
    ['P-256', P256_ALGORITHM],
    ['RSA-2048', RSA_ALGORITHM],
  ])("issues a certificate for a %s key that fits the firmware's buffer", async (_, algorithm) => {
    const identity = await claimIdentity(user, '000000000001', algorithm);
    expect(identity.response.mqtt_host).toBe('devices.example.com');
    expect(JSON.stringify(identity.response).length).toBeLessThanOrEqual(3071);
    expect(identity.nodeId).toMatch(/^[0-9a-f]{22}$/);
    expect(new X509Certificate(identity.cert)).toMatchObject({
      subject: `CN=${identity.nodeId}`,
      ca: false,
    });
    expect((await connectIdentity(server, identity)).connected).toBe(true);
  });

  it('gives a MAC address the same node id again, but only for the same user', async () => {
    const nodeId = await initiateClaim(user, 'AABBCC000002');
    expect(await initiateClaim(user, ' aa:bb:cc:00:00:02')).toBe(nodeId);
    expect(await initiateClaim(otherUser, 'AABBCC000002')).not.toBe(nodeId);
  });

  it('revokes the previous certificate and closes its connection', async () => {
    const previousIdentity = await claimIdentity(user, '000000000003');
    const client = await connectIdentity(server, previousIdentity);
    const identity = await claimIdentity(user, '000000000003');

    await expect.poll(() => client.connected).toBe(false);
    await expect(connectIdentity(server, previousIdentity)).rejects.toThrow();
    expect((await connectIdentity(server, identity)).connected).toBe(true);
  });

  it("refuses another user's node id and an unknown one", async () => {
    const identity = await claimIdentity(user, '000000000004');
    const unknownRequest = await createCertificateRequest('devices.example.com');
    await expect(verifyClaim(otherUser, identity)).rejects.toMatchObject({ status: 403 });
    await expect(verifyClaim(user, unknownRequest)).rejects.toMatchObject({ status: 403 });
    expect((await connectIdentity(server, identity)).connected).toBe(true);
  });

  it('ends the right to claim a node once another user has owned it', async () => {
    const identity = await claimIdentity(user, '000000000005');
    await associateAndRemoveNode(user, identity);
    expect(await initiateClaim(user, '000000000005')).toBe(identity.nodeId);

    await associateAndRemoveNode(otherUser, identity);
    expect(await initiateClaim(user, '000000000005')).not.toBe(identity.nodeId);
    await expect(verifyClaim(user, identity)).rejects.toMatchObject({ status: 403 });
  });

  it('refuses a malformed request, a wrong signature and an unsupported key', async () => {
    const nodeId = await initiateClaim(user, '000000000006');
    const { csr } = await createCertificateRequest(nodeId);
    const alteredRequest = Buffer.from(csr.replace(/-----.+-----/g, ''), 'base64');
    alteredRequest[alteredRequest.length - 1] ^= 1;
    for (const request of [
      { csr: '' },
      { csr: csr.slice(0, 100) },
      { csr: alteredRequest.toString('base64') },
      await createCertificateRequest(`${nodeId}\0`),
      await createCertificateRequest(nodeId, { ...RSA_ALGORITHM, modulusLength: 1024 }),
      await createCertificateRequest(nodeId, { ...P256_ALGORITHM, namedCurve: 'P-384' }),
    ]) {
      await expect(verifyClaim(user, request)).rejects.toMatchObject({ code: 'invalid_request' });
    }
  });

  it('tells the app why unmodified firmware cannot connect', async () => {
    expect(await user.api.getClaimReadiness()).toMatchObject({
      mqttHost: 'devices.example.com',
      problems: ['port_not_443', 'certificate_not_trusted'],
    });
  });

  it('keeps identities across a restart, and deletes unfinished claims after a day', async () => {
    const identity = await claimIdentity(user, '000000000007');
    const nodeIds = [identity.nodeId, await initiateClaim(user, '000000000008')];
    server.clock.jumpTime(DAY_MS);
    await server.restart();

    const query = server.database
      .selectFrom('nodeIdentities')
      .select('id')
      .where('id', 'in', nodeIds);
    await expect.poll(() => query.execute()).toEqual([{ id: identity.nodeId }]);
    expect((await connectIdentity(server, identity)).connected).toBe(true);
  });
});
