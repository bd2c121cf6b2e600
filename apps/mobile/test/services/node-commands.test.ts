import {
  activityEntrySchema,
  nodeSchema,
  NOTIFICATION_FEED_SIZE,
  notificationSchema,
  shareRequestSchema,
} from '@sdc/contracts';
import { createApiError } from '@sdc/dev/fakes/fake-request';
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
    const { nodeStore, sharingService, account, gateway, getState } = createFixture();
    jest.spyOn(account, 'publishEvent').mockReturnValue();
    const getLamp = () => getState().nodesById.get('floor-lamp');
    const share = { nodeId: 'floor-lamp', userId: GUEST.id };

    await nodeStore.updateNode('floor-lamp', { room: ' Reading  corner ' });
    expect(getState().rooms[0]).toBe('Reading corner');
    await nodeStore.setOfflineAlert('floor-lamp', { isEnabled: true });
    expect(getLamp().isOfflineAlertEnabled).toBe(true);
    jest.spyOn(gateway.api, 'updateShare').mockResolvedValue();
    account.updateNode('floor-lamp', { shares: [{ ...getLamp().shares[0], accessLevel: 'view' }] });
    await sharingService.updateShare(share, { accessLevel: 'view' });
    expect(getLamp().shares).toMatchObject([{ accessLevel: 'view' }]);
    jest.spyOn(gateway.api, 'removeShare').mockResolvedValue();
    account.updateNode('floor-lamp', { shares: [] });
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
    const { sharingService, account, gateway, getState } = createFixture({});
    const request = buildOutgoingRequest([buildLightNode()]);
    jest.spyOn(gateway.api, 'createShareRequest').mockResolvedValue(request);
    jest
      .spyOn(gateway.api, 'cancelShareRequest')
      .mockResolvedValue({ ...request, status: 'cancelled' });

    await sharingService.createShareRequest({ nodeIds: request.nodeIds, toEmail: GUEST.email });
    account.publishEvent({ type: 'shareRequest.updated', shareRequest: request });
    expect(getState().shareRequests).toEqual({ incoming: [], outgoing: [request] });
    await sharingService.decideShareRequest(request.id, 'cancel');
    expect(getState().shareRequests.outgoing).toEqual([]);
  });

  it('removes an accepted request', async () => {
    const { sharingService, gateway, getState } = createFixture();
    const [request] = getState().shareRequests.incoming;
    jest
      .spyOn(gateway.api, 'acceptShareRequest')
      .mockResolvedValue({ ...request, status: 'accepted' });
    await sharingService.decideShareRequest(request.id, 'accept');
    expect(getState().shareRequests.incoming).toEqual([]);
  });

  it('does not reopen a request that was accepted before the HTTP response arrived', async () => {
    const { sharingService, account, gateway, getState } = createFixture({});
    const request = buildOutgoingRequest([buildLightNode()]);
    const response = deferResponse(gateway, 'createShareRequest');
    const creation = sharingService.createShareRequest(request);
    account.publishEvent({
      type: 'shareRequest.updated',
      shareRequest: { ...request, status: 'accepted' },
    });
    response.resolve(request);
    await creation;
    expect(getState().shareRequests.outgoing).toEqual([]);
  });

  it('removes a request that is no longer available', async () => {
    const request = buildIncomingRequest([buildLightNode()]);
    const { sharingService, gateway, getState } = createFixture({ shareRequests: [request] });
    expect(getState().shareRequests.incoming).toEqual([request]);
    jest
      .spyOn(gateway.api, 'acceptShareRequest')
      .mockRejectedValue(createApiError('share_request_closed'));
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
    const { activityService, account, gateway, emitLifecycleEvent } = createFixture({});
    const page = { entries: [buildActivityEntry()], nextCursor: null };
    const listActivity = jest.spyOn(gateway.api, 'listActivity').mockResolvedValue(page);
    expect(await activityService.listActivity({ cursor: '50' })).toEqual(page);
    expect(listActivity.mock.calls).toMatchObject([[{ query: { cursor: '50' } }]]);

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
      deviceCount: 21,
      poweredOnCount: 7,
      offlineCount: 1,
    });
  });

  it('applies a write to a device', async () => {
    const { nodeStore, getState } = createFixture();
    const power = { nodeId: 'floor-lamp', deviceName: 'Light', param: 'Power' };
    expect(await nodeStore.writeParam(power, false)).toEqual({ status: 'applied' });
    expect(selectParam(getState(), power).value).toBe(false);
  });

  it('says that sharing, schedules and account changes need a server', async () => {
    const { authService, sharingService, gateway } = createFixture();
    const value = [{ id: 'evening', operation: 'disable' }];
    const results = await Promise.allSettled([
      sharingService.leaveNode('greenhouse'),
      gateway.api.createWrite({
        params: { nodeId: 'floor-lamp' },
        body: { deviceName: 'Schedule', param: 'Schedules', value },
      }),
      authService.revokeSession('other'),
    ]);
    for (const { reason } of results) expect(reason.userMessage).toMatch(/needs a server/);
  });
});
