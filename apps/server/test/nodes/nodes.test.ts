import { nodeSchema } from '@sdc/contracts';
import { describe, expect, it, vi } from 'vitest';
import { OwnershipService } from '../../src/modules/nodes/ownerships/ownerships.service';
import { LIGHT_CONFIG } from '../support/node-configs';
import { claimTestNode, createTestNode, waitUntil } from '../support/test-node';
import { createNodeApi, useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

describe('node view', () => {
  it('combines config and values, and shows an unreported value as unknown', async () => {
    const { nodeId, ownerApi } = await fixture.addNode();
    const view = nodeSchema.parse(await ownerApi.getNode());
    expect(view).toMatchObject({
      id: nodeId,
      name: 'Light',
      type: 'Lightbulb',
      fwVersion: '1.2.0',
      online: true,
      primaryEmail: 'owner@example.com',
      access: { role: 'primary' },
      attributes: [{ name: 'serial', value: 'A-17' }],
      devices: [{ nodeId, name: 'Light', displayName: 'Light', primaryParam: 'Power' }],
    });
    expect(await ownerApi.getValue('Brightness')).toBe(25);
    expect(view.devices[0].params.at(-1)).toMatchObject({ value: null, updatedAt: null });
    expect((await fixture.owner.api.listNodes()).nodes).toEqual([view]);
  });

  it.each([
    ['the name that the firmware chose', { name: 'Greenhouse', type: 'Hub' }, 'Greenhouse'],
    ['its type if the name is the stock one', { name: 'ESP RainMaker Node', type: 'Hub' }, 'Hub'],
  ])('names a node with several devices after %s', async (_title, info, expectedName) => {
    const config = { info, devices: [{ name: 'Fan' }, { name: 'Pump' }] };
    const { ownerApi } = await fixture.addNode({ config });
    expect((await ownerApi.getNode()).name).toBe(expectedName);
  });

  it('lists a node that was associated before its config, and keeps its earlier values', async () => {
    const node = await claimTestNode(fixture.server, fixture.owner);
    const ownerApi = createNodeApi(fixture.owner, node.nodeId);
    await node.connect();
    await node.reportValues({ Light: { Brightness: 7 } });
    await node.associateUser(fixture.owner);
    expect(await ownerApi.getNode()).toMatchObject({ name: 'New device', devices: [] });

    await node.publishMessage('config', LIGHT_CONFIG);
    expect(await ownerApi.getValue('Brightness')).toBe(7);
  });

  it('hides restricted services from a secondary user, also in reports', async () => {
    const { node, nodeId, ownerApi, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    const events = await fixture.connectEvents(fixture.guest);
    await node.reportValues({ 'Local Control': { POP: 'new-secret' } });
    await node.reportValues({ 'Local Control': { POP: 'new-secret' }, Light: { Power: true } });

    expect((await events.waitForEvent('params.reported')).values).toEqual({
      Light: { Power: true },
    });
    expect(JSON.stringify(events.events)).not.toContain('secret');
    const { services, shares, secondaryUserIds } = await guestApi.getNode();
    expect(services.map(({ name }) => name)).toEqual(['Time', 'Schedule', 'Scenes']);
    expect({ shares, secondaryUserIds }).toEqual({
      shares: [],
      secondaryUserIds: [fixture.guest.id],
    });
    expect(await ownerApi.getValue('POP', 'Local Control')).toBe('new-secret');
  });

  it("refuses an unknown id and another user's id alike", async () => {
    const { guestApi } = await fixture.addNode();
    await expect(guestApi.getNode()).rejects.toMatchObject({ status: 403 });
    await expect(createNodeApi(fixture.guest, 'none').getNode()).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('names and rooms', () => {
  it('writes a new device name to the node, and keeps it when the node resets it', async () => {
    const config = { ...LIGHT_CONFIG, info: { name: 'Acme Bulb' } };
    const { node, ownerApi } = await fixture.addNode({ config });
    await ownerApi.updateNode({ devices: [{ name: 'Light', displayName: ' Desk  lamp ' }] });
    await waitUntil(async () => expect(await ownerApi.getValue('Name')).toBe('Desk lamp'));

    await node.publishBootMessages(config);
    const expectedNames = {
      name: 'Desk lamp',
      devices: [{ name: 'Light', displayName: 'Desk lamp' }],
    };
    expect(await ownerApi.getNode()).toMatchObject(expectedNames);
  });

  it("keeps a name that the owner wrote to the name param, but not a guest's", async () => {
    const { node, nodeId, ownerApi, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    await ownerApi.writeValue('Name', 'Porch');
    await guestApi.writeValue('Name', 'Mine');
    await waitUntil(async () => expect(await ownerApi.getValue('Name')).toBe('Mine'));
    await node.publishBootMessages();
    expect((await ownerApi.getNode()).devices[0].displayName).toBe('Porch');
  });

  it('renames an offline node, and changes nothing for an unknown device', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await node.disconnect();
    const { stateVersion } = await node.waitForPresence(fixture.owner, { online: false });
    const devices = [{ name: 'Light', displayName: 'Lamp' }];
    const view = await ownerApi.updateNode({ name: 'Hall', devices });
    expect(view).toMatchObject({ name: 'Hall', devices, stateVersion: stateVersion + 1 });

    const invalidChanges = { name: 'Other', devices: [{ name: 'System', displayName: 'Lamp' }] };
    await expect(ownerApi.updateNode(invalidChanges)).rejects.toMatchObject({ status: 400 });
    expect(await ownerApi.getNode()).toEqual(view);
  });

  it('keeps one spelling of a room, which its only node may change', async () => {
    const [first, second] = [await fixture.addNode(), await fixture.addNode()];
    const views = await Promise.all([
      first.ownerApi.updateNode({ room: 'Große Küche' }),
      second.ownerApi.updateNode({ room: ' GROSSE  KÜCHE' }),
    ]);
    expect(views[0].room).toBe(views[1].room);

    expect((await first.ownerApi.updateNode({ room: null })).room).toBeNull();
    expect((await second.ownerApi.updateNode({ room: 'große küche' })).room).toBe('große küche');
  });
});

describe('removal', () => {
  it('deletes names, shares and history, and reports never restore access', async () => {
    const { node, nodeId, ownerApi, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    await ownerApi.updateNode({ name: 'Hall' });
    await node.reportValues({ Light: { Brightness: 4711 } });
    await expect(guestApi.removeNode()).rejects.toMatchObject({ status: 403 });
    await ownerApi.removeNode();
    await node.reportValues({ Light: { Brightness: 4711 } });

    await expect(ownerApi.getNode()).rejects.toMatchObject({ status: 403 });
    await expect(guestApi.getNode()).rejects.toMatchObject({ status: 403 });
    const samples = fixture.server.database
      .selectFrom('historySamples')
      .selectAll()
      .where('value', '=', 4711);
    await waitUntil(async () => expect(await samples.execute()).toEqual([]));

    await node.associateUser(fixture.owner);
    expect(await ownerApi.getNode()).toMatchObject({ name: 'Light', shares: [], online: true });
  });

  it('releases the nodes of a deleted account', async () => {
    const user = await fixture.server.createUser();
    const node = await createTestNode(fixture.server, user);
    await user.api.deleteAccount({ body: { password: user.password } });
    expect(await node.associateUser(fixture.guest)).toMatchObject({ status: 'confirmed' });
  });

  it('also releases a node that is added while its account is being deleted', async () => {
    const user = await fixture.server.createUser();
    let node;
    vi.spyOn(OwnershipService.prototype, 'removeUserOwnerships').mockImplementationOnce(
      async () => {
        node = await createTestNode(fixture.server, user);
      },
    );
    await user.api.deleteAccount({ body: { password: user.password } });
    expect(await node.associateUser(fixture.guest)).toMatchObject({ status: 'confirmed' });
  });
});
