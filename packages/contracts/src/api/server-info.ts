import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const PRODUCT_ID = 'smart-device-control';

export const serverInfoSchema = z.object({
  product: z.literal(PRODUCT_ID),
  version: z.string(),
  canSendEmail: z.boolean(),
  analytics: z.object({ posthogKey: z.string(), posthogHost: z.string() }).nullable(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const serverInfoEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/api/health',
    summary: 'Check that the server can store and deliver reports',
    isPublic: true,
    successStatus: 200,
    response: z.object({ status: z.literal('ok') }),
  },
  getServerInfo: {
    method: 'GET',
    path: '/api/server-info',
    summary: 'Identify the server and its optional features',
    isPublic: true,
    successStatus: 200,
    response: serverInfoSchema,
  },
} as const satisfies EndpointTable;
