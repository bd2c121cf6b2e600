import type { Node } from '@sdc/contracts';
import type { Clock, Timer } from '../platform/clock';
import type { EventRouter, Subscriber } from './event-router';

/** setTimeout fires immediately for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Tells one subscriber about the changes of its nodes, including the expiry of a share. */
export class NodeWatcher {
  private readonly nodeIds = new Set<string>();
  private readonly expiryTimersByNodeId = new Map<string, Timer>();

  constructor(
    private readonly subscriber: Subscriber,
    private readonly eventRouter: EventRouter,
    private readonly clock: Clock,
  ) {}

  watchNode(nodeId: string): void {
    this.nodeIds.add(nodeId);
    this.eventRouter.nodeIndex.addSubscriber(nodeId, this.subscriber);
  }

  /** Reports `node` as changed at its earliest end time, or after MAX_TIMEOUT_MS if sooner. */
  watchExpiry({ id, access, shares }: Node): void {
    this.cancelExpiryTimer(id);
    const endTimesMs = [access, ...shares].flatMap(({ accessExpiresAt }) =>
      accessExpiresAt === null ? [] : Date.parse(accessExpiresAt),
    );
    if (endTimesMs.length === 0) return;

    const remainingMs = Math.max(0, Math.min(...endTimesMs) - this.clock.getTimeMs());
    const timer = this.clock.startTimeout(Math.min(remainingMs, MAX_TIMEOUT_MS), () => {
      this.subscriber.receiveMessage({ type: 'nodesChanged', nodeIds: [id] });
    });
    this.expiryTimersByNodeId.set(id, timer);
  }

  unwatchNode(nodeId: string): void {
    this.nodeIds.delete(nodeId);
    this.eventRouter.nodeIndex.removeSubscriber(nodeId, this.subscriber);
    this.cancelExpiryTimer(nodeId);
  }

  unwatchAllNodes(): void {
    for (const nodeId of this.nodeIds) this.unwatchNode(nodeId);
  }

  private cancelExpiryTimer(nodeId: string): void {
    this.expiryTimersByNodeId.get(nodeId)?.cancel();
    this.expiryTimersByNodeId.delete(nodeId);
  }
}
