import { z } from 'zod';
import { personSchema } from '../rules/display-names';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema } from './fields';
import { shareTermsSchema } from './nodes';
import { nodeSelectionSchema } from './sharing';

const memberSchema = personSchema
  .extend(shareTermsSchema.shape)
  .extend({
    id: idSchema.describe('The id of the user.'),
    nodeIds: z.array(idSchema),
    includesAllNodes: z.boolean().describe('New nodes of the owner are shared too.'),
    hasMixedTerms: z.boolean().describe('Some of the shares have other terms.'),
  })
  .describe('The terms are those that a further node gets.');
/** One party to the access that a user has to the nodes of one owner. */
export type Member = z.infer<typeof memberSchema>;

const memberChangesSchema = shareTermsSchema
  .extend({
    includesAllNodes: z.boolean().describe('Turning it on also adds every current node.'),
    addNodeIds: nodeSelectionSchema,
    removeNodeIds: nodeSelectionSchema.describe('Takes precedence over the other fields.'),
  })
  .partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/api/members',
    summary: 'List everyone with access to nodes of the caller',
    successStatus: 200,
    response: z.object({ members: z.array(memberSchema) }),
  },
  getMember: {
    method: 'GET',
    path: '/api/members/:id',
    summary: 'Get a member',
    params: idPathSchema,
    successStatus: 200,
    response: memberSchema,
  },
  updateMember: {
    method: 'PATCH',
    path: '/api/members/:id',
    summary: "Change a member's nodes, or the terms of all their shares",
    params: idPathSchema,
    body: memberChangesSchema,
    successStatus: 200,
    response: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/api/members/:id',
    summary: "End all of a member's access and pending requests",
    params: idPathSchema,
    successStatus: 204,
  },
  listOwners: {
    method: 'GET',
    path: '/api/owners',
    summary: "List everyone who shares nodes with the caller, with the caller's access",
    successStatus: 200,
    response: z.object({ owners: z.array(memberSchema) }),
  },
  leaveOwner: {
    method: 'DELETE',
    path: '/api/owners/:id',
    summary: 'Leave all present and future nodes of an owner',
    params: idPathSchema,
    successStatus: 204,
  },
} as const satisfies EndpointTable;
