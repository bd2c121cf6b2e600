import { addAbortSignal } from 'node:stream';
import { BOARD_MODELS } from '../models/models';
import type { FirmwareValue } from '../node/definitions';
import type { RainMakerNode } from '../node/rainmaker-node';
import { FaultInjector } from '../provisioning/fault-injector';
import type { RadioConnection } from '../provisioning/radio-connection';
import { UpdatePartition } from '../update/update-partition';
import type { BoardClock } from './board-clock';
import type { BoardContext } from './board-context';
import { FirmwareRuntime, type BoardActions } from './firmware-runtime';
import type { Flash } from './flash';
import { formatQrPayload, getProvisioningName } from './qr-payload';

type BoardStatus =
  | 'poweredOff'
  | 'booting'
  | 'provisioning'
  | 'provisioningStopped'
  | 'joiningWifi'
  | 'connectingToServer'
  | 'online';

/** One board: its flash, its power switch and its buttons. */
export class SimulatedBoard implements BoardActions {
  readonly name: string;
  readonly qrPayload: string;
  readonly flash: Flash;
  readonly clock: BoardClock;
  readonly faults = new FaultInjector();
  readonly updatePartition: UpdatePartition;
  private readonly context: BoardContext;
  private readonly disposal = new AbortController();
  private runtime?: FirmwareRuntime;
  private isPowered = false;
  private isInternetAvailable = true;

  constructor(options: Omit<BoardContext, 'faults' | 'updatePartition'>) {
    this.flash = options.flash;
    this.clock = options.clock;
    this.name = getProvisioningName(this.flash);
    this.qrPayload = formatQrPayload(this.flash);
    this.updatePartition = new UpdatePartition(this.flash);
    this.context = {
      ...options,
      faults: this.faults,
      updatePartition: this.updatePartition,
      openDownload: async (url, request) => {
        if (!this.isInternetAvailable) throw new Error(`No internet: boardName=${this.name}`);
        return options.openDownload(url, request);
      },
      openSocket: (credentials) => {
        const socket = this.isInternetAvailable ? options.openSocket(credentials) : undefined;
        return socket && addAbortSignal(this.disposal.signal, socket);
      },
    };
  }

  /** The running firmware, for reports, samples and alerts. */
  get node(): RainMakerNode {
    if (!this.runtime) throw new Error(`Firmware is not running: boardName=${this.name}`);
    return this.runtime.node;
  }

  get hasInternet(): boolean {
    return this.isInternetAvailable;
  }

  getStatus(): BoardStatus {
    const { runtime } = this;
    if (!runtime) return this.isPowered ? 'booting' : 'poweredOff';
    if (runtime.cloudSession?.client.isConnected) return 'online';
    if (runtime.station.status.state === 'connected') return 'connectingToServer';
    if (runtime.provisioning?.isRunning) return 'provisioning';
    return this.flash.nvs.wifi ? 'joiningWifi' : 'provisioningStopped';
  }

  getParamValue(deviceName: string, paramName: string): FirmwareValue {
    return this.node.getDevice(deviceName).getValue(paramName);
  }

  isAdvertising(): boolean {
    return this.runtime?.provisioning?.isAdvertising() ?? false;
  }

  /** Resolves with undefined if the board does not offer provisioning. */
  async openRadioConnection(): Promise<RadioConnection | undefined> {
    return this.runtime?.provisioning?.openConnection();
  }

  pressButton(): void {
    if (this.runtime) BOARD_MODELS[this.flash.model].handleButtonPress(this.runtime.node);
  }

  /** Switching off stops the traffic and leaves the socket open. */
  setPower(isPowered: boolean): void {
    if (this.isPowered === isPowered) return;
    this.isPowered = isPowered;
    this.resetProcessor();
  }

  /** Without internet the firmware keeps running, and its socket stays open but silent. */
  setInternetAccess(hasInternet: boolean): void {
    if (this.isInternetAvailable === hasInternet) return;
    this.isInternetAvailable = hasInternet;
    const client = this.runtime?.cloudSession?.client;
    if (hasInternet) client?.openConnection();
    else client?.detachSocket();
  }

  /** Writes over the serial cable and resets. `{ credentials: undefined }` erases `fctry`. */
  writeFlash(partitions: Partial<Pick<Flash, 'credentials' | 'nvs'>>): void {
    Object.assign(this.flash, partitions);
    this.resetProcessor();
  }

  restartFirmware(): void {
    this.clock.setTimer(this.context.delays.systemActionMs, () => this.resetProcessor());
  }

  resetWifi(): void {
    // Deferred, so that a write that caused the reset is acknowledged first.
    this.clock.setTimer(0, () => this.runtime?.cloudSession?.client.closeConnection());
    this.scheduleNvsWrite({ ...this.flash.nvs, wifi: undefined });
  }

  resetToFactory(): void {
    this.runtime?.cloudSession?.reportFactoryReset();
    this.scheduleNvsWrite({ params: {} });
  }

  /** Switches off and destroys every socket, including those that a power loss left open. */
  disposeBoard(): void {
    this.setPower(false);
    this.disposal.abort();
  }

  private scheduleNvsWrite(nvs: Flash['nvs']): void {
    if (!this.runtime) return;
    this.clock.setTimer(this.context.delays.systemActionMs, () => this.writeFlash({ nvs }));
  }

  resetProcessor(): void {
    this.clock.clearTimers();
    this.runtime?.haltFirmware();
    this.runtime = undefined;
    if (!this.isPowered) return;

    const bootFirmware = () => {
      this.updatePartition.selectApplication();
      this.runtime = new FirmwareRuntime(this.context, this);
    };
    // Without a delay the boot is synchronous, so that a test can use the board at once.
    if (this.context.delays.bootMs === 0) bootFirmware();
    else this.clock.setTimer(this.context.delays.bootMs, bootFirmware);
  }
}
