import { BoardClock } from './board/board-clock';
import { ZERO_DELAYS, type BoardDelays } from './board/delays';
import { createFlash, type Flash, type FlashOptions, type NodeCredentials } from './board/flash';
import { createForeignCredentials } from './board/node-keys';
import { getProvisioningName } from './board/qr-payload';
import { SimulatedBoard } from './board/simulated-board';
import { DEFAULT_NETWORKS, type SimulatedNetwork } from './board/wifi-networks';
import type { SocketOpener } from './mqtt/broker-socket';
import type { DownloadOpener } from './update/download-client';

const refuseDownload: DownloadOpener = () => Promise.reject(new Error('openDownload is not set'));

interface SimulatorOptions {
  openSocket: SocketOpener;
  openDownload?: DownloadOpener;
  /** Issues the credentials that a maker flashes onto a board that cannot be claimed in the app. */
  issueCredentials: (flash: Flash) => Promise<NodeCredentials>;
  delays?: BoardDelays;
}

interface BoardEnvironment {
  clock?: BoardClock;
  delays?: Partial<BoardDelays>;
  networks?: SimulatedNetwork[];
  hasInternet?: boolean;
}

export interface BoardOptions extends FlashOptions, BoardEnvironment {
  /** Default: `flashed` for a hotspot board, otherwise `unclaimed`. */
  identity?: 'unclaimed' | 'flashed' | 'otherServer';
}

/** A set of boards within radio range, in the same Wi-Fi surroundings. */
export class Simulator {
  private readonly boardByName = new Map<string, SimulatedBoard>();

  constructor(private readonly options: SimulatorOptions) {}

  /** Adds a powered board that waits for provisioning. */
  async addBoard(options: BoardOptions = {}): Promise<SimulatedBoard> {
    const flash = createFlash(options);
    const identity = options.identity ?? (flash.transport === 'softap' ? 'flashed' : 'unclaimed');
    if (identity === 'flashed') flash.credentials ??= await this.options.issueCredentials(flash);
    if (identity === 'otherServer') flash.credentials = await createForeignCredentials();

    // A name has 24 random bits, so names collide among thousands of boards.
    const isNameTaken = this.boardByName.has(getProvisioningName(flash));
    if (isNameTaken && !options.macAddress && !flash.provisioningName)
      return this.addBoard(options);
    return this.startBoard(flash, options);
  }

  /** Adds a powered board whose flash exists already, perhaps without the newer fields. */
  startBoard(flash: Flash, environment: BoardEnvironment = {}): SimulatedBoard {
    const defaults = createFlash({ profile: flash.profile, firmware: flash.firmware });
    const board = new SimulatedBoard({
      flash: { ...defaults, ...flash, firmware: defaults.firmware },
      clock: environment.clock ?? new BoardClock(),
      delays: { ...(this.options.delays ?? ZERO_DELAYS), ...environment.delays },
      networks: environment.networks ?? DEFAULT_NETWORKS,
      openSocket: this.options.openSocket,
      openDownload: this.options.openDownload ?? refuseDownload,
    });
    if (this.boardByName.has(board.name))
      throw new Error(`Duplicate board: boardName=${board.name}`);
    this.boardByName.set(board.name, board);
    board.setInternetAccess(environment.hasInternet ?? true);
    board.setPower(true);
    return board;
  }

  findBoard(boardName: string): SimulatedBoard | undefined {
    return this.boardByName.get(boardName);
  }

  listBoards(): SimulatedBoard[] {
    return [...this.boardByName.values()];
  }

  removeBoard(board: SimulatedBoard): void {
    board.disposeBoard();
    this.boardByName.delete(board.name);
  }

  removeBoards(): void {
    for (const board of this.listBoards()) this.removeBoard(board);
  }
}
