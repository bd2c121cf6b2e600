import { z } from 'zod';
import { signupPolicySchema, signUpRequestSchema } from './auth';
import type { EndpointTable } from './endpoint';
import { backupStatusSchema } from './operations';

export const firstRunRequestSchema = signUpRequestSchema.extend({
  token: z.string().max(256).describe('The fragment of the printed link.'),
  signupPolicy: signupPolicySchema,
});
export type FirstRunRequest = z.infer<typeof firstRunRequestSchema>;

const serverCheckSchema = z.object({
  id: z.enum(['address', 'certificate', 'port', 'mail', 'backup']),
  status: z
    .enum(['ready', 'warning', 'blocking'])
    .describe('`blocking` keeps unmodified firmware from connecting.'),
  result: z.string(),
  cause: z.string(),
  nextStep: z.string().optional(),
  settings: z.array(z.string()).optional().describe('Example lines for `.env`.'),
});
export type ServerCheck = z.infer<typeof serverCheckSchema>;

const serverStatusSchema = z.object({
  version: z.string(),
  signupPolicy: signupPolicySchema,
  signupAllowlist: z.array(z.string()).nullable(),
  backups: backupStatusSchema.shape.backups,
  databaseByteCount: z.number(),
  disk: z
    .object({ freeByteCount: z.number(), totalByteCount: z.number() })
    .describe("The file system of the server's working directory."),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const adminServerEndpoints = {
  getFirstRun: {
    method: 'GET',
    path: '/api/first-run',
    summary: 'Check whether the server still lacks an administrator',
    isPublic: true,
    successStatus: 200,
    response: z.object({ isPending: z.boolean() }),
  },
  completeFirstRun: {
    method: 'POST',
    path: '/api/first-run',
    summary: 'Make a new or existing account the first administrator',
    isPublic: true,
    body: firstRunRequestSchema,
    successStatus: 204,
  },
  getServerStatus: {
    method: 'GET',
    path: '/api/admin/server',
    summary: 'Get the version, disk use, backups and sign-up policy',
    isAdminOnly: true,
    successStatus: 200,
    response: serverStatusSchema,
  },
  runServerChecks: {
    method: 'GET',
    path: '/api/admin/server/checks',
    summary: 'Check whether the server is ready for boards with unmodified firmware',
    isAdminOnly: true,
    successStatus: 200,
    response: z.object({ checks: z.array(serverCheckSchema) }),
  },
  setSignupPolicy: {
    method: 'PUT',
    path: '/api/admin/signup-policy',
    summary: 'Choose who may create accounts',
    isAdminOnly: true,
    body: z.object({ signupPolicy: signupPolicySchema }),
    successStatus: 204,
  },
} as const satisfies EndpointTable;
