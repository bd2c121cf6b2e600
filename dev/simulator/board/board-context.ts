import type { SocketOpener } from '../mqtt/broker-socket';
import type { FaultInjector } from '../provisioning/fault-injector';
import type { DownloadOpener } from '../update/download-client';
import type { UpdatePartition } from '../update/update-partition';
import type { BoardClock } from './board-clock';
import type { BoardDelays } from './delays';
import type { Flash } from './flash';
import type { SimulatedNetwork } from './wifi-networks';

/** The hardware and surroundings of one board, which outlast a boot. */
export interface BoardContext {
  flash: Flash;
  clock: BoardClock;
  delays: BoardDelays;
  faults: FaultInjector;
  networks: SimulatedNetwork[];
  updatePartition: UpdatePartition;
  openSocket: SocketOpener;
  openDownload: DownloadOpener;
}
