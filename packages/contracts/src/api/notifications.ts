import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idSchema, nodePathSchema, timestampSchema } from './fields';

/** The feed holds this many of a user's newest notifications. */
export const NOTIFICATION_FEED_SIZE = 100;
export const OFFLINE_ALERT_DELAY_MS = 5 * 60 * 1000;

export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum([
    'shareRequest.received',
    'shareRequest.accepted',
    'shareRequest.declined',
    'invitation.accepted',
    'access.removed',
    'access.reduced',
    'access.expired',
    'node.associationConflict',
    'node.alert',
    'node.offline',
    'node.historyLimited',
    'account.passwordReset',
    'account.channelsDisabled',
    'server.problem',
    'rule.message',
    'rule.problem',
    'firmware.available',
    'firmware.scheduled',
    'firmware.failed',
  ]),
  title: z.string(),
  body: z.string(),
  nodeId: idSchema.nullable(),
  shareRequestId: idSchema.nullable(),
  ruleId: idSchema.optional(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/api/notifications',
    summary: 'List the notification feed, newest first',
    successStatus: 200,
    response: z.object({ notifications: z.array(notificationSchema) }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/api/notifications/read',
    summary: 'Mark notifications as read',
    body: z.object({ ids: z.array(idSchema).max(NOTIFICATION_FEED_SIZE) }),
    successStatus: 204,
  },
  setOfflineAlert: {
    method: 'PUT',
    path: '/api/nodes/:nodeId/offline-alert',
    summary: 'Choose whether to be notified when the node has been offline for 5 minutes',
    params: nodePathSchema,
    body: z.object({ isEnabled: z.boolean() }),
    successStatus: 204,
  },
} as const satisfies EndpointTable;
