import { z } from 'zod';
import { emailSchema } from '../rules/credentials';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, nodePathSchema, timestampSchema } from './fields';
import { accessLevelSchema, shareSchema, shareTermsSchema } from './nodes';

export const SHARE_REQUEST_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_NODES_PER_SHARE_REQUEST = 1000;

const shareRequestKindSchema = z
  .enum(['share', 'transfer'])
  .describe('Accepting a transfer makes the recipient the primary user.');

export const shareRequestSchema = shareTermsSchema.extend({
  id: idSchema,
  kind: shareRequestKindSchema,
  nodeIds: z.array(idSchema),
  nodes: z.array(z.object({ id: idSchema, name: z.string(), deviceNames: z.array(z.string()) })),
  fromUserId: idSchema,
  fromEmail: z.string(),
  fromDisplayName: z.string().optional(),
  toEmail: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const pendingShareRequestsSchema = z.object({
  incoming: z.array(shareRequestSchema),
  outgoing: z.array(shareRequestSchema),
});
export type PendingShareRequests = z.infer<typeof pendingShareRequestsSchema>;

export const nodeSelectionSchema = z
  .array(idSchema)
  .max(MAX_NODES_PER_SHARE_REQUEST, `Choose at most ${MAX_NODES_PER_SHARE_REQUEST} devices`);

export const newShareRequestSchema = z.object({
  nodeIds: nodeSelectionSchema.min(1, 'Choose at least one device'),
  toEmail: emailSchema,
  kind: shareRequestKindSchema.default('share'),
  accessLevel: accessLevelSchema.default('control'),
  accessExpiresAt: timestampSchema.nullable().default(null),
});
export type NewShareRequest = z.input<typeof newShareRequestSchema>;

export type ShareRequestDecision = 'accept' | 'decline' | 'cancel';

function defineDecisionEndpoint(decision: ShareRequestDecision, summary: string) {
  return {
    method: 'POST',
    path: `/api/share-requests/:id/${decision}`,
    summary,
    params: idPathSchema,
    successStatus: 200,
    response: shareRequestSchema,
  } as const;
}

const sharePathSchema = nodePathSchema.extend({ userId: idSchema });

export const sharingEndpoints = {
  createShareRequest: {
    method: 'POST',
    path: '/api/share-requests',
    summary: 'Offer access to nodes, or their ownership, to another user',
    body: newShareRequestSchema,
    successStatus: 201,
    response: shareRequestSchema,
  },
  listShareRequests: {
    method: 'GET',
    path: '/api/share-requests',
    summary: 'List pending requests',
    successStatus: 200,
    response: pendingShareRequestsSchema,
  },
  acceptShareRequest: defineDecisionEndpoint('accept', 'Accept an incoming request'),
  declineShareRequest: defineDecisionEndpoint('decline', 'Decline an incoming request'),
  cancelShareRequest: defineDecisionEndpoint('cancel', 'Cancel an outgoing request'),
  updateShare: {
    method: 'PATCH',
    path: '/api/nodes/:nodeId/shares/:userId',
    summary: "Change a secondary user's access level or end time",
    params: sharePathSchema,
    body: shareTermsSchema.partial(),
    successStatus: 200,
    response: shareSchema,
  },
  removeShare: {
    method: 'DELETE',
    path: '/api/nodes/:nodeId/shares/:userId',
    summary: "Remove a secondary user; with the caller's own id, leave the node",
    params: sharePathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
