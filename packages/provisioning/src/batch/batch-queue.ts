import { normalizeLabel } from '@sdc/contracts';
import type { ProvisioningTarget } from '../device-connector';
import type { NodeSettings, ProvisioningDependencies } from '../machine/dependencies';
import { selectIsRadioInUse, selectPrompt, type ProvisioningPrompt } from '../machine/selectors';
import type { WifiCredentials } from '../protocol/wifi-credentials';
import type { ProvisioningErrorCode } from '../provisioning-error';
import { MAX_BATCH_ROW_COUNT } from './batch-limits';
import { BatchRow, type BatchRowSnapshot } from './batch-row';
import { formatNodeName } from './name-pattern';

export interface BatchSettings {
  /** Null lets the user choose from the networks that the first device finds. */
  credentials: WifiCredentials | null;
  /** Empty keeps the firmware's names. */
  namePattern: string;
  firstSequenceNumber: number;
  /** Empty assigns no room. */
  room: string;
}

interface BatchSnapshot {
  rows: BatchRowSnapshot[];
  /** While there is a prompt, the queue is paused. */
  prompt: (Exclude<ProvisioningPrompt, { type: 'pop' }> & { deviceName: string }) | null;
  isRadioInUse: boolean;
}

export type AddTargetResult = 'added' | 'corrected' | 'duplicate' | 'limit_reached';

function getDismissalCode(prompt: ProvisioningPrompt): ProvisioningErrorCode {
  if (prompt.type === 'credentials') return prompt.errorCode ?? 'wifi_selection_skipped';
  return prompt.type === 'pop' ? 'pop_required' : 'claim_declined';
}

/** Schedules one provisioning actor per device on a single radio. */
export class BatchQueue {
  private readonly rowsByName = new Map<string, BatchRow>();
  private readonly listeners = new Set<() => void>();
  private snapshot: BatchSnapshot = { rows: [], prompt: null, isRadioInUse: false };
  /** The row that started last; no other row can hold the radio or wait at a prompt. */
  private activeRow: BatchRow | null = null;
  private credentials: WifiCredentials | null;
  /** Whether a device has rejected the password and none has joined the network since. */
  private wasPasswordRejected = false;
  private sequenceNumber: number;
  private claimAnswer: 'confirmed' | 'declined' | null = null;
  private pauseCount = 0;
  private isUpdateScheduled = false;

  constructor(
    private readonly dependencies: ProvisioningDependencies,
    private readonly settings: BatchSettings,
  ) {
    this.credentials = settings.credentials;
    this.sequenceNumber = settings.firstSequenceNumber;
  }

  readonly getSnapshot = (): BatchSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Nothing tells a repeated read from a second device of that name, except `isAnotherDevice`. Another
   * proof of possession replaces one that the device has not accepted.
   */
  addTarget(target: ProvisioningTarget, { isAnotherDevice = false } = {}): AddTargetResult {
    const existingRow = this.rowsByName.get(target.name);
    if (existingRow !== undefined && !isAnotherDevice) {
      if (!existingRow.correctPop(target.pop)) return 'duplicate';
      this.scheduleUpdate();
      return 'corrected';
    }
    if (this.rowsByName.size >= MAX_BATCH_ROW_COUNT) return 'limit_reached';
    let name = target.name;
    for (let number = 2; this.rowsByName.has(name); number++) name = `${target.name} (${number})`;
    const settings = this.createNodeSettings(name);
    const handleChange = () => this.scheduleUpdate();
    this.rowsByName.set(
      name,
      new BatchRow(name, target, settings, this.dependencies, handleChange),
    );
    this.scheduleUpdate();
    return 'added';
  }

  /** Has no effect on a running row. */
  removeRow(deviceName: string): void {
    const row = this.rowsByName.get(deviceName);
    if (row?.getStatus() === 'running') return;
    if (row === this.activeRow) this.activeRow = null;
    row?.actor.stop();
    this.rowsByName.delete(deviceName);
    this.scheduleUpdate();
  }

  /** Starts the row with the status `awaitingGesture`. Call it from the tap's handler. */
  startNextRow(): void {
    const row = this.findNextRow();
    if (row === undefined) return;
    this.activeRow = row;
    row.startAttempt(this.credentials);
  }

  /** Not part of the snapshot, whose rows are exported. */
  getPop(deviceName: string): string | null {
    return this.rowsByName.get(deviceName)?.target.pop ?? null;
  }

  retryRow(deviceName: string, pop?: string | null): void {
    if (this.claimAnswer === 'declined') this.claimAnswer = null;
    this.rowsByName.get(deviceName)?.enqueueRetry(pop);
    this.scheduleUpdate();
  }

  retryFailedRows(): void {
    for (const deviceName of this.rowsByName.keys()) this.retryRow(deviceName);
  }

  /** Answers the `credentials` prompt, for this and all later devices. */
  submitCredentials(credentials: WifiCredentials): void {
    this.credentials = credentials;
    this.activeRow?.actor.send({ type: 'submitCredentials', credentials });
  }

  rescanNetworks(): void {
    this.activeRow?.actor.send({ type: 'rescan' });
  }

  /** Answers the `claimConfirmation` prompt, for this and all later devices. */
  confirmClaim(): void {
    this.claimAnswer = 'confirmed';
    this.activeRow?.actor.send({ type: 'confirmClaim' });
  }

