import { constants, sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/platform/clock';
import { RSA_ALGORITHM } from '../support/test-certificates';
import { claimTestNode, generateSecretKey } from '../support/test-node';
import { createNodeApi, useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

async function connectUnownedNode() {
  const node = await claimTestNode(fixture.server, fixture.owner);
  await node.connect();
  return node;
}

function requestAssociation(user, { nodeId }, secretKey: string) {
  return user.api.createAssociation({ body: { method: 'secret', nodeId, secretKey } });
}

async function getStatus(user, { id }) {
  return (await user.api.getAssociation({ params: { id } })).status;
}

async function createSignedResponse(user, { nodeId, key }, signOptions = {}) {
  const { id, challenge } = await user.api.createAssociation({ body: { method: 'challenge' } });
  const signature = sign('sha256', Buffer.from(challenge), { key, ...signOptions }).toString('hex');
  return { params: { id }, body: { nodeId, signature } };
}

describe('secret association', () => {
  it('confirms a request that precedes the report, whatever user id the node reports', async () => {
    const { owner, guest } = fixture;
    const node = await connectUnownedNode();
    const association = await requestAssociation(owner, node, 'right secret');
    expect(association).toMatchObject({ status: 'pending', isNodeKnown: true });
    await node.publishMapping({ user_id: owner.id, secret_key: 'wrong secret' });
    expect(await getStatus(owner, association)).toBe('pending');

    await node.publishMapping({ user_id: guest.id, secret_key: 'right secret' });
    expect(await getStatus(owner, association)).toBe('confirmed');
    expect((await createNodeApi(owner, node.nodeId).getNode()).primaryUserId).toBe(owner.id);
    await expect(getStatus(guest, association)).rejects.toMatchObject({ status: 403 });
  });

  it('tells the app that a node has no certificate of this server', async () => {
    const association = await requestAssociation(fixture.owner, { nodeId: 'foreign' }, 'secret');
    expect(association).toMatchObject({ status: 'pending', isNodeKnown: false });
  });

  it('matches neither a request nor a report that is 10 minutes old', async () => {
    const { owner } = fixture;
    const node = await connectUnownedNode();
    const association = await requestAssociation(owner, node, 'first');
    await node.publishMapping({ user_id: owner.id, secret_key: 'second' });
    await fixture.jumpTime(10 * MINUTE_MS);

    await node.publishMapping({ user_id: owner.id, secret_key: 'first' });
    expect(await getStatus(owner, association)).toBe('expired');
    expect((await requestAssociation(owner, node, 'second')).status).toBe('pending');
  });

  it('confirms a repeated request, but does not let its secret add a reset node again', async () => {
    const { owner } = fixture;
    const node = await connectUnownedNode();
    await node.publishMapping({ user_id: owner.id, secret_key: 'secret' });
    expect((await requestAssociation(owner, node, 'secret')).status).toBe('confirmed');
    expect((await requestAssociation(owner, node, 'secret')).status).toBe('confirmed');
    await node.reportFactoryReset();
    expect((await requestAssociation(owner, node, 'secret')).status).toBe('pending');
  });

  it('keeps names and shares when the owner provisions the board again', async () => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    const view = await ownerApi.updateNode({ name: 'Hall' });
    await node.publishMapping({ user_id: fixture.owner.id, secret_key: 'again', reset: true });
    expect((await requestAssociation(fixture.owner, node, 'again')).status).toBe('confirmed');
    expect(await ownerApi.getNode()).toEqual(view);
  });

  it('gives another user a conflict, and confirms their retry after the owner removed the node', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await node.publishMapping({ user_id: fixture.guest.id, secret_key: 'secret' });
    expect((await requestAssociation(fixture.guest, node, 'secret')).status).toBe('conflict');
    await ownerApi.removeNode();
    expect((await requestAssociation(fixture.guest, node, 'secret')).status).toBe('confirmed');
  });
});

