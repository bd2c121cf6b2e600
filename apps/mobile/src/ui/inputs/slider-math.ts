import { snapToBounds, type Bounds } from '@sdc/contracts';

/** Gives a continuous range a power-of-ten step of at most 1% of its span. */
function resolveStep(bounds: Bounds): Bounds {
  if (bounds.step > 0) return bounds;
  return { ...bounds, step: 10 ** (Math.floor(Math.log10(bounds.max - bounds.min)) - 2) };
}

/** Returns the position of `value` from 0 to 1. An out-of-range value is at the nearest end. */
export function convertValueToRatio(value: number, { min, max }: Bounds): number {
  return max > min ? Math.min(1, Math.max(0, (value - min) / (max - min))) : 0;
}

export function convertRatioToValue(ratio: number, bounds: Bounds): number {
  return snapToBounds(bounds.min + ratio * (bounds.max - bounds.min), resolveStep(bounds));
}

/** Returns the allowed value that is `stepCount` steps above `value`, or below it if negative. */
export function addSteps(value: number, stepCount: number, bounds: Bounds): number {
  const { min, max, step } = resolveStep(bounds);
  if (!Number.isFinite(stepCount)) return stepCount > 0 ? max : min;
  if (value > max) return max;
  // A value between two steps, such as max=10 with min=1 and step=4, first moves to the adjacent
  // step. toFixed removes the floating-point error of the division.
  const position = Number(((value - min) / step).toFixed(3));
  const stepIndex = (stepCount > 0 ? Math.floor(position) : Math.ceil(position)) + stepCount;
  return snapToBounds(min + stepIndex * step, { min, max, step });
}

/** Returns the number of steps in a tenth of the range, at least 1. */
export function getPageStepCount(bounds: Bounds): number {
  const { min, max, step } = resolveStep(bounds);
  return Math.max(1, Math.round((max - min) / step / 10));
}
