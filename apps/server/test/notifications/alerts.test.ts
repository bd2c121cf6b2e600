import { OFFLINE_ALERT_DELAY_MS, type Notification } from '@sdc/contracts';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
  type MockInstance,
} from 'vitest';
import { NodeAlertService } from '../../src/modules/alerts/node-alerts.service';
import { OfflineAlertService } from '../../src/modules/alerts/offline-alerts.service';
import { NotificationRepository } from '../../src/modules/notifications/notifications.repository';
import { HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { startServer } from '../../src/start-server';
import { FakeNotifier } from '../support/fake-notifier';
import {
  formatFutureTime,
  insertNodes,
  insertUsers,
  shareNodes,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { createTestNode, waitUntil, type TestNode } from '../support/test-node';
import { startTestServer, type TestServer } from '../support/test-server';

const notifier = new FakeNotifier();
const pollSpy = vi.spyOn(OfflineAlertService.prototype, 'sendDueAlerts');
const summarySpy = vi.spyOn(NodeAlertService.prototype, 'sendSummaries');
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ notifier })));
afterAll(() => server.stop());

let owner: FixtureUser, guest: FixtureUser;
beforeEach(async () => void ([owner, guest] = await insertUsers(server, 2)));

async function listAlerts(user: FixtureUser, type: Notification['type']) {
  const { notifications } = await user.api.listNotifications();
  return notifications.filter((notification) => notification.type === type).toReversed();
}

async function listAlertTexts(user: FixtureUser) {
  return (await listAlerts(user, 'node.alert')).map(({ body }) => body);
}

function buildReadings(alertCount: number) {
  return Array.from({ length: alertCount }, (_value, index) => `Temperature is ${index}`);
}

function publishAlerts(node: TestNode, texts: string[]) {
  return Promise.all(texts.map((text) => node.publishMessage('alert', { 'esp.alert.str': text })));
}

function setOfflineAlert(user: FixtureUser, nodeId: string, body = { isEnabled: true }) {
  return user.api.setOfflineAlert({ params: { nodeId }, body });
}

/** Moves the clock and waits until the resulting run of the periodic task has finished. */
async function runPeriodicTask(taskSpy: MockInstance, elapsedMs: number) {
  await Promise.allSettled(taskSpy.mock.results.map(({ value }) => value));
  taskSpy.mockClear();
  server.clock.jumpTime(elapsedMs);
  await waitUntil(() => expect(taskSpy).toHaveBeenCalled());
  await Promise.all(taskSpy.mock.results.map(({ value }) => value));
}

const pollOfflineAlerts = (elapsedMs: number) => runPeriodicTask(pollSpy, elapsedMs);

