import type { Node } from '../api/nodes';
import type { DataType, ParamValue } from '../api/params';
import type { Comparison } from '../api/rule-definition';
import type { Target } from '../api/writes';
import { areFloatsEqual } from './param-value';

export function findTargetParam(node: Pick<Node, 'devices'> | undefined, target: Target) {
  const device = node?.devices.find(({ name }) => name === target.deviceName);
  return { device, param: device?.params.find(({ name }) => name === target.param) };
}

export function listOperators(dataType: DataType): Comparison['operator'][] {
  if (dataType === 'int' || dataType === 'float') return ['lt', 'lte', 'gt', 'gte', 'eq', 'ne'];
  return dataType === 'bool' || dataType === 'string' ? ['eq', 'ne'] : [];
}

/** Integers are compared exactly, and other numbers within the firmware's precision. */
export function areParamValuesEqual(first: ParamValue, second: ParamValue): boolean {
  if (typeof first !== 'number' || typeof second !== 'number') {
    return first === second || JSON.stringify(first) === JSON.stringify(second);
  }
  const areIntegers = Number.isInteger(first) && Number.isInteger(second);
  return areIntegers ? first === second : areFloatsEqual(first, second);
}

/** Returns null if `reportedValue` is unknown or of another type than the comparison's value. */
export function evaluateComparison(
  { operator, value }: Pick<Comparison, 'operator' | 'value'>,
  reportedValue: ParamValue,
): boolean | null {
  if (reportedValue === null || typeof reportedValue !== typeof value) return null;
  const isEqual = areParamValuesEqual(value, reportedValue);
  const difference = Number(reportedValue) - Number(value);
  switch (operator) {
    case 'eq':
      return isEqual;
    case 'ne':
      return !isEqual;
    case 'lt':
      return !isEqual && difference < 0;
    case 'lte':
      return isEqual || difference < 0;
    case 'gt':
      return !isEqual && difference > 0;
    case 'gte':
      return isEqual || difference > 0;
  }
}
