import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { errorResponseSchema } from './errors';
import { idSchema, nodePathSchema, timestampSchema } from './fields';
import { paramValueSchema, type ParamValue, type ParamValues } from './params';

/** A write that the node has not confirmed within this time is rejected. */
export const PARAM_WRITE_TIMEOUT_MS = 10_000;

/** Applies to each user, across all nodes. */
export const MAX_WRITES_PER_SECOND = 200;

export const MAX_WRITE_GROUP_SIZE = 1000;

const writeRequestSchema = z.object({
  deviceName: z.string().describe('Config name of a device or a service.'),
  param: z.string(),
  value: paramValueSchema,
});
export type WriteRequest = z.infer<typeof writeRequestSchema>;

export const assignmentSchema = writeRequestSchema.extend({ nodeId: idSchema });
export type Assignment = z.infer<typeof assignmentSchema>;

export type Target = Omit<Assignment, 'value'>;

export function getTargetKey({ nodeId, deviceName, param }: Target): string {
  return JSON.stringify([nodeId, deviceName, param]);
}

/** Groups values by device name, as reports and schedules hold them. */
export function nestParamValues(params: WriteRequest[]): ParamValues {
  const entriesByDevice = new Map<string, [string, ParamValue][]>();
  for (const { deviceName, param, value } of params) {
    const entries = entriesByDevice.get(deviceName);
    if (entries) entries.push([param, value]);
    else entriesByDevice.set(deviceName, [[param, value]]);
  }
  return Object.fromEntries(
    Array.from(entriesByDevice, ([deviceName, entries]) => [
      deviceName,
      Object.fromEntries(entries),
    ]),
  );
}

export const paramWriteSchema = assignmentSchema.extend({
  id: idSchema,
  userId: idSchema,
  createdAt: timestampSchema,
  status: z.enum(['pending', 'applied', 'rejected']),
  isDelivered: z.boolean().describe('The node acknowledged the message.'),
});
export type ParamWrite = z.infer<typeof paramWriteSchema>;

const writeResultSchema = z.union([
  z.object({ write: paramWriteSchema }),
  z.object({ error: errorResponseSchema }),
]);
export type WriteResult = z.infer<typeof writeResultSchema>;

export const writeGroupResponseSchema = z.object({
  results: z.array(writeResultSchema).describe('One per assignment, in the same order.'),
});

export const writeEndpoints = {
  createWrite: {
    method: 'POST',
    path: '/api/nodes/:nodeId/writes',
    summary: 'Send a param value to an online node',
    tokenScope: 'control',
    params: nodePathSchema,
    body: writeRequestSchema,
    successStatus: 202,
    response: paramWriteSchema,
  },
  createWriteGroup: {
    method: 'POST',
    path: '/api/writes',
    summary: 'Send several param values, to each node in one message',
    tokenScope: 'control',
    body: z.object({ writes: z.array(assignmentSchema).max(MAX_WRITE_GROUP_SIZE) }),
    successStatus: 202,
    response: writeGroupResponseSchema,
  },
  getWrite: {
    method: 'GET',
    path: '/api/nodes/:nodeId/writes/:id',
    summary: 'Get the status of a write',
    tokenScope: 'read',
    params: nodePathSchema.extend({ id: idSchema }),
    successStatus: 200,
    response: paramWriteSchema,
  },
} as const satisfies EndpointTable;
