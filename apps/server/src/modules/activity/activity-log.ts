import type { ActivityDetail } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import { defineChannel } from '../../platform/events/event-bus';
import type { Platform } from '../../platform/platform';
import type { ParamChange } from '../state';
import {
  ActivityRepository,
  type ActivityUpdate,
  type NewActivityEntry,
} from './activity.repository';

/** Carries new entries, and entries into which a later change was merged. */
export const activityUpdatedChannel = defineChannel<ActivityUpdate[]>('activity-updated');

export function buildChangeDetail(change: ParamChange): ActivityDetail {
  const { deviceName, param, value, source, scheduleName } = change;
  return { type: 'param.changed', deviceName, param, value, source, scheduleName };
}

/** Stores activity entries in the transaction of their change, and announces them after it. */
export class ActivityLog {
  constructor(private readonly dependencies: Pick<Platform, 'clock' | 'eventBus'>) {}

  async addEntries(scope: TransactionScope, entries: NewActivityEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const repository = new ActivityRepository(scope.transaction);
    const updates = await repository.insertEntries(entries, this.dependencies.clock.getDate());
    scope.addCommitCallback(() => this.publishUpdates(updates));
  }

  publishUpdates(updates: ActivityUpdate[]): void {
    if (updates.length === 0) return;
    this.dependencies.eventBus.publishMessage(activityUpdatedChannel, updates);
  }
}
