import {
  activityEntrySchema,
  nodeSchema,
  NOTIFICATION_FEED_SIZE,
  notificationSchema,
  shareRequestSchema,
} from '@sdc/contracts';
import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import {
  buildActivityEntry,
  buildIncomingRequest,
  buildNotification,
  buildOutgoingRequest,
} from '@sdc/dev/fakes/feed-builders';
import { buildHousehold } from '@sdc/dev/fakes/household/household';
import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { getTimestamp } from '@sdc/dev/fakes/relative-time';
import { GUEST } from '@sdc/dev/fakes/sample-users';
import { selectParam, selectUnreadCount } from '../../src/services/nodes/node-selectors';
import { createDeferred, enableFakeTimers, launchConnectedApp } from './support/test-client';

enableFakeTimers();

function createFixture(data = buildHousehold()) {
  const { services, ...controls } = createFakeServices(data);
  return { ...services, ...controls, getState: services.nodeStore.state.getState };
}

function deferResponse(gateway, methodName) {
  const response = createDeferred();
  jest.spyOn(gateway.api, methodName).mockReturnValue(response.promise);
  return response;
}

describe('node commands', () => {
  it('updates the state from the HTTP responses when no event arrives', async () => {
    const { nodeStore, sharingService, account, getState } = createFixture();
    jest.spyOn(account, 'publishEvent').mockReturnValue();
    const getLamp = () => getState().nodesById.get('floor-lamp');
    const share = { nodeId: 'floor-lamp', userId: GUEST.id };

    await nodeStore.updateNode('floor-lamp', { room: ' Reading  corner ' });
    expect(getState().rooms[0]).toBe('Reading corner');
    await nodeStore.setOfflineAlert('floor-lamp', { isEnabled: true });
    expect(getLamp().isOfflineAlertEnabled).toBe(true);
    await sharingService.updateShare(share, { accessLevel: 'view' });
    expect(getLamp().shares).toMatchObject([{ accessLevel: 'view' }]);
    await sharingService.removeShare(share);
    expect(getLamp().shares).toEqual([]);
    await nodeStore.removeNode('floor-lamp');
    expect(getLamp()).toBeUndefined();
    await sharingService.leaveNode('greenhouse');
    expect(getState().nodesById.has('greenhouse')).toBe(false);
  });

  it.each([
    ['a newer update', (account) => account.updateNode('node-1', { name: 'Newer' }), ['Newer']],
    ['the removal', (account) => account.removeNode('node-1'), []],
  ])('ignores a slow response that follows %s', async (_title, publishChange, expectedNames) => {
    const { nodeStore, account, gateway, getState } = createFixture({ nodes: [buildLightNode()] });
    const response = deferResponse(gateway, 'updateNode');
    const update = nodeStore.updateNode('node-1', { name: 'Older' });
    publishChange(account);
    response.resolve(buildLightNode({ name: 'Older' }));
    await update;
    expect(getState().directory.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('share requests', () => {
  it('lists a new request once and removes it when it is cancelled', async () => {
    const { sharingService, getState } = createFixture({ nodes: [buildLightNode()] });
    const request = await sharingService.createShareRequest({
      nodeIds: ['node-1'],
      toEmail: GUEST.email,
    });
    expect(getState().shareRequests).toEqual({ incoming: [], outgoing: [request] });
    await sharingService.decideShareRequest(request.id, 'cancel');
    expect(getState().shareRequests.outgoing).toEqual([]);
  });

  it('adds the node of an accepted request', async () => {
    const { sharingService, getState } = createFixture();
    await sharingService.decideShareRequest(getState().shareRequests.incoming[0].id, 'accept');
    expect(getState().shareRequests.incoming).toEqual([]);
    expect(getState().directory.at(-1)).toMatchObject({ id: 'garage-heater', role: 'secondary' });
  });

  it('does not reopen a request that was accepted before the HTTP response arrived', async () => {
    const { sharingService, account, gateway, getState } = createFixture({});
    const request = buildOutgoingRequest([buildLightNode()]);
    const response = deferResponse(gateway, 'createShareRequest');
    const creation = sharingService.createShareRequest(request);
    account.saveShareRequest({ ...request, status: 'accepted' });
    response.resolve(request);
    await creation;
    expect(getState().shareRequests.outgoing).toEqual([]);
  });

  it('removes a request that is no longer available', async () => {
    const { sharingService, account, getState } = createFixture({});
    const request = account.saveShareRequest(buildIncomingRequest([buildLightNode()]));
    expect(getState().shareRequests.incoming).toEqual([request]);
    account.requestsById.clear();
    await expect(sharingService.decideShareRequest(request.id, 'accept')).rejects.toMatchObject({
      code: 'share_request_closed',
    });
    expect(getState().shareRequests.incoming).toEqual([]);
  });
});

describe('feeds and history', () => {
  it('keeps the newest notifications and counts the unread ones', async () => {
    const notifications = Array.from({ length: NOTIFICATION_FEED_SIZE }, () =>
      buildNotification({ isRead: true }),
    );
    const { notificationService, account, getState } = createFixture({ notifications });
    const notification = buildNotification();
    account.addNotification(notification);
    expect(getState().notifications).toEqual([notification, ...notifications.slice(0, -1)]);
    expect(selectUnreadCount(getState())).toBe(1);
    await notificationService.markNotificationsRead([notification.id]);
    expect(selectUnreadCount(getState())).toBe(0);
  });

  it('pages activity, delivers live entries and signals a possible gap after a reconnect', async () => {
    const activity = Array.from({ length: 60 }, () => buildActivityEntry());
    const { activityService, account, emitLifecycleEvent } = createFixture({ activity });
    const { nextCursor } = await activityService.listActivity({});
    expect(await activityService.listActivity({ cursor: nextCursor })).toEqual({
      entries: activity.slice(50),
      nextCursor: null,
    });

    const onActivity = jest.fn();
    activityService.subscribeToActivity(onActivity);
    const entry = buildActivityEntry({ nodeId: 'node-2' });
    account.addActivityEntry(entry);
    emitLifecycleEvent('foreground');
    expect(onActivity.mock.calls).toEqual([[entry], [null]]);
    expect((await activityService.listActivity({ nodeId: 'node-2' })).entries).toEqual([entry]);
  });

  it('requests the history CSV with the access token', async () => {
    const { client, app } = await launchConnectedApp();
    const route = 'GET /api/nodes/node-1/history';
    client.routes[route] = () => new Response('timestamp,value\r\n');
    const query = {
      deviceName: 'A&B',
      param: 'Power',
      startTime: getTimestamp(-1),
      endTime: getTimestamp(),
    };
    expect(await app.historyService.getHistoryCsv('node-1', query)).toBe('timestamp,value\r\n');
    const [{ url, headers }] = client.listRequests(route);
    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({ ...query, format: 'csv' });
    expect(headers.authorization).toBe('Bearer access-1');
  });
});

describe('demo household', () => {
  it('satisfies the API contract', () => {
    const { nodes, shareRequests, notifications, activity } = buildHousehold();
    expect(nodeSchema.array().parse(nodes)).toEqual(nodes);
    expect(shareRequestSchema.array().parse(shareRequests)).toEqual(shareRequests);
    expect(notificationSchema.array().parse(notifications)).toEqual(notifications);
    expect(activityEntrySchema.array().parse(activity)).toEqual(activity);
    expect(createFixture().getState().summary).toEqual({
      deviceCount: 15,
      poweredOnCount: 6,
      offlineCount: 1,
    });
  });

  it('answers scene and schedule operations', async () => {
    const { nodeStore, getState } = createFixture();
    const nodeId = 'floor-lamp';
    const schedules = { nodeId, deviceName: 'Schedule', param: 'Schedules' };
    await nodeStore.writeParam({ nodeId, deviceName: 'Scenes', param: 'Scenes' }, [
      { id: 'movie', operation: 'activate' },
    ]);
    await nodeStore.writeParam(schedules, [
      { id: 'evening', operation: 'disable' },
      { id: 'new', operation: 'add', name: 'New', triggers: [{ rsec: 60 }], action: {} },
    ]);
    expect(
      selectParam(getState(), { nodeId, deviceName: 'Light', param: 'Brightness' }).value,
    ).toBe(15);
    expect(selectParam(getState(), schedules).value).toMatchObject([
      { id: 'evening', enabled: false },
      { id: 'new', enabled: true },
    ]);
  });
});
