import {
  getDefaultBounds,
  paramSchema,
  type Bounds,
  type DataType,
  type ParamDefinition,
  type UiType,
} from '@sdc/contracts';
import { z } from 'zod';
import { createLenientListSchema, optionalTextSchema } from './firmware-json';

const MAX_STEPPER_STEP_COUNT = 20;
const MAX_DROPDOWN_STEP_COUNT = 100;
const EMPTY_BOUNDS = { min: null, max: null, step: null };

const optionalNumberSchema = z.number().nullable().default(null).catch(null);

const declaredBoundsSchema = z
  .object({ min: optionalNumberSchema, max: optionalNumberSchema, step: optionalNumberSchema })
  .default(EMPTY_BOUNDS)
  .catch(EMPTY_BOUNDS);

function deriveBounds(
  dataType: DataType,
  { min, max, step }: z.infer<typeof declaredBoundsSchema>,
): Bounds | null {
  if (min === null || max === null || (dataType !== 'int' && dataType !== 'float')) return null;
  const bounds =
    dataType === 'float'
      ? { min, max, step: Math.max(step ?? 0, 0) }
      : { min: Math.ceil(min), max: Math.floor(max), step: Math.max(Math.round(step ?? 1), 1) };
  return bounds.min < bounds.max ? bounds : null;
}

function deriveNumberUiType(
  dataType: DataType,
  bounds: Bounds,
  declaredType: string | null,
): UiType {
  if (declaredType === 'esp.ui.text') return 'text';
  if (declaredType === 'esp.ui.hue-slider' || declaredType === 'esp.ui.hue-circle') return 'hue';
  if (declaredType === 'esp.ui.slider' || dataType === 'float') return 'slider';
  const stepCount = Math.ceil((bounds.max - bounds.min) / bounds.step);
  if (declaredType === 'esp.ui.dropdown' && stepCount <= MAX_DROPDOWN_STEP_COUNT) return 'dropdown';
  return stepCount <= MAX_STEPPER_STEP_COUNT ? 'stepper' : 'slider';
}

/** Falls back on the data type if `declaredType` is missing, unknown or does not fit the param. */
function deriveUiType(param: Omit<ParamDefinition, 'uiType'>, declaredType: string | null): UiType {
  if (declaredType === 'esp.ui.hidden') return 'hidden';
  if (!param.properties.includes('write')) return 'label';
  if (param.dataType === 'bool') {
    if (declaredType === 'esp.ui.trigger') return 'trigger';
    return declaredType === 'esp.ui.push-btn-big' ? 'pushButton' : 'toggle';
  }
  if (param.bounds) return deriveNumberUiType(param.dataType, param.bounds, declaredType);
  return param.validStrs ? 'dropdown' : 'text';
}

export const paramDefinitionSchema = z
  .object({
    name: z.string(),
    type: optionalTextSchema,
    data_type: paramSchema.shape.dataType,
    properties: createLenientListSchema(paramSchema.shape.properties.element),
    bounds: declaredBoundsSchema,
    valid_strs: createLenientListSchema(z.string()),
    ui_type: optionalTextSchema,
  })
  .transform(({ name, type, data_type: dataType, ...declared }): ParamDefinition => {
    const { max } = declared.bounds;
    const hasOptions = dataType === 'string' && declared.valid_strs.length > 0;
    const param = {
      name,
      type,
      dataType,
      properties: [...new Set(declared.properties)],
      bounds: deriveBounds(dataType, declared.bounds) ?? getDefaultBounds({ type, dataType }),
      validStrs: hasOptions ? [...new Set(declared.valid_strs)] : null,
      maxItemCount: dataType === 'array' && Number.isSafeInteger(max) ? max : null,
    };
    return { ...param, uiType: deriveUiType(param, declared.ui_type) };
  });
