import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idSchema, nodePathSchema, timestampSchema } from './fields';
import { shareTermsSchema } from './nodes';
import { paramValueSchema } from './params';

const actorSourceSchema = z.object({
  type: z.enum(['apiToken', 'scene', 'rule', 'timedWrite']),
  id: idSchema,
  name: z.string().describe('At the time of the action.'),
});
export type ActorSource = z.infer<typeof actorSourceSchema>;

const activityDetailSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('param.changed'),
    deviceName: z.string().describe('Config name of a device or a service.'),
    param: z.string(),
    value: paramValueSchema.describe('The value that the actor wrote, or else the reported value.'),
    source: actorSourceSchema.optional().describe('What the actor used, other than a session.'),
    scheduleName: z
      .string()
      .optional()
      .describe('The schedule that was due at the time of a change without an actor.'),
  }),
  z.object({ type: z.enum(['node.added', 'node.online', 'node.offline', 'share.left']) }),
  z.object({
    type: z.enum(['share.requested', 'share.accepted', 'share.granted', 'share.updated']),
    email: z.string().describe('The secondary user.'),
    terms: shareTermsSchema,
  }),
  z.object({
    type: z.enum([
      'share.declined',
      'share.cancelled',
      'share.unanswered',
      'share.removed',
      'share.expired',
      'transfer.requested',
      'transfer.accepted',
    ]),
    email: z.string().describe('The party other than the current primary user.'),
  }),
  z.object({
    type: z.enum([
      'firmware.approved',
      'firmware.started',
      'firmware.succeeded',
      'firmware.failed',
    ]),
    firmwareName: z.string().describe('The new version, or the label of an Arduino image.'),
  }),
]);
export type ActivityDetail = z.infer<typeof activityDetailSchema>;

export const activityEntrySchema = z.object({
  id: idSchema,
  nodeId: idSchema,
  createdAt: timestampSchema,
  actor: z
    .object({
      userId: idSchema,
      email: z.string().nullable().describe('Null once deleted.'),
      displayName: z.string().optional(),
    })
    .nullable()
    .describe('Null for a change at the device or by the server.'),
  detail: activityDetailSchema,
  subjectName: z
    .string()
    .optional()
    .describe('The display name of a `detail.email` that has had access.'),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

const activityPageSchema = z.object({
  entries: z.array(activityEntrySchema).describe('Newest first.'),
  nextCursor: z.string().nullable(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

export const ACTIVITY_KINDS = ['change', 'connection', 'access'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const ACTIVITY_TYPES = activityDetailSchema.options.flatMap<ActivityDetail['type']>(
  ({ shape: { type } }) => ('options' in type ? type.options : type.value),
);

export function getActivityKind(type: ActivityDetail['type']): ActivityKind {
  if (type === 'node.online' || type === 'node.offline') return 'connection';
  return type === 'node.added' || /^(share|transfer)\./.test(type) ? 'access' : 'change';
}

const activityFilterSchema = z.object({
  kind: z.enum(ACTIVITY_KINDS).optional().describe('`access` is setup, sharing and transfers.'),
  actorUserId: idSchema.optional(),
  deviceName: z
    .string()
    .optional()
    .describe("Omits changes of the node's other devices and of its services."),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;

/** Decides for a live entry what the server decides for a stored one. */
export function matchesActivityFilter(
  { actor, detail }: ActivityEntry,
  { kind, actorUserId, deviceName }: ActivityFilter,
): boolean {
  return (
    (kind === undefined || kind === getActivityKind(detail.type)) &&
    (actorUserId === undefined || actorUserId === actor?.userId) &&
    (deviceName === undefined ||
      detail.type !== 'param.changed' ||
      deviceName === detail.deviceName)
  );
}

const activityQuerySchema = activityFilterSchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export const activityEndpoints = {
  listActivity: {
    method: 'GET',
    path: '/api/activity',
    summary: 'List the activity of all accessible nodes',
    query: activityQuerySchema.omit({ deviceName: true }),
    successStatus: 200,
    response: activityPageSchema,
  },
  listNodeActivity: {
    method: 'GET',
    path: '/api/nodes/:nodeId/activity',
    summary: 'List the activity of one node',
    params: nodePathSchema,
    query: activityQuerySchema,
    successStatus: 200,
    response: activityPageSchema,
  },
} as const satisfies EndpointTable;
