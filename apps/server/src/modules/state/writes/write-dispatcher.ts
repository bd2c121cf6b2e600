import { setTimeout as waitForDelay } from 'node:timers/promises';
import { areFloatsEqual, PARAM_WRITE_TIMEOUT_MS, type WriteRequest } from '@sdc/contracts';
import type { Timer } from '../../../platform/clock';
import type { Platform } from '../../../platform/platform';
import type { ReportedParam } from '../reports/reported-state';
import { writesRequestedChannel, type RequestedWrite } from './write-channels';
import type { WriteSettlement } from './write-settlement';

/** One message to one node. */
export interface WriteDelivery {
  nodeId: string;
  writes: WriteRequest[];
  /** After this time the transport must ensure that the writes can no longer reach the node. */
  timeoutMs: number;
  onDelivered: () => void;
}

/** Returns false if the node is not online in this process. */
type WriteTransport = (delivery: WriteDelivery) => boolean;

export interface ReportMatch {
  /** The caller stores their status together with the report. */
  confirmedWrites: readonly RequestedWrite[];
  /** The reported params that are the result of a write. */
  writtenParamKeys: readonly number[];
  /** By param key, the user whose write changed a param that it did not address. */
  sideEffectUserIds: ReadonlyMap<number, string>;
}

const EMPTY_MATCH: ReportMatch = {
  confirmedWrites: [],
  writtenParamKeys: [],
  sideEffectUserIds: new Map(),
};

/** A later change counts as made at the device, also if the write is still unacknowledged. */
const SIDE_EFFECT_WINDOW_MS = 2000;
/** A report can leave the node's or the bridge's queue just after the PUBACK that it preceded. */
const SIDE_EFFECT_TOLERANCE_MS = 200;
/** Saving a delivery locks the node, which would delay an echo that follows the PUBACK. */
const DELIVERY_SAVE_DELAY_MS = 50;

interface TrackedWrite extends RequestedWrite {
  isSettled: boolean;
  unreportedKeys: Set<number>;
  sideEffectKeys: Set<number>;
  sideEffectDeadlineMs: number;
  deliverySave?: Promise<void>;
  timer: Timer;
}

interface DispatcherDependencies extends Pick<
  Platform,
  'clock' | 'eventBus' | 'logger' | 'processLock'
> {
  writeSettlement: WriteSettlement;
}

/** Counts the leading `writes` of one param that a report answers. */
function countAnsweredWrites(writes: TrackedWrite[], { value }: ReportedParam): number {
  // An echo does not answer later writes, whose own echoes are still to come.
  const echoIndex = writes.findIndex(({ write }) =>
    typeof write.value === 'number' && typeof value === 'number'
      ? areFloatsEqual(write.value, value)
      : write.value === value,
  );
  if (echoIndex >= 0) return echoIndex + 1;
  // Each schedule or scene operation is answered by one report of the whole list.
  return Array.isArray(value) ? 1 : writes.length;
}

function isAwaitingDevice({ unreportedKeys }: TrackedWrite, { device }: ReportedParam): boolean {
  return [...(device?.params.values() ?? [])].some(({ key }) => unreportedKeys.has(key));
}

/** Delivers the writes for the nodes that are connected to this process, and tracks each once. */
export class WriteDispatcher {
  private readonly writesByNodeId = new Map<string, Set<TrackedWrite>>();
  private removeListener?: () => void;

  constructor(private readonly dependencies: DispatcherDependencies) {}

  start(deliverWrites: WriteTransport): void {
    const { eventBus, processLock } = this.dependencies;
    this.removeListener = eventBus.addListener(writesRequestedChannel, (requestedWrites) => {
      const writesByNodeId = new Map<string, TrackedWrite[]>();
      for (const requestedWrite of requestedWrites) {
        if (requestedWrite.processId !== processLock.processId) continue;
        const { nodeId } = requestedWrite.write;
        const nodeWrites = writesByNodeId.get(nodeId) ?? [];
        nodeWrites.push(this.trackWrite(requestedWrite));
        writesByNodeId.set(nodeId, nodeWrites);
      }
      for (const [nodeId, writes] of writesByNodeId) this.sendWrites(nodeId, writes, deliverWrites);
    });
  }

  async stop(): Promise<void> {
    this.removeListener?.();
    const writes = [...this.writesByNodeId.values()].flatMap((nodeWrites) => [...nodeWrites]);
    await Promise.all(writes.map((trackedWrite) => this.expireWrite(trackedWrite)));
  }

  matchReport(nodeId: string, params: ReportedParam[]): ReportMatch {
    const nodeWrites = this.writesByNodeId.get(nodeId);
    if (nodeWrites === undefined) return EMPTY_MATCH;
    const sideEffectUserIds = this.matchSideEffects(nodeWrites, params);
    const confirmedWrites: RequestedWrite[] = [];
    const writtenParamKeys: number[] = [];
    for (const param of params) {
      const { paramKey } = param;
      const writes = [...nodeWrites].filter(({ unreportedKeys }) => unreportedKeys.has(paramKey));
      if (writes.length > 0) writtenParamKeys.push(paramKey);
      for (const trackedWrite of writes.slice(0, countAnsweredWrites(writes, param))) {
        trackedWrite.unreportedKeys.delete(paramKey);
        if (!trackedWrite.isSettled && trackedWrite.confirmation.paramKey === paramKey) {
          trackedWrite.isSettled = true;
          confirmedWrites.push(trackedWrite);
        }
        if (trackedWrite.isSettled && trackedWrite.unreportedKeys.size === 0)
          this.untrackWrite(trackedWrite);
      }
    }
    return { confirmedWrites, writtenParamKeys, sideEffectUserIds };
  }

