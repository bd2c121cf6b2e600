import type { DeviceEndpoint } from '@sdc/provisioning/device-connector';
import type { BoardContext } from '../board/board-context';
import type { UserMapping } from '../mqtt/cloud-session';
import { createChallengeEndpoint, createMappingEndpoint } from './association-endpoints';
import { createClaimEndpoint } from './claim-endpoint';
import type { EndpointHandler } from './endpoint-handler';
import { RadioConnection } from './radio-connection';
import { createScanEndpoint } from './scan-endpoint';
import { formatVersionInfo } from './version-info';
import { createConfigEndpoint, createControlEndpoint } from './wifi-endpoints';
import type { WifiStation } from './wifi-station';

const STOP_DELAY_AFTER_STATUS_MS = 1000;

/** Offers provisioning to one client at a time. Once it has stopped, only a reboot restarts it. */
export class ProvisioningService {
  isRunning = true;
  private readonly handlers = new Map<DeviceEndpoint, EndpointHandler>();
  private connection?: RadioConnection;
  private failedHandshakeCount = 0;

  constructor(
    private readonly context: BoardContext,
    station: WifiStation,
    onMapping: (mapping: UserMapping) => void,
  ) {
    const { flash, clock } = context;
    const { firmware } = flash;
    const { handlers } = this;
    const scheduleStop = (delayMs: number) => clock.setTimer(delayMs, () => this.stopService());
    const versionInfo = Buffer.from(formatVersionInfo(flash));

    handlers.set('proto-ver', () => Promise.resolve(versionInfo));
    handlers.set(
      'prov-config',
      createConfigEndpoint(station, () => scheduleStop(STOP_DELAY_AFTER_STATUS_MS)),
    );
    if (firmware.hasWifiScan) handlers.set('prov-scan', createScanEndpoint(context, station));
    if (firmware.hasProvCtrl) handlers.set('prov-ctrl', createControlEndpoint(station));
    if (!flash.credentials) handlers.set('rmaker_claim', createClaimEndpoint(context));
    if (firmware.associationMethod === 'challenge') {
      handlers.set('ch_resp', createChallengeEndpoint(flash));
    } else {
      handlers.set('cloud_user_assoc', createMappingEndpoint(flash, onMapping));
    }
    if (firmware.provisioningTimeoutMs !== null) scheduleStop(firmware.provisioningTimeoutMs);
  }

  isAdvertising(): boolean {
    return this.isRunning && this.context.flash.transport === 'ble' && !this.connection?.isOpen;
  }

  /** A new connection replaces the board's only session. */
  async openConnection(): Promise<RadioConnection | undefined> {
    const { clock, delays, faults } = this.context;
    await clock.waitForDelay(delays.radioConnectMs);
    const fault = faults.takeFault('connect');
    if (fault === 'noResponse') return new Promise(() => undefined);
    if (fault || !this.isRunning) return undefined;

    await this.connection?.close();
    this.connection = new RadioConnection(this.context, this.handlers, () => {
      this.failedHandshakeCount += 1;
      const { maxFailedHandshakeCount } = this.context.flash.firmware;
      if (this.failedHandshakeCount === maxFailedHandshakeCount) this.stopService();
    });
    return this.connection;
  }

  stopService(): void {
    this.isRunning = false;
    void this.connection?.close();
  }
}
