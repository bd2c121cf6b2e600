import { z } from 'zod';
import { labelSchema, normalizeLabel } from './fields';

export const MAX_UNIT_LENGTH = 12;
/** Firmware prints floats with five decimals. */
export const MAX_DECIMAL_COUNT = 5;
const MAX_OVERRIDDEN_PARAM_COUNT = 200;

export const deviceKindSchema = z.enum([
  'light',
  'switch',
  'outlet',
  'fan',
  'pump',
  'lock',
  'cover',
  'garageDoor',
  'thermostat',
  'tank',
  'meter',
  'binarySensor',
  'sensor',
  'other',
]);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const paramRoleSchema = z.enum([
  'power',
  'brightness',
  'speed',
  'lock',
  'position',
  'state',
  'targetTemperature',
  'currentTemperature',
  'mode',
  'reading',
  'level',
  'counter',
]);
export type ParamRole = z.infer<typeof paramRoleSchema>;

/** Spells the temperature units in one way, because only "°C" and "°F" are converted. */
function normalizeUnit(unit: string): string {
  const label = normalizeLabel(unit);
  const scale = /^(?:[°o]|deg) ?([cf])$/i.exec(label.normalize('NFKC'))?.[1];
  return scale === undefined ? label : `°${scale.toUpperCase()}`;
}

const unitSchema = z
  .string()
  .overwrite(normalizeUnit)
  .min(1, 'Enter a unit')
  .max(MAX_UNIT_LENGTH, `Use at most ${MAX_UNIT_LENGTH} characters`);

const iconSchema = z.string().regex(/^[\w-]{1,64}$/);

const paramOverridesSchema = z.object({
  name: z.string(),
  label: labelSchema.nullish().describe('Null restores the default.'),
  unit: unitSchema.nullish().describe('Null shows no unit.'),
  decimalCount: z.int().min(0).max(MAX_DECIMAL_COUNT).nullish(),
  isHidden: z.boolean().optional(),
  isCounter: z.boolean().optional(),
});
export type ParamOverrides = z.infer<typeof paramOverridesSchema>;

/** What the owner has set for a device. An absent or null field has its default. */
export const deviceOverridesSchema = z.object({
  room: labelSchema.nullish(),
  kind: deviceKindSchema.nullish(),
  icon: iconSchema.nullish(),
  roles: z
    .partialRecord(paramRoleSchema, z.string().nullable())
    .optional()
    .describe('Param names by role. Null leaves an optional role unassigned.'),
  isInverted: z.boolean().nullish(),
  params: z.array(paramOverridesSchema).max(MAX_OVERRIDDEN_PARAM_COUNT).optional(),
});
export type DeviceOverrides = z.infer<typeof deviceOverridesSchema>;

export const overrideChangesSchema = deviceOverridesSchema.extend({
  isReset: z.boolean().optional().describe('First restores every default except the room.'),
});
export type OverrideChanges = z.infer<typeof overrideChangesSchema>;

export const paramPresentationSchema = z.object({
  label: z.string(),
  unit: z.string().nullable().describe('The unit of `value`, which is never converted.'),
  decimalCount: z.int().nullable().describe('Null shows the decimals that the node reported.'),
  isHidden: z.boolean(),
  isCounter: z.boolean().describe('The value is a total that only increases, until it is reset.'),
});
export type ParamPresentation = z.infer<typeof paramPresentationSchema>;

export const devicePresentationSchema = z.object({
  kind: deviceKindSchema,
  icon: z.string().describe('Name of a Material Design icon.'),
  room: z.string().nullable().describe("The device's own room, or else the node's."),
  roles: z.partialRecord(paramRoleSchema, z.string()).describe('Param names by role.'),
  isInverted: z.boolean().describe('Reverses a lock, cover, garage door or binary sensor.'),
  primaryParam: z.string().nullable(),
});
export type DevicePresentation = z.infer<typeof devicePresentationSchema>;
