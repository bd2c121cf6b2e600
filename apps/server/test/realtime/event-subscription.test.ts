import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { Node, Notification, ParamWrite, ServerEvent } from '@sdc/contracts';
import { describe, expect, it, vi } from 'vitest';
import { nodesChangedChannel } from '../../src/modules/nodes/node-events';
import { userEventChannel } from '../../src/modules/notifications/notifications.service';
import { reportsCommittedChannel } from '../../src/modules/state/state-events';
import type { NodeView } from '../../src/modules/state/views/node-views.service';
import { writesSettledChannel } from '../../src/modules/state/writes/write-channels';
import { InProcessEventBus } from '../../src/platform/events/in-process-event-bus';
import { createLogger } from '../../src/platform/logger';
import { BulkScheduler } from '../../src/platform/tasks/bulk-scheduler';
import { EventRouter } from '../../src/realtime/event-router';
import type { EventSocket } from '../../src/realtime/event-socket';
import {
  EventSubscription,
  MAX_QUEUED_MESSAGE_COUNT,
  type SubscriptionDependencies,
} from '../../src/realtime/event-subscription';
import { createManualClock } from '../support/manual-clock';

const nodeId = 'node';
const userId = 'user';

function buildView(stateVersion: number): NodeView {
  const access = { role: 'primary', accessLevel: 'control', accessExpiresAt: null };
  return {
    ownershipId: 1,
    node: { id: nodeId, stateVersion, access, shares: [], devices: [] } as unknown as Node,
  };
}

function describeEvent(event: ServerEvent) {
  if (event.type === 'params.reported') return `report ${event.stateVersion}`;
  if (event.type === 'node.updated') return `update ${event.node.stateVersion}`;
  return event.type === 'notification.created' ? event.notification.id : event.type;
}

/** Starts a subscription whose queries finish only when the test says so. */
async function startSubscription() {
  const eventBus = new InProcessEventBus(createLogger('error'));
  const eventRouter = new EventRouter(eventBus);
  const sentEvents: string[] = [];
  const pendingLoads: ((result: Promise<NodeView[]>) => void)[] = [];
  const sendEvent = (event: ServerEvent) => sentEvents.push(describeEvent(event));
  const socket = {
    sendEvent,
    sendSnapshotFragment: (text: string) => sendEvent(JSON.parse(text)),
    sendSerializedEvent: (text: string) => sendEvent(JSON.parse(text)),
  } as unknown as EventSocket;
  const handleFailure = vi.fn(() => subscription.stop());
  const subscription: EventSubscription = new EventSubscription(
    { actor: { userId }, socket, handleFailure },
    {
      bulkScheduler: new BulkScheduler(),
      clock: createManualClock(),
      eventRouter,
      nodeAccessService: { listReadableNodeIds: async () => [nodeId] },
      nodeConfigService: { splitIntoBatches: async (nodeIds) => [nodeIds] },
      nodeViewService: {
        loadNodeViews: () => new Promise((resolve) => pendingLoads.push(resolve)),
      },
      sceneService: {
        listScenes: async () => [],
        listChanges: async () => ({ updatedScenes: [], removedIds: [] }),
      },
      preferenceService: { getPreferences: async () => undefined },
      shareRequestService: { listPendingRequests: async () => ({ incoming: [], outgoing: [] }) },
      notificationService: { listNotifications: async () => [{ id: 'listed notification' }] },
    } as unknown as SubscriptionDependencies,
  );
  subscription.start();
  await waitForImmediate();

  return {
    subscription,
    eventBus,
    eventRouter,
    sentEvents,
    pendingLoads,
    handleFailure,
    publishReports(stateVersions: number[], ownershipId = 1) {
      const report = { nodeId, ownershipId, reportedAt: '', values: {} };
      const reports = stateVersions.map((stateVersion) => ({ ...report, stateVersion }));
      eventBus.publishMessage(reportsCommittedChannel, reports);
    },
    publishChange() {
      eventBus.publishMessage(nodesChangedChannel, { nodeIds: [nodeId], userIds: [] });
    },
    async finishLoad(result: NodeView[] | Error) {
      await waitForImmediate();
      pendingLoads.shift()!(
        result instanceof Error ? Promise.reject(result) : Promise.resolve(result),
      );
      await waitForImmediate();
    },
  };
}

