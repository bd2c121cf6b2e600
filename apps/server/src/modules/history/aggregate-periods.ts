import { HOUR_MS, MINUTE_MS } from '../../infrastructure/durations';

/** Serves charts of a day or a week. These aggregates are kept as long as the raw samples. */
export const SHORT_PERIOD_US = 5 * MINUTE_MS * 1000;
export const HOURLY_PERIOD_US = HOUR_MS * 1000;

export function floorToPeriod(timeUs: number, periodUs: number): number {
  return Math.floor(timeUs / periodUs) * periodUs;
}

export function ceilToPeriod(timeUs: number, periodUs: number): number {
  return Math.ceil(timeUs / periodUs) * periodUs;
}
