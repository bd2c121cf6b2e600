import { rolloutSchema } from '@sdc/contracts';
import { expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { claimTestNode } from '../support/test-node';
import { useFirmwareFixture } from './firmware-fixture';

const fixture = useFirmwareFixture();
const jumpTime = (durationMs) => fixture.server.clock.jumpTime(durationMs);

async function failUpdate(node, offerCount = 1) {
  await node.waitForOffer(offerCount);
  await node.reportStatus('failed', 'Image validation failed');
}

it('starts the other nodes when the canaries have stayed online, within the download limit', async () => {
  const nodes = await fixture.addNodes(4);
  const [offlineNode, canary, third, fourth] = nodes;
  await offlineNode.disconnect();
  await offlineNode.waitForPresence(fixture.owner, { online: false });
  const rollout = await fixture.startRollout(nodes, { canaryCount: 1, maxDownloadCount: 1 });
  expect(rolloutSchema.parse(rollout)).toMatchObject({
    observationSeconds: 600,
    maxFailureCount: 10,
  });

  await canary.waitForOffer();
  await canary.completeUpdate();
  await rollout.expectStates(['node_offline', 'succeeded', 'canaries_pending', 'canaries_pending']);
  jumpTime(10 * MINUTE_MS);
  await rollout.expectStates(['node_offline', 'succeeded', 'updating', 'queued']);
  for (const node of [third, fourth, offlineNode]) {
    if (node === offlineNode) await node.bootFirmware('1.0');
    await node.waitForOffer();
    await node.completeUpdate();
  }

  await rollout.expectStates(Array(4).fill('succeeded'), { status: 'completed' });
});

it('stops at a failed canary, and continues with a new job after Retry', async () => {
  const nodes = await fixture.addNodes(2);
  const rollout = await fixture.startRollout(nodes, { canaryCount: 1 });

  await failUpdate(nodes[0]);
  await rollout.expectStates(['image_invalid', 'rollout_stopped'], { stopReason: 'canary_failed' });
  await rollout.retry();

  await rollout.expectStates(['updating', 'canaries_pending'], { status: 'running' });
  await nodes[0].waitForOffer(2);
  expect(nodes[0].offers[1].url).not.toBe(nodes[0].offers[0].url);
  expect(nodes[1].offers).toEqual([]);
});

it('stops if a canary does not stay online, and takes another after Retry', async () => {
  const nodes = await fixture.addNodes(2);
  const rollout = await fixture.startRollout(nodes, { canaryCount: 1, observationSeconds: 60 });
  await nodes[0].waitForOffer();
  await nodes[0].completeUpdate();
  await nodes[0].disconnect();
  await nodes[0].waitForPresence(fixture.owner, { online: false });

  jumpTime(13 * MINUTE_MS);

  await rollout.expectStates(['succeeded', 'rollout_stopped'], { stopReason: 'canary_offline' });
  expect((await rollout.retry()).nodes[1]).toMatchObject({ status: 'updating', isCanary: true });
});

it('stops at the failure limit, and lets running updates finish', async () => {
  const nodes = await fixture.addNodes(4);
  const settings = { canaryCount: 0, maxDownloadCount: 2, maxFailureCount: 2 };
  const rollout = await fixture.startRollout(nodes, settings);

  await failUpdate(nodes[0]);
  await failUpdate(nodes[2]);
  await nodes[1].completeUpdate();

  const expectedStates = ['image_invalid', 'succeeded', 'image_invalid', 'rollout_stopped'];
  await rollout.expectStates(expectedStates, { status: 'stopped', stopReason: 'failure_limit' });
});

it('fails the nodes that cannot take the image, which stops nothing', async () => {
  const nodes = [
    await fixture.addNode({ platform: 'esp32c3' }),
    await fixture.addNode({ project_name: 'fan' }),
    await fixture.addNode({ fw_version: '2.0' }),
    await fixture.addNode({ hasUpdates: false }),
    await claimTestNode(fixture.server, fixture.owner),
    ...(await fixture.addNodes(2)),
  ];
  const reasons = [
    'chip_mismatch',
    'project_mismatch',
    'same_version',
    'updates_unsupported',
    'never_connected',
  ];
  const check = await fixture.admin.api.checkFirmwareCompatibility({
    params: { id: (await fixture.uploadImage()).id },
    body: { nodeIds: nodes.map(({ nodeId }) => nodeId) },
  });
  expect(check.nodes.map(({ reasonCode }) => reasonCode)).toEqual([...reasons, null, null]);

  const rollout = await fixture.startRollout(nodes, { canaryCount: 1, maxFailureCount: 1 });
  await nodes[5].waitForOffer();
  await nodes[5].reportStatus('failed', 'Aborted. Stream ID not found in JSON');

  await rollout.expectStates([...reasons, 'mqtt_download_required', 'updating']);
  expect(nodes.slice(0, 4).flatMap(({ offers }) => offers)).toEqual([]);
});

it('waits for the time window in its time zone', async () => {
  const timeZone = 'Asia/Kolkata';
  const formatTime = (hourCount) =>
    new Date(fixture.server.clock.getTimeMs() + hourCount * HOUR_MS).toLocaleTimeString('en-GB', {
      timeZone,
      timeStyle: 'short',
    });
  const timeWindow = { startTime: formatTime(1), endTime: formatTime(23), timeZone };
  const rollout = await fixture.startRollout(await fixture.addNodes(1), { timeWindow });
  await rollout.expectStates(['outside_time_window']);

  jumpTime(HOUR_MS);

  await rollout.expectStates(['updating']);
});

it('waits for a pending revert', async () => {
  const node = await fixture.addNode();
  const target = { nodeId: node.nodeId, deviceName: 'Light', param: 'Power' };
  const revert = { value: false, timeoutSeconds: 600 };
  await fixture.owner.api.createTimedWrite({ body: { ...target, value: true, revert } });

  const rollout = await fixture.startRollout([node]);

  expect(rollout.nodes[0]).toMatchObject({ status: 'waiting', reasonCode: 'revert_pending' });
});

it('gives a node one update at a time, and then the newest', async () => {
  const node = await fixture.addNode();
  const first = await fixture.startRollout([node], { idempotencyKey: node.nodeId });
  expect((await fixture.startRollout([node], { idempotencyKey: node.nodeId })).id).toBe(first.id);
  const duplicate = await fixture.startRollout([node]);
  const second = await fixture.startRollout([node], { image: { version: '2.1' } });
  const third = await fixture.startRollout([node], { image: { version: '2.2' } });

  await duplicate.expectStates(['already_updating']);
  await second.expectStates(['superseded'], { status: 'completed' });
  await third.expectStates(['other_update_running']);
  await node.completeUpdate();

  await node.waitForOffer(2);
  expect(node.offers.map(({ fw_version }) => fw_version)).toEqual(['2.0', '2.2']);
});

it('cancels a waiting update when the version that the node has is rolled out', async () => {
  const node = await fixture.addNode();
  const faulty = await fixture.startRollout([node], { requiresApproval: true });
  const reverting = await fixture.startRollout([node], { image: { version: '1.0' } });

  await reverting.expectStates(['same_version']);
  await faulty.expectStates(['superseded']);
});

it('lets the owner approve, follow and retry an update', async () => {
  const { api } = fixture.owner;
  const node = await fixture.addNode();
  const { nodeId } = node;
  const getFirmware = () => api.getNodeFirmware({ params: { nodeId } });
  const events = await fixture.owner.connectEvents();
  const settings = { requiresApproval: true, releaseNotes: 'Dims lower', canaryCount: 0 };
  await fixture.startRollout([node], settings);
  await events.waitForEvent('firmware.changed', (event) => event.nodeId === nodeId);
  const { update } = await getFirmware();
  const params = { nodeId, id: update.id };
  const changeUpdate = (body) => api.changeFirmwareUpdate({ params, body });
  expect(update).toMatchObject({
    reasonCode: 'approval_required',
    previousVersion: '1.0',
    firmwareName: '2.0',
    releaseNotes: 'Dims lower',
  });
  expect((await changeUpdate({ isDismissed: true })).update.isDismissed).toBe(true);

  expect((await changeUpdate({ isApproved: true })).update).toMatchObject({
    step: 'downloading',
    isDismissed: false,
  });
  await expect(changeUpdate({ isApproved: false })).rejects.toMatchObject({ status: 409 });
  await failUpdate(node);
  await api.retryFirmwareUpdate({ params });
  await node.waitForOffer(2);
  await node.completeUpdate();

  expect(await getFirmware()).toMatchObject({
    update: { status: 'succeeded' },
    lastUpdatedAt: expect.any(String),
  });
  const { entries } = await api.listNodeActivity({ params, query: { kind: 'change' } });
  expect(entries.map(({ detail }) => detail.type).reverse()).toEqual(
    ['approved', 'started', 'failed', 'started', 'succeeded'].map((name) => `firmware.${name}`),
  );
  const { notifications } = await api.listNotifications();
  expect(notifications.filter((item) => item.nodeId === nodeId).map(({ title }) => title)).toEqual([
    "The update of Light didn't finish",
    'Update available for Light',
  ]);
});

it('does not let the owner continue a stopped rollout', async () => {
  const { api } = fixture.owner;
  const node = await fixture.addNode();
  const rollout = await fixture.startRollout([node]);
  await failUpdate(node);
  await rollout.expectStates(['image_invalid'], { status: 'stopped' });

  const { update } = await api.getNodeFirmware({ params: node });

  expect(update.canRetry).toBe(false);
  await expect(api.retryFirmwareUpdate({ params: update })).rejects.toMatchObject({ status: 403 });
});

it('does not wait for a node that is revoked before or during the rollout', async () => {
  const nodes = await fixture.addNodes(2);
  const revokeNode = ({ nodeId }) => fixture.admin.api.revokeFleetNode({ params: { nodeId } });
  await revokeNode(nodes[0]);
  const rollout = await fixture.startRollout(nodes, { requiresApproval: true });
  await rollout.expectStates(['node_revoked', 'approval_required']);

  await revokeNode(nodes[1]);
  jumpTime(MINUTE_MS);

  await rollout.expectStates(['node_revoked', 'node_revoked'], { status: 'completed' });
});

it('lists the current update of each node to its owner only', async () => {
  const node = await fixture.addNode();
  await fixture.startRollout([node], { requiresApproval: true });
  await fixture.startRollout([node], { requiresApproval: true, image: { version: '2.1' } });

  const { updates } = await fixture.owner.api.listFirmwareUpdates();

  expect(updates.filter(({ nodeId }) => nodeId === node.nodeId)).toMatchObject([
    { firmwareName: '2.1' },
  ]);
  expect(await fixture.admin.api.listFirmwareUpdates()).toEqual({ updates: [] });
  await fixture.owner.api.removeNode({ params: { nodeId: node.nodeId } });
  expect((await fixture.owner.api.listFirmwareUpdates()).updates).toHaveLength(updates.length - 1);
});