describe('firmware alerts', () => {
  it('reach the feed and the phone of everyone with access', async () => {
    const node = await createTestNode(server, owner);
    const { nodeId } = node;
    const [formerGuest] = await insertUsers(server, 1);
    const pushToken = 'ExponentPushToken[guest]';
    await owner.api.updateNode({ params: { nodeId }, body: { name: 'Cellar' } });
    await shareNodes(owner, guest, [nodeId], { accessLevel: 'view' });
    await shareNodes(owner, formerGuest, [nodeId], {
      accessExpiresAt: formatFutureTime(server, 1),
    });
    await guest.api.setPushToken({ body: { pushToken } });
    await server.clock.advanceTime(1);

    await node.publishMessage('alert', '{"esp.alert.str":"Pipe 2" leak"}');

    const expectedAlerts = [{ nodeId, title: 'Cellar', body: 'Pipe 2" leak' }];
    expect(await listAlerts(owner, 'node.alert')).toMatchObject(expectedAlerts);
    expect(await listAlerts(guest, 'node.alert')).toMatchObject(expectedAlerts);
    expect(await listAlerts(formerGuest, 'node.alert')).toEqual([]);
    await waitUntil(() =>
      expect(notifier.listNotifications(pushToken)).toMatchObject(expectedAlerts),
    );
  });

  it('pass a repeated text once, without suppressing another text', async () => {
    const node = await createTestNode(server, owner);

    await publishAlerts(node, Array(30).fill('Battery low'));
    await publishAlerts(node, ['Smoke']);

    expect(await listAlerts(owner, 'node.alert')).toMatchObject([
      { body: 'Battery low' },
      { body: 'Smoke' },
    ]);
  });

  it('count each repetition of a text, but no retransmission', async () => {
    const node = await createTestNode(server, owner);
    const raiseAlert = (packetFields) =>
      node.publishMessage('alert', { 'esp.alert.str': 'Tank empty' }, packetFields);

    for (const messageId of [901, 902, 903]) {
      await raiseAlert({ messageId });
      await raiseAlert({ messageId, dup: true });
    }
    await node.connect();
    await raiseAlert({ messageId: 903, dup: true });
    await runPeriodicTask(summarySpy, 10_000);

    expect(await listAlertTexts(owner)).toEqual(['Tank empty', 'Tank empty (2 times)']);
  });

  it('count no retransmission after a restart, unless its original was lost', async () => {
    const node = await createTestNode(server, owner);
    const raiseAlert = (text, packetFields) =>
      node.publishMessage('alert', { 'esp.alert.str': text }, packetFields);
    for (const messageId of [901, 902]) await raiseAlert('Tank empty', { messageId });

    await server.restart();
    await node.connect();
    for (const messageId of [901, 902]) await raiseAlert('Tank empty', { messageId, dup: true });
    await raiseAlert('Leak', { messageId: 903, dup: true });
    await runPeriodicTask(summarySpy, 10_000);

    expect((await listAlertTexts(owner)).toSorted()).toEqual(['Leak', 'Tank empty', 'Tank empty']);
  });

  it('past 5 in 15 minutes are combined, at most once in 5 minutes', async () => {
    const node = await createTestNode(server, owner);

    await publishAlerts(node, [...buildReadings(5), 'Water leak']);
    expect(await listAlertTexts(owner)).toEqual(buildReadings(5));
    await runPeriodicTask(summarySpy, 10_000);
    expect(await listAlertTexts(owner)).toEqual([...buildReadings(5), 'Water leak']);

    await publishAlerts(node, ['Door open', 'Smoke', 'Smoke']);
    await runPeriodicTask(summarySpy, 4 * MINUTE_MS);
    expect(await listAlertTexts(owner)).toHaveLength(6);
    await runPeriodicTask(summarySpy, MINUTE_MS);
    expect((await listAlertTexts(owner)).slice(6)).toEqual(['Smoke (2 times) · Door open']);

    await runPeriodicTask(summarySpy, 10 * MINUTE_MS);
    await publishAlerts(node, buildReadings(30));
    expect((await listAlertTexts(owner)).slice(7)).toEqual(buildReadings(5));
  });

  it('defer a text that returns after another one', async () => {
    const node = await createTestNode(server, owner);
    const texts = ['Leak is on', 'Leak is off', 'Leak is on'];

    await publishAlerts(node, texts);
    expect(await listAlertTexts(owner)).toHaveLength(2);
    await runPeriodicTask(summarySpy, 10_000);

    expect(await listAlertTexts(owner)).toEqual(texts);
  });

  it('that were deferred survive a database failure and a restart, and two processes send them once', async () => {
    const node = await createTestNode(server, owner);
    await publishAlerts(node, [...buildReadings(5), 'Water leak']);
    const insertSpy = vi
      .spyOn(NotificationRepository.prototype, 'insertNotifications')
      .mockRejectedValueOnce(new Error('No database'));
    onTestFinished(() => insertSpy.mockRestore());

    await expect(runPeriodicTask(summarySpy, 10_000)).rejects.toThrow('No database');
    await server.restart();
    const secondServer = await startServer(server.config, { clock: server.clock, notifier });
    onTestFinished(secondServer.stop);
    await runPeriodicTask(summarySpy, 10_000);
    expect(await listAlertTexts(owner)).toEqual([...buildReadings(5), 'Water leak']);

    await node.connect();
    await publishAlerts(node, [...buildReadings(5), 'Smoke']);
    await runPeriodicTask(summarySpy, 5 * MINUTE_MS);
    expect(new Set(summarySpy.mock.contexts).size).toBe(2);
    expect((await listAlertTexts(owner)).slice(11)).toEqual(['Smoke']);
  });

  it('neither reach nor limit the next owner after a transfer', async () => {
    const node = await createTestNode(server, owner);
    await publishAlerts(node, [...buildReadings(5), 'Door open']);

    await shareNodes(owner, guest, [node.nodeId], { kind: 'transfer' });
    await publishAlerts(node, buildReadings(5));
    await runPeriodicTask(summarySpy, 10_000);

    expect(await listAlertTexts(guest)).toEqual(buildReadings(5));
    expect(await listAlertTexts(owner)).toEqual(buildReadings(5));
  });

  it('of a removed node reach nobody and do not suppress those of the next owner', async () => {
    const node = await createTestNode(server, owner);
    await owner.api.removeNode({ params: { nodeId: node.nodeId } });

    await publishAlerts(node, ['Smoke']);
    await node.associateUser(guest);
    expect(await listAlerts(guest, 'node.alert')).toEqual([]);
    await publishAlerts(node, ['Smoke']);

    expect(await listAlerts(owner, 'node.alert')).toEqual([]);
    expect(await listAlerts(guest, 'node.alert')).toHaveLength(1);
  });
});

