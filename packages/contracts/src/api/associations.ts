import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, labelSchema } from './fields';

const associationSchema = z.object({
  id: idSchema,
  nodeId: idSchema.nullable().describe('Null until a challenge has been answered.'),
  status: z.enum(['pending', 'confirmed', 'conflict', 'expired']),
  hasNodeConnected: z
    .boolean()
    .optional()
    .describe('When read as `confirmed`: whether the node has connected since it was set up.'),
});
export type Association = z.infer<typeof associationSchema>;

const createdAssociationSchema = associationSchema.extend({
  challenge: z
    .string()
    .optional()
    .describe('For method `challenge`: the text that the node signs.'),
  isNodeKnown: z
    .boolean()
    .optional()
    .describe('For method `secret`: whether the node has a valid certificate of this server.'),
});
export type CreatedAssociation = z.infer<typeof createdAssociationSchema>;

const setupSettingsSchema = z
  .object({
    name: labelSchema.describe('For the node, and for its device if it has only one.'),
    room: labelSchema,
    timeZone: z
      .string()
      .regex(/^[\w/:+-]{1,64}$/)
      .describe('An IANA name. It is written when the node is online.'),
  })
  .partial()
  .describe('Applied once, if the association is confirmed.');
export type SetupSettings = z.infer<typeof setupSettingsSchema>;

export const associationEndpoints = {
  createAssociation: {
    method: 'POST',
    path: '/api/associations',
    summary: 'Start adding a node to the account',
    body: z.discriminatedUnion('method', [
      z.object({
        method: z.literal('secret'),
        nodeId: idSchema,
        secretKey: z.string().min(1).max(128),
        settings: setupSettingsSchema.optional(),
      }),
      z.object({ method: z.literal('challenge') }),
    ]),
    successStatus: 201,
    response: createdAssociationSchema,
  },
  submitChallengeResponse: {
    method: 'POST',
    path: '/api/associations/:id/response',
    summary: "Submit the node's signature of the challenge",
    params: idPathSchema,
    body: z.object({
      nodeId: idSchema,
      signature: z.hex().min(2).max(2048),
      settings: setupSettingsSchema.optional(),
    }),
    successStatus: 200,
    response: associationSchema,
  },
  getAssociation: {
    method: 'GET',
    path: '/api/associations/:id',
    summary: 'Get the status of an association',
    params: idPathSchema,
    successStatus: 200,
    response: associationSchema,
  },
} as const satisfies EndpointTable;
