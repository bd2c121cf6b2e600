import { z } from 'zod';
import { timestampSchema } from './fields';
import { paramPresentationSchema, type ParamPresentation } from './presentation';

export type ParamValue =
  null | boolean | number | string | ParamValue[] | { [key: string]: ParamValue };

/** Values by device or service name, then by param name. Any name is valid, also `__proto__`. */
export type ParamValues = Record<string, Record<string, ParamValue>>;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// z.json() and z.record() copy their input and drop the key `__proto__`, so these two schemas
// pass parsed JSON through unchanged.
export const paramValueSchema = z
  .unknown()
  .refine((value) => value !== undefined, 'Enter a value') as z.ZodType<ParamValue, ParamValue>;

export const paramValuesSchema = z
  .unknown()
  .refine((values) => isJsonObject(values) && Object.values(values).every(isJsonObject))
  .describe('Values by device name, then by param name.') as z.ZodType<ParamValues, ParamValues>;

const boundsSchema = z.object({
  min: z.number(),
  max: z.number(),
  step: z.number().describe('0 for a float that is not snapped.'),
});
export type Bounds = z.infer<typeof boundsSchema>;

export const paramSchema = z.object({
  name: z.string(),
  type: z.string().nullable().describe('RainMaker param type, such as `esp.param.power`.'),
  dataType: z.enum(['bool', 'int', 'float', 'string', 'object', 'array']),
  uiType: z.enum([
    'toggle',
    'slider',
    'stepper',
    'text',
    'dropdown',
    'label',
    'hue',
    'pushButton',
    'trigger',
    'hidden',
  ]),
  properties: z.array(z.enum(['read', 'write'])),
  bounds: boundsSchema.nullable(),
  validStrs: z.array(z.string()).nullable(),
  maxItemCount: z.int().nullable().describe('Entry limit of an array param.'),
  value: paramValueSchema.describe('Null until the node reports a value.'),
  updatedAt: timestampSchema.nullable(),
  // The default opens an app cache that was saved without this field.
  isUnconfirmed: z
    .boolean()
    .default(false)
    .describe('The value may have changed without a report.'),
  ...paramPresentationSchema.shape,
});
export type Param = z.infer<typeof paramSchema>;
/** A param as the node's config declares it. */
export type ParamDefinition = Omit<
  Param,
  'value' | 'updatedAt' | 'isUnconfirmed' | keyof ParamPresentation
>;
export type DataType = Param['dataType'];
export type UiType = Param['uiType'];
