import { PERCENT_BOUNDS, type Param, type WriteRequest } from '@sdc/contracts';

/** Values for the params of one device. The server rounds them to each param's bounds and step. */
export type Command = Pick<WriteRequest, 'param' | 'value'>[];

/** One aspect of a device, in units that do not depend on its firmware. */
export interface Control<Value, Input = Value> {
  /** The last reported value. Null is unknown. */
  value: Value | null;
  buildCommand: (value: Input) => Command;
}

export function buildParamCommand({ name }: Param, value: WriteRequest['value']): Command {
  return [{ param: name, value }];
}

export function readNumber({ value }: Param): number | null {
  return typeof value === 'number' ? value : null;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function createBooleanControl(param: Param): Control<boolean> {
  return {
    value: param.value === null ? null : Boolean(param.value),
    buildCommand: (isSet) =>
      buildParamCommand(param, param.dataType === 'bool' ? isSet : Number(isSet)),
  };
}

export function createNumberControl(param: Param): Control<number> {
  return { value: readNumber(param), buildCommand: (value) => buildParamCommand(param, value) };
}

/** Maps the range of `param` to the integers from 0 to `scale`. Only its minimum reads as 0. */
export function createScaledControl(
  param: Param,
  scale: number,
  { min, max }: { min: number; max: number } = param.bounds ?? PERCENT_BOUNDS,
): Control<number> {
  const scaleValue = (value: number) =>
    value <= min ? 0 : clampNumber(Math.round(((value - min) / (max - min)) * scale), 1, scale);
  const reportedValue = readNumber(param);
  return {
    value: reportedValue === null ? null : scaleValue(reportedValue),
    buildCommand: (value) =>
      buildParamCommand(param, min + (clampNumber(value, 0, scale) * (max - min)) / scale),
  };
}
