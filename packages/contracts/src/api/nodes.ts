import { z } from 'zod';
import { personSchema } from '../rules/display-names';
import { apiTokenScopesSchema } from './api-tokens';
import type { EndpointTable } from './endpoint';
import { idSchema, labelSchema, nodePathSchema, timestampSchema } from './fields';
import { paramSchema } from './params';
import {
  deviceOverridesSchema,
  devicePresentationSchema,
  overrideChangesSchema,
} from './presentation';

const attributeSchema = z.object({ name: z.string(), value: z.string() });
export type Attribute = z.infer<typeof attributeSchema>;

const serviceSchema = z.object({
  name: z.string().describe('Name in the node config; the key for writes and reports.'),
  type: z.string(),
  attributes: z.array(attributeSchema),
  params: z.array(paramSchema),
});
export type Service = z.infer<typeof serviceSchema>;

export const deviceSchema = serviceSchema.extend({
  nodeId: idSchema,
  displayName: z.string(),
  ...devicePresentationSchema.shape,
  declaredPrimaryParam: z.string().nullable().describe("The config's `primary`."),
  overrides: deviceOverridesSchema.describe('What the owner has set.'),
  version: z.int().describe('Increases when `overrides` changes.'),
});
export type Device = z.infer<typeof deviceSchema>;

export const accessLevelSchema = z.enum(['control', 'view']);
export type AccessLevel = z.infer<typeof accessLevelSchema>;

export const shareTermsSchema = z.object({
  accessLevel: accessLevelSchema,
  accessExpiresAt: timestampSchema.nullable(),
});
export type ShareTerms = z.infer<typeof shareTermsSchema>;

const nodeAccessSchema = shareTermsSchema.extend({
  role: z.enum(['primary', 'secondary']),
  tokenScopes: apiTokenScopesSchema
    .optional()
    .describe('Further limits the access of an API token.'),
});
export type NodeAccess = z.infer<typeof nodeAccessSchema>;

export const shareSchema = shareTermsSchema.extend({ userId: idSchema, ...personSchema.shape });
export type Share = z.infer<typeof shareSchema>;

export const nodeSchema = z.object({
  id: idSchema,
  name: z.string(),
  room: z.string().nullable(),
  type: z.string(),
  model: z.string(),
  fwVersion: z.string(),
  configVersion: z.string(),
  online: z.boolean(),
  onlineChangedAt: timestampSchema,
  isSetupUnfinished: z
    .literal(true)
    .optional()
    .describe('The node was added but has not connected since. Another user may set it up.'),
  createdAt: timestampSchema,
  stateVersion: z.int().describe('Increases with every change; clients ignore lower versions.'),
  primaryUserId: idSchema,
  primaryEmail: z.string().describe('Empty for the API token of a secondary user.'),
  secondaryUserIds: z.array(idSchema),
  shares: z.array(shareSchema).describe('Empty unless the caller is the primary user.'),
  access: nodeAccessSchema.describe("The caller's access."),
  isOfflineAlertEnabled: z.boolean().describe("The caller's preference."),
  attributes: z.array(attributeSchema),
  devices: z.array(deviceSchema),
  services: z.array(serviceSchema).describe('Only the services that the caller may read.'),
});
export type Node = z.infer<typeof nodeSchema>;

/** Without a maximum, zod would build an issue for each of the 18,000 items that a body may hold. */
const MAX_CHANGED_DEVICE_COUNT = 1000;

const deviceChangesSchema = overrideChangesSchema.extend({
  name: z.string(),
  displayName: labelSchema.optional(),
  version: z
    .int()
    .optional()
    .describe("The request gets 409 unless this is the device's `version`."),
});
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;

export const nodeChangesSchema = z.object({
  name: labelSchema.optional(),
  room: labelSchema.nullable().optional(),
  devices: z.array(deviceChangesSchema).max(MAX_CHANGED_DEVICE_COUNT).optional(),
});
export type NodeChanges = z.infer<typeof nodeChangesSchema>;

export const nodeEndpoints = {
  listNodes: {
    method: 'GET',
    path: '/api/nodes',
    summary: 'List owned and shared nodes',
    tokenScope: 'read',
    successStatus: 200,
    response: z.object({ nodes: z.array(nodeSchema) }),
  },
  getNode: {
    method: 'GET',
    path: '/api/nodes/:nodeId',
    summary: 'Get a node',
    tokenScope: 'read',
    params: nodePathSchema,
    successStatus: 200,
    response: nodeSchema,
  },
  updateNode: {
    method: 'PATCH',
    path: '/api/nodes/:nodeId',
    summary: 'Set the names and rooms of a node and its devices, or customise a device',
    params: nodePathSchema,
    body: nodeChangesSchema,
    successStatus: 200,
    response: nodeSchema,
  },
  removeNode: {
    method: 'DELETE',
    path: '/api/nodes/:nodeId',
    summary: 'Remove a node with its shares, history and activity',
    params: nodePathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
