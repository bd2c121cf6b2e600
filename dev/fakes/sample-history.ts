import {
  parseUsageBoundaries,
  type History,
  type HistoryQuery,
  type Node,
  type Usage,
  type UsageAmount,
  type UsageQuery,
} from '@sdc/contracts';
import { findByName } from '@sdc/mobile/src/services/nodes/node-selectors';
import { millisecondsInHour } from 'date-fns/constants';

const POINT_COUNT = 120;

/** Returns a daily cycle with a faster ripple, between -1 and 1. */
function getCycleValue(timeMs: number): number {
  const dayAngle = (2 * Math.PI * timeMs) / (24 * millisecondsInHour);
  return 0.8 * Math.sin(dayAngle) + 0.2 * Math.sin(4.3 * dayAngle);
}

/** Generates a deterministic series around the param's current value. */
export function buildSampleHistory(node: Node, query: HistoryQuery): History {
  const param = findByName(findByName(node.devices, query.deviceName)?.params, query.param);
  const currentValue = param?.value;
  const startTimeMs = Date.parse(query.startTime);
  const intervalMs = (Date.parse(query.endTime) - startTimeMs) / POINT_COUNT;
  const lastOnlineTimeMs = node.online ? Date.now() : Date.parse(node.onlineChangedAt);

  const points = Array.from(
    { length: POINT_COUNT },
    (_unused, index) => startTimeMs + index * intervalMs,
  )
    .filter((timeMs) => timeMs <= lastOnlineTimeMs)
    .map((timeMs) => {
      const timestamp = new Date(timeMs).toISOString();
      if (typeof currentValue !== 'number') {
        const value = Number(getCycleValue(timeMs) > 0.2);
        return { timestamp, value, min: value, max: value };
      }
      const value = currentValue * (1 + 0.2 * getCycleValue(timeMs));
      const spread = Math.abs(currentValue) * 0.02;
      return { timestamp, value, min: value - spread, max: value + spread };
    });

  return {
    points,
    previousValue: points[0]?.value ?? null,
    offlineIntervals: node.online
      ? []
      : [{ startTime: node.onlineChangedAt, endTime: query.endTime }],
  };
}

/** Increases by about 0.45 an hour, with a daily cycle and a slower one. */
function getCounterTotal(timeMs: number): number {
  const hours = Math.min(timeMs, Date.now()) / millisecondsInHour;
  return 0.45 * hours + Math.sin((Math.PI * hours) / 12) + 2 * Math.sin(hours / 17);
}

function getSampleAmount(startMs: number, endMs: number): UsageAmount {
  const value = startMs < Date.now() ? getCounterTotal(endMs) - getCounterTotal(startMs) : null;
  return { value, isEstimated: false, isIncomplete: value === null };
}

export function buildSampleUsage({ boundaries }: UsageQuery): Usage {
  const timesMs = parseUsageBoundaries(boundaries);
  return {
    periods: timesMs
      .slice(1)
      .map((endMs, index) => getSampleAmount(timesMs[index] ?? endMs, endMs)),
    total: getSampleAmount(Math.min(...timesMs), Math.max(...timesMs)),
  };
}
