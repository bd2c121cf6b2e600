import { MAX_HISTORY_POINT_COUNT, type History } from '@sdc/contracts';
import { mergeIntervals, type Interval } from './intervals';

export interface SeriesPoint {
  timeMs: number;
  value: number;
  min: number;
  max: number;
  /** Repeats an earlier value; the node reported nothing at `timeMs`. */
  isHeld?: boolean;
}

export interface Series extends Interval {
  /** Each point holds until the next, instead of being joined to it by a slope. */
  isStepped: boolean;
  /** Runs of joined points in ascending time order. None is empty, and none crosses a gap. */
  segments: SeriesPoint[][];
  offlineIntervals: Interval[];
  /** The node reported no valid value, as a failed sensor does. */
  unknownIntervals: Interval[];
  /** The offline intervals that the chart draws. */
  gaps: Interval[];
}

interface Sample extends SeriesPoint {
  lastValue: number;
}

type TimestampInterval = History['offlineIntervals'][number];

function parseInterval({ startTime, endTime }: TimestampInterval): Interval {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

function createHeldPoint(timeMs: number, value: number): SeriesPoint {
  return { timeMs, value, min: value, max: value, isHeld: true };
}

/** A point that combines several changes has its spread only briefly, then holds the last value. */
function listStepPoints(samples: Sample[], endMs: number, resolutionMs: number): SeriesPoint[] {
  return samples.flatMap(({ lastValue, ...point }, index) => {
    const stepPoint = { ...point, value: lastValue };
    const spreadEndMs = point.timeMs + resolutionMs;
    // The server's buckets are up to twice as long as `resolutionMs`.
    const isFollowedByPause = spreadEndMs + resolutionMs < (samples[index + 1]?.timeMs ?? endMs);
    return point.min !== point.max && isFollowedByPause
      ? [stepPoint, createHeldPoint(spreadEndMs, lastValue)]
      : [stepPoint];
  });
}

export function buildSeries(
  history: History,
  query: TimestampInterval,
  isStepped: boolean,
): Series {
  const range = parseInterval(query);
  const resolutionMs = (range.endMs - range.startMs) / MAX_HISTORY_POINT_COUNT;
  const offlineIntervals = history.offlineIntervals.map(parseInterval);
  const unknownIntervals = history.unknownIntervals?.map(parseInterval) ?? [];
  // A past gap that is shorter than one point would be invisible, and would only fragment the line.
  const isVisible = ({ startMs, endMs }: Interval) =>
    endMs - startMs >= resolutionMs || endMs >= range.endMs;
  const gaps = offlineIntervals.filter(isVisible);
  const remainingSamples = history.points.map(({ timestamp, last, ...values }) => ({
    ...values,
    timeMs: Date.parse(timestamp),
    lastValue: last ?? values.value,
  }));
  const segments: SeriesPoint[][] = [];
  let heldValue = unknownIntervals[0]?.startMs === range.startMs ? null : history.previousValue;

  function takeSamples(isIncluded: (timeMs: number) => boolean): Sample[] {
    const endIndex = remainingSamples.findIndex(({ timeMs }) => !isIncluded(timeMs));
    const samples = remainingSamples.splice(0, endIndex < 0 ? Infinity : endIndex);
    heldValue = samples.at(-1)?.lastValue ?? heldValue;
    return samples;
  }

  function addOnlineSegment(startMs: number, endMs: number) {
    const initialValue = isStepped ? heldValue : null;
    const samples = takeSamples((timeMs) => timeMs <= endMs);
    const points = isStepped ? listStepPoints(samples, endMs, resolutionMs) : [...samples];
    if (initialValue !== null && startMs < (samples[0]?.timeMs ?? endMs)) {
      points.unshift(createHeldPoint(startMs, initialValue));
    }
    if (points.length === 0 || heldValue === null) return;
    segments.push([...points, createHeldPoint(endMs, heldValue)]);
  }

  let onlineSinceMs = range.startMs;
  for (const gap of mergeIntervals([...gaps, ...unknownIntervals.filter(isVisible)])) {
    addOnlineSegment(onlineSinceMs, gap.startMs);
    // A node may date a sample itself, with a time at which it was offline.
    segments.push(...takeSamples((timeMs) => timeMs < gap.endMs).map((sample) => [sample]));
    onlineSinceMs = gap.endMs;
  }
  addOnlineSegment(onlineSinceMs, range.endMs);
  return { ...range, isStepped, segments, offlineIntervals, unknownIntervals, gaps };
}

export function getValueExtent({ segments }: Series): [min: number, max: number] {
  const points = segments.flat();
  return [Math.min(...points.map(({ min }) => min)), Math.max(...points.map(({ max }) => max))];
}

interface StateSpan extends Interval {
  /** `mixed` if the state changed faster than the chart resolves. */
  state: 'on' | 'off' | 'mixed';
}

/** Converts the series of a bool param to its longest spans of one state. */
export function listStateSpans({ segments }: Series): StateSpan[] {
  return segments.flatMap((points) => {
    const spans: StateSpan[] = [];
    points.forEach(({ timeMs, min, max }, index) => {
      const steadyState = max > 0 ? 'on' : 'off';
      const state = min === max ? steadyState : 'mixed';
      const endMs = points[index + 1]?.timeMs ?? timeMs;
      const previousSpan = spans.at(-1);
      if (previousSpan?.state === state) previousSpan.endMs = endMs;
      else spans.push({ state, startMs: timeMs, endMs });
    });
    return spans;
  });
}
