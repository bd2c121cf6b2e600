import {
  DEFAULT_PREFERENCES,
  nodeSchema,
  notificationSchema,
  pendingShareRequestsSchema,
  preferencesSchema,
  sceneSchema,
} from '@sdc/contracts';
import { z } from 'zod';
import { unpresentedNodeSchema } from './unpresented-node';

// Nodes are stored in pages, in display order. The first page holds all that the first screen
// needs, so a warm start takes the same time for any number of devices.

export const NODES_PER_PAGE = 24;

export const pageSchema = z.object({
  nodes: z.array(z.union([nodeSchema, unpresentedNodeSchema])),
});
export type Page = z.infer<typeof pageSchema>;

export const firstPageSchema = pageSchema.extend({
  pageCount: z.int(),
  syncedAt: z.string().nullable(),
  rooms: z.array(z.string()).readonly(),
  summary: z.object({ deviceCount: z.int(), poweredOnCount: z.int(), offlineCount: z.int() }),
  shareRequests: pendingShareRequestsSchema,
  notifications: z.array(notificationSchema).readonly(),
  preferences: preferencesSchema.default(DEFAULT_PREFERENCES),
});
export type FirstPage = z.infer<typeof firstPageSchema>;

/** Apart from the first page, which is saved again for every few reports. */
export const SCENES_KEY = 'scenes';
export const scenesSchema = z.array(sceneSchema);

export function getPageKey(pageIndex: number): string {
  return `nodes/${pageIndex}`;
}