  /**
   * The firmware handles writes in order, and reports the side effects of one before its PUBACK and
   * no later than its echo: a light that is off turns on when it gets a brightness.
   */
  private matchSideEffects(nodeWrites: Set<TrackedWrite>, params: ReportedParam[]) {
    const userIds = new Map<number, string>();
    const timeMs = this.dependencies.clock.getTimeMs();
    for (const param of params) {
      const { paramKey, isChanged } = param;
      if (!isChanged) continue;
      const cause = [...nodeWrites].find(
        (write) => timeMs <= write.sideEffectDeadlineMs && isAwaitingDevice(write, param),
      );
      if (!cause || cause.unreportedKeys.has(paramKey) || cause.sideEffectKeys.has(paramKey))
        continue;
      cause.sideEffectKeys.add(paramKey);
      userIds.set(paramKey, cause.write.userId);
    }
    return userIds;
  }

  private getRemainingTimeMs({ write }: RequestedWrite): number {
    const ageMs = this.dependencies.clock.getTimeMs() - Date.parse(write.createdAt);
    return Math.max(PARAM_WRITE_TIMEOUT_MS - ageMs, 0);
  }

  private trackWrite(requestedWrite: RequestedWrite): TrackedWrite {
    const { clock } = this.dependencies;
    const { write, confirmation } = requestedWrite;
    const timeoutMs = this.getRemainingTimeMs(requestedWrite);
    const trackedWrite: TrackedWrite = {
      ...requestedWrite,
      isSettled: false,
      unreportedKeys: new Set(confirmation.resultParamKeys),
      sideEffectKeys: new Set(),
      sideEffectDeadlineMs: Date.parse(write.createdAt) + SIDE_EFFECT_WINDOW_MS,
      timer: clock.startTimeout(timeoutMs, () => void this.expireWrite(trackedWrite)),
    };
    const nodeWrites = this.writesByNodeId.get(write.nodeId) ?? new Set();
    this.writesByNodeId.set(write.nodeId, nodeWrites.add(trackedWrite));
    return trackedWrite;
  }

  private sendWrites(nodeId: string, trackedWrites: TrackedWrite[], deliverWrites: WriteTransport) {
    const timeoutMs = Math.min(...trackedWrites.map((write) => this.getRemainingTimeMs(write)));
    const onDelivered = () => trackedWrites.forEach((write) => this.handleDelivery(write));
    const writes = trackedWrites.map(({ write }) => write);
    if (timeoutMs > 0 && deliverWrites({ nodeId, writes, timeoutMs, onDelivered })) return;
    for (const write of trackedWrites) void this.expireWrite(write);
  }

  private handleDelivery(trackedWrite: TrackedWrite): void {
    const { clock } = this.dependencies;
    trackedWrite.sideEffectDeadlineMs = clock.getTimeMs() + SIDE_EFFECT_TOLERANCE_MS;
    if (trackedWrite.confirmation.isAppliedOnDelivery) {
      void this.settleWrite(trackedWrite, 'applied');
    } else if (!trackedWrite.isSettled) {
      trackedWrite.deliverySave = this.saveDelivery(trackedWrite);
    }
  }

  private async saveDelivery(trackedWrite: TrackedWrite): Promise<void> {
    const { logger, writeSettlement } = this.dependencies;
    const { write, confirmation, unreportedKeys } = trackedWrite;
    await waitForDelay(DELIVERY_SAVE_DELAY_MS);
    if (!unreportedKeys.has(confirmation.paramKey)) return;
    await writeSettlement.recordDelivery(trackedWrite).catch((error: unknown) => {
      logger.warn({ err: error, writeId: write.id }, 'Delivery was not saved');
    });
  }

  private expireWrite(trackedWrite: TrackedWrite): Promise<void> {
    this.untrackWrite(trackedWrite);
    return this.settleWrite(trackedWrite, 'rejected');
  }

  /** Never rejects: `rejectAbandonedWrites` settles a write whose status was not stored. */
  private async settleWrite(
    trackedWrite: TrackedWrite,
    status: 'applied' | 'rejected',
  ): Promise<void> {
    if (trackedWrite.isSettled) return;
    trackedWrite.isSettled = true;
    const { writeSettlement, logger } = this.dependencies;
    const writeId = trackedWrite.write.id;
    try {
      await trackedWrite.deliverySave;
      await writeSettlement.settleWrite(trackedWrite, status);
    } catch (error) {
      logger.warn({ err: error, writeId, status }, 'Write status was not saved');
    }
  }

  private untrackWrite(trackedWrite: TrackedWrite): void {
    trackedWrite.timer.cancel();
    const nodeWrites = this.writesByNodeId.get(trackedWrite.write.nodeId);
    nodeWrites?.delete(trackedWrite);
    if (nodeWrites?.size === 0) this.writesByNodeId.delete(trackedWrite.write.nodeId);
  }
}
