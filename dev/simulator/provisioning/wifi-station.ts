import type { BoardContext } from '../board/board-context';
import type { SimulatedNetwork } from '../board/wifi-networks';

export interface WifiCredentials {
  ssid: string;
  password: string;
}

export type StationStatus =
  | { state: 'connecting'; remainingAttemptCount?: number }
  | { state: 'connected'; network: SimulatedNetwork }
  | { state: 'failed'; reason: 'authentication' | 'networkNotFound' };

const STORED_NETWORK_RETRY_MS = 1000;

/** The Wi-Fi state machine of the provisioning manager. */
export class WifiStation {
  /** Reads `connecting` before any credentials, and keeps a failure until the next credentials. */
  status: StationStatus = { state: 'connecting' };
  /** False from `applyCredentials` until a reset. */
  acceptsCredentials = true;
  /** The manager has failed, but goes on reporting `connecting`. */
  private hasUnreportedFailure = false;

  constructor(
    private readonly context: BoardContext,
    private readonly onConnect: () => void,
  ) {}

  /** Stores the credentials before it tries them, so wrong ones survive a reboot. */
  applyCredentials(credentials: WifiCredentials): boolean {
    if (!this.acceptsCredentials) return false;
    this.acceptsCredentials = false;
    this.hasUnreportedFailure = false;
    this.context.flash.nvs.wifi = credentials;
    this.status = { state: 'connecting' };
    this.scheduleAttempts(this.context.flash.firmware.wifiAttemptCount);
    return true;
  }

  /** Returns whether the firmware reports success. */
  resetAfterFailure(): boolean {
    const { flash } = this.context;
    if (this.acceptsCredentials) return flash.firmware.resetsAfterWifiFailure;
    if (this.status.state !== 'failed' && !this.hasUnreportedFailure) return false;
    this.acceptsCredentials = true;
    flash.nvs.wifi = undefined;
    return true;
  }

  joinStoredNetwork(): void {
    const { clock, delays } = this.context;
    clock.setTimer(delays.wifiAttemptMs, () => {
      if (this.attemptConnection()) return;
      clock.setTimer(STORED_NETWORK_RETRY_MS, () => this.joinStoredNetwork());
    });
  }

  private scheduleAttempts(attemptCount: number): void {
    const { clock, delays, flash } = this.context;
    clock.setTimer(delays.wifiAttemptMs, () => {
      if (this.attemptConnection()) return;
      if (attemptCount > 1) {
        this.status = { state: 'connecting', remainingAttemptCount: attemptCount - 1 };
        this.scheduleAttempts(attemptCount - 1);
      } else if (flash.firmware.resetsAfterWifiFailure) {
        this.resetAfterFailure();
      } else if (flash.nvs.wifi?.password === '' && this.findNetwork()) {
        // A security mismatch is none of the disconnect reasons that the manager reports.
        this.status = { state: 'connecting' };
        this.hasUnreportedFailure = true;
      }
    });
  }

  private findNetwork(): SimulatedNetwork | undefined {
    return this.context.networks.find(({ ssid }) => ssid === this.context.flash.nvs.wifi?.ssid);
  }

  private attemptConnection(): boolean {
    const { wifi } = this.context.flash.nvs;
    const network = this.findNetwork();
    if (!network || network.password !== wifi?.password) {
      this.status = { state: 'failed', reason: network ? 'authentication' : 'networkNotFound' };
      return false;
    }
    this.status = { state: 'connected', network };
    this.onConnect();
    return true;
  }
}
