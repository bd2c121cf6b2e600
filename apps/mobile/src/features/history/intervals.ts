export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns the intervals in ascending order, with overlapping ones joined. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previousInterval = mergedIntervals.at(-1);
    if (previousInterval && interval.startMs < previousInterval.endMs) {
      previousInterval.endMs = Math.max(previousInterval.endMs, interval.endMs);
    } else {
      mergedIntervals.push({ ...interval });
    }
  }
  return mergedIntervals;
}

/** No two of `intervals` may overlap. */
export function sumSeconds(intervals: Interval[]): number {
  return intervals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0) / 1000;
}

export function sumSecondsOutside(intervals: Interval[], excludedIntervals: Interval[]): number {
  const unionSeconds = sumSeconds(mergeIntervals([...intervals, ...excludedIntervals]));
  return unionSeconds - sumSeconds(mergeIntervals(excludedIntervals));
}
