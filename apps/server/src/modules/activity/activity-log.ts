import type { Database } from '../../database/database';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { activityUpdatedChannel, type ActivityUpdate } from './activity-channels';
import {
  ActivityRepository,
  type NewActivityEntry,
  type SavedActivityEntry,
} from './activity.repository';

export type { NewActivityEntry };

/** Stores activity entries. The caller publishes them once its transaction has committed. */
export class ActivityLog {
  constructor(private readonly dependencies: Pick<Infrastructure, 'clock' | 'eventBus'>) {}

  async saveEntries(
    database: Database,
    entries: NewActivityEntry[],
  ): Promise<SavedActivityEntry[]> {
    if (entries.length === 0) return [];
    const createdAt = this.dependencies.clock.getDate();
    return new ActivityRepository(database).saveEntries(entries, createdAt);
  }

  publishEntries(updates: ActivityUpdate[]): void {
    if (updates.length === 0) return;
    this.dependencies.eventBus.publishMessage(activityUpdatedChannel, updates);
  }
}
