import type { ActivityEntry } from '@sdc/contracts';
import { defineChannel } from '../../realtime/event-bus';

export interface ActivityUpdate {
  ownershipId: number;
  entry: ActivityEntry;
}

/** Carries new entries, and entries into which a later change was merged. */
export const activityUpdatedChannel = defineChannel<ActivityUpdate[]>('activity-updated');
