import { z } from 'zod';

const commonFieldsSchema = z.object({
  nodeId: z.string(),
  deviceName: z.string(),
  transport: z.enum(['ble', 'softap']),
  nodeSettings: z.object({ name: z.string(), room: z.string() }).partial().optional(),
});

/** The device's part of an association: enough to finish it with the server alone. */
export const pendingAssociationSchema = z.discriminatedUnion('method', [
  commonFieldsSchema.extend({
    method: z.literal('secret'),
    secretKey: z.string(),
    /** Null until the secret has been registered with the server. */
    associationId: z.string().nullable(),
  }),
  commonFieldsSchema.extend({
    method: z.literal('challenge'),
    signature: z.string(),
    associationId: z.string(),
  }),
]);
export type PendingAssociation = z.infer<typeof pendingAssociationSchema>;
