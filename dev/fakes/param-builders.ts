import { PARAM_TYPES, presentParam, type Param } from '@sdc/contracts';
import { getTimestamp } from './relative-time';

/** Builds a writable toggle, unless `fields` says otherwise. */
export function buildParam(name: string, fields: Partial<Param> = {}): Param {
  const param = presentParam({
    name,
    type: null,
    dataType: 'bool',
    uiType: 'toggle',
    properties: ['read', 'write'],
    bounds: null,
    validStrs: null,
    maxItemCount: null,
    value: false,
    updatedAt: getTimestamp(),
    isUnconfirmed: false,
    ...fields,
  } satisfies Partial<Param>);
  return { ...param, ...fields };
}

export function buildPowerParam(value: boolean): Param {
  return buildParam('Power', { type: PARAM_TYPES.power, value });
}

export function buildSliderParam(name: string, fields: Partial<Param> = {}): Param {
  const bounds = { min: 0, max: 100, step: 1 };
  return buildParam(name, { dataType: 'int', uiType: 'slider', bounds, value: 50, ...fields });
}

export function buildReadOnlyParam(name: string, fields: Partial<Param>): Param {
  return buildParam(name, { dataType: 'float', uiType: 'label', properties: ['read'], ...fields });
}
