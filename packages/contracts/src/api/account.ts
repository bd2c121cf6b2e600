import { z } from 'zod';
import { currentPasswordSchema, newPasswordSchema } from '../rules/credentials';
import { displayNameSchema } from '../rules/display-names';
import { userSchema } from './auth';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, timestampSchema } from './fields';

const sessionSchema = z.object({
  id: idSchema,
  clientName: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });

export const accountEndpoints = {
  getAccount: {
    method: 'GET',
    path: '/api/account',
    summary: 'Get the signed-in user',
    successStatus: 200,
    response: userSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/api/account',
    summary: 'Set or clear the display name',
    body: z.object({ displayName: displayNameSchema.nullable() }),
    successStatus: 200,
    response: userSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/api/account/password',
    summary: 'Change the password and revoke the other sessions',
    body: passwordChangeSchema,
    successStatus: 204,
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/deletion',
    summary: 'Delete the account and release its nodes and shares',
    body: accountDeletionSchema,
    successStatus: 204,
  },
  listSessions: {
    method: 'GET',
    path: '/api/account/sessions',
    summary: 'List the sessions of the account',
    successStatus: 200,
    response: z.object({ sessions: z.array(sessionSchema) }),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/api/account/sessions/:id',
    summary: 'Revoke a session',
    params: idPathSchema,
    successStatus: 204,
  },
  setPushToken: {
    method: 'PUT',
    path: '/api/account/push-token',
    summary: 'Set or clear the Expo push token of the current session',
    body: z.object({
      pushToken: z
        .string()
        .regex(/^Expo(nent)?PushToken\[[\w-]{1,128}\]$/)
        .nullable(),
    }),
    successStatus: 204,
  },
} as const satisfies EndpointTable;