  /** Fails this and all later devices that need claiming, until a retry asks again. */
  declineClaim(): void {
    this.claimAnswer = 'declined';
    this.dismissPrompt();
  }

  /** Fails the device that waits at the prompt, so that the next one starts. */
  dismissPrompt(): void {
    const prompt = this.getActivePrompt();
    if (prompt === null) return;
    this.activeRow?.actor.send({ type: 'dismissPrompt', code: getDismissalCode(prompt) });
  }

  /** Starts no further row until the returned function is called. A running row continues. */
  pauseQueue(): () => void {
    this.pauseCount += 1;
    this.scheduleUpdate();
    return () => {
      this.pauseCount -= 1;
      this.scheduleUpdate();
    };
  }

  /** Disconnects and discards all rows. */
  clearRows(): void {
    for (const row of this.rowsByName.values()) row.actor.stop();
    this.rowsByName.clear();
    this.activeRow = null;
    this.scheduleUpdate();
  }

  private createNodeSettings(deviceName: string): NodeSettings {
    const sequenceNumber = this.sequenceNumber++;
    const pattern = normalizeLabel(this.settings.namePattern);
    const room = normalizeLabel(this.settings.room);
    return {
      ...(pattern !== '' && { name: formatNodeName(pattern, { sequenceNumber, deviceName }) }),
      ...(room !== '' && { room }),
    };
  }

  private findRows(status: BatchRowSnapshot['status']): BatchRow[] {
    return [...this.rowsByName.values()].filter((row) => row.getStatus() === status);
  }

  private getActivePrompt() {
    if (this.activeRow === null) return null;
    const prompt = selectPrompt(this.activeRow.actor.getSnapshot());
    return prompt && { ...prompt, deviceName: this.activeRow.target.name };
  }

  /** One online device proves the credentials and the route from the network to the server. */
  private isNetworkVerified(): boolean {
    return this.findRows('online').length > 0;
  }

  private isRadioInUse(): boolean {
    return this.activeRow !== null && selectIsRadioInUse(this.activeRow.actor.getSnapshot());
  }

  private requiresGesture(row: BatchRow): boolean {
    return this.dependencies.connector.requiresUserGesture(row.target);
  }

  /**
   * A running device may still advertise, and would be mistaken for the next one of its name. It
   * also needs the server, which consecutive hotspots would block until its association expires.
   */
  private canOverlap({ name, transport }: ProvisioningTarget, runningTarget: ProvisioningTarget) {
    return (
      name !== runningTarget.name && !this.dependencies.connector.blocksServerAccess(transport)
    );
  }

  /** Returns the row that may start now. Rows that need no tap go first. */
  private findNextRow(): BatchRow | undefined {
    if (this.pauseCount > 0 || this.isRadioInUse()) return undefined;
    if (this.activeRow?.getStatus() === 'running' && !this.isNetworkVerified()) return undefined;
    const runningRows = this.findRows('running');
    const queuedRows = this.findRows('queued').filter((row) =>
      runningRows.every((runningRow) => this.canOverlap(row.target, runningRow.target)),
    );
    return queuedRows.find((row) => !this.requiresGesture(row)) ?? queuedRows[0];
  }

  /** Answers the prompts that concern one device or that the user has answered before. */
  private resolvePrompt(): void {
    const prompt = this.getActivePrompt();
    if (prompt?.type === 'claimConfirmation') {
      if (this.claimAnswer === 'confirmed') this.confirmClaim();
      if (this.claimAnswer === 'declined') this.declineClaim();
    }
    if (prompt?.type === 'pop') this.dismissPrompt();
    if (prompt?.type === 'credentials' && prompt.errorCode !== null) {
      this.resolveWifiFailure(prompt.errorCode);
    }
  }

  /** A weak signal also causes a rejection, so a verified password is asked for at the second. */
  private resolveWifiFailure(errorCode: ProvisioningErrorCode): void {
    const isRejection = errorCode === 'wifi_authentication_failed';
    const isRepeatedRejection = isRejection && this.wasPasswordRejected;
    this.wasPasswordRejected ||= isRejection;
    if (this.isNetworkVerified() && !isRepeatedRejection) this.dismissPrompt();
    // A rejected password must not reach further devices, also if this one is skipped.
    else if (isRejection) this.credentials = null;
  }

  /** Coalesces changes in a microtask, which also keeps updates from re-entering each other. */
  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    void Promise.resolve().then(() => {
      this.isUpdateScheduled = false;
      if (this.activeRow?.hasJoinedWifi() === true) this.wasPasswordRejected = false;
      this.resolvePrompt();
      const nextRow = this.findNextRow();
      if (nextRow !== undefined && !this.requiresGesture(nextRow)) this.startNextRow();
      this.publishSnapshot();
    });
  }

  private publishSnapshot(): void {
    const nextRow = this.findNextRow();
    const prompt = this.getActivePrompt();
    this.snapshot = {
      rows: [...this.rowsByName.values()].map((row) =>
        row === nextRow ? { ...row.getSnapshot(), status: 'awaitingGesture' } : row.getSnapshot(),
      ),
      prompt: prompt?.type === 'pop' ? null : prompt,
      isRadioInUse: this.isRadioInUse(),
    };
    for (const listener of this.listeners) listener();
  }
}
