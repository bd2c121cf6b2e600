import { z } from 'zod';
import { activityEntrySchema } from './activity';
import { idSchema, timestampSchema } from './fields';
import { nodeSchema } from './nodes';
import { notificationSchema } from './notifications';
import { paramValuesSchema } from './params';
import { preferencesSchema } from './preferences';
import { ruleSchema } from './rules';
import { sceneSchema } from './scenes';
import { pendingShareRequestsSchema, shareRequestSchema } from './sharing';
import { paramWriteSchema } from './writes';

export const EVENTS_PATH = '/api/events';

export const EVENT_CLOSE_CODES = {
  invalidMessage: 4400,
  /** The token is invalid, or its session or API token has ended. */
  unauthenticated: 4401,
  authenticationTimeout: 4408,
  /** The client may have missed events; it reconnects for a new snapshot. */
  resynchronize: 4409,
  /** The session, API token or user has reached its limit of open WebSockets. */
  tooManySockets: 4429,
} as const;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('snapshot'),
    nodes: z.array(nodeSchema),
    scenes: z.array(sceneSchema),
    shareRequests: pendingShareRequestsSchema,
    notifications: z.array(notificationSchema),
    preferences: preferencesSchema.optional().describe('Absent for an API token.'),
    userId: idSchema.optional().describe('For an API token: the user for whom it acts.'),
  }),
  z.object({
    type: z.literal('params.reported'),
    nodeId: idSchema,
    stateVersion: z.int(),
    values: paramValuesSchema,
    reportedAt: timestampSchema,
  }),
  z.object({ type: z.literal('node.updated'), node: nodeSchema }),
  z.object({ type: z.literal('node.removed'), nodeId: idSchema }),
  z.object({ type: z.literal('write.updated'), write: paramWriteSchema }),
  z.object({ type: z.literal('scene.updated'), scene: sceneSchema }),
  z.object({ type: z.literal('scene.removed'), sceneId: idSchema }),
  z.object({ type: z.literal('rule.updated'), rule: ruleSchema }),
  z.object({ type: z.literal('rule.removed'), ruleId: idSchema }),
  z.object({ type: z.literal('timedWrites.changed'), nodeId: idSchema }),
  z.object({ type: z.literal('firmware.changed'), nodeId: idSchema }),
  z.object({ type: z.literal('shareRequest.updated'), shareRequest: shareRequestSchema }),
  z.object({ type: z.literal('notification.created'), notification: notificationSchema }),
  z.object({ type: z.literal('notifications.read'), ids: z.array(idSchema) }),
  z.object({ type: z.literal('activity.updated'), entry: activityEntrySchema }),
  z.object({ type: z.literal('preferences.updated'), preferences: preferencesSchema }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type ServerEventOfType<Type extends ServerEvent['type']> = Extract<
  ServerEvent,
  { type: Type }
>;
