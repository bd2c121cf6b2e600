import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idSchema, nodePathSchema, timestampSchema } from './fields';
import { localTimeSchema, ruleTimeZoneSchema } from './rule-definition';

export const UPDATE_WAIT_REASONS = [
  'approval_required',
  'node_offline',
  'other_update_running',
  'revert_pending',
  'outside_time_window',
  'canaries_pending',
  'queued',
] as const;
export type UpdateWaitReason = (typeof UPDATE_WAIT_REASONS)[number];

export const UPDATE_END_REASONS = [
  'never_connected',
  'node_revoked',
  'updates_unsupported',
  'mqtt_download_required',
  'chip_mismatch',
  'chip_revision_mismatch',
  'project_mismatch',
  'same_version',
  'lower_secure_version',
  'already_updating',
  'image_too_large',
  'image_invalid',
  'no_response',
  'download_unreachable',
  'download_interrupted',
  'rolled_back',
  'not_restarted',
  'not_returned',
  'result_unconfirmed',
  'image_lacks_updates',
  'node_error',
  'rollout_stopped',
  'superseded',
] as const;
export type UpdateEndReason = (typeof UPDATE_END_REASONS)[number];

export const updateReasonSchema = z.object({
  reason: z.string().nullable().describe('The cause and the next step, as text for users.'),
  reasonCode: z.enum([...UPDATE_WAIT_REASONS, ...UPDATE_END_REASONS]).nullable(),
});

export const updateTimeWindowSchema = z
  .object({ startTime: localTimeSchema, endTime: localTimeSchema, timeZone: ruleTimeZoneSchema })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'Choose an end that differs from the start',
  })
  .describe('Updates start only in this daily period, which may span midnight.');
export type UpdateTimeWindow = z.infer<typeof updateTimeWindowSchema>;

/** What administrators and the primary user both see of one node's update. */
export const updateProgressSchema = z.object({
  nodeId: idSchema,
  status: z.enum(['waiting', 'updating', 'succeeded', 'failed', 'cancelled']),
  ...updateReasonSchema.shape,
  step: z.enum(['downloading', 'restarting']).nullable().describe('Null unless `updating`.'),
  downloadPercent: z.int().nullable().describe('Of the bytes sent. Null unless `downloading`.'),
  nodeMessage: z.string().nullable().describe("The firmware's own text about a failure."),
  canRetry: z.boolean(),
  previousVersion: z.string().describe("The node's version before the update."),
  startedAt: timestampSchema.nullable(),
  changedAt: timestampSchema,
});
export type UpdateProgress = z.infer<typeof updateProgressSchema>;
export type UpdateStatus = UpdateProgress['status'];

const firmwareUpdateSchema = updateProgressSchema.extend({
  id: idSchema,
  firmwareName: z.string().describe('The new version, or the label of an Arduino image.'),
  releaseNotes: z.string(),
  requiresApproval: z.boolean(),
  isApproved: z.boolean(),
  isDismissed: z.boolean().describe('Ends with the next change of `status`.'),
  timeWindow: updateTimeWindowSchema.nullable(),
});
export type FirmwareUpdate = z.infer<typeof firmwareUpdateSchema>;

const nodeFirmwareSchema = z.object({
  update: firmwareUpdateSchema
    .nullable()
    .describe('The running update, or else the waiting one, or else the last one that started.'),
  lastUpdatedAt: timestampSchema.nullable(),
});
export type NodeFirmware = z.infer<typeof nodeFirmwareSchema>;

const UPDATE_ACTION = {
  params: nodePathSchema.extend({ id: idSchema }),
  successStatus: 200,
  response: nodeFirmwareSchema,
} as const;

const updateChangesSchema = firmwareUpdateSchema
  .pick({ isApproved: true, isDismissed: true })
  .partial();
export type FirmwareUpdateChanges = z.infer<typeof updateChangesSchema>;

export const firmwareUpdateEndpoints = {
  listFirmwareUpdates: {
    method: 'GET',
    path: '/api/firmware-updates',
    summary: 'List the current firmware update of each node that the user owns',
    successStatus: 200,
    response: z.object({ updates: z.array(firmwareUpdateSchema) }),
  },
  getNodeFirmware: {
    method: 'GET',
    path: '/api/nodes/:nodeId/firmware',
    summary: "Get a node's firmware update, as its primary user",
    params: nodePathSchema,
    successStatus: 200,
    response: nodeFirmwareSchema,
  },
  changeFirmwareUpdate: {
    method: 'PATCH',
    path: '/api/nodes/:nodeId/firmware/updates/:id',
    summary: 'Approve a waiting update, withdraw the approval, or dismiss an update',
    body: updateChangesSchema,
    ...UPDATE_ACTION,
  },
  retryFirmwareUpdate: {
    method: 'POST',
    path: '/api/nodes/:nodeId/firmware/updates/:id/retry',
    summary: 'Repeat a failed update, unless its rollout is stopped',
    ...UPDATE_ACTION,
  },
} as const satisfies EndpointTable;
