import type { SimulatedBoard } from '../simulator/board/simulated-board';
import { BOARD_MODELS } from '../simulator/models/models';
import type { FirmwareValue } from '../simulator/node/definitions';

const SAMPLE_INTERVAL_SECONDS = 30 * 60;
const SAMPLE_COUNT = (7 * 24 * 3600) / SAMPLE_INTERVAL_SECONDS;

/** From -1 to 1, highest at 15:00 local time. */
function getDailyWave(time: Date): number {
  return Math.cos(((time.getHours() + time.getMinutes() / 60 - 15) / 12) * Math.PI);
}

/** From -1 to 1, with periods that are no multiple of a day, so that no two days look alike. */
function getDrift(time: Date): number {
  const hours = time.getTime() / 3_600_000;
  return 0.8 * Math.sin(hours / 17) + 0.2 * Math.sin(hours * 1.3);
}

const GENERATOR_BY_PARAM_NAME = new Map<string, (time: Date) => FirmwareValue>([
  ['Power', (time) => time.getHours() === 7 || time.getHours() >= 18 + getDrift(time)],
  ['Brightness', (time) => Math.round(11 - 5 * getDailyWave(time) + 3 * getDrift(time)) * 5],
  ['Speed', (time) => Math.round(2.5 + 1.5 * getDailyWave(time) + getDrift(time))],
  ['Temperature', (time) => Math.round(245 + 20 * getDailyWave(time) + 12 * getDrift(time)) / 10],
  ['Soil moisture', (time) => Math.round(42 - 5 * getDailyWave(time) + 6 * getDrift(time))],
]);

/** Publishes the past week on the time-series topic. */
export function publishSampleHistory(board: SimulatedBoard): void {
  const endSeconds = board.clock.getEpochSeconds();
  for (const device of BOARD_MODELS[board.flash.model].devices) {
    for (const param of device.params) {
      const generateValue = GENERATOR_BY_PARAM_NAME.get(param.name);
      if (!generateValue) continue;
      const samples = Array.from({ length: SAMPLE_COUNT }, (_item, index) => {
        const epochSeconds = endSeconds - (SAMPLE_COUNT - index) * SAMPLE_INTERVAL_SECONDS;
        return { epochSeconds, value: generateValue(new Date(epochSeconds * 1000)) };
      });
      board.node.reportSamples(device.name, param.name, samples);
    }
  }
}
