import type { ServerEventOfType } from '@sdc/contracts';
import { defineChannel } from './event-bus';

export type UserEvent = ServerEventOfType<
  'shareRequest.updated' | 'notification.created' | 'notifications.read'
>;

/** Carries the events whose recipients do not depend on access to a node. */
export const userEventChannel = defineChannel<{ userIds: string[]; event: UserEvent }>(
  'user-event',
);
