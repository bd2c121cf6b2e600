import { describe, expect, it } from 'vitest';
import { LIGHT_VALUES } from '../support/node-configs';
import { waitUntil } from '../support/test-node';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture();

const LIGHT_SCENE = { id: 'light', name: 'Evening', action: { Light: { Brightness: 10 } } };
const RESET_SCENE = { id: 'reset', name: 'Wipe', action: { System: { 'Factory-Reset': true } } };
const NEW_SCENE = { ...LIGHT_SCENE, id: 'new', operation: 'add' };
const NEW_SCHEDULE = { ...NEW_SCENE, triggers: [{ m: 420, d: 31 }] };

const writeScenes = (nodeApi, ...operations) => nodeApi.writeValue('Scenes', operations, 'Scenes');
const writeSchedules = (nodeApi, ...operations) =>
  nodeApi.writeValue('Schedules', operations, 'Schedule');

async function addNodeWithScenes() {
  const values = { ...LIGHT_VALUES, Scenes: { Scenes: [LIGHT_SCENE, RESET_SCENE] } };
  const added = await fixture.addNode({ values });
  added.node.isEchoEnabled = false;
  return added;
}

describe('operations', () => {
  it('normalizes the action of a schedule, and applies each write at one report of the list', async () => {
    const { node, ownerApi } = await addNodeWithScenes();
    const schedule = {
      ...NEW_SCHEDULE,
      action: { Light: { Brightness: 400 }, System: { Reboot: true } },
    };
    const writes = [
      await writeSchedules(ownerApi, schedule),
      await writeSchedules(ownerApi, { id: 'new', operation: 'disable' }),
    ];
    await node.reportValues({ Schedule: { Schedules: [{ id: 'new', enabled: true }] } });

    const action = { Light: { Brightness: 100 }, System: { Reboot: true } };
    expect(node.receivedWrites[0]).toEqual({ Schedule: { Schedules: [{ ...schedule, action }] } });
    expect(await Promise.all(writes.map(ownerApi.getWriteStatus))).toEqual(['applied', 'pending']);
  });

  it('refuses what the firmware would drop silently or store as invalid JSON', async () => {
    const { node, ownerApi } = await addNodeWithScenes();
    const { action, ...sceneWithoutAction } = NEW_SCENE;
    const nestedAction = { Scenes: { Scenes: [{ id: 'new', operation: 'activate' }] } };
    const requests = [
      writeScenes(ownerApi),
      writeScenes(ownerApi, 'activate'),
      writeScenes(ownerApi, sceneWithoutAction),
      writeScenes(ownerApi, { ...sceneWithoutAction, operation: 'edit' }),
      writeScenes(ownerApi, { ...NEW_SCENE, operation: 'a' }),
      writeScenes(ownerApi, { ...NEW_SCENE, id: 'light' }),
      writeScenes(ownerApi, { ...NEW_SCENE, id: '123456789' }),
      writeScenes(ownerApi, { ...NEW_SCENE, name: 'é'.repeat(17) }),
      writeScenes(ownerApi, { ...NEW_SCENE, action: { Light: { Temperature: 5 } } }),
      writeScenes(ownerApi, { ...NEW_SCENE, action: nestedAction }),
      writeSchedules(ownerApi, { ...NEW_SCHEDULE, triggers: [{ m: 420 }] }),
      writeSchedules(ownerApi, { ...NEW_SCHEDULE, triggers: [{ sr: 0 }] }),
      writeSchedules(ownerApi, { ...NEW_SCHEDULE, triggers: [{ rsec: 1 }, { rsec: 2 }] }),
    ];
    const results = await Promise.allSettled(requests);
    expect(results).toMatchObject(requests.map(() => ({ reason: { status: 400 } })));
    expect(node.receivedWrites).toEqual([]);
  });

  it('names the entry limit, and counts a removal in the same write', async () => {
    const { ownerApi } = await addNodeWithScenes();
    const additions = [NEW_SCENE, { ...NEW_SCENE, id: 'other' }];
    await expect(writeScenes(ownerApi, ...additions)).rejects.toMatchObject({
      userMessage: expect.stringContaining('at most 3'),
    });
    const write = await writeScenes(ownerApi, { id: 'reset', operation: 'remove' }, ...additions);
    expect(write.status).toBe('pending');
  });

  it("records a scene activation as its user's action, not as changes at the device", async () => {
    const { node, nodeId, ownerApi, guestApi } = await addNodeWithScenes();
    await fixture.shareNode(nodeId);
    const write = await writeScenes(guestApi, { id: 'light', operation: 'activate' });
    await waitUntil(async () => expect(await guestApi.getWriteStatus(write)).toBe('applied'));
    await node.reportValues(LIGHT_SCENE.action);
    await node.reportValues({ Light: { Power: true } });

    await waitUntil(async () =>
      expect((await ownerApi.listActivity()).slice(0, 2)).toMatchObject([
        { actor: null, detail: { param: 'Power' } },
        {
          actor: { email: 'guest@example.com' },
          detail: { value: [{ id: 'light', name: 'Evening' }] },
        },
      ]),
    );
  });
});

