import { z } from 'zod';
import { API_TOKEN_SCOPES } from '../rules/token-scopes';
import type { EndpointTable } from './endpoint';
import {
  idempotencyKeySchema,
  idPathSchema,
  idSchema,
  labelSchema,
  timestampSchema,
} from './fields';

export const MAX_API_TOKEN_COUNT = 100;
const MAX_TOKEN_NODE_COUNT = 1000;

export const apiTokenScopesSchema = z.array(z.enum(API_TOKEN_SCOPES));

export const apiTokenRequestSchema = z.object({
  name: labelSchema,
  scopes: apiTokenScopesSchema.min(1).max(API_TOKEN_SCOPES.length),
  nodeIds: z
    .array(idSchema)
    .min(1, 'Choose at least one device')
    .max(MAX_TOKEN_NODE_COUNT, `Choose at most ${MAX_TOKEN_NODE_COUNT} devices, or all devices`)
    .nullish(),
  expiresAt: timestampSchema.nullish(),
  idempotencyKey: idempotencyKeySchema,
});
export type ApiTokenRequest = z.infer<typeof apiTokenRequestSchema>;

const apiTokenSchema = z.object({
  id: idSchema,
  name: z.string(),
  scopes: apiTokenScopesSchema,
  nodeIds: z.array(idSchema).optional().describe('Omitted for all nodes, later ones included.'),
  expiresAt: timestampSchema.optional(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable().describe('Accurate to a minute.'),
});
export type ApiToken = z.infer<typeof apiTokenSchema>;

const createdApiTokenSchema = apiTokenSchema.extend({
  token: z.string().describe('The secret. The server keeps only its hash.'),
});
export type CreatedApiToken = z.infer<typeof createdApiTokenSchema>;

export const apiTokenEndpoints = {
  listApiTokens: {
    method: 'GET',
    path: '/api/account/tokens',
    summary: 'List the API tokens of the account, newest first',
    successStatus: 200,
    response: z.object({ tokens: z.array(apiTokenSchema) }),
  },
  createApiToken: {
    method: 'POST',
    path: '/api/account/tokens',
    summary: 'Create an API token',
    body: apiTokenRequestSchema,
    successStatus: 201,
    response: createdApiTokenSchema,
  },
  getApiToken: {
    method: 'GET',
    path: '/api/account/tokens/:id',
    summary: 'Get an API token, without its secret',
    params: idPathSchema,
    successStatus: 200,
    response: apiTokenSchema,
  },
  revokeApiToken: {
    method: 'DELETE',
    path: '/api/account/tokens/:id',
    summary: 'Revoke an API token and close its WebSockets',
    params: idPathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
