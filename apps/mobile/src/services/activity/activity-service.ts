import type { ActivityEntry, ActivityPage } from '@sdc/contracts';
import type { Subscribe } from '../observable';

export interface ActivityService {
  /** Lists one node's activity or, without `nodeId`, the account's. Rejects with `ApiError`. */
  listActivity: (query: { nodeId?: string; cursor?: string }) => Promise<ActivityPage>;
  /**
   * Delivers new entries and, under a known `id`, changed ones. Null means that entries may have
   * been missed, so loaded pages are stale.
   */
  subscribeToActivity: Subscribe<ActivityEntry | null>;
}
