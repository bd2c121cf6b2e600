import { z } from 'zod';
import { newPasswordSchema } from '../rules/credentials';
import { adminSearchQuerySchema, nextCursorSchema } from './admin-actions';
import { signUpRequestSchema } from './auth';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, timestampSchema } from './fields';

const managedUserSchema = z.object({
  id: idSchema,
  email: z.string(),
  isAdmin: z.boolean(),
  isDisabled: z.boolean(),
  nodeCount: z.int().describe('The nodes that the user owns.'),
  createdAt: timestampSchema,
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const newUserSchema = signUpRequestSchema.extend({ isAdmin: z.boolean().optional() });
export const passwordAssignmentSchema = z.object({ password: newPasswordSchema });

export const adminUserEndpoints = {
  listUsers: {
    method: 'GET',
    path: '/api/admin/users',
    summary: 'List or search all users, by e-mail address',
    isAdminOnly: true,
    query: adminSearchQuerySchema,
    successStatus: 200,
    response: z.object({ users: z.array(managedUserSchema), nextCursor: nextCursorSchema }),
  },
  createUser: {
    method: 'POST',
    path: '/api/admin/users',
    summary: 'Create a verified user',
    isAdminOnly: true,
    body: newUserSchema,
    successStatus: 201,
    response: z.object({ id: idSchema }),
  },
  updateUser: {
    method: 'PATCH',
    path: '/api/admin/users/:id',
    summary: 'Disable or enable a user, and grant or revoke the administrator role',
    isAdminOnly: true,
    params: idPathSchema,
    body: managedUserSchema.pick({ isAdmin: true, isDisabled: true }).partial(),
    successStatus: 204,
  },
  resetUserPassword: {
    method: 'POST',
    path: '/api/admin/users/:id/password',
    summary: "Set a user's password, revoke their sessions and API tokens, and tell them",
    isAdminOnly: true,
    params: idPathSchema,
    body: passwordAssignmentSchema,
    successStatus: 204,
  },
  deleteUser: {
    method: 'DELETE',
    path: '/api/admin/users/:id',
    summary: 'Delete a user and release their nodes and shares',
    isAdminOnly: true,
    params: idPathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
