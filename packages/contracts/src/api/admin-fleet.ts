import { z } from 'zod';
import { adminSearchQuerySchema, nextCursorSchema } from './admin-actions';
import type { EndpointTable } from './endpoint';
import { idSchema, nodePathSchema, normalizeLabel, timestampSchema } from './fields';

const fleetNodeSchema = z.object({
  id: idSchema,
  name: z.string().describe('Empty for an unnamed node that has not connected.'),
  macAddress: z.string().nullable(),
  ownerEmail: z.string().nullable(),
  model: z.string(),
  fwVersion: z.string(),
  online: z.boolean(),
  onlineChangedAt: timestampSchema.nullable(),
  isRevoked: z.boolean(),
});
export type FleetNode = z.infer<typeof fleetNodeSchema>;

const filterTextSchema = z.string().max(256).overwrite(normalizeLabel).optional();

export const fleetQuerySchema = adminSearchQuerySchema.extend({
  online: z.enum(['true', 'false', '']).optional(),
  model: filterTextSchema,
  fwVersion: filterTextSchema,
});
export type FleetQuery = z.infer<typeof fleetQuerySchema>;
export type FleetFilter = Omit<FleetQuery, 'cursor' | 'limit'>;

const fleetPageSchema = z.object({ nodes: z.array(fleetNodeSchema), nextCursor: nextCursorSchema });
export type FleetPage = z.infer<typeof fleetPageSchema>;

const fleetSummarySchema = z.object({
  nodeCount: z.int(),
  offlineCount: z.int(),
  builds: z
    .array(fleetNodeSchema.pick({ model: true, fwVersion: true }))
    .describe('The most frequent combinations.'),
});
export type FleetSummary = z.infer<typeof fleetSummarySchema>;

const fleetNodeDetailSchema = fleetNodeSchema.extend({
  offlineIntervals: z
    .array(z.object({ startTime: timestampSchema, endTime: timestampSchema }))
    .describe('The latest ended outages under the current owner, newest first.'),
});
export type FleetNodeDetail = z.infer<typeof fleetNodeDetailSchema>;

export const adminFleetEndpoints = {
  listFleetNodes: {
    method: 'GET',
    path: '/api/admin/nodes',
    summary: 'List all nodes by name, or search them by name, id, MAC address or owner',
    isAdminOnly: true,
    query: fleetQuerySchema,
    successStatus: 200,
    response: fleetPageSchema,
  },
  getFleetSummary: {
    method: 'GET',
    path: '/api/admin/fleet-summary',
    summary: 'Count all nodes and list their models and firmware versions',
    isAdminOnly: true,
    successStatus: 200,
    response: fleetSummarySchema,
  },
  getFleetNode: {
    method: 'GET',
    path: '/api/admin/nodes/:nodeId',
    summary: 'Get any node with its outages',
    isAdminOnly: true,
    params: nodePathSchema,
    successStatus: 200,
    response: fleetNodeDetailSchema,
  },
  releaseFleetNode: {
    method: 'POST',
    path: '/api/admin/nodes/:nodeId/release',
    summary: "Remove a node from its owner's account, with its shares and history",
    isAdminOnly: true,
    params: nodePathSchema,
    successStatus: 204,
  },
  revokeFleetNode: {
    method: 'POST',
    path: '/api/admin/nodes/:nodeId/revocation',
    summary: 'Disconnect a node and refuse its certificate permanently',
    isAdminOnly: true,
    params: nodePathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