it('tells the owner once when another account keeps trying to add a node', async () => {
  const node = await createTestNode(server, owner);
  const ownerEvents = await owner.connectEvents();

  for (let index = 0; index < 3; index++) {
    expect(await node.associateUser(guest)).toMatchObject({ status: 'conflict' });
    await ownerEvents.waitForEvent('notification.created');
  }

  expect(await listAlerts(owner, 'node.associationConflict')).toMatchObject([
    { nodeId: node.nodeId },
  ]);
  expect(await listAlerts(guest, 'node.associationConflict')).toEqual([]);
});

describe('offline alerts', () => {
  it('are sent once after 5 minutes, only to the users who enabled them', async () => {
    const [nodeId] = await insertNodes(server, owner, 1);
    await shareNodes(owner, guest, [nodeId], { accessLevel: 'view' });
    await Promise.all([setOfflineAlert(guest, nodeId), setOfflineAlert(owner, nodeId)]);
    await setOfflineAlert(owner, nodeId, { isEnabled: false });
    expect((await guest.api.getNode({ params: { nodeId } })).isOfflineAlertEnabled).toBe(true);

    await pollOfflineAlerts(OFFLINE_ALERT_DELAY_MS - MINUTE_MS);
    expect(await listAlerts(guest, 'node.offline')).toEqual([]);
    for (const elapsedMs of [MINUTE_MS, 2 * HOUR_MS]) {
      await pollOfflineAlerts(elapsedMs);
      expect(await listAlerts(guest, 'node.offline')).toMatchObject([
        { nodeId, title: 'Node 1 is offline' },
      ]);
    }
    expect(await listAlerts(owner, 'node.offline')).toEqual([]);
  });

  it('ignore short outages and are sent at most once an hour for a flapping node', async () => {
    const node = await createTestNode(server, owner);
    await setOfflineAlert(owner, node.nodeId);

    const alertCounts = [];
    for (const outageMinutes of [3, 3, 6, 6, 55]) {
      await node.waitForPresence(owner, { online: true });
      await node.disconnect();
      await node.waitForPresence(owner, { online: false });
      await pollOfflineAlerts(outageMinutes * MINUTE_MS);
      alertCounts.push((await listAlerts(owner, 'node.offline')).length);
      await node.connect();
    }

    expect(alertCounts).toEqual([0, 0, 1, 1, 2]);
  });

  it('combine the nodes that went offline together', async () => {
    for (const nodeId of await insertNodes(server, owner, 3)) await setOfflineAlert(owner, nodeId);

    await pollOfflineAlerts(OFFLINE_ALERT_DELAY_MS);

    expect(await listAlerts(owner, 'node.offline')).toMatchObject([
      {
        nodeId: null,
        title: '3 devices are offline',
        body: expect.stringContaining('Node 1, Node 2 and Node 3'),
      },
    ]);
  });

  it('survive a restart, wait for nodes to reconnect, and are sent once by two processes', async () => {
    const [nodeId] = await insertNodes(server, owner, 1);
    await setOfflineAlert(owner, nodeId);
    await pollOfflineAlerts(OFFLINE_ALERT_DELAY_MS - 1);

    await server.restart();
    await pollOfflineAlerts(MINUTE_MS / 2);
    expect(await listAlerts(owner, 'node.offline')).toEqual([]);
    const secondServer = await startServer(server.config, { clock: server.clock, notifier });
    onTestFinished(secondServer.stop);
    await pollOfflineAlerts(MINUTE_MS);

    expect(new Set(pollSpy.mock.contexts).size).toBe(2);
    expect(await listAlerts(owner, 'node.offline')).toHaveLength(1);
  });
});
