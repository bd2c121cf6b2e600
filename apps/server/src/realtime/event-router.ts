import type { ParamValues, ServerEvent } from '@sdc/contracts';
import { activityUpdatedChannel, type ActivityUpdate } from '../modules/activity';
import { nodesChangedChannel } from '../modules/nodes';
import { userEventChannel, type UserEvent } from '../modules/notifications';
import { scenesChangedChannel } from '../modules/scenes';
import {
  reportsCommittedChannel,
  writesSettledChannel,
  type CommittedReport,
  type SettledWrite,
} from '../modules/state';
import type { EventBus } from '../platform/events/event-bus';

export interface ReportMessage {
  type: 'report';
  report: CommittedReport;
  /** The event with all values of the report, serialized once for all subscribers. */
  serializedEvent: string;
}

export type RoutedMessage =
  | ReportMessage
  | { type: 'nodesChanged'; nodeIds: string[] }
  | { type: 'scenesChanged' }
  | ({ type: 'write' } & SettledWrite)
  | ({ type: 'activity' } & ActivityUpdate)
  | { type: 'userEvent'; event: UserEvent };

export interface Subscriber {
  receiveMessage(message: RoutedMessage): void;
}

export function buildReportEvent(report: CommittedReport, values: ParamValues): ServerEvent {
  const { nodeId, stateVersion, reportedAt } = report;
  return { type: 'params.reported', nodeId, stateVersion, values, reportedAt };
}

class SubscriberIndex {
  private readonly subscribersByKey = new Map<string, Set<Subscriber>>();

  addSubscriber(key: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByKey.get(key) ?? new Set();
    this.subscribersByKey.set(key, subscribers.add(subscriber));
  }

  removeSubscriber(key: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByKey.get(key);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByKey.delete(key);
  }

  hasSubscribers(key: string): boolean {
    return this.subscribersByKey.has(key);
  }

  sendMessage(key: string, message: RoutedMessage): void {
    this.subscribersByKey.get(key)?.forEach((subscriber) => subscriber.receiveMessage(message));
  }
}

/** Passes bus messages to the subscribers of their node or user. The subscribers check access. */
export class EventRouter {
  readonly nodeIndex = new SubscriberIndex();
  readonly userIndex = new SubscriberIndex();

  constructor(eventBus: EventBus) {
    const { nodeIndex, userIndex } = this;
    eventBus.addListener(reportsCommittedChannel, (reports) => {
      for (const report of reports) {
        if (!nodeIndex.hasSubscribers(report.nodeId)) continue;
        const serializedEvent = JSON.stringify(buildReportEvent(report, report.values));
        nodeIndex.sendMessage(report.nodeId, { type: 'report', report, serializedEvent });
      }
    });
    eventBus.addListener(nodesChangedChannel, ({ nodeIds, userIds }) => {
      const type = 'nodesChanged';
      for (const nodeId of nodeIds) nodeIndex.sendMessage(nodeId, { type, nodeIds: [nodeId] });
      for (const userId of userIds) userIndex.sendMessage(userId, { type, nodeIds });
      this.announceScenes(userIds);
    });
    eventBus.addListener(scenesChangedChannel, ({ userIds }) => this.announceScenes(userIds));
    eventBus.addListener(writesSettledChannel, (settledWrites) => {
      for (const { ownershipId, write } of settledWrites) {
        userIndex.sendMessage(write.userId, { type: 'write', ownershipId, write });
      }
    });
    eventBus.addListener(activityUpdatedChannel, (updates) => {
      for (const { ownershipId, entry } of updates) {
        nodeIndex.sendMessage(entry.nodeId, { type: 'activity', ownershipId, entry });
      }
    });
    eventBus.addListener(userEventChannel, ({ userIds, event }) => {
      for (const userId of userIds) userIndex.sendMessage(userId, { type: 'userEvent', event });
    });
  }

  private announceScenes(userIds: string[]): void {
    for (const userId of userIds) this.userIndex.sendMessage(userId, { type: 'scenesChanged' });
  }
}
