import { createActor } from 'xstate';
import type { ProvisioningTarget, TransportType } from '../device-connector';
import type {
  NodeSettings,
  ProvisioningDependencies,
  ProvisioningStep,
} from '../machine/dependencies';
import { provisioningMachine, type ProvisioningActor } from '../machine/provisioning-machine';
import { selectState, selectUnfinishedStep } from '../machine/selectors';
import type { WifiCredentials } from '../protocol/wifi-credentials';
import { isPopError, type ProvisioningErrorCode } from '../provisioning-error';

/** `added` means associated, but not online when the confirmation timed out. */
export type BatchRowStatus =
  'queued' | 'awaitingGesture' | 'running' | 'online' | 'added' | 'failed';

export interface BatchRowSnapshot {
  /** Unique in a batch: a second device of the same name is `PROV_1234 (2)`. */
  deviceName: string;
  transport: TransportType;
  /** From the name pattern. */
  nodeName: string | null;
  status: BatchRowStatus;
  /** The current step, or the one that failed. */
  step: ProvisioningStep;
  errorCode: ProvisioningErrorCode | null;
  nodeId: string | null;
  fwVersion: string | null;
  /** Start of the latest attempt, in epoch milliseconds. */
  startedAtMs: number | null;
  /** Null until the latest attempt has ended. */
  durationMs: number | null;
}

/** One device of a batch, with its own provisioning actor. */
export class BatchRow {
  readonly actor: ProvisioningActor;
  private startedAtMs: number | null = null;
  private durationMs: number | null = null;
  /** The running attempt still uses the proof of possession from before a correction. */
  private hasOutdatedPop = false;

  constructor(
    private readonly deviceName: string,
    public target: ProvisioningTarget,
    private readonly nodeSettings: NodeSettings,
    dependencies: ProvisioningDependencies,
    onChange: () => void,
  ) {
    this.actor = createActor(provisioningMachine, { input: dependencies }).start();
    this.actor.subscribe(() => {
      this.handleTransition();
      onChange();
    });
  }

  getStatus(): BatchRowStatus {
    if (this.startedAtMs === null) return 'queued';
    const snapshot = this.actor.getSnapshot();
    const state = selectState(snapshot);
    if (state === 'done') return snapshot.context.node?.online === true ? 'online' : 'added';
    return state === 'failed' ? 'failed' : 'running';
  }

  getSnapshot(): BatchRowSnapshot {
    const snapshot = this.actor.getSnapshot();
    const { error, association, node } = snapshot.context;
    const status = this.getStatus();
    return {
      deviceName: this.deviceName,
      transport: this.target.transport,
      nodeName: this.nodeSettings.name ?? null,
      status,
      step: selectUnfinishedStep(snapshot),
      errorCode: status === 'failed' ? (error?.code ?? null) : null,
      nodeId: association?.nodeId ?? null,
      fwVersion: node?.fwVersion ?? null,
      startedAtMs: this.startedAtMs,
      durationMs: this.durationMs,
    };
  }

  hasJoinedWifi(): boolean {
    return this.actor.getSnapshot().context.isWifiConnected;
  }

  /** Returns false if `pop` is not new, or if the device has accepted the row's own. */
  correctPop(pop: string | null): boolean {
    if (pop === null || pop === this.target.pop || this.isPopAccepted()) return false;
    this.target = { ...this.target, pop };
    this.hasOutdatedPop = this.getStatus() === 'running';
    this.enqueueRetry();
    return true;
  }

  /** Continues from the failed step where the machine allows it, otherwise from the beginning. */
  startAttempt(credentials: WifiCredentials | null): void {
    const { actor, target, nodeSettings } = this;
    this.startedAtMs = Date.now();
    this.hasOutdatedPop = false;
    if (actor.getSnapshot().can({ type: 'retry' })) {
      actor.send({ type: 'retry', pop: target.pop, credentials });
    } else {
      actor.send({ type: 'cancel' });
      actor.send({ type: 'start', target, credentials, nodeSettings });
    }
  }

  enqueueRetry(pop = this.target.pop): void {
    if (this.getStatus() !== 'failed') return;
    this.target = { ...this.target, pop };
    this.startedAtMs = null;
    this.durationMs = null;
  }

  private isPopAccepted(): boolean {
    const { capabilities, error } = this.actor.getSnapshot().context;
    return capabilities !== null && !isPopError(error?.code ?? null);
  }

  private handleTransition(): void {
    // A row that waits for its retry needs none if its node comes online.
    if (this.actor.getSnapshot().matches('done')) this.startedAtMs ??= Date.now();
    if (this.hasOutdatedPop && !this.isPopAccepted()) this.enqueueRetry();
    if (this.startedAtMs !== null && this.getStatus() !== 'running') {
      this.durationMs ??= Date.now() - this.startedAtMs;
    }
  }
}
