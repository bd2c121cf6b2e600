import {
  SHARE_REQUEST_LIFETIME_MS,
  type ActivityEntry,
  type Node,
  type Notification,
  type ShareRequest,
} from '@sdc/contracts';
import { millisecondsInHour } from 'date-fns/constants';
import { DEFAULT_NODE_ID, UNLIMITED_CONTROL } from './node-builders';
import { getTimestamp } from './relative-time';
import { GUEST, OWNER } from './sample-users';

let idCount = 0;

export function generateId(prefix: string): string {
  return `${prefix}-${++idCount}`;
}

/** Builds a pending request from `GUEST` to the signed-in user. */
export function buildIncomingRequest(
  nodes: Node[],
  fields: Partial<ShareRequest> = {},
): ShareRequest {
  return {
    id: generateId('request'),
    kind: 'share',
    nodeIds: nodes.map((node) => node.id),
    nodes: nodes.map(({ id, name, devices }) => ({
      id,
      name,
      deviceNames: devices.map((device) => device.displayName),
    })),
    fromUserId: GUEST.id,
    fromEmail: GUEST.email,
    toEmail: OWNER.email,
    status: 'pending',
    createdAt: getTimestamp(),
    expiresAt: getTimestamp(SHARE_REQUEST_LIFETIME_MS / millisecondsInHour),
    ...UNLIMITED_CONTROL,
    ...fields,
  };
}

/** Builds a pending request from the signed-in user to `GUEST`. */
export function buildOutgoingRequest(
  nodes: Node[],
  fields: Partial<ShareRequest> = {},
): ShareRequest {
  const parties = { fromUserId: OWNER.id, fromEmail: OWNER.email, toEmail: GUEST.email };
  return buildIncomingRequest(nodes, { ...parties, ...fields });
}

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: generateId('notification'),
    type: 'node.alert',
    title: 'Light',
    body: 'The bulb is too hot',
    nodeId: DEFAULT_NODE_ID,
    shareRequestId: null,
    createdAt: getTimestamp(),
    isRead: false,
    ...fields,
  };
}

export function buildActivityEntry(fields: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: generateId('activity'),
    nodeId: DEFAULT_NODE_ID,
    createdAt: getTimestamp(),
    actor: { userId: OWNER.id, email: OWNER.email },
    detail: { type: 'node.added' },
    ...fields,
  };
}
