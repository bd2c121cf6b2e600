import { describe, expect, it } from 'vitest';
import { createTestNode, waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

/** Waits until the param changes, oldest first, equal `[actor e-mail, param, value]` each. */
function waitForChanges(nodeApi, expectedChanges: unknown[][]) {
  return waitUntil(async () => {
    const entries = (await nodeApi.listActivity()).filter(
      ({ detail }) => detail.type === 'param.changed',
    );
    const changes = entries.map(({ actor, detail }) => [
      actor?.email ?? null,
      detail.param,
      detail.value,
    ]);
    expect(changes.reverse()).toEqual(expectedChanges);
  });
}

describe('entries', () => {
  it('tells the writes of users from changes at the device, and sends each live', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const events = await fixture.connectEvents(fixture.owner);
    await ownerApi.writeValue('Power', true);
    const { entry } = await events.waitForEvent('activity.updated');
    await node.reportValues({ Light: { Power: false } });

    await waitForChanges(ownerApi, [
      ['owner@example.com', 'Power', true],
      [null, 'Power', false],
    ]);
    expect(await ownerApi.listActivity()).toContainEqual(entry);
  });

  it('records no sensor reading, boot report, service report or unchanged value', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await node.publishMessage('params/local/init', { Light: { Brightness: 99 } });
    await node.reportValues({
      Light: { Temperature: 21, Brightness: 99 },
      Time: { TZ: 'Europe/Oslo' },
    });
    await node.reportValues({ Light: { Mode: 'cool' } });
    await waitForChanges(ownerApi, [[null, 'Mode', 'cool']]);
  });

  it("merges a slider drag into one entry, but not a later one or another user's", async () => {
    const { nodeId, ownerApi, guestApi } = await fixture.addNode();
    await fixture.shareNode(nodeId);
    for (const value of [30, 40, 50]) await ownerApi.writeValue('Brightness', value);
    const drag = ['owner@example.com', 'Brightness', 50];
    await waitForChanges(ownerApi, [drag]);

    await fixture.server.clock.advanceTime(5001);
    await ownerApi.writeValue('Brightness', 60);
    await guestApi.writeValue('Brightness', 70);
    await waitForChanges(ownerApi, [
      drag,
      ['owner@example.com', 'Brightness', 60],
      ['guest@example.com', 'Brightness', 70],
    ]);
  });

  it('ends a long series of reports with one entry that has the last value', async () => {
    const { node, ownerApi } = await fixture.addNode();
    for (let Brightness = 1; Brightness <= 20; Brightness++)
      await node.reportValues({ Light: { Brightness } });
    await fixture.server.clock.advanceTime(2000);
    await waitForChanges(ownerApi, [[null, 'Brightness', 20]]);
  });

  it('records at most 300 changes at a device per minute, and every write', async () => {
    const [{ node, ownerApi }, other] = [await fixture.addNode(), await fixture.addNode()];
    await fixture.jumpTime(60_000);
    const events = await fixture.connectEvents(fixture.owner);
    const waitForEntry = (value) =>
      events.waitForEvent('activity.updated', ({ entry }) => entry.detail.value === value);
    const reports = Array.from({ length: 160 }, (_, index) =>
      node.reportValues({ Light: { Name: `Name ${index}`, Power: index % 2 === 0 } }),
    );
    await Promise.all(reports);
    await other.node.reportValues({ Light: { Brightness: 1 } });
    await ownerApi.writeValue('Brightness', 2);
    await Promise.all([waitForEntry(1), waitForEntry(2)]);
    const entries = events.listEvents('activity.updated').map(({ entry }) => entry);
    expect(entries.filter(({ detail }) => detail.type === 'param.changed')).toHaveLength(302);

    await fixture.jumpTime(60_000);
    await node.reportValues({ Light: { Brightness: 3 } });
    await waitForEntry(3);
  });

  it('records the association and each presence transition', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await node.disconnect();
    await node.waitForPresence(fixture.owner, { online: false });
    await node.connect();
    const types = (await ownerApi.listActivity()).map(({ detail }) => detail.type);
    expect(types).toEqual(['node.online', 'node.offline', 'node.added']);
  });
});

describe('lists', () => {
  it('shows a secondary user only their own actions, while the share lasts', async () => {
    const { guest, owner } = fixture;
    const { nodeId, ownerApi, guestApi } = await fixture.addNode();
    const listAccountEntries = async () =>
      (await guest.api.listActivity({ query: {} })).entries.filter(
        (entry) => entry.nodeId === nodeId,
      );
    await fixture.shareNode(nodeId);
    await ownerApi.writeValue('Power', true);
    await guestApi.writeValue('Mode', 'warm');
    await waitForChanges(guestApi, [['guest@example.com', 'Mode', 'warm']]);
    expect(await listAccountEntries()).toEqual(await guestApi.listActivity());

    await owner.api.removeShare({ params: { nodeId, userId: guest.id } });
    expect(await listAccountEntries()).toEqual([]);
    await expect(guestApi.listActivity()).rejects.toMatchObject({ status: 403 });
  });

  it("pages through an account's entries, newest first, without those of a reset node", async () => {
    const user = await fixture.server.createUser();
    const nodes = [];
    for (let index = 0; index < 5; index++)
      nodes.unshift(await createTestNode(fixture.server, user));
    await nodes.splice(2, 1)[0].reportFactoryReset();

    const firstPage = await user.api.listActivity({ query: { limit: 2 } });
    const secondPage = await user.api.listActivity({
      query: { limit: 2, cursor: firstPage.nextCursor! },
    });
    const entries = [...firstPage.entries, ...secondPage.entries];
    expect(entries.map(({ nodeId }) => nodeId)).toEqual(nodes.map(({ nodeId }) => nodeId));
    expect(secondPage.nextCursor).toBeNull();
  });
});
