import type { SimulatedBoard } from '../board/simulated-board';
import { BOARD_MODELS } from '../models/models';

export type BoardView = ReturnType<typeof describeBoard>;

/** What the web page shows of a board. Values are null while the firmware is not running. */
export function describeBoard(board: SimulatedBoard) {
  const { model, profile, transport, pop, credentials, application } = board.flash;
  const status = board.getStatus();
  const isRunning = status !== 'poweredOff' && status !== 'booting';
  return {
    name: board.name,
    qrPayload: board.qrPayload,
    model,
    profile,
    version: application.version,
    transport,
    pop,
    status,
    nodeId: credentials?.nodeId ?? null,
    hasInternet: board.hasInternet,
    devices: BOARD_MODELS[model].devices.map((device) => ({
      name: device.name,
      params: device.params.map(({ name }) => ({
        name,
        value: isRunning ? board.getParamValue(device.name, name) : null,
      })),
    })),
  };
}
