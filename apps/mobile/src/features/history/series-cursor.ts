import type { Series, SeriesPoint } from './series';

/** A pointer within this fraction of the chart's width selects a point that it does not touch. */
const SNAP_RATIO = 0.015;

export type Reading =
  | { type: 'point'; timeMs: number; point: SeriesPoint }
  | { type: 'offline' | 'missing'; timeMs: number };

function findNearestPoint(points: SeriesPoint[], timeMs: number): SeriesPoint | undefined {
  const distances = points.map((point) => Math.abs(point.timeMs - timeMs));
  return points[distances.indexOf(Math.min(...distances))];
}

/** A setting still has its value at a held point, whereas nothing was measured there. */
function selectReadablePoints({ isStepped }: Series, points: SeriesPoint[]): SeriesPoint[] {
  return isStepped ? points : points.filter(({ isHeld }) => !isHeld);
}

export function getReading(series: Series, timeMs: number): Reading {
  const segment = series.segments.findLast(
    (points) =>
      points.some((point) => point.timeMs <= timeMs) &&
      points.some((point) => point.timeMs >= timeMs),
  );
  const heldPoint = segment?.findLast((point) => point.timeMs <= timeMs);
  if (series.isStepped && heldPoint) return { type: 'point', timeMs, point: heldPoint };

  const point = findNearestPoint(
    selectReadablePoints(series, segment ?? series.segments.flat()),
    timeMs,
  );
  const snapDistanceMs = segment ? Infinity : (series.endMs - series.startMs) * SNAP_RATIO;
  if (point && Math.abs(point.timeMs - timeMs) <= snapDistanceMs) {
    return { type: 'point', timeMs: point.timeMs, point };
  }
  const isOffline = series.gaps.some(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs);
  return { type: isOffline ? 'offline' : 'missing', timeMs };
}

/** Returns the time of the point or gap that is `stepCount` before or after `timeMs`. */
export function moveCursor(series: Series, timeMs: number, stepCount: number): number {
  const stopTimes = new Set([
    ...selectReadablePoints(series, series.segments.flat()).map((point) => point.timeMs),
    ...series.gaps.map(({ startMs, endMs }) => (startMs + endMs) / 2),
  ]);
  const direction = Math.sign(stepCount);
  const passedTimes = [...stopTimes]
    .filter((stopTimeMs) => Math.sign(stopTimeMs - timeMs) === direction)
    .sort((first, second) => (first - second) * direction)
    .slice(0, Math.abs(stepCount));
  return passedTimes.at(-1) ?? timeMs;
}
