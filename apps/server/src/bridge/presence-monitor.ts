import type { Clock, Timer } from '../platform/clock';

/** A connection that replaces another and subscribes within this time causes no transition. */
const SUBSCRIPTION_TIMEOUT_MS = 10_000;
const SILENCE_BEFORE_PROBE_MS = 15_000;
const PROBE_TIMEOUT_MS = 10_000;

/** The connection that a `PresenceMonitor` observes. */
export interface MonitoredConnection {
  sendProbe(): void;
  /** While true, a reply may be waiting unread behind uncommitted messages. */
  hasPendingMessages(): boolean;
  waitForConfig(): Promise<void>;
  savePresence(presence: { isOnline: boolean }): Promise<void>;
}

/**
 * Decides whether a connected node is online: it must be subscribed to its write topic and respond.
 * MQTT's keepalive would notice a power loss only after 180 s, so a silent node is probed.
 */
export class PresenceMonitor {
  private status: 'unsubscribed' | 'responsive' | 'probed' | 'unresponsive' | 'stopped' =
    'unsubscribed';
  private lastActivityMs = 0;
  private timer?: Timer;

  constructor(
    private readonly connection: MonitoredConnection,
    private readonly clock: Clock,
  ) {}

  start(): void {
    this.startTimer(SUBSCRIPTION_TIMEOUT_MS, () => this.handleUnsubscription());
  }

  stop(): void {
    this.status = 'stopped';
    this.timer?.cancel();
  }

  isOnline(): boolean {
    return this.status === 'responsive' || this.status === 'probed';
  }

  async handleSubscription(): Promise<void> {
    if (this.status === 'stopped') return;
    this.status = 'responsive';
    this.lastActivityMs = this.clock.getTimeMs();
    this.checkSilence();
    // Firmware subscribes without awaiting the PUBACK of its config, and writes need that config.
    await this.connection.waitForConfig();
    if (this.isOnline()) await this.connection.savePresence({ isOnline: true });
  }

  handleUnsubscription(): void {
    if (this.status !== 'stopped') this.markOffline('unsubscribed');
  }

  recordActivity(): void {
    this.lastActivityMs = this.clock.getTimeMs();
    if (this.status === 'probed') this.status = 'responsive';
    else if (this.status === 'unresponsive') void this.handleSubscription();
  }

  private checkSilence(): void {
    if (this.connection.hasPendingMessages()) this.recordActivity();
    const silenceMs = Math.max(this.clock.getTimeMs() - this.lastActivityMs, 0);
    if (this.status === 'probed') {
      // The connection stays open, so that a late reply restores the node.
      this.markOffline('unresponsive');
    } else if (silenceMs < SILENCE_BEFORE_PROBE_MS) {
      this.startTimer(SILENCE_BEFORE_PROBE_MS - silenceMs, () => this.checkSilence());
    } else {
      this.status = 'probed';
      this.startTimer(PROBE_TIMEOUT_MS, () => this.checkSilence());
      this.connection.sendProbe();
    }
  }

  private markOffline(status: 'unsubscribed' | 'unresponsive'): void {
    this.status = status;
    this.timer?.cancel();
    void this.connection.savePresence({ isOnline: false });
  }

  private startTimer(delayMs: number, callback: () => void): void {
    this.timer?.cancel();
    this.timer = this.clock.startTimeout(delayMs, callback);
  }
}
