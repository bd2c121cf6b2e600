import { z } from 'zod';
import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  verificationCodeSchema,
} from '../rules/credentials';
import { personSchema } from '../rules/display-names';
import type { EndpointTable } from './endpoint';
import { idSchema, labelSchema, timestampSchema } from './fields';

export const userSchema = personSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  isAdmin: z.boolean().optional().describe('Present for an administrator.'),
  pushToken: z.string().nullable().describe('Push token of the current session.'),
});
export type User = z.infer<typeof userSchema>;

export const signupPolicySchema = z
  .enum(['invitedOnly', 'open'])
  .describe('`SIGNUP_ALLOWLIST` restricts `open` further.');
export type SignupPolicy = z.infer<typeof signupPolicySchema>;

export const invitationTokenSchema = z.string().trim().max(1024);

const admissionShape = {
  invitationToken: invitationTokenSchema
    .optional()
    .describe("An administrator's invitation admits an account where sign-up is closed."),
};

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  useCookie: z.boolean().optional().describe('Sets the refresh token as an HttpOnly cookie.'),
  clientName: labelSchema.optional().describe('Shown in the session list.'),
});

export const verifyRequestSchema = signInRequestSchema.extend({ code: verificationCodeSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = signUpRequestSchema.extend({ code: verificationCodeSchema });

const signInResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Omitted with `useCookie`.'),
  user: userSchema,
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const authEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Send a sign-up code',
    isPublic: true,
    body: signUpRequestSchema.extend(admissionShape),
    successStatus: 202,
  },
  verifySignUp: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Confirm a sign-up code and start a session',
    isPublic: true,
    body: verifyRequestSchema.extend(admissionShape),
    successStatus: 200,
    response: signInResponseSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Start a session',
    isPublic: true,
    body: signInRequestSchema,
    successStatus: 200,
    response: signInResponseSchema,
  },
  refreshAccessToken: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange the refresh token, from the body or the cookie, for an access token',
    isPublic: true,
    body: z.object({ refreshToken: z.string().optional() }).nullish(),
    successStatus: 200,
    response: z.object({ accessToken: z.string() }),
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset-request',
    summary: 'Send a password reset code',
    isPublic: true,
    body: resetRequestSchema,
    successStatus: 202,
  },
  confirmPasswordReset: {
    method: 'POST',
    path: '/auth/reset-confirm',
    summary: 'Set a new password and revoke every session',
    isPublic: true,
    body: resetConfirmationSchema,
    successStatus: 204,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revoke the current session and its push token',
    successStatus: 204,
  },
} as const satisfies EndpointTable;
