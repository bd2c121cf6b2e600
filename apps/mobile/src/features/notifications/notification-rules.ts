import type { Notification } from '@sdc/contracts';
import type { DirectoryEntry, NodeStoreState } from '../../services';
import { getDeviceHref, getNodeHref, getRuleHref } from '../device-links';

type FeedState = Pick<NodeStoreState, 'notifications' | 'shareRequests'>;

/** A received request counts while it is pending, whether or not it was read. */
export function selectBadgeCount({ notifications, shareRequests }: FeedState): number {
  const otherNotifications = notifications.filter(
    ({ type, isRead }) => !isRead && type !== 'shareRequest.received',
  );
  return shareRequests.incoming.length + otherNotifications.length;
}

/** `node` is undefined if the notification is about several nodes, or one that is inaccessible. */
export function getNotificationHref(
  { type, nodeId, ruleId }: Notification,
  node: Pick<DirectoryEntry, 'devices'> | undefined,
): string | null {
  if (type === 'shareRequest.received') return '/sharing-requests';
  if (type === 'invitation.accepted') return '/people';
  if (ruleId !== undefined) return getRuleHref(ruleId);
  if (type === 'server.problem') return '/admin?section=server';
  if (type === 'account.channelsDisabled') return '/settings/notifications';
  if (type === 'account.passwordReset') return '/settings/password';
  if (nodeId === null) return type.startsWith('firmware.') ? '/updates' : '/';
  if (node === undefined) return null;

  const [device, ...otherDevices] = node.devices;
  switch (type) {
    case 'shareRequest.accepted':
    case 'shareRequest.declined':
      return getNodeHref(nodeId, 'sharing');
    case 'node.associationConflict':
    case 'firmware.available':
    case 'firmware.scheduled':
    case 'firmware.failed':
      return getNodeHref(nodeId);
    default:
      return device && otherDevices.length === 0
        ? getDeviceHref({ nodeId, deviceName: device.name })
        : getNodeHref(nodeId);
  }
}

/** A conflict from before the user added the node again is about an earlier ownership. */
export function canReleaseNode(
  { type, createdAt }: Notification,
  node: Pick<DirectoryEntry, 'role' | 'createdAt'>,
): boolean {
  return (
    type === 'node.associationConflict' &&
    node.role === 'primary' &&
    Date.parse(node.createdAt) <= Date.parse(createdAt)
  );
}
