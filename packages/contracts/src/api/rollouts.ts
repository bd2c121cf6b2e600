import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, timestampSchema } from './fields';
import {
  FIRMWARE_ADMIN_ACCESS,
  firmwareImageSchema,
  rolloutNodeIdsSchema,
} from './firmware-images';
import { updateProgressSchema, updateTimeWindowSchema } from './firmware-updates';

export const ROLLOUT_DEFAULTS = {
  canaryCount: 5,
  /** A node installs any sketch, and one without RainMaker is not rolled back. */
  arduinoCanaryCount: 1,
  observationSeconds: 600,
  maxFailureCount: 10,
  maxDownloadCount: 20,
} as const;
export const MAX_RELEASE_NOTES_LENGTH = 2000;
const MAX_DOWNLOAD_COUNT = 1000;
const MAX_OBSERVATION_SECONDS = 7 * 24 * 60 * 60;

const countSchema = z.int32('Enter a whole number').min(0, 'Enter 0 or more');

export const newRolloutSchema = z.object({
  imageId: idSchema,
  nodeIds: rolloutNodeIdsSchema,
  canaryCount: countSchema.optional().describe('Default: 5, or 1 for an Arduino image.'),
  observationSeconds: countSchema
    .max(MAX_OBSERVATION_SECONDS, 'Choose at most 7 days')
    .default(ROLLOUT_DEFAULTS.observationSeconds),
  maxFailureCount: countSchema
    .default(ROLLOUT_DEFAULTS.maxFailureCount)
    .describe('The rollout stops when this many updates have failed.'),
  maxDownloadCount: z
    .int('Enter a whole number')
    .min(1, 'Allow at least 1 download')
    .max(MAX_DOWNLOAD_COUNT, `Allow at most ${MAX_DOWNLOAD_COUNT} downloads`)
    .default(ROLLOUT_DEFAULTS.maxDownloadCount)
    .describe('Simultaneous downloads.'),
  requiresApproval: z.boolean().default(false),
  timeWindow: updateTimeWindowSchema.nullable().default(null),
  releaseNotes: z
    .string()
    .trim()
    .max(MAX_RELEASE_NOTES_LENGTH, `Use at most ${MAX_RELEASE_NOTES_LENGTH} characters`)
    .default('')
    .describe('Plain text for the owners.'),
  idempotencyKey: idSchema
    .optional()
    .describe('A request that repeats a key gets the rollout of the first request.'),
});
export type NewRollout = z.infer<typeof newRolloutSchema>;

const rolloutNodeSchema = updateProgressSchema.extend({
  name: z.string().optional().describe('Absent in the list of rollouts, and without an owner.'),
  isCanary: z.boolean(),
  fwVersion: z.string(),
  online: z.boolean(),
  onlineChangedAt: timestampSchema.nullable(),
});
export type RolloutNode = z.infer<typeof rolloutNodeSchema>;

export const rolloutSchema = z.object({
  id: idSchema,
  imageId: idSchema,
  image: firmwareImageSchema,
  nodeIds: z.array(idSchema),
  canaryCount: z.int(),
  observationSeconds: z.int(),
  maxFailureCount: z.int(),
  maxDownloadCount: z.int(),
  requiresApproval: z.boolean(),
  timeWindow: updateTimeWindowSchema.nullable(),
  releaseNotes: z.string(),
  status: z.enum(['running', 'stopped', 'completed']),
  stopReason: z
    .enum(['administrator', 'canary_failed', 'canary_offline', 'failure_limit'])
    .nullable(),
  creatorEmail: z.string().nullable().describe('Null once the account is deleted.'),
  createdAt: timestampSchema,
  canariesPassedAt: timestampSchema.nullable().describe('When the other nodes could start.'),
  nodes: z.array(rolloutNodeSchema),
});
export type Rollout = z.infer<typeof rolloutSchema>;
export type RolloutStopReason = NonNullable<Rollout['stopReason']>;

const ROLLOUT_ROUTE = {
  ...FIRMWARE_ADMIN_ACCESS,
  params: idPathSchema,
  successStatus: 200,
  response: rolloutSchema,
} as const;

export const rolloutEndpoints = {
  listRollouts: {
    method: 'GET',
    path: '/api/rollouts',
    summary: 'List the running rollouts and the 20 newest, newest first',
    ...FIRMWARE_ADMIN_ACCESS,
    successStatus: 200,
    response: z.object({ rollouts: z.array(rolloutSchema) }),
  },
  createRollout: {
    method: 'POST',
    path: '/api/rollouts',
    summary: 'Start a rollout, which replaces the waiting updates of its nodes',
    ...FIRMWARE_ADMIN_ACCESS,
    body: newRolloutSchema,
    successStatus: 201,
    response: rolloutSchema,
  },
  getRollout: {
    method: 'GET',
    path: '/api/rollouts/:id',
    summary: 'Get a rollout',
    ...ROLLOUT_ROUTE,
  },
  stopRollout: {
    method: 'POST',
    path: '/api/rollouts/:id/stop',
    summary: 'Cancel the waiting nodes of a rollout; those that are updating finish',
    ...ROLLOUT_ROUTE,
  },
  retryRollout: {
    method: 'POST',
    path: '/api/rollouts/:id/retry',
    summary: 'Continue a rollout with the nodes that have `canRetry`, or with some of them',
    body: z.object({ nodeIds: rolloutNodeIdsSchema.optional() }).optional(),
    ...ROLLOUT_ROUTE,
  },
} as const satisfies EndpointTable;
