import { sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIGHT_VALUES } from '../support/node-configs';
import { createTestNode, waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();
const action = { Light: { Power: true } };
const ERASING_WRITE = {
  Light: { Name: 'Light' },
  Schedule: { Schedules: [{ id: 's1', operation: 'remove' }] },
  Scenes: { Scenes: [{ id: 'c1', operation: 'remove' }] },
};

function buildPrivateValues() {
  const triggers = [{ rsec: 1, ts: Math.floor(fixture.server.clock.getTimeMs() / 1000) }];
  return {
    ...LIGHT_VALUES,
    Light: { Name: 'Private lamp', Power: false, Brightness: 77 },
    Schedule: { Schedules: [{ id: 's1', name: 'Private alarm', enabled: true, triggers, action }] },
    Scenes: { Scenes: [{ id: 'c1', name: 'Private scene', action }] },
  };
}

async function addPrivateNode() {
  const result = await fixture.addNode({ values: buildPrivateValues() });
  result.node.isEchoEnabled = false;
  return result;
}

it.each([
  ['removal', ({ ownerApi }) => ownerApi.removeNode(), [ERASING_WRITE]],
  ['reset', ({ node }) => node.reportFactoryReset(), []],
])(
  'deletes the values at a %s, also those of the open connection',
  async (_reason, endOwnership, expectedWrites) => {
    const { node, ownerApi, guestApi } = await addPrivateNode();
    await endOwnership({ node, ownerApi });
    await node.associateUser(fixture.guest);
    expect(node.receivedWrites).toEqual(expectedWrites);
    expect(await guestApi.getValue('Brightness')).toBeNull();

    await node.reportValues(action);
    expect(await guestApi.getValue('Power')).toBe(true);
    const visibleData = [await guestApi.getNode(), await guestApi.listActivity()];
    expect(JSON.stringify(visibleData)).not.toMatch(/Private|local-secret/);
  },
);

it('erases the values and the online boards of a deleted account', async () => {
  const user = await fixture.server.createUser();
  const node = await createTestNode(fixture.server, user, { values: buildPrivateValues() });
  node.isEchoEnabled = false;
  await user.api.deleteAccount({ body: { password: user.password } });

  await waitUntil(() => expect(node.receivedWrites).toEqual([ERASING_WRITE]));
  const values = fixture.server.database
    .selectFrom('paramValues')
    .where('nodeId', '=', node.nodeId);
  expect(await values.selectAll().execute()).toEqual([]);
});

describe('a board that boots between its removal while offline and an unreported reset', () => {
  async function disconnectNode(node) {
    const nodeState = fixture.server.database
      .selectFrom('nodeStates')
      .select('isOnline')
      .where('nodeId', '=', node.nodeId);
    await node.disconnect();
    await waitUntil(async () => expect(await nodeState.execute()).toEqual([{ isOnline: false }]));
  }

  async function bootRemovedNode() {
    const { node, ownerApi, guestApi } = await addPrivateNode();
    await disconnectNode(node);
    await ownerApi.removeNode();
    await node.connect();
    await node.publishBootMessages(undefined, buildPrivateValues());
    fixture.server.clock.advanceTime(1000);
    return { node, guestApi };
  }

  it.each(['offline', 'still online'])(
    'shows no old value if it is %s at its signature',
    async (presence) => {
      const { node, guestApi } = await bootRemovedNode();
      if (presence === 'offline') await disconnectNode(node);

      const { api } = fixture.guest;
      const { id, challenge } = await api.createAssociation({ body: { method: 'challenge' } });
      const signature = sign('sha256', Buffer.from(challenge!), node.identity.key).toString('hex');
      await api.submitChallengeResponse({
        params: { id },
        body: { nodeId: node.nodeId, signature },
      });

      expect(JSON.stringify(await guestApi.getNode())).not.toMatch(/Private|local-secret/);
      expect(await guestApi.getValue('Brightness')).toBeNull();
      expect(node.receivedWrites).toEqual([]);
    },
  );

  it('shows no old text between its secret and its boot report', async () => {
    const { node, guestApi } = await bootRemovedNode();
    await node.connect();
    await node.associateUser(fixture.guest);
    expect(JSON.stringify(await guestApi.getNode())).not.toMatch(/Private|local-secret/);

    await node.publishBootMessages();
    expect(JSON.stringify(await guestApi.getNode())).toContain('local-secret');
  });
});

it('deletes the values at the reset of a node that has no owner', async () => {
  const { node, ownerApi, guestApi } = await addPrivateNode();
  await ownerApi.removeNode();
  await node.publishBootMessages(undefined, buildPrivateValues());
  await node.reportFactoryReset();
  await node.associateUser(fixture.guest);
  expect(JSON.stringify(await guestApi.getNode())).not.toMatch(/Private|local-secret/);
});

it('restores the last value of a merged activity entry after a reset', async () => {
  const { node, ownerApi } = await fixture.addNode();
  for (const Brightness of [30, 40]) await node.reportValues({ Light: { Brightness } });
  await node.reportFactoryReset();
  await node.associateUser(fixture.owner);
  const details = (await ownerApi.listActivity()).map(({ detail }) => detail);
  expect(details).toContainEqual(expect.objectContaining({ param: 'Brightness', value: 40 }));
});

it('keeps the values and the device names at a transfer, even if the board has not stored them', async () => {
  const { nodeId, ownerApi, guestApi } = await addPrivateNode();
  await ownerApi.updateNode({ room: 'Hall', devices: [{ name: 'Light', displayName: 'Porch' }] });
  await fixture.shareNode(nodeId, { kind: 'transfer' });
  expect(await guestApi.getNode()).toMatchObject({
    room: null,
    devices: [{ displayName: 'Porch' }],
  });
  expect(await guestApi.getValue('Schedules', 'Schedule')).toHaveLength(1);
});