describe('challenge-response association', () => {
  it.each([
    ['ECDSA', undefined, {}],
    ['RSA-PSS', RSA_ALGORITHM, { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: 20 }],
  ])(
    'confirms an %s signature once, before the node has connected',
    async (_name, algorithm, signOptions) => {
      const { owner } = fixture;
      const { identity, nodeId } = await claimTestNode(fixture.server, owner, algorithm);
      const response = await createSignedResponse(owner, identity, signOptions);
      const malformedResponse = { ...response, body: { nodeId, signature: 'abcd' } };
      await expect(owner.api.submitChallengeResponse(malformedResponse)).rejects.toMatchObject({
        status: 403,
      });

      expect(await owner.api.submitChallengeResponse(response)).toMatchObject({
        nodeId,
        status: 'confirmed',
      });
      expect((await createNodeApi(owner, nodeId).getNode()).online).toBe(false);
      await expect(owner.api.submitChallengeResponse(response)).rejects.toMatchObject({
        status: 403,
      });
    },
  );

  it("refuses another node's signature, and reports a conflict for an owned node", async () => {
    const { guest } = fixture;
    const [{ node, nodeId }, other] = [await fixture.addNode(), await connectUnownedNode()];
    const foreignResponse = await createSignedResponse(guest, { nodeId, key: other.identity.key });
    await expect(guest.api.submitChallengeResponse(foreignResponse)).rejects.toMatchObject({
      status: 403,
    });
    const response = await createSignedResponse(guest, node.identity);
    expect((await guest.api.submitChallengeResponse(response)).status).toBe('conflict');
  });

  it('lets a challenge expire after 10 minutes', async () => {
    const { identity } = await claimTestNode(fixture.server, fixture.owner);
    const response = await createSignedResponse(fixture.owner, identity);
    await fixture.jumpTime(10 * MINUTE_MS);
    expect((await fixture.owner.api.submitChallengeResponse(response)).status).toBe('expired');
  });
});

describe('reset', () => {
  it('passes the node to a new user on reset:true, and ignores a late duplicate of that report', async () => {
    const { node, ownerApi, guestApi } = await fixture.addNode();
    await ownerApi.updateNode({ name: 'Hall', room: 'Upstairs' });
    const ownerMapping = {
      user_id: fixture.owner.id,
      secret_key: generateSecretKey(),
      reset: true,
    };
    await node.publishMapping(ownerMapping);
    const association = await requestAssociation(fixture.guest, node, 'secret');
    await node.publishMapping({ user_id: fixture.guest.id, secret_key: 'secret', reset: true });
    await node.publishMapping(ownerMapping);

    expect(await getStatus(fixture.guest, association)).toBe('confirmed');
    expect(await guestApi.getNode()).toMatchObject({ name: 'Light', room: null, online: true });
    await expect(ownerApi.getNode()).rejects.toMatchObject({ status: 403 });
  });

  it.each([
    ['restores names and history, but no share, within 30 days', 29, 'Hall', 1],
    ['restores nothing after 30 days', 30, 'Light', 0],
  ])('%s of a factory reset', async (_title, dayCount, expectedName, expectedPointCount) => {
    const { node, nodeId, ownerApi } = await fixture.addNode();
    const reportTimeMs = fixture.server.clock.getTimeMs();
    await fixture.shareNode(nodeId);
    await ownerApi.updateNode({ name: 'Hall' });
    await node.reportValues({ Light: { Brightness: 40 } });
    await node.reportFactoryReset();
    await expect(ownerApi.getNode()).rejects.toMatchObject({ status: 403 });

    await fixture.jumpTime(dayCount * DAY_MS);
    await node.associateUser(fixture.owner);
    expect(await ownerApi.getNode()).toMatchObject({ name: expectedName, shares: [] });
    const { points } = await ownerApi.getHistory('Brightness', reportTimeMs, reportTimeMs);
    expect(points).toHaveLength(expectedPointCount);
  });
});
