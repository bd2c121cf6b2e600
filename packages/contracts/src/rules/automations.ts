import { z } from 'zod';
import { paramValuesSchema } from '../api/params';

// Entries of the firmware's schedule and scene services. The field names are the firmware's.

export const MAX_AUTOMATION_ID_BYTES = 8;
export const MAX_AUTOMATION_NAME_BYTES = 32;
const MAX_SCHEDULE_INFO_BYTES = 128;
const MAX_SCENE_INFO_BYTES = 100;

/** Firmware before 2.0.0 stores a string with its JSON escapes, so they count toward a limit. */
export function countStoredBytes(text: string): number {
  return new TextEncoder().encode(JSON.stringify(text).slice(1, -1)).length;
}

function createByteLimitedSchema(maxByteCount: number, message: string) {
  return z.string().refine((text) => countStoredBytes(text) <= maxByteCount, message);
}

const automationIdSchema = createByteLimitedSchema(
  MAX_AUTOMATION_ID_BYTES,
  'This id is too long',
).min(1);

export const automationNameSchema = createByteLimitedSchema(
  MAX_AUTOMATION_NAME_BYTES,
  'This name is too long',
).min(1, 'Enter a name');

export const scheduleTriggerSchema = z.object({
  m: z.int().min(0).max(1439).optional().describe('Minutes after local midnight.'),
  d: z.int().min(0).max(127).optional().describe('Weekday mask: Monday 1, Sunday 64; 0 runs once.'),
  dd: z.int().min(1).max(31).optional().describe('Day of the month.'),
  mm: z.int().min(0).max(4095).optional().describe('Month mask: January 1.'),
  yy: z.int().min(0).max(9999).optional().describe('Year.'),
  r: z.union([z.int(), z.boolean()]).optional().describe('Repeats every year.'),
  rsec: z.int32().min(1).optional().describe('Runs once, after this many seconds.'),
  sr: z.int32().optional().describe('Minutes from sunrise.'),
  ss: z.int32().optional().describe('Minutes from sunset.'),
  lat: z.number().min(-90).max(90).optional(),
  lon: z.number().min(-180).max(180).optional(),
  ts: z.number().optional().describe('Next run in epoch seconds, reported by the node.'),
});
export type ScheduleTrigger = z.infer<typeof scheduleTriggerSchema>;

/** The firmware stores a trigger of any other form, but never runs it. */
function isCompleteTrigger({ m, d, dd, rsec, sr, ss, lat, lon }: ScheduleTrigger): boolean {
  if (sr !== undefined || ss !== undefined) return lat !== undefined && lon !== undefined;
  return rsec !== undefined || (m !== undefined && (d !== undefined || dd !== undefined));
}

const sceneEntrySchema = z.object({
  id: automationIdSchema,
  name: automationNameSchema,
  action: paramValuesSchema,
  info: createByteLimitedSchema(MAX_SCENE_INFO_BYTES, 'This note is too long').optional(),
  flags: z.int32().optional(),
});

const scheduleDefinitionSchema = sceneEntrySchema.extend({
  // The firmware reads only the first trigger.
  triggers: z
    .array(scheduleTriggerSchema.refine(isCompleteTrigger, 'Choose when the schedule runs'))
    .length(1, 'Choose one time for the schedule'),
  info: createByteLimitedSchema(MAX_SCHEDULE_INFO_BYTES, 'This note is too long').optional(),
  validity: z.object({ start: z.int().optional(), end: z.int().optional() }).optional(),
});

export const scheduleSchema = scheduleDefinitionSchema.extend({
  enabled: z.boolean(),
  triggers: z.array(scheduleTriggerSchema).min(1),
});
export type Schedule = z.infer<typeof scheduleSchema>;

// `add` requires `action`: without it the node persists and reports invalid JSON.
export const sceneOperationSchema = z.discriminatedUnion('operation', [
  sceneEntrySchema.extend({ operation: z.literal('add') }),
  sceneEntrySchema.partial().extend({ id: automationIdSchema, operation: z.literal('edit') }),
  z.object({ id: automationIdSchema, operation: z.enum(['remove', 'activate', 'deactivate']) }),
]);
export type SceneOperation = z.infer<typeof sceneOperationSchema>;

export const scheduleOperationSchema = z.discriminatedUnion('operation', [
  scheduleDefinitionSchema.extend({ operation: z.literal('add') }),
  scheduleDefinitionSchema
    .partial()
    .extend({ id: automationIdSchema, operation: z.literal('edit') }),
  z.object({ id: automationIdSchema, operation: z.enum(['remove', 'enable', 'disable']) }),
]);
export type ScheduleOperation = z.infer<typeof scheduleOperationSchema>;
