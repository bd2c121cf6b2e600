import { sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/platform/clock';
import { claimTestNode, waitUntil } from '../support/test-node';
import { createNodeApi, useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();
const TIME_ZONE_WRITE = { Time: { TZ: 'Asia/Kolkata' } };

/** Returns the function that submits the signature. */
async function signChallenge(user, { nodeId, identity }, settings = undefined) {
  await fixture.jumpTime(1);
  const { id, challenge } = await user.api.createAssociation({ body: { method: 'challenge' } });
  const signature = sign('sha256', Buffer.from(challenge), identity.key).toString('hex');
  await fixture.jumpTime(1);
  return () =>
    user.api.submitChallengeResponse({ params: { id }, body: { nodeId, signature, settings } });
}

async function associateNode(user, node, settings = undefined) {
  return (await signChallenge(user, node, settings))();
}

async function startSetup(settings = undefined) {
  const node = await claimTestNode(fixture.server, fixture.owner);
  await associateNode(fixture.owner, node, settings);
  return { node, ownerApi: createNodeApi(fixture.owner, node.nodeId) };
}

async function disconnectNode(node) {
  await node.disconnect();
  return node.waitForPresence(fixture.owner, { online: false });
}

describe('a node that a signature added', () => {
  it('blocks nobody until it has connected', async () => {
    const { node, ownerApi } = await startSetup();
    expect((await ownerApi.getNode()).isSetupUnfinished).toBe(true);
    expect((await associateNode(fixture.guest, node)).status).toBe('confirmed');
    await expect(ownerApi.getNode()).rejects.toMatchObject({ status: 403 });
  });

  it('passes, with its values, to the user who set it up over a hotspot', async () => {
    const { node } = await startSetup();
    const submitSignature = await signChallenge(fixture.guest, node);
    await node.connect();
    await node.publishBootMessages();
    expect((await submitSignature()).status).toBe('confirmed');
    expect(await createNodeApi(fixture.guest, node.nodeId).getValue('Power')).not.toBeNull();
  });

  it('is not taken by the late signature of an earlier attempt', async () => {
    const node = await claimTestNode(fixture.server, fixture.owner);
    const submitSignature = await signChallenge(fixture.guest, node);
    await associateNode(fixture.owner, node);
    await node.connect();
    expect((await submitSignature()).status).toBe('conflict');
  });

  it('belongs to its owner after one connection', async () => {
    const { node } = await startSetup();
    await node.connect();
    expect(await disconnectNode(node)).not.toHaveProperty('isSetupUnfinished');
    expect((await associateNode(fixture.guest, node)).status).toBe('conflict');
  });

  it.each([
    [0, 'confirmed'],
    [2 * MINUTE_MS, 'conflict'],
  ])(
    'after %i ms on an earlier connection, gives another user %s',
    async (durationMs, expectedStatus) => {
      const node = await claimTestNode(fixture.server, fixture.owner);
      await node.connect();
      const { id } = await associateNode(fixture.owner, node);
      const association = await fixture.owner.api.getAssociation({ params: { id } });
      expect(association.hasNodeConnected).toBe(false);
      await fixture.jumpTime(durationMs);
      await disconnectNode(node);
      const submitSignature = await signChallenge(fixture.guest, node);
      await node.connect();
      expect((await submitSignature()).status).toBe(expectedStatus);
    },
  );
});

describe('the settings of an association', () => {
  it('name the only device with the name that the node has when it connects', async () => {
    const { node, ownerApi } = await startSetup({ room: 'Lab', timeZone: 'Asia/Calcutta' });
    await ownerApi.updateNode({ name: 'Porch' });
    await node.connect();
    await node.publishBootMessages();
    await waitUntil(() => expect(node.receivedWrites).toContainEqual(TIME_ZONE_WRITE));
    expect(await ownerApi.getNode()).toMatchObject({
      room: 'Lab',
      devices: [{ displayName: 'Porch' }],
    });
  });

  it('keep a device name that was given later', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const getDisplayName = async () => (await ownerApi.getNode()).devices[0].displayName;
    await disconnectNode(node);
    await associateNode(fixture.owner, node, { name: 'Lamp 1', timeZone: 'Asia/Kolkata' });
    await waitUntil(async () => expect(await getDisplayName()).toBe('Lamp 1'));
    await ownerApi.updateNode({ devices: [{ name: 'Light', displayName: 'Porch' }] });
    await node.connect();
    await waitUntil(() => expect(node.receivedWrites).toContainEqual(TIME_ZONE_WRITE));
    expect(await getDisplayName()).toBe('Porch');
  });

  it('are not applied again by a repeated request', async () => {
    const node = await claimTestNode(fixture.server, fixture.owner);
    const ownerApi = createNodeApi(fixture.owner, node.nodeId);
    const settings = { name: 'Lamp 1', room: 'Lab', timeZone: 'Etc/Unknown' };
    const body = { method: 'secret', nodeId: node.nodeId, secretKey: 'secret', settings };
    await fixture.owner.api.createAssociation({ body });
    await node.connect();
    await node.publishMapping({ user_id: fixture.owner.id, secret_key: 'secret' });
    expect(await ownerApi.getNode()).toMatchObject({ name: 'Lamp 1', room: 'Lab' });

    await ownerApi.updateNode({ name: 'Porch', room: null });
    await fixture.owner.api.createAssociation({ body });
    expect(await ownerApi.getNode()).toMatchObject({ name: 'Porch', room: null });
  });
});
