import { z } from 'zod';
import { createUtcOffsetGetter } from '../time-zones/utc-offset';
import { idSchema, labelSchema, normalizeLabel } from './fields';
import { paramValueSchema } from './params';
import { assignmentSchema } from './writes';

export const RULE_LIMITS = {
  maxRuleCount: 500,
  maxTriggerCount: 10,
  maxConditionCount: 10,
  maxActionCount: 50,
  maxDurationSeconds: 30 * 24 * 60 * 60,
  maxMessageLength: 300,
  maxSunOffsetMinutes: 720,
  maxLoggedRunCount: 100,
  maxRunsPerMinute: 30,
} as const;

const secondsSchema = z
  .int()
  .min(0, "A duration can't be negative")
  .max(RULE_LIMITS.maxDurationSeconds, 'Choose at most 30 days');
const positiveSecondsSchema = secondsSchema.min(1, 'Choose at least 1 second');

export const localTimeSchema = z
  .string()
  .overwrite((time) => time.trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 06:30')
  .describe('`HH:mm` in `timeZone`.');

const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1, 'Choose at least one day')
  .max(7)
  .describe('Monday is 1.');

const locationShape = {
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
};

function isTimeZoneName(name: string): boolean {
  try {
    createUtcOffsetGetter(name);
    return /^(UTC|[a-z]+\/.+)$/i.test(name);
  } catch {
    return false;
  }
}

export const ruleTimeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(isTimeZoneName, 'Choose a time zone such as Europe/Berlin');

// The parts of a rule are strict, because a misspelled limit must not be dropped silently.

export const comparisonSchema = z.strictObject({
  ...assignmentSchema.shape,
  operator: z.enum(['eq', 'ne', 'lt', 'lte', 'gt', 'gte']),
  value: z.union([z.boolean(), z.number(), z.string().max(1024)]),
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const revertSchema = z
  .strictObject({
    value: paramValueSchema,
    timeoutSeconds: positiveSecondsSchema.optional(),
    endTime: localTimeSchema.optional(),
    stopCondition: comparisonSchema.optional(),
  })
  .refine((revert) => (revert.timeoutSeconds === undefined) !== (revert.endTime === undefined), {
    path: ['timeoutSeconds'],
    error: 'Choose either a duration or an end time',
  });
export type Revert = z.infer<typeof revertSchema>;

export const ruleTriggerSchema = z.discriminatedUnion('type', [
  comparisonSchema.extend({ type: z.literal('param'), durationSeconds: secondsSchema.optional() }),
  z.strictObject({
    type: z.literal('presence'),
    nodeId: idSchema,
    online: z.boolean(),
    durationSeconds: secondsSchema.optional(),
  }),
  z.strictObject({ type: z.literal('alert'), nodeId: idSchema }),
  z
    .strictObject({
      type: z.literal('time'),
      time: localTimeSchema,
      weekdays: weekdaysSchema.optional(),
      date: z.iso.date().optional(),
    })
    .refine(({ weekdays, date }) => weekdays === undefined || date === undefined, {
      path: ['date'],
      error: 'Choose either weekdays or a date',
    }),
  z.strictObject({
    type: z.literal('sun'),
    event: z.enum(['sunrise', 'sunset']),
    offsetMinutes: z
      .int()
      .min(-RULE_LIMITS.maxSunOffsetMinutes)
      .max(RULE_LIMITS.maxSunOffsetMinutes)
      .optional(),
    ...locationShape,
  }),
]);
export type RuleTrigger = z.infer<typeof ruleTriggerSchema>;

export const ruleConditionSchema = z.discriminatedUnion('type', [
  comparisonSchema.extend({ type: z.literal('param') }),
  z
    .strictObject({
      type: z.literal('timeRange'),
      startTime: localTimeSchema,
      endTime: localTimeSchema,
      weekdays: weekdaysSchema.optional(),
    })
    .describe('Starts on `weekdays`, and ends on the next day unless `endTime` is later.'),
  z.strictObject({ type: z.literal('sun'), isDaylight: z.boolean(), ...locationShape }),
]);
export type RuleCondition = z.infer<typeof ruleConditionSchema>;

export const writeActionSchema = z.strictObject({
  type: z.literal('write'),
  ...assignmentSchema.shape,
  revert: revertSchema.optional(),
});
export type WriteAction = z.infer<typeof writeActionSchema>;

export const ruleMessageSchema = z
  .string()
  .overwrite(normalizeLabel)
  .min(1, 'Enter a message')
  .max(RULE_LIMITS.maxMessageLength, `Use at most ${RULE_LIMITS.maxMessageLength} characters`);

export const ruleActionSchema = z.discriminatedUnion('type', [
  writeActionSchema,
  z.strictObject({ type: z.literal('scene'), sceneId: idSchema }),
  z.strictObject({ type: z.literal('notify'), message: ruleMessageSchema }),
  z.strictObject({ type: z.literal('delay'), durationSeconds: positiveSecondsSchema }),
]);
export type RuleAction = z.infer<typeof ruleActionSchema>;

/** What a rule does, without its name and state. */
export const ruleDefinitionSchema = z.object({
  timeZone: ruleTimeZoneSchema,
  triggers: z
    .array(ruleTriggerSchema)
    .min(1, 'Choose when the rule runs')
    .max(RULE_LIMITS.maxTriggerCount, `Use at most ${RULE_LIMITS.maxTriggerCount} triggers`),
  conditions: z
    .array(ruleConditionSchema)
    .max(RULE_LIMITS.maxConditionCount, `Use at most ${RULE_LIMITS.maxConditionCount} conditions`),
  actions: z
    .array(ruleActionSchema)
    .min(1, 'Choose what the rule does')
    .max(RULE_LIMITS.maxActionCount, `Use at most ${RULE_LIMITS.maxActionCount} actions`),
  cooldownSeconds: secondsSchema.describe('The least time between the starts of two runs.'),
});
export type RuleDefinition = z.infer<typeof ruleDefinitionSchema>;

export const ruleFieldsSchema = ruleDefinitionSchema.extend({
  name: labelSchema,
  isEnabled: z.boolean(),
});
export type RuleFields = z.infer<typeof ruleFieldsSchema>;