describe('access', () => {
  it('keeps a secondary user from storing, running or changing a restricted action', async () => {
    const { node, nodeId, guestApi } = await addNodeWithScenes();
    await fixture.shareNode(nodeId);
    const requests = [
      writeScenes(guestApi, { ...NEW_SCENE, action: RESET_SCENE.action }),
      writeSchedules(guestApi, { ...NEW_SCHEDULE, action: RESET_SCENE.action }),
      writeScenes(guestApi, { id: 'light', operation: 'edit', action: RESET_SCENE.action }),
      writeScenes(guestApi, { id: 'reset', operation: 'activate' }),
      writeScenes(guestApi, { id: 'reset', operation: 'remove' }),
      writeScenes(guestApi, { ...NEW_SCENE, id: 'reset' }, { id: 'reset', operation: 'activate' }),
      writeScenes(guestApi, { id: 'unknown', operation: 'activate' }),
    ];
    const results = await Promise.allSettled(requests);
    expect(results).toMatchObject(requests.map(() => ({ reason: { status: 403 } })));
    expect(node.receivedWrites).toEqual([]);
    expect(
      (await writeScenes(guestApi, { id: 'light', operation: 'edit', name: 'Night' })).status,
    ).toBe('pending');
  });

  it('hides a scene with a restricted action from a secondary user, also in reports', async () => {
    const { node, nodeId, ownerApi, guestApi } = await addNodeWithScenes();
    await fixture.shareNode(nodeId);
    const events = await fixture.connectEvents(fixture.guest);
    await node.reportValues({ Scenes: { Scenes: [RESET_SCENE, LIGHT_SCENE] } });

    expect((await events.waitForEvent('params.reported')).values).toEqual({
      Scenes: { Scenes: [LIGHT_SCENE] },
    });
    expect(await guestApi.getValue('Scenes', 'Scenes')).toEqual([LIGHT_SCENE]);
    expect(await ownerApi.getValue('Scenes', 'Scenes')).toHaveLength(2);
  });

  it('keeps a user with time-limited access from writing a schedule, also through a scene', async () => {
    const { nodeId, guestApi } = await addNodeWithScenes();
    const accessExpiresAt = new Date(fixture.server.clock.getTimeMs() + 60_000).toISOString();
    await fixture.shareNode(nodeId, { accessExpiresAt });
    const scene = { ...NEW_SCENE, action: { Schedule: { Schedules: [NEW_SCHEDULE] } } };
    await expect(writeSchedules(guestApi, NEW_SCHEDULE)).rejects.toMatchObject({ status: 403 });
    await expect(writeScenes(guestApi, scene)).rejects.toMatchObject({ status: 403 });
  });

  it('keeps a view-only user from running a scene', async () => {
    const { nodeId, guestApi } = await addNodeWithScenes();
    await fixture.shareNode(nodeId, { accessLevel: 'view' });
    await expect(
      writeScenes(guestApi, { id: 'light', operation: 'activate' }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