async function startLoadedSubscription() {
  const context = await startSubscription();
  await context.finishLoad([buildView(1)]);
  context.sentEvents.length = 0;
  return context;
}

describe('snapshot', () => {
  it('is followed by exactly the reports that it does not contain', async () => {
    const { publishReports, finishLoad, sentEvents } = await startSubscription();

    publishReports([4, 5, 6]);
    await finishLoad([buildView(5)]);
    publishReports([7]);

    expect(sentEvents).toEqual(['snapshot', 'report 6', 'report 7']);
  });

  it('is not followed by a notification that it contains', async () => {
    const { eventBus, finishLoad, sentEvents } = await startSubscription();

    for (const id of ['listed notification', 'new notification']) {
      const event = { type: 'notification.created' as const, notification: { id } as Notification };
      eventBus.publishMessage(userEventChannel, { userIds: [userId], event });
    }
    await finishLoad([]);

    expect(sentEvents).toEqual(['snapshot', 'new notification']);
  });

  it('is corrected by a loss of access that was committed while it loaded', async () => {
    const { publishChange, publishReports, finishLoad, sentEvents } = await startSubscription();

    publishChange();
    publishReports([3]);
    await finishLoad([buildView(1)]);
    await finishLoad([]);

    expect(sentEvents).toEqual(['snapshot', 'node.removed']);
  });
});

describe('changes', () => {
  it('sends consecutive reports without a query', async () => {
    const { publishReports, pendingLoads, sentEvents } = await startLoadedSubscription();

    publishReports([2, 3]);
    await waitForImmediate();

    expect(sentEvents).toEqual(['report 2', 'report 3']);
    expect(pendingLoads).toEqual([]);
  });

  it('loads simultaneous changes once and keeps the versions in order', async () => {
    const context = await startLoadedSubscription();

    context.publishChange();
    context.publishChange();
    context.publishReports([4, 5]);
    await context.finishLoad([buildView(4)]);

    expect(context.sentEvents).toEqual(['report 4', 'update 4', 'report 5']);
    expect(context.pendingLoads).toEqual([]);
  });

  it('withholds a report that overtook the message about a loss of access', async () => {
    const { publishReports, finishLoad, sentEvents, eventRouter } = await startLoadedSubscription();

    publishReports([3]);
    await finishLoad([]);

    expect(sentEvents).toEqual(['node.removed']);
    expect(eventRouter.nodeIndex.hasSubscribers(nodeId)).toBe(false);
  });

  it('repairs reports that two processes published out of order', async () => {
    const { publishReports, finishLoad, sentEvents } = await startLoadedSubscription();

    publishReports([3, 2]);
    await finishLoad([buildView(3)]);

    expect(sentEvents).toEqual(['report 3', 'update 3']);
  });

  it('never sends a report or a write of another ownership', async () => {
    const { eventBus, publishReports, sentEvents } = await startLoadedSubscription();
    const write = { nodeId, userId } as ParamWrite;

    publishReports([2], 2);
    eventBus.publishMessage(writesSettledChannel, [{ ownershipId: 2, write }]);

    expect(sentEvents).toEqual([]);
  });
});

describe('failures', () => {
  it('sends no queued report after a failed load', async () => {
    const context = await startLoadedSubscription();
    const error = new Error('Connection terminated');

    context.publishChange();
    context.publishReports([2]);
    await context.finishLoad(error);

    expect(context.handleFailure).toHaveBeenCalledExactlyOnceWith(error);
    expect(context.sentEvents).toEqual([]);
  });

  it('limits the messages that wait for a slow load', async () => {
    const { publishReports, handleFailure } = await startSubscription();

    publishReports(Array.from({ length: MAX_QUEUED_MESSAGE_COUNT + 5 }, (_value, index) => index));

    expect(handleFailure).toHaveBeenCalledOnce();
  });

  it('leaves no subscriber behind when it is stopped during a load', async () => {
    const context = await startSubscription();

    context.subscription.stop();
    await context.finishLoad([buildView(1)]);

    expect(context.sentEvents).toEqual([]);
    expect(context.handleFailure).not.toHaveBeenCalled();
    expect(context.eventRouter.nodeIndex.hasSubscribers(nodeId)).toBe(false);
    expect(context.eventRouter.userIndex.hasSubscribers(userId)).toBe(false);
  });
});
