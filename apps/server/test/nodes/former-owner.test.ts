import { sign } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { NodeConnection } from '../../src/bridge/node-connection';
import { busInterruptionChannel } from '../../src/platform/events/event-bus';
import { OperatorEventBus } from '../../src/platform/events/operator-event-bus';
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

async function disconnectNode(node) {
  const nodeState = fixture.server.database
    .selectFrom('nodeStates')
    .select('isOnline')
    .where('nodeId', '=', node.nodeId);
  await node.disconnect();
  await waitUntil(async () => expect(await nodeState.execute()).toEqual([{ isOnline: false }]));
}

async function waitUntilErased({ nodeId }) {
  const erasures = fixture.server.database.selectFrom('pendingErasures').select('id');
  await waitUntil(async () =>
    expect(await erasures.where('nodeId', '=', nodeId).execute()).toEqual([]),
  );
}

async function signChallenge(node, { api }) {
  const { id, challenge } = await api.createAssociation({ body: { method: 'challenge' } });
  const signature = sign('sha256', Buffer.from(challenge), node.identity.key).toString('hex');
  await api.submitChallengeResponse({ params: { id }, body: { nodeId: node.nodeId, signature } });
}

it.each([
  ['removal', ({ ownerApi }) => ownerApi.removeNode(), [ERASING_WRITE]],
  ['reset', ({ node }) => node.reportFactoryReset(), [{ ...ERASING_WRITE, Light: undefined }]],
])(
  'deletes the values at a %s, also those of the open connection',
  async (_reason, endOwnership, expectedWrites) => {
    const { node, ownerApi, guestApi } = await addPrivateNode();
    await endOwnership({ node, ownerApi });
    await node.associateUser(fixture.guest);
    await waitUntil(() => expect(node.receivedWrites).toEqual(expectedWrites));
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

describe('a board that is offline at its removal', () => {
  async function removeOfflineNode() {
    const result = await addPrivateNode();
    await disconnectNode(result.node);
    await result.ownerApi.removeNode();
    return result;
  }

  /** A node that has not rebooted sends no boot report, for which the server waits. */
  async function reconnectNode(node) {
    await node.connect();
    fixture.server.clock.advanceTime(2000);
  }

  it('gets the erasure at each connection until it has acknowledged it', async () => {
    const { node } = await removeOfflineNode();
    node.onWrite = () => node.client.socket.destroy();
    await reconnectNode(node);
    await node.client.closed;
    node.onWrite = undefined;
    await reconnectNode(node);
    await waitUntilErased(node);
    await disconnectNode(node);
    await reconnectNode(node);
    await node.reportValues(action);
    expect(node.receivedWrites).toEqual([ERASING_WRITE, ERASING_WRITE]);
  });

  it('shows its next owner nothing of a boot report from before the erasure', async () => {
    const { node, guestApi } = await removeOfflineNode();
    await signChallenge(node, fixture.guest);
    await node.connect();
    await node.publishBootMessages(undefined, buildPrivateValues());
    expect(JSON.stringify(await guestApi.getNode())).not.toContain('Private');
    expect(await guestApi.getValue('Brightness')).toBe(77);

    await waitUntilErased(node);
    await node.reportValues({ Light: { Name: 'Light' }, Schedule: { Schedules: [] } });
    expect(JSON.stringify(await guestApi.listActivity())).not.toContain('Private');

    // The firmware can repeat its boot report, and the next owner may choose the same name and id.
    await node.publishBootMessages(undefined, buildPrivateValues());
    expect(await guestApi.getValue('Name')).toBe('Private lamp');
    expect(await guestApi.getValue('Schedules', 'Schedule')).toHaveLength(1);
  });

  it('keeps the default name that a factory reset has restored', async () => {
    const { node, guestApi } = await removeOfflineNode();
    await signChallenge(node, fixture.guest);
    await node.connect();
    await node.publishBootMessages(undefined, {
      Light: { Name: 'Default lamp' },
      Schedule: { Schedules: [] },
      Scenes: { Scenes: [] },
    });
    await waitUntilErased(node);
    expect(node.receivedWrites).toEqual([]);
    expect(await guestApi.getValue('Name')).toBe('Default lamp');
  });
});

it('erases a board that another user takes after a reset of its Wi-Fi', async () => {
  const { node, ownerApi, guestApi } = await addPrivateNode();
  await disconnectNode(node);
  await ownerApi.updateNode({ devices: [{ name: 'Light', displayName: 'Private lamp' }] });
  await node.connect();
  await node.publishMapping({ user_id: fixture.guest.id, secret_key: 'a'.repeat(16), reset: true });
  await node.publishBootMessages(undefined, buildPrivateValues());
  await node.associateUser(fixture.guest);

  await waitUntilErased(node);
  expect(node.receivedWrites).toEqual([ERASING_WRITE]);
  expect(JSON.stringify(await guestApi.getNode())).not.toContain('Private');
});

it('erases an online board whose release message was lost', async () => {
  const { node, ownerApi } = await addPrivateNode();
  const handleRelease = vi.spyOn(NodeConnection.prototype, 'handleRelease').mockReturnValue();
  await ownerApi.removeNode();
  handleRelease.mockRestore();
  await node.reportValues(action);
  expect(node.receivedWrites).toEqual([]);

  const { database, config } = fixture.server;
  const operatorBus = new OperatorEventBus(database, config.database.schema);
  operatorBus.publishMessage(busInterruptionChannel, null);
  await operatorBus.flushMessages();
  await waitUntil(() => expect(node.receivedWrites).toEqual([ERASING_WRITE]));
});

it('leaves the timer of a revert on a removed board', async () => {
  const timer = { id: '~r123456', name: 'Timer', enabled: true, triggers: [{ rsec: 60 }], action };
  const values = buildPrivateValues();
  const Schedules = [...values.Schedule.Schedules, timer];
  const { node, ownerApi } = await fixture.addNode({
    values: { ...values, Schedule: { Schedules } },
  });
  node.isEchoEnabled = false;
  await ownerApi.removeNode();
  await waitUntil(() => expect(node.receivedWrites).toEqual([ERASING_WRITE]));
});

describe('a board that boots between its removal while offline and an unreported reset', () => {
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

      await signChallenge(node, fixture.guest);

      expect(JSON.stringify(await guestApi.getNode())).not.toMatch(/Private|local-secret/);
      expect(await guestApi.getValue('Brightness')).toBeNull();
      expect(node.receivedWrites).toEqual([ERASING_WRITE]);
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
