import { BOARD_MODELS } from '../models/models';
import { CloudSession, type UserMapping } from '../mqtt/cloud-session';
import { RainMakerNode } from '../node/rainmaker-node';
import { createServices } from '../node/services/create-services';
import type { SystemActions } from '../node/services/system-service';
import { ProvisioningService } from '../provisioning/provisioning-service';
import { WifiStation } from '../provisioning/wifi-station';
import { FirmwareUpdater } from '../update/firmware-updater';
import type { BoardContext } from './board-context';
import { REALISTIC_DELAYS } from './delays';

const ACKNOWLEDGEMENT_POLL_MS = 10;

export interface BoardActions extends SystemActions {
  resetProcessor: () => void;
  setPower: (isPowered: boolean) => void;
}

/** Everything that the firmware holds in RAM, from one boot to the next. */
export class FirmwareRuntime {
  readonly node: RainMakerNode;
  readonly station: WifiStation;
  /** Only after a boot without stored Wi-Fi credentials. */
  readonly provisioning?: ProvisioningService;
  cloudSession?: CloudSession;
  private readonly updater: FirmwareUpdater;
  private pendingMapping?: UserMapping;

  constructor(
    private readonly context: BoardContext,
    private readonly board: BoardActions,
  ) {
    const { flash, clock } = context;
    const model = BOARD_MODELS[flash.model];
    this.updater = new FirmwareUpdater(context, {
      publishMessage: (suffix, payload) => this.cloudSession?.publishMessage(suffix, payload),
      scheduleReboot: () => this.scheduleUpdateReboot(),
      resetProcessor: () => board.resetProcessor(),
      cutPower: () => board.setPower(false),
    });
    this.node = new RainMakerNode({
      model,
      services: createServices(model, flash.firmware, board, this.updater.createServices()),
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
    this.updater.haltUpdate();
    this.provisioning?.stopService();
    this.cloudSession?.client.detachSocket();
    this.cloudSession?.client.clearOutbox();
  }

  /** With a shorter delay than the firmware's, the last statuses still reach the broker. */
  private scheduleUpdateReboot(): void {
    const { clock, delays } = this.context;
    const deadlineMs = clock.getTime() + REALISTIC_DELAYS.updateRebootMs;
    const rebootIfIdle = () => {
      const isIdle = !this.cloudSession?.unacknowledgedCount || clock.getTime() >= deadlineMs;
      if (isIdle) this.board.resetProcessor();
      else clock.setTimer(ACKNOWLEDGEMENT_POLL_MS, rebootIfIdle);
    };
    clock.setTimer(delays.updateRebootMs, rebootIfIdle);
  }

  private handleWifiConnection(): void {
    const { flash, clock, delays } = this.context;
    clock.setTimer(flash.firmware.provisioningStopDelayMs, () => this.provisioning?.stopService());

    // A board that joins Wi-Fi before it is claimed never starts RainMaker.
    const { credentials } = flash;
    if (!credentials || flash.application.defect) return;
    clock.setTimer(delays.mqttConnectMs, () => {
      this.cloudSession = new CloudSession(
        this.context,
        this.node,
        this.updater,
        credentials,
        this.pendingMapping,
      );
      this.cloudSession.client.openConnection();
    });
  }
}
