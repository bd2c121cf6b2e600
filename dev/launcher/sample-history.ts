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

const MEAN_LOAD_KW = 0.45;
const METER_START_TIME = new Date(2025, 0);

/** The integral of a load that varies over the day and from day to day, so it only increases. */
function getEnergyKwh(time: Date): number {
  const hours = (time.getTime() - METER_START_TIME.getTime()) / 3_600_000;
  const variation = 2 * Math.sin(((hours - 15) / 12) * Math.PI) + 5 * Math.sin(hours / 17);
  return Number((MEAN_LOAD_KW * (hours + variation)).toFixed(2));
}

/** By "device.param". These take precedence over `GENERATOR_BY_PARAM_NAME`. */
const GENERATOR_BY_QUALIFIED_NAME = new Map<string, (time: Date) => FirmwareValue>([
  ['Thermostat.Setpoint', (time) => (getDailyWave(time) > -0.5 ? 21 : 17)],
  [
    'Thermostat.Temperature',
    (time) => Math.min(210, Math.round(200 + 26 * getDailyWave(time) + 3 * getDrift(time))) / 10,
  ],
  ['Blinds.Position', (time) => (getDailyWave(time) > -0.3 ? 100 : 0)],
  ['Water Tank.Level', (time) => Math.round(62 + 8 * getDailyWave(time) + 20 * getDrift(time))],
  [
    'Energy Meter.Power',
    (time) =>
      Math.round(1000 * MEAN_LOAD_KW * (1 + 0.5 * getDailyWave(time) + 0.3 * getDrift(time))),
  ],
  ['Energy Meter.Energy', getEnergyKwh],
]);

/** Publishes the past week on the time-series topic. */
export function publishSampleHistory(board: SimulatedBoard): void {
  const endSeconds = board.clock.getEpochSeconds();
  for (const device of BOARD_MODELS[board.flash.model].devices) {
    for (const param of device.params) {
      const generateValue =
        GENERATOR_BY_QUALIFIED_NAME.get(`${device.name}.${param.name}`) ??
        GENERATOR_BY_PARAM_NAME.get(param.name);
      if (!generateValue) continue;
      const samples = Array.from({ length: SAMPLE_COUNT }, (_item, index) => {
        const epochSeconds = endSeconds - (SAMPLE_COUNT - index) * SAMPLE_INTERVAL_SECONDS;
        return { epochSeconds, value: generateValue(new Date(epochSeconds * 1000)) };
      });
      board.node.reportSamples(device.name, param.name, samples);
      // The counter continues from its history.
      if (generateValue === getEnergyKwh) {
        board.node.reportValue(device.name, param.name, getEnergyKwh(new Date(endSeconds * 1000)));
      }
    }
  }
}
