import { buildIncomingRequest, buildNotification } from '@sdc/dev/fakes/feed-builders';
import { buildDevice, buildLightNode, buildNode } from '@sdc/dev/fakes/node-builders';
import {
  canReleaseNode,
  getNotificationHref,
  selectBadgeCount,
} from '../../src/features/notifications/notification-rules';

const LIGHT_NODE = buildLightNode();
const SOCKET_NODE = buildNode({ devices: [buildDevice('Left'), buildDevice('Right')] });

it('counts a request once while it is pending, and other notifications while they are unread', () => {
  const request = buildIncomingRequest([LIGHT_NODE]);
  const notifications = [
    buildNotification({ type: 'shareRequest.received', shareRequestId: request.id }),
    buildNotification({ type: 'node.alert' }),
    buildNotification({ type: 'node.offline', isRead: true }),
  ];
  const getCount = (incoming) =>
    selectBadgeCount({ notifications, shareRequests: { incoming, outgoing: [] } });

  expect(getCount([request])).toBe(2);
  expect(getCount([])).toBe(1);
});

it.each([
  [{ type: 'shareRequest.received', nodeId: null }, '/sharing-requests', undefined],
  [{ type: 'shareRequest.declined' }, '/nodes/node-1/sharing', LIGHT_NODE],
  [{ type: 'node.associationConflict' }, '/nodes/node-1', LIGHT_NODE],
  [{ type: 'node.alert' }, '/nodes/node-1/devices/Light', LIGHT_NODE],
  [{ type: 'node.alert' }, '/nodes/node-1', SOCKET_NODE],
  [{ type: 'node.alert' }, null, undefined],
  [{ type: 'node.offline', nodeId: null }, '/', undefined],
])('the target of %j is %s', (fields, expectedHref, node) => {
  expect(getNotificationHref(buildNotification(fields), node)).toBe(expectedHref);
});

it("offers Release only for a conflict during the user's current ownership", () => {
  const conflict = buildNotification({
    type: 'node.associationConflict',
    createdAt: '2026-05-02T00:00:00Z',
  });
  const node = { role: 'primary', createdAt: '2026-05-01T00:00:00Z' };

  expect(canReleaseNode(conflict, node)).toBe(true);
  expect(canReleaseNode({ ...conflict, type: 'node.alert' }, node)).toBe(false);
  expect(canReleaseNode(conflict, { ...node, role: 'secondary' })).toBe(false);
  expect(canReleaseNode(conflict, { ...node, createdAt: '2026-05-03T00:00:00Z' })).toBe(false);
});
