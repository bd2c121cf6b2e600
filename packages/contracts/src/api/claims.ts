import { z } from 'zod';
import type { EndpointTable } from './endpoint';

// The snake_case fields are the firmware's; the app relays them unchanged.

export const stockFirmwareProblemSchema = z.enum([
  'port_not_443',
  'certificate_not_trusted',
  'certificate_host_mismatch',
  'host_is_loopback',
]);
export type StockFirmwareProblem = z.infer<typeof stockFirmwareProblemSchema>;

const claimReadinessSchema = z.object({
  mqttHost: z.string(),
  mqttPort: z.int(),
  problems: z
    .array(stockFirmwareProblemSchema)
    .describe('Why unmodified firmware cannot connect to this server; empty if it can.'),
});
export type ClaimReadiness = z.infer<typeof claimReadinessSchema>;

export const claimEndpoints = {
  getClaimReadiness: {
    method: 'GET',
    path: '/api/claims/readiness',
    summary: 'Check whether the settings can serve unmodified firmware',
    successStatus: 200,
    response: claimReadinessSchema,
  },
  initiateClaim: {
    method: 'POST',
    path: '/api/claims/initiate',
    summary: 'Issue a node id for a board',
    body: z.object({
      mac_addr: z
        .string()
        .overwrite((macAddress) => macAddress.replace(/[\s:.-]/g, '').toUpperCase())
        .regex(/^[0-9A-F]{12}$/),
      platform: z
        .string()
        .regex(/^[\x20-\x7e]{0,32}$/)
        .optional(),
    }),
    successStatus: 200,
    response: z.object({ node_id: z.string() }),
  },
  verifyClaim: {
    method: 'POST',
    path: '/api/claims/verify',
    summary: "Sign a board's certificate request and revoke its previous certificate",
    body: z.object({ csr: z.string().max(8192) }),
    successStatus: 200,
    response: z.object({ certificate: z.string(), mqtt_host: z.string() }),
  },
} as const satisfies EndpointTable;
