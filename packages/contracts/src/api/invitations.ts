import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../rules/credentials';
import { personSchema } from '../rules/display-names';
import { invitationTokenSchema } from './auth';
import type { EndpointTable } from './endpoint';
import {
  idempotencyKeySchema,
  idPathSchema,
  idSchema,
  labelSchema,
  timestampSchema,
} from './fields';
import { shareTermsSchema } from './nodes';
import { newShareRequestSchema, nodeSelectionSchema, shareRequestSchema } from './sharing';

export const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
export const MAX_OPEN_INVITATION_COUNT = 100;

export const newInvitationSchema = newShareRequestSchema
  .pick({ accessLevel: true, accessExpiresAt: true })
  .extend({
    nodeIds: newShareRequestSchema.shape.nodeIds.optional(),
    includesAllNodes: z.boolean().default(false).describe('The nodes owned now and later.'),
    excludedNodeIds: nodeSelectionSchema.default([]).describe('Exceptions to `includesAllNodes`.'),
    label: labelSchema.optional().describe('Shown only to the inviter.'),
    email: emailSchema.optional().describe('Only the account with this address can accept.'),
    idempotencyKey: idempotencyKeySchema,
  })
  .refine(({ nodeIds, includesAllNodes }) => includesAllNodes === (nodeIds === undefined), {
    path: ['nodeIds'],
    error: 'Choose either some devices or all of them',
  })
  .refine((fields) => fields.includesAllNodes || fields.excludedNodeIds.length === 0, {
    path: ['excludedNodeIds'],
    error: 'Only an invitation to all devices can have exceptions',
  });
export type NewInvitation = z.input<typeof newInvitationSchema>;
export type ParsedNewInvitation = z.output<typeof newInvitationSchema>;

const offerSchema = shareTermsSchema.extend({
  includesAllNodes: z.boolean(),
  email: z.string().nullable(),
  expiresAt: timestampSchema,
  signupMethod: z
    .enum(['code', 'allowlist', 'password', 'none'])
    .describe(
      'How the holder gets an account: by sign-up, by sign-up with a listed address, by choosing a password, or not at all.',
    ),
});

const invitationSchema = offerSchema.extend({
  id: idSchema,
  nodeIds: z.array(idSchema).optional().describe('Absent with `includesAllNodes`.'),
  excludedNodeIds: z.array(idSchema),
  label: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

const createdInvitationSchema = invitationSchema.extend({ token: z.string(), url: z.string() });
export type CreatedInvitation = z.infer<typeof createdInvitationSchema>;

const invitationPreviewSchema = offerSchema.extend({
  inviter: personSchema,
  nodes: shareRequestSchema.shape.nodes.describe('The first of `nodeCount` nodes.'),
  nodeCount: z.int(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

const tokenBodySchema = z.object({ token: invitationTokenSchema });

export const invitationEndpoints = {
  createInvitation: {
    method: 'POST',
    path: '/api/invitations',
    summary: 'Create a link that gives one person access to nodes',
    body: newInvitationSchema,
    successStatus: 201,
    response: createdInvitationSchema,
  },
  listInvitations: {
    method: 'GET',
    path: '/api/invitations',
    summary: 'List open invitations, newest first',
    successStatus: 200,
    response: z.object({ invitations: z.array(invitationSchema) }),
  },
  getInvitation: {
    method: 'GET',
    path: '/api/invitations/:id',
    summary: 'Get an open invitation',
    params: idPathSchema,
    successStatus: 200,
    response: invitationSchema,
  },
  cancelInvitation: {
    method: 'DELETE',
    path: '/api/invitations/:id',
    summary: 'Cancel an open invitation',
    params: idPathSchema,
    successStatus: 204,
  },
  previewInvitation: {
    method: 'POST',
    path: '/api/invitations/preview',
    summary: 'Show who invites to what, without accepting',
    isPublic: true,
    body: tokenBodySchema,
    successStatus: 200,
    response: invitationPreviewSchema,
  },
  createInvitedAccount: {
    method: 'POST',
    path: '/api/invitations/account',
    summary: 'Create the account of an invitation whose `signupMethod` is `password`',
    isPublic: true,
    body: tokenBodySchema.extend({ password: newPasswordSchema }),
    successStatus: 204,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/api/invitations/accept',
    summary: 'Accept an invitation',
    body: tokenBodySchema,
    successStatus: 200,
    response: z.object({ nodeIds: z.array(idSchema), includesAllNodes: z.boolean() }),
  },
} as const satisfies EndpointTable;
