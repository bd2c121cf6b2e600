import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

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
