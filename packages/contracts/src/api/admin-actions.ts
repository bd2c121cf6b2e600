import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idSchema, normalizeLabel, timestampSchema } from './fields';

export const adminActionSchema = z.object({
  id: idSchema,
  type: z.enum([
    'user.created',
    'user.passwordReset',
    'user.disabled',
    'user.enabled',
    'user.deleted',
    'user.adminGranted',
    'user.adminRevoked',
    'node.released',
    'node.revoked',
    'signupPolicy.changed',
    'firmwareImage.uploaded',
    'firmwareImage.renamed',
    'firmwareImage.deleted',
    'rollout.started',
    'rollout.stopped',
    'rollout.retried',
  ]),
  adminEmail: z.string().nullable().describe('Null for the command line.'),
  target: z.string().describe('An e-mail address, a node id, a label or the new value.'),
  createdAt: timestampSchema,
});
export type AdminAction = z.infer<typeof adminActionSchema>;

export const MAX_ADMIN_PAGE_SIZE = 1000;

export const nextCursorSchema = z.string().nullable().describe('Null on the last page.');

const adminPageQuerySchema = z.object({
  cursor: z.string().max(2048).optional().describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number<number>().int().min(1).max(MAX_ADMIN_PAGE_SIZE).default(50),
});

export const adminSearchQuerySchema = adminPageQuerySchema.extend({
  search: z
    .string()
    .max(256, 'Search for at most 256 characters')
    .overwrite(normalizeLabel)
    .optional()
    .describe('Each word has to occur, in any letter case.'),
});
export type AdminSearchQuery = z.infer<typeof adminSearchQuerySchema>;

export const adminActionEndpoints = {
  listAdminActions: {
    method: 'GET',
    path: '/api/admin/actions',
    summary: 'List what administrators and the command line did, newest first',
    isAdminOnly: true,
    query: adminPageQuerySchema,
    successStatus: 200,
    response: z.object({ actions: z.array(adminActionSchema), nextCursor: nextCursorSchema }),
  },
} as const satisfies EndpointTable;
