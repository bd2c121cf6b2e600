import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idSchema, nodePathSchema, timestampSchema } from './fields';
import { paramValueSchema } from './params';

/** A write that the node has not confirmed within this time is rejected. */
export const PARAM_WRITE_TIMEOUT_MS = 10_000;

/** Applies to each user, across all nodes. */
export const MAX_WRITES_PER_SECOND = 200;

const writeRequestSchema = z.object({
  deviceName: z.string().describe('Config name of a device or a service.'),
  param: z.string(),
  value: paramValueSchema,
});
export type WriteRequest = z.infer<typeof writeRequestSchema>;

export const paramWriteSchema = writeRequestSchema.extend({
  id: idSchema,
  nodeId: idSchema,
  userId: idSchema,
  createdAt: timestampSchema,
  status: z.enum(['pending', 'applied', 'rejected']),
});
export type ParamWrite = z.infer<typeof paramWriteSchema>;

export const writeEndpoints = {
  createWrite: {
    method: 'POST',
    path: '/api/nodes/:nodeId/writes',
    summary: 'Send a param value to an online node',
    params: nodePathSchema,
    body: writeRequestSchema,
    successStatus: 202,
    response: paramWriteSchema,
  },
  getWrite: {
    method: 'GET',
    path: '/api/nodes/:nodeId/writes/:id',
    summary: 'Get the status of a write',
    params: nodePathSchema.extend({ id: idSchema }),
    successStatus: 200,
    response: paramWriteSchema,
  },
} as const satisfies EndpointTable;
