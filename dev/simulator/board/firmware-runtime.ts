import { BOARD_MODELS } from '../models/models';
import { CloudSession, type UserMapping } from '../mqtt/cloud-session';
import { RainMakerNode } from '../node/rainmaker-node';
import { createServices } from '../node/services/create-services';
import type { SystemActions } from '../node/services/system-service';
import { ProvisioningService } from '../provisioning/provisioning-service';
import { WifiStation } from '../provisioning/wifi-station';
import type { BoardContext } from './board-context';

/** Everything that the firmware holds in RAM, from one boot to the next. */
export class FirmwareRuntime {
  readonly node: RainMakerNode;
  readonly station: WifiStation;
  /** Only after a boot without stored Wi-Fi credentials. */
  readonly provisioning?: ProvisioningService;
  cloudSession?: CloudSession;
  private pendingMapping?: UserMapping;

  constructor(
    private readonly context: BoardContext,
    systemActions: SystemActions,
  ) {
    const { flash, clock } = context;
    const model = BOARD_MODELS[flash.model];
    this.node = new RainMakerNode({
      model,
      services: createServices(model, flash.firmware, systemActions),
      flash,
      clock,
      publishMessage: (suffix, payload) => this.cloudSession?.publishMessage(suffix, payload),
    });
    this.station = new WifiStation(context, () => this.handleWifiConnection());

    if (flash.nvs.wifi) {
      this.station.joinStoredNetwork();
    } else {
      this.provisioning = new ProvisioningService(context, this.station, (mapping) => {
        this.pendingMapping = mapping;
      });
    }
  }

  /** Stops at once, without notice to the broker. */
  haltFirmware(): void {
    this.provisioning?.stopService();
    this.cloudSession?.client.detachSocket();
    this.cloudSession?.client.clearOutbox();
  }

  private handleWifiConnection(): void {
    const { flash, clock, delays } = this.context;
    clock.setTimer(flash.firmware.provisioningStopDelayMs, () => this.provisioning?.stopService());

    // A board that joins Wi-Fi before it is claimed never starts RainMaker.
    const { credentials } = flash;
    if (!credentials) return;
    clock.setTimer(delays.mqttConnectMs, () => {
      this.cloudSession = new CloudSession(
        this.context,
        this.node,
        credentials,
        this.pendingMapping,
      );
      this.cloudSession.client.openConnection();
    });
  }
}
